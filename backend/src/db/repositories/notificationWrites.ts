import type { NotificationKind } from '../../schemas/notificationKinds.js';
import type { NotificationGroup } from '../../schemas/notifications.js';
import type { Resource } from '../../schemas/resources.js';
import { IS_NOTIFICATION_EVENT_VISIBLE } from '../access/notifications.js';
import type { Database } from '../database.js';

export interface NewNotificationEvent {
  familyId: string | null;
  kind: NotificationKind;
  group: NotificationGroup;
  actorId: string | null;
  personId: string | null;
  sourceType: string;
  sourceId: string;
  targetType: string;
  targetId: string;
  parameters: string;
  mergeKey: string | null;
  createdAt: string;
}

export interface NotificationDelivery {
  eventSeq: number;
  mergeKey: string | null;
  isMemory: number;
  createdAt: string;
}

/** A notification and the range of events that it covers. */
export interface NotificationRange {
  seq: number;
  viewerId: string;
  mergeKey: string | null;
  firstEventSeq: number;
  eventSeq: number;
}

const RANGE_COLUMNS = `DISTINCT notifications.seq, user_id AS viewerId, notifications.merge_key AS mergeKey,
  first_event_seq AS firstEventSeq, event_seq AS eventSeq`;

export function insertNotificationEvent(database: Database, event: NewNotificationEvent): number {
  const [seq] = database.pluck<number>(
    `INSERT INTO notification_events (family_id, kind, notification_group, actor_id, person_id, source_type, source_id,
       target_type, target_id, parameters, merge_key, created_at)
     VALUES (:familyId, :kind, :group, :actorId, :personId, :sourceType, :sourceId,
       :targetType, :targetId, :parameters, :mergeKey, :createdAt)
     RETURNING seq`,
    event,
  );
  return seq as number;
}

/** The users among `userIds` who have the group turned on: all of them, or only those in digest mode. */
export function listSubscriberIds(
  database: Database,
  parameters: { userIds: string[]; group: NotificationGroup; minimumDigestMode: 0 | 1 },
): string[] {
  return database.pluck(
    `SELECT users.id FROM json_each(:userIds) AS candidate JOIN users ON users.id = candidate.value
     WHERE digest_mode >= :minimumDigestMode AND NOT EXISTS (
       SELECT 1 FROM disabled_notification_groups WHERE user_id = users.id AND notification_group = :group)`,
    { ...parameters, userIds: JSON.stringify(parameters.userIds) },
  );
}

function buildMergeStatement(condition: string): string {
  return `UPDATE notifications SET count = count + 1, event_seq = :eventSeq, created_at = :createdAt
    WHERE merge_key = :mergeKey AND user_id IN (SELECT value FROM json_each(:userIds)) AND ${condition}
    RETURNING user_id`;
}

const MERGE_INTO_UNREAD = buildMergeStatement('read_at IS NULL');
const MERGE_INTO_RECENT = buildMergeStatement('started_at BETWEEN :startedAfter AND :createdAt');

/**
 * Adds the event to each user's notification with the merge key, if that started after
 * `startedAfter` or, when `startedAfter` is null, is unread. Returns the ids of those users.
 */
export function mergeIntoNotifications(
  database: Database,
  userIds: string[],
  delivery: NotificationDelivery & { startedAfter: string | null },
): string[] {
  const sql = delivery.startedAfter === null ? MERGE_INTO_UNREAD : MERGE_INTO_RECENT;
  return database.pluck(sql, { ...delivery, userIds: JSON.stringify(userIds) });
}

/** A separate statement, so that `mergeIntoNotifications` usually updates no partial index. */
export function refreshMergedFlags(database: Database, delivery: NotificationDelivery): void {
  database.run(
    `UPDATE notifications SET read_at = NULL, is_memory = max(is_memory, :isMemory)
     WHERE event_seq = :eventSeq AND (read_at IS NOT NULL OR is_memory < :isMemory)`,
    delivery,
  );
}

/** An id starts with the creation time, so the rows of one event share a page of the id index. */
export function insertNotifications(database: Database, userIds: string[], delivery: NotificationDelivery): void {
  database.run(
    `INSERT INTO notifications (id, user_id, event_seq, first_event_seq, merge_key, is_memory, started_at, created_at)
     SELECT unixepoch(:createdAt) || '-' || lower(hex(randomblob(12))), value, :eventSeq, :eventSeq, :mergeKey, :isMemory,
       :createdAt, :createdAt
     FROM json_each(:userIds)`,
    { ...delivery, userIds: JSON.stringify(userIds) },
  );
}

export function listEventSeqsBySource(
  database: Database,
  source: Resource,
  part?: { kind: NotificationKind; actorId?: string },
): number[] {
  return database.pluck(
    `SELECT seq FROM notification_events WHERE source_id = :id AND source_type = :type
       AND (:kind IS NULL OR (kind = :kind AND actor_id IS :actorId))`,
    { ...source, kind: part?.kind ?? null, actorId: part?.actorId ?? null },
  );
}

export function listEventSeqsByActor(database: Database, actorId: string): number[] {
  return database.pluck('SELECT seq FROM notification_events WHERE actor_id = :actorId', { actorId });
}

export function listMergeKeysByActor(database: Database, actorId: string): string[] {
  return database.pluck(
    'SELECT DISTINCT merge_key FROM notification_events WHERE actor_id = :actorId AND +merge_key IS NOT NULL',
    { actorId },
  );
}

export function listNotificationSeqsByMergeKey(database: Database, mergeKey: string): number[] {
  return database.pluck('SELECT seq FROM notifications WHERE merge_key = :mergeKey', { mergeKey });
}

/** The range of notification `seq`, if it includes an event of `actorId`. */
export function findRangeWithActor(
  database: Database,
  parameters: { seq: number; actorId: string },
): NotificationRange | undefined {
  return database.get(
    `SELECT ${RANGE_COLUMNS} FROM notifications WHERE seq = :seq AND EXISTS (
       SELECT 1 FROM notification_events AS event WHERE event.merge_key = notifications.merge_key
         AND event.seq BETWEEN first_event_seq AND event_seq AND +event.actor_id = :actorId)`,
    parameters,
  );
}

/** The merged notifications that include any of `eventSeqs`: those of `userId`, or of every user if it is null. */
export function listRangesCovering(
  database: Database,
  eventSeqs: number[],
  userId: string | null = null,
): NotificationRange[] {
  return database.all(
    `SELECT ${RANGE_COLUMNS}
     FROM (SELECT merge_key, min(seq) AS first_seq, max(seq) AS last_seq FROM notification_events
           WHERE seq IN (SELECT value FROM json_each(:eventSeqs)) GROUP BY merge_key) AS covered
     CROSS JOIN notification_events AS shown ON shown.merge_key = covered.merge_key AND shown.seq >= covered.first_seq
     CROSS JOIN notifications ON notifications.event_seq = shown.seq
     WHERE first_event_seq <= covered.last_seq AND (:userId IS NULL OR user_id = :userId)`,
    { eventSeqs: JSON.stringify(eventSeqs), userId },
  );
}

/** The users with a notification whose `event_seq` is one of `eventSeqs`. */
export function listNotifiedUserIds(database: Database, eventSeqs: number[]): string[] {
  return database.pluck(
    'SELECT user_id FROM notifications WHERE event_seq IN (SELECT value FROM json_each(:eventSeqs))',
    { eventSeqs: JSON.stringify(eventSeqs) },
  );
}

const COUNT_VISIBLE_EVENTS = `SELECT count(*) AS count, max(seq) AS eventSeq, created_at AS createdAt
  FROM notification_events AS event
  WHERE merge_key = :mergeKey AND seq BETWEEN :firstEventSeq AND :eventSeq AND actor_id IS NOT :viewerId
    AND seq NOT IN (SELECT value FROM json_each(:excludedSeqs)) AND ${IS_NOTIFICATION_EVENT_VISIBLE}`;

/**
 * Recounts `range` from the events that are visible to its `viewerId` and not in `excludedSeqs`. Deletes it if none
 * remain.
 */
export function recountNotification(database: Database, range: NotificationRange, excludedSeqs: number[]): void {
  const remainder = database.get<{ count: number }>(COUNT_VISIBLE_EVENTS, {
    ...range,
    excludedSeqs: JSON.stringify(excludedSeqs),
  });
  if (remainder?.count) {
    database.run(
      'UPDATE notifications SET count = :count, event_seq = :eventSeq, created_at = :createdAt WHERE seq = :seq',
      { ...remainder, seq: range.seq },
    );
  } else {
    database.run('DELETE FROM notifications WHERE seq = :seq', range);
  }
}

export function deleteNotificationEvents(database: Database, eventSeqs: number[]): void {
  database.run('DELETE FROM notification_events WHERE seq IN (SELECT value FROM json_each(:eventSeqs))', {
    eventSeqs: JSON.stringify(eventSeqs),
  });
}
