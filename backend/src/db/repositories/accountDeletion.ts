import type { Database } from '../database.js';

/** Media has the visibility of the row that it is attached to, and only a post or a message is hidden with its author. */
export function detachSharedMedia(database: Database, userId: string): void {
  database.run(
    `DELETE FROM media_attachments
     WHERE media_id IN (SELECT id FROM media WHERE owner_id = :userId) AND +resource_type NOT IN ('post', 'message', 'person')`,
    { userId },
  );
}

/** Call after `clearFormerProfiles`. `deleteUserRows` keeps a photo that has no owner. */
export function releaseProfilePhotos(database: Database, userId: string): void {
  database.run(
    `UPDATE media SET owner_id = NULL WHERE owner_id = :userId
       AND EXISTS (SELECT 1 FROM media_attachments WHERE media_id = media.id AND +resource_type = 'person')`,
    { userId },
  );
}

/** The visibility rule of reports ignores `users.is_deleted`. */
export function deleteUserReports(database: Database, userId: string): void {
  database.run('DELETE FROM reports WHERE reporter_id = :userId OR reported_user_id = :userId', { userId });
}

export function clearFormerProfiles(database: Database, userId: string): void {
  database.run(
    `DELETE FROM media_attachments
     WHERE resource_type = 'person' AND resource_id IN (SELECT id FROM people WHERE former_user_id = :userId)`,
    { userId },
  );
  database.run('DELETE FROM death_reports WHERE person_id IN (SELECT id FROM people WHERE former_user_id = :userId)', {
    userId,
  });
  database.run(
    `UPDATE people SET kind = 'placeholder', called_name = NULL, bio = '', birth_date = NULL, death_reported_at = NULL
     WHERE former_user_id = :userId`,
    {
      userId,
    },
  );
}

/** Sets `is_deleted`, revokes the password, challenges, calendar tokens and archives, and releases `email` for a new sign-up. */
export function markUserDeleted(database: Database, userId: string): void {
  const parameters = { userId };
  database.run(
    `UPDATE users SET is_deleted = 1, email = id || '@deleted.invalid', discoverable_by_email = 0,
       is_digest_mail_enabled = 0
     WHERE id = :userId`,
    parameters,
  );
  database.run(
    'UPDATE credentials SET password_hash = NULL WHERE id = (SELECT auth_id FROM users WHERE id = :userId)',
    parameters,
  );
  database.run('DELETE FROM email_challenges WHERE user_id = :userId', parameters);
  database.run('DELETE FROM calendar_subscriptions WHERE user_id = :userId', parameters);
  database.run('DELETE FROM archives WHERE owner_id = :userId', parameters);
}
