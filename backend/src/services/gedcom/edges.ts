import type { TreeNode } from 'read-gedcom';
import { groupBy } from '../../collections.js';
import { LIMITS } from '../../limits.js';
import type { CoupleStatus } from '../../schemas/people.js';
import { findCycleEdges } from './cycles.js';
import { parseGedcomDate } from './dates.js';
import { readText } from './decode.js';
import { createTooLargeError } from './errors.js';
import { findChild, listEvents } from './people.js';
import { reviewEdges } from './reviewEdges.js';
import type { GedcomEdge, GedcomPerson, WarningReporter } from './types.js';

// A FAM record yields partners × children edges, so a small file can describe very many.
const MAX_EDGE_COUNT = 5 * LIMITS.gedcomPersonCount;

/** A couple that married again after their last divorce is married. */
function inferCoupleStatus(familyRecords: TreeNode[]): CoupleStatus {
  const listDates = (tags: string[]): (string | null)[] =>
    familyRecords
      .flatMap((record) => listEvents(record, tags))
      .map((event) => parseGedcomDate(readText(findChild(event, 'DATE'))).date);
  const marriageDates = listDates(['MARR']);
  const divorceDates = listDates(['DIV', 'ANUL']);
  if (divorceDates.length === 0) return marriageDates.length > 0 ? 'married' : 'partnered';
  const isAfterDivorces = (date: string | null): boolean =>
    divorceDates.every((divorceDate) => date && divorceDate && date.slice(0, divorceDate.length) > divorceDate);
  return marriageDates.length > 1 && marriageDates.some(isAfterDivorces) ? 'married' : 'former';
}

export function readEdges(
  { personRecords, familyRecords }: { personRecords: TreeNode[]; familyRecords: TreeNode[] },
  people: GedcomPerson[],
  reportWarning: WarningReporter,
): GedcomEdge[] {
  const indexByPointer = new Map(personRecords.map((record, index) => [record.pointer, index]));
  const childLinks = personRecords.flatMap((record, index) =>
    listEvents(record, ['FAMC']).map((node) => ({ index, familyPointer: readText(node) })),
  );
  const childLinksByFamily = groupBy(childLinks, (link) => link.familyPointer);
  const parentEdges = new Map<string, GedcomEdge>();
  const couples = new Map<string, { from: number; to: number; records: TreeNode[] }>();

  function resolvePointers(record: TreeNode, tags: string[]): number[] {
    return listEvents(record, tags).flatMap((node) => {
      const index = indexByPointer.get(readText(node));
      if (index === undefined) reportWarning('missingPerson');
      return index ?? [];
    });
  }

  let edgeCount = 0;
  for (const record of familyRecords) {
    const partners = [...new Set(resolvePointers(record, ['HUSB', 'WIFE']))];
    const linkedChildren = childLinksByFamily.get(record.pointer ?? '')?.map((link) => link.index) ?? [];
    const children = new Set([...resolvePointers(record, ['CHIL']), ...linkedChildren]);
    edgeCount += partners.length * children.size + (partners.length * (partners.length - 1)) / 2;
    if (edgeCount > MAX_EDGE_COUNT) throw createTooLargeError();

    for (const [position, from] of partners.entries()) {
      for (const to of children) parentEdges.set(`${from} ${to}`, { type: 'parent', from, to, coupleStatus: null });
      for (const to of partners.slice(position + 1)) {
        const key = `${Math.min(from, to)} ${Math.max(from, to)}`;
        const couple = couples.get(key) ?? { from, to, records: [] };
        couple.records.push(record);
        couples.set(key, couple);
      }
    }
  }

  const cycleEdges = findCycleEdges([...parentEdges.values()]);
  for (const { from, to } of cycleEdges) reportWarning('ancestryCycle', `${people[from]?.name} → ${people[to]?.name}`);
  const partnerEdges = Array.from(couples.values(), ({ from, to, records }): GedcomEdge => {
    return { type: 'partner', from, to, coupleStatus: inferCoupleStatus(records) };
  });
  const acyclicEdges = [...parentEdges.values()].filter((edge) => !cycleEdges.has(edge));
  return reviewEdges([...acyclicEdges, ...partnerEdges], people, reportWarning);
}
