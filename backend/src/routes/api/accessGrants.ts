import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { accessGrantSchema } from '../../schemas/accessGrants.js';
import { createPageSchema, emptySchema, familyParamsSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import { approveGrant, declineGrant, listAccessRequests } from '../../services/accessGrants/decisions.js';

const accessGrantRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/families/:familyId/access-requests',
    {
      schema: {
        operationId: 'listAccessRequests',
        params: familyParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(accessGrantSchema) },
      },
    },
    ({ userId, params, query }) => listAccessRequests(context, userId, params.familyId, query),
  );

  app.put(
    '/access-grants/:accessGrantId/decision',
    {
      schema: {
        operationId: 'decideAccessGrant',
        params: z.object({ accessGrantId: idSchema }),
        body: z.object({ isApproved: z.boolean() }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params, body }) => {
      if (body.isApproved) approveGrant(context, userId, params.accessGrantId);
      else declineGrant(context, userId, params.accessGrantId);
      return {};
    },
  );
};

export default accessGrantRoutes;
