import { z } from 'zod';

export const archiveSchema = z
  .object({
    id: z.string(),
    status: z.enum(['building', 'ready']),
    /** From 0 to 1. */
    progress: z.number(),
    expiresAt: z.string().nullable(),
    parts: z.array(z.object({ number: z.number(), bytes: z.number() })),
  })
  .meta({ id: 'Archive' });

export type Archive = z.infer<typeof archiveSchema>;
