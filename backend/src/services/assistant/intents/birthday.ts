import type { PersonRow } from '../../../db/repositories/people.js';
import { getAnniversaryDate, parseAnniversaryDate } from '../../calendar/anniversaries.js';
import { createPersonLink, formatCountdown, formatDay, formatMonthDay, getFirstName } from '../formatting.js';
import { requireSubjects } from '../people.js';
import type { Intent, Question } from '../question.js';

const ASKS_FOR_AGE =
  /\bhow (old|young)\b|\b(ages?|older|younger|years old)\b|\b(turn|turns|turning|turned)\b(?! up)|\bis (PERSON|KIN) \d+( yet| now)?$/;
const ASKS_FOR_BIRTHDAY = /\b(birthdays?|born)\b/;
/** The age at some other moment, a place of birth, or the age of something that a person owns. */
const ASKS_FOR_SOMETHING_ELSE = /\bwhere\b|\bhow old\b.*\b(when|at the)\b|\b(party|dinner|cake|present|gift|doing)\b/;

const monthYearFormat = new Intl.DateTimeFormat('en-GB', { month: 'long', year: 'numeric', timeZone: 'UTC' });

/** "on 15 January 1955", "on 15 January", "in January 1955" or "in 1955". */
function formatPartialDate(date: string): string {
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

function describeBirth(question: Question, person: PersonRow, asksForAge: boolean): string {
  const { today, template } = question;
  const name = getFirstName(person.name);
  if (!person.birthDate) return `${name}’s birthday isn’t in the family tree yet.`;
  if (person.isDeceased) return describeMemorial(person);
  const birth = parseAnniversaryDate(person.birthDate);
  if (!birth) return `${name} was born ${formatPartialDate(person.birthDate)}. The tree doesn’t have the exact day.`;

  const year = parseInt(today);
  const nextYear = getAnniversaryDate(birth.monthDay, year) >= today ? year : year + 1;
  const nextDate = getAnniversaryDate(birth.monthDay, nextYear);
  const next = `${formatDay(question, nextDate)}, ${formatCountdown(question, nextDate)}`;
  if (!birth.firstYear) {
    return `${name}’s birthday is on ${next}.${asksForAge || /\bborn\b/.test(template) ? ' The tree doesn’t have the year, so I can’t tell the age.' : ''}`;
  }

  const nextAge = nextYear - birth.firstYear;
  const number = Number(/\b\d+\b/.exec(template)?.[0]);
  const askedYear =
    number > birth.firstYear ? number : /\bturns? \d/.test(template) ? birth.firstYear + number : undefined;
  if (askedYear && askedYear < 3000) {
    const verb = getAnniversaryDate(birth.monthDay, askedYear) < today ? 'turned' : 'turns';
    return `${name} ${verb} ${askedYear - birth.firstYear} on ${formatMonthDay(getAnniversaryDate(birth.monthDay, askedYear))} ${askedYear}.`;
  }
  if (asksForAge)
    return nextDate === today
      ? `${name} turns ${nextAge} today!`
      : `${name} is ${nextAge - 1}, and turns ${nextAge} on ${formatDay(question, nextDate)}.`;
  if (/\bborn\b/.test(template) || birth.monthDay === '02-29')
    return `${name} was born ${formatPartialDate(person.birthDate)}, and turns ${nextAge} on ${next}.`;
  return `${name}’s birthday is on ${next}. ${name} turns ${nextAge}.`;
}

export const answerBirthday: Intent = (question) => {
  const { template, otherWords } = question;
  const asksForAge = ASKS_FOR_AGE.test(template);
  if (!asksForAge && !ASKS_FOR_BIRTHDAY.test(template)) return undefined;
  const hasUnknownSubject = otherWords.some((word) => new RegExp(`\\b(s|my|PERSON|KIN) ${word}\\b`).test(template));
  if (ASKS_FOR_SOMETHING_ELSE.test(template) || hasUnknownSubject) return undefined;

  const people = requireSubjects(question);
  return {
    text: people.map((person) => describeBirth(question, person, asksForAge)).join('\n'),
    link: createPersonLink(people[0]),
    personId: people[0].id,
  };
};
