import type { TreeData } from './graph';

/** Each value is also the id of its placeholder person. */
const SUGGESTED_RELATIONS = ['parent', 'partner', 'child'] as const;

export type SuggestedRelation = (typeof SUGGESTED_RELATIONS)[number];

export function isSuggestedRelation(personId: string): personId is SuggestedRelation {
  return SUGGESTED_RELATIONS.some((relation) => relation === personId);
}

/**
 * Adds a placeholder parent, partner and child if `focusId` has no relationships, so that the layout reserves their
 * cards.
 */
export function addSuggestedRelatives(tree: TreeData, focusId: string): TreeData {
  const isLinked = tree.relationships.some((link) => link.fromPersonId === focusId || link.toPersonId === focusId);
  if (isLinked || tree.people.find(({ id }) => id === focusId)?.kind === 'pet') return tree;
  const standIns = SUGGESTED_RELATIONS.map((id) => ({
    id,
    kind: 'placeholder' as const,
    userId: null,
    guardianIds: [],
    birthDate: null,
  }));
  return {
    people: [...tree.people, ...standIns],
    relationships: [
      ...tree.relationships,
      { type: 'parent', fromPersonId: 'parent', toPersonId: focusId, coupleStatus: null },
      { type: 'partner', fromPersonId: focusId, toPersonId: 'partner', coupleStatus: 'partnered' },
      { type: 'parent', fromPersonId: focusId, toPersonId: 'child', coupleStatus: null },
    ],
  };
}
