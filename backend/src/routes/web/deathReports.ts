import formBody from '@fastify/formbody';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { pageResponseSchema, renderPage, type PageContent } from '../../pages/layout.js';
import { createConfirmationPage, createMessagePage } from '../../pages/links.js';
import { idSchema } from '../../schemas/common.js';
import { findReportedPerson, objectToDeathReport } from '../../services/people/deathReports.js';

const NO_REPORT_PAGE = createMessagePage(
  'All is well',
  'The report has been cancelled, and your profile is as it was. There is nothing more to do.',
  'check',
);

function createObjectionPage(name: string): PageContent {
  return createConfirmationPage({
    title: 'Is this a mistake?',
    message: `A relative has told Linden that ${name} has died.`,
    buttonLabel: 'I’m here. Cancel the report',
    emblem: 'heart',
  });
}

const deathReportPages: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const options = {
    config: { isPublic: true },
    schema: { hide: true, params: z.object({ token: idSchema }), response: pageResponseSchema },
  };
  await app.register(formBody);

  // Mail scanners send GET requests to links, so only the POST calls `objectToDeathReport`.
  app.get('/death-reports/:token', options, ({ params }, reply) => {
    const person = findReportedPerson(context, params.token);
    return renderPage(reply, person ? createObjectionPage(person.name) : NO_REPORT_PAGE);
  });

  app.post('/death-reports/:token', options, ({ params }, reply) => {
    objectToDeathReport(context, params.token);
    return renderPage(reply, NO_REPORT_PAGE);
  });
};

export default deathReportPages;
