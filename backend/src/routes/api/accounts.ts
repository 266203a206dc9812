import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { accountChangesSchema, accountSchema, deviceSessionSchema } from '../../schemas/accounts.js';
import { createPageSchema, emptySchema, idSchema } from '../../schemas/common.js';
import { deleteAccount } from '../../services/accountDeletion/accountDeletion.js';
import { getAccount } from '../../services/accounts/accounts.js';
import { updateAccount } from '../../services/preferences/preferences.js';
import { listDeviceSessions, requireConfirmedIdentity, revokeSession } from '../../services/accounts/sessions.js';

const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get('/account', { schema: { operationId: 'getAccount', response: { 200: accountSchema } } }, ({ userId }) =>
    getAccount(context, userId),
  );

  app.patch(
    '/account',
    {
      config: { readResult: ({ userId }) => getAccount(context, userId) },
      schema: { operationId: 'updateAccount', body: accountChangesSchema, response: { 200: accountSchema } },
    },
    ({ userId, body }) => updateAccount(context, userId, body),
  );

  app.delete(
    '/account',
    { schema: { operationId: 'deleteAccount', response: { 200: emptySchema } } },
    ({ session }) => {
      requireConfirmedIdentity(context, session);
      deleteAccount(context, session.userId);
      return {};
    },
  );

  app.get(
    '/sessions',
    { schema: { operationId: 'listSessions', response: { 200: createPageSchema(deviceSessionSchema) } } },
    ({ session }) => ({
      items: listDeviceSessions(context, session),
      nextCursor: null,
    }),
  );

  app.delete(
    '/sessions/:sessionId',
    {
      schema: {
        operationId: 'revokeSession',
        params: z.object({ sessionId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params }) => {
      revokeSession(context, userId, params.sessionId);
      return {};
    },
  );

  app.post('/auth/sign-out', { schema: { operationId: 'signOut', response: { 200: emptySchema } } }, ({ session }) => {
    revokeSession(context, session.userId, session.sessionId);
    return {};
  });
};

export default accountRoutes;
