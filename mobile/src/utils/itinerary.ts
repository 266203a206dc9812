import { differenceInMinutes } from 'date-fns';
import type { Schemas } from '../api/types';
import { toZonedTime } from './schedule';

type TripItem = Schemas['TripItem'];

export interface ItineraryStep {
  item: TripItem;
  /** A lodging is two steps: its check-in and its check-out. */
  isCheckOut: boolean;
  instant: string;
  /** The local date where the step happens. */
  date: string;
}

export function listItinerarySteps(items: TripItem[]): ItineraryStep[] {
  const createStep = (item: TripItem, instant: string, isCheckOut: boolean): ItineraryStep => ({
    item,
    isCheckOut,
    instant,
    date: toZonedTime(instant, isCheckOut ? item.endTimeZone : item.startTimeZone).date,
  });
  return items
    .flatMap((item) => [
      createStep(item, item.startsAt, false),
      ...(item.kind === 'lodging' && item.endsAt ? [createStep(item, item.endsAt, true)] : []),
    ])
    .sort((first, second) => (first.date + first.instant).localeCompare(second.date + second.instant));
}

export function getDuration(startsAt: string, endsAt: string): { hours: number; minutes: number } {
  const minuteCount = differenceInMinutes(endsAt, startsAt);
  return { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
}
