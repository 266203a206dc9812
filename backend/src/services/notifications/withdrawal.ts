import type { Context } from '../../context.js';
import {
  deleteNotificationEvents,
  findRangeWithActor,
  listEventSeqsByActor,
  listEventSeqsBySource,
  listMergeKeysByActor,
  listNotificationSeqsByMergeKey,
  listNotifiedUserIds,
  listRangesCovering,
  recountNotification,
} from '../../db/repositories/notificationWrites.js';
import type { Steps } from '../../db/timeSlices.js';
import type { NotificationKind } from '../../schemas/notificationKinds.js';
import type { Resource } from '../../schemas/resources.js';

/** Tells open apps to fetch their notifications again. */
export function announceNotificationChange(context: Context, userIds: string[]): void {
  context.database.afterCommit(() => context.realtime.emitToUsers(userIds, 'notifications:changed', {}));
}

function deleteEvents(context: Context, eventSeqs: number[]): void {
  const { database } = context;
  const ranges = listRangesCovering(database, eventSeqs);
  const userIds = [...listNotifiedUserIds(database, eventSeqs), ...ranges.map((range) => range.viewerId)];
  announceNotificationChange(context, userIds);
  ranges.forEach((range) => recountNotification(database, range, eventSeqs));
  deleteNotificationEvents(database, eventSeqs);
}

/**
 * Call after deleting `source` or narrowing who can see it: takes it out of the merged counts of
 * everyone who can no longer see it. With `part`, withdraws that kind, by that actor or by nobody, for everyone.
 */
export function withdrawNotifications(
  context: Context,
  source: Resource,
  part?: { kind: NotificationKind; actorId?: string },
): void {
  const { database } = context;
  const eventSeqs = listEventSeqsBySource(database, source, part);
  if (part) deleteEvents(context, eventSeqs);
  else listRangesCovering(database, eventSeqs).forEach((range) => recountNotification(database, range, []));
}

/**
 * Call once the actor is hidden from everyone and before their events are deleted, so that a merged notification
 * keeps the other people's part.
 */
export function* withdrawActorNotifications({ database }: Context, actorId: string): Steps {
  for (const mergeKey of listMergeKeysByActor(database, actorId)) {
    for (const seq of listNotificationSeqsByMergeKey(database, mergeKey)) {
      const range = findRangeWithActor(database, { seq, actorId });
      if (range) recountNotification(database, range, []);
      yield;
    }
  }
}

/** Call after a block, to take the actor out of the user's merged counts. */
export function recountAfterBlock({ database }: Context, userId: string, actorId: string): void {
  listRangesCovering(database, listEventSeqsByActor(database, actorId), userId).forEach((range) =>
    recountNotification(database, range, []),
  );
}
