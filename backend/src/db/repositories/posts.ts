import type { PostFilter } from '../../schemas/posts.js';
import { isUserVisible } from '../access/conditions.js';
import { IS_POST_VISIBLE } from '../access/posts.js';
import type { Database } from '../database.js';
import { isBeforeCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

export interface PostContent {
  id: string;
  text: string;
  audience: 'all' | 'selected';
  isMemory: number;
}

export interface NewPost extends PostContent {
  familyId: string;
  authorId: string;
  authorPersonId: string;
  createdAt: string;
}

/** `likerPersonIds` and `commentCount` exclude the rows that are hidden from the viewer. */
export interface PostRow extends NewPost {
  editedAt: string | null;
  /** Comma-separated user ids. */
  viewerIds: string | null;
  /** Comma-separated person ids. */
  likerPersonIds: string | null;
  commentCount: number;
}

const SELECT_POSTS = `SELECT posts.id, family_id AS familyId, author_id AS authorId, author_person_id AS authorPersonId,
    text, audience, is_memory AS isMemory, created_at AS createdAt, edited_at AS editedAt,
    iif(audience = 'selected', (SELECT group_concat(user_id) FROM post_viewers WHERE post_id = posts.id), NULL) AS viewerIds,
    (SELECT group_concat(likes.author_person_id) FROM likes
      WHERE post_id = posts.id AND ${isUserVisible('likes.author_id')}) AS likerPersonIds,
    (SELECT count(*) FROM comments WHERE post_id = posts.id AND ${isUserVisible('comments.author_id')}) AS commentCount
  FROM posts`;

function selectPage(condition: string): string {
  return `${SELECT_POSTS} WHERE ${condition} AND ${isBeforeCursor('posts')} AND ${IS_POST_VISIBLE}
    ORDER BY created_at DESC, seq DESC ${LIMIT_CLAUSE}`;
}

function selectFilteredPages(condition: string): Record<PostFilter, string> {
  return {
    all: selectPage(condition),
    photos: selectPage(`${condition} AND has_media`),
    memories: selectPage(`${condition} AND is_memory`),
  };
}

const SELECT_FAMILY_PAGE = selectFilteredPages('family_id = :familyId');
// The unary plus keeps the planner on the author's index.
const SELECT_PERSON_PAGE = selectFilteredPages('author_person_id = :personId AND +family_id = :familyId');

export function listVisiblePosts(
  database: Database,
  parameters: PageParameters & { viewerId: string; familyId: string; filter: PostFilter; personId?: string },
): PostRow[] {
  return database.all((parameters.personId ? SELECT_PERSON_PAGE : SELECT_FAMILY_PAGE)[parameters.filter], parameters);
}

/** Posts with `from <= createdAt < until`, newest first. */
export function listVisiblePostsBetween(
  database: Database,
  parameters: { viewerId: string; familyId: string; from: string; until: string; rowLimit: number },
): PostRow[] {
  return database.all(
    `${SELECT_POSTS} WHERE family_id = :familyId AND created_at >= :from AND created_at < :until AND ${IS_POST_VISIBLE}
     ORDER BY created_at DESC, seq DESC ${LIMIT_CLAUSE}`,
    parameters,
  );
}

export function findFirstPostTime(database: Database, familyId: string): string | null {
  const sql = 'SELECT min(created_at) FROM posts WHERE family_id = :familyId';
  return database.pluck<string | null>(sql, { familyId })[0] ?? null;
}

const SELECT_POST = `${SELECT_POSTS} WHERE id = :id AND ${IS_POST_VISIBLE}`;

export function findVisiblePost(database: Database, parameters: { viewerId: string; id: string }): PostRow | undefined {
  return database.get(SELECT_POST, parameters);
}

export function insertPost(database: Database, post: NewPost & { hasMedia: number }): void {
  database.run(
    `INSERT INTO posts (id, family_id, author_id, author_person_id, text, audience, is_memory, has_media, created_at)
     VALUES (:id, :familyId, :authorId, :authorPersonId, :text, :audience, :isMemory, :hasMedia, :createdAt)`,
    post,
  );
}

export function updatePostContent(
  database: Database,
  post: PostContent & { hasMedia: number; editedAt: string | null },
): void {
  database.run(
    `UPDATE posts SET text = :text, audience = :audience, is_memory = :isMemory, has_media = :hasMedia,
       edited_at = :editedAt WHERE id = :id`,
    post,
  );
}

export function deletePostRow(database: Database, id: string): void {
  database.run('DELETE FROM posts WHERE id = :id', { id });
}

export function insertPostViewers(database: Database, postId: string, userIds: string[]): void {
  database.run('INSERT OR IGNORE INTO post_viewers (post_id, user_id) SELECT :postId, value FROM json_each(:userIds)', {
    postId,
    userIds: JSON.stringify(userIds),
  });
}

export function deletePostViewers(database: Database, postId: string): void {
  database.run('DELETE FROM post_viewers WHERE post_id = :postId', { postId });
}
