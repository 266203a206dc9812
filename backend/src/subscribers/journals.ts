import type { FastifyPluginAsync } from 'fastify';
import { listMemberIds } from '../db/repositories/families.js';
import { listJournalLineages } from '../db/repositories/journalReaders.js';
import { findVisibleJournal } from '../db/repositories/journals.js';
import { journalShared } from '../services/journals/events.js';
import { notifyUsers } from '../services/notifications/notify.js';
import { deathFinalized } from '../services/people/events.js';

interface Announcement {
  journalId: string;
  familyId: string;
  ownerId: string | undefined;
  ownerPersonId: string;
}

const journalSubscribers: FastifyPluginAsync = async ({ context }) => {
  function notifyReaders(kind: string, { journalId, familyId, ownerId, ownerPersonId }: Announcement): void {
    const resource = { type: 'journal', id: journalId } as const;
    notifyUsers(context, {
      kind,
      group: 'family',
      familyId,
      recipientIds: listMemberIds(context.database, familyId),
      actorId: ownerId,
      personId: ownerPersonId,
      source: resource,
      target: resource,
      isMemory: true,
    });
  }

  context.jobs.subscribe(journalShared, 'notifyFamily', ({ journalId, ownerId }) => {
    const journal = findVisibleJournal(context.database, { viewerId: ownerId, id: journalId });
    if (journal?.visibility === 'shared') notifyReaders('journalShared', { ...journal, journalId });
  });

  context.jobs.subscribe(deathFinalized, 'notifyDescendants', ({ personId, familyId, holderId }) => {
    for (const journal of listJournalLineages(context.database, familyId)) {
      if (journal.ownerPersonId !== personId) continue;
      notifyReaders('journalUnlocked', { ...journal, familyId, ownerId: holderId ?? undefined });
    }
  });
};

export default journalSubscribers;
