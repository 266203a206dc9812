import { z } from 'zod';

/** A screen that a notification, a mail link, a search result or the assistant can open. */
export const targetSchema = z
  .object({
    type: z.enum([
      'post',
      'card',
      'trip',
      'ticket',
      'event',
      'calendar',
      'conversation',
      'prompt',
      'answer',
      'biography',
      'journal',
      'accessRequests',
      'wishList',
      'giving',
      'timeCapsule',
      'order',
      'archive',
      'person',
      'family',
      'invite',
      'sentInvites',
      'report',
    ]),
    id: z.string(),
  })
  .meta({ id: 'Target' });

export type Target = z.infer<typeof targetSchema>;
