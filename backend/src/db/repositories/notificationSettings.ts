import type { NotificationGroup } from '../../schemas/notifications.js';
import type { Database } from '../database.js';

export function listDisabledGroups(database: Database, userId: string): NotificationGroup[] {
  return database.pluck('SELECT notification_group FROM disabled_notification_groups WHERE user_id = :userId', {
    userId,
  });
}

export function replaceDisabledGroups(database: Database, userId: string, groups: NotificationGroup[]): void {
  database.run('DELETE FROM disabled_notification_groups WHERE user_id = :userId', { userId });
  database.run(
    'INSERT INTO disabled_notification_groups (user_id, notification_group) SELECT :userId, value FROM json_each(:groups)',
    {
      userId,
      groups: JSON.stringify(groups),
    },
  );
}

export function updateDigestSettings(
  database: Database,
  parameters: { userId: string; digestMode: number | null; isDigestMailEnabled: number },
): void {
  database.run(
    'UPDATE users SET digest_mode = coalesce(:digestMode, digest_mode), is_digest_mail_enabled = :isDigestMailEnabled WHERE id = :userId',
    parameters,
  );
}
