import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRateLimiter } from '../../plugins/rateLimits.js';
import { createPageSchema, emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import { reportInputSchema, reportSchema } from '../../schemas/reports.js';
import { createReport, listReports, resolveReport } from '../../services/reports/reports.js';

const reportRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const preHandler = createRateLimiter(app, { perAddress: 200, perAccount: 50, timeWindow: '1 day' });

  app.post(
    '/reports',
    { preHandler, schema: { operationId: 'createReport', body: reportInputSchema, response: { 200: emptySchema } } },
    ({ userId, body }) => {
      createReport(context, userId, body);
      return {};
    },
  );

  app.get(
    '/families/:familyId/reports',
    {
      schema: {
        operationId: 'listReports',
        params: familyParamsSchema,
        response: { 200: createPageSchema(reportSchema) },
      },
    },
    ({ userId, params }) => ({ items: listReports(context, userId, params.familyId), nextCursor: null }),
  );

  app.post(
    '/reports/:reportId/resolution',
    {
      schema: {
        operationId: 'resolveReport',
        params: z.object({ reportId: idSchema }),
        body: z.object({ action: z.enum(['dismiss', 'remove']) }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params, body }) => {
      resolveReport(context, userId, params.reportId, body.action);
      return {};
    },
  );
};

export default reportRoutes;
