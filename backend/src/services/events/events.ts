import { defineEvent, defineJob } from '../../jobs/definitions.js';
import type { RsvpAnswer } from '../../schemas/events.js';

export const guestsInvited = defineEvent<{ eventId: string; actorId: string; userIds: string[] }>(
  'event.guestsInvited',
);

export type EventChange =
  'time' | 'place' | 'timeAndPlace' | 'title' | 'giftExchangeEnabled' | 'giftExchangeDisabled' | 'cancellation';

export const eventChanged = defineEvent<{
  eventId: string;
  actorId: string;
  change: EventChange;
  userIds: string[];
}>('event.changed');

export const guestsRemoved = defineEvent<{ eventId: string }>('event.guestsRemoved');

export const coHostsAdded = defineEvent<{ eventId: string; actorId: string; userIds: string[] }>('event.coHostsAdded');

export const rsvpChanged = defineEvent<{ eventId: string; actorId: string; personId: string; answer: RsvpAnswer }>(
  'event.rsvpChanged',
);

export const eventReminderJob = defineJob<{ eventId: string }>('event.sendReminder');
