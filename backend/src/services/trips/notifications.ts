import type { Context } from '../../context.js';
import { findMember } from '../../db/repositories/families.js';
import { findVisibleTripItem } from '../../db/repositories/tripItems.js';
import { findVisibleTrip, listTravellerIds } from '../../db/repositories/trips.js';
import type { EventPayload } from '../../jobs/definitions.js';
import { listRepresentativeIds } from '../families/members.js';
import { notifyUsers, type NotificationRequest } from '../notifications/notify.js';
import { travellerLeft, travellersAdded, tripDatesChanged, tripItemSaved } from './events.js';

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
    recipientIds: personIds.flatMap((personId) => listRepresentativeIds(context, personId)),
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
    recipientIds: listTravellerIds(database, tripId).flatMap((personId) => listRepresentativeIds(context, personId)),
    source: { type: 'trip', id: tripId },
    target: { type: 'trip', id: tripId },
  });
}

export function notifyTripDatesChange(context: Context, payload: EventPayload<typeof tripDatesChanged>): void {
  notifyTravellers(context, payload, { kind: 'tripDatesChanged' });
}

export function notifyTripItemSaved(
  context: Context,
  { tripItemId, actorId, isNew }: EventPayload<typeof tripItemSaved>,
): void {
  const { database } = context;
  const item = findVisibleTripItem(database, { viewerId: actorId, id: tripItemId });
  if (!item) return;
  const { tripId } = item;
  notifyTravellers(
    context,
    { tripId, actorId, personIds: listTravellerIds(database, tripId) },
    {
      kind: isNew ? ADDED_ITEM_KINDS[item.kind] : 'tripItemTimeChanged',
      source: { type: 'tripItem', id: tripItemId },
      target: item.kind === 'flight' ? { type: 'ticket', id: tripItemId } : { type: 'trip', id: tripId },
      merge: isNew && item.kind === 'activity' ? { key: `activities:${tripId}:${actorId}` } : undefined,
    },
  );
}
