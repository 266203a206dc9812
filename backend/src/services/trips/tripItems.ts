import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  countTripItems,
  findVisibleTripItem,
  insertTripItem,
  replaceTripItemPeople,
  updateTripItemDetails,
  type TripItemDetails,
} from '../../db/repositories/tripItems.js';
import { listTravellerIds, type TripRow } from '../../db/repositories/trips.js';
import { ApiError, createForbiddenError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { TripItem, TripItemChanges, TripItemInput } from '../../schemas/trips.js';
import { applyListEdit } from '../../shared/listEdits.js';
import { requireValidSpan, resolveLocalTime } from '../calendar/dates.js';
import { requireMember } from '../families/members.js';
import { announceChange } from '../writes/announceChange.js';
import { mergeText } from '../writes/mergeText.js';
import { bookingChanged, tripItemSaved } from './events.js';
import { removeTripItem } from './removal.js';
import { presentTripItem, requireEditableTrip, requireOwnPersonAmong, requireVisibleTrip } from './tripAccess.js';

const BOOKING_FIELDS = ['title', 'flightNumber', 'departureAirport', 'arrivalAirport', 'address'] as const;

function buildTripItemDetails(id: string, { personIds, ...input }: TripItemInput): TripItemDetails {
  const { localStart, startTimeZone, localEnd, endTimeZone = startTimeZone } = input;
  const startsAt = resolveLocalTime(localStart, startTimeZone);
  const endsAt = localEnd && resolveLocalTime(localEnd, endTimeZone);
  if (endsAt) requireValidSpan(startsAt, endsAt, LIMITS.tripDays);
  return { ...input, id, startsAt, endsAt, endTimeZone };
}

/** A booking's people can include other travellers, if `userId` can act for at least one of them. */
function resolvePersonIds(
  context: Context,
  userId: string,
  trip: TripRow,
  input: TripItemInput,
  currentIds: string[] = [],
): string[] {
  if (input.kind === 'activity') return [];
  const personIds =
    input.personIds.length > 0 ? input.personIds : [requireMember(context, userId, trip.familyId).personId];
  const allowedIds = [...listTravellerIds(context.database, trip.id), ...currentIds];
  const unknownId = personIds.find((personId) => !allowedIds.includes(personId));
  if (unknownId) throw createInvalidInputError(`Person "${unknownId}" is not a traveller of trip "${trip.id}".`);
  requireOwnPersonAmong(context, userId, personIds);
  return personIds;
}

export function getTripItem(context: Context, userId: string, tripItemId: string): TripItem {
  const item = findVisibleTripItem(context.database, { viewerId: userId, id: tripItemId });
  if (!item) throw createNotFoundError('trip item', tripItemId);
  return presentTripItem(item, requireVisibleTrip(context, userId, item.tripId));
}

export function createTripItem(
  context: Context,
  userId: string,
  tripId: string,
  input: TripItemInput,
  id: string = randomUUID(),
): TripItem {
  const { database } = context;
  return database.transaction(() => {
    const trip = requireEditableTrip(context, userId, tripId);
    if (countTripItems(database, tripId) >= LIMITS.tripItemCount) {
      throw new ApiError(
        400,
        'LIMIT_EXCEEDED',
        `Trip "${tripId}" has reached the limit of ${LIMITS.tripItemCount} items.`,
      );
    }
    const item = buildTripItemDetails(id, input);
    const personIds = resolvePersonIds(context, userId, trip, input);
    insertTripItem(database, { ...item, tripId, authorId: userId, createdAt: getTimestamp(context.clock) });
    replaceTripItemPeople(database, item.id, personIds);
    announceChange(context, { type: 'tripItem', id });
    context.jobs.raise(tripItemSaved, { tripItemId: item.id, actorId: userId, isNew: true });
    return getTripItem(context, userId, item.id);
  });
}

/** A lodging or an activity is in one place, so its `endTimeZone` follows a new `startTimeZone`. */
function editTripItem(item: TripItem, { base, ...changes }: TripItemChanges): TripItemInput {
  const followedZone = item.kind === 'flight' ? undefined : changes.startTimeZone;
  return {
    ...item,
    ...changes,
    endTimeZone: changes.endTimeZone ?? followedZone ?? item.endTimeZone,
    personIds: applyListEdit(item.personIds, changes.personIds),
    detail: mergeText({
      field: 'detail',
      maxLength: LIMITS.noteLength,
      current: item.detail,
      edited: changes.detail,
      base: base?.detail,
    }),
  };
}

export function updateTripItem(
  context: Context,
  userId: string,
  tripItemId: string,
  changes: TripItemChanges,
): TripItem {
  return context.database.transaction(() => {
    const previous = getTripItem(context, userId, tripItemId);
    if (!previous.canEdit) throw createForbiddenError(`Trip item "${tripItemId}" belongs to another traveller.`);
    const input = editTripItem(previous, changes);
    if (input.kind !== previous.kind) {
      throw createInvalidInputError(`kind "${input.kind}" differs from the item's kind "${previous.kind}".`);
    }
    const trip = requireVisibleTrip(context, userId, previous.tripId);
    const personIds = resolvePersonIds(context, userId, trip, input, previous.personIds);
    const item = buildTripItemDetails(tripItemId, input);

    announceChange(context, { type: 'tripItem', id: tripItemId });
    updateTripItemDetails(context.database, item);
    replaceTripItemPeople(context.database, tripItemId, personIds);
    if (item.startsAt !== previous.startsAt || item.endsAt !== previous.endsAt) {
      context.jobs.raise(tripItemSaved, { tripItemId, actorId: userId, isNew: false });
    }
    if (item.kind !== 'activity' && BOOKING_FIELDS.some((field) => item[field] !== previous[field])) {
      context.jobs.raise(bookingChanged, { tripItemId, actorId: userId });
    }
    return getTripItem(context, userId, tripItemId);
  });
}

export function deleteTripItem(context: Context, userId: string, tripItemId: string): void {
  const item = getTripItem(context, userId, tripItemId);
  const trip = requireVisibleTrip(context, userId, item.tripId);
  const travellerIds = listTravellerIds(context.database, trip.id);
  const isOrphaned = !item.personIds.some((personId) => travellerIds.includes(personId));
  const canDelete = item.canEdit || (trip.isTraveller && isOrphaned);
  if (!canDelete && !requireMember(context, userId, trip.familyId).isAdmin) {
    throw createForbiddenError(`Trip item "${tripItemId}" belongs to another traveller.`);
  }
  context.database.transaction(() => removeTripItem(context, tripItemId, userId));
}
