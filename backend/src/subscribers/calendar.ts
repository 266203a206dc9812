import type { FastifyPluginAsync } from 'fastify';
import { deleteSubscription } from '../db/repositories/calendar.js';
import { memberLeft } from '../services/families/events.js';

const calendarSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(memberLeft, 'revokeCalendarSubscription', ({ userId, familyId }) =>
    deleteSubscription(context.database, { userId, familyId }),
  );
};

export default calendarSubscribers;
