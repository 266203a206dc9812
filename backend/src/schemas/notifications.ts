import { z } from 'zod';
import { idSchema } from './common.js';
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

export const notificationSettingsChangesSchema = z
  .object({ ...notificationSettingsSchema.shape, groups: notificationSettingsSchema.shape.groups.partial() })
  .partial();

export const notificationScopeSchema = z.object({
  familyId: idSchema.optional().describe('Leaves out the caller’s other families.'),
});

export const unreadCountsSchema = z.object({
  count: z.number(),
  otherFamilies: z.array(z.object({ familyId: z.string(), count: z.number() })),
});

export type UnreadCounts = z.infer<typeof unreadCountsSchema>;
export type NotificationSettingsChanges = z.infer<typeof notificationSettingsChangesSchema>;
export type NotificationGroup = z.infer<typeof notificationGroupSchema>;
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
