import { z } from 'zod';
import { idSchema, nameSchema, partialDateSchema } from './common.js';

/** The caller's profile. Optional when the account already has a Person in another family. */
export const profileInputSchema = z.object({
  name: nameSchema,
  birthDate: partialDateSchema.nullable().default(null),
  photoId: idSchema.nullish(),
});

export type ProfileInput = z.infer<typeof profileInputSchema>;

export const familyStorageSchema = z
  .object({ usedGigabytes: z.number().describe('Rounded down to a whole number.'), limitGigabytes: z.number() })
  .meta({ id: 'FamilyStorage' });

export type FamilyStorage = z.infer<typeof familyStorageSchema>;
