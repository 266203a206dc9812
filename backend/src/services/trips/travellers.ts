import type { Context } from '../../context.js';
import { deleteSoleBookings, deleteTripItemPerson } from '../../db/repositories/tripItems.js';
import { listTravellerIds, replaceTravellers } from '../../db/repositories/trips.js';
import { ApiError } from '../../errors.js';
import { requireActablePerson, requireMember } from '../families/members.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { travellerLeft } from './events.js';
import { requireVisibleTrip } from './tripAccess.js';

/**
 * Removes `personId`, the caller's Person or managed profile, from `tripId` and its bookings. Deletes the bookings with
 * no other person.
 */
export function leaveTrip(context: Context, userId: string, tripId: string, personId: string): void {
  const { database } = context;
  database.transaction(() => {
    const { familyId } = requireVisibleTrip(context, userId, tripId);
    requireActablePerson(context, requireMember(context, userId, familyId), personId);
    const travellerIds = listTravellerIds(database, tripId);
    if (!travellerIds.includes(personId)) return;
    if (travellerIds.length === 1) {
      throw new ApiError(409, 'LAST_TRAVELLER', `Person "${personId}" is the only traveller of trip "${tripId}".`);
    }

    const remainingIds = travellerIds.filter((id) => id !== personId);
    replaceTravellers(database, tripId, remainingIds);
    for (const id of deleteSoleBookings(database, { tripId, personId })) {
      withdrawNotifications(context, { type: 'tripItem', id });
    }
    deleteTripItemPerson(database, { tripId, personId });
    withdrawNotifications(context, { type: 'trip', id: tripId });
    context.jobs.raise(travellerLeft, { tripId, familyId, actorId: userId, personId });
  });
}
