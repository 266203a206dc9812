import { IS_POST_VISIBLE } from '../access/posts.js';
import type { Database } from '../database.js';
import { isBeforeCursor, type PageParameters } from '../pagination.js';

export interface PostRow {
  id: string;
  familyId: string;
  authorId: string;
  authorPersonId: string;
  text: string;
  audience: 'all' | 'selected';
  isMemory: number;
  createdAt: string;
}

const SELECT_POSTS = `SELECT id, family_id AS familyId, author_id AS authorId, author_person_id AS authorPersonId,
  text, audience, is_memory AS isMemory, created_at AS createdAt FROM posts`;

export function listVisiblePosts(
  database: Database,
  parameters: PageParameters & { viewerId: string; familyId: string },
): PostRow[] {
  return database.all(
    `${SELECT_POSTS} WHERE family_id = :familyId AND ${isBeforeCursor('posts')} AND ${IS_POST_VISIBLE}
     ORDER BY created_at DESC, seq DESC LIMIT :rowLimit`,
    parameters,
  );
}

export function findVisiblePost(database: Database, parameters: { viewerId: string; id: string }): PostRow | undefined {
  return database.get(`${SELECT_POSTS} WHERE id = :id AND ${IS_POST_VISIBLE}`, parameters);
}

export function insertPost(database: Database, post: PostRow): void {
  database.run(
    `INSERT INTO posts (id, family_id, author_id, author_person_id, text, audience, is_memory, created_at)
     VALUES (:id, :familyId, :authorId, :authorPersonId, :text, :audience, :isMemory, :createdAt)`,
    post,
  );
}

export function insertPostViewers(database: Database, postId: string, userIds: string[]): void {
  database.run('INSERT OR IGNORE INTO post_viewers (post_id, user_id) SELECT :postId, value FROM json_each(:userIds)', {
    postId,
    userIds: JSON.stringify(userIds),
  });
}
