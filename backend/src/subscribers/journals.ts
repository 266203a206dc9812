import type { FastifyPluginAsync } from 'fastify';
import { journalShared } from '../services/journals/events.js';
import { notifyJournalShared, notifyJournalsUnlocked } from '../services/journals/notifications.js';
import { deathFinalized } from '../services/people/events.js';

const journalSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(journalShared, 'notifyFamily', (payload) => notifyJournalShared(context, payload));
  context.jobs.subscribe(deathFinalized, 'notifyDescendants', (payload) => notifyJournalsUnlocked(context, payload));
};

export default journalSubscribers;
