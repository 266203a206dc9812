import { deriveResourceId } from './ids.js';
import type { Edge } from './relationSearch.js';

export interface RelativeLinks {
  relation: 'parent' | 'child' | 'partner' | 'sibling';
  coupleStatus?: Edge['coupleStatus'];
  parentPersonIds?: string[];
  childPersonIds?: string[];
  partnerPersonId?: string;
}

export function createParentEdge(parentId: string, childId: string): Edge {
  return { type: 'parent', fromPersonId: parentId, toPersonId: childId };
}

/** The edges that make `relativeId` the `relation` of `personId`. Except for a sibling, the first joins the two. */
export function listRelativeEdges(personId: string, relativeId: string, links: RelativeLinks): Edge[] {
  const { relation, coupleStatus, parentPersonIds = [], childPersonIds = [], partnerPersonId } = links;
  const createPartnerEdge = (partnerId: string): Edge => ({
    type: 'partner',
    fromPersonId: partnerId,
    toPersonId: relativeId,
    coupleStatus: coupleStatus ?? 'partnered',
  });
  const childEdges = childPersonIds.map((childId) => createParentEdge(relativeId, childId));
  switch (relation) {
    case 'partner':
      return [createPartnerEdge(personId), ...childEdges];
    case 'parent':
      return [
        createParentEdge(relativeId, personId),
        ...childEdges,
        ...(partnerPersonId ? [createPartnerEdge(partnerPersonId)] : []),
      ];
    case 'child':
      return [personId, ...parentPersonIds].map((parentId) => createParentEdge(parentId, relativeId));
    case 'sibling':
      return parentPersonIds.flatMap((id) => [createParentEdge(id, personId), createParentEdge(id, relativeId)]);
  }
}

/** The id of an edge that the `addRelative` write with this `createdId` makes. */
export function deriveEdgeId(createdId: string, { type, fromPersonId, toPersonId }: Edge): string {
  return deriveResourceId(createdId, `${type} ${fromPersonId} ${toPersonId}`);
}

export function deriveUnknownParentId(createdId: string): string {
  return deriveResourceId(createdId, 'unknownParent');
}
