import type { FastifyPluginAsync } from 'fastify';
import { coHostsAdded, eventChanged, eventReminderJob, guestsInvited, rsvpChanged } from '../services/events/events.js';
import {
  appointHostJob,
  appointSuccessorHost,
  dismissAppointedHosts,
  reviewHostedEvents,
} from '../services/events/hostSuccession.js';
import {
  notifyInvitedGuests,
  notifyAddedCoHosts,
  notifyEventChange,
  notifyRsvpChange,
} from '../services/events/notifications.js';
import { sendReminder } from '../services/events/reminders.js';
import { memberLeft, memberRestored } from '../services/families/events.js';
import { deathFinalized } from '../services/people/events.js';

const eventSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;

  jobs.handleInTransaction(eventReminderJob, ({ eventId }) => sendReminder(context, eventId));
  jobs.subscribe(guestsInvited, 'notifyGuests', (payload) => notifyInvitedGuests(context, payload));
  jobs.subscribe(coHostsAdded, 'notifyCoHosts', (payload) => notifyAddedCoHosts(context, payload));
  jobs.subscribe(eventChanged, 'notifyGuests', (payload) => notifyEventChange(context, payload));
  jobs.subscribe(rsvpChanged, 'notifyHostsOrGuest', (payload) => notifyRsvpChange(context, payload));
  jobs.handleInTransaction(appointHostJob, ({ eventId }) => appointSuccessorHost(context, eventId));
  jobs.subscribe(memberLeft, 'appointHosts', ({ userId }) => reviewHostedEvents(context, userId));
  jobs.subscribe(memberRestored, 'dismissAppointedHosts', ({ userId, familyId }) =>
    dismissAppointedHosts(context, userId, familyId),
  );
  jobs.subscribe(deathFinalized, 'appointHosts', ({ holderId }) => {
    if (holderId) reviewHostedEvents(context, holderId);
  });
};

export default eventSubscribers;
