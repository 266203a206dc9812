import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createTextSchema, idListSchema, idSchema } from './common.js';
import { mediaSchema } from './media.js';

const audienceSchema = z.enum(['all', 'selected']);

export const postSchema = z
  .object({
    id: z.string(),
    authorId: z.string(),
    authorPersonId: z.string(),
    text: z.string(),
    media: z.array(mediaSchema),
    audience: audienceSchema,
    isMemory: z.boolean(),
    createdAt: z.string(),
  })
  .meta({ id: 'Post' });

export const postInputSchema = z.object({
  text: createTextSchema(LIMITS.postTextLength),
  mediaIds: z.array(idSchema).max(LIMITS.postMediaCount).default([]),
  audience: audienceSchema,
  viewerIds: idListSchema.default([]),
  isMemory: z.boolean().default(false),
});

export type Post = z.infer<typeof postSchema>;
export type PostInput = z.infer<typeof postInputSchema>;
