import { z } from 'zod';
import { instantSchema, timeZoneSchema } from './common.js';
import { mediaSchema } from './media.js';
import { targetSchema } from './targets.js';

const FIRST_YEAR = 1900;
const LAST_YEAR = 2999;

function isSupportedYear(date: string): boolean {
  const year = Number(date.slice(0, 4));
  return year >= FIRST_YEAR && year <= LAST_YEAR;
}

const YEAR_ERROR = { error: `the year must be from ${FIRST_YEAR} to ${LAST_YEAR}` };

export const calendarDateSchema = z.iso.date().refine(isSupportedYear, YEAR_ERROR);
export const calendarInstantSchema = instantSchema.refine(isSupportedYear, YEAR_ERROR);
export const localTimeSchema = z.iso
  .datetime({ local: true, precision: -1 })
  .regex(/\d$/, { error: 'a local time has no "Z"' })
  .refine(isSupportedYear, YEAR_ERROR)
  .describe('YYYY-MM-DDTHH:mm, on the clock of the accompanying time zone.');
export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(isSupportedYear, YEAR_ERROR);

export const calendarQuerySchema = z.object({
  from: calendarDateSchema,
  to: calendarDateSchema,
  timeZone: timeZoneSchema.optional().describe('Decides the days of timed events. The default is the account’s.'),
});

export const calendarEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(['birthday', 'memorialBirthday', 'deathAnniversary', 'event', 'trip']),
    title: z.string().describe('The person’s name, or the title of the event or trip.'),
    calledName: z.string().optional().describe('What the person is called.'),
    startDate: z.string(),
    endDate: z.string().describe('Inclusive.'),
    target: targetSchema,
    yearCount: z.number().optional().describe('Years since the birth or death, when its year is known.'),
    startsAt: z.string().optional().describe('Only for an event that is not all day.'),
    timeZone: z.string().optional(),
    place: z.string().optional(),
    isGiftExchange: z.boolean().optional(),
    isCancelled: z.boolean().optional(),
    travellerCount: z.number().optional(),
  })
  .meta({ id: 'CalendarEntry' });

export const monthPhotoSchema = z
  .object({ month: z.string(), photo: mediaSchema.nullable(), isChosen: z.boolean() })
  .meta({ id: 'MonthPhoto' });

export const calendarSubscriptionSchema = z.object({ url: z.string().nullable() }).meta({ id: 'CalendarSubscription' });

export type CalendarQuery = z.infer<typeof calendarQuerySchema>;
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;
export type MonthPhoto = z.infer<typeof monthPhotoSchema>;
export type CalendarSubscription = z.infer<typeof calendarSubscriptionSchema>;
