import type { Context } from '../../context.js';
import { findPerson } from '../../db/repositories/people.js';
import { deleteTripItemPerson, listSoleBookings, type TripItemSummary } from '../../db/repositories/tripItems.js';
import { listTravellerIds, replaceTravellers, type StoredTrip } from '../../db/repositories/trips.js';
import { ApiError, createForbiddenError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { applyListEdit, type ListEdit } from '../../shared/listEdits.js';
import { notifyPlanRemoval } from '../calendar/removalNotices.js';
import { listSecretViewerIds, requireActablePerson, requireFamilyPerson, requireMember } from '../families/members.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { assertListWithinLimit } from '../writes/listEdits.js';
import { travellerLeft, travellersAdded } from './events.js';
import { discardTripItem, listOtherRepresentativeIds } from './removal.js';
import { requireEditableTrip, requireVisibleTrip } from './tripAccess.js';

/** Removes `personId` from `tripId` and its bookings. Deletes and returns the bookings with no other person. */
export function removeTraveller(context: Context, tripId: string, personId: string): TripItemSummary[] {
  const { database } = context;
  const soleBookings = listSoleBookings(database, { tripId, personId });
  soleBookings.forEach(({ id }) => discardTripItem(context, id));
  deleteTripItemPerson(database, { tripId, personId });
  replaceTravellers(database, tripId, applyListEdit(listTravellerIds(database, tripId), { remove: [personId] }));
  withdrawNotifications(context, { type: 'trip', id: tripId });
  return soleBookings;
}

/** The representatives of `personId` get the confirmation code of each deleted booking, because it is still valid. */
function removeAndNotifyTraveller(context: Context, actorId: string, trip: StoredTrip, personId: string): void {
  const { id: tripId, familyId } = trip;
  const deletedBookings = removeTraveller(context, tripId, personId);
  const recipientIds = listOtherRepresentativeIds(context, [personId], actorId);
  for (const { title, confirmationCode: code } of deletedBookings.filter((booking) => booking.confirmationCode)) {
    notifyPlanRemoval(context, familyId, { kind: 'tripBookingRemoved', recipientIds, parameters: { title, code } });
  }
  const kind = findPerson(context.database, personId)?.userId ? 'tripTravellerRemoved' : 'managedTravellerRemoved';
  notifyPlanRemoval(context, familyId, { kind, recipientIds, personId, parameters: { title: trip.title } });
  context.jobs.raise(travellerLeft, { tripId, familyId, actorId, personId });
}

/** Stores the edited travellers. `userId` must still represent one of them. */
export function saveTravellers(context: Context, userId: string, trip: StoredTrip, edit: ListEdit): void {
  const previousIds = listTravellerIds(context.database, trip.id);
  const personIds = applyListEdit(previousIds, edit);
  const addedIds = personIds.filter((id) => !previousIds.includes(id));
  assertListWithinLimit('travellerPersonIds', personIds, LIMITS.selectedPeopleCount);
  addedIds.forEach((id) => requireFamilyPerson(context, trip.familyId, id));
  if (!personIds.some((personId) => listSecretViewerIds(context, personId).includes(userId))) {
    throw createForbiddenError('travellerPersonIds would include no Person whose trips the caller can see.');
  }

  for (const personId of previousIds.filter((id) => !personIds.includes(id))) {
    removeAndNotifyTraveller(context, userId, trip, personId);
  }
  replaceTravellers(context.database, trip.id, personIds);
  if (addedIds.length > 0)
    context.jobs.raise(travellersAdded, { tripId: trip.id, actorId: userId, personIds: addedIds });
}

/** `personId` is the caller's Person or managed profile. */
export function leaveTrip(context: Context, userId: string, tripId: string, personId: string): void {
  const { database } = context;
  database.transaction(() => {
    const trip = requireVisibleTrip(context, userId, tripId);
    requireActablePerson(context, requireMember(context, userId, trip.familyId), personId);
    const travellerIds = listTravellerIds(database, tripId);
    if (!travellerIds.includes(personId)) return;
    requireEditableTrip(context, userId, tripId);
    if (travellerIds.length === 1) {
      throw new ApiError(409, 'LAST_TRAVELLER', `Person "${personId}" is the only traveller of trip "${tripId}".`);
    }
    announceChange(context, { type: 'trip', id: tripId });
    removeAndNotifyTraveller(context, userId, trip, personId);
  });
}
