import type { Context } from '../../context.js';
import type { EventRow, GuestRow } from '../../db/repositories/events.js';
import { notifyPlanRemoval } from '../calendar/removalNotices.js';
import { isPastEvent, listGuestUserIds, loadGuests } from './eventAccess.js';
import { eventChanged, guestsInvited, guestsRemoved, type EventChange } from './events.js';
import { listGuestViewerIds } from './guests.js';

export interface EventSnapshot {
  event: EventRow;
  guests: GuestRow[];
  /** The users who can see the event and represent a guest whose answer is "yes" or "maybe". */
  attendeeUserIds: string[];
}

export function captureEvent(context: Context, event: EventRow): EventSnapshot {
  const guests = loadGuests(context, event);
  const attendees = guests.filter(({ answer }) => answer === 'yes' || answer === 'maybe');
  return { event, guests, attendeeUserIds: listGuestViewerIds(context, event.id, attendees) };
}

function listChanges(previous: EventRow, current: EventRow): EventChange[] {
  const changes: EventChange[] = [];
  const hasTimeChanged = previous.startsAt !== current.startsAt || previous.endsAt !== current.endsAt;
  if (previous.place !== current.place) changes.push(hasTimeChanged ? 'timeAndPlace' : 'place');
  else if (hasTimeChanged) changes.push('time');
  if (previous.title !== current.title) changes.push('title');
  if (previous.isGiftExchange !== current.isGiftExchange) {
    changes.push(current.isGiftExchange ? 'giftExchangeEnabled' : 'giftExchangeDisabled');
  }
  return changes;
}

/** Notifies the added, kept and removed guests of the difference between `previous` and the stored `event`. */
export function notifyEventEdit(context: Context, actorId: string, previous: EventSnapshot, event: EventRow): void {
  const { id: eventId, familyId } = event;
  const guests = loadGuests(context, event);
  const userIds = listGuestUserIds(guests);
  const previousUserIds = listGuestUserIds(previous.guests);
  const addedUserIds = userIds.filter((id) => !previousUserIds.includes(id));
  if (addedUserIds.length > 0) context.jobs.raise(guestsInvited, { eventId, actorId, userIds: addedUserIds });
  for (const change of listChanges(previous.event, event)) {
    context.jobs.raise(eventChanged, { eventId, actorId, change, userIds: previousUserIds });
  }

  const personIds = new Set(guests.map(({ personId }) => personId));
  if (isPastEvent(context, event) || previous.guests.every(({ personId }) => personIds.has(personId))) return;
  context.jobs.raise(guestsRemoved, { eventId });
  // A guest who has not answered is not told: the edit may hide a surprise that they have not seen.
  notifyPlanRemoval(context, familyId, {
    kind: 'eventUninvited',
    recipientIds: previous.attendeeUserIds.filter((id) => !userIds.includes(id)),
    parameters: { title: previous.event.title },
  });
}
