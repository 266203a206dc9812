import { z } from 'zod';
import { idSchema } from './common.js';
import { mediaSchema } from './media.js';
import { profileSchema } from './people.js';

export const detailFieldSchema = z
  .enum(['photo', 'name', 'calledName', 'birthDate', 'deathDate', 'bio'])
  .meta({ id: 'DetailField' });

export const mergeInputSchema = z.object({
  duplicatePersonId: idSchema,
  sources: z
    .partialRecord(detailFieldSchema, z.enum(['kept', 'duplicate']))
    .optional()
    .describe('The side that a field is taken from, in place of the preview’s `merged` value.'),
});

const mergedDetailsSchema = z.object({
  name: z.string(),
  calledName: z.string().nullable(),
  birthDate: z.string().nullable(),
  deathDate: z.string().nullable(),
  bio: z.string(),
  photo: mediaSchema.nullable(),
});

export const mergePreviewSchema = z
  .object({
    kept: profileSchema,
    duplicate: profileSchema,
    merged: mergedDetailsSchema.nullable().describe('Null if the caller may not edit `kept`, who gets an offer.'),
    fields: z.array(detailFieldSchema).describe('The fields that `kept` can take.'),
  })
  .meta({ id: 'MergePreview' });

export type DetailField = z.infer<typeof detailFieldSchema>;
export type MergeInput = z.infer<typeof mergeInputSchema>;
export type MergedDetails = z.infer<typeof mergedDetailsSchema>;
export type MergePreview = z.infer<typeof mergePreviewSchema>;
