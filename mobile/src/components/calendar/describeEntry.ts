import type { TFunction } from 'i18next';
import type { Schemas } from '../../api/types';
import type { Directory } from '../../hooks/people/useDirectory';
import { formatTime, toCalendarDate } from '../../utils/dates';
import { addCalendarDays, formatDateRange, toZonedDate } from '../../utils/schedule';
import { getZoneCity } from '../../utils/timeZones';

type Entry = Schemas['CalendarEntry'];

export function isAnniversary(entry: Entry): boolean {
  return entry.target.type === 'person';
}

export function getEntryTitle(
  t: TFunction,
  { kind, title, yearCount, target }: Entry,
  { findPerson, getShortName }: Directory,
): string {
  const name = getShortName(findPerson(target.id) ?? { name: title });
  if (kind === 'birthday') {
    return yearCount ? t('calendar.turnsAge', { name, age: yearCount }) : t('calendar.birthday', { name });
  }
  if (kind === 'memorialBirthday') return t('calendar.memorialBirthday', { name });
  return kind === 'deathAnniversary' ? t('calendar.deathAnniversary', { name }) : title;
}

/**
 * Returns "11:30 PM in Los Angeles", or undefined if `instant` has the same local time in `timeZone` and on the device.
 */
export function describeZonedTime(t: TFunction, instant: string, timeZone: string): string | undefined {
  const timeThere = toZonedDate(instant, timeZone);
  if (timeThere.getTimezoneOffset() === toZonedDate(instant).getTimezoneOffset()) return undefined;
  return t('calendar.timeInCity', { time: formatTime(timeThere), city: getZoneCity(timeZone) });
}

function formatEntryDates(t: TFunction, entry: Entry): string {
  const today = toCalendarDate(new Date());
  const isOnlyOn = (date: string): boolean => entry.startDate === date && entry.endDate === date;
  if (isOnlyOn(today)) return t('common.today');
  return isOnlyOn(addCalendarDays(today, 1)) ? t('calendar.tomorrow') : formatDateRange(entry);
}

export function getEntrySubtitle(t: TFunction, entry: Entry, hasOpenCard: boolean): string {
  const { startsAt, timeZone, travellerCount } = entry;
  return [
    formatEntryDates(t, entry),
    hasOpenCard && t('calendar.cardIsOpen'),
    startsAt && formatTime(toZonedDate(startsAt)),
    startsAt && timeZone && describeZonedTime(t, startsAt, timeZone),
    travellerCount && t('calendar.travellerCount', { count: travellerCount }),
    entry.isCancelled && t('events.cancelled'),
  ]
    .filter(Boolean)
    .join(' · ');
}
