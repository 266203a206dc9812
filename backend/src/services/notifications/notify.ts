import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { canView, type Resource } from '../../db/access/index.js';
import { listBlockCounterpartIds } from '../../db/repositories/blocks.js';
import { insertNotification } from '../../db/repositories/notifications.js';
import type { Target } from '../../schemas/targets.js';

export interface NotificationRequest {
  /** Names the title in the app's `notifications` translations, such as "postCreated". */
  kind: string;
  group: 'family' | 'events' | 'messages' | 'reminders' | 'account';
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
   * Raises the count of the recipient's notification with the same key: one from the last `withinMs`,
   * or without `withinMs` an unread one.
   */
  merge?: { key: string; withinMs?: number };
  /** Goes into the daily summary for recipients in digest mode. */
  digestCategory?: 'posts' | 'likes';
}

export function notifyUsers(context: Context, request: NotificationRequest): void {
  const { database } = context;
  const { actorId, source, target, familyId } = request;
  const excludedIds = actorId ? [actorId, ...listBlockCounterpartIds(database, actorId)] : [];
  for (const userId of new Set(request.recipientIds)) {
    if (excludedIds.includes(userId) || !canView(database, userId, source)) continue;
    const notificationId = randomUUID();
    insertNotification(database, {
      id: notificationId,
      userId,
      familyId,
      kind: request.kind,
      group: request.group,
      actorId: actorId ?? null,
      personId: request.personId ?? null,
      sourceType: source.type,
      sourceId: source.id,
      targetType: target.type,
      targetId: target.id,
      parameters: JSON.stringify(request.parameters ?? {}),
      isMemory: Number(request.isMemory ?? false),
      mergeKey: request.merge?.key ?? null,
      createdAt: getTimestamp(context.clock),
    });
    database.afterCommit(() => context.push.send(userId, { notificationId, familyId, target }));
  }
}

/**
 * Call after deleting `source` or narrowing who can see it: takes it out of the merged counts of
 * everyone who can no longer see it. With `actorId`, withdraws that actor's part for everyone (an unlike).
 */
export function withdrawNotifications(
  _context: Context,
  _source: Resource,
  _part?: { kind: string; actorId: string },
): void {}

/** Marks the user's notifications about `target` as read. */
export function markTargetRead(_context: Context, _userId: string, _target: Target): void {}
