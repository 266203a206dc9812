import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, familyParamsSchema } from '../../schemas/common.js';
import { personSchema } from '../../schemas/people.js';
import { listPeople } from '../../services/people/directory.js';

const personRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/families/:familyId/people',
    {
      schema: {
        operationId: 'listPeople',
        params: familyParamsSchema,
        response: { 200: createPageSchema(personSchema) },
      },
    },
    ({ userId, params }) => ({ items: listPeople(context, userId, params.familyId), nextCursor: null }),
  );
};

export default personRoutes;
