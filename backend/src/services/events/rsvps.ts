import type { Context } from '../../context.js';
import { upsertRsvp } from '../../db/repositories/events.js';
import { createNotFoundError } from '../../errors.js';
import type { Event, RsvpAnswer } from '../../schemas/events.js';
import { requireActablePerson, requireMember } from '../families/members.js';
import { isHost, loadGuests, requireNotCancelled, requireVisibleEvent } from './eventAccess.js';
import { rsvpChanged } from './events.js';
import { getEvent } from './presentEvent.js';
import { announceChange } from '../writes/announceChange.js';

/** `personId` must be the caller's Person or managed profile, unless `userId` is a host. */
export function setRsvp(
  context: Context,
  userId: string,
  { eventId, personId }: { eventId: string; personId: string },
  answer: RsvpAnswer,
): Event {
  return context.database.transaction(() => {
    const event = requireVisibleEvent(context, userId, eventId);
    const guest = loadGuests(context, event).find((candidate) => candidate.personId === personId);
    if (!guest) throw createNotFoundError('guest', personId);
    if (!isHost(context, userId, eventId)) {
      requireActablePerson(context, requireMember(context, userId, event.familyId), personId);
    }
    requireNotCancelled(event);

    announceChange(context, { type: 'event', id: eventId }, { actorId: guest.userId === userId ? userId : undefined });
    upsertRsvp(context.database, { eventId, personId, answer, setBy: userId });
    if (answer !== guest.answer) context.jobs.raise(rsvpChanged, { eventId, actorId: userId, personId, answer });
    return getEvent(context, userId, eventId);
  });
}
