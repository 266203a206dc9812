import type { Database } from '../database.js';

export interface PendingUploads {
  unfinishedCount: number;
  unfinishedBytes: number;
  /** Of unfinished uploads, and finished ones that are attached to nothing yet. */
  pendingBytes: number;
}

// The condition on `state` selects the index `media_pending_by_owner`.
const IS_PENDING_UPLOAD = "owner_id = :ownerId AND state IN ('uploading', 'uploaded')";

export function sumPendingUploads(database: Database, ownerId: string): PendingUploads {
  return database.get(
    `SELECT count(*) FILTER (WHERE state = 'uploading') AS unfinishedCount,
       total(bytes) FILTER (WHERE state = 'uploading') AS unfinishedBytes, total(bytes) AS pendingBytes
     FROM media WHERE ${IS_PENDING_UPLOAD}`,
    { ownerId },
  ) as PendingUploads;
}

/** Writes only if the recorded time is before `staleBefore`, so that most chunks cause no commit. */
export function recordUploadActivity(
  database: Database,
  parameters: { id: string; now: string; staleBefore: string },
): void {
  database.run(
    'UPDATE media SET received_at = :now WHERE id = :id AND coalesce(received_at, created_at) < :staleBefore',
    parameters,
  );
}

export function detachIdleUploads(database: Database, parameters: { ownerId: string; idleSince: string }): void {
  database.run(
    `UPDATE media SET state = 'detached'
     WHERE ${IS_PENDING_UPLOAD} AND state = 'uploading' AND coalesce(received_at, created_at) < :idleSince`,
    parameters,
  );
}

/** Leaves media that has a storage owner unchanged. Returns the number of changed rows. */
export function assignStorageOwner(database: Database, storageOwnerId: string, mediaIds: string[]): number {
  return database.run(
    `UPDATE media SET storage_owner_id = :storageOwnerId
     WHERE id IN (SELECT value FROM json_each(:mediaIds)) AND storage_owner_id IS NULL`,
    { storageOwnerId, mediaIds: JSON.stringify(mediaIds) },
  );
}

export function getStoredBytes(database: Database, storageOwnerId: string): number {
  const sql = 'SELECT bytes FROM storage_usage WHERE owner_id = :storageOwnerId';
  return database.pluck<number>(sql, { storageOwnerId })[0] ?? 0;
}
