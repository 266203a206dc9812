import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { insertEvent, updateEventDetails, type EventRow } from '../../db/repositories/events.js';
import { LIMITS } from '../../limits.js';
import type { Event, EventChanges, EventInput } from '../../schemas/events.js';
import { getAccountTimeZone } from '../calendar/dates.js';
import { requireMember } from '../families/members.js';
import { attachPhoto } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { mergeText } from '../writes/mergeText.js';
import { captureEvent, notifyEventEdit } from './changeNotices.js';
import { listGuestUserIds, loadGuests, requireHostedEvent, requireNotCancelled } from './eventAccess.js';
import { coHostsAdded, guestsInvited } from './events.js';
import { saveGuests, saveHosts } from './guests.js';
import { getEvent } from './presentEvent.js';
import { scheduleReminder } from './reminders.js';
import { computeSchedule, editSchedule } from './schedule.js';

export function createEvent(
  context: Context,
  userId: string,
  familyId: string,
  input: EventInput,
  id: string = randomUUID(),
): Event {
  return context.database.transaction(() => {
    requireMember(context, userId, familyId);
    const { title, place, notes, budgetNote, coHostIds, guestPersonIds } = input;
    const { audience = guestPersonIds.length > 0 ? 'selected' : 'all' } = input;
    const event: EventRow = {
      ...computeSchedule({ ...input, timeZone: input.timeZone ?? getAccountTimeZone(context, userId) }),
      id,
      familyId,
      creatorId: userId,
      title,
      place,
      notes,
      audience,
      budgetNote,
      isGiftExchange: Number(input.isGiftExchange),
      isCancelled: 0,
    };
    insertEvent(context.database, { ...event, createdAt: getTimestamp(context.clock) });
    saveHosts(context, userId, event, coHostIds);
    saveGuests(context, event, { audience, guestPersonIds });
    attachPhoto(context, userId, { type: 'event', id }, input.coverMediaId);

    announceChange(context, { type: 'event', id });
    if (coHostIds.length > 0) context.jobs.raise(coHostsAdded, { eventId: id, actorId: userId, userIds: coHostIds });
    const userIds = listGuestUserIds(loadGuests(context, event)).filter((guestId) => !coHostIds.includes(guestId));
    context.jobs.raise(guestsInvited, { eventId: id, actorId: userId, userIds });
    scheduleReminder(context, event);
    return getEvent(context, userId, id);
  });
}

function editDetails(event: EventRow, changes: EventChanges): EventRow {
  const { title = event.title, place = event.place, budgetNote = event.budgetNote } = changes;
  const notes = mergeText({
    field: 'notes',
    maxLength: LIMITS.noteLength,
    current: event.notes,
    edited: changes.notes,
    base: changes.base?.notes,
  });
  const isGiftExchange = Number(changes.isGiftExchange ?? event.isGiftExchange);
  return { ...event, ...editSchedule(event, changes), title, place, notes, budgetNote, isGiftExchange };
}

/** A cancelled event accepts changes to its hosts and guests only, so that a queued narrowing still applies. */
export function updateEvent(context: Context, userId: string, eventId: string, changes: EventChanges): Event {
  return context.database.transaction(() => {
    const { audience, guestPersonIds, coHostIds, ...details } = changes;
    const resource = { type: 'event', id: eventId } as const;
    const previous = captureEvent(context, requireHostedEvent(context, userId, eventId));
    if (Object.keys(details).length > 0) requireNotCancelled(previous.event);

    announceChange(context, resource);
    const addedHostIds = saveHosts(context, userId, previous.event, coHostIds);
    const savedAudience = saveGuests(context, previous.event, { audience, guestPersonIds });
    const event = { ...editDetails(previous.event, details), audience: savedAudience };
    updateEventDetails(context.database, event);
    attachPhoto(context, userId, resource, changes.coverMediaId);

    withdrawNotifications(context, resource);
    if (!event.isCancelled) {
      if (addedHostIds.length > 0)
        context.jobs.raise(coHostsAdded, { eventId, actorId: userId, userIds: addedHostIds });
      notifyEventEdit(context, userId, previous, event);
      scheduleReminder(context, event);
    }
    return getEvent(context, userId, eventId);
  });
}
