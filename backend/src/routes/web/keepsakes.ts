import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { pageResponseSchema, renderPage } from '../../pages/layout.js';
import { createOpenAppPage } from '../../pages/links.js';
import { emptySchema, idSchema } from '../../schemas/common.js';
import { receivePaymentWebhook } from '../../services/keepsakes/payments.js';

const keepsakeWebRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config = { isPublic: true };

  // The webhook signature is computed over the raw body, so it must not be parsed.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.post(
    '/webhooks/payments',
    { config, schema: { body: z.instanceof(Buffer), response: { 200: emptySchema } } },
    async ({ body, headers }) => {
      await receivePaymentWebhook(context, body, String(headers['stripe-signature']));
      return {};
    },
  );

  app.get(
    '/checkout-return/:orderId',
    { config, schema: { params: z.object({ orderId: idSchema }), response: pageResponseSchema } },
    ({ params, t }, reply) => {
      const page = createOpenAppPage(t, context.config, {
        emblem: 'gift',
        key: 'checkoutReturn',
        appPath: `/open/order/${encodeURIComponent(params.orderId)}`,
        hintKey: 'closeHint',
      });
      return renderPage(reply, page);
    },
  );
};

export default keepsakeWebRoutes;
