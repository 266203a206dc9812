import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRateLimiter } from '../../plugins/rateLimits.js';
import { membershipSchema } from '../../schemas/accounts.js';
import { emptySchema, familyParamsSchema, idSchema, nameSchema } from '../../schemas/common.js';
import { familyStorageSchema, profileInputSchema } from '../../schemas/families.js';
import { removeMember, renameFamily, setMemberRole } from '../../services/families/membership.js';
import { getMembership, startFamily } from '../../services/families/onboarding.js';
import { getFamilyStorage } from '../../services/families/storage.js';

const familyRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const memberParams = familyParamsSchema.extend({ userId: idSchema });
  const response = { 200: emptySchema };

  app.post(
    '/families',
    {
      preHandler: createRateLimiter(app, { perAddress: 60, perAccount: 10, timeWindow: '1 day' }),
      config: {
        resultIdField: 'familyId',
        readResult: ({ userId }, familyId) => getMembership(context, userId, familyId),
      },
      schema: {
        operationId: 'createFamily',
        body: z.object({ name: nameSchema, profile: profileInputSchema.optional() }),
        response: { 200: membershipSchema },
      },
    },
    ({ userId, body }) => startFamily(context, userId, body),
  );

  app.patch(
    '/families/:familyId',
    {
      schema: {
        operationId: 'renameFamily',
        params: familyParamsSchema,
        body: z.object({ name: nameSchema }),
        response,
      },
    },
    ({ userId, params, body }) => {
      renameFamily(context, userId, params.familyId, body.name);
      return {};
    },
  );

  app.get(
    '/families/:familyId/storage',
    { schema: { operationId: 'getFamilyStorage', params: familyParamsSchema, response: { 200: familyStorageSchema } } },
    ({ userId, params }) => getFamilyStorage(context, userId, params.familyId),
  );

  app.patch(
    '/families/:familyId/members/:userId',
    {
      schema: {
        operationId: 'setMemberRole',
        params: memberParams,
        body: z.object({ isAdmin: z.boolean() }),
        response,
      },
    },
    ({ userId, params, body }) => {
      setMemberRole(context, userId, params.familyId, { userId: params.userId, isAdmin: body.isAdmin });
      return {};
    },
  );

  app.delete(
    '/families/:familyId/members/:userId',
    { schema: { operationId: 'removeMember', params: memberParams, response } },
    ({ userId, params }) => {
      removeMember(context, userId, params.familyId, params.userId);
      return {};
    },
  );
};

export default familyRoutes;
