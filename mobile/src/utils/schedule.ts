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

/** What a clock and a calendar on the wall show in a time zone. */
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

/** A date whose fields read as the clocks in `timeZone` do. The default is the phone's zone. */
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

/** The end that keeps a span as long as it was after its start has moved. */
export function moveEndWithStart(previousStart: ZonedTime, start: ZonedTime, end: ZonedTime): ZonedTime {
  // Wall-clock arithmetic, so that a span keeps its hours across a change to or from summer time.
  const toWallClock = (zonedTime: ZonedTime): number => Date.parse(toInstant({ ...zonedTime, timeZone: 'UTC' }));
  const movedEnd = toWallClock(end) + toWallClock(start) - toWallClock(previousStart);
  return { ...toZonedTime(movedEnd, 'UTC'), timeZone: end.timeZone };
}
