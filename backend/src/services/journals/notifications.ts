import type { Context } from '../../context.js';
import { findGrant } from '../../db/repositories/accessGrants.js';
import { listMemberIds } from '../../db/repositories/families.js';
import { findVisibleJournal, listDescendantJournals, type JournalOwner } from '../../db/repositories/journals.js';
import type { EventPayload } from '../../jobs/definitions.js';
import type { NotificationKind } from '../../schemas/notificationKinds.js';
import { listRepresentativeIds } from '../families/members.js';
import { notifyUsers } from '../notifications/notify.js';
import type { deathFinalized } from '../people/events.js';
import type { journalShared } from './events.js';

function notifyReaders(
  context: Context,
  kind: NotificationKind,
  { id, familyId, ownerId, ownerPersonId }: JournalOwner,
  recipientIds = listMemberIds(context.database, familyId),
): void {
  const resource = { type: 'journal', id } as const;
  notifyUsers(context, {
    kind,
    group: 'family',
    familyId,
    recipientIds,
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
  if (journal?.visibility === 'shared') notifyReaders(context, 'journalShared', journal);
}

export function notifyJournalsUnlocked(
  context: Context,
  { personId, familyId }: EventPayload<typeof deathFinalized>,
): void {
  for (const journal of listDescendantJournals(context.database, familyId)) {
    if (journal.ownerPersonId === personId) notifyReaders(context, 'journalUnlocked', journal);
  }
}

/** Reaches nobody while the journal is locked, because its reader cannot see it yet. */
export function notifyAdmittedReader(context: Context, grantId: string): void {
  const grant = findGrant(context.database, grantId);
  if (!grant) return;
  const journal = listDescendantJournals(context.database, grant.familyId).find(({ id }) => id === grant.journalId);
  if (journal) notifyReaders(context, 'journalUnlocked', journal, listRepresentativeIds(context, grant.personId));
}
