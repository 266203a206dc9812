import type { FastifyPluginAsync } from 'fastify';
import { guestsRemoved } from '../services/events/events.js';
import { personChanged } from '../services/families/events.js';
import { matchesAssigned } from '../services/giftDraws/events.js';
import { notifyGivers } from '../services/giftDraws/notifications.js';
import { repairDraw, repairPersonDraws } from '../services/giftDraws/repair.js';

const giftDrawSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;

  jobs.subscribe(matchesAssigned, 'notifyGivers', (payload) => notifyGivers(context, payload));
  jobs.subscribe(guestsRemoved, 'repairDraw', ({ eventId }) => repairDraw(context, eventId));
  jobs.subscribe(personChanged, 'repairDraws', ({ personId }) => repairPersonDraws(context, personId));
};

export default giftDrawSubscribers;
