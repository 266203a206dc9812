import { groupBy } from '../../collections.js';
import type { GedcomPreview } from '../../schemas/gedcom.js';
import type { PersonKind } from '../../schemas/people.js';
import { MAX_AGE_YEARS } from './people.js';
import type { GedcomPerson } from './types.js';

type Comparable = Pick<GedcomPerson, 'name' | 'birthDate' | 'deathDate'> & { isDeceased: boolean | number };
type Candidate = Comparable & { id: string; kind: PersonKind };

interface MatchCandidates {
  treePeople: Candidate[];
  /** The person id for each record key of earlier imports. */
  importedPersonIds: Map<string, string>;
}

function splitName(name: string): string[] {
  const plainName = name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return plainName.match(/[\p{L}\p{N}]+/gu) ?? [name];
}

/** Each returns a key that is equal for two records of one person, or null. Ordered by descending confidence. */
const KEY_BUILDERS: ((person: Comparable) => string | null)[] = [
  ({ name, birthDate, deathDate }) => `${splitName(name).join(' ')} ${birthDate} ${deathDate}`,
  // Ignores the surname, which can change with marriage.
  ({ name, birthDate }) =>
    birthDate && /^\d{4}-\d\d-\d\d$/.test(birthDate) ? `${splitName(name)[0]} ${birthDate}` : null,
  // Ignores middle names and dates, which one record may lack.
  ({ name }) => {
    const words = splitName(name);
    return words.length > 1 ? `${words[0]} ${words.at(-1)}` : null;
  },
];

function listYears(...dates: (string | null)[]): number[] {
  return dates.map((date) => Number(date?.slice(0, 4))).filter((year) => year > 0);
}

/** A deceased record matches a living person only if that is a placeholder with the same birth year. */
function canBeSamePerson(record: Comparable, person: Candidate): boolean {
  const birthYears = listYears(record.birthDate, person.birthDate);
  const deathYears = listYears(record.deathDate, person.deathDate);
  if (new Set(birthYears).size > 1 || new Set(deathYears).size > 1) return false;
  const ages = birthYears.flatMap((birthYear) => deathYears.map((deathYear) => deathYear - birthYear));
  if (ages.some((age) => age < 0 || age > MAX_AGE_YEARS)) return false;
  const isDeathDisputed = record.isDeceased && !person.isDeceased;
  return !isDeathDisputed || (person.kind === 'placeholder' && birthYears.length === 2);
}

/** Matches `filePeople` to `treePeople`. */
export function suggestMatches(
  filePeople: GedcomPerson[],
  { treePeople, importedPersonIds }: MatchCandidates,
): GedcomPreview['matches'] {
  const unmatchedRecords = new Map(filePeople.entries());
  const unmatchedPeople = new Map(treePeople.map((person) => [person.id, person]));
  const matches: GedcomPreview['matches'] = [];

  function addMatch(index: number, person: Candidate, isPreviouslyImported: boolean): void {
    unmatchedRecords.delete(index);
    unmatchedPeople.delete(person.id);
    matches.push({ index, personId: person.id, personName: person.name, isPreviouslyImported });
  }

  for (const [index, { key }] of unmatchedRecords) {
    const person = unmatchedPeople.get(importedPersonIds.get(key) ?? '');
    if (person) addMatch(index, person, true);
  }
  for (const buildKey of KEY_BUILDERS) {
    const candidatesByKey = groupBy(unmatchedPeople.values(), buildKey);
    for (const [key, records] of groupBy(unmatchedRecords, ([, record]) => buildKey(record))) {
      const candidates = candidatesByKey.get(key) ?? [];
      // People with an equal first key are matched in order, which is correct for a file exported from this tree.
      const isUnambiguous = records.length === 1 || buildKey === KEY_BUILDERS[0];
      if (key === null || candidates.length !== records.length || !isUnambiguous) continue;
      records.forEach(([index, record], position) => {
        const person = candidates[position];
        if (person && canBeSamePerson(record, person)) addMatch(index, person, false);
      });
    }
  }
  return matches;
}
