import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { canView } from '../../db/access/index.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import {
  deleteCommentRow,
  findVisibleComment,
  insertComment,
  listVisibleComments,
  updateCommentText,
} from '../../db/repositories/comments.js';
import { createForbiddenError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Comment, CommentChanges } from '../../schemas/posts.js';
import { requireAdmin, requireMember } from '../families/members.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { mergeText } from '../writes/mergeText.js';
import { commentCreated } from './events.js';
import { requirePost } from './feed.js';

export function requireComment({ database }: Context, userId: string, commentId: string): Comment {
  const comment = findVisibleComment(database, { viewerId: userId, id: commentId });
  if (!comment) throw createNotFoundError('comment', commentId);
  return comment;
}

/** Oldest first. */
export function listComments(context: Context, userId: string, postId: string, request: PageRequest): Page<Comment> {
  if (!canView(context.database, userId, { type: 'post', id: postId })) throw createNotFoundError('post', postId);
  const pageParameters = toPageParameters(request, 'oldestFirst');
  const rows = listVisibleComments(context.database, { viewerId: userId, postId, ...pageParameters });
  return toPage(rows, request, (row) => row.createdAt);
}

export function createComment(
  context: Context,
  userId: string,
  postId: string,
  text: string,
  id: string = randomUUID(),
): Comment {
  return context.database.transaction(() => {
    const { familyId } = requirePost(context, userId, postId);
    const comment = {
      id,
      postId,
      authorId: userId,
      authorPersonId: requireMember(context, userId, familyId).personId,
      text,
      createdAt: getTimestamp(context.clock),
      editedAt: null,
    };
    insertComment(context.database, comment);
    announceChange(context, { type: 'comment', id });
    context.jobs.raise(commentCreated, { postId, commentId: id, authorId: userId });
    return comment;
  });
}

export function updateComment(context: Context, userId: string, commentId: string, changes: CommentChanges): Comment {
  return context.database.transaction(() => {
    const comment = requireComment(context, userId, commentId);
    if (comment.authorId !== userId) throw createForbiddenError(`The caller did not write comment "${commentId}".`);
    const text = mergeText({
      field: 'text',
      maxLength: LIMITS.commentLength,
      current: comment.text,
      edited: changes.text,
      base: changes.base?.text,
    });
    const updatedComment = { ...comment, text, editedAt: getTimestamp(context.clock) };
    announceChange(context, { type: 'comment', id: commentId });
    updateCommentText(context.database, updatedComment);
    return updatedComment;
  });
}

/** Deletes the comment without a permission check. */
export function removeComment(context: Context, commentId: string): void {
  context.database.transaction(() => {
    announceChange(context, { type: 'comment', id: commentId });
    deleteCommentRow(context.database, commentId);
    withdrawNotifications(context, { type: 'comment', id: commentId });
  });
}

/** `userId` is the comment's author or an admin. */
export function deleteComment(context: Context, userId: string, commentId: string): void {
  const comment = requireComment(context, userId, commentId);
  if (comment.authorId !== userId) requireAdmin(context, userId, requirePost(context, userId, comment.postId).familyId);
  removeComment(context, commentId);
}
