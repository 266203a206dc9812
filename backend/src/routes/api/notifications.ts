import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, emptySchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  notificationSchema,
  notificationScopeSchema,
  notificationSettingsChangesSchema,
  notificationSettingsSchema,
  unreadCountsSchema,
} from '../../schemas/notifications.js';
import {
  getUnreadCounts,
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
        querystring: pageQuerySchema.extend({
          ...notificationScopeSchema.shape,
          filter: z.enum(['all', 'memories']).default('all'),
        }),
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    ({ userId, query }) => listNotifications(context, userId, query),
  );

  app.get(
    '/notifications/unread-count',
    {
      schema: {
        operationId: 'countUnreadNotifications',
        querystring: notificationScopeSchema,
        response: { 200: unreadCountsSchema },
      },
    },
    ({ userId, query }) => getUnreadCounts(context, userId, query.familyId),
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
    {
      schema: {
        operationId: 'readAllNotifications',
        querystring: notificationScopeSchema,
        response: { 200: emptySchema },
      },
    },
    ({ userId, query }) => {
      readAllNotifications(context, userId, query.familyId);
      return {};
    },
  );

  app.get(
    '/notification-settings',
    { schema: { operationId: 'getNotificationSettings', response: { 200: notificationSettingsSchema } } },
    ({ userId }) => getNotificationSettings(context, userId),
  );

  app.patch(
    '/notification-settings',
    {
      config: { readResult: ({ userId }) => getNotificationSettings(context, userId) },
      schema: {
        operationId: 'updateNotificationSettings',
        body: notificationSettingsChangesSchema,
        response: { 200: notificationSettingsSchema },
      },
    },
    ({ userId, body }) => updateNotificationSettings(context, userId, body),
  );
};

export default notificationRoutes;
