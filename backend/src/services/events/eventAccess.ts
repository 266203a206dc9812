import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  findVisibleEvent,
  listGuests,
  listHostIds,
  type EventRow,
  type GuestRow,
} from '../../db/repositories/events.js';
import { ApiError, createForbiddenError, createNotFoundError } from '../../errors.js';

export function requireVisibleEvent({ database }: Context, userId: string, eventId: string): EventRow {
  const event = findVisibleEvent(database, { viewerId: userId, id: eventId });
  if (!event) throw createNotFoundError('event', eventId);
  return event;
}

export function isHost({ database }: Context, userId: string, eventId: string): boolean {
  return listHostIds(database, eventId).includes(userId);
}

export function requireHostedEvent(context: Context, userId: string, eventId: string): EventRow {
  const event = requireVisibleEvent(context, userId, eventId);
  if (!isHost(context, userId, eventId)) throw createForbiddenError(`The caller is not a host of event "${eventId}".`);
  return event;
}

export function requireNotCancelled(event: EventRow): void {
  if (event.isCancelled) throw new ApiError(409, 'EVENT_CANCELLED', `Event "${event.id}" is cancelled.`);
}

export function loadGuests({ database, clock }: Context, { id, familyId, audience, endsAt }: EventRow): GuestRow[] {
  return listGuests(database, { id, familyId, audience, isPast: Number(endsAt < getTimestamp(clock)) });
}

export function listGuestUserIds(guests: GuestRow[]): string[] {
  return guests.flatMap((guest) => guest.userId ?? []);
}
