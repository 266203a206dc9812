import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { calendarDateSchema, localTimeSchema } from './calendar.js';
import { createTextSchema, idListSchema, idSchema, timeZoneSchema, titleSchema } from './common.js';
import { mediaSchema } from './media.js';
import { createBaseSchema, createListEditSchema } from './edits.js';

const tripItemKindSchema = z.enum(['flight', 'lodging', 'activity']);

export const tripItemSchema = z
  .object({
    id: z.string(),
    tripId: z.string(),
    kind: tripItemKindSchema,
    personIds: z.array(z.string()),
    title: z.string(),
    localStart: z.string(),
    startsAt: z.string(),
    startTimeZone: z.string(),
    localEnd: z.string().nullable(),
    endsAt: z.string().nullable(),
    endTimeZone: z.string(),
    detail: z.string(),
    flightNumber: z.string(),
    departureAirport: z.string(),
    departureCity: z.string(),
    arrivalAirport: z.string(),
    arrivalCity: z.string(),
    address: z.string(),
    confirmationCode: z.string().describe('Empty unless the caller is a traveller.'),
    canEdit: z.boolean(),
  })
  .meta({ id: 'TripItem' });

export const tripSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    cover: mediaSchema.nullable(),
    isTravellersOnly: z.boolean(),
    travellerPersonIds: z.array(z.string()),
    items: z.array(tripItemSchema),
    canEdit: z.boolean(),
    canDelete: z.boolean(),
  })
  .meta({ id: 'Trip' });

const tripFields = {
  title: titleSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  coverMediaId: idSchema.nullable(),
  isTravellersOnly: z.boolean(),
};

export const tripInputSchema = z.object({
  ...tripFields,
  coverMediaId: tripFields.coverMediaId.default(null),
  isTravellersOnly: tripFields.isTravellersOnly.default(false),
  travellerPersonIds: idListSchema.default([]).describe('The default is the caller.'),
});

export const tripChangesSchema = z
  .object({ ...tripFields, travellerPersonIds: createListEditSchema(LIMITS.selectedPeopleCount) })
  .partial();

const labelSchema = createTextSchema(LIMITS.nameLength);

const tripItemFields = {
  kind: tripItemKindSchema,
  title: titleSchema.describe('The airline of a flight, or the name of the lodging or activity.'),
  localStart: localTimeSchema,
  startTimeZone: timeZoneSchema,
  localEnd: localTimeSchema.nullable(),
  endTimeZone: timeZoneSchema,
  detail: createTextSchema(LIMITS.noteLength),
  flightNumber: labelSchema,
  departureAirport: labelSchema,
  departureCity: labelSchema,
  arrivalAirport: labelSchema,
  arrivalCity: labelSchema,
  address: createTextSchema(LIMITS.shortTextLength),
  confirmationCode: labelSchema,
};

export const tripItemInputSchema = z.object({
  ...tripItemFields,
  personIds: idListSchema.default([]).describe('Whose flight or lodging it is. The default is the caller.'),
  localEnd: tripItemFields.localEnd.default(null),
  endTimeZone: timeZoneSchema.optional().describe('The default is startTimeZone.'),
  detail: tripItemFields.detail.default(''),
  flightNumber: labelSchema.default(''),
  departureAirport: labelSchema.default(''),
  departureCity: labelSchema.default(''),
  arrivalAirport: labelSchema.default(''),
  arrivalCity: labelSchema.default(''),
  address: tripItemFields.address.default(''),
  confirmationCode: labelSchema.default(''),
});

export const tripItemChangesSchema = z
  .object({
    ...tripItemFields,
    personIds: createListEditSchema(LIMITS.selectedPeopleCount),
    base: createBaseSchema({ detail: tripItemFields.detail }),
  })
  .partial();

export type TripItemKind = z.infer<typeof tripItemKindSchema>;
export type TripItem = z.infer<typeof tripItemSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type TripInput = z.infer<typeof tripInputSchema>;
export type TripItemInput = z.infer<typeof tripItemInputSchema>;
export type TripChanges = z.infer<typeof tripChangesSchema>;
export type TripItemChanges = z.infer<typeof tripItemChangesSchema>;
