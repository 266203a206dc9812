import type { FastifyPluginAsync } from 'fastify';
import { personChanged } from '../services/families/events.js';
import { journalShared } from '../services/journals/events.js';
import { notifyJournalShared, notifyJournalsUnlocked } from '../services/journals/notifications.js';
import {
  reviewDescendants,
  reviewJournalReaders,
  reviewJournalReadersJob,
  reviewPersonLineage,
} from '../services/journals/readers.js';
import { deathFinalized, lineageChanged } from '../services/people/events.js';

const journalSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(journalShared, 'notifyFamily', (payload) => notifyJournalShared(context, payload));
  context.jobs.subscribe(deathFinalized, 'notifyDescendants', (payload) => notifyJournalsUnlocked(context, payload));
  context.jobs.subscribe(lineageChanged, 'reviewReaders', ({ familyId }) => reviewDescendants(context, familyId));
  context.jobs.subscribe(personChanged, 'reviewReaders', ({ personId }) => reviewPersonLineage(context, personId));
  context.jobs.handleInTransaction(reviewJournalReadersJob, (journal) => reviewJournalReaders(context, journal));
};

export default journalSubscribers;
