import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { findPerson, markUnknownParent, type PersonRow } from '../../db/repositories/people.js';
import { hasRelationship, listParentIds } from '../../db/repositories/relationships.js';
import { ApiError } from '../../errors.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import type { RelativeInput } from '../../schemas/people.js';
import { deriveEdgeId, deriveUnknownParentId, listRelativeEdges } from '../../shared/relativeEdges.js';
import { requireFamilyPerson } from '../families/members.js';
import { createImpossibleLinkError, isAncestor } from './linkRules.js';
import { requireVisiblePerson } from './permissions.js';
import { createPerson } from './profiles.js';
import { createRelationship } from './relationships.js';

function isUnknownParent({ database }: Context, personId: string): boolean {
  return Boolean(findPerson(database, personId)?.isUnknownParent);
}

function validateSiblings({ database }: Context, person: PersonRow, sibling: PersonRow): void {
  if (person.id === sibling.id) {
    throw new ApiError(400, 'RELATIONSHIP_TO_SELF', `"${person.name}" cannot be their own sibling.`);
  }
  const siblingParentIds = listParentIds(database, sibling.id);
  if (listParentIds(database, person.id).some((id) => siblingParentIds.includes(id))) {
    throw new ApiError(409, 'RELATIONSHIP_EXISTS', `"${sibling.name}" is already a sibling of "${person.name}".`);
  }
  if (isAncestor(database, person.id, sibling.id) || isAncestor(database, sibling.id, person.id)) {
    throw createImpossibleLinkError(person.id, sibling.id);
  }
}

/**
 * Returns `chosenIds`, or by default the parents of `personId`, without those that were unlinked since. If `personId`
 * has no real parent, those of `siblingId` are shared. If all of `chosenIds` were merged away since, the default applies.
 */
function selectSharedParentIds(context: Context, personId: string, siblingId: string, chosenIds?: string[]): string[] {
  const ownIds = listParentIds(context.database, personId);
  const siblingIds = listParentIds(context.database, siblingId);
  if (siblingIds.length > 0 && ownIds.every((id) => isUnknownParent(context, id))) return siblingIds;
  if (chosenIds?.length && chosenIds.every((id) => !findPerson(context.database, id))) return ownIds;
  return chosenIds?.filter((id) => ownIds.includes(id) || siblingIds.includes(id)) ?? ownIds;
}

function createUnknownParent(context: Context, userId: string, familyId: string, id: string): string {
  const name = getUserTranslator(context.database, userId)('people.unknownParentName');
  createPerson(context, userId, familyId, { name, kind: 'placeholder' }, id);
  markUnknownParent(context.database, id);
  return id;
}

/** Adds a new or an existing person as a relative, with the relationships that go with it, and returns their id. */
export function addRelative(
  context: Context,
  userId: string,
  personId: string,
  { relative: relativeInput, keepsUnknownParent, ...links }: RelativeInput,
  createdId: string = randomUUID(),
): string {
  return context.database.transaction(() => {
    const { person } = requireVisiblePerson(context, userId, personId);
    const { familyId } = person;
    const relativeId =
      'personId' in relativeInput
        ? relativeInput.personId
        : createPerson(context, userId, familyId, relativeInput, createdId);
    const relative = requireFamilyPerson(context, familyId, relativeId);

    const isSibling = links.relation === 'sibling';
    if (isSibling) {
      validateSiblings(context, person, relative);
      const sharedIds = selectSharedParentIds(context, personId, relativeId, links.parentPersonIds);
      links.parentPersonIds =
        sharedIds.length > 0
          ? sharedIds
          : [createUnknownParent(context, userId, familyId, deriveUnknownParentId(createdId))];
    }
    // The new parent replaces an unknown one, and so is not its partner.
    if (links.partnerPersonId && isUnknownParent(context, links.partnerPersonId)) links.partnerPersonId = undefined;

    for (const [index, edge] of listRelativeEdges(personId, relativeId, links).entries()) {
      const isRequired = index === 0 && !isSibling;
      if (isRequired || !hasRelationship(context.database, edge)) {
        createRelationship(context, userId, familyId, { ...edge, keepsUnknownParent }, deriveEdgeId(createdId, edge));
      }
    }
    return relativeId;
  });
}
