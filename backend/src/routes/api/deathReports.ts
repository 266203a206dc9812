import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptySchema, partialDateSchema } from '../../schemas/common.js';
import { personParamsSchema } from '../../schemas/people.js';
import { cancelDeathReport, confirmDeathReport, reportDeath } from '../../services/people/deathReports.js';

const deathReportRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.post(
    '/people/:personId/death-report',
    {
      schema: {
        operationId: 'reportDeath',
        params: personParamsSchema,
        body: z.object({ deathDate: partialDateSchema }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params, body }) => {
      reportDeath(context, userId, params.personId, body.deathDate);
      return {};
    },
  );

  app.post(
    '/people/:personId/death-report/confirmation',
    { schema: { operationId: 'confirmDeathReport', params: personParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      confirmDeathReport(context, userId, params.personId);
      return {};
    },
  );

  app.delete(
    '/people/:personId/death-report',
    { schema: { operationId: 'cancelDeathReport', params: personParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      cancelDeathReport(context, userId, params.personId);
      return {};
    },
  );
};

export default deathReportRoutes;
