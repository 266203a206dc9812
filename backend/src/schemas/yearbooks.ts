import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createListEditSchema } from './edits.js';
import { printedPageSchema } from './printedPages.js';
import { familyParamsSchema, idSchema } from './common.js';
import { mediaSchema } from './media.js';

export const familyPhotoSchema = z
  .object({
    id: z.string(),
    photo: mediaSchema,
    caption: z.string(),
    authorPersonId: z.string(),
    postedAt: z.string(),
  })
  .meta({ id: 'FamilyPhoto' });

export const yearSchema = z.coerce.number().int().min(1900).max(2999);
export const yearbookParamsSchema = familyParamsSchema.extend({ year: yearSchema });

export const yearbookSummarySchema = z
  .object({ year: z.number(), title: z.string(), cover: mediaSchema.nullable() })
  .meta({ id: 'YearbookSummary' });

export const yearbookSchema = yearbookSummarySchema
  .extend({ pages: z.array(printedPageSchema), hiddenItemIds: z.array(z.string()) })
  .meta({ id: 'Yearbook' });

export const yearbookChangesSchema = z.object({
  coverMediaId: idSchema.optional(),
  hiddenItemIds: createListEditSchema(LIMITS.hiddenYearbookItemCount).optional(),
});

export const slideshowSourceSchema = z.enum(['recent', 'bestLoved', 'memories']);

export const slideshowSchema = z
  .object({
    slides: z.array(familyPhotoSchema),
    birthdays: z.array(z.object({ name: z.string(), calledName: z.string().optional(), date: z.string() })),
  })
  .meta({ id: 'Slideshow' });

export type FamilyPhoto = z.infer<typeof familyPhotoSchema>;
export type YearbookSummary = z.infer<typeof yearbookSummarySchema>;
export type Yearbook = z.infer<typeof yearbookSchema>;
export type YearbookChanges = z.infer<typeof yearbookChangesSchema>;
export type SlideshowSource = z.infer<typeof slideshowSourceSchema>;
export type Slideshow = z.infer<typeof slideshowSchema>;
