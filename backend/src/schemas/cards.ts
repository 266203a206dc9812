import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createTextSchema, idSchema, nameSchema, pageQuerySchema } from './common.js';
import { createBaseSchema } from './edits.js';
import { mediaSchema } from './media.js';

const signedKindSchema = z.enum(['text', 'photo', 'voice', 'video']);
const entryTextSchema = createTextSchema(LIMITS.cardEntryLength);

export const cardParamsSchema = z.object({ cardId: idSchema });

export const cardEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum([...signedKindSchema.options, 'assistant']),
    text: z.string(),
    media: mediaSchema.nullable(),
    authorUserId: z.string().nullable(),
    /** The author's own Person, or the profile that they signed for. */
    authorPersonId: z.string().nullable(),
    guestName: z.string().nullable(),
    /** The name of the profile that it was signed for, if that profile has been deleted. */
    signerName: z.string().nullable(),
    canEdit: z.boolean(),
    canDelete: z.boolean(),
    createdAt: z.string(),
  })
  .meta({ id: 'CardEntry' });

export const cardSummarySchema = z
  .object({
    id: z.string(),
    recipientPersonId: z.string(),
    kind: z.enum(['birthday', 'remembrance']),
    /** "closed": the recipient died while the card was open. */
    status: z.enum(['open', 'delivered', 'closed']),
    year: z.number(),
    /** The date of the celebration, in the recipient's time zone. */
    birthday: z.string(),
    age: z.number().nullable(),
    opensAt: z.string(),
    deliversAt: z.string(),
    signerCount: z.number(),
    hasSigned: z.boolean(),
    /** The caller is the recipient or their guardian. */
    isForViewer: z.boolean(),
    /** The card is open, but a report of the recipient's death is pending. */
    isPaused: z.boolean(),
  })
  .meta({ id: 'CardSummary' });

export const cardSchema = cardSummarySchema
  .extend({
    entries: z.array(cardEntrySchema),
    /** Null unless the card accepts entries. */
    guestUrl: z.string().nullable(),
    thanks: z.object({ authorId: z.string(), text: z.string() }).nullable(),
  })
  .meta({ id: 'BirthdayCard' });

export const cardQuerySchema = pageQuerySchema.extend({
  /** Filters by the recipient's person id. */
  personId: idSchema.optional(),
  /** "current" is the open cards and those of the last few days. */
  period: z.enum(['all', 'current']).optional(),
});

const entryContentSchema = z.object({
  kind: signedKindSchema,
  text: entryTextSchema.default(''),
  mediaId: idSchema.nullish(),
});

export const entryInputSchema = entryContentSchema.extend({
  /** The id of a managed profile that the caller signs for. */
  personId: idSchema.optional(),
});

export const entryChangesSchema = z
  .object({
    kind: signedKindSchema,
    text: entryTextSchema,
    mediaId: idSchema.nullable(),
    base: createBaseSchema({ text: entryTextSchema }),
  })
  .partial();

export const guestEntrySchema = entryContentSchema.extend({
  /** Generated when the page is rendered; a repeated submission with the same `entryId` inserts nothing. */
  entryId: z.uuid(),
  guestName: nameSchema,
});

export const thanksInputSchema = z.object({ text: entryTextSchema.default('') });

export type CardEntry = z.infer<typeof cardEntrySchema>;
export type CardSummary = z.infer<typeof cardSummarySchema>;
export type BirthdayCard = z.infer<typeof cardSchema>;
export type CardKind = CardSummary['kind'];
export type CardQuery = z.infer<typeof cardQuerySchema>;
export type EntryContent = z.infer<typeof entryContentSchema>;
export type EntryChanges = z.infer<typeof entryChangesSchema>;
export type EntryInput = z.infer<typeof entryInputSchema>;
export type GuestEntry = z.infer<typeof guestEntrySchema>;
