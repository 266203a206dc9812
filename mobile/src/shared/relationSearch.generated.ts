// Copied from backend/src/shared/relationSearch.ts by `npm run generate:api`. Do not edit.

import { getRelationKey, MAX_NAMED_PATH_LENGTH, rankPath, STEP_CODES, type RelationStep } from './relationKeys.generated';

export interface Edge {
  type: 'parent' | 'partner';
  /** With `type` 'parent', the parent's id. */
  fromPersonId: string;
  toPersonId: string;
  coupleStatus?: 'married' | 'partnered' | 'former' | null;
}

/** Returns at least the edges that touch these people. */
export type EdgeSource = (personIds: string[]) => Edge[];

export interface ChainLink {
  personId: string;
  /** The relation of this person to the previous one in the chain. */
  step: RelationStep;
}

interface Route {
  path: string;
  last?: { edge: Edge; previous: Route };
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

function extendRoutes(level: Level, routes: Route[], edge: Edge, link: ChainLink): void {
  const extended = level.get(link.personId) ?? [];
  for (const previous of routes) {
    const path = previous.path + STEP_CODES[link.step];
    const isRedundant = extended.some((route) => path.length > MAX_NAMED_PATH_LENGTH || route.path === path);
    if (!isRedundant) extended.push({ path, last: { edge, previous } });
  }
  level.set(link.personId, extended);
}

/** A breadth-first search from one person. `advance` replaces `level` with the people one edge further. */
function startSearch(startId: string, listEdges: EdgeSource): { level: Level; advance(): void } {
  const visitedIds = new Set<string>();
  const search = { level: new Map<string, Route[]>([[startId, [{ path: '' }]]]), advance };

  function advance(): void {
    const { level } = search;
    for (const personId of level.keys()) visitedIds.add(personId);
    search.level = new Map();
    for (const edge of listEdges([...level.keys()])) {
      for (const personId of [edge.fromPersonId, edge.toPersonId]) {
        const routes = level.get(personId);
        const link = followEdge(edge, personId);
        if (routes && !visitedIds.has(link.personId)) extendRoutes(search.level, routes, edge, link);
      }
    }
  }

  return search;
}

function selectBestPath<Candidate extends { path: string }>(candidates: Candidate[]): Candidate {
  return candidates.reduce((best, candidate) => (rankPath(candidate.path) < rankPath(best.path) ? candidate : best));
}

/** The relation key of everyone within four edges of `viewerPersonId`. Anyone else is "relative". */
export function inferRelations(viewerPersonId: string, listEdges: EdgeSource): Map<string, string> {
  const relations = new Map<string, string>();
  const search = startSearch(viewerPersonId, listEdges);
  for (let distance = 0; distance <= MAX_NAMED_PATH_LENGTH && search.level.size > 0; distance++) {
    if (distance > 0) search.advance();
    for (const [personId, routes] of search.level) relations.set(personId, getRelationKey(selectBestPath(routes).path));
  }
  return relations;
}

/** The edges of `route`, from its end back to its start. */
function listRouteEdges({ last }: Route): Edge[] {
  return last ? [last.edge, ...listRouteEdges(last.previous)] : [];
}

function joinRoutes(startId: string, outward: Route, inward: Route): { path: string; chain: ChainLink[] } {
  const chain: ChainLink[] = [];
  for (const edge of [...listRouteEdges(outward).reverse(), ...listRouteEdges(inward)]) {
    chain.push(followEdge(edge, chain.at(-1)?.personId ?? startId));
  }
  return { path: chain.map(({ step }) => STEP_CODES[step]).join(''), chain };
}

/**
 * The shortest chain from one person to another, without the first. Empty when they are the same or unconnected, and
 * undefined when there is none within `maxLength`. It searches from both ends, and advances the smaller level.
 */
export function findRelationChain(
  [fromPersonId, toPersonId]: [string, string],
  listEdges: EdgeSource,
  maxLength: number,
): ChainLink[] | undefined {
  const [forward, backward] = [startSearch(fromPersonId, listEdges), startSearch(toPersonId, listEdges)];
  for (let length = 0; length <= maxLength; length++) {
    const candidates = [...forward.level].flatMap(([personId, routes]) =>
      (backward.level.get(personId) ?? []).flatMap((inward) =>
        routes.map((outward) => joinRoutes(fromPersonId, outward, inward)),
      ),
    );
    if (candidates.length > 0) return selectBestPath(candidates).chain;
    if (forward.level.size === 0 || backward.level.size === 0) return [];
    (forward.level.size < backward.level.size ? forward : backward).advance();
  }
  return undefined;
}
