import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { accountSchema } from '../../schemas/accounts.js';
import { getAccount } from '../../services/accounts/accounts.js';

const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get('/account', { schema: { operationId: 'getAccount', response: { 200: accountSchema } } }, ({ userId }) =>
    getAccount(context, userId),
  );
};

export default accountRoutes;
