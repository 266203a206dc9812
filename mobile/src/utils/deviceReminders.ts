import { addHours, subHours } from 'date-fns';
import type { TFunction } from 'i18next';
import type { Schemas } from '../api/types';
import type { SystemNotification } from '../services/types';
import { getCalledName } from '../shared/names.generated';
import { formatTime, parseCalendarDate } from './dates';
import { createTargetLink } from './links';

type Reminder = SystemNotification & { date: Date };

// iOS keeps at most 64 scheduled notifications.
const REMINDER_LIMIT = 60;
const BIRTHDAY_REMINDER_HOUR = 9;

function describeReminder(
  t: TFunction,
  entry: Schemas['CalendarEntry'],
  ownPersonId: string,
): Omit<Reminder, 'id' | 'link'> | undefined {
  if (entry.kind === 'event' && entry.startsAt && !entry.isCancelled) {
    // Android can deliver the reminder up to an hour late, so the body has the start time and no duration.
    const body = t('notifications.reminders.event', { time: formatTime(new Date(entry.startsAt)) });
    return { title: entry.title, body, date: subHours(entry.startsAt, 1) };
  }
  if (entry.kind !== 'birthday') return undefined;
  const date = addHours(parseCalendarDate(entry.startDate), BIRTHDAY_REMINDER_HOUR);
  // The reminder for `ownPersonId` does not mention the card, which is hidden from its recipient until delivery.
  return entry.target.id === ownPersonId
    ? { title: t('notifications.reminders.ownBirthday'), body: t('notifications.reminders.ownBirthdayBody'), date }
    : {
        title: t('notifications.reminders.birthday', {
          name: getCalledName({ name: entry.title, calledName: entry.calledName }),
        }),
        body: t('notifications.reminders.birthdayBody'),
        date,
      };
}

/** Returns the local notifications to schedule for `entries` after `now`, at most `REMINDER_LIMIT`. */
export function planDeviceReminders(
  t: TFunction,
  entries: Schemas['CalendarEntry'][],
  membership: Pick<Schemas['Membership'], 'familyId' | 'personId'>,
  now: Date,
): Reminder[] {
  return entries
    .flatMap((entry) => {
      const reminder = describeReminder(t, entry, membership.personId);
      return reminder && reminder.date > now
        ? { ...reminder, id: entry.id, link: createTargetLink(entry.target, membership.familyId) }
        : [];
    })
    .slice(0, REMINDER_LIMIT);
}
