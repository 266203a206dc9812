import type { FastifyPluginAsync } from 'fastify';
import { revokeMemberSubscription } from '../services/calendar/subscriptions.js';
import { memberLeft } from '../services/families/events.js';

const calendarSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(memberLeft, 'revokeCalendarSubscription', ({ userId, familyId }) =>
    revokeMemberSubscription(context, userId, familyId),
  );
};

export default calendarSubscribers;
