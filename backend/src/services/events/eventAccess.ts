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
import { listRepresentativeIds } from '../families/members.js';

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

export function isPastEvent({ clock }: Context, event: EventRow): boolean {
  return event.endsAt < getTimestamp(clock);
}

export function loadGuests(context: Context, event: EventRow): GuestRow[] {
  const { id, familyId, audience } = event;
  return listGuests(context.database, { id, familyId, audience, isPast: Number(isPastEvent(context, event)) });
}

export function listGuestUserIds(guests: GuestRow[]): string[] {
  return guests.flatMap((guest) => guest.userId ?? []);
}

/** The guests without an account, none of whose guardians is in `guests`. */
export function filterGuestsWithoutGuardian(context: Context, guests: GuestRow[]): GuestRow[] {
  const guestUserIds = listGuestUserIds(guests);
  return guests.filter(
    ({ userId, personId }) =>
      !userId && !listRepresentativeIds(context, personId).some((id) => guestUserIds.includes(id)),
  );
}

export function listAttendeeIdsWithoutGuardian(context: Context, guests: GuestRow[]): string[] {
  return filterGuestsWithoutGuardian(context, guests).flatMap(({ personId, answer }) =>
    answer === 'yes' ? personId : [],
  );
}
