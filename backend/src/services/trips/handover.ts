import type { Context } from '../../context.js';
import { listAuthoredTripItems, updateTripItemAuthor } from '../../db/repositories/tripItems.js';
import {
  clearTripAuthor,
  findTrip,
  listAuthoredTripIds,
  listFormerUserTravellers,
  listTravellerIds,
} from '../../db/repositories/trips.js';
import { toDateInZone } from '../calendar/dates.js';
import { travellerLeft } from './events.js';
import { listOtherRepresentativeIds, listParticipantIds, removeTrip } from './removal.js';
import { removeTraveller } from './travellers.js';

function leaveAllTrips(context: Context, userId: string): void {
  const { database } = context;
  const today = toDateInZone(context.clock.now(), 'UTC');
  for (const { tripId, personId } of listFormerUserTravellers(database, userId)) {
    removeTraveller(context, tripId, personId);
    const trip = findTrip(database, tripId);
    if (listTravellerIds(database, tripId).length === 0) removeTrip(context, tripId, userId);
    else if (trip && trip.endDate >= today)
      context.jobs.raise(travellerLeft, { tripId, familyId: trip.familyId, personId });
  }
}

/**
 * Removes the people of `userId` from their trips, and transfers the trips and items that others take part in, so that
 * deleting the user's rows keeps those. Call it after `endMembership`, which transfers the guardianships.
 */
export function handOverTrips(context: Context, userId: string): void {
  const { database } = context;
  leaveAllTrips(context, userId);
  for (const item of listAuthoredTripItems(database, userId)) {
    const [authorId] = listOtherRepresentativeIds(context, listParticipantIds(context, item), userId);
    if (authorId) updateTripItemAuthor(database, { id: item.id, authorId });
  }
  for (const tripId of listAuthoredTripIds(database, userId)) {
    const successorIds = listOtherRepresentativeIds(context, listTravellerIds(database, tripId), userId);
    if (successorIds.length > 0) clearTripAuthor(database, tripId);
  }
}
