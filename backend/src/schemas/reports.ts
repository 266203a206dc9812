import { z } from 'zod';
import { listResourceTypesWith } from '../db/resources/index.js';
import { LIMITS } from '../limits.js';
import { createTextSchema, idSchema } from './common.js';
import { mediaSchema } from './media.js';

const reportedTypeSchema = z.enum(listResourceTypesWith('report'));

export const reportInputSchema = z.object({
  resource: z.object({ type: reportedTypeSchema, id: idSchema }),
  reason: createTextSchema(LIMITS.noteLength).min(1),
});

/** Has no field that identifies the reporter. */
export const reportSchema = z
  .object({
    id: z.string(),
    type: z
      .enum([...reportedTypeSchema.options, 'profile'])
      .describe('"profile" is a person without an account. Removing it clears its bio and photo.'),
    reason: z.string(),
    authorName: z.string(),
    text: z.string(),
    media: z.array(mediaSchema),
    createdAt: z.string(),
  })
  .meta({ id: 'Report' });

export type ReportedType = z.infer<typeof reportedTypeSchema>;
export type ReportInput = z.infer<typeof reportInputSchema>;
export type Report = z.infer<typeof reportSchema>;
