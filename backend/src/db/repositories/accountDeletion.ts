import type { Database } from '../database.js';

export function clearFormerProfiles(database: Database, userId: string): void {
  database.run(
    `DELETE FROM media_attachments
     WHERE resource_type = 'person' AND resource_id IN (SELECT id FROM people WHERE former_user_id = :userId)`,
    { userId },
  );
  database.run(`UPDATE people SET kind = 'placeholder', bio = '', birth_date = NULL WHERE former_user_id = :userId`, {
    userId,
  });
}

/** The media sweep then removes the files. */
export function detachOwnedMedia(database: Database, userId: string): void {
  database.run('DELETE FROM media_attachments WHERE media_id IN (SELECT id FROM media WHERE owner_id = :userId)', {
    userId,
  });
  database.run(`UPDATE media SET state = 'detached' WHERE owner_id = :userId`, { userId });
}

export function deleteUser(database: Database, userId: string): void {
  const [authId] = database.pluck<string>('DELETE FROM users WHERE id = :userId RETURNING auth_id', { userId });
  database.run('DELETE FROM credentials WHERE id = :authId', { authId });
}
