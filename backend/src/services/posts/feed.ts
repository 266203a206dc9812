import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page } from '../../db/pagination.js';
import { findVisiblePost, listVisiblePosts, type PostRow } from '../../db/repositories/posts.js';
import { createNotFoundError } from '../../errors.js';
import type { Media } from '../../schemas/media.js';
import type { Post, PostQuery } from '../../schemas/posts.js';
import { requireMember } from '../families/members.js';
import { loadMedia, loadMediaByResource } from '../media/attachments.js';

export function splitIds(commaSeparatedIds: string | null): string[] {
  return commaSeparatedIds?.split(',') ?? [];
}

function presentPost(row: PostRow, media: Media[] = []): Post {
  return {
    id: row.id,
    authorId: row.authorId,
    authorPersonId: row.authorPersonId,
    text: row.text,
    media,
    audience: row.audience,
    viewerIds: splitIds(row.viewerIds),
    isMemory: Boolean(row.isMemory),
    likerPersonIds: splitIds(row.likerPersonIds),
    commentCount: row.commentCount,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
  };
}

export function presentPosts(context: Context, rows: PostRow[]): Post[] {
  const postIds = rows.map((row) => row.id);
  const mediaByPost = loadMediaByResource(context, 'post', postIds);
  return rows.map((row) => presentPost(row, mediaByPost.get(row.id)));
}

export function requirePost({ database }: Context, userId: string, postId: string): PostRow {
  const post = findVisiblePost(database, { viewerId: userId, id: postId });
  if (!post) throw createNotFoundError('post', postId);
  return post;
}

export function getPost(context: Context, userId: string, postId: string): Post {
  return presentPost(requirePost(context, userId, postId), loadMedia(context, { type: 'post', id: postId }));
}

export function listPosts(context: Context, userId: string, familyId: string, query: PostQuery): Page<Post> {
  requireMember(context, userId, familyId);
  const { filter = 'all', personId } = query;
  const rows = listVisiblePosts(context.database, {
    viewerId: userId,
    familyId,
    filter,
    personId,
    ...toPageParameters(query),
  });
  const { items, nextCursor } = toPage(rows, query, (row) => row.createdAt);
  return { items: presentPosts(context, items), nextCursor };
}
