import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createTextSchema, idSchema, titleSchema } from './common.js';
import { mediaSchema } from './media.js';

const visibilitySchema = z.enum(['private', 'shared', 'descendants']);
const templateSchema = z.enum(['blank', 'recipe', 'travelLog', 'familyHistory']);

export const journalSummarySchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    ownerPersonId: z.string(),
    title: z.string(),
    excerpt: z.string(),
    coverPhoto: mediaSchema.nullable(),
    visibility: visibilitySchema,
    template: templateSchema,
    isConflictCopy: z.boolean(),
    updatedAt: z.string(),
  })
  .meta({ id: 'JournalSummary' });

export const journalSchema = journalSummarySchema
  .extend({ bodyHtml: z.string(), revision: z.number(), photos: z.array(mediaSchema) })
  .meta({ id: 'Journal' });

const journalContentSchema = z.object({
  title: titleSchema,
  bodyHtml: createTextSchema(LIMITS.journalHtmlLength).describe(
    'A photo is an <img> with `data-media-id`, or with the media’s URL as `src`.',
  ),
  visibility: visibilitySchema,
  readerIds: z
    .array(idSchema)
    .max(LIMITS.descendantCount)
    .optional()
    .describe('Person ids, read only when `visibility` becomes "descendants". The default is the current descendants.'),
});

export const journalInputSchema = journalContentSchema.extend({ template: templateSchema.optional() });

export const journalUpdateSchema = journalContentSchema.extend({
  revision: z.number().int().describe('The revision that was edited. If it is stale, the response is a new copy.'),
});

export const journalEditSchema = journalContentSchema.partial().extend({
  base: z
    .object({ bodyHtml: createTextSchema(2 * LIMITS.journalHtmlLength), visibility: visibilitySchema })
    .partial()
    .optional()
    .describe('The values that the edit started from. With them, a concurrent change is merged and not overwritten.'),
});

export type JournalSummary = z.infer<typeof journalSummarySchema>;
export type Journal = z.infer<typeof journalSchema>;
export type JournalInput = z.infer<typeof journalInputSchema>;
export type JournalUpdate = z.infer<typeof journalUpdateSchema>;
export type JournalEdit = z.infer<typeof journalEditSchema>;
