import ical, { ICalEventRepeatingFreq, ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { Context } from '../../context.js';
import { listCalendarPeople } from '../../db/repositories/calendar.js';
import { listVisibleEvents, type EventRow } from '../../db/repositories/events.js';
import { findFamily, type Member } from '../../db/repositories/families.js';
import { listVisibleTrips, type TripRow } from '../../db/repositories/trips.js';
import { LEAP_DAY, listAnniversaries, type Anniversary } from './anniversaries.js';
import { addDays, toDateInZone } from './dates.js';

const HISTORY_DAYS = 366;
const REFRESH_INTERVAL_SECONDS = 3600;
const LAST_DATE = '9999-12-31';
/** Starts a series whose year is unknown, or earlier than calendar apps accept. It is a leap year. */
const EARLIEST_SERIES_YEAR = 2000;

const ANNIVERSARY_TITLES: Record<Anniversary['kind'], (name: string) => string> = {
  birthday: (name) => `${name}’s birthday`,
  memorialBirthday: (name) => `Remembering ${name}’s birthday`,
  deathAnniversary: (name) => `Remembering ${name}`,
};

/** The library writes a Date's UTC fields, and DTEND is exclusive. */
function toAllDaySpan({ startDate, endDate }: { startDate: string; endDate: string }): ICalEventData {
  return { allDay: true, start: new Date(startDate), end: new Date(addDays(endDate, 1)) };
}

function toAnniversaryData({ kind, person, monthDay, firstYear = 0 }: Anniversary): ICalEventData {
  const date = `${Math.max(firstYear, EARLIEST_SERIES_YEAR)}-${monthDay}`;
  // A plain yearly rule skips 29 February in common years; "the last day of February" does not.
  const leapDayRule = monthDay === LEAP_DAY ? { byMonth: 2, byMonthDay: -1 } : {};
  return {
    ...toAllDaySpan({ startDate: date, endDate: date }),
    id: `${kind}-${person.id}`,
    summary: ANNIVERSARY_TITLES[kind](person.name),
    repeating: { freq: ICalEventRepeatingFreq.YEARLY, ...leapDayRule },
  };
}

function toEventData(event: EventRow): ICalEventData {
  return {
    ...(event.isAllDay ? toAllDaySpan(event) : { start: new Date(event.startsAt), end: new Date(event.endsAt) }),
    id: event.id,
    summary: event.title,
    location: event.place || null,
    description: event.notes || null,
    status: event.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
}

function toTripData(trip: TripRow): ICalEventData {
  return { ...toAllDaySpan(trip), id: trip.id, summary: trip.title };
}

/** The member's calendar as iCalendar text: anniversaries, and events and trips from a year ago onwards. */
export function renderCalendarFeed({ database, clock }: Context, { userId, familyId }: Member): string {
  const stamp = clock.now();
  const range = { viewerId: userId, familyId, from: addDays(toDateInZone(stamp, 'UTC'), -HISTORY_DAYS), to: LAST_DATE };
  const entries = [
    ...listAnniversaries(listCalendarPeople(database, familyId)).map(toAnniversaryData),
    ...listVisibleEvents(database, range).map(toEventData),
    ...listVisibleTrips(database, range).map(toTripData),
  ];
  return ical({
    // The library escapes the text of events, but writes the calendar's name as it is.
    name: findFamily(database, familyId)?.name.replace(/\s+/g, ' '),
    prodId: { company: 'Linden', product: 'Family calendar' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: entries.map((entry) => ({ ...entry, stamp })),
  }).toString();
}
