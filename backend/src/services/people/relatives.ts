import type { Context } from '../../context.js';
import type { PersonRow } from '../../db/repositories/people.js';
import { hasRelationship, listParentIds } from '../../db/repositories/relationships.js';
import { ApiError } from '../../errors.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import type { RelationshipInput, RelativeInput } from '../../schemas/people.js';
import { requireFamilyPerson } from '../families/members.js';
import { requireVisiblePerson } from './permissions.js';
import { createPerson } from './profiles.js';
import { createRelationship } from './relationships.js';

function createParentEdge(parentId: string, childId: string): RelationshipInput {
  return { type: 'parent', fromPersonId: parentId, toPersonId: childId };
}

/** Returns the parent ids from the input, else those of `person`, else those of `sibling`, else a new placeholder's. */
function resolveSharedParentIds(
  context: Context,
  userId: string,
  [person, sibling]: [PersonRow, PersonRow],
  chosenIds: string[] | undefined,
): string[] {
  if (person.id === sibling.id) {
    throw new ApiError(400, 'RELATIONSHIP_TO_SELF', `"${person.name}" cannot be their own sibling.`);
  }
  const ownParentIds = listParentIds(context.database, person.id);
  const siblingParentIds = listParentIds(context.database, sibling.id);
  if (ownParentIds.some((id) => siblingParentIds.includes(id))) {
    throw new ApiError(409, 'RELATIONSHIP_EXISTS', `"${sibling.name}" is already a sibling of "${person.name}".`);
  }
  const knownIds = chosenIds ?? (ownParentIds.length > 0 ? ownParentIds : siblingParentIds);
  if (knownIds.length > 0) return knownIds;
  const t = getUserTranslator(context.database, userId);
  return [createPerson(context, userId, person.familyId, { name: t('people.unknownParentName'), kind: 'placeholder' })];
}

/** Adds a new or an existing person as a relative, with the relationships that go with it, and returns their id. */
export function addRelative(context: Context, userId: string, personId: string, input: RelativeInput): string {
  return context.database.transaction(() => {
    const { person } = requireVisiblePerson(context, userId, personId);
    const { familyId } = person;
    const relativeId =
      'personId' in input.relative ? input.relative.personId : createPerson(context, userId, familyId, input.relative);
    const relative = requireFamilyPerson(context, familyId, relativeId);

    const addEdge = (edge: RelationshipInput): void => void createRelationship(context, userId, familyId, edge);
    const addEdgeIfMissing = (edge: RelationshipInput): void => {
      if (!hasRelationship(context.database, edge)) addEdge(edge);
    };
    const createPartnerEdge = (partnerId: string): RelationshipInput => ({
      type: 'partner',
      fromPersonId: partnerId,
      toPersonId: relativeId,
      coupleStatus: input.coupleStatus,
    });

    switch (input.relation) {
      case 'partner':
        addEdge(createPartnerEdge(personId));
        break;
      case 'parent':
        addEdge(createParentEdge(relativeId, personId));
        if (input.partnerPersonId) addEdgeIfMissing(createPartnerEdge(input.partnerPersonId));
        break;
      case 'child':
        addEdge(createParentEdge(personId, relativeId));
        input.parentPersonIds?.forEach((parentId) => addEdgeIfMissing(createParentEdge(parentId, relativeId)));
        break;
      case 'sibling':
        for (const parentId of resolveSharedParentIds(context, userId, [person, relative], input.parentPersonIds)) {
          addEdgeIfMissing(createParentEdge(parentId, personId));
          addEdgeIfMissing(createParentEdge(parentId, relativeId));
        }
    }
    return relativeId;
  });
}
