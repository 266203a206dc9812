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
      'impossibleLink',
      'impossibleMatch',
      'tooManyLinks',
    ]),
    count: z.number(),
    examples: z.array(z.string()),
  })
  .meta({ id: 'GedcomWarning' });

const filePersonSchema = z.object({
  name: z.string(),
  birthDate: z.string().nullable(),
  deathDate: z.string().nullable(),
});

const recordIndexSchema = z.number().int().min(0).describe('An index into the preview’s `people`.');

export const gedcomPreviewSchema = z
  .object({
    id: z.string(),
    personCount: z.number(),
    parentEdgeCount: z.number(),
    partnerEdgeCount: z.number(),
    warnings: z.array(warningSchema),
    people: z.array(filePersonSchema),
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

function createSampleSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ count: z.ZodNumber; items: z.ZodArray<Item> }> {
  return z.object({ count: z.number(), items: z.array(itemSchema).describe(`The first ${LIMITS.pageSize}.`) });
}

const recordPersonSchema = filePersonSchema.extend({ personId: z.string() });

export const gedcomUndoPreviewSchema = z
  .object({
    removedPeople: createSampleSchema(recordPersonSchema),
    keptPeople: createSampleSchema(
      recordPersonSchema.extend({ reason: z.enum(['joined', 'edited', 'invited', 'reimported', 'linked']) }),
    ),
    removedLinks: createSampleSchema(
      z.object({ id: z.string(), type: z.enum(['parent', 'partner']), fromName: z.string(), toName: z.string() }),
    ).describe('The links between people who were in the tree before the import.'),
  })
  .meta({ id: 'GedcomUndoPreview' });

export type GedcomUndoPreview = z.infer<typeof gedcomUndoPreviewSchema>;
export type GedcomWarning = z.infer<typeof warningSchema>;
export type GedcomPreview = z.infer<typeof gedcomPreviewSchema>;
export type GedcomMatch = z.infer<typeof gedcomCommitSchema>['matches'][number];
export type GedcomImport = z.infer<typeof gedcomImportSchema>;
