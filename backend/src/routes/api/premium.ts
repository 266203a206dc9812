import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createRateLimiter } from '../../plugins/rateLimits.js';
import { premiumSchema, purchaseInputSchema } from '../../schemas/premium.js';
import { getPremium } from '../../services/premium/entitlements.js';
import { verifyPurchase } from '../../services/premium/purchases.js';

const premiumRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get('/premium', { schema: { operationId: 'getPremium', response: { 200: premiumSchema } } }, ({ userId }) =>
    getPremium(context, userId),
  );

  app.post(
    '/premium/purchases',
    {
      preHandler: createRateLimiter(app, { perAddress: 120, perAccount: 30, timeWindow: '1 minute' }),
      config: { isAsync: true, isRepeatable: true },
      schema: { operationId: 'verifyPurchase', body: purchaseInputSchema, response: { 200: premiumSchema } },
    },
    async ({ userId, body }) => verifyPurchase(context, userId, body),
  );
};

export default premiumRoutes;
