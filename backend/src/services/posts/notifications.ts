import { MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { findVisibleComment, listEarlierCommenterIds } from '../../db/repositories/comments.js';
import { listMemberIds } from '../../db/repositories/families.js';
import { findLike } from '../../db/repositories/likes.js';
import { findVisiblePost } from '../../db/repositories/posts.js';
import type { EventPayload } from '../../jobs/definitions.js';
import { notifyUsers } from '../notifications/notify.js';
import { commentCreated, postLiked } from './events.js';

const POST_MERGE_WINDOW_MS = 30 * MINUTE_MS;

export function notifyAudience(
  context: Context,
  event: { postId: string; authorId: string; addedUserIds?: string[] },
): void {
  const { database } = context;
  const { postId, authorId, addedUserIds } = event;
  const post = findVisiblePost(database, { viewerId: authorId, id: postId });
  if (!post) return;
  notifyUsers(context, {
    kind: 'postCreated',
    group: 'family',
    familyId: post.familyId,
    recipientIds: addedUserIds ?? listMemberIds(database, post.familyId),
    actorId: authorId,
    personId: post.authorPersonId,
    source: { type: 'post', id: postId },
    target: { type: 'post', id: postId },
    isMemory: Boolean(post.isMemory),
    // A merged notification shows its latest post, so memories merge apart from other posts.
    merge: { key: `${post.isMemory ? 'memories' : 'posts'}:${post.authorPersonId}`, withinMs: POST_MERGE_WINDOW_MS },
    digestCategory: 'posts',
  });
}

export function notifyPostLiked(context: Context, { postId, authorId }: EventPayload<typeof postLiked>): void {
  const { database } = context;
  const post = findVisiblePost(database, { viewerId: authorId, id: postId });
  const like = findLike(database, { postId, authorId });
  if (!post || !like) return;
  notifyUsers(context, {
    kind: 'postLiked',
    group: 'family',
    familyId: post.familyId,
    recipientIds: [post.authorId],
    actorId: authorId,
    personId: like.authorPersonId,
    source: { type: 'post', id: postId },
    target: { type: 'post', id: postId },
    merge: { key: `likes:${postId}` },
    digestCategory: 'likes',
  });
}

export function notifyCommentCreated(
  context: Context,
  { postId, commentId, authorId }: EventPayload<typeof commentCreated>,
): void {
  const { database } = context;
  const post = findVisiblePost(database, { viewerId: authorId, id: postId });
  const comment = findVisibleComment(database, { viewerId: authorId, id: commentId });
  if (!post || !comment) return;
  const notification = {
    group: 'family',
    familyId: post.familyId,
    actorId: authorId,
    personId: comment.authorPersonId,
    source: { type: 'comment', id: commentId },
    target: { type: 'post', id: postId },
  } as const;
  const commenterIds = listEarlierCommenterIds(database, comment).filter((id) => id !== post.authorId);
  notifyUsers(context, { ...notification, kind: 'postCommented', recipientIds: [post.authorId] });
  notifyUsers(context, { ...notification, kind: 'postAlsoCommented', recipientIds: commenterIds });
}
