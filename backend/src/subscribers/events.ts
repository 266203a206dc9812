import type { FastifyPluginAsync } from 'fastify';
import { coHostsAdded, eventChanged, eventReminderJob, guestsInvited, rsvpChanged } from '../services/events/events.js';
import {
  notifyInvitedGuests,
  notifyAddedCoHosts,
  notifyEventChange,
  notifyRsvpChange,
} from '../services/events/notifications.js';
import { sendReminder } from '../services/events/reminders.js';

const eventSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;

  jobs.handleInTransaction(eventReminderJob, ({ eventId }) => sendReminder(context, eventId));
  jobs.subscribe(guestsInvited, 'notifyGuests', (payload) => notifyInvitedGuests(context, payload));
  jobs.subscribe(coHostsAdded, 'notifyCoHosts', (payload) => notifyAddedCoHosts(context, payload));
  jobs.subscribe(eventChanged, 'notifyGuests', (payload) => notifyEventChange(context, payload));
  jobs.subscribe(rsvpChanged, 'notifyHostsOrGuest', (payload) => notifyRsvpChange(context, payload));
};

export default eventSubscribers;
