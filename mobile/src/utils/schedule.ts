import { TZDate } from '@date-fns/tz';
import { addDays, format, isSameMonth, isSameYear } from 'date-fns';
import {
  formatDate,
  formatDay,
  formatDayAndMonth,
  getDeviceTimeZone,
  parseCalendarDate,
  toCalendarDate,
} from './dates';
import { resolveTimeZone } from './timeZones';

/** A local `date` and `time` in `timeZone`. */
export interface ZonedTime {
  /** "YYYY-MM-DD". */
  date: string;
  /** "HH:mm". */
  time: string;
  timeZone: string;
}

export interface DateRange {
  startDate: string;
  /** Inclusive. */
  endDate: string;
}

/** Returns a date whose fields are local to `timeZone`, which defaults to the device's zone. */
export function toZonedDate(instant: string | number, timeZone = getDeviceTimeZone()): Date {
  return new TZDate(new Date(instant), resolveTimeZone(timeZone));
}

export function toZonedTime(instant: string | number, timeZone: string): ZonedTime {
  const date = toZonedDate(instant, timeZone);
  return { date: toCalendarDate(date), time: format(date, 'HH:mm'), timeZone };
}

export function toInstant({ date, time, timeZone }: ZonedTime): string {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = `${date}-${time}`.split(/[-:]/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, minute, resolveTimeZone(timeZone)).getTime()).toISOString();
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function isWithinRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** "Saturday 23 January", "18 – 21 January" or "30 January – 2 February". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const start = parseCalendarDate(startDate);
  const end = parseCalendarDate(endDate);
  if (startDate === endDate) return formatDay(start);
  if (isSameMonth(start, end)) return `${format(start, 'd')} – ${formatDate(end)}`;
  return `${isSameYear(start, end) ? formatDayAndMonth(start) : formatDate(start)} – ${formatDate(end)}`;
}

/** Shifts `end` by the difference between `start` and `previousStart`. */
export function moveEndWithStart(previousStart: ZonedTime, start: ZonedTime, end: ZonedTime): ZonedTime {
  // Uses wall-clock time, so that the local duration is preserved across a daylight saving transition.
  const getWallClockMs = (zonedTime: ZonedTime): number => Date.parse(toInstant({ ...zonedTime, timeZone: 'UTC' }));
  const movedEnd = getWallClockMs(end) + getWallClockMs(start) - getWallClockMs(previousStart);
  return { ...toZonedTime(movedEnd, 'UTC'), timeZone: end.timeZone };
}

/** The days that a span touches in `timeZone`. A span that ends at midnight leaves the next day out. */
export function getDateRange({ startsAt, endsAt }: { startsAt: string; endsAt: string }, timeZone: string): DateRange {
  const lastInstant = Math.max(Date.parse(startsAt), Date.parse(endsAt) - 1);
  return { startDate: toZonedTime(startsAt, timeZone).date, endDate: toZonedTime(lastInstant, timeZone).date };
}

/** `localTime` is "YYYY-MM-DDTHH:mm". */
export function splitLocalTime(localTime: string, timeZone: string): ZonedTime {
  return { date: localTime.slice(0, 10), time: localTime.slice(11), timeZone };
}
