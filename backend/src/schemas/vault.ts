import { z } from 'zod';
import { idSchema, titleSchema } from './common.js';

export const vaultItemSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    fileName: z.string(),
    mimeType: z.string(),
    bytes: z.number(),
    createdAt: z.string(),
  })
  .meta({ id: 'VaultItem' });

export const vaultItemInputSchema = z.object({
  title: titleSchema,
  mediaId: idSchema.describe('A finished upload of kind "document".'),
  extension: z
    .string()
    .regex(/^[a-z0-9]{0,16}$/i)
    .default('')
    .describe('The file name’s extension, without the dot.'),
});

export type VaultItem = z.infer<typeof vaultItemSchema>;
export type VaultItemInput = z.infer<typeof vaultItemInputSchema>;
