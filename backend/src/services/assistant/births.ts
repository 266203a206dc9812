import type { PersonRow } from '../../db/repositories/people.js';
import { getAnniversaryDate, parseAnniversaryDate } from '../calendar/anniversaries.js';
import { createPersonLink, formatMonthDay, getFirstName } from './formatting.js';
import { listIds, resolveSlot } from './people.js';
import type { Question, Reply } from './question.js';

/** A living person whose day of birth is known. */
export interface Birth {
  name: string;
  birthDate: string;
  /** MM-DD. */
  monthDay: string;
  birthYear?: number;
  /** Of the next birthday, which may be today. */
  nextDate: string;
  nextAge?: number;
}

const monthYearFormat = new Intl.DateTimeFormat('en-GB', { month: 'long', year: 'numeric', timeZone: 'UTC' });

/** "on 15 January 1955", "on 15 January", "in January 1955" or "in 1955". */
export function formatPartialDate(date: string): string {
  const anniversary = parseAnniversaryDate(date);
  if (anniversary)
    return `on ${[formatMonthDay(`2000-${anniversary.monthDay}`), anniversary.firstYear].filter(Boolean).join(' ')}`;
  return `in ${date.length === 4 ? date : monthYearFormat.format(new Date(date))}`;
}

function describeMemorial({ name, birthDate, deathDate }: PersonRow): string {
  const birth = parseAnniversaryDate(birthDate);
  const death = parseAnniversaryDate(deathDate);
  const age =
    birth?.firstYear && death?.firstYear && death.firstYear - birth.firstYear - Number(death.monthDay < birth.monthDay);
  const ending = deathDate ? `died ${formatPartialDate(deathDate)}${age ? `, aged ${age}` : ''}` : 'has since died';
  return `${getFirstName(name)} was born ${formatPartialDate(birthDate!)} and ${ending}.`;
}

function describePerson({ today }: Question, person: PersonRow, describeBirth: (birth: Birth) => string): string {
  const { birthDate } = person;
  const name = getFirstName(person.name);
  if (!birthDate) return `${name}’s birthday isn’t in the family tree yet.`;
  if (person.isDeceased) return describeMemorial(person);
  const anniversary = parseAnniversaryDate(birthDate);
  if (!anniversary) return `${name} was born ${formatPartialDate(birthDate)}. The tree doesn’t have the exact day.`;

  const { monthDay, firstYear: birthYear } = anniversary;
  const year = parseInt(today);
  const nextYear = getAnniversaryDate(monthDay, year) >= today ? year : year + 1;
  const nextDate = getAnniversaryDate(monthDay, nextYear);
  return describeBirth({ name, birthDate, monthDay, birthYear, nextDate, nextAge: birthYear && nextYear - birthYear });
}

/** One line for each person of the subject. `describeBirth` writes it for those who have a next birthday. */
export function describeBirths(question: Question, describeBirth: (birth: Birth) => string): Reply {
  const people = resolveSlot(question);
  return {
    text: people.map((person) => describePerson(question, person, describeBirth)).join('\n'),
    link: createPersonLink(people[0]!),
    personIds: listIds(people),
  };
}
