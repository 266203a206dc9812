import { listCalendarPeople } from '../../../db/repositories/calendar.js';
import type { CalendarEntry } from '../../../schemas/calendar.js';
import { listAnniversaries, listOccurrences } from '../../calendar/anniversaries.js';
import { addDays } from '../../calendar/dates.js';
import { formatCountdown, formatDay, formatList, formatMonthDay } from '../formatting.js';
import { parsePeriod } from '../language/periods.js';
import type { Intent, Question, Reply, Scope } from '../question.js';

const YEAR_DAYS = 366;
const UPCOMING_COUNT = 3;

export function listBirthdays({ context, asker }: Scope, range: { from: string; to: string }): CalendarEntry[] {
  return listAnniversaries(listCalendarPeople(context.database, asker.familyId))
    .filter(({ kind }) => kind === 'birthday')
    .flatMap((anniversary) => listOccurrences(anniversary, range))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

/** True where an unknown word would be a person, an event or a period: "Zorg’s birthday", "birthdays in spring". */
function isInNamePosition(template: string, word: string): boolean {
  const isQuestionAboutAnyone = /\b(who|whose|which|any|anyone|anybody|birthdays|next|upcoming)\b/.test(template);
  const pattern = `\\b${word} (s |(next )?birthday\\b)|\\b(when is|was|of|for|does|in|during|this|next|on|before|after) ${word}\\b`;
  return !isQuestionAboutAnyone || new RegExp(pattern).test(template);
}

function createReply(text: string, [first]: CalendarEntry[]): Reply {
  return { text, link: first && { target: first.target, title: first.title }, personId: first?.target.id };
}

function listWithDates(birthdays: CalendarEntry[]): string {
  return formatList(birthdays.map(({ title, startDate }) => `${title} (${formatMonthDay(startDate)})`));
}

function describeNextBirthday(question: Question, birthdays: CalendarEntry[]): Reply {
  const date = birthdays[0]!.startDate;
  const sameDay = birthdays.filter(({ startDate }) => startDate === date);
  const names = formatList(
    sameDay.map(({ title, yearCount }) => (yearCount ? `${title} (turning ${yearCount})` : title)),
  );
  return createReply(
    `The next birthday is ${formatCountdown(question, date)}, on ${formatDay(question, date)}: ${names}.`,
    sameDay,
  );
}

export const answerUpcomingBirthdays: Intent = (question) => {
  const { template, mentions, otherWords, today } = question;
  const isAboutBirthdays =
    /\bbirthdays?\b|\b(who|anyone|anybody|which|people|everyone) (\w+ ){0,3}born\b|\bwho (is )?(turns|turning|gets|getting) (a year )?older\b|\bwho (is )?celebrat(es|ing)\b/.test(
      template,
    );
  const isAboutOnePerson = mentions.length > 0 || /(?<!\bwho .*)\b(my|his|her|their) (next )?birthday\b/.test(template);
  const hasUnknownSubject = otherWords.some((word) => isInNamePosition(template, word));
  if (!isAboutBirthdays || isAboutOnePerson || hasUnknownSubject) return undefined;

  const period = parsePeriod(template, today);
  if (period) {
    const birthdays = listBirthdays(question, period);
    const text =
      birthdays.length > 0
        ? `Birthdays ${period.label}: ${listWithDates(birthdays)}.`
        : `I don’t know of any birthdays ${period.label}.`;
    return createReply(text, birthdays);
  }
  if (/\bborn\b|\d/.test(template)) return undefined;

  const isAboutPast = /\b(last|recent|recently|missed|miss|just had)\b/.test(template);
  const birthdays = listBirthdays(
    question,
    isAboutPast
      ? { from: addDays(today, -YEAR_DAYS), to: addDays(today, -1) }
      : { from: today, to: addDays(today, YEAR_DAYS - 2) },
  );
  const lastDate = birthdays.at(-1)?.startDate;
  if (!lastDate) return { text: 'Nobody in the family has added a birthday yet.' };
  if (isAboutPast) {
    const latest = birthdays.filter(({ startDate }) => startDate === lastDate);
    return createReply(`The most recent birthday: ${listWithDates(latest)}.`, latest);
  }
  if (!/\bbirthdays\b/.test(template)) return describeNextBirthday(question, birthdays);
  const listed = /\b(all|everyone|everybody)\b/.test(template) ? birthdays : birthdays.slice(0, UPCOMING_COUNT);
  return createReply(`The next birthdays: ${listWithDates(listed)}.`, listed);
};
