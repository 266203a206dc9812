import type { Database } from '../../db/database.js';
import { listAdjacentRelationships, type RelationshipRow } from '../../db/repositories/relationships.js';
import type { RelationStep } from '../../schemas/people.js';
import { getRelationKey, MAX_NAMED_PATH_LENGTH, rankPath, STEP_CODES } from './relationKeys.js';

type Edge = Omit<RelationshipRow, 'id'>;

/** Returns at least the edges that touch these people. */
type EdgeSource = (personIds: string[]) => Edge[];

export interface ChainLink {
  personId: string;
  /** The relation of this person to the previous one in the chain. */
  step: RelationStep;
}

interface Route {
  path: string;
  last?: ChainLink & { previous: Route };
}

/** For each person at one distance, one route for each distinct path. */
type Level = Map<string, Route[]>;

/** Returns the other end of `edge` and its relation to `personId`. */
export function followEdge(edge: Edge, personId: string): ChainLink {
  const isForward = edge.fromPersonId === personId;
  const otherId = isForward ? edge.toPersonId : edge.fromPersonId;
  if (edge.type === 'parent') return { personId: otherId, step: isForward ? 'child' : 'parent' };
  return { personId: otherId, step: edge.coupleStatus === 'former' ? 'formerPartner' : 'partner' };
}

function extendRoutes(level: Level, routes: Route[], link: ChainLink): void {
  const extended = level.get(link.personId) ?? [];
  for (const previous of routes) {
    const path = previous.path + STEP_CODES[link.step];
    const isRedundant = extended.some((route) => path.length > MAX_NAMED_PATH_LENGTH || route.path === path);
    if (!isRedundant) extended.push({ path, last: { ...link, previous } });
  }
  level.set(link.personId, extended);
}

/** A lazy breadth-first search from `startId`: `listEdges` is called only for the levels that the caller consumes. */
function* traverseLevels(startId: string, listEdges: EdgeSource, maxDistance: number): Generator<Level> {
  const visitedIds = new Set<string>();
  let level: Level = new Map([[startId, [{ path: '' }]]]);
  for (let distance = 0; level.size > 0; distance++) {
    yield level;
    if (distance === maxDistance) return;
    for (const personId of level.keys()) visitedIds.add(personId);
    const nextLevel: Level = new Map();
    for (const edge of listEdges([...level.keys()])) {
      for (const personId of [edge.fromPersonId, edge.toPersonId]) {
        const routes = level.get(personId);
        const link = followEdge(edge, personId);
        if (routes && !visitedIds.has(link.personId)) extendRoutes(nextLevel, routes, link);
      }
    }
    level = nextLevel;
  }
}

function selectBestRoute(routes: Route[]): Route {
  return routes.reduce((best, route) => (rankPath(route.path) < rankPath(best.path) ? route : best));
}

/** The relation key of everyone within four edges of `viewerPersonId`. Anyone else is "relative". */
export function inferRelations(viewerPersonId: string, listEdges: EdgeSource): Map<string, string> {
  const relations = new Map<string, string>();
  for (const level of traverseLevels(viewerPersonId, listEdges, MAX_NAMED_PATH_LENGTH)) {
    for (const [personId, routes] of level) relations.set(personId, getRelationKey(selectBestRoute(routes).path));
  }
  return relations;
}

/**
 * `inferRelations` over the stored tree. Its cost depends on the edges near `viewerPersonId`, not on the tree's size.
 */
export function loadRelations(database: Database, viewerPersonId: string): Map<string, string> {
  return inferRelations(viewerPersonId, (personIds) => listAdjacentRelationships(database, personIds));
}

/** The shortest chain from one person to another, without the first. Empty when they are the same or unconnected. */
export function loadRelationChain(database: Database, fromPersonId: string, toPersonId: string): ChainLink[] {
  const listEdges: EdgeSource = (personIds) => listAdjacentRelationships(database, personIds);
  // If `toPersonId` is in a smaller component, this search ends first, which avoids reading the whole tree.
  const reverseLevels = traverseLevels(toPersonId, listEdges, Infinity);
  for (const level of traverseLevels(fromPersonId, listEdges, Infinity)) {
    if (reverseLevels.next().done) break;
    const routes = level.get(toPersonId);
    if (!routes) continue;
    const chain: ChainLink[] = [];
    for (let link = selectBestRoute(routes).last; link; link = link.previous.last) {
      chain.push({ personId: link.personId, step: link.step });
    }
    return chain.reverse();
  }
  return [];
}
