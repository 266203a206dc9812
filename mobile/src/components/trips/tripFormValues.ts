import type { RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { addCalendarDays, type DateRange } from '../../utils/schedule';

export interface TripFormValues extends DateRange {
  title: string;
  cover: MediaItem | null;
  travellerPersonIds: string[];
  isTravellersOnly: boolean;
}

const DEFAULT_NIGHT_COUNT = 3;

export function createTripValues(startDate: string, personId: string): TripFormValues {
  const endDate = addCalendarDays(startDate, DEFAULT_NIGHT_COUNT);
  return { title: '', startDate, endDate, cover: null, travellerPersonIds: [personId], isTravellersOnly: false };
}

export function buildTripValues(trip: Schemas['Trip']): TripFormValues {
  const { title, startDate, endDate, cover, travellerPersonIds, isTravellersOnly } = trip;
  return { title, startDate, endDate, cover, travellerPersonIds, isTravellersOnly };
}

export function buildTripInput({ cover, ...values }: TripFormValues): RequestBody<'createTrip'> {
  return { ...values, coverMediaId: cover?.id ?? null };
}
