import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createTextSchema, idListSchema, idSchema, pageQuerySchema } from './common.js';
import { createBaseSchema, createListEditSchema } from './edits.js';
import { mediaSchema } from './media.js';

const audienceSchema = z.enum(['all', 'selected']);

export const postParamsSchema = z.object({ postId: idSchema });

export const postSchema = z
  .object({
    id: z.string(),
    authorId: z.string(),
    authorPersonId: z.string(),
    text: z.string(),
    media: z.array(mediaSchema),
    audience: audienceSchema,
    /** User ids. Empty unless the audience is "selected". */
    viewerIds: z.array(z.string()),
    isMemory: z.boolean(),
    likerPersonIds: z.array(z.string()),
    commentCount: z.number(),
    createdAt: z.string(),
    editedAt: z.string().nullable(),
  })
  .meta({ id: 'Post' });

export const postQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'photos', 'memories']).optional(),
  /** Filters by the author's person id. */
  personId: idSchema.optional(),
});

const postFields = {
  text: createTextSchema(LIMITS.postTextLength),
  mediaIds: z.array(idSchema).max(LIMITS.postMediaCount),
  audience: audienceSchema,
  viewerIds: idListSchema,
  isMemory: z.boolean(),
};

export const postInputSchema = z.object({
  ...postFields,
  mediaIds: postFields.mediaIds.default([]),
  viewerIds: postFields.viewerIds.default([]),
  isMemory: postFields.isMemory.default(false),
});

export const postChangesSchema = z
  .object({
    ...postFields,
    mediaIds: createListEditSchema(LIMITS.postMediaCount),
    viewerIds: createListEditSchema(LIMITS.selectedPeopleCount),
    base: createBaseSchema({ text: postFields.text }),
  })
  .partial();

export const commentSchema = z
  .object({
    id: z.string(),
    postId: z.string(),
    authorId: z.string(),
    authorPersonId: z.string(),
    text: z.string(),
    createdAt: z.string(),
    editedAt: z.string().nullable(),
  })
  .meta({ id: 'Comment' });

export const commentInputSchema = z.object({ text: createTextSchema(LIMITS.commentLength).min(1) });

export const commentChangesSchema = commentInputSchema.extend({
  base: createBaseSchema(commentInputSchema.shape).optional(),
});

export type Post = z.infer<typeof postSchema>;
export type PostQuery = z.infer<typeof postQuerySchema>;
export type PostFilter = NonNullable<PostQuery['filter']>;
export type PostInput = z.infer<typeof postInputSchema>;
export type PostChanges = z.infer<typeof postChangesSchema>;
export type Comment = z.infer<typeof commentSchema>;
export type CommentChanges = z.infer<typeof commentChangesSchema>;
