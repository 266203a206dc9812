import type { Database } from '../database.js';

export interface ArchiveRow {
  id: string;
  ownerId: string;
  progress: number;
  partSizes: string;
  expiresAt: string | null;
}

const SELECT_ARCHIVES =
  'SELECT id, owner_id AS ownerId, progress, part_sizes AS partSizes, expires_at AS expiresAt FROM archives';

export function findArchive(database: Database, id: string): ArchiveRow | undefined {
  return database.get(`${SELECT_ARCHIVES} WHERE id = :id`, { id });
}

export function findArchiveOf(database: Database, ownerId: string): ArchiveRow | undefined {
  return database.get(`${SELECT_ARCHIVES} WHERE owner_id = :ownerId`, { ownerId });
}

export function insertArchive(database: Database, archive: { id: string; ownerId: string }): void {
  database.run('INSERT INTO archives (id, owner_id) VALUES (:id, :ownerId)', archive);
}

export function updateArchiveProgress(database: Database, parameters: { id: string; progress: number }): void {
  database.run('UPDATE archives SET progress = :progress WHERE id = :id', parameters);
}

/** Returns false if the archive was deleted while it was being built. */
export function markArchiveReady(
  database: Database,
  parameters: { id: string; partSizes: string; expiresAt: string },
): boolean {
  return (
    database.run(
      'UPDATE archives SET progress = 1, part_sizes = :partSizes, expires_at = :expiresAt WHERE id = :id',
      parameters,
    ) > 0
  );
}

export function deleteArchive(database: Database, id: string): void {
  database.run('DELETE FROM archives WHERE id = :id', { id });
}
