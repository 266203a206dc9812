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
import { LIMITS } from '../../limits.js';
import type { Post, PostChanges, PostInput } from '../../schemas/posts.js';
import { applyAudienceEdit, applyListEdit } from '../../shared/listEdits.js';
import { requireAdmin, requireMember, requireMemberIds } from '../families/members.js';
import { attachMedia, loadMedia } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { assertListWithinLimit } from '../writes/listEdits.js';
import { mergeText } from '../writes/mergeText.js';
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

export function createPost(
  context: Context,
  userId: string,
  familyId: string,
  input: PostInput,
  id: string = randomUUID(),
): Post {
  return context.database.transaction(() => {
    const author = requireMember(context, userId, familyId);
    assertHasContent(input);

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

    announceChange(context, { type: 'post', id });
    context.jobs.raise(postCreated, { postId: id, authorId: userId });
    return getPost(context, userId, id);
  });
}

/** Stores the edited viewers. `addedUserIds` are the users who could not see the post before. */
function updateViewers(
  context: Context,
  post: PostRow,
  changes: PostChanges,
): { audience: Post['audience']; addedUserIds: string[] } {
  const { database } = context;
  const memberIds = listMemberIds(database, post.familyId);
  const previousIds = splitIds(post.viewerIds);
  if (Array.isArray(changes.viewerIds)) {
    requireMemberIds(context, post.familyId, applyListEdit(changes.viewerIds, { remove: previousIds }));
  }
  const { audience, ids } = applyAudienceEdit(
    { audience: post.audience, ids: previousIds },
    { audience: changes.audience, ids: changes.viewerIds },
    memberIds.filter((id) => id !== post.authorId),
  );
  // An id in `add` whose user has left is dropped and not refused, so that it cannot make a narrowing fail.
  const viewerIds = ids.filter((id) => memberIds.includes(id) || previousIds.includes(id));
  deletePostViewers(database, post.id);
  insertPostViewers(database, post.id, viewerIds);
  const audienceIds = audience === 'all' ? memberIds : viewerIds;
  return {
    audience,
    addedUserIds: post.audience === 'all' ? [] : audienceIds.filter((id) => !previousIds.includes(id)),
  };
}

export function updatePost(context: Context, userId: string, postId: string, changes: PostChanges): Post {
  return context.database.transaction(() => {
    const post = requirePost(context, userId, postId);
    if (post.authorId !== userId) throw createForbiddenError(`The caller is not the author of post "${postId}".`);
    const resource = { type: 'post', id: postId } as const;
    const previousMediaIds = loadMedia(context, resource).map((media) => media.id);
    const mediaIds = applyListEdit(previousMediaIds, changes.mediaIds);
    const text = mergeText({
      field: 'text',
      maxLength: LIMITS.postTextLength,
      current: post.text,
      edited: changes.text,
      base: changes.base?.text,
    });
    assertListWithinLimit('mediaIds', mediaIds, LIMITS.postMediaCount);
    assertHasContent({ text, mediaIds });

    announceChange(context, resource);
    const { audience, addedUserIds } = updateViewers(context, post, changes);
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

    if (audience === 'selected') withdrawNotifications(context, resource);
    if (addedUserIds.length > 0) context.jobs.raise(postAudienceWidened, { postId, authorId: userId, addedUserIds });
    return getPost(context, userId, postId);
  });
}

/** Deletes the post without a permission check. */
export function removePost(context: Context, postId: string): void {
  context.database.transaction(() => {
    announceChange(context, { type: 'post', id: postId });
    deletePostRow(context.database, postId);
    withdrawNotifications(context, { type: 'post', id: postId });
  });
}

/** `userId` is the author or an admin. */
export function deletePost(context: Context, userId: string, postId: string): void {
  const post = requirePost(context, userId, postId);
  if (post.authorId !== userId) requireAdmin(context, userId, post.familyId);
  removePost(context, postId);
}
