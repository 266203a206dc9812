import type { TreeNode } from 'read-gedcom';
import { LIMITS } from '../../limits.js';
import { parseGedcomDate, type ParsedDate } from './dates.js';
import { readText } from './decode.js';
import type { GedcomPerson, WarningReporter } from './types.js';

/** The name part of a nameless record's `key`. Keys are stored, so it does not depend on a locale. */
const NAMELESS_KEY = 'Unknown';
export const MAX_AGE_YEARS = 120;

export function findChild(node: TreeNode | undefined, tag: string): TreeNode | undefined {
  return node?.children.find((child) => child.tag === tag);
}

/** The events with these tags. Some programs write "N" for an event that did not happen. */
export function listEvents(record: TreeNode, tags: string[]): TreeNode[] {
  return record.children.filter((node) => tags.includes(node.tag ?? '') && readText(node) !== 'N');
}

function readName(record: TreeNode, reportWarning: WarningReporter): string | undefined {
  const node = findChild(record, 'NAME');
  const name =
    readText(findChild(record, '_EXACT_NAME')) ||
    readText(node).replace(/[/ ]+/g, ' ').trim() ||
    `${readText(findChild(node, 'GIVN'))} ${readText(findChild(node, 'SURN'))}`.trim();
  if (name === '') {
    reportWarning('missingName');
    return undefined;
  }
  const shortName = [...name].slice(0, LIMITS.nameLength).join('').trim();
  if (shortName !== name) reportWarning('longName', shortName);
  if (name.includes('\uFFFD')) reportWarning('unreadableName', shortName);
  return shortName;
}

function findDateText(record: TreeNode, tags: string[]): string {
  const texts = listEvents(record, tags).map((event) => readText(findChild(event, 'DATE')));
  return texts.find(Boolean) ?? '';
}

export function readPerson(
  record: TreeNode,
  { currentYear, unknownName }: { currentYear: number; unknownName: string },
  reportWarning: WarningReporter,
): GedcomPerson {
  const recordName = readName(record, reportWarning);
  const name = recordName ?? unknownName;

  function readDate(tag: string): ParsedDate {
    const text = findDateText(record, [tag]);
    const parsed = parseGedcomDate(text);
    const isInFuture = (parsed.approximateYear ?? 0) > currentYear;
    const warning = isInFuture ? 'unreadableDate' : parsed.warning;
    if (warning) reportWarning(warning, `${name}: ${text}`);
    return isInFuture ? { date: null } : parsed;
  }

  const birth = readDate('BIRT');
  const birthYear = birth.approximateYear ?? parseGedcomDate(findDateText(record, ['CHR', 'BAPM'])).approximateYear;
  const isTooOld = birthYear !== undefined && currentYear - birthYear > MAX_AGE_YEARS;
  return {
    key: `${record.pointer ?? ''} ${recordName ?? NAMELESS_KEY} ${birth.date ?? ''}`,
    name,
    birthDate: birth.date,
    deathDate: readDate('DEAT').date,
    isDeceased: isTooOld || listEvents(record, ['DEAT', 'BURI', 'CREM']).length > 0,
  };
}
