import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import { personChangesSchema, personInputSchema, personParamsSchema, profileSchema } from '../../schemas/people.js';
import { addGuardian, removeGuardian } from '../../services/people/guardians.js';
import { createPerson, deletePerson, getProfile, updatePerson } from '../../services/people/profiles.js';
import { waitForCallerTrees } from '../../services/people/treeLock.js';

const guardianParamsSchema = personParamsSchema.extend({ userId: idSchema });

const personRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getProfile(context, userId, id) };
  app.addHook('preHandler', waitForCallerTrees);

  app.post(
    '/families/:familyId/people',
    {
      config,
      schema: {
        operationId: 'createPerson',
        params: familyParamsSchema,
        body: personInputSchema,
        response: { 200: profileSchema },
      },
    },
    ({ userId, params, body, createdId }) =>
      getProfile(context, userId, createPerson(context, userId, params.familyId, body, createdId)),
  );

  app.get(
    '/people/:personId',
    { schema: { operationId: 'getProfile', params: personParamsSchema, response: { 200: profileSchema } } },
    ({ userId, params }) => getProfile(context, userId, params.personId),
  );

  app.patch(
    '/people/:personId',
    {
      config,
      schema: {
        operationId: 'updatePerson',
        params: personParamsSchema,
        body: personChangesSchema,
        response: { 200: profileSchema },
      },
    },
    ({ userId, params, body }) => {
      updatePerson(context, userId, params.personId, body);
      return getProfile(context, userId, params.personId);
    },
  );

  app.delete(
    '/people/:personId',
    { schema: { operationId: 'deletePerson', params: personParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deletePerson(context, userId, params.personId);
      return {};
    },
  );

  app.put(
    '/people/:personId/guardians/:userId',
    { schema: { operationId: 'addGuardian', params: guardianParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      addGuardian(context, userId, params.personId, params.userId);
      return {};
    },
  );

  app.delete(
    '/people/:personId/guardians/:userId',
    { schema: { operationId: 'removeGuardian', params: guardianParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      removeGuardian(context, userId, params.personId, params.userId);
      return {};
    },
  );
};

export default personRoutes;
