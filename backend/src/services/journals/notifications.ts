import type { Context } from '../../context.js';
import { listMemberIds } from '../../db/repositories/families.js';
import { listJournalLineages } from '../../db/repositories/journalReaders.js';
import { findVisibleJournal } from '../../db/repositories/journals.js';
import type { EventPayload } from '../../jobs/definitions.js';
import type { NotificationKind } from '../../schemas/notificationKinds.js';
import { journalShared } from './events.js';
import { notifyUsers } from '../notifications/notify.js';
import { deathFinalized } from '../people/events.js';

interface Announcement {
  journalId: string;
  familyId: string;
  ownerId: string | undefined;
  ownerPersonId: string;
}

function notifyReaders(
  context: Context,
  kind: NotificationKind,
  { journalId, familyId, ownerId, ownerPersonId }: Announcement,
): void {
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

export function notifyJournalShared(
  context: Context,
  { journalId, ownerId }: EventPayload<typeof journalShared>,
): void {
  const journal = findVisibleJournal(context.database, { viewerId: ownerId, id: journalId });
  if (journal?.visibility === 'shared') notifyReaders(context, 'journalShared', { ...journal, journalId });
}

export function notifyJournalsUnlocked(
  context: Context,
  { personId, familyId, holderId }: EventPayload<typeof deathFinalized>,
): void {
  for (const journal of listJournalLineages(context.database, familyId)) {
    if (journal.ownerPersonId !== personId) continue;
    notifyReaders(context, 'journalUnlocked', { ...journal, familyId, ownerId: holderId ?? undefined });
  }
}
