import type { Database } from '../../db/database.js';
import {
  listAdjacentRelationships,
  listAncestorLine,
  listDescendantLine,
  listParentIds,
  type RelationshipRow,
} from '../../db/repositories/relationships.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { isImpossibleLink } from './impossibleLinks.js';

/** Most checks end within this many people, in one direction or the other. */
const SHORT_LINE_LENGTH = 100;
/** With `NEARBY_LINK_COUNT`, bounds the links that `rejectImpossibleLinks` compares. */
const NEARBY_PERSON_COUNT = 40;
const NEARBY_LINK_COUNT = 1000;

export function assertLinkCountWithinLimit(personId: string, linkCount: number): void {
  if (linkCount <= LIMITS.personLinkCount) return;
  const message = `Person "${personId}" would have ${linkCount} links; the limit is ${LIMITS.personLinkCount}.`;
  throw new ApiError(400, 'TOO_MANY_LINKS', message);
}

/** Searches from both ends. Throws if both lines are longer than `LIMITS.lineagePersonCount`. */
export function isAncestor(database: Database, ancestorId: string, personId: string): boolean {
  const searches = [
    { listLine: listAncestorLine, startId: personId, targetId: ancestorId },
    { listLine: listDescendantLine, startId: ancestorId, targetId: personId },
  ];
  for (const rowLimit of [SHORT_LINE_LENGTH, LIMITS.lineagePersonCount]) {
    for (const { listLine, startId, targetId } of searches) {
      const ids = listLine(database, { personId: startId, rowLimit });
      if (ids.includes(targetId)) return true;
      if (ids.length < rowLimit) return false;
    }
  }
  const message = `Person "${personId}" has over ${LIMITS.lineagePersonCount} ancestors, and "${ancestorId}" as many descendants.`;
  throw new ApiError(400, 'LINEAGE_TOO_LARGE', message);
}

export function createImpossibleLinkError(firstId: string, secondId: string): ApiError {
  const message = `People "${firstId}" and "${secondId}" would be two of: partners, siblings, ancestor and descendant.`;
  return new ApiError(409, 'RELATIONSHIP_IMPOSSIBLE', message);
}

function listImpossibleLinks(database: Database, personIds: string[]): RelationshipRow[] {
  const parentIdsByChild = new Map<string, string[]>();
  function loadParentIds(personId: string): string[] {
    const parentIds = parentIdsByChild.get(personId) ?? listParentIds(database, personId);
    parentIdsByChild.set(personId, parentIds);
    return parentIds;
  }
  return listAdjacentRelationships(database, personIds, NEARBY_LINK_COUNT).filter((link) =>
    isImpossibleLink(link, loadParentIds),
  );
}

/**
 * Runs `change`, and throws if that adds an impossible link at `personIds` or their near descendants. The caller's
 * transaction rolls it back. The impossible links that an import brought do not count.
 */
export function rejectImpossibleLinks(database: Database, personIds: string[], change: () => void): void {
  const nearbyIds = personIds.flatMap((personId) =>
    listDescendantLine(database, { personId, rowLimit: NEARBY_PERSON_COUNT }),
  );
  const earlierIds = new Set(listImpossibleLinks(database, nearbyIds).map(({ id }) => id));
  change();
  const link = listImpossibleLinks(database, nearbyIds).find(({ id }) => !earlierIds.has(id));
  if (link) throw createImpossibleLinkError(link.fromPersonId, link.toPersonId);
}
