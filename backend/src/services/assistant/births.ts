import type { PersonRow } from '../../db/repositories/people.js';
import { formatCalendarDate } from '../../i18n/formats.js';
import type { Translator } from '../../i18n/index.js';
import { getCalledName } from '../../shared/names.js';
import { getAnniversaryDate, parseAnniversaryDate } from '../calendar/anniversaries.js';
import { createPersonLink } from './formatting.js';
import { listIds, resolveSlot } from './people.js';
import type { Question, Reply } from './question.js';

/** A living person whose day of birth is known. */
export interface Birth {
  name: string;
  birthDate: string;
  /** MM-DD. */
  monthDay: string;
  birthYear?: number;
  /** The date of the next birthday, `today` included. */
  nextDate: string;
  nextAge?: number;
}

/** Returns "on 15 January 1955", "on 15 January", "in January 1955" or "in 1955" in English. */
export function formatPartialDate(t: Translator, date: string): string {
  const anniversary = parseAnniversaryDate(date);
  if (anniversary?.firstYear) return t('wren.dates.onDate', { date: formatCalendarDate(t, date, 'date') });
  if (anniversary)
    return t('wren.dates.onDate', { date: formatCalendarDate(t, `2000-${anniversary.monthDay}`, 'dayAndMonth') });
  if (date.length === 4) return t('wren.dates.inYear', { year: date });
  return t('wren.dates.inMonth', { month: formatCalendarDate(t, date, 'monthAndYear') });
}

function describeMemorial(t: Translator, person: PersonRow): string {
  const { birthDate, deathDate } = person;
  const birth = parseAnniversaryDate(birthDate);
  const death = parseAnniversaryDate(deathDate);
  const age =
    birth?.firstYear && death?.firstYear && death.firstYear - birth.firstYear - Number(death.monthDay < birth.monthDay);
  const values = { name: getCalledName(person), when: formatPartialDate(t, birthDate!) };
  if (!deathDate) return t('wren.birthdays.memorial', values);
  const whenDied = formatPartialDate(t, deathDate);
  if (!age) return t('wren.birthdays.memorialWithDate', { ...values, whenDied });
  return t('wren.birthdays.memorialWithAge', { ...values, whenDied, age });
}

function describePerson({ t, today }: Question, person: PersonRow, describeBirth: (birth: Birth) => string): string {
  const { birthDate } = person;
  const name = getCalledName(person);
  if (!birthDate) return t('wren.birthdays.unknown', { name });
  if (person.isDeceased) return describeMemorial(t, person);
  const anniversary = parseAnniversaryDate(birthDate);
  if (!anniversary) return t('wren.birthdays.inexact', { name, when: formatPartialDate(t, birthDate) });

  const { monthDay, firstYear: birthYear } = anniversary;
  const year = parseInt(today);
  const nextYear = getAnniversaryDate(monthDay, year) >= today ? year : year + 1;
  const nextDate = getAnniversaryDate(monthDay, nextYear);
  return describeBirth({ name, birthDate, monthDay, birthYear, nextDate, nextAge: birthYear && nextYear - birthYear });
}

/** Returns one line per person of the `subject` slot. `describeBirth` formats those who have a `Birth`. */
export function describeBirths(question: Question, describeBirth: (birth: Birth) => string): Reply {
  const people = resolveSlot(question);
  return {
    text: people.map((person) => describePerson(question, person, describeBirth)).join('\n'),
    link: createPersonLink(people[0]!),
    personIds: listIds(people),
  };
}
