import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { filterViewers } from '../../db/access/index.js';
import { listHiddenUserIds } from '../../db/repositories/blocks.js';
import type { DigestCategory } from '../../db/repositories/digests.js';
import { markEventRead, markMergedNotificationsRead } from '../../db/repositories/notifications.js';
import {
  insertNotificationEvent,
  insertNotifications,
  listSubscriberIds,
  mergeIntoNotifications,
  refreshMergedFlags,
} from '../../db/repositories/notificationWrites.js';
import { isUserDeleted } from '../../db/repositories/users.js';
import type { NotificationKind } from '../../schemas/notificationKinds.js';
import type { NotificationGroup } from '../../schemas/notifications.js';
import type { Resource } from '../../schemas/resources.js';
import type { Target } from '../../schemas/targets.js';
import { addToDigest } from './digests.js';
import { announceNotificationChange } from './withdrawal.js';

export { withdrawNotifications } from './withdrawal.js';

export interface NotificationRequest {
  kind: NotificationKind;
  group: NotificationGroup;
  /** Delivers it even to a recipient who switched `group` off, for a notice that needs their action. */
  isMandatory?: boolean;
  familyId: string | null;
  /** Candidates. The actor, blocked users and anyone who cannot see `source` are left out. */
  recipientIds: string[];
  /** The user who acted. Leave it out when the actor is the clock or must stay secret. */
  actorId?: string;
  /** The Person whose face and name the notification shows. */
  personId?: string;
  /** The content concerned. Its rule and preview apply at read time, so the notification goes with it. */
  source: Resource;
  target: Target;
  /** Values for the title. They are stored, so they must not be secret from any recipient. */
  parameters?: Record<string, string | number>;
  /** Lists it under the Memories filter. */
  isMemory?: boolean;
  /**
   * Raises the count of the recipient's notification with the same key: one that began in the last
   * `withinMs`, or without `withinMs` an unread one.
   */
  merge?: { key: string; withinMs?: number };
  /** Goes into the daily summary for recipients in digest mode. */
  digestCategory?: DigestCategory;
}

function selectRecipients(
  { database }: Context,
  { actorId, recipientIds, source, group, isMandatory }: NotificationRequest,
): string[] {
  if (actorId && isUserDeleted(database, actorId)) return [];
  const excludedIds = actorId ? [actorId, ...listHiddenUserIds(database, actorId)] : [];
  const candidateIds = [...new Set(recipientIds)].filter((userId) => !excludedIds.includes(userId));
  const viewerIds = filterViewers(database, candidateIds, source);
  return isMandatory ? viewerIds : listSubscriberIds(database, { userIds: viewerIds, group, minimumDigestMode: 0 });
}

function deliverEvent(
  context: Context,
  userIds: string[],
  eventSeq: number,
  { merge, isMemory = false }: NotificationRequest,
): void {
  const { database, clock } = context;
  const delivery = {
    eventSeq,
    mergeKey: merge?.key ?? null,
    isMemory: Number(isMemory),
    createdAt: getTimestamp(clock),
  };
  const startedAfter = merge?.withinMs === undefined ? null : getTimestamp(clock, -merge.withinMs);
  const mergedUserIds = new Set(merge ? mergeIntoNotifications(database, userIds, { ...delivery, startedAfter }) : []);
  if (mergedUserIds.size > 0) refreshMergedFlags(database, delivery);
  const otherUserIds = userIds.filter((userId) => !mergedUserIds.has(userId));
  insertNotifications(database, otherUserIds, delivery);
}

function pushToUsers(context: Context, userIds: string[], { familyId, target }: NotificationRequest): void {
  context.realtime.emitToUsers(userIds, 'notification:new', { familyId, target });
  for (const userId of userIds) {
    try {
      context.push.send(userId, { familyId, target });
    } catch (error) {
      context.logger.warn({ err: error }, 'Push delivery failed; the notification stays in the list.');
    }
  }
}

export function notifyUsers(context: Context, request: NotificationRequest): void {
  const { database } = context;
  const { group, source, target, digestCategory } = request;
  const recipientIds = selectRecipients(context, request);
  if (recipientIds.length === 0) return;

  const eventSeq = insertNotificationEvent(database, {
    familyId: request.familyId,
    kind: request.kind,
    group,
    actorId: request.actorId ?? null,
    personId: request.personId ?? null,
    sourceType: source.type,
    sourceId: source.id,
    targetType: target.type,
    targetId: target.id,
    parameters: JSON.stringify(request.parameters ?? {}),
    mergeKey: request.merge?.key ?? null,
    createdAt: getTimestamp(context.clock),
  });
  const digestUserIds = digestCategory
    ? listSubscriberIds(database, { userIds: recipientIds, group, minimumDigestMode: 1 })
    : [];
  if (digestCategory)
    digestUserIds.forEach((userId) => addToDigest(context, { userId, eventSeq, category: digestCategory }));

  const immediateUserIds = recipientIds.filter((userId) => !digestUserIds.includes(userId));
  deliverEvent(context, immediateUserIds, eventSeq, request);
  if (request.isMemory && digestUserIds.length > 0) {
    // The Memories filter lists it at once; being read, it raises no alert before the summary.
    deliverEvent(context, digestUserIds, eventSeq, request);
    markEventRead(database, { eventSeq, userIds: digestUserIds, readAt: getTimestamp(context.clock) });
    announceNotificationChange(context, digestUserIds);
  }
  database.afterCommit(() => pushToUsers(context, immediateUserIds, request));
}

/** Marks the user's notifications whose merge key starts with `keyPrefix` as read. */
export function markMergedRead(context: Context, userId: string, keyPrefix: string): void {
  const readAt = getTimestamp(context.clock);
  const hasChanged = markMergedNotificationsRead(context.database, { userId, keyPrefix, readAt });
  if (hasChanged) announceNotificationChange(context, [userId]);
}
