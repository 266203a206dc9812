import { TZDate } from '@date-fns/tz';
import { differenceInMinutes } from 'date-fns';
import type { Schemas } from '../api/types';

type TripItem = Schemas['TripItem'];

export interface ItineraryStep {
  item: TripItem;
  /** A lodging is two steps: its check-in and its check-out. */
  isCheckOut: boolean;
  localTime: string;
  /** The local date where the step happens. */
  date: string;
}

/** A date whose fields are those of "YYYY-MM-DDTHH:mm", for formatting. The phone's own zone plays no part. */
export function parseLocalTime(localTime: string): Date {
  return new TZDate(`${localTime}:00Z`, 'UTC');
}

/** By local date, and within a day by instant. */
export function listItinerarySteps(items: TripItem[]): ItineraryStep[] {
  const getSortKey = ({ item, isCheckOut, date }: ItineraryStep): string =>
    date + (isCheckOut ? item.endsAt : item.startsAt);
  const createStep = (item: TripItem, localTime: string, isCheckOut: boolean): ItineraryStep => ({
    item,
    isCheckOut,
    localTime,
    date: localTime.slice(0, 10),
  });
  return items
    .flatMap((item) => [
      createStep(item, item.localStart, false),
      ...(item.kind === 'lodging' && item.localEnd ? [createStep(item, item.localEnd, true)] : []),
    ])
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

export function getDuration(startsAt: string, endsAt: string): { hours: number; minutes: number } {
  const minuteCount = differenceInMinutes(endsAt, startsAt);
  return { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
}
