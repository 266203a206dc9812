import type { RequestBody, Schemas } from '../../api/types';
import { getDeviceTimeZone } from '../../utils/dates';
import { EMPTY_TRIP_ITEM_TEXTS } from '../../utils/itinerary';
import { splitLocalTime, type ZonedTime } from '../../utils/schedule';

type Trip = Schemas['Trip'];
type TripItem = Schemas['TripItem'];

export type TripItemFormValues = typeof EMPTY_TRIP_ITEM_TEXTS & {
  personIds: string[];
  start: ZonedTime;
  end: ZonedTime;
};

/** Infers the destination's time zone from the trip's `items`. */
function inferDestinationZone({ items }: Trip): string {
  return (items.find((item) => item.kind !== 'flight') ?? items[0])?.endTimeZone ?? getDeviceTimeZone();
}

export function createTripItemValues(trip: Trip, kind: TripItem['kind'], personIds: string[]): TripItemFormValues {
  const timeZone = inferDestinationZone(trip);
  const date = trip.startDate;
  const spans = {
    flight: { start: { date, time: '09:00', timeZone: getDeviceTimeZone() }, end: { date, time: '12:00', timeZone } },
    lodging: { start: { date, time: '15:00', timeZone }, end: { date: trip.endDate, time: '11:00', timeZone } },
    activity: { start: { date, time: '10:00', timeZone }, end: { date, time: '10:00', timeZone } },
  };
  return { ...EMPTY_TRIP_ITEM_TEXTS, personIds, ...spans[kind] };
}

export function buildTripItemValues(item: TripItem): TripItemFormValues {
  const { id, tripId, kind, canEdit, startsAt, endsAt, localStart, startTimeZone, localEnd, endTimeZone, ...values } =
    item;
  return {
    ...values,
    start: splitLocalTime(localStart, startTimeZone),
    end: splitLocalTime(localEnd ?? localStart, endTimeZone),
  };
}

export function buildTripItemInput(
  kind: TripItem['kind'],
  { start, end, ...values }: TripItemFormValues,
): RequestBody<'createTripItem'> {
  return {
    ...values,
    kind,
    localStart: `${start.date}T${start.time}`,
    startTimeZone: start.timeZone,
    ...(kind !== 'activity' && { localEnd: `${end.date}T${end.time}`, endTimeZone: end.timeZone }),
  };
}
