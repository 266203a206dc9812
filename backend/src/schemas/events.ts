import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { calendarInstantSchema } from './calendar.js';
import { createTextSchema, idListSchema, idSchema, timeZoneSchema, titleSchema } from './common.js';
import { giftDrawSchema } from './giftDraws.js';
import { mediaSchema } from './media.js';
import { createBaseSchema, createListEditSchema } from './edits.js';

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
    creatorId: z.string().nullable().describe('The user who created it. No other host can remove them.'),
    hostIds: z.array(z.string()),
    guests: z.array(guestSchema),
    guestIdsWithoutGuardian: z
      .array(z.string())
      .describe('For a host: the managed profiles that are going and have no invited guardian.'),
    isCancelled: z.boolean(),
    isGiftExchange: z.boolean(),
    budgetNote: z.string(),
    drawDone: z.boolean(),
    draw: giftDrawSchema.nullable(),
  })
  .meta({ id: 'Event' });

const eventFields = {
  title: titleSchema,
  startsAt: calendarInstantSchema,
  endsAt: calendarInstantSchema,
  timeZone: timeZoneSchema,
  isAllDay: z.boolean().describe('Covers the whole days of startsAt and endsAt in timeZone.'),
  place: createTextSchema(LIMITS.shortTextLength),
  notes: createTextSchema(LIMITS.noteLength),
  coverMediaId: idSchema.nullable(),
  audience: audienceSchema,
  isGiftExchange: z.boolean(),
  budgetNote: createTextSchema(LIMITS.shortTextLength),
};

export const eventInputSchema = z.object({
  ...eventFields,
  timeZone: eventFields.timeZone.optional().describe('The default is the account’s.'),
  isAllDay: eventFields.isAllDay.default(false),
  place: eventFields.place.default(''),
  notes: eventFields.notes.default(''),
  coverMediaId: eventFields.coverMediaId.default(null),
  coHostIds: idListSchema.default([]).describe('User ids. The caller is always a host.'),
  audience: audienceSchema.optional().describe('The default is "selected" with guestPersonIds, and "all" without.'),
  guestPersonIds: idListSchema.default([]).describe('For the audience "selected". Hosts are always guests.'),
  isGiftExchange: eventFields.isGiftExchange.default(false),
  budgetNote: eventFields.budgetNote.default(''),
});

export const eventChangesSchema = z
  .object({
    ...eventFields,
    coHostIds: createListEditSchema(LIMITS.selectedPeopleCount),
    guestPersonIds: createListEditSchema(LIMITS.selectedPeopleCount),
    base: createBaseSchema({ notes: eventFields.notes }),
  })
  .partial();

export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;
export type Guest = z.infer<typeof guestSchema>;
export type Event = z.infer<typeof eventSchema>;
export type EventInput = z.infer<typeof eventInputSchema>;
export type EventChanges = z.infer<typeof eventChangesSchema>;
