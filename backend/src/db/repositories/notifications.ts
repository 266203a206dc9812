import type { NotificationKind } from '../../schemas/notificationKinds.js';
import type { NotificationGroup } from '../../schemas/notifications.js';
import type { Target } from '../../schemas/targets.js';
import { isFamilyMember, isUserVisible } from '../access/conditions.js';
import { selectVisiblePreviewText } from '../access/index.js';
import { IS_NOTIFICATION_EVENT_VISIBLE } from '../access/notifications.js';
import type { Database } from '../database.js';
import { isBeforeCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

export interface NotificationRow {
  id: string;
  familyId: string | null;
  kind: NotificationKind;
  group: NotificationGroup;
  parameters: string;
  actorId: string | null;
  personId: string | null;
  previewText: string;
  previewMediaId: string | null;
  targetType: Target['type'];
  targetId: string;
  count: number;
  createdAt: string;
  readAt: string | null;
}

/** With `:familyId`, leaves out the events of the viewer's other families. */
const IS_IN_SCOPE = `(:familyId IS NULL OR event.family_id IS NULL OR event.family_id = :familyId
  OR NOT ${isFamilyMember('event.family_id')})`;

const FROM_NOTIFICATIONS =
  'FROM notifications CROSS JOIN notification_events AS event ON event.seq = notifications.event_seq';

// A person's photo is already shown as the sender, so it is no preview. `LIMIT -1` keeps SQLite from
// copying the outer condition into the subquery, where it would apply each source's rule twice.
function selectPage(filter: string): string {
  return `SELECT * FROM (
      SELECT notifications.seq, notifications.id, family_id AS familyId, kind, notification_group AS "group", parameters,
        actor_id AS actorId, person_id AS personId, target_type AS targetType, target_id AS targetId, count,
        notifications.created_at AS createdAt, read_at AS readAt,
        ${selectVisiblePreviewText('event.source_type', 'event.source_id')} AS previewText,
        (SELECT media_id FROM media_attachments WHERE resource_type = event.source_type AND resource_id = event.source_id
           AND resource_type <> 'person' ORDER BY position LIMIT 1) AS previewMediaId
      ${FROM_NOTIFICATIONS}
      WHERE user_id = :viewerId AND ${filter} AND ${IS_IN_SCOPE} AND ${isBeforeCursor('notifications')} AND ${isUserVisible('event.actor_id')}
      ORDER BY notifications.created_at DESC, notifications.seq DESC LIMIT -1)
    WHERE previewText IS NOT NULL ORDER BY createdAt DESC, seq DESC ${LIMIT_CLAUSE}`;
}

const SELECT_PAGES = { all: selectPage('1'), memories: selectPage('is_memory = 1') };

export function listVisibleNotifications(
  database: Database,
  filter: 'all' | 'memories',
  parameters: PageParameters & { viewerId: string; familyId: string | null },
): NotificationRow[] {
  return database.all(SELECT_PAGES[filter], parameters);
}

const COUNT_UNREAD = `SELECT count(*) FROM (SELECT 1 ${FROM_NOTIFICATIONS}
  WHERE user_id = :viewerId AND read_at IS NULL AND ${IS_IN_SCOPE} AND ${IS_NOTIFICATION_EVENT_VISIBLE} ${LIMIT_CLAUSE})`;

export function countUnreadNotifications(
  database: Database,
  parameters: { viewerId: string; familyId: string | null; rowLimit: number },
): number {
  return database.pluck<number>(COUNT_UNREAD, parameters)[0] ?? 0;
}

const COUNT_UNREAD_IN_FAMILY = `SELECT count(*) FROM (SELECT 1 ${FROM_NOTIFICATIONS}
  WHERE user_id = :viewerId AND read_at IS NULL AND event.family_id = :familyId AND ${IS_NOTIFICATION_EVENT_VISIBLE}
  ${LIMIT_CLAUSE})`;

/** Unlike `countUnreadNotifications`, leaves out the account's own notifications. */
export function countUnreadInFamily(
  database: Database,
  parameters: { viewerId: string; familyId: string; rowLimit: number },
): number {
  return database.pluck<number>(COUNT_UNREAD_IN_FAMILY, parameters)[0] ?? 0;
}

export function listNotificationPeople(
  database: Database,
  personIds: string[],
): { id: string; name: string; calledName: string | null; kind: string; photoId: string | null }[] {
  return database.all(
    `SELECT people.id, name, called_name AS calledName, kind,
       (SELECT media_id FROM media_attachments WHERE resource_type = 'person' AND resource_id = people.id) AS photoId
     FROM json_each(:personIds) AS requested CROSS JOIN people ON people.id = requested.value`,
    { personIds: JSON.stringify(personIds) },
  );
}

export function markNotificationRead(
  database: Database,
  parameters: { userId: string; id: string; readAt: string },
): boolean {
  return (
    database.run(
      'UPDATE notifications SET read_at = coalesce(read_at, :readAt) WHERE id = :id AND user_id = :userId',
      parameters,
    ) > 0
  );
}

export function markAllNotificationsRead(
  database: Database,
  parameters: { viewerId: string; familyId: string | null; readAt: string },
): void {
  database.run(
    `UPDATE notifications SET read_at = :readAt WHERE user_id = :viewerId AND read_at IS NULL
       AND EXISTS (SELECT 1 FROM notification_events AS event WHERE event.seq = event_seq AND ${IS_IN_SCOPE})`,
    parameters,
  );
}

/** Returns whether any was unread. */
export function markMergedNotificationsRead(
  database: Database,
  parameters: { userId: string; keyPrefix: string; readAt: string },
): boolean {
  // Keys are ASCII, so every key with the prefix sorts before the prefix followed by "~".
  const changedCount = database.run(
    `UPDATE notifications SET read_at = :readAt
     WHERE user_id = :userId AND read_at IS NULL AND merge_key BETWEEN :keyPrefix AND :keyPrefix || '~'`,
    parameters,
  );
  return changedCount > 0;
}

export function markEventRead(
  database: Database,
  parameters: { eventSeq: number; userIds: string[]; readAt: string },
): void {
  database.run(
    `UPDATE notifications SET read_at = :readAt
     WHERE event_seq = :eventSeq AND +user_id IN (SELECT value FROM json_each(:userIds))`,
    { ...parameters, userIds: JSON.stringify(parameters.userIds) },
  );
}
