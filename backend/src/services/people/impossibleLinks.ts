interface Link<Id> {
  type: 'parent' | 'partner';
  fromPersonId: Id;
  toPersonId: Id;
}

type ParentLookup<Id> = (personId: Id) => Id[];

/** Five generations with two parents each. */
const NEAR_ANCESTOR_COUNT = 62;

function isNearAncestor<Id>(ancestorId: Id, personId: Id, listParentIds: ParentLookup<Id>): boolean {
  // Set iteration visits entries added during the loop, so `ancestorIds` is also the search queue.
  const ancestorIds = new Set(listParentIds(personId));
  for (const id of ancestorIds) {
    if (ancestorIds.size >= NEAR_ANCESTOR_COUNT) break;
    for (const parentId of listParentIds(id)) ancestorIds.add(parentId);
  }
  return ancestorIds.has(ancestorId);
}

/** True if the link joins two siblings, or makes partners of an ancestor and their descendant. */
export function isImpossibleLink<Id>(link: Link<Id>, listParentIds: ParentLookup<Id>): boolean {
  const { type, fromPersonId: first, toPersonId: second } = link;
  const firstParentIds = new Set(listParentIds(first));
  if (listParentIds(second).some((id) => firstParentIds.has(id))) return true;
  return (
    type === 'partner' && (isNearAncestor(first, second, listParentIds) || isNearAncestor(second, first, listParentIds))
  );
}
