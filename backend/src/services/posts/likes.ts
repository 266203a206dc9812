import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { deleteLike, insertLike } from '../../db/repositories/likes.js';
import { requireMember } from '../families/members.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { postLiked } from './events.js';
import { requirePost } from './feed.js';

export function likePost(context: Context, userId: string, postId: string): void {
  context.database.transaction(() => {
    const { familyId } = requirePost(context, userId, postId);
    const { personId } = requireMember(context, userId, familyId);
    const like = { postId, authorId: userId, authorPersonId: personId, createdAt: getTimestamp(context.clock) };
    if (!insertLike(context.database, like)) return;
    announceChange(context, { type: 'post', id: postId }, { actorId: userId });
    context.jobs.raise(postLiked, { postId, authorId: userId });
  });
}

export function unlikePost(context: Context, userId: string, postId: string): void {
  context.database.transaction(() => {
    requirePost(context, userId, postId);
    if (!deleteLike(context.database, { postId, authorId: userId })) return;
    announceChange(context, { type: 'post', id: postId }, { actorId: userId });
    withdrawNotifications(context, { type: 'post', id: postId }, { kind: 'postLiked', actorId: userId });
  });
}
