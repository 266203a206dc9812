import type { Database } from '../../db/database.js';
import { listAdjacentRelationships } from '../../db/repositories/relationships.js';
import { LIMITS } from '../../limits.js';
import { findRelationChain, inferRelations, type ChainLink, type EdgeSource } from '../../shared/relationSearch.js';

/** Reads `LIMITS.relationSearchLinkCount` edges in all, and then none. */
function createBoundedSource(database: Database): { listEdges: EdgeSource; isExhausted(): boolean } {
  let remainingCount: number = LIMITS.relationSearchLinkCount;
  return {
    listEdges(personIds) {
      const edges = remainingCount > 0 ? listAdjacentRelationships(database, personIds, remainingCount) : [];
      remainingCount -= edges.length;
      return edges;
    },
    isExhausted: () => remainingCount === 0,
  };
}

/** `inferRelations` over the stored tree. */
export function loadRelations(database: Database, viewerPersonId: string): Map<string, string> {
  return inferRelations(viewerPersonId, createBoundedSource(database).listEdges);
}

/** `findRelationChain` over the stored tree. Undefined if the search reached a limit. */
export function loadRelationChain(
  database: Database,
  fromPersonId: string,
  toPersonId: string,
): ChainLink[] | undefined {
  const source = createBoundedSource(database);
  const chain = findRelationChain([fromPersonId, toPersonId], source.listEdges, LIMITS.relationChainLength);
  return chain?.length === 0 && source.isExhausted() ? undefined : chain;
}
