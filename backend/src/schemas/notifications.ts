import { z } from 'zod';
import { mediaSchema } from './media.js';
import { notificationKindSchema } from './notificationKinds.js';
import { targetSchema } from './targets.js';

export const notificationGroupSchema = z.enum(['family', 'events', 'messages', 'reminders', 'account']);

export const notificationSchema = z
  .object({
    id: z.string(),
    familyId: z.string().nullable(),
    kind: notificationKindSchema,
    group: notificationGroupSchema,
    parameters: z.record(z.string(), z.union([z.string(), z.number()])),
    actorId: z.string().nullable(),
    person: z.object({ name: z.string(), calledName: z.string(), photo: mediaSchema.nullable() }).nullable(),
    previewText: z.string(),
    previewMedia: mediaSchema.nullable(),
    target: targetSchema,
    count: z.number(),
    createdAt: z.string(),
    readAt: z.string().nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationSettingsSchema = z
  .object({
    groups: z.object({
      family: z.boolean(),
      events: z.boolean(),
      messages: z.boolean(),
      reminders: z.boolean(),
      account: z.boolean(),
    }),
    digestMode: z.boolean(),
    isDigestMailEnabled: z.boolean(),
  })
  .meta({ id: 'NotificationSettings' });

export type NotificationGroup = z.infer<typeof notificationGroupSchema>;
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
