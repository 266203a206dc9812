import type { Context } from '../../context.js';
import { findEvent, listHostIds, type EventRow } from '../../db/repositories/events.js';
import { findDraw } from '../../db/repositories/giftDraws.js';
import { findPerson } from '../../db/repositories/people.js';
import type { EventPayload } from '../../jobs/definitions.js';
import { listRepresentativeIds } from '../families/members.js';
import { notifyUsers, type NotificationRequest } from '../notifications/notify.js';
import { matchesAssigned } from './events.js';

/** Passes no `actorId`, so that a host who is a giver is notified too. */
function notifyAboutDraw(
  context: Context,
  { id, familyId }: EventRow,
  request: Pick<NotificationRequest, 'kind' | 'recipientIds' | 'personId'>,
): void {
  notifyUsers(context, {
    group: 'events',
    familyId,
    source: { type: 'event', id },
    target: { type: 'event', id },
    ...request,
  });
}

export function listGiverUserIds(context: Context, giverIds: string[]): string[] {
  return giverIds.flatMap((giverId) => listRepresentativeIds(context, giverId));
}

export function notifyGivers(
  context: Context,
  { eventId, giverIds, kind }: EventPayload<typeof matchesAssigned>,
): void {
  const event = findEvent(context.database, eventId);
  if (!event || !findDraw(context.database, eventId)) return;
  notifyAboutDraw(context, event, { kind, recipientIds: listGiverUserIds(context, giverIds) });
}

/** Notifies the representatives of `personId` and the hosts, except `actorId`. */
export function notifyGiverRemoval(context: Context, event: EventRow, personId: string, actorId?: string): void {
  const giverUserId = findPerson(context.database, personId)?.userId;
  const userIds = [...listRepresentativeIds(context, personId), ...listHostIds(context.database, event.id)];
  const recipientIds = userIds.filter((id) => id !== actorId);
  notifyAboutDraw(context, event, {
    kind: 'ownGiftGiverRemoved',
    recipientIds: recipientIds.filter((id) => id === giverUserId),
  });
  notifyAboutDraw(context, event, {
    kind: 'giftGiverRemoved',
    recipientIds: recipientIds.filter((id) => id !== giverUserId),
    personId,
  });
}

export function notifyDrawCancellation(context: Context, event: EventRow, giverIds: string[]): void {
  const recipientIds = [...listGiverUserIds(context, giverIds), ...listHostIds(context.database, event.id)];
  notifyAboutDraw(context, event, { kind: 'giftDrawCancelled', recipientIds });
}
