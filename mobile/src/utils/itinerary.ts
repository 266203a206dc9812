import { TZDate } from '@date-fns/tz';
import { differenceInMinutes } from 'date-fns';
import type { TFunction } from 'i18next';
import type { Schemas } from '../api/types';

type TripItem = Schemas['TripItem'];

export interface ItineraryStep {
  item: TripItem;
  /** True for a lodging's check-out, and for the arrival of a flight that lands on a later date. */
  isEnd: boolean;
  localTime: string;
  /** The step's date in its own time zone. */
  date: string;
}

export const EMPTY_TRIP_ITEM_TEXTS = {
  title: '',
  detail: '',
  flightNumber: '',
  departureAirport: '',
  departureCity: '',
  arrivalAirport: '',
  arrivalCity: '',
  address: '',
  confirmationCode: '',
};

type ItineraryGroup = [ItineraryStep, ...ItineraryStep[]];

/** Returns a date whose fields equal those of `localTime` ("YYYY-MM-DDTHH:mm"), independent of the device's zone. */
export function parseLocalTime(localTime: string): Date {
  return new TZDate(`${localTime}:00Z`, 'UTC');
}

function hasEndStep({ kind, localStart }: TripItem, localEnd: string): boolean {
  return kind === 'lodging' || (kind === 'flight' && localEnd.slice(0, 10) > localStart.slice(0, 10));
}

export function isDeparture({ item, isEnd }: ItineraryStep): boolean {
  return item.kind === 'flight' && !isEnd;
}

/** Returns the steps of `items`, sorted by local date and then by instant. */
export function listItinerarySteps(items: TripItem[]): ItineraryStep[] {
  const getSortKey = ({ item, isEnd, date }: ItineraryStep): string => date + (isEnd ? item.endsAt : item.startsAt);
  const createStep = (item: TripItem, localTime: string, isEnd: boolean): ItineraryStep => ({
    item,
    isEnd,
    localTime,
    date: localTime.slice(0, 10),
  });
  return items
    .flatMap((item) => [
      createStep(item, item.localStart, false),
      ...(item.localEnd && hasEndStep(item, item.localEnd) ? [createStep(item, item.localEnd, true)] : []),
    ])
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

/** Groups consecutive `steps` with the same `date`. Each departure is a separate group. */
export function groupItinerarySteps(steps: ItineraryStep[]): ItineraryGroup[] {
  const groups: ItineraryGroup[] = [];
  for (const step of steps) {
    const lastGroup = groups.at(-1);
    if (!isDeparture(step) && lastGroup?.[0].date === step.date && !isDeparture(lastGroup[0])) lastGroup.push(step);
    else groups.push([step]);
  }
  return groups;
}

/** "4 h 25 min", "4 h" or "45 min". */
export function formatDuration(t: TFunction, startsAt: string, endsAt: string): string {
  const minuteCount = differenceInMinutes(endsAt, startsAt);
  const hours = t('trips.hours', { count: Math.floor(minuteCount / 60) });
  const minutes = t('trips.minutes', { count: minuteCount % 60 });
  if (minuteCount < 60) return minutes;
  return minuteCount % 60 === 0 ? hours : `${hours} ${minutes}`;
}
