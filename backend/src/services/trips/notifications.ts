import type { Context } from '../../context.js';
import { findMember } from '../../db/repositories/families.js';
import { findVisibleTripItem, type TripItemRow } from '../../db/repositories/tripItems.js';
import { findVisibleTrip, listTravellerIds } from '../../db/repositories/trips.js';
import type { EventPayload } from '../../jobs/definitions.js';
import { listSecretViewerIds } from '../families/members.js';
import { notifyUsers, type NotificationRequest } from '../notifications/notify.js';
import {
  bookingChanged,
  travellerLeft,
  travellersAdded,
  tripDatesChanged,
  tripItemSaved,
  tripRenamed,
} from './events.js';

const ADDED_ITEM_KINDS = { flight: 'flightAdded', lodging: 'lodgingAdded', activity: 'activityAdded' } as const;

function notifyTravellers(
  context: Context,
  { tripId, actorId, personIds }: { tripId: string; actorId: string; personIds: string[] },
  request: Pick<NotificationRequest, 'kind'> & Partial<NotificationRequest>,
): void {
  const trip = findVisibleTrip(context.database, { viewerId: actorId, id: tripId });
  if (!trip) return;
  const { familyId } = trip;
  notifyUsers(context, {
    group: 'events',
    familyId,
    recipientIds: personIds.flatMap((personId) => listSecretViewerIds(context, personId)),
    actorId,
    personId: findMember(context.database, { userId: actorId, familyId })?.personId,
    source: { type: 'trip', id: tripId },
    target: { type: 'trip', id: tripId },
    ...request,
  });
}

export function notifyAddedTravellers(context: Context, payload: EventPayload<typeof travellersAdded>): void {
  notifyTravellers(context, payload, { kind: 'tripTravellerAdded' });
}

/**
 * Does not use `notifyTravellers`: the trip may no longer be visible to `actorId`, and `personId` is the traveller who
 * left.
 */
export function notifyTravellerLeft(
  context: Context,
  { tripId, ...payload }: EventPayload<typeof travellerLeft>,
): void {
  const { database } = context;
  notifyUsers(context, {
    ...payload,
    kind: 'tripTravellerLeft',
    group: 'events',
    recipientIds: listTravellerIds(database, tripId).flatMap((personId) => listSecretViewerIds(context, personId)),
    source: { type: 'trip', id: tripId },
    target: { type: 'trip', id: tripId },
  });
}

export function notifyTripDatesChange(context: Context, payload: EventPayload<typeof tripDatesChanged>): void {
  notifyTravellers(context, payload, { kind: 'tripDatesChanged' });
}

export function notifyTripRenamed(context: Context, payload: EventPayload<typeof tripRenamed>): void {
  notifyTravellers(context, payload, { kind: 'tripRenamed' });
}

function notifyAboutItem(
  context: Context,
  actorId: string,
  { id, tripId, kind }: TripItemRow,
  request: Pick<NotificationRequest, 'kind' | 'merge'>,
): void {
  notifyTravellers(
    context,
    { tripId, actorId, personIds: listTravellerIds(context.database, tripId) },
    {
      ...request,
      source: { type: 'tripItem', id },
      target: kind === 'flight' ? { type: 'ticket', id } : { type: 'trip', id: tripId },
    },
  );
}

export function notifyTripItemSaved(
  context: Context,
  { tripItemId, actorId, isNew }: EventPayload<typeof tripItemSaved>,
): void {
  const item = findVisibleTripItem(context.database, { viewerId: actorId, id: tripItemId });
  if (!item) return;
  notifyAboutItem(context, actorId, item, {
    kind: isNew ? ADDED_ITEM_KINDS[item.kind] : 'tripItemTimeChanged',
    merge: isNew && item.kind === 'activity' ? { key: `activities:${item.tripId}:${actorId}` } : undefined,
  });
}

export function notifyBookingChange(
  context: Context,
  { tripItemId, actorId }: EventPayload<typeof bookingChanged>,
): void {
  const item = findVisibleTripItem(context.database, { viewerId: actorId, id: tripItemId });
  if (item)
    notifyAboutItem(context, actorId, item, { kind: item.kind === 'flight' ? 'flightChanged' : 'lodgingChanged' });
}
