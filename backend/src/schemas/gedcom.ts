import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { idSchema } from './common.js';

const warningSchema = z
  .object({
    code: z.enum([
      'missingTrailer',
      'unreadableName',
      'longName',
      'missingName',
      'inexactDate',
      'unreadableDate',
      'missingPerson',
      'ancestryCycle',
    ]),
    count: z.number(),
    examples: z.array(z.string()),
  })
  .meta({ id: 'GedcomWarning' });

const recordIndexSchema = z.number().int().min(0).describe('An index into the preview’s `people`.');

export const gedcomPreviewSchema = z
  .object({
    id: z.string(),
    personCount: z.number(),
    parentEdgeCount: z.number(),
    partnerEdgeCount: z.number(),
    warnings: z.array(warningSchema),
    people: z.array(z.object({ name: z.string(), birthDate: z.string().nullable(), deathDate: z.string().nullable() })),
    matches: z.array(
      z.object({
        index: recordIndexSchema,
        personId: z.string(),
        personName: z.string(),
        isPreviouslyImported: z.boolean(),
      }),
    ),
  })
  .meta({ id: 'GedcomPreview' });

export const gedcomCommitSchema = z.object({
  matches: z
    .array(z.object({ index: recordIndexSchema, personId: idSchema }))
    .max(LIMITS.gedcomPersonCount)
    .default([]),
});

export const gedcomImportSchema = z
  .object({
    id: z.string(),
    createdBy: z.string().nullable(),
    committedAt: z.string(),
    addedPersonCount: z.number(),
  })
  .meta({ id: 'GedcomImport' });

export type GedcomWarning = z.infer<typeof warningSchema>;
export type GedcomPreview = z.infer<typeof gedcomPreviewSchema>;
export type GedcomMatch = z.infer<typeof gedcomCommitSchema>['matches'][number];
export type GedcomImport = z.infer<typeof gedcomImportSchema>;
