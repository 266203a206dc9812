import type { RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import type { Directory } from '../../hooks/people/useDirectory';
import { getDeviceTimeZone, toCalendarDate } from '../../utils/dates';
import { addCalendarDays, toInstant, toZonedTime, type ZonedTime } from '../../utils/schedule';

export interface EventFormValues {
  title: string;
  place: string;
  notes: string;
  cover: MediaItem | null;
  isAllDay: boolean;
  start: ZonedTime;
  end: ZonedTime;
  isForWholeFamily: boolean;
  guestPersonIds: string[];
  coHostPersonIds: string[];
  isGiftExchange: boolean;
  budgetNote: string;
}

const DEFAULT_START_TIME = '18:00';
const DEFAULT_END_TIME = '20:00';

/** The default date is tomorrow. */
export function createEventValues(date = addCalendarDays(toCalendarDate(new Date()), 1)): EventFormValues {
  const timeZone = getDeviceTimeZone();
  return {
    title: '',
    place: '',
    notes: '',
    cover: null,
    isAllDay: false,
    start: { date, time: DEFAULT_START_TIME, timeZone },
    end: { date, time: DEFAULT_END_TIME, timeZone },
    isForWholeFamily: true,
    guestPersonIds: [],
    coHostPersonIds: [],
    isGiftExchange: false,
    budgetNote: '',
  };
}

export function buildEventValues(event: Schemas['Event'], { me, findByUserId }: Directory): EventFormValues {
  const { title, place, notes, cover, isAllDay, isGiftExchange, budgetNote, timeZone } = event;
  const isSomeoneElse = (personId: string): boolean => personId !== me?.id;
  return {
    ...{ title, place, notes, cover, isAllDay, isGiftExchange, budgetNote },
    start: isAllDay
      ? { date: event.startDate, time: DEFAULT_START_TIME, timeZone }
      : toZonedTime(event.startsAt, timeZone),
    end: isAllDay ? { date: event.endDate, time: DEFAULT_END_TIME, timeZone } : toZonedTime(event.endsAt, timeZone),
    isForWholeFamily: event.audience === 'all',
    guestPersonIds: event.audience === 'all' ? [] : event.guests.map((guest) => guest.personId).filter(isSomeoneElse),
    coHostPersonIds: event.hostIds
      .filter((userId) => userId !== event.creatorId)
      .flatMap((userId) => findByUserId(userId)?.id ?? [])
      .filter(isSomeoneElse),
  };
}

/** An all-day span has the bounds that the server stores, so that any other time differs from them in an edit. */
export function getEventSpan(values: Pick<EventFormValues, 'isAllDay' | 'start' | 'end'>): {
  startsAt: string;
  endsAt: string;
} {
  const { isAllDay, start, end } = values;
  if (!isAllDay) return { startsAt: toInstant(start), endsAt: toInstant(end) };
  const nextMidnight = toInstant({ ...end, date: addCalendarDays(end.date, 1), time: '00:00' });
  return {
    startsAt: toInstant({ ...start, time: '00:00' }),
    endsAt: new Date(Date.parse(nextMidnight) - 1).toISOString(),
  };
}

export function buildEventInput(values: EventFormValues, { findPerson }: Directory): RequestBody<'createEvent'> {
  const { title, place, notes, isAllDay, isGiftExchange, budgetNote } = values;
  return {
    ...{ title, place, notes, isAllDay, isGiftExchange, budgetNote },
    ...getEventSpan(values),
    timeZone: values.start.timeZone,
    coverMediaId: values.cover?.id ?? null,
    audience: values.isForWholeFamily ? 'all' : 'selected',
    guestPersonIds: values.isForWholeFamily ? [] : values.guestPersonIds,
    coHostIds: values.coHostPersonIds.flatMap((personId) => findPerson(personId)?.userId ?? []),
  };
}

export function hasEnded(values: EventFormValues): boolean {
  return new Date(getEventSpan(values).endsAt) < new Date();
}
