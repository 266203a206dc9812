import { isUserVisible } from '../access/conditions.js';
import { IS_POST_VISIBLE } from '../access/posts.js';
import type { Database } from '../database.js';
import { isBeforeCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

export interface PhotoPostRow {
  id: string;
  text: string;
  authorPersonId: string;
  createdAt: string;
}

interface FamilyParameters {
  viewerId: string;
  familyId: string;
}

export interface PeriodParameters extends FamilyParameters {
  startsAt: string;
  endsAt: string;
}

const IS_WHOLE_FAMILY_POST = `posts.family_id = :familyId AND posts.audience = 'all' AND ${IS_POST_VISIBLE}`;

const POST_COLUMNS = 'posts.id, posts.text, posts.author_person_id AS authorPersonId, posts.created_at AS createdAt';

const SELECT_PHOTO_POSTS = `SELECT ${POST_COLUMNS} FROM posts WHERE has_media AND ${IS_WHOLE_FAMILY_POST}
  AND EXISTS (SELECT 1 FROM media_attachments JOIN media ON media.id = media_id
    WHERE resource_type = 'post' AND resource_id = posts.id AND media.kind = 'photo')`;

const NEWEST_FIRST = `AND ${isBeforeCursor('posts')} ORDER BY created_at DESC, seq DESC ${LIMIT_CLAUSE}`;

export function listRecentPhotoPosts(
  database: Database,
  parameters: FamilyParameters & PageParameters,
): PhotoPostRow[] {
  return database.all(`${SELECT_PHOTO_POSTS} ${NEWEST_FIRST}`, parameters);
}

export function listMemoryPhotoPosts(
  database: Database,
  parameters: FamilyParameters & PageParameters,
): PhotoPostRow[] {
  return database.all(`${SELECT_PHOTO_POSTS} AND is_memory ${NEWEST_FIRST}`, parameters);
}

const SELECT_PERIOD_PHOTO_POSTS = `${SELECT_PHOTO_POSTS} AND created_at >= :startsAt AND created_at < :endsAt`;

// Enumerating the like counts gives one seek in posts_by_like_count for each, in place of a sort of the whole period.
const RANK_BY_ALL_LIKES = `WITH RECURSIVE like_counts (value) AS (
    SELECT max(like_count) FROM posts WHERE family_id = :familyId AND has_media
    UNION ALL SELECT value - 1 FROM like_counts WHERE value > 0)
  ${SELECT_PERIOD_PHOTO_POSTS} AND like_count IN like_counts
  ORDER BY like_count DESC, created_at, seq ${LIMIT_CLAUSE}`;

const RANK_BY_VISIBLE_LIKES = `${SELECT_PERIOD_PHOTO_POSTS}
  ORDER BY (SELECT count(*) FROM likes WHERE post_id = posts.id AND ${isUserVisible('likes.author_id')}) DESC,
    created_at, seq ${LIMIT_CLAUSE}`;

/** With `hasHiddenUsers`, likes are counted per viewer, because `like_count` includes those of hidden users. */
export function listMostLikedPhotoPosts(
  database: Database,
  parameters: PeriodParameters & { rowLimit: number; hasHiddenUsers: boolean },
): PhotoPostRow[] {
  return database.all(parameters.hasHiddenUsers ? RANK_BY_VISIBLE_LIKES : RANK_BY_ALL_LIKES, parameters);
}

/** The posts with audience 'all' that have any of `mediaIds` attached. */
export function listPostsOfMedia(database: Database, parameters: FamilyParameters, mediaIds: string[]): PhotoPostRow[] {
  return database.all(
    `SELECT DISTINCT ${POST_COLUMNS} FROM media_attachments INDEXED BY media_attachments_by_media
     CROSS JOIN posts ON posts.id = resource_id
     WHERE media_id IN (SELECT value FROM json_each(:mediaIds)) AND resource_type = 'post' AND ${IS_WHOLE_FAMILY_POST}`,
    { ...parameters, mediaIds: JSON.stringify(mediaIds) },
  );
}

export function findFirstWholeFamilyPostTime(database: Database, parameters: FamilyParameters): string | undefined {
  return database.pluck<string>(
    `SELECT created_at FROM posts WHERE ${IS_WHOLE_FAMILY_POST} ORDER BY created_at LIMIT 1`,
    parameters,
  )[0];
}
