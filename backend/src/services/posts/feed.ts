import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page } from '../../db/pagination.js';
import {
  findFirstPostTime,
  findVisiblePost,
  listVisiblePosts,
  listVisiblePostsBetween,
  type PostRow,
} from '../../db/repositories/posts.js';
import { createNotFoundError } from '../../errors.js';
import type { Media } from '../../schemas/media.js';
import type { Post, PostQuery } from '../../schemas/posts.js';
import { getAnniversaryDate } from '../calendar/anniversaries.js';
import { addDays, getAccountTimeZone, toDateInZone, toInstantInZone } from '../calendar/dates.js';
import { requireMember } from '../families/members.js';
import { loadMedia, loadMediaByResource } from '../media/attachments.js';

const ON_THIS_DAY_POSTS_PER_YEAR = 5;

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

function presentPosts(context: Context, rows: PostRow[]): Post[] {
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

/** Posts from today's date in earlier years, in the user's time zone, newest first. */
export function listPostsOnThisDay(context: Context, userId: string, familyId: string): Post[] {
  const { database, clock } = context;
  requireMember(context, userId, familyId);
  const timeZone = getAccountTimeZone(context, userId);
  const today = toDateInZone(clock.now(), timeZone);
  const firstYear = parseInt(toDateInZone(findFirstPostTime(database, familyId) ?? clock.now(), timeZone));
  const rows: PostRow[] = [];
  for (let year = parseInt(today) - 1; year >= firstYear; year--) {
    const date = getAnniversaryDate(today.slice('YYYY-'.length), year);
    const range = { from: toInstantInZone(date, timeZone), until: toInstantInZone(addDays(date, 1), timeZone) };
    const rowLimit = ON_THIS_DAY_POSTS_PER_YEAR;
    rows.push(...listVisiblePostsBetween(database, { viewerId: userId, familyId, ...range, rowLimit }));
  }
  return presentPosts(context, rows);
}
