import type { MediaKind } from '../../schemas/media.js';
import type { Resource, ResourceType } from '../../schemas/resources.js';
import { isResourceVisible } from '../access/index.js';
import type { Database } from '../database.js';

export interface MediaRow {
  id: string;
  kind: MediaKind;
  width: number | null;
  height: number | null;
  thumbhash: string | null;
  durationSec: number | null;
}

export interface StoredMediaRow extends MediaRow {
  ownerId: string | null;
  state: 'uploading' | 'uploaded' | 'attached' | 'detached';
  mimeType: string | null;
  uploadBytes: number;
  bytes: number;
  takenAt: string | null;
  takenLocalTime: string | null;
  caption: string | null;
  originalMimeType: string | null;
  posterId: string | null;
}

export interface MediaProperties extends Omit<MediaRow, 'id' | 'kind'> {
  mimeType: string;
  bytes: number;
  takenAt: string | null;
  takenLocalTime: string | null;
  caption: string | null;
  originalMimeType: string | null;
}

const MEDIA_COLUMNS = 'media.id, kind, width, height, thumbhash, duration_sec AS durationSec';

const SELECT_STORED_MEDIA = `SELECT ${MEDIA_COLUMNS}, owner_id AS ownerId, state, mime_type AS mimeType,
  upload_bytes AS uploadBytes, bytes, taken_at AS takenAt, taken_local_time AS takenLocalTime, caption,
  original_mime_type AS originalMimeType, poster_id AS posterId FROM media`;

// Attached media has the visibility rule of its resource, also for its `owner_id`.
const SELECT_VISIBLE_MEDIA = `${SELECT_STORED_MEDIA} WHERE id = :id AND (
  (state = 'uploaded' AND owner_id = :viewerId)
  OR EXISTS (SELECT 1 FROM media_attachments AS attachment WHERE attachment.media_id = media.id
    AND ${isResourceVisible('attachment.resource_type', 'attachment.resource_id')}))`;

export function findMedia(database: Database, id: string): StoredMediaRow | undefined {
  return database.get(`${SELECT_STORED_MEDIA} WHERE id = :id`, { id });
}

export function findVisibleMedia(
  database: Database,
  parameters: { viewerId: string; id: string },
): StoredMediaRow | undefined {
  return database.get(SELECT_VISIBLE_MEDIA, parameters);
}

export function insertMedia(
  database: Database,
  media: { id: string; ownerId: string | null; kind: MediaKind; bytes: number; posterId?: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO media (id, owner_id, kind, state, upload_bytes, bytes, poster_id, created_at)
     VALUES (:id, :ownerId, :kind, 'uploading', :bytes, :bytes, :posterId, :createdAt)`,
    { ...media, posterId: media.posterId ?? null },
  );
}

const DEFAULT_PROPERTIES = {
  width: null,
  height: null,
  thumbhash: null,
  durationSec: null,
  takenAt: null,
  takenLocalTime: null,
  caption: null,
  originalMimeType: null,
};

export function markMediaUploaded(
  database: Database,
  media: Pick<MediaProperties, 'mimeType' | 'bytes'> & Partial<MediaProperties> & { id: string },
): void {
  database.run(
    `UPDATE media SET state = 'uploaded', mime_type = :mimeType, bytes = :bytes, width = :width, height = :height,
       thumbhash = :thumbhash, duration_sec = :durationSec, taken_at = :takenAt,
       taken_local_time = :takenLocalTime, caption = :caption, original_mime_type = :originalMimeType
     WHERE id = :id AND state = 'uploading'`,
    { ...DEFAULT_PROPERTIES, ...media },
  );
}

export function detachExpiredMedia(
  database: Database,
  parameters: { createdBefore: string; documentCreatedBefore: string },
): void {
  database.run(
    `UPDATE media SET state = 'detached' WHERE state <> 'attached' AND (created_at < :createdBefore
       OR (kind = 'document' AND state = 'uploading' AND created_at < :documentCreatedBefore))`,
    parameters,
  );
}

export function listDetachedMediaIds(database: Database): string[] {
  // The first condition selects the partial index.
  return database.pluck("SELECT id FROM media WHERE state <> 'attached' AND state = 'detached'");
}

export function deleteMedia(database: Database, id: string): void {
  database.run('DELETE FROM media WHERE id = :id', { id });
}

export function listAttachments(
  database: Database,
  type: ResourceType,
  resourceIds: string[],
): { resourceId: string; mediaId: string }[] {
  return database.all(
    `SELECT resource_id AS resourceId, media_id AS mediaId FROM media_attachments
     WHERE resource_type = :type AND resource_id IN (SELECT value FROM json_each(:resourceIds))
     ORDER BY resource_id, position`,
    { type, resourceIds: JSON.stringify(resourceIds) },
  );
}

export function listAttachedMedia(database: Database, resource: Resource): MediaRow[] {
  return database.all(
    `SELECT ${MEDIA_COLUMNS} FROM media_attachments JOIN media ON media.id = media_id
     WHERE resource_type = :type AND resource_id = :id ORDER BY position`,
    resource,
  );
}

/** Checks no limit. New uploads are attached with `attachMedia` or `storeAttachments`. */
export function replaceAttachments(database: Database, resource: Resource, mediaIds: string[]): void {
  database.run('DELETE FROM media_attachments WHERE resource_type = :type AND resource_id = :id', resource);
  database.run(
    `INSERT INTO media_attachments (resource_type, resource_id, position, media_id)
     SELECT :type, :id, key, value FROM json_each(:mediaIds)`,
    { ...resource, mediaIds: JSON.stringify(mediaIds) },
  );
}
