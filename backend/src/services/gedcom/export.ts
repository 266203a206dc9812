import { parseJsonBytes } from '../../chunkedJson.js';
import { groupBy } from '../../collections.js';
import type { PersonSummaryRow } from '../../db/repositories/people.js';
import type { RelationshipRow } from '../../db/repositories/relationships.js';
import { defineWorkerTask } from '../../gateways/workerPool.js';
import type { CoupleStatus } from '../../schemas/people.js';
import type { TreeRows } from '../people/treeJson.js';
import { formatGedcomDate } from './dates.js';

interface FamilyRecord {
  pointer: string;
  partnerIds: string[];
  childIds: string[];
  coupleStatus: CoupleStatus | null;
}

const HEADER_LINES = [
  ...[
    '0 HEAD',
    '1 SOUR LINDEN',
    '1 SUBM @SUBMITTER@',
    '1 GEDC',
    '2 VERS 5.5.1',
    '2 FORM LINEAGE-LINKED',
    '1 CHAR UTF-8',
  ],
  ...['0 @SUBMITTER@ SUBM', '1 NAME Linden'],
];

const STATUS_LINES: Record<CoupleStatus, string[]> = { married: ['1 MARR Y'], partnered: [], former: ['1 DIV Y'] };

/** One record for each couple. A parent who shares a child with no partner gets a record alone, so no couple is implied. */
function buildFamilyRecords(edges: RelationshipRow[]): FamilyRecord[] {
  const records = new Map<string, FamilyRecord>();
  const getKey = (partnerIds: string[]): string => partnerIds.toSorted().join(' ');

  function addRecord(partnerIds: string[], coupleStatus: CoupleStatus | null): FamilyRecord {
    const record = { pointer: `@F${records.size + 1}@`, partnerIds, childIds: [], coupleStatus };
    records.set(getKey(partnerIds), record);
    return record;
  }

  const edgesByType = groupBy(edges, (edge) => edge.type);
  edgesByType.get('partner')?.forEach((edge) => addRecord([edge.fromPersonId, edge.toPersonId], edge.coupleStatus));
  for (const [childId, parentEdges] of groupBy(edgesByType.get('parent') ?? [], (edge) => edge.toPersonId)) {
    const remainingIds = new Set(parentEdges.map((edge) => edge.fromPersonId));
    for (const parentId of remainingIds) {
      const partnerId = [...remainingIds].find((otherId) => records.has(getKey([parentId, otherId])));
      const partnerIds = partnerId ? [parentId, partnerId] : [parentId];
      partnerIds.forEach((id) => remainingIds.delete(id));
      (records.get(getKey(partnerIds)) ?? addRecord(partnerIds, null)).childIds.push(childId);
    }
  }
  return [...records.values()];
}

function formatPersonFacts({ name, birthDate, deathDate, isDeceased }: PersonSummaryRow): string[] {
  const text = name.replace(/[\s\p{Cc}]+/gu, ' ').replaceAll('@', '@@');
  // NAME marks the surname with slashes, so it cannot hold one.
  const lines = [`1 NAME ${text.replaceAll('/', ' ').replace(/ (\S+)$/, ' /$1/')}`];
  if (text.includes('/')) lines.push(`1 _EXACT_NAME ${text}`);
  if (birthDate) lines.push('1 BIRT', `2 DATE ${formatGedcomDate(birthDate)}`);
  if (deathDate) lines.push('1 DEAT', `2 DATE ${formatGedcomDate(deathDate)}`);
  else if (isDeceased) lines.push('1 DEAT Y');
  return lines;
}

/** The tree without its pets, as GEDCOM 5.5.1. People have no gender, so HUSB and WIFE only number the partners. */
export function formatGedcom(treeJson: Uint8Array): string {
  const tree = parseJsonBytes<TreeRows>(treeJson);
  const people = tree.people.filter((person) => person.kind !== 'pet');
  const pointers = new Map(people.map((person, index) => [person.id, `@I${index + 1}@`]));
  const families = buildFamilyRecords(
    tree.relationships.filter((edge) => pointers.has(edge.fromPersonId) && pointers.has(edge.toPersonId)),
  );
  const links = families.flatMap(({ pointer, partnerIds, childIds }) => [
    ...partnerIds.map((personId) => ({ personId, line: `1 FAMS ${pointer}` })),
    ...childIds.map((personId) => ({ personId, line: `1 FAMC ${pointer}` })),
  ]);
  const linksByPerson = groupBy(links, (link) => link.personId);

  const personLines = people.flatMap((person) => [
    `0 ${pointers.get(person.id)} INDI`,
    ...formatPersonFacts(person),
    ...(linksByPerson.get(person.id) ?? []).map((link) => link.line),
  ]);
  const familyLines = families.flatMap(({ pointer, partnerIds, childIds, coupleStatus }) => [
    `0 ${pointer} FAM`,
    ...partnerIds.map((id, position) => `1 ${position === 0 ? 'HUSB' : 'WIFE'} ${pointers.get(id)}`),
    ...childIds.map((id) => `1 CHIL ${pointers.get(id)}`),
    ...(coupleStatus ? STATUS_LINES[coupleStatus] : []),
  ]);
  return [...HEADER_LINES, ...personLines, ...familyLines, '0 TRLR', ''].join('\r\n');
}

export const formatGedcomTask = defineWorkerTask(import.meta.url, formatGedcom);
