import { addMonths, eachDayOfInterval, eachWeekOfInterval, addDays, endOfMonth, format, type Day } from 'date-fns';
import { parseCalendarDate, toCalendarDate } from './dates';
import type { DateRange } from './schedule';

// `month` has the format "YYYY-MM".

function parseMonth(month: string): Date {
  return parseCalendarDate(`${month}-01`);
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseMonth(month), monthCount), 'yyyy-MM');
}

export function formatMonth(month: string): string {
  return format(parseMonth(month), 'MMMM yyyy');
}

export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: toCalendarDate(endOfMonth(parseMonth(month))) };
}

/** Returns the dates of each week that overlaps `month`. `firstWeekday` is 1 for Sunday, as in expo-localization. */
export function listWeeks(month: string, firstWeekday: number): string[][] {
  const start = parseMonth(month);
  const weekStarts = eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: (firstWeekday - 1) as Day });
  return weekStarts.map((weekStart) =>
    eachDayOfInterval({ start: weekStart, end: addDays(weekStart, 6) }).map(toCalendarDate),
  );
}
