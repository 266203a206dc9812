import type { Context } from '../../context.js';
import { filterViewers } from '../../db/access/index.js';
import { deleteTripItemRow, findTripItemSummary, listTripItemPersonIds } from '../../db/repositories/tripItems.js';
import { deleteTripRow, findTrip, listTravellerIds } from '../../db/repositories/trips.js';
import { notifyPlanRemoval } from '../calendar/removalNotices.js';
import { listSecretViewerIds } from '../families/members.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';

/** The users who represent one of `personIds`, except `actorId`. */
export function listOtherRepresentativeIds(context: Context, personIds: string[], actorId: string): string[] {
  return personIds.flatMap((personId) => listSecretViewerIds(context, personId)).filter((id) => id !== actorId);
}

/** The people on a booking, or every traveller for an activity. */
export function listParticipantIds({ database }: Context, item: { id: string; tripId: string }): string[] {
  const personIds = listTripItemPersonIds(database, item.id);
  return personIds.length > 0 ? personIds : listTravellerIds(database, item.tripId);
}

/** Deletes the item and notifies nobody. */
export function discardTripItem(context: Context, id: string): void {
  announceChange(context, { type: 'tripItem', id });
  deleteTripItemRow(context.database, id);
  withdrawNotifications(context, { type: 'tripItem', id });
}

/** Deletes the item without a permission check, and notifies its participants except `actorId`. */
export function removeTripItem(context: Context, id: string, actorId: string): void {
  const { database } = context;
  const item = findTripItemSummary(database, id);
  const trip = item && findTrip(database, item.tripId);
  if (!item || !trip) return;
  const userIds = listOtherRepresentativeIds(context, listParticipantIds(context, item), actorId);
  notifyPlanRemoval(context, trip.familyId, {
    kind: 'tripItemRemoved',
    recipientIds: filterViewers(database, userIds, { type: 'tripItem', id }),
    parameters: { title: item.title, trip: trip.title },
  });
  discardTripItem(context, id);
}

/** Deletes the trip without a permission check, and notifies its travellers except `actorId`. */
export function removeTrip(context: Context, id: string, actorId: string): void {
  const { database } = context;
  const trip = findTrip(database, id);
  if (!trip) return;
  const recipientIds = listOtherRepresentativeIds(context, listTravellerIds(database, id), actorId);
  announceChange(context, { type: 'trip', id });
  deleteTripRow(database, id);
  withdrawNotifications(context, { type: 'trip', id });
  notifyPlanRemoval(context, trip.familyId, { kind: 'tripDeleted', recipientIds, parameters: { title: trip.title } });
}
