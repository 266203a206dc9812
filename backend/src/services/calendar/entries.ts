import type { Context } from '../../context.js';
import { listCalendarPeople } from '../../db/repositories/calendar.js';
import { listVisibleEvents, type EventRow } from '../../db/repositories/events.js';
import { listTravellerIds, listVisibleTrips, type TripRow } from '../../db/repositories/trips.js';
import { LIMITS } from '../../limits.js';
import type { CalendarEntry, CalendarQuery } from '../../schemas/calendar.js';
import { requireMember } from '../families/members.js';
import { listAnniversaries, listOccurrences } from './anniversaries.js';
import { addDays, getAccountTimeZone, getDateRange, requireValidSpan } from './dates.js';

/** Time zones are up to 26 hours apart. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

function createEventEntry(event: EventRow, viewerTimeZone: string): CalendarEntry {
  const { startDate, endDate } = event.isAllDay ? event : getDateRange(event, viewerTimeZone);
  return {
    id: event.id,
    kind: 'event',
    title: event.title,
    startDate,
    endDate,
    target: { type: 'event', id: event.id },
    startsAt: event.isAllDay ? undefined : event.startsAt,
    timeZone: event.timeZone,
    place: event.place,
    isGiftExchange: Boolean(event.isGiftExchange),
    isCancelled: Boolean(event.isCancelled),
  };
}

function createTripEntry({ database }: Context, { id, title, startDate, endDate }: TripRow): CalendarEntry {
  const travellerCount = listTravellerIds(database, id).length;
  return { id, kind: 'trip', title, startDate, endDate, target: { type: 'trip', id }, travellerCount };
}

function getSortKey(entry: CalendarEntry): string {
  return entry.startDate + (entry.startsAt ?? '');
}

/** The entries from `from` to `to` that are visible to `userId`, sorted by date, with all-day entries first. */
export function listCalendarEntries(
  context: Context,
  userId: string,
  familyId: string,
  { from, to, timeZone = getAccountTimeZone(context, userId) }: CalendarQuery,
): CalendarEntry[] {
  const { database } = context;
  requireMember(context, userId, familyId);
  requireValidSpan(from, to, LIMITS.calendarRangeDays);

  const anniversaries = listAnniversaries(listCalendarPeople(database, familyId));
  const trips = listVisibleTrips(database, { viewerId: userId, familyId, from, to });
  const events = listVisibleEvents(database, {
    viewerId: userId,
    familyId,
    from: addDays(from, -MAX_ZONE_DIFFERENCE_DAYS),
    to: addDays(to, MAX_ZONE_DIFFERENCE_DAYS),
  });
  return [
    ...anniversaries.flatMap((anniversary) => listOccurrences(anniversary, { from, to })),
    ...trips.map((trip) => createTripEntry(context, trip)),
    ...events
      .map((event) => createEventEntry(event, timeZone))
      .filter((entry) => entry.endDate >= from && entry.startDate <= to),
  ].sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}
