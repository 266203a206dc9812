import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRateLimiter } from '../../plugins/rateLimits.js';
import { createPageSchema, familyParamsSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  keepsakeContentSchema,
  keepsakePreviewSchema,
  orderInputSchema,
  orderSchema,
  shopSchema,
} from '../../schemas/keepsakes.js';
import { cancelOrder } from '../../services/keepsakes/cancellation.js';
import { createOrder, getOrder, listOrders, requireOrder } from '../../services/keepsakes/orders.js';
import { startCheckout } from '../../services/keepsakes/payments.js';
import { previewKeepsake } from '../../services/keepsakes/preview.js';
import { getShop } from '../../services/keepsakes/pricing.js';
import { readPrintFile } from '../../services/keepsakes/printFiles.js';

const keepsakeRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getOrder(context, userId, id) };
  const params = z.object({ orderId: idSchema });

  app.get('/shop', { schema: { operationId: 'getShop', response: { 200: shopSchema } } }, ({ userId }) =>
    getShop(context, userId),
  );

  app.post(
    '/families/:familyId/keepsake-previews',
    {
      config: { isAsync: true, isRepeatable: true },
      schema: {
        operationId: 'previewKeepsake',
        description: 'Changes nothing. It is a POST because the content can be too long for a URL.',
        params: familyParamsSchema,
        body: z.object({ content: keepsakeContentSchema }),
        response: { 200: keepsakePreviewSchema },
      },
    },
    ({ userId, params, body }) => previewKeepsake(context, userId, params.familyId, body.content),
  );

  app.post(
    '/families/:familyId/orders',
    {
      preHandler: createRateLimiter(app, { perAddress: 90, perAccount: 30, timeWindow: '1 hour' }),
      config,
      schema: {
        operationId: 'createOrder',
        params: familyParamsSchema,
        body: orderInputSchema,
        response: { 200: orderSchema },
      },
    },
    ({ userId, params, body, createdId }) => createOrder(context, userId, params.familyId, body, createdId),
  );

  app.get(
    '/orders',
    {
      schema: {
        operationId: 'listOrders',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(orderSchema) },
      },
    },
    ({ userId, query }) => listOrders(context, userId, query),
  );

  app.get(
    '/orders/:orderId',
    { schema: { operationId: 'getOrder', params, response: { 200: orderSchema } } },
    ({ userId, params }) => getOrder(context, userId, params.orderId),
  );

  app.post(
    '/orders/:orderId/checkout',
    {
      config: { isAsync: true, isRepeatable: true },
      schema: { operationId: 'startCheckout', params, response: { 200: z.object({ checkoutUrl: z.string() }) } },
    },
    async ({ userId, params }) => ({ checkoutUrl: await startCheckout(context, userId, params.orderId) }),
  );

  app.post(
    '/orders/:orderId/cancel',
    { config, schema: { operationId: 'cancelOrder', params, response: { 200: orderSchema } } },
    ({ userId, params }) => cancelOrder(context, userId, params.orderId),
  );

  app.get(
    '/orders/:orderId/pdf',
    {
      preHandler: createRateLimiter(app, { perAddress: 60, perAccount: 20, timeWindow: '10 minutes' }),
      schema: { operationId: 'downloadPrintFile', params, response: { 200: z.unknown() } },
    },
    async ({ userId, params }, reply) => {
      const pdf = await readPrintFile(context, requireOrder(context, userId, params.orderId));
      reply.type('application/pdf').header('content-disposition', 'attachment; filename="keepsake.pdf"');
      return pdf;
    },
  );
};

export default keepsakeRoutes;
