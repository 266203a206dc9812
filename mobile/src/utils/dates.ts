import { differenceInCalendarDays, differenceInMinutes, format, isSameYear, parse } from 'date-fns';
import { getCalendars } from 'expo-localization';
import type { TFunction } from 'i18next';

export function getDeviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

/** Local midnight of a "YYYY-MM-DD" date. `new Date(text)` would read it as UTC. */
export function parseCalendarDate(date: string): Date {
  return parse(date, 'yyyy-MM-dd', new Date());
}

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns "6:00 PM" or "18:00", following the device's setting. Pass a `TZDate` for another zone. */
export function formatTime(date: Date): string {
  return format(date, getCalendars()[0]?.uses24hourClock ? 'HH:mm' : 'h:mm\u00a0a');
}

/** "23 January", with a no-break space that keeps the day beside its month. */
export function formatDayAndMonth(date: Date): string {
  return format(date, 'd\u00a0MMMM');
}

/** Returns "23 January", with the year unless `date` is in the current year. */
export function formatDate(date: Date): string {
  return isSameYear(date, new Date()) ? formatDayAndMonth(date) : `${formatDayAndMonth(date)} ${format(date, 'yyyy')}`;
}

/** Returns "Saturday 23 January", with the year unless `date` is in the current year. */
export function formatDay(date: Date): string {
  return `${format(date, 'EEEE')} ${formatDate(date)}`;
}

export interface DateParts {
  year?: number;
  month?: number;
  day?: number;
}

/** Splits "1955-01-15", "1955-01", "1955" or "--01-15". */
export function parsePartialDate(date: string): DateParts {
  const [year, month, day] = date
    .replace(/^-/, '')
    .split('-')
    .map((part) => Number(part) || undefined);
  return { year, month, day };
}

export function getMonthName(month: number): string {
  return format(new Date(2000, month - 1, 1), 'MMMM');
}

/** Shows only the known parts: "15 January 1955", "January 1955", "1955" or "15 January". */
export function formatPartialDate(date: string): string {
  const { year, month, day } = parsePartialDate(date);
  return [[day, month && getMonthName(month)].filter(Boolean).join('\u00a0'), year].filter(Boolean).join(' ');
}

/** "Just now", "5 minutes ago", "2 hours ago", "Yesterday", "Monday", then the date. */
export function formatRelativeTime(t: TFunction, instant: string): string {
  const date = new Date(instant);
  const minuteCount = differenceInMinutes(new Date(), date);
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount < -1) return formatDate(date);
  if (minuteCount < 1) return t('common.justNow');
  if (minuteCount < 60) return t('common.minutesAgo', { count: minuteCount });
  if (dayCount === 0 || minuteCount < 12 * 60) return t('common.hoursAgo', { count: Math.floor(minuteCount / 60) });
  if (dayCount === 1) return t('common.yesterday');
  return dayCount < 7 ? format(date, 'EEEE') : formatDate(date);
}
