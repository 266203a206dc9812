import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  deleteEventRow,
  insertEvent,
  listHostIds,
  markEventCancelled,
  replaceGuests,
  replaceHosts,
  updateEventDetails,
  type EventDetails,
} from '../../db/repositories/events.js';
import { listMembers } from '../../db/repositories/families.js';
import { createForbiddenError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Event, EventInput } from '../../schemas/events.js';
import {
  addDays,
  getAccountTimeZone,
  getDateRange,
  requireValidSpan,
  toDateInZone,
  toInstantInZone,
} from '../calendar/dates.js';
import { requireFamilyPerson, requireMember, requireMemberIds } from '../families/members.js';
import { attachMedia } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import {
  isHost,
  listGuestUserIds,
  loadGuests,
  requireHostedEvent,
  requireNotCancelled,
  requireVisibleEvent,
} from './eventAccess.js';
import { coHostsAdded, eventChanged, guestsInvited } from './events.js';
import { getEvent } from './presentEvent.js';
import { cancelReminder, scheduleReminder } from './reminders.js';

type Schedule = Pick<EventDetails, 'startsAt' | 'endsAt' | 'startDate' | 'endDate'>;

function computeSchedule({ startsAt, endsAt, isAllDay }: EventInput, timeZone: string): Schedule {
  requireValidSpan(startsAt, endsAt, LIMITS.eventDays);
  if (!isAllDay) return { startsAt, endsAt, ...getDateRange({ startsAt, endsAt }, timeZone) };
  const startDate = toDateInZone(startsAt, timeZone);
  const endDate = toDateInZone(endsAt, timeZone);
  const lastInstant = new Date(Date.parse(toInstantInZone(addDays(endDate, 1), timeZone)) - 1);
  return { startDate, endDate, startsAt: toInstantInZone(startDate, timeZone), endsAt: lastInstant.toISOString() };
}

function getAudience({ audience, guestPersonIds }: EventInput): EventDetails['audience'] {
  return audience ?? (guestPersonIds.length > 0 ? 'selected' : 'all');
}

function buildEventDetails(id: string, input: EventInput, defaultTimeZone: string): EventDetails {
  const { title, place, notes, budgetNote, timeZone = defaultTimeZone } = input;
  return {
    ...computeSchedule(input, timeZone),
    id,
    title,
    place,
    notes,
    audience: getAudience(input),
    budgetNote,
    timeZone,
    isAllDay: Number(input.isAllDay),
    isGiftExchange: Number(input.isGiftExchange),
  };
}

/** Stores the hosts, the guests and the cover. */
function saveEventParts(
  context: Context,
  userId: string,
  { id, familyId }: { id: string; familyId: string },
  input: EventInput,
): void {
  const { database } = context;
  const hostIds = [userId, ...input.coHostIds];
  const previousHostIds = listHostIds(database, id);
  const addedHostIds = hostIds.filter((hostId) => !previousHostIds.includes(hostId));
  requireMemberIds(context, familyId, addedHostIds);
  replaceHosts(database, id, hostIds);
  if (input.coHostIds.length > 0)
    context.jobs.raise(coHostsAdded, { eventId: id, actorId: userId, userIds: addedHostIds });

  if (getAudience(input) === 'selected') {
    input.guestPersonIds.forEach((personId) => requireFamilyPerson(context, familyId, personId));
    const hosts = listMembers(database, familyId).filter((member) => hostIds.includes(member.userId));
    replaceGuests(database, id, [...hosts.map((host) => host.personId), ...input.guestPersonIds]);
  } else {
    replaceGuests(database, id, []);
  }

  const mediaIds = input.coverMediaId ? [input.coverMediaId] : [];
  attachMedia(context, { userId, resource: { type: 'event', id }, mediaIds, allowedKinds: ['photo'] });
}

function describeChange(previous: EventDetails, current: EventDetails): 'time' | 'place' | 'timeAndPlace' | undefined {
  const hasTimeChanged = previous.startsAt !== current.startsAt || previous.endsAt !== current.endsAt;
  if (previous.place === current.place) return hasTimeChanged ? 'time' : undefined;
  return hasTimeChanged ? 'timeAndPlace' : 'place';
}

export function createEvent(context: Context, userId: string, familyId: string, input: EventInput): Event {
  return context.database.transaction(() => {
    requireMember(context, userId, familyId);
    const details = buildEventDetails(randomUUID(), input, getAccountTimeZone(context, userId));
    const event = { ...details, familyId, isCancelled: 0 };
    insertEvent(context.database, { ...event, authorId: userId, createdAt: getTimestamp(context.clock) });
    saveEventParts(context, userId, event, input);

    const userIds = listGuestUserIds(loadGuests(context, event)).filter((id) => !input.coHostIds.includes(id));
    context.jobs.raise(guestsInvited, { eventId: event.id, actorId: userId, userIds });
    scheduleReminder(context, event);
    return getEvent(context, userId, event.id);
  });
}

export function updateEvent(context: Context, userId: string, eventId: string, input: EventInput): Event {
  return context.database.transaction(() => {
    const previous = requireHostedEvent(context, userId, eventId);
    requireNotCancelled(previous);
    const previousUserIds = listGuestUserIds(loadGuests(context, previous));
    const event = { ...previous, ...buildEventDetails(eventId, input, previous.timeZone) };
    updateEventDetails(context.database, event);
    saveEventParts(context, userId, event, input);

    const addedUserIds = listGuestUserIds(loadGuests(context, event)).filter((id) => !previousUserIds.includes(id));
    context.jobs.raise(guestsInvited, { eventId, actorId: userId, userIds: addedUserIds });
    const change = describeChange(previous, event);
    if (change) context.jobs.raise(eventChanged, { eventId, actorId: userId, change, userIds: previousUserIds });
    withdrawNotifications(context, { type: 'event', id: eventId });
    scheduleReminder(context, event);
    return getEvent(context, userId, eventId);
  });
}

export function cancelEvent(context: Context, userId: string, eventId: string): Event {
  return context.database.transaction(() => {
    const event = requireHostedEvent(context, userId, eventId);
    if (!event.isCancelled) {
      markEventCancelled(context.database, eventId);
      cancelReminder(context, eventId);
      const userIds = listGuestUserIds(loadGuests(context, event));
      context.jobs.raise(eventChanged, { eventId, actorId: userId, change: 'cancellation', userIds });
    }
    return getEvent(context, userId, eventId);
  });
}

export function deleteEvent(context: Context, userId: string, eventId: string): void {
  context.database.transaction(() => {
    const event = requireVisibleEvent(context, userId, eventId);
    if (!isHost(context, userId, eventId) && !requireMember(context, userId, event.familyId).isAdmin) {
      throw createForbiddenError(`The caller is neither a host of event "${eventId}" nor an admin.`);
    }
    removeEvent(context, eventId);
  });
}

export function removeEvent(context: Context, eventId: string): void {
  deleteEventRow(context.database, eventId);
  cancelReminder(context, eventId);
  withdrawNotifications(context, { type: 'event', id: eventId });
}
