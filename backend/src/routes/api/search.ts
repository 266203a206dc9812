import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, familyParamsSchema } from '../../schemas/common.js';
import { searchQuerySchema, searchResultSchema } from '../../schemas/search.js';
import { waitForCallerTrees } from '../../services/people/treeLock.js';
import { searchFamily } from '../../services/search/search.js';

const searchRoutes: FastifyPluginAsyncZod = async (app) => {
  app.addHook('preHandler', waitForCallerTrees);

  app.get(
    '/families/:familyId/search',
    {
      schema: {
        operationId: 'searchFamily',
        params: familyParamsSchema,
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(searchResultSchema) },
      },
    },
    ({ userId, params, query }) => searchFamily(app.context, userId, params.familyId, query),
  );
};

export default searchRoutes;
