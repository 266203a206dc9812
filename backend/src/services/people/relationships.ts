import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findMember } from '../../db/repositories/families.js';
import { detachFromImports } from '../../db/repositories/gedcomUndo.js';
import { hasPendingHandover } from '../../db/repositories/invites.js';
import { listPeopleByIds } from '../../db/repositories/people.js';
import {
  countLinks,
  deleteRelationshipRow,
  findRelationship,
  hasRelationship,
  insertRelationship,
  listChildIds,
  listParentIds,
  updateCoupleStatus,
  type RelationshipRow,
} from '../../db/repositories/relationships.js';
import { ApiError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import type { CoupleStatus, RelationshipInput } from '../../schemas/people.js';
import { requireFamilyPerson, requireMember } from '../families/members.js';
import { announceChange } from '../writes/announceChange.js';
import { lineageChanged } from './events.js';
import { assertLinkCountWithinLimit, isAncestor, rejectImpossibleLinks } from './linkRules.js';
import { mergePeople } from './merge.js';

function announceRelationshipChange(context: Context, { fromPersonId, toPersonId }: RelationshipRow): void {
  for (const id of [fromPersonId, toPersonId]) announceChange(context, { type: 'person', id });
}

function validateRelationship(context: Context, familyId: string, input: RelationshipInput): void {
  const from = requireFamilyPerson(context, familyId, input.fromPersonId);
  const to = requireFamilyPerson(context, familyId, input.toPersonId);
  if (from.id === to.id) {
    throw new ApiError(400, 'RELATIONSHIP_TO_SELF', `"${from.name}" cannot be their own ${input.type}.`);
  }
  if (hasRelationship(context.database, input)) {
    throw new ApiError(409, 'RELATIONSHIP_EXISTS', `"${from.name}" is already a ${input.type} of "${to.name}".`);
  }
  if (input.type === 'parent' && isAncestor(context.database, to.id, from.id)) {
    throw new ApiError(409, 'RELATIONSHIP_CYCLE', `"${to.name}" is an ancestor of "${from.name}", so not their child.`);
  }
  for (const { id } of [from, to]) assertLinkCountWithinLimit(id, countLinks(context.database, id) + 1);
}

/** The unknown parent of `childId` that `parentId` can be: one that shares no child with `parentId`. */
function findReplacedParentId({ database }: Context, parentId: string, childId: string): string | undefined {
  const ownChildIds = new Set(listChildIds(database, parentId));
  return listPeopleByIds(database, listParentIds(database, childId)).find(
    ({ id, isUnknownParent }) =>
      isUnknownParent &&
      !hasPendingHandover(database, id) &&
      !listChildIds(database, id).some((each) => ownChildIds.has(each)),
  )?.id;
}

/** A new parent replaces the child's unknown parent, also for its other children, unless `keepsUnknownParent`. */
export function createRelationship(
  context: Context,
  userId: string,
  familyId: string,
  { keepsUnknownParent, ...input }: RelationshipInput & { keepsUnknownParent?: boolean },
  id: string = randomUUID(),
): RelationshipRow {
  return context.database.transaction(() => {
    requireMember(context, userId, familyId);
    validateRelationship(context, familyId, input);
    const { type, fromPersonId, toPersonId } = input;
    const coupleStatus = type === 'partner' ? (input.coupleStatus ?? 'partnered') : null;
    const relationship = { id, type, fromPersonId, toPersonId, coupleStatus };
    const createdAt = getTimestamp(context.clock);
    const replacedId =
      type === 'parent' && !keepsUnknownParent ? findReplacedParentId(context, fromPersonId, toPersonId) : undefined;
    rejectImpossibleLinks(context.database, [toPersonId], () =>
      insertRelationship(context.database, { ...relationship, familyId, createdBy: userId, createdAt }),
    );
    if (replacedId) mergePeople(context, userId, fromPersonId, { duplicatePersonId: replacedId });
    if (type === 'parent') context.jobs.raise(lineageChanged, { familyId });
    announceRelationshipChange(context, relationship);
    return relationship;
  });
}

export function requireRelationship(
  { database }: Context,
  userId: string,
  id: string,
): RelationshipRow & { familyId: string } {
  const relationship = findRelationship(database, id);
  if (!relationship || !findMember(database, { userId, familyId: relationship.familyId })) {
    throw createNotFoundError('relationship', id);
  }
  return relationship;
}

export function updateRelationship(
  context: Context,
  userId: string,
  id: string,
  coupleStatus: CoupleStatus,
): RelationshipRow {
  const relationship = requireRelationship(context, userId, id);
  if (relationship.type !== 'partner') {
    throw createInvalidInputError(`Relationship "${id}" has type "parent", which has no coupleStatus.`);
  }
  updateCoupleStatus(context.database, { id, coupleStatus });
  detachFromImports(context.database, [relationship]);
  announceRelationshipChange(context, relationship);
  return { ...relationship, coupleStatus };
}

export function deleteRelationship(context: Context, userId: string, id: string): void {
  const relationship = requireRelationship(context, userId, id);
  deleteRelationshipRow(context.database, id);
  if (relationship.type === 'parent') context.jobs.raise(lineageChanged, { familyId: relationship.familyId });
  announceRelationshipChange(context, relationship);
}
