import formBody from '@fastify/formbody';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { pageResponseSchema, renderPage } from '../../pages/layout.js';
import { createConfirmationPage, createMessagePage } from '../../pages/links.js';
import { idSchema } from '../../schemas/common.js';
import { findReportedPerson, objectToDeathReport } from '../../services/people/deathReports.js';

const deathReportPages: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const options = {
    config: { isPublic: true },
    schema: { hide: true, params: z.object({ token: idSchema }), response: pageResponseSchema },
  };
  await app.register(formBody);

  // Mail scanners send GET requests to links, so only the POST calls `objectToDeathReport`.
  app.get('/death-reports/:token', options, ({ params, t }, reply) => {
    const person = findReportedPerson(context, params.token);
    return renderPage(
      reply,
      person
        ? createConfirmationPage(t, { key: 'deathReport', values: { name: person.name }, emblem: 'heart' })
        : createMessagePage(t, 'deathReportCancelled', 'check'),
    );
  });

  app.post('/death-reports/:token', options, ({ params, t }, reply) => {
    const isFormerMember = findReportedPerson(context, params.token)?.userId === null;
    objectToDeathReport(context, params.token);
    const key = isFormerMember ? 'formerMemberReportCancelled' : 'deathReportCancelled';
    return renderPage(reply, createMessagePage(t, key, 'check'));
  });
};

export default deathReportPages;
