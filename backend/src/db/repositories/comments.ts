import type { Comment } from '../../schemas/posts.js';
import { IS_COMMENT_VISIBLE } from '../access/posts.js';
import type { Database } from '../database.js';
import { isAfterCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

const SELECT_COMMENTS = `SELECT id, post_id AS postId, author_id AS authorId, author_person_id AS authorPersonId, text,
  created_at AS createdAt, edited_at AS editedAt FROM comments`;

export function listVisibleComments(
  database: Database,
  parameters: PageParameters & { viewerId: string; postId: string },
): Comment[] {
  return database.all(
    `${SELECT_COMMENTS} WHERE post_id = :postId AND ${isAfterCursor('comments')} AND ${IS_COMMENT_VISIBLE}
     ORDER BY created_at, seq ${LIMIT_CLAUSE}`,
    parameters,
  );
}

export function findVisibleComment(
  database: Database,
  parameters: { viewerId: string; id: string },
): Comment | undefined {
  return database.get(`${SELECT_COMMENTS} WHERE id = :id AND ${IS_COMMENT_VISIBLE}`, parameters);
}

/** The authors of the comments on `postId` that precede comment `id`. */
export function listEarlierCommenterIds(database: Database, comment: { id: string; postId: string }): string[] {
  return database.pluck(
    `SELECT DISTINCT author_id FROM comments
     WHERE post_id = :postId AND seq < (SELECT seq FROM comments WHERE id = :id)`,
    comment,
  );
}

export function insertComment(database: Database, comment: Omit<Comment, 'editedAt'>): void {
  database.run(
    `INSERT INTO comments (id, post_id, author_id, author_person_id, text, created_at)
     VALUES (:id, :postId, :authorId, :authorPersonId, :text, :createdAt)`,
    comment,
  );
}

export function updateCommentText(database: Database, comment: Pick<Comment, 'id' | 'text' | 'editedAt'>): void {
  database.run('UPDATE comments SET text = :text, edited_at = :editedAt WHERE id = :id', comment);
}

export function deleteCommentRow(database: Database, id: string): void {
  database.run('DELETE FROM comments WHERE id = :id', { id });
}
