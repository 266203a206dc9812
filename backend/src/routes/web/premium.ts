import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptySchema } from '../../schemas/common.js';
import { receiveAppStoreNotification } from '../../services/premium/purchases.js';

const premiumWebRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/webhooks/app-store',
    {
      config: { isPublic: true },
      schema: { body: z.object({ signedPayload: z.string() }), response: { 200: emptySchema } },
    },
    async ({ body }) => {
      await receiveAppStoreNotification(app.context, body.signedPayload);
      return {};
    },
  );
};

export default premiumWebRoutes;
