import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import { insertPost, insertPostViewers, listVisiblePosts, type PostRow } from '../../db/repositories/posts.js';
import { createInvalidInputError } from '../../errors.js';
import type { Media } from '../../schemas/media.js';
import type { Post, PostInput } from '../../schemas/posts.js';
import { requireMember, requireMemberIds } from '../families/members.js';
import { attachMedia, loadMediaByResource, presentMedia } from '../media/attachments.js';
import { postCreated } from './events.js';

function presentPost(row: PostRow, media: Media[] = []): Post {
  return { ...row, isMemory: Boolean(row.isMemory), media };
}

export function listPosts(context: Context, userId: string, familyId: string, request: PageRequest): Page<Post> {
  requireMember(context, userId, familyId);
  const rows = listVisiblePosts(context.database, { viewerId: userId, familyId, ...toPageParameters(request) });
  const page = toPage(rows, request, (row) => row.createdAt);
  const mediaByPost = loadMediaByResource(
    context,
    'post',
    page.items.map((row) => row.id),
  );
  return { ...page, items: page.items.map((row) => presentPost(row, mediaByPost.get(row.id))) };
}

export function createPost(context: Context, userId: string, familyId: string, input: PostInput): Post {
  return context.database.transaction(() => {
    const author = requireMember(context, userId, familyId);
    if (input.text === '' && input.mediaIds.length === 0) {
      throw createInvalidInputError('A post needs text or at least one entry in mediaIds.');
    }

    const post: PostRow = {
      id: randomUUID(),
      familyId,
      authorId: userId,
      authorPersonId: author.personId,
      text: input.text,
      audience: input.audience,
      isMemory: Number(input.isMemory),
      createdAt: getTimestamp(context.clock),
    };
    insertPost(context.database, post);
    if (input.audience === 'selected') {
      requireMemberIds(context, familyId, input.viewerIds);
      insertPostViewers(context.database, post.id, input.viewerIds);
    }
    const media = attachMedia(context, {
      userId,
      resource: { type: 'post', id: post.id },
      mediaIds: input.mediaIds,
      allowedKinds: ['photo', 'video'],
    });

    context.jobs.raise(postCreated, { postId: post.id, authorId: userId });
    return presentPost(
      post,
      media.map((row) => presentMedia(context, row)),
    );
  });
}
