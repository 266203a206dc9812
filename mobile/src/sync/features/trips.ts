import type { RequestBody, Schemas } from '../../api/types';
import { applyListEdit, type ListEdit } from '../../shared/listEdits.generated';
import { EMPTY_TRIP_ITEM_TEXTS } from '../../utils/itinerary';
import { splitLocalTime, toInstant } from '../../utils/schedule';
import { splitRemovals } from '../edits';
import { addItem, changeItem, changeItems, editPhoto } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type Trip = Schemas['Trip'];
type TripItem = Schemas['TripItem'];
type TripChanges = RequestBody<'updateTrip'>;

function splitTripEdit(body: TripChanges): { narrowing: TripChanges; rest: TripChanges } {
  const { isTravellersOnly, ...otherFields } = body;
  if (!isTravellersOnly) return splitRemovals(body, 'travellerPersonIds');
  const { narrowing, rest } = splitRemovals<TripChanges>(otherFields, 'travellerPersonIds');
  return { narrowing: { ...narrowing, isTravellersOnly }, rest };
}

export const TRIP_WRITES = {
  createTrip: {
    type: 'trip',
    action: 'create',
    editedBy: 'updateTrip',
    deletedBy: { operationId: 'deleteTrip', parameter: 'tripId' },
  },
  updateTrip: {
    type: 'trip',
    action: 'update',
    audience: { fields: ['isTravellersOnly', 'travellerPersonIds'], split: splitTripEdit },
  },
  deleteTrip: { type: 'trip', action: 'delete' },
  leaveTrip: { type: 'trip', action: 'update' },
  createTripItem: {
    type: 'tripItem',
    action: 'create',
    editedBy: 'updateTripItem',
    deletedBy: { operationId: 'deleteTripItem', parameter: 'tripItemId' },
  },
  updateTripItem: { type: 'tripItem', action: 'update', textFields: ['detail'] },
  deleteTripItem: { type: 'tripItem', action: 'delete' },
} satisfies WriteDefinitions;

function editTripItem(item: TripItem, { base, personIds, ...fields }: RequestBody<'updateTripItem'>): TripItem {
  const edited = { ...item, ...fields };
  return {
    ...edited,
    personIds: applyListEdit(item.personIds, personIds),
    startsAt: toInstant(splitLocalTime(edited.localStart, edited.startTimeZone)),
    endsAt: edited.localEnd && toInstant(splitLocalTime(edited.localEnd, edited.endTimeZone)),
  };
}

function buildTripItem(write: ShownWrite<'createTripItem'>): TripItem {
  const { personIds = [], ...body } = write.request.body;
  const bookingIds = personIds.length > 0 ? personIds : [write.personId];
  const defaults = {
    id: write.createdId,
    tripId: write.request.path.tripId,
    personIds: body.kind === 'activity' ? [] : bookingIds,
    startsAt: '',
    localEnd: null,
    endsAt: null,
    endTimeZone: body.startTimeZone,
    ...EMPTY_TRIP_ITEM_TEXTS,
    canEdit: true,
  };
  return write.response ?? editTripItem({ ...defaults, ...body }, {});
}

function applyToTripItem(item: TripItem, write: ShownWrite): TripItem | undefined {
  if (write.operationId === 'updateTripItem') return write.response ?? editTripItem(item, write.request.body);
  return write.operationId === 'deleteTripItem' ? undefined : item;
}

/** Also removes a former traveller from the bookings, and drops those that have no other person. */
function editTravellers(trip: Trip, edit: ListEdit | undefined): Trip {
  const travellerPersonIds = applyListEdit(trip.travellerPersonIds, edit);
  const remove = applyListEdit(trip.travellerPersonIds, { remove: travellerPersonIds });
  const items = trip.items.flatMap((item) => {
    const personIds = applyListEdit(item.personIds, { remove });
    return personIds.length === 0 && item.personIds.length > 0 ? [] : { ...item, personIds };
  });
  return { ...trip, travellerPersonIds, items };
}

function editTrip(trip: Trip, write: ShownWrite, { coverMediaId, travellerPersonIds, ...fields }: TripChanges): Trip {
  return { ...editTravellers(trip, travellerPersonIds), ...fields, cover: editPhoto(write, coverMediaId, trip.cover) };
}

export function buildTrip(write: ShownWrite<'createTrip'>): Trip {
  const { coverMediaId, travellerPersonIds = [], ...fields } = write.request.body;
  return (
    write.response ?? {
      id: write.createdId,
      isTravellersOnly: false,
      ...fields,
      cover: editPhoto(write, coverMediaId, null),
      travellerPersonIds: travellerPersonIds.length > 0 ? travellerPersonIds : [write.personId],
      items: [],
      canEdit: true,
      canDelete: true,
    }
  );
}

function replaceTripItems(trip: Trip, items: TripItem[]): Trip {
  if (items === trip.items) return trip;
  return { ...trip, items: [...items].sort((first, second) => first.startsAt.localeCompare(second.startsAt)) };
}

function applyToTrip(trip: Trip, write: ShownWrite): Trip | undefined {
  switch (write.operationId) {
    case 'updateTrip':
      return write.response ?? editTrip(trip, write, write.request.body);
    case 'leaveTrip':
      return editTravellers(trip, { remove: [write.request.path.personId] });
    case 'createTripItem':
      return replaceTripItems(trip, addItem(trip.items, buildTripItem(write), 'last'));
    case 'deleteTrip':
      return undefined;
    default:
      return trip;
  }
}

export const TRIP_QUERIES = {
  getTrip: {
    follows: ['trip', 'tripItem'],
    applyWrite: (trip, write) =>
      changeItem(replaceTripItems(trip, changeItems(trip.items, write, applyToTripItem)), write, applyToTrip),
    buildUnsentData: (write) => (write.operationId === 'createTrip' ? buildTrip(write) : undefined),
  },
  getTripItem: {
    follows: ['tripItem'],
    followsEvery: ['trip'],
    applyWrite: (item, write) => changeItem(item, write, applyToTripItem),
    buildUnsentData: (write) => (write.operationId === 'createTripItem' ? buildTripItem(write) : undefined),
  },
} satisfies QueryDefinitions;
