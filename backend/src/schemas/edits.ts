import { z } from 'zod';
import type { ListEdit } from '../shared/listEdits.js';
import { idSchema } from './common.js';

/** A list of ids in a PATCH body. Apply it with `applyListEdit` or `applyAudienceEdit`. */
export function createListEditSchema(maxCount: number): z.ZodType<ListEdit, ListEdit> {
  const idsSchema = z.array(idSchema).max(maxCount);
  const changesSchema = z.strictObject({ add: idsSchema, remove: idsSchema, order: idsSchema }).partial();
  return z.union([idsSchema, changesSchema]).describe('An array replaces the list; an object changes it.');
}

/** The `base` of a PATCH body, over its long text fields. Pass each value to `mergeText`. */
export function createBaseSchema<Field extends string>(
  textFields: Record<Field, z.ZodString>,
): z.ZodType<Partial<Record<Field, string>>, Partial<Record<Field, string>>> {
  return z
    .object(textFields as Record<string, z.ZodString>)
    .partial()
    .describe(
      'The texts that the edit started from. With them, a concurrent change is merged and not overwritten.',
    ) as never;
}
