import type { Database } from '../database.js';

/** Makes each deleted account block everyone in its former families. Every visibility rule then hides what it wrote. */
export function hideDeletedAccounts(database: Database): void {
  database.run(
    `INSERT OR IGNORE INTO blocks (blocker_id, blocked_id)
     SELECT users.id, member.user_id FROM users
     CROSS JOIN people AS former ON former.former_user_id = users.id
     CROSS JOIN people AS member ON member.family_id = former.family_id AND member.user_id IS NOT NULL
     WHERE is_deleted`,
  );
}

/** A photo on a profile, an event or the like is shown by that row's rule, which a block of its owner does not change. */
export function detachSharedMedia(database: Database, userId: string): void {
  database.run(
    `DELETE FROM media_attachments
     WHERE media_id IN (SELECT id FROM media WHERE owner_id = :userId) AND +resource_type NOT IN ('post', 'message')`,
    { userId },
  );
}

/** Admins see reports whatever the blocks. */
export function deleteUserReports(database: Database, userId: string): void {
  database.run('DELETE FROM reports WHERE reporter_id = :userId OR reported_user_id = :userId', { userId });
}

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

/** Leaves no password, code or link that reaches the account, and frees its address for a new sign-up. */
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
