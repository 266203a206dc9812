import { defineEvent, defineJob } from '../../jobs/definitions.js';
import type { RsvpAnswer } from '../../schemas/events.js';

export const guestsInvited = defineEvent<{ eventId: string; actorId: string; userIds: string[] }>(
  'event.guestsInvited',
);

export const eventChanged = defineEvent<{
  eventId: string;
  actorId: string;
  change: 'time' | 'place' | 'timeAndPlace' | 'cancellation';
  userIds: string[];
}>('event.changed');

export const coHostsAdded = defineEvent<{ eventId: string; actorId: string; userIds: string[] }>('event.coHostsAdded');

export const rsvpChanged = defineEvent<{ eventId: string; actorId: string; personId: string; answer: RsvpAnswer }>(
  'event.rsvpChanged',
);

export const eventReminderJob = defineJob<{ eventId: string }>('event.sendReminder');
