import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { listMemberIds } from '../../db/repositories/families.js';
import {
  deletePostRow,
  deletePostViewers,
  insertPost,
  insertPostViewers,
  updatePostContent,
  type PostRow,
} from '../../db/repositories/posts.js';
import { createForbiddenError, createInvalidInputError } from '../../errors.js';
import type { Post, PostChanges, PostInput } from '../../schemas/posts.js';
import { requireAdmin, requireMember, requireMemberIds } from '../families/members.js';
import { attachMedia, loadMedia } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { postAudienceWidened, postCreated } from './events.js';
import { getPost, requirePost, splitIds } from './feed.js';

function assertHasContent({ text, mediaIds }: Pick<PostInput, 'text' | 'mediaIds'>): void {
  if (text === '' && mediaIds.length === 0) {
    throw createInvalidInputError('A post needs text or at least one entry in mediaIds.');
  }
}

function attachPostMedia(context: Context, userId: string, postId: string, mediaIds: string[]): void {
  attachMedia(context, { userId, resource: { type: 'post', id: postId }, mediaIds, allowedKinds: ['photo', 'video'] });
}

export function createPost(context: Context, userId: string, familyId: string, input: PostInput): Post {
  return context.database.transaction(() => {
    const author = requireMember(context, userId, familyId);
    assertHasContent(input);

    const id = randomUUID();
    insertPost(context.database, {
      id,
      familyId,
      authorId: userId,
      authorPersonId: author.personId,
      text: input.text,
      audience: input.audience,
      isMemory: Number(input.isMemory),
      hasMedia: Number(input.mediaIds.length > 0),
      createdAt: getTimestamp(context.clock),
    });
    if (input.audience === 'selected') {
      requireMemberIds(context, familyId, input.viewerIds);
      insertPostViewers(context.database, id, input.viewerIds);
    }
    attachPostMedia(context, userId, id, input.mediaIds);

    context.jobs.raise(postCreated, { postId: id, authorId: userId });
    return getPost(context, userId, id);
  });
}

/** Stores the viewers of a selected audience, and returns the users who could not see the post before. */
function replaceViewers(context: Context, post: PostRow, changes: PostChanges): string[] {
  const previousViewerIds = splitIds(post.viewerIds);
  const { audience = post.audience, viewerIds = previousViewerIds } = changes;
  deletePostViewers(context.database, post.id);
  if (audience === 'selected') {
    // An earlier viewer may have left the family since.
    const newViewerIds = viewerIds.filter((id) => !previousViewerIds.includes(id));
    requireMemberIds(context, post.familyId, newViewerIds);
    insertPostViewers(context.database, post.id, viewerIds);
  }
  if (post.audience === 'all') return [];
  const audienceIds = audience === 'all' ? listMemberIds(context.database, post.familyId) : viewerIds;
  return audienceIds.filter((id) => !previousViewerIds.includes(id));
}

export function updatePost(context: Context, userId: string, postId: string, changes: PostChanges): Post {
  return context.database.transaction(() => {
    const post = requirePost(context, userId, postId);
    if (post.authorId !== userId) throw createForbiddenError(`The caller is not the author of post "${postId}".`);
    const resource = { type: 'post', id: postId } as const;
    const previousMediaIds = loadMedia(context, resource).map((media) => media.id);
    const { text = post.text, mediaIds = previousMediaIds } = changes;
    // Naming viewers without an audience must not leave the post visible to everyone.
    const audience = changes.audience ?? (changes.viewerIds?.length ? 'selected' : post.audience);
    assertHasContent({ text, mediaIds });

    const isContentChanged = text !== post.text || mediaIds.join() !== previousMediaIds.join();
    updatePostContent(context.database, {
      id: postId,
      text,
      audience,
      isMemory: Number(changes.isMemory ?? post.isMemory),
      hasMedia: Number(mediaIds.length > 0),
      editedAt: isContentChanged ? getTimestamp(context.clock) : post.editedAt,
    });
    attachPostMedia(context, userId, postId, mediaIds);
    const addedUserIds = replaceViewers(context, post, { ...changes, audience });

    if (audience === 'selected') withdrawNotifications(context, resource);
    if (addedUserIds.length > 0) context.jobs.raise(postAudienceWidened, { postId, authorId: userId, addedUserIds });
    return getPost(context, userId, postId);
  });
}

/** Checks no permission. */
export function removePost(context: Context, postId: string): void {
  deletePostRow(context.database, postId);
  withdrawNotifications(context, { type: 'post', id: postId });
}

/** For the author or an admin. */
export function deletePost(context: Context, userId: string, postId: string): void {
  const post = requirePost(context, userId, postId);
  if (post.authorId !== userId) requireAdmin(context, userId, post.familyId);
  removePost(context, postId);
}
