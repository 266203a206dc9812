import type { Context } from '../../context.js';
import { replaceAttachments } from '../../db/repositories/media.js';
import { updatePersonDetails, type PersonRow } from '../../db/repositories/people.js';
import { ApiError, createInvalidInputError } from '../../errors.js';
import { detailFieldSchema, type MergedDetails, type MergeInput, type MergePreview } from '../../schemas/merges.js';
import { guardHandover } from '../accessGrants/handover.js';
import { personChanged } from '../families/events.js';
import { requireFamilyPerson } from '../families/members.js';
import { loadMedia } from '../media/attachments.js';
import { announceChange } from '../writes/announceChange.js';
import { isAncestor, rejectImpossibleLinks } from './linkRules.js';
import { moveContent } from './mergeContent.js';
import { mergeDetails, selectNewDetails } from './mergeDetails.js';
import { canEditPerson, getHolderId, requireEditablePerson, requireVisiblePerson } from './permissions.js';
import { offerDetails } from './profileOffers.js';
import { getProfile } from './profiles.js';

interface MergePair {
  kept: PersonRow;
  duplicate: PersonRow;
}

/** The person with the higher rank is kept: an account holder, a managed profile, a placeholder, an unknown parent. */
function rankPerson(person: PersonRow): number {
  if (getHolderId(person) !== null) return 3;
  if (person.kind !== 'placeholder') return 2;
  return person.isUnknownParent ? 0 : 1;
}

/** A pet merges only with a pet, and a memorial with no profile of someone living. */
function areAlike({ kept, duplicate }: MergePair): boolean {
  if (kept.kind === 'pet' || duplicate.kind === 'pet') return kept.kind === duplicate.kind;
  return duplicate.kind === 'placeholder' || (kept.kind === 'memorial') === (duplicate.kind === 'memorial');
}

function requireMergePair(context: Context, userId: string, personId: string, otherId: string): MergePair {
  const { person } = requireVisiblePerson(context, userId, personId);
  const other = requireFamilyPerson(context, person.familyId, otherId);
  const [kept, duplicate] = rankPerson(other) > rankPerson(person) ? [other, person] : [person, other];
  const names = `"${kept.name}" and "${duplicate.name}"`;
  if (kept.id === duplicate.id) throw createInvalidInputError(`duplicatePersonId "${kept.id}" is the same person.`);
  if (getHolderId(duplicate) !== null) throw new ApiError(409, 'MERGE_TWO_ACCOUNTS', `${names} both have an account.`);
  if (!areAlike({ kept, duplicate })) {
    throw new ApiError(409, 'MERGE_UNLIKE_KINDS', `${names} have the kinds "${kept.kind}" and "${duplicate.kind}".`);
  }
  requireEditablePerson(context, userId, duplicate.id);
  // The duplicate's guardians become the kept profile's.
  if (duplicate.kind !== 'placeholder' && kept.kind !== 'member') requireEditablePerson(context, userId, kept.id);
  if (isAncestor(context.database, kept.id, duplicate.id) || isAncestor(context.database, duplicate.id, kept.id)) {
    throw new ApiError(409, 'RELATIONSHIP_CYCLE', `One of ${names} is an ancestor of the other.`);
  }
  return { kept, duplicate };
}

/** A merge never marks a living profile as deceased. */
function canTakeDeath(kept: PersonRow): boolean {
  return getHolderId(kept) === null && (kept.kind === 'placeholder' || Boolean(kept.isDeceased));
}

/** The details of both, without those of the duplicate that `kept` cannot take. */
function loadDetails(context: Context, { kept, duplicate }: MergePair): [MergedDetails, MergedDetails] {
  const addPhoto = (person: PersonRow): MergedDetails => ({
    ...person,
    photo: loadMedia(context, { type: 'person', id: person.id })[0] ?? null,
  });
  const name = duplicate.isUnknownParent ? kept.name : duplicate.name;
  const deathDate = canTakeDeath(kept) ? duplicate.deathDate : null;
  return [addPhoto(kept), addPhoto({ ...duplicate, name, deathDate })];
}

function applyDetails(
  { database }: Context,
  { kept, duplicate }: MergePair,
  { photo, ...details }: MergedDetails,
): void {
  const isDeceased = kept.isDeceased || (canTakeDeath(kept) ? duplicate.isDeceased : 0);
  updatePersonDetails(database, { ...kept, ...details, isDeceased });
  if (photo) replaceAttachments(database, { type: 'person', id: kept.id }, [photo.id]);
}

export function previewMerge(
  context: Context,
  userId: string,
  personId: string,
  duplicatePersonId: string,
): MergePreview {
  const pair = requireMergePair(context, userId, personId, duplicatePersonId);
  return {
    kept: getProfile(context, userId, pair.kept.id),
    duplicate: getProfile(context, userId, pair.duplicate.id),
    merged: canEditPerson(context, userId, pair.kept) ? mergeDetails(...loadDetails(context, pair)) : null,
    fields: detailFieldSchema.options.filter((field) => field !== 'deathDate' || canTakeDeath(pair.kept)),
  };
}

/** Merges `personId` and `duplicatePersonId`, and returns the id of the row that is kept. */
export function mergePeople(
  context: Context,
  userId: string,
  personId: string,
  { duplicatePersonId, sources }: MergeInput,
): string {
  const { database } = context;
  return database.transaction(() => {
    const pair = requireMergePair(context, userId, personId, duplicatePersonId);
    const { kept, duplicate } = pair;
    const details = loadDetails(context, pair);
    if (canEditPerson(context, userId, kept)) applyDetails(context, pair, mergeDetails(...details, sources));
    else offerDetails(context, kept, selectNewDetails(...details));

    guardHandover(context, { actorId: userId, personId: duplicate.id, reason: 'merge' });
    // A kept placeholder gains the duplicate's invites, and a kept profile gains its guardians.
    const changesHands = kept.kind === 'placeholder' || (kept.kind !== 'member' && duplicate.kind !== 'placeholder');
    if (changesHands) guardHandover(context, { actorId: userId, personId: kept.id, reason: 'merge' });
    announceChange(context, { type: 'person', id: duplicate.id });
    rejectImpossibleLinks(database, [kept.id, duplicate.id], () => moveContent(database, kept, duplicate.id));
    context.jobs.raise(personChanged, { personId: kept.id });
    return kept.id;
  });
}
