import { z } from 'zod';
import { idSchema } from './common.js';
import { conversationActivitySchema, conversationParamsSchema, messageSchema, messageSendSchema } from './messages.js';
import { resourceChangeSchema } from './resources.js';
import { targetSchema } from './targets.js';

// Each schema maps Socket.IO event names to payloads. Its `id` publishes it among the OpenAPI components.

const notificationAlertSchema = z.object({ familyId: z.string().nullable(), target: targetSchema });

export const serverEventsSchema = z
  .object({
    'resource:changed': resourceChangeSchema,
    'message:new': messageSchema,
    typing: conversationActivitySchema,
    'notification:new': notificationAlertSchema,
    'notifications:changed': z.object({}),
    'push:new': notificationAlertSchema,
  })
  .meta({ id: 'ServerEvents' });

export const clientEventsSchema = z
  .object({ 'message:send': messageSendSchema, typing: conversationParamsSchema, 'push:register': idSchema })
  .meta({ id: 'ClientEvents' });

export type ServerEvents = z.infer<typeof serverEventsSchema>;
export type ClientEvents = z.infer<typeof clientEventsSchema>;
