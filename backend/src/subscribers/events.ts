import type { FastifyPluginAsync } from 'fastify';
import { coHostsAdded, eventChanged, eventReminderJob, guestsInvited, rsvpChanged } from '../services/events/events.js';
import { appointSuccessorHosts } from '../services/events/hostSuccession.js';
import {
  notifyInvitedGuests,
  notifyAddedCoHosts,
  notifyEventChange,
  notifyRsvpChange,
} from '../services/events/notifications.js';
import { sendReminder } from '../services/events/reminders.js';
import { memberLeft } from '../services/families/events.js';
import { deathFinalized } from '../services/people/events.js';

const eventSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;

  jobs.handleInTransaction(eventReminderJob, ({ eventId }) => sendReminder(context, eventId));
  jobs.subscribe(guestsInvited, 'notifyGuests', (payload) => notifyInvitedGuests(context, payload));
  jobs.subscribe(coHostsAdded, 'notifyCoHosts', (payload) => notifyAddedCoHosts(context, payload));
  jobs.subscribe(eventChanged, 'notifyGuests', (payload) => notifyEventChange(context, payload));
  jobs.subscribe(rsvpChanged, 'notifyHostsOrGuest', (payload) => notifyRsvpChange(context, payload));
  jobs.subscribe(memberLeft, 'appointHosts', ({ userId, familyId }) =>
    appointSuccessorHosts(context, userId, familyId),
  );
  jobs.subscribe(deathFinalized, 'appointHosts', ({ holderId, familyId }) => {
    if (holderId) appointSuccessorHosts(context, holderId, familyId);
  });
};

export default eventSubscribers;
