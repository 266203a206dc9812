import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, emptySchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import { notificationSchema, notificationSettingsSchema } from '../../schemas/notifications.js';
import {
  getUnreadCount,
  listNotifications,
  readAllNotifications,
  readNotification,
} from '../../services/notifications/notifications.js';
import { getNotificationSettings, updateNotificationSettings } from '../../services/notifications/settings.js';

const notificationRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        querystring: pageQuerySchema.extend({ filter: z.enum(['all', 'memories']).default('all') }),
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    ({ userId, query }) => listNotifications(context, userId, query),
  );

  app.get(
    '/notifications/unread-count',
    { schema: { operationId: 'countUnreadNotifications', response: { 200: z.object({ count: z.number() }) } } },
    ({ userId }) => ({ count: getUnreadCount(context, userId) }),
  );

  app.put(
    '/notifications/:notificationId/read',
    {
      schema: {
        operationId: 'readNotification',
        params: z.object({ notificationId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params }) => {
      readNotification(context, userId, params.notificationId);
      return {};
    },
  );

  app.post(
    '/notifications/read-all',
    { schema: { operationId: 'readAllNotifications', response: { 200: emptySchema } } },
    ({ userId }) => {
      readAllNotifications(context, userId);
      return {};
    },
  );

  app.get(
    '/notification-settings',
    { schema: { operationId: 'getNotificationSettings', response: { 200: notificationSettingsSchema } } },
    ({ userId }) => getNotificationSettings(context, userId),
  );

  app.put(
    '/notification-settings',
    {
      config: { readResult: ({ userId }) => getNotificationSettings(context, userId) },
      schema: {
        operationId: 'updateNotificationSettings',
        body: notificationSettingsSchema,
        response: { 200: notificationSettingsSchema },
      },
    },
    ({ userId, body }) => updateNotificationSettings(context, userId, body),
  );
};

export default notificationRoutes;
