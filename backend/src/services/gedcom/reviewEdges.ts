import { groupBy } from '../../collections.js';
import { LIMITS } from '../../limits.js';
import { isImpossibleLink } from '../people/impossibleLinks.js';
import type { GedcomEdge, GedcomPerson, WarningReporter } from './types.js';

/** Returns `edges` without those past `LIMITS.personLinkCount`. An impossible link is reported and kept. */
export function reviewEdges(edges: GedcomEdge[], people: GedcomPerson[], reportWarning: WarningReporter): GedcomEdge[] {
  const describeEdge = ({ from, to }: GedcomEdge): string => `${people[from]?.name} – ${people[to]?.name}`;
  const linkCounts = new Map<number, number>();
  const keptEdges: GedcomEdge[] = [];
  for (const edge of edges) {
    const ends = [edge.from, edge.to];
    if (ends.some((index) => linkCounts.get(index) === LIMITS.personLinkCount)) {
      reportWarning('tooManyLinks', describeEdge(edge));
      continue;
    }
    for (const index of ends) linkCounts.set(index, (linkCounts.get(index) ?? 0) + 1);
    keptEdges.push(edge);
  }

  const parentEdges = keptEdges.filter((edge) => edge.type === 'parent');
  const edgesByChild = groupBy(parentEdges, (edge) => edge.to);
  const listParentIds = (index: number): number[] => edgesByChild.get(index)?.map((edge) => edge.from) ?? [];
  for (const edge of keptEdges) {
    const link = { type: edge.type, fromPersonId: edge.from, toPersonId: edge.to };
    if (isImpossibleLink(link, listParentIds)) reportWarning('impossibleLink', describeEdge(edge));
  }
  return keptEdges;
}
