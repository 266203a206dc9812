import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createTextSchema, idListSchema, idSchema, titleSchema } from './common.js';
import { createBaseSchema, createListEditSchema } from './edits.js';
import { mediaSchema } from './media.js';

const timeCapsuleItemSchema = z
  .object({ id: z.string(), text: z.string(), media: mediaSchema.nullable() })
  .meta({ id: 'TimeCapsuleItem' });

export const timeCapsuleSummarySchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    ownerPersonId: z.string().nullable(),
    title: z.string(),
    status: z.enum(['draft', 'sealed', 'open']),
    recipientIds: z.array(z.string()).describe('Person ids.'),
    unlockDate: z.string(),
    unlockAt: z.string(),
    sealedAt: z.string().nullable(),
    createdAt: z.string(),
  })
  .meta({ id: 'TimeCapsuleSummary' });

export const timeCapsuleSchema = timeCapsuleSummarySchema
  .extend({ items: z.array(timeCapsuleItemSchema).describe('Empty while the capsule is sealed.') })
  .meta({ id: 'TimeCapsule' });

export const timeCapsuleInputSchema = z.object({
  title: titleSchema,
  recipientIds: idListSchema.min(1).describe('Person ids.'),
  unlockDate: z.iso.date().describe('It opens at 08:00 on this day, in the author’s time zone.'),
});

export const timeCapsuleEditSchema = timeCapsuleInputSchema
  .extend({ recipientIds: createListEditSchema(LIMITS.selectedPeopleCount) })
  .partial();

const letterSchema = createTextSchema(LIMITS.capsuleLetterLength);

export const timeCapsuleItemInputSchema = z.object({ text: letterSchema.default(''), mediaId: idSchema.nullish() });

export const timeCapsuleItemEditSchema = z
  .object({ text: letterSchema, mediaId: idSchema.nullable(), base: createBaseSchema({ text: letterSchema }) })
  .partial();

export type TimeCapsuleSummary = z.infer<typeof timeCapsuleSummarySchema>;
export type TimeCapsule = z.infer<typeof timeCapsuleSchema>;
export type TimeCapsuleInput = z.infer<typeof timeCapsuleInputSchema>;
export type TimeCapsuleItemInput = z.infer<typeof timeCapsuleItemInputSchema>;
export type TimeCapsuleEdit = z.infer<typeof timeCapsuleEditSchema>;
export type TimeCapsuleItemEdit = z.infer<typeof timeCapsuleItemEditSchema>;
