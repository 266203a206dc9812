import type { FastifyPluginAsync } from 'fastify';
import { matchesAssigned } from '../services/giftDraws/events.js';
import { notifyGivers } from '../services/giftDraws/notifications.js';

const giftDrawSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(matchesAssigned, 'notifyGivers', (payload) => notifyGivers(context, payload));
};

export default giftDrawSubscribers;
