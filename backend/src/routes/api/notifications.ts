import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema } from '../../schemas/common.js';
import { targetSchema } from '../../schemas/targets.js';
import { listNotifications } from '../../services/notifications/notifications.js';

const notificationSchema = z.object({ id: z.string(), kind: z.string(), count: z.number(), target: targetSchema });

const notificationRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/notifications',
    { schema: { operationId: 'listNotifications', response: { 200: createPageSchema(notificationSchema) } } },
    ({ userId }) => ({ items: listNotifications(app.context, userId), nextCursor: null }),
  );
};

export default notificationRoutes;
