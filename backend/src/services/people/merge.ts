import type { Context } from '../../context.js';
import { deleteSupersededGrants } from '../../db/repositories/accessGrants.js';
import { markRecordsMatched } from '../../db/repositories/gedcomImports.js';
import { deleteGuardiansOf } from '../../db/repositories/guardians.js';
import {
  deleteRedundantPartnerEdges,
  deleteUnsignedCards,
  movePhotoIfMissing,
  moveSectionsToKeptChapters,
  moveUndeliveredCardEntries,
  returnChaptersToDraft,
  revokeHandoverInvites,
} from '../../db/repositories/merges.js';
import { deletePeople, updatePersonDetails, type PersonRow } from '../../db/repositories/people.js';
import { listPeopleWithContent, movePersonReferences } from '../../db/repositories/personReferences.js';
import { listDescendantIds } from '../../db/repositories/relationships.js';
import { ApiError, createInvalidInputError } from '../../errors.js';
import { guardHandover } from '../accessGrants/handover.js';
import { personChanged } from '../families/events.js';
import { requireFamilyPerson } from '../families/members.js';
import { canEditPerson, getHolderId, requireEditablePerson, requireVisiblePerson } from './permissions.js';

/**
 * `mergePeople` keeps the person with the higher rank: an account holder, then a managed profile, then a placeholder.
 */
function rankPerson(person: PersonRow): number {
  if (getHolderId(person) !== null) return 2;
  return person.kind === 'placeholder' ? 0 : 1;
}

function validateMerge(context: Context, userId: string, kept: PersonRow, duplicate: PersonRow): void {
  const names = `"${kept.name}" and "${duplicate.name}"`;
  if (kept.id === duplicate.id) throw createInvalidInputError(`duplicatePersonId "${kept.id}" is the same person.`);
  if (getHolderId(duplicate) !== null) throw new ApiError(409, 'MERGE_TWO_ACCOUNTS', `${names} both have an account.`);
  if (duplicate.kind !== 'placeholder' && (kept.kind === 'pet') !== (duplicate.kind === 'pet')) {
    throw createInvalidInputError(`Only one of ${names} is a pet.`);
  }
  requireEditablePerson(context, userId, duplicate.id);
  // The duplicate's guardians become the kept profile's.
  if (duplicate.kind !== 'placeholder' && kept.kind !== 'member') requireEditablePerson(context, userId, kept.id);

  const isAncestor = (first: PersonRow, second: PersonRow): boolean =>
    listDescendantIds(context.database, first.id).includes(second.id);
  if (isAncestor(kept, duplicate) || isAncestor(duplicate, kept)) {
    throw new ApiError(409, 'RELATIONSHIP_CYCLE', `One of ${names} is an ancestor of the other.`);
  }
}

/** Copies from `duplicate` only the fields that `kept` lacks, and never marks a living profile as deceased. */
function fillMissingDetails({ database }: Context, kept: PersonRow, duplicate: PersonRow): void {
  const takesDeath = getHolderId(kept) === null && (kept.kind === 'placeholder' || Boolean(kept.isDeceased));
  updatePersonDetails(database, {
    ...kept,
    bio: kept.bio || duplicate.bio,
    birthDate: kept.birthDate ?? duplicate.birthDate,
    deathDate: takesDeath ? (kept.deathDate ?? duplicate.deathDate) : kept.deathDate,
    isDeceased: takesDeath ? kept.isDeceased || duplicate.isDeceased : kept.isDeceased,
  });
  movePhotoIfMissing(database, { keptId: kept.id, duplicateId: duplicate.id });
}

function moveContent({ database }: Context, kept: PersonRow, duplicateId: string): void {
  const pair = { keptId: kept.id, duplicateId };
  deleteSupersededGrants(database, pair);
  deleteRedundantPartnerEdges(database, pair);
  moveUndeliveredCardEntries(database, pair);
  deleteUnsignedCards(database, duplicateId);
  returnChaptersToDraft(database, duplicateId);
  moveSectionsToKeptChapters(database, pair);
  if (kept.kind !== 'placeholder') revokeHandoverInvites(database, duplicateId);
  if (kept.kind === 'member') deleteGuardiansOf(database, duplicateId);

  movePersonReferences(database, pair);
  markRecordsMatched(database, kept.id);
  if (listPeopleWithContent(database, [duplicateId]).size > 0) {
    throw new ApiError(409, 'MERGE_CONFLICT', `Person "${duplicateId}" has content that "${kept.id}" also has.`);
  }
  deletePeople(database, [duplicateId]);
}

/** Merges `personId` and `duplicatePersonId`, and returns the id of the row that is kept. */
export function mergePeople(context: Context, userId: string, personId: string, duplicatePersonId: string): string {
  return context.database.transaction(() => {
    const { person } = requireVisiblePerson(context, userId, personId);
    const other = requireFamilyPerson(context, person.familyId, duplicatePersonId);
    const [kept, duplicate] = rankPerson(other) > rankPerson(person) ? [other, person] : [person, other];
    validateMerge(context, userId, kept, duplicate);

    if (canEditPerson(context, userId, kept)) fillMissingDetails(context, kept, duplicate);
    guardHandover(context, { actorId: userId, personId: duplicate.id, reason: 'merge' });
    // A kept placeholder gains the duplicate's invites, and a kept profile gains its guardians.
    const changesHands = kept.kind === 'placeholder' || (kept.kind !== 'member' && duplicate.kind !== 'placeholder');
    if (changesHands) guardHandover(context, { actorId: userId, personId: kept.id, reason: 'merge' });
    moveContent(context, kept, duplicate.id);
    context.jobs.raise(personChanged, { personId: kept.id });
    return kept.id;
  });
}
