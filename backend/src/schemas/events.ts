import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { calendarInstantSchema } from './calendar.js';
import { createTextSchema, idListSchema, idSchema, timeZoneSchema, titleSchema } from './common.js';
import { giftDrawSchema } from './giftDraws.js';
import { mediaSchema } from './media.js';

const audienceSchema = z.enum(['all', 'selected']);
export const rsvpAnswerSchema = z.enum(['yes', 'no', 'maybe', 'none']);
export const eventParamsSchema = z.object({ eventId: idSchema });

const guestSchema = z
  .object({
    personId: z.string(),
    answer: rsvpAnswerSchema,
    setBy: z.string().nullable().describe('The user who set the answer, when that was not the guest.'),
  })
  .meta({ id: 'Guest' });

export const eventSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    place: z.string(),
    notes: z.string(),
    startsAt: z.string(),
    endsAt: z.string(),
    timeZone: z.string(),
    isAllDay: z.boolean(),
    startDate: z.string(),
    endDate: z.string(),
    cover: mediaSchema.nullable(),
    audience: audienceSchema,
    hostIds: z.array(z.string()),
    guests: z.array(guestSchema),
    isCancelled: z.boolean(),
    isGiftExchange: z.boolean(),
    budgetNote: z.string(),
    drawDone: z.boolean(),
    draw: giftDrawSchema.nullable(),
  })
  .meta({ id: 'Event' });

export const eventInputSchema = z.object({
  title: titleSchema,
  startsAt: calendarInstantSchema,
  endsAt: calendarInstantSchema,
  timeZone: timeZoneSchema.optional().describe('The default is the account’s.'),
  isAllDay: z.boolean().default(false).describe('Covers the whole days of startsAt and endsAt in timeZone.'),
  place: createTextSchema(LIMITS.shortTextLength).default(''),
  notes: createTextSchema(LIMITS.noteLength).default(''),
  coverMediaId: idSchema.nullable().default(null),
  coHostIds: idListSchema.default([]).describe('User ids. The caller is always a host.'),
  audience: audienceSchema.optional().describe('The default is "selected" with guestPersonIds, and "all" without.'),
  guestPersonIds: idListSchema.default([]).describe('For the audience "selected". Hosts are always guests.'),
  isGiftExchange: z.boolean().default(false),
  budgetNote: createTextSchema(LIMITS.shortTextLength).default(''),
});

export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;
export type Guest = z.infer<typeof guestSchema>;
export type Event = z.infer<typeof eventSchema>;
export type EventInput = z.infer<typeof eventInputSchema>;
