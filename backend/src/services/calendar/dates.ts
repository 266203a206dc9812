import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';
import { DAY_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { findUser } from '../../db/repositories/users.js';
import { ApiError } from '../../errors.js';

// A "date" here is the text YYYY-MM-DD, in no time zone.

const CACHED_ZONE_COUNT = 500;
const CACHED_INSTANT_COUNT = 5000;

// Constructing a formatter costs about a hundred times more than using one.
const dateFormats = new LRUCache<string, Intl.DateTimeFormat>({
  max: CACHED_ZONE_COUNT,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en-US', { timeZone }),
});

export function toDateInZone(instant: string | number | Date, timeZone: string): string {
  const [month = '', day = '', year] = dateFormats.memo(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Converts `localTime` (YYYY-MM-DDTHH:mm) in `timeZone` to an instant. */
export function resolveLocalTime(localTime: string, timeZone: string): string {
  return new Date(Temporal.PlainDateTime.from(localTime).toZonedDateTime(timeZone).epochMilliseconds).toISOString();
}

// Caches `resolveLocalTime`, which is slow and is called with few distinct day and month boundaries.
const instants = new LRUCache<string, string>({
  max: CACHED_INSTANT_COUNT,
  memoMethod: (key) => resolveLocalTime(...(key.split(' ') as [localTime: string, timeZone: string])),
});

/** The instant of a whole hour, midnight by default, on `date` in `timeZone`. */
export function toInstantInZone(date: string, timeZone: string, hour = 0): string {
  return instants.memo(`${date}T${String(hour).padStart(2, '0')}:00 ${timeZone}`);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDate: string, secondDate: string): number {
  return (Date.parse(secondDate) - Date.parse(firstDate)) / DAY_MS;
}

/** The days that a time span touches in `timeZone`. A span that ends at midnight leaves the next day out. */
export function getDateRange(
  { startsAt, endsAt }: { startsAt: string; endsAt: string },
  timeZone: string,
): { startDate: string; endDate: string } {
  const lastInstant = Math.max(Date.parse(startsAt), Date.parse(endsAt) - 1);
  return { startDate: toDateInZone(startsAt, timeZone), endDate: toDateInZone(lastInstant, timeZone) };
}

/** `start` and `end` are both dates or both instants. */
export function requireValidSpan(start: string, end: string, maxDays: number): void {
  if (end < start) throw new ApiError(400, 'END_BEFORE_START', `The end "${end}" is before the start "${start}".`);
  if (countDaysBetween(start, end) > maxDays) {
    throw new ApiError(400, 'LIMIT_EXCEEDED', `"${start}" to "${end}" exceeds the limit of ${maxDays} days.`);
  }
}

export function getAccountTimeZone({ database }: Context, userId: string): string {
  return findUser(database, userId)?.timeZone ?? 'UTC';
}
