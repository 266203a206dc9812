import type { ApiRequest, RequestBody, Schemas } from '../../api/types';
import { getDeviceTimeZone } from '../../utils/dates';
import { getDateRange, toZonedTime } from '../../utils/schedule';
import { addItem, changeItems, findMedia } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';
import { buildEvent } from './events';
import { buildTrip } from './trips';

type Entry = Schemas['CalendarEntry'];
type MonthPhoto = Schemas['MonthPhoto'];

export const CALENDAR_WRITES = {
  setMonthPhoto: { type: 'monthPhoto', action: 'update' },
  clearMonthPhoto: { type: 'monthPhoto', action: 'update' },
} satisfies WriteDefinitions;

function editEventEntry(entry: Entry, changes: RequestBody<'updateEvent'>): Entry {
  const { title = entry.title, place = entry.place, isGiftExchange = entry.isGiftExchange, endsAt } = changes;
  const { startsAt = entry.startsAt, isAllDay = !entry.startsAt, timeZone = entry.timeZone } = changes;
  const dateZone = (isAllDay ? timeZone : undefined) ?? getDeviceTimeZone();
  const startDate = startsAt ? toZonedTime(startsAt, dateZone).date : entry.startDate;
  const endDate = endsAt ? getDateRange({ startsAt: startsAt ?? endsAt, endsAt }, dateZone).endDate : entry.endDate;
  return {
    ...entry,
    title,
    place,
    isGiftExchange,
    timeZone,
    startDate,
    endDate,
    startsAt: isAllDay ? undefined : startsAt,
  };
}

function editTripEntry(entry: Entry, changes: RequestBody<'updateTrip'>): Entry {
  const { title = entry.title, startDate = entry.startDate, endDate = entry.endDate } = changes;
  return { ...entry, title, startDate, endDate };
}

function createEntry(kind: 'event' | 'trip', id: string, title: string): Entry {
  return { id, kind, title, startDate: '', endDate: '', target: { type: kind, id } };
}

/** The entry that a create adds, or that an edit of both dates may move in from another range. */
function buildEntry(write: ShownWrite): Entry | undefined {
  switch (write.operationId) {
    case 'createEvent': {
      const event = buildEvent(write);
      return editEventEntry(createEntry('event', event.id, event.title), event);
    }
    case 'createTrip': {
      const trip = buildTrip(write);
      return {
        ...editTripEntry(createEntry('trip', trip.id, trip.title), trip),
        travellerCount: trip.travellerPersonIds.length,
      };
    }
    case 'updateEvent': {
      const { path, body } = write.request;
      const entry = { ...createEntry('event', path.eventId, write.summary), startsAt: body.startsAt };
      return body.startsAt && body.endsAt ? entry : undefined;
    }
    case 'updateTrip': {
      const { path, body } = write.request;
      return body.startDate && body.endDate ? createEntry('trip', path.tripId, write.summary) : undefined;
    }
    default:
      return undefined;
  }
}

function applyToEntry(entry: Entry, write: ShownWrite): Entry | undefined {
  switch (write.operationId) {
    case 'updateEvent':
      return editEventEntry(entry, write.response ?? write.request.body);
    case 'updateTrip':
      return editTripEntry(entry, write.response ?? write.request.body);
    case 'cancelEvent':
      return { ...entry, isCancelled: true };
    case 'deleteEvent':
    case 'deleteTrip':
      return undefined;
    default:
      return entry;
  }
}

const getSortKey = ({ startDate, startsAt = '' }: Entry): string => startDate + startsAt;

function applyToEntries(
  list: { items: Entry[] },
  write: ShownWrite,
  { query }: ApiRequest<'listCalendarEntries'>,
): { items: Entry[] } {
  const addedEntry = buildEntry(write);
  const entries = changeItems(addedEntry ? addItem(list.items, addedEntry, 'last') : list.items, write, applyToEntry);
  if (entries === list.items) return list;
  const items = entries
    .filter(({ startDate, endDate }) => endDate >= query.from && startDate <= query.to)
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
  return { items };
}

/** A photo that is not a local file, and the automatic one, are known only once the server has answered. */
function applyToMonthPhoto(current: MonthPhoto, write: ShownWrite): MonthPhoto {
  if (write.operationId !== 'setMonthPhoto' && write.operationId !== 'clearMonthPhoto') return current;
  if (write.request.path.month !== current.month) return current;
  if (write.response) return write.response;
  if (write.operationId === 'clearMonthPhoto')
    return current.isChosen ? { ...current, photo: null, isChosen: false } : current;
  return { ...current, photo: findMedia(write, write.request.body.mediaId) ?? current.photo, isChosen: true };
}

export const CALENDAR_QUERIES = {
  listCalendarEntries: { follows: ['event', 'trip', 'person'], applyWrite: applyToEntries },
  getMonthPhoto: { follows: ['monthPhoto', 'post'], applyWrite: applyToMonthPhoto },
  getCalendarSubscription: { follows: [] },
} satisfies QueryDefinitions;
