import { z } from 'zod';
import { mediaSchema } from './media.js';

export const personKindSchema = z.enum(['member', 'child', 'pet', 'memorial', 'placeholder']);
export const coupleStatusSchema = z.enum(['married', 'partnered', 'former']);

export const personSchema = z
  .object({
    id: z.string(),
    userId: z.string().nullable(),
    name: z.string(),
    kind: personKindSchema,
    birthDate: z.string().nullable(),
    deathDate: z.string().nullable(),
    isDeceased: z.boolean(),
    isAdmin: z.boolean(),
    isPremium: z.boolean(),
    guardianIds: z.array(z.string()),
    photo: mediaSchema.nullable(),
    /** The relation key from the viewer's side. */
    relation: z.string(),
  })
  .meta({ id: 'Person' });

export type Person = z.infer<typeof personSchema>;
export type PersonKind = z.infer<typeof personKindSchema>;
export type CoupleStatus = z.infer<typeof coupleStatusSchema>;
