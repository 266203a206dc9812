import ICAL from 'ical.js';
import type { Context } from '../../context.js';
import { listCalendarPeople } from '../../db/repositories/calendar.js';
import { listVisibleEvents, type EventRow } from '../../db/repositories/events.js';
import { findFamily, type Member } from '../../db/repositories/families.js';
import { listVisibleTrips, type TripRow } from '../../db/repositories/trips.js';
import type { Translator } from '../../i18n/index.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import { LEAP_DAY, listAnniversaries, type Anniversary } from './anniversaries.js';
import { addDays, toDateInZone } from './dates.js';

/** A property in jCal (RFC 7265), the form that ical.js writes as iCalendar text. */
type Property = [name: string, parameters: object, type: string, value: unknown];

const HISTORY_DAYS = 366;
const REFRESH_INTERVAL = 'PT1H';
const LAST_DATE = '9999-12-31';
/** Starts a series whose year is unknown, or earlier than calendar apps accept. It is a leap year. */
const EARLIEST_SERIES_YEAR = 2000;

/** The library escapes a line feed, but not a carriage return. */
function createTextProperty(name: string, text: string): Property {
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n')];
}

function createDateTimeProperty(name: string, instant: string): Property {
  return [name, {}, 'date-time', instant.replace(/\.\d+/, '')];
}

/** DTEND is exclusive. */
function createAllDayProperties({ startDate, endDate }: { startDate: string; endDate: string }): Property[] {
  return [
    ['dtstart', {}, 'date', startDate],
    ['dtend', {}, 'date', addDays(endDate, 1)],
    ['x-microsoft-cdo-alldayevent', {}, 'unknown', 'TRUE'],
  ];
}

function createAnniversaryProperties(
  t: Translator,
  { kind, person, monthDay, firstYear = 0 }: Anniversary,
): Property[] {
  const date = `${Math.max(firstYear, EARLIEST_SERIES_YEAR)}-${monthDay}`;
  // A plain yearly rule skips 29 February in common years; "the last day of February" does not.
  const leapDayRule = monthDay === LEAP_DAY ? { bymonth: 2, bymonthday: -1 } : {};
  return [
    createTextProperty('uid', `${kind}-${person.id}`),
    createTextProperty('summary', t(`calendar.anniversaries.${kind}`, { name: person.name })),
    ...createAllDayProperties({ startDate: date, endDate: date }),
    ['rrule', {}, 'recur', { freq: 'YEARLY', ...leapDayRule }],
  ];
}

function createEventProperties(event: EventRow): Property[] {
  return [
    createTextProperty('uid', event.id),
    createTextProperty('summary', event.title),
    ...(event.isAllDay
      ? createAllDayProperties(event)
      : [createDateTimeProperty('dtstart', event.startsAt), createDateTimeProperty('dtend', event.endsAt)]),
    ...(event.place ? [createTextProperty('location', event.place)] : []),
    ...(event.notes ? [createTextProperty('description', event.notes)] : []),
    createTextProperty('status', event.isCancelled ? 'CANCELLED' : 'CONFIRMED'),
  ];
}

function createTripProperties(trip: TripRow): Property[] {
  return [
    createTextProperty('uid', trip.id),
    createTextProperty('summary', trip.title),
    ...createAllDayProperties(trip),
  ];
}

function createCalendarProperties(familyName: string): Property[] {
  // The library does not know these properties, so it writes their values without escaping.
  const name = familyName.replace(/\s+/g, ' ');
  return [
    createTextProperty('version', '2.0'),
    createTextProperty('prodid', '-//Linden//Family calendar//EN'),
    ['name', {}, 'unknown', name],
    ['x-wr-calname', {}, 'unknown', name],
    ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
    ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
  ];
}

/** The member's calendar as iCalendar text: anniversaries, and events and trips from a year ago onwards. */
export function renderCalendarFeed({ database, clock }: Context, { userId, familyId }: Member): string {
  const t = getUserTranslator(database, userId);
  const now = clock.now();
  const range = { viewerId: userId, familyId, from: addDays(toDateInZone(now, 'UTC'), -HISTORY_DAYS), to: LAST_DATE };
  const stamp = createDateTimeProperty('dtstamp', now.toISOString());
  const components = [
    ...listAnniversaries(listCalendarPeople(database, familyId)).map((anniversary) =>
      createAnniversaryProperties(t, anniversary),
    ),
    ...listVisibleEvents(database, range).map(createEventProperties),
    ...listVisibleTrips(database, range).map(createTripProperties),
  ].map((properties) => ['vevent', [...properties, stamp], []]);
  return ICAL.stringify([
    'vcalendar',
    createCalendarProperties(findFamily(database, familyId)?.name ?? ''),
    components,
  ]);
}
