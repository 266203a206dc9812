import type { EventDetails } from '../../db/repositories/events.js';
import { LIMITS } from '../../limits.js';
import type { EventChanges } from '../../schemas/events.js';
import { addDays, getDateRange, requireValidSpan, toDateInZone, toInstantInZone } from '../calendar/dates.js';

type Schedule = Pick<EventDetails, 'startsAt' | 'endsAt' | 'startDate' | 'endDate' | 'timeZone' | 'isAllDay'>;
type ScheduleInput = Required<Pick<EventChanges, 'startsAt' | 'endsAt' | 'timeZone' | 'isAllDay'>>;

function computeAllDaySchedule(startDate: string, endDate: string, timeZone: string): Schedule {
  const startsAt = toInstantInZone(startDate, timeZone);
  const endsAt = new Date(Date.parse(toInstantInZone(addDays(endDate, 1), timeZone)) - 1).toISOString();
  return { startDate, endDate, startsAt, endsAt, timeZone, isAllDay: 1 };
}

export function computeSchedule({ startsAt, endsAt, timeZone, isAllDay }: ScheduleInput): Schedule {
  if (!isAllDay) {
    requireValidSpan(startsAt, endsAt, LIMITS.eventDays);
    return { startsAt, endsAt, timeZone, isAllDay: 0, ...getDateRange({ startsAt, endsAt }, timeZone) };
  }
  const startDate = toDateInZone(startsAt, timeZone);
  const endDate = toDateInZone(endsAt, timeZone);
  requireValidSpan(startDate, endDate, LIMITS.eventDays);
  return computeAllDaySchedule(startDate, endDate, timeZone);
}

/** A new `timeZone` alone keeps the instants of a timed event, and the dates of an all-day event. */
export function editSchedule(current: Schedule, changes: EventChanges): Schedule {
  const { timeZone = current.timeZone, isAllDay = Boolean(current.isAllDay) } = changes;
  const kept = current.isAllDay ? computeAllDaySchedule(current.startDate, current.endDate, timeZone) : current;
  const { startsAt = kept.startsAt, endsAt = kept.endsAt } = changes;
  return computeSchedule({ startsAt, endsAt, timeZone, isAllDay });
}
