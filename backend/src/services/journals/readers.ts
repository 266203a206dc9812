import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Page, PageRequest } from '../../db/pagination.js';
import { deleteGrant, insertGrant, listJournalGrants, type GrantRow } from '../../db/repositories/accessGrants.js';
import { listDescendantJournals, listLivingDescendants, type JournalOwner } from '../../db/repositories/journals.js';
import { findPerson, listPeopleByIds } from '../../db/repositories/people.js';
import { defineJob } from '../../jobs/definitions.js';
import { LIMITS } from '../../limits.js';
import type { Person } from '../../schemas/people.js';
import { notifyGrantViewers } from '../accessGrants/status.js';
import { requireMember } from '../families/members.js';
import { presentPeople } from '../people/directory.js';
import { getRelationKey, STEP_CODES } from '../../shared/relationKeys.js';
import { announceChange } from '../writes/announceChange.js';

export const reviewJournalReadersJob = defineJob<JournalOwner>('journals.reviewReaders');

/** Bounds the notifications and events of one review. The other requests are listed without them. */
const MAX_ANNOUNCED_COUNT = 10;

function listDescendantRows({ database }: Context, personId: string): { id: string; generation: number }[] {
  return listLivingDescendants(database, { personId, rowLimit: LIMITS.descendantCount });
}

/** The living descendants of the Person of `userId`, nearest generation first. `cursor` is the last one's id. */
export function listDescendants(
  context: Context,
  userId: string,
  familyId: string,
  request: PageRequest,
): Page<Person> {
  const descendants = listDescendantRows(context, requireMember(context, userId, familyId).personId);
  const start = descendants.findIndex(({ id }) => id === request.cursor) + 1;
  const page = descendants.slice(start, start + request.limit);
  const ids = page.map(({ id }) => id);
  const relations = new Map(
    page.map(({ id, generation }) => [id, getRelationKey(STEP_CODES.child.repeat(generation))]),
  );
  const rows = listPeopleByIds(context.database, ids).sort(
    (first, second) => ids.indexOf(first.id) - ids.indexOf(second.id),
  );
  const hasMore = start + request.limit < descendants.length;
  return { items: presentPeople(context, relations, rows), nextCursor: hasMore ? (ids.at(-1) ?? null) : null };
}

function addGrant(context: Context, journal: JournalOwner, personId: string, status: 'approved' | 'pending'): GrantRow {
  const grant: GrantRow = {
    id: randomUUID(),
    familyId: journal.familyId,
    ownerId: journal.ownerId,
    journalId: journal.id,
    timeCapsuleId: null,
    personId,
    status,
    reason: 'descendant',
    actorId: null,
    deciderId: status === 'approved' ? journal.ownerId : null,
    approvesAt: null,
  };
  insertGrant(context.database, { ...grant, createdAt: getTimestamp(context.clock) });
  return grant;
}

/**
 * Makes `readerIds`, or without them the current descendants, the first readers of `journal`. It skips an id that is no
 * longer in the family, because the owner may have confirmed the list offline.
 */
export function admitInitialReaders(context: Context, journal: JournalOwner, readerIds: string[] | undefined): void {
  const personIds =
    readerIds?.filter((id) => findPerson(context.database, id)?.familyId === journal.familyId) ??
    listDescendantRows(context, journal.ownerPersonId).map(({ id }) => id);
  for (const personId of personIds) addGrant(context, journal, personId, 'approved');
  reviewDescendants(context, journal.familyId);
}

/** One job for each journal, so that other requests run between them. */
export function reviewDescendants(context: Context, familyId: string): void {
  for (const journal of listDescendantJournals(context.database, familyId)) {
    context.jobs.enqueue(reviewJournalReadersJob, journal, { key: `journalReaders:${journal.id}` });
  }
}

/** A merge, or marking someone as living, can also make a new descendant. */
export function reviewPersonLineage(context: Context, personId: string): void {
  const person = findPerson(context.database, personId);
  if (person) reviewDescendants(context, person.familyId);
}

/** Requests a decision on each new descendant, and drops the requests of those who are no descendants any more. */
export function reviewJournalReaders(context: Context, journal: JournalOwner): void {
  const { database } = context;
  if (!listDescendantJournals(database, journal.familyId).some(({ id }) => id === journal.id)) return;
  const descendantIds = new Set(listDescendantRows(context, journal.ownerPersonId).map(({ id }) => id));
  const grants = listJournalGrants(database, journal.id);
  const obsoleteGrants = grants.filter(
    ({ status, reason, personId }) => status === 'pending' && reason === 'descendant' && !descendantIds.has(personId),
  );
  for (const { id } of obsoleteGrants.slice(0, MAX_ANNOUNCED_COUNT))
    announceChange(context, { type: 'accessGrant', id });
  for (const { id } of obsoleteGrants) deleteGrant(database, id);

  for (const { personId } of grants) descendantIds.delete(personId);
  const requests = [...descendantIds].map((personId) => addGrant(context, journal, personId, 'pending'));
  for (const grant of requests.slice(0, MAX_ANNOUNCED_COUNT)) {
    announceChange(context, { type: 'accessGrant', id: grant.id });
    notifyGrantViewers(context, grant, 'accessRequested');
  }
}
