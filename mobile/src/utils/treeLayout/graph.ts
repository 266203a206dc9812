import type { Schemas } from '../../api/types';

export type TreePerson = Pick<Schemas['Person'], 'id' | 'kind' | 'userId' | 'guardianIds' | 'birthDate'>;

export interface TreeData {
  people: TreePerson[];
  relationships: Omit<Schemas['Relationship'], 'id'>[];
}

/** A pet has an edge from its first guardian, and is laid out like a child. */
export interface Edge {
  type: 'parent' | 'partner' | 'pet';
  fromPersonId: string;
  toPersonId: string;
  coupleStatus: Schemas['Relationship']['coupleStatus'];
}

export interface Neighborhood {
  /** The shown people, nearest first, each with their generation relative to the focus. */
  generations: Map<string, number>;
  edges: Edge[];
  /** Maps each visible person to the number of their parents, children and partners that are not visible. */
  hiddenCounts: Map<string, number>;
  /** The people with no path to `focusId`. */
  unconnectedIds: string[];
}

export function appendTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

function listPetEdges(people: TreePerson[]): Edge[] {
  const personIdByUser = new Map(people.flatMap(({ id, userId }) => (userId ? [[userId, id] as const] : [])));
  return people.flatMap(({ id, kind, guardianIds }) => {
    const fromPersonId = kind === 'pet' && personIdByUser.get(guardianIds[0] ?? '');
    return fromPersonId ? { type: 'pet', fromPersonId, toPersonId: id, coupleStatus: null } : [];
  });
}

function getOtherEnd(edge: Edge, personId: string): string {
  return edge.fromPersonId === personId ? edge.toPersonId : edge.fromPersonId;
}

/** The `limit` people nearest the focus, found by breadth-first search. */
export function selectNeighborhood({ people, relationships }: TreeData, focusId: string, limit: number): Neighborhood {
  const edgesByPerson = new Map<string, Edge[]>();
  const addEdge = (edge: Edge): void => {
    appendTo(edgesByPerson, edge.fromPersonId, edge);
    appendTo(edgesByPerson, edge.toPersonId, edge);
  };
  relationships.forEach(addEdge);
  listPetEdges(people)
    .filter((edge) => !edgesByPerson.has(edge.toPersonId))
    .forEach(addEdge);

  // Map iteration visits entries added during the loop, so `reached` is also the search queue.
  const reached = new Map([[focusId, 0]]);
  for (const [personId, generation] of reached) {
    for (const edge of edgesByPerson.get(personId) ?? []) {
      const otherId = getOtherEnd(edge, personId);
      const step = edge.type === 'partner' ? 0 : otherId === edge.toPersonId ? 1 : -1;
      if (!reached.has(otherId)) reached.set(otherId, generation + step);
    }
  }

  const generations = new Map([...reached].slice(0, limit));
  const edges: Edge[] = [];
  const hiddenCounts = new Map<string, number>();
  for (const personId of generations.keys()) {
    const ownEdges = edgesByPerson.get(personId) ?? [];
    edges.push(...ownEdges.filter((edge) => edge.fromPersonId === personId && generations.has(edge.toPersonId)));
    const hiddenIds = ownEdges.map((edge) => getOtherEnd(edge, personId)).filter((id) => !generations.has(id));
    hiddenCounts.set(personId, new Set(hiddenIds).size);
  }
  const unconnectedIds = people.map((person) => person.id).filter((id) => !reached.has(id));
  return { generations, edges, hiddenCounts, unconnectedIds };
}
