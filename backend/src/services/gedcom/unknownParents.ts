import { randomUUID } from 'node:crypto';
import { groupBy } from '../../collections.js';
import type { RelationshipRow } from '../../db/repositories/relationships.js';
import { createParentEdge } from '../../shared/relativeEdges.js';
import type { TreeRows } from '../people/treeJson.js';

export interface ParentReplacement {
  unknownParentId: string;
  parentId: string;
}

interface ReplacementPlan {
  replacements: ParentReplacement[];
  /** Give a sibling whom the file lacks the same parents as the sibling whom it has. */
  siblingEdges: RelationshipRow[];
}

function indexParentEdges(
  edges: RelationshipRow[],
): Record<'listParentIds' | 'listChildIds', (id: string) => string[]> {
  const parentEdges = edges.filter(({ type }) => type === 'parent');
  const edgesByChild = groupBy(parentEdges, (edge) => edge.toPersonId);
  const edgesByParent = groupBy(parentEdges, (edge) => edge.fromPersonId);
  return {
    listParentIds: (id) => edgesByChild.get(id)?.map((edge) => edge.fromPersonId) ?? [],
    listChildIds: (id) => edgesByParent.get(id)?.map((edge) => edge.toPersonId) ?? [],
  };
}

/**
 * An unknown parent is replaced by a parent whom `fileEdges` give to each of its children that is in the file,
 * and whom none of its children had before.
 */
export function planParentReplacements(tree: TreeRows, fileEdges: RelationshipRow[]): ReplacementPlan {
  const inTree = indexParentEdges(tree.relationships);
  const inFile = indexParentEdges(fileEdges);
  const isInFile = (id: string): boolean => inFile.listParentIds(id).length + inFile.listChildIds(id).length > 0;
  const plan: ReplacementPlan = { replacements: [], siblingEdges: [] };
  for (const { id: unknownParentId } of tree.people.filter((person) => person.isUnknownParent)) {
    // The file has this unknown parent too, as an export of the tree does.
    if (isInFile(unknownParentId)) continue;
    const childIds = inTree.listChildIds(unknownParentId);
    const knownIds = childIds.flatMap(inTree.listParentIds);
    const [firstIds = [], ...otherLists] = childIds.filter(isInFile).map(inFile.listParentIds);
    const sharedIds = firstIds.filter((id) => !knownIds.includes(id) && otherLists.every((ids) => ids.includes(id)));
    const [parentId, ...otherParentIds] = sharedIds;
    if (!parentId) continue;

    plan.replacements.push({ unknownParentId, parentId });
    const siblingIds = childIds.filter((id) => !isInFile(id) && inTree.listParentIds(id).length === 1);
    const edges = otherParentIds.flatMap((id) => siblingIds.map((siblingId) => createParentEdge(id, siblingId)));
    plan.siblingEdges.push(...edges.map((edge) => ({ ...edge, id: randomUUID(), coupleStatus: null })));
  }
  return plan;
}
