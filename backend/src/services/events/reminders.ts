import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findEvent, type EventRow } from '../../db/repositories/events.js';
import { addDays, toInstantInZone } from '../calendar/dates.js';
import { listRepresentativeIds } from '../families/members.js';
import { notifyUsers } from '../notifications/notify.js';
import { loadGuests } from './eventAccess.js';
import { eventReminderJob } from './events.js';

const REMINDER_HOUR = 9;

function getJobKey(eventId: string): string {
  return `eventReminder:${eventId}`;
}

export function cancelReminder({ jobs }: Context, eventId: string): void {
  jobs.cancel(getJobKey(eventId));
}

/**
 * Enqueues `eventReminderJob` for 09:00 on the previous day in the event's time zone, unless that instant has passed.
 */
export function scheduleReminder(context: Context, event: EventRow): void {
  const runAt = toInstantInZone(addDays(event.startDate, -1), event.timeZone, REMINDER_HOUR);
  if (runAt <= getTimestamp(context.clock)) cancelReminder(context, event.id);
  else context.jobs.enqueue(eventReminderJob, { eventId: event.id }, { runAt, key: getJobKey(event.id) });
}

export function sendReminder(context: Context, eventId: string): void {
  const event = findEvent(context.database, eventId);
  if (!event || event.endsAt < getTimestamp(context.clock)) return;
  const expectedGuests = loadGuests(context, event).filter(({ userId, answer }) =>
    userId ? answer !== 'no' : answer === 'yes' || answer === 'maybe',
  );
  notifyUsers(context, {
    kind: 'eventReminder',
    group: 'reminders',
    familyId: event.familyId,
    recipientIds: expectedGuests.flatMap((guest) => guest.userId ?? listRepresentativeIds(context, guest.personId)),
    source: { type: 'event', id: eventId },
    target: { type: 'event', id: eventId },
  });
}
