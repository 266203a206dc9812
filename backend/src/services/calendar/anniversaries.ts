import type { DatedPersonRow } from '../../db/repositories/calendar.js';
import type { CalendarEntry } from '../../schemas/calendar.js';
import { getCalledName } from '../../shared/names.js';

export interface AnniversaryDate {
  /** MM-DD. */
  monthDay: string;
  firstYear: number | undefined;
}

export interface Anniversary extends AnniversaryDate {
  kind: 'birthday' | 'memorialBirthday' | 'deathAnniversary';
  person: DatedPersonRow;
}

export const LEAP_DAY = '02-29';

/** Returns undefined if `date` is null or has no day. */
export function parseAnniversaryDate(date: string | null): AnniversaryDate | undefined {
  const [, year, monthDay] = /^(\d{4}|-)-(\d\d-\d\d)$/.exec(date ?? '') ?? [];
  return monthDay ? { monthDay, firstYear: Number(year) || undefined } : undefined;
}

export function listAnniversaries(people: DatedPersonRow[]): Anniversary[] {
  return people.flatMap((person) => {
    const anniversaries: Anniversary[] = [];
    const birth = parseAnniversaryDate(person.birthDate);
    const death = parseAnniversaryDate(person.deathDate);
    if (birth) anniversaries.push({ kind: person.isDeceased ? 'memorialBirthday' : 'birthday', person, ...birth });
    if (death) anniversaries.push({ kind: 'deathAnniversary', person, ...death });
    return anniversaries;
  });
}

/** 29 February falls on the 28th in a common year. */
export function getAnniversaryDate(monthDay: string, year: number): string {
  const isMissingLeapDay = monthDay === LEAP_DAY && new Date(Date.UTC(year, 1, 29)).getUTCMonth() !== 1;
  return `${year}-${isMissingLeapDay ? '02-28' : monthDay}`;
}

/** One entry for each occurrence of `monthDay` between `from` and `to`. */
export function listOccurrences(
  { kind, person, monthDay, firstYear }: Anniversary,
  { from, to }: { from: string; to: string },
): CalendarEntry[] {
  const entries: CalendarEntry[] = [];
  for (let year = Math.max(parseInt(from), (firstYear ?? 0) + 1); year <= parseInt(to); year++) {
    const date = getAnniversaryDate(monthDay, year);
    if (date < from || date > to) continue;
    entries.push({
      id: `${kind}:${person.id}:${year}`,
      kind,
      title: person.name,
      calledName: getCalledName(person),
      startDate: date,
      endDate: date,
      target: { type: 'person', id: person.id },
      yearCount: firstYear && year - firstYear,
    });
  }
  return entries;
}
