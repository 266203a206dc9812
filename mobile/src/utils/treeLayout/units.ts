import { appendTo, type Edge } from './graph';

/** The children who have exactly `parentIds` as parents, or the pets of one guardian. */
export interface FamilyUnit {
  parentIds: string[];
  childIds: string[];
  isForPets: boolean;
}

export function listFamilyUnits(edges: Edge[]): FamilyUnit[] {
  const edgesByChild = new Map<string, Edge[]>();
  for (const edge of edges) if (edge.type !== 'partner') appendTo(edgesByChild, edge.toPersonId, edge);

  const units = new Map<string, FamilyUnit>();
  for (const [childId, parentEdges] of edgesByChild) {
    const parentIds = parentEdges.map((edge) => edge.fromPersonId).sort();
    const isForPets = parentEdges.some((edge) => edge.type === 'pet');
    const key = `${parentIds.join()} ${isForPets}`;
    const unit = units.get(key) ?? { parentIds, childIds: [], isForPets };
    unit.childIds.push(childId);
    units.set(key, unit);
  }
  return [...units.values()];
}
