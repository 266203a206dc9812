import type { FastifyPluginAsync } from 'fastify';
import type { Context } from '../context.js';
import { findMember } from '../db/repositories/families.js';
import { findVisibleTripItem } from '../db/repositories/tripItems.js';
import { findVisibleTrip, listTravellerIds } from '../db/repositories/trips.js';
import { listRepresentativeIds } from '../services/families/members.js';
import { notifyUsers, type NotificationRequest } from '../services/notifications/notify.js';
import { travellerLeft, travellersAdded, tripDatesChanged, tripItemSaved } from '../services/trips/events.js';

const ADDED_ITEM_KINDS = { flight: 'flightAdded', lodging: 'lodgingAdded', activity: 'activityAdded' };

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

const tripSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { jobs, database } = context;

  jobs.subscribe(travellersAdded, 'notifyTravellers', (payload) =>
    notifyTravellers(context, payload, { kind: 'tripTravellerAdded' }),
  );

  // The actor may no longer see the trip, and the notification names the person who left.
  jobs.subscribe(travellerLeft, 'notifyTravellers', ({ tripId, ...payload }) =>
    notifyUsers(context, {
      ...payload,
      kind: 'tripTravellerLeft',
      group: 'events',
      recipientIds: listTravellerIds(database, tripId).flatMap((personId) => listRepresentativeIds(context, personId)),
      source: { type: 'trip', id: tripId },
      target: { type: 'trip', id: tripId },
    }),
  );

  jobs.subscribe(tripDatesChanged, 'notifyTravellers', (payload) =>
    notifyTravellers(context, payload, { kind: 'tripDatesChanged' }),
  );

  jobs.subscribe(tripItemSaved, 'notifyTravellers', ({ tripItemId, actorId, isNew }) => {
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
  });
};

export default tripSubscribers;
