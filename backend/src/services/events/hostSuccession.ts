import type { Context } from '../../context.js';
import {
  findEvent,
  insertAppointedHost,
  listAppointedHostIds,
  listHostedEventIds,
  listHostIds,
  replaceHosts,
  type EventRow,
} from '../../db/repositories/events.js';
import { listLivingMembers } from '../../db/repositories/people.js';
import { defineJob } from '../../jobs/definitions.js';
import { notifyUsers, withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { isPastEvent, loadGuests } from './eventAccess.js';
import { listGuestViewerIds } from './guests.js';

/** A migration enqueues it by name. */
export const appointHostJob = defineJob<{ eventId: string }>('event.appointHost');

const ANSWER_ORDER = ['yes', 'maybe', 'none', 'no'];

/** The guest who can see `event` and is most likely to attend. Among equal answers, an admin comes first. */
function selectSuccessorId(context: Context, event: EventRow, adminIds: string[]): string | undefined {
  const guests = loadGuests(context, event)
    .flatMap((guest) => (guest.userId ? { ...guest, isAdmin: Number(adminIds.includes(guest.userId)) } : []))
    .sort(
      (first, second) =>
        ANSWER_ORDER.indexOf(first.answer) - ANSWER_ORDER.indexOf(second.answer) || second.isAdmin - first.isAdmin,
    );
  const viewerIds = listGuestViewerIds(context, event.id, guests);
  return guests.map(({ userId }) => userId ?? '').find((userId) => viewerIds.includes(userId));
}

/** Adds a host to `eventId` if it is upcoming and has no living member among its hosts. */
export function appointSuccessorHost(context: Context, eventId: string): void {
  const { database } = context;
  const event = findEvent(database, eventId);
  if (!event || event.isCancelled || isPastEvent(context, event)) return;
  const { familyId } = event;
  const members = listLivingMembers(database, familyId);
  const hostIds = listHostIds(database, eventId);
  if (members.some(({ userId }) => hostIds.includes(userId))) return;
  const adminIds = members.filter(({ isAdmin }) => isAdmin).map(({ userId }) => userId);
  const successorId = selectSuccessorId(context, event, adminIds);
  if (!successorId) return;

  const resource = { type: 'event', id: eventId } as const;
  announceChange(context, resource);
  insertAppointedHost(database, { eventId, userId: successorId });
  notifyUsers(context, {
    kind: 'eventHostAppointed',
    group: 'events',
    isMandatory: true,
    familyId,
    recipientIds: [successorId],
    source: resource,
    target: resource,
  });
}

/** Enqueues `appointHostJob` for each event that `userId` hosts. */
export function reviewHostedEvents({ database, jobs }: Context, userId: string): void {
  for (const eventId of listHostedEventIds(database, userId)) jobs.enqueue(appointHostJob, { eventId });
}

/** Removes the other appointed hosts from each event that `userId` hosts in `familyId`. */
export function dismissAppointedHosts(context: Context, userId: string, familyId: string): void {
  const { database } = context;
  for (const eventId of listHostedEventIds(database, userId)) {
    const dismissedIds = listAppointedHostIds(database, eventId).filter((id) => id !== userId);
    if (dismissedIds.length === 0 || findEvent(database, eventId)?.familyId !== familyId) continue;
    const resource = { type: 'event', id: eventId } as const;
    announceChange(context, resource);
    replaceHosts(
      database,
      eventId,
      listHostIds(database, eventId).filter((id) => !dismissedIds.includes(id)),
    );
    withdrawNotifications(context, resource, { kind: 'eventHostAppointed' });
  }
}
