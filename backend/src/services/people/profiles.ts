import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { listHiddenUserIds } from '../../db/repositories/blocks.js';
import { markRecordsEdited } from '../../db/repositories/gedcomUndo.js';
import { deleteGuardiansOf, insertGuardian, listGuardianIds } from '../../db/repositories/guardians.js';
import {
  countPeople,
  deletePeople,
  insertPerson,
  updatePersonAdder,
  updatePersonDetails,
  type PersonDetails,
  type PersonRow,
} from '../../db/repositories/people.js';
import { hasSignedCards, listPeopleWithContent } from '../../db/repositories/personReferences.js';
import { listVisibleOffers } from '../../db/repositories/profileOffers.js';
import { listAdjacentRelationships } from '../../db/repositories/relationships.js';
import { ApiError, createForbiddenError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { PersonChanges, PersonInput, Profile, ProfileOffer } from '../../schemas/people.js';
import { followEdge } from '../../shared/relationSearch.js';
import { guardHandover } from '../accessGrants/handover.js';
import { personChanged } from '../families/events.js';
import { assertGuardianIsNotProvisional } from '../families/guardianships.js';
import { requireMember } from '../families/members.js';
import { validateLifeDates } from '../lifeDates.js';
import { attachPhoto, loadMedia } from '../media/attachments.js';
import { announceChange } from '../writes/announceChange.js';
import { mergeText } from '../writes/mergeText.js';
import { getDeathReport } from './deathReports.js';
import { loadPeople } from './directory.js';
import { canEditPerson, getHolderId, requireEditablePerson, requireVisiblePerson } from './permissions.js';
import { loadRelationChain } from './relations.js';
import { notifyPersonRemoval } from './removalNotices.js';

function listOffers(context: Context, viewerId: string, personId: string): ProfileOffer[] {
  return listVisibleOffers(context.database, { viewerId, personId, rowLimit: LIMITS.pageSize }).map((offer) => ({
    ...offer,
    photo: loadMedia(context, { type: 'profileOffer', id: offer.id })[0] ?? null,
  }));
}

export function getProfile(context: Context, userId: string, personId: string): Profile {
  const { person, member } = requireVisiblePerson(context, userId, personId);
  const chain = loadRelationChain(context.database, member.personId, personId) ?? [];
  const relatives = listAdjacentRelationships(context.database, [personId]).map((relationship) => ({
    ...followEdge(relationship, personId),
    relationship,
  }));
  const getPerson = loadPeople(context, member, [personId, ...[...chain, ...relatives].map((link) => link.personId)]);
  const canEdit = canEditPerson(context, userId, person);
  const isHolderHidden = listHiddenUserIds(context.database, userId).includes(getHolderId(person) ?? '');
  return {
    ...getPerson(personId),
    bio: canEdit || !isHolderHidden ? person.bio : '',
    isPetCardEnabled: Boolean(person.isPetCardEnabled),
    hasAccount: getHolderId(person) !== null,
    canEdit,
    offers: listOffers(context, userId, personId),
    deathReport: getDeathReport(context, userId, person),
    relationChain: chain.map((link) => ({ step: link.step, person: getPerson(link.personId) })),
    relatives: relatives.map(({ personId: id, ...relative }) => ({ ...relative, person: getPerson(id) })),
  };
}

export function requireTreeCapacity(context: Context, familyId: string, newPersonCount: number): void {
  const personCount = countPeople(context.database, familyId) + newPersonCount;
  if (personCount > LIMITS.treePersonCount) {
    const message = `A tree of ${personCount} people exceeds the limit of ${LIMITS.treePersonCount}.`;
    throw new ApiError(400, 'LIMIT_EXCEEDED', message);
  }
}

/**
 * Applies `changes` with these invariants: kind 'memorial' and a `deathDate` each imply `isDeceased`, and a deceased
 * 'child' becomes a 'memorial'.
 */
function applyChanges(person: PersonRow, changes: PersonChanges): PersonDetails {
  const { kind, isDeceased, isPetCardEnabled, ...details } = { ...person, ...changes };
  const deathDate = changes.isDeceased === false ? (changes.deathDate ?? null) : details.deathDate;
  const hasDied = kind === 'memorial' || deathDate !== null || Boolean(isDeceased);
  return {
    ...details,
    kind: hasDied && (kind === 'child' || kind === 'member') ? 'memorial' : kind,
    bio: mergeText({
      field: 'bio',
      maxLength: LIMITS.bioLength,
      current: person.bio,
      edited: changes.bio,
      base: changes.base?.bio,
    }),
    deathDate,
    isDeceased: Number(hasDied),
    isPetCardEnabled: Number(isPetCardEnabled),
  };
}

function validateChanges({ database, clock }: Context, person: PersonRow, details: PersonDetails): void {
  const isDeathChanged = details.kind !== person.kind || (person.deathDate !== null && details.deathDate === null);
  if (getHolderId(person) !== null && isDeathChanged) {
    throw createForbiddenError(`Person "${person.id}" has an account; only a death report sets or clears its death.`);
  }
  // A placeholder has no guardians, and a guardian removes only themselves.
  if (details.kind === 'placeholder' && listGuardianIds(database, person.id).length > 1) {
    throw new ApiError(409, 'HAS_OTHER_GUARDIANS', `Person "${person.id}" has guardians other than the caller.`);
  }
  // A placeholder's cards are hidden.
  if (details.kind === 'placeholder' && person.kind !== 'placeholder' && hasSignedCards(database, person.id)) {
    throw new ApiError(
      409,
      'PROFILE_HAS_CARDS',
      `Person "${person.id}" has signed cards, so kind cannot be "placeholder".`,
    );
  }
  validateLifeDates(clock, details.birthDate, details.deathDate);
}

export function updatePerson(context: Context, userId: string, personId: string, changes: PersonChanges): void {
  const { database } = context;
  database.transaction(() => {
    const { person } = requireEditablePerson(context, userId, personId);
    const details = applyChanges(person, changes);
    validateChanges(context, person, details);

    if (details.kind === 'placeholder') {
      assertGuardianIsNotProvisional(context, { personId, userId });
      deleteGuardiansOf(database, personId);
    } else if (details.kind !== 'member' && listGuardianIds(database, personId).length === 0) {
      guardHandover(context, { actorId: userId, personId, reason: 'guardianship' });
      insertGuardian(database, { personId, userId });
    }
    updatePersonDetails(database, details);
    markRecordsEdited(database, personId);
    attachPhoto(context, userId, { type: 'person', id: personId }, changes.photoId);
    context.jobs.raise(personChanged, { personId });
  });
}

/** Returns the new person's id. The caller becomes the guardian of a child, a pet or a memorial. */
export function createPerson(
  context: Context,
  userId: string,
  familyId: string,
  input: PersonInput,
  id: string = randomUUID(),
): string {
  return context.database.transaction(() => {
    requireMember(context, userId, familyId);
    requireTreeCapacity(context, familyId, 1);
    insertPerson(context.database, {
      id,
      familyId,
      userId: null,
      kind: input.kind,
      name: input.name,
      birthDate: null,
      deathDate: null,
      isDeceased: 0,
      isAdmin: 0,
      createdAt: getTimestamp(context.clock),
    });
    updatePersonAdder(context.database, { id, userId });
    updatePerson(context, userId, id, input);
    return id;
  });
}

export function deletePerson(context: Context, userId: string, personId: string): void {
  const { person, member } = requireEditablePerson(context, userId, personId);
  if (getHolderId(person) !== null) throw createForbiddenError(`Person "${personId}" has an account.`);
  assertGuardianIsNotProvisional(context, { personId, userId });
  if (listPeopleWithContent(context.database, [personId]).size > 0) {
    throw new ApiError(409, 'PERSON_HAS_CONTENT', `Person "${personId}" has content that deleting would remove.`);
  }
  context.database.transaction(() => {
    notifyPersonRemoval(context, member, person);
    announceChange(context, { type: 'person', id: personId });
    deletePeople(context.database, [personId]);
  });
}
