import type { Context } from '../../context.js';
import type { TripItemRow } from '../../db/repositories/tripItems.js';
import { findVisibleTrip, type TripRow } from '../../db/repositories/trips.js';
import { createForbiddenError, createNotFoundError } from '../../errors.js';
import type { TripItem } from '../../schemas/trips.js';
import { listRepresentativeIds } from '../families/members.js';

export function requireVisibleTrip({ database }: Context, userId: string, tripId: string): TripRow {
  const trip = findVisibleTrip(database, { viewerId: userId, id: tripId });
  if (!trip) throw createNotFoundError('trip', tripId);
  return trip;
}

export function requireEditableTrip(context: Context, userId: string, tripId: string): TripRow {
  const trip = requireVisibleTrip(context, userId, tripId);
  if (!trip.isTraveller) throw createForbiddenError(`The caller is not a traveller of trip "${tripId}".`);
  return trip;
}

/** Throws unless `userId` can act for one of `personIds`; otherwise the caller could not edit the saved row. */
export function requireOwnPersonAmong(context: Context, userId: string, personIds: string[]): void {
  if (!personIds.some((personId) => listRepresentativeIds(context, personId).includes(userId))) {
    throw createForbiddenError('The person ids include neither the caller nor a profile that they manage.');
  }
}

/** An item without people is an activity, which every traveller shares. */
export function presentTripItem({ personIdsJson, isOwn, ...item }: TripItemRow, trip: TripRow): TripItem {
  const personIds: string[] = JSON.parse(personIdsJson);
  return {
    ...item,
    personIds,
    confirmationCode: trip.isTraveller ? item.confirmationCode : '',
    canEdit: Boolean(trip.isTraveller) && (personIds.length === 0 || Boolean(isOwn)),
  };
}
