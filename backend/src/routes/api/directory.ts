import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, familyParamsSchema } from '../../schemas/common.js';
import { personSchema } from '../../schemas/people.js';
import { listPeople } from '../../services/people/directory.js';

// Every screen needs the directory, and it has no imported people, so it does not wait for the tree lock.
const directoryRoutes: FastifyPluginAsyncZod = async (app) => {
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

export default directoryRoutes;
