import type { Database } from '../database.js';

interface LikeKey {
  postId: string;
  authorId: string;
}

/** Returns false if the user already likes the post. */
export function insertLike(database: Database, like: LikeKey & { authorPersonId: string; createdAt: string }): boolean {
  const sql = `INSERT OR IGNORE INTO likes (post_id, author_id, author_person_id, created_at)
    VALUES (:postId, :authorId, :authorPersonId, :createdAt)`;
  return database.run(sql, like) > 0;
}

export function findLike(database: Database, key: LikeKey): { authorPersonId: string } | undefined {
  return database.get(
    'SELECT author_person_id AS authorPersonId FROM likes WHERE post_id = :postId AND author_id = :authorId',
    key,
  );
}

/** Returns false if the user did not like the post. */
export function deleteLike(database: Database, key: LikeKey): boolean {
  return database.run('DELETE FROM likes WHERE post_id = :postId AND author_id = :authorId', key) > 0;
}
