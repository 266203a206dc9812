import type { Context } from '../../context.js';
import {
  deleteEventRow,
  findEvent,
  listHostedEventIds,
  listHostIds,
  markEventCancelled,
  replaceHosts,
} from '../../db/repositories/events.js';
import { createForbiddenError } from '../../errors.js';
import type { Event } from '../../schemas/events.js';
import { notifyPlanRemoval } from '../calendar/removalNotices.js';
import { requireMember } from '../families/members.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import {
  isHost,
  isPastEvent,
  listGuestUserIds,
  loadGuests,
  requireHostedEvent,
  requireVisibleEvent,
} from './eventAccess.js';
import { eventChanged } from './events.js';
import { listGuestViewerIds } from './guests.js';
import { reviewHostedEvents } from './hostSuccession.js';
import { getEvent } from './presentEvent.js';
import { cancelReminder } from './reminders.js';

export function cancelEvent(context: Context, userId: string, eventId: string): Event {
  return context.database.transaction(() => {
    const event = requireHostedEvent(context, userId, eventId);
    if (!event.isCancelled) {
      announceChange(context, { type: 'event', id: eventId });
      markEventCancelled(context.database, eventId);
      cancelReminder(context, eventId);
      const userIds = listGuestUserIds(loadGuests(context, event));
      context.jobs.raise(eventChanged, { eventId, actorId: userId, change: 'cancellation', userIds });
    }
    return getEvent(context, userId, eventId);
  });
}

/** Deletes the event without a permission check. Notifies its guests, or for a past event its hosts, except `actorId`. */
export function removeEvent(context: Context, eventId: string, actorId: string): void {
  const { database } = context;
  const event = findEvent(database, eventId);
  if (!event) return;
  const isPast = isPastEvent(context, event);
  const userIds = isPast
    ? listHostIds(database, eventId)
    : listGuestViewerIds(context, eventId, loadGuests(context, event));

  announceChange(context, { type: 'event', id: eventId });
  deleteEventRow(database, eventId);
  cancelReminder(context, eventId);
  withdrawNotifications(context, { type: 'event', id: eventId });
  notifyPlanRemoval(context, event.familyId, {
    kind: isPast ? 'pastEventDeleted' : 'eventDeleted',
    recipientIds: userIds.filter((id) => id !== actorId),
    parameters: { title: event.title },
  });
}

export function deleteEvent(context: Context, userId: string, eventId: string): void {
  context.database.transaction(() => {
    const event = requireVisibleEvent(context, userId, eventId);
    if (!isHost(context, userId, eventId) && !requireMember(context, userId, event.familyId).isAdmin) {
      throw createForbiddenError(`The caller is neither a host of event "${eventId}" nor an admin.`);
    }
    removeEvent(context, eventId, userId);
  });
}

/** Removes `userId` from the hosts of each event, and deletes those without another host. Call it before `markUserDeleted`. */
export function releaseHostedEvents(context: Context, userId: string): void {
  const { database } = context;
  reviewHostedEvents(context, userId);
  for (const eventId of listHostedEventIds(database, userId)) {
    const otherHostIds = listHostIds(database, eventId).filter((id) => id !== userId);
    if (otherHostIds.length === 0) removeEvent(context, eventId, userId);
    else replaceHosts(database, eventId, otherHostIds);
  }
}
