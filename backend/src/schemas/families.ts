import { z } from 'zod';
import { idSchema, nameSchema, partialDateSchema } from './common.js';

/** Who the user is. It can be left out when the account already has a Person in another family. */
export const profileInputSchema = z.object({
  name: nameSchema,
  birthDate: partialDateSchema.nullable().default(null),
  photoId: idSchema.optional(),
});

export type ProfileInput = z.infer<typeof profileInputSchema>;
