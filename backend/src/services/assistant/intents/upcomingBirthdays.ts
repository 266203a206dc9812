import { listCalendarPeople } from '../../../db/repositories/calendar.js';
import { formatCalendarDate, formatList } from '../../../i18n/formats.js';
import type { Translator } from '../../../i18n/index.js';
import type { CalendarEntry } from '../../../schemas/calendar.js';
import { listAnniversaries, listOccurrences } from '../../calendar/anniversaries.js';
import { addDays } from '../../calendar/dates.js';
import { formatCountdown, formatDay } from '../formatting.js';
import { DATE, HOW_LONG_UNTIL, IN_FAMILY, SOON, WHAT_DAY, WHO } from '../language/grammar.js';
import type { Period } from '../language/periods.js';
import { listWords } from '../language/tokens.js';
import { hasSymbol, type Intent, type Question, type Reply, type Scope } from '../question.js';

const YEAR_DAYS = 366;
const DEFAULT_LISTED_COUNT = 3;
const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five'];

const SOMEONE = `(${WHO} | anyone [else] | someone | any of (us | [our] family | relatives) | (which | what | how many) (one of us | of us | of [our] family | people | person | relative | relatives | family member | family members)) [in [our] family]`;
const HAS =
  '[is | has | will | will be | do we have] [got | has | have | having | celebrate | celebrates | celebrating | with]';

export function listBirthdays({ context, asker }: Scope, range: { from: string; to: string }): CalendarEntry[] {
  return listAnniversaries(listCalendarPeople(context.database, asker.familyId))
    .filter(({ kind }) => kind === 'birthday')
    .flatMap((anniversary) => listOccurrences(anniversary, range))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

function createReply(text: string, birthdays: CalendarEntry[]): Reply {
  const [first] = birthdays;
  return {
    text,
    link: first && { target: first.target, title: first.title },
    personIds: birthdays.map(({ target }) => target.id),
  };
}

function formatNamesWithDates(t: Translator, birthdays: CalendarEntry[]): string {
  const names = birthdays.map(({ title, startDate }) =>
    t('wren.birthdays.nameWithDate', { name: title, date: formatCalendarDate(t, startDate, 'dayAndMonth') }),
  );
  return formatList(t, names);
}

function describePeriod(question: Question, { from, to, formatLabel }: Period): Reply {
  const { t, today } = question;
  const isFromToday = hasSymbol(question, 'left', 'remaining');
  const birthdays = listBirthdays(question, { from: isFromToday && from < today ? today : from, to });
  const key = isFromToday ? 'wren.birthdays.leftInPeriod' : 'wren.birthdays.inPeriod';
  const period = formatLabel(t);
  if (birthdays.length === 0) return { text: t(`${key}.none`, { period }) };
  const sentences: string[] = [t(`${key}.list`, { period, names: formatNamesWithDates(t, birthdays) })];
  if (hasSymbol(question, 'many')) sentences.push(t('wren.birthdays.total', { total: birthdays.length }));
  return createReply(sentences.join(' '), birthdays);
}

function describeNextBirthday(question: Question, birthdays: CalendarEntry[]): Reply {
  const { t } = question;
  const date = birthdays[0]!.startDate;
  const sameDay = birthdays.filter(({ startDate }) => startDate === date);
  const names = formatList(
    t,
    sameDay.map(({ title, yearCount }) =>
      yearCount ? t('wren.birthdays.nameWithAge', { name: title, age: yearCount }) : title,
    ),
  );
  return createReply(
    t('wren.birthdays.nextInFamily', {
      countdown: formatCountdown(question, date),
      day: formatDay(question, date),
      names,
    }),
    sameDay,
  );
}

function getListedCount(question: Question): number {
  const [countWord = ''] = listWords(question.slots.count);
  if (question.slots.all || hasSymbol(question, 'all', 'everyone', 'everyones')) return Infinity;
  return Number(countWord) || COUNT_WORDS.indexOf(countWord) + 1 || DEFAULT_LISTED_COUNT;
}

export const upcomingBirthdaysIntent: Intent = {
  forms: [
    `(${SOMEONE} | [is it] (anyone | anyones | someone | someones)) ${HAS} [their | his or her] [next | upcoming | nearest | closest | soonest] [{period MONTH}] (birthday | birthdays)`,
    `(next | upcoming | nearest | closest | soonest) [family] birthday [boy or girl]`,
    `[next | upcoming] [{count (NUMBER | two | three | four | five | few | couple [of])}] [family] birthdays`,
    `(any | there | which | what) [family] birthday`,
    `how many birthdays & ${DATE}`,
    `(all [of] [our] [family] | everyone | everyones) (birthdays | birthday) | {all birthday (list | calendar)}`,
    `${WHO} [is | will be] ([up] next | next (person | one)) [up] [in [our] family | of us] (to have | to celebrate | for | with) [their] birthday`,
    `${SOMEONE} [is] (gets | getting | turns | turning) [year] older`,
    `${SOMEONE} [is] (celebrates | celebrating) & ${DATE}`,
    `${SOMEONE} & [was | were] born (in | on | during) {period MONTH}`,
    `${SOMEONE} [has] {past (had | was)} [last | most recent] birthday [last | [most] recently]`,
    `[whose | when] [was] ({past (last | most recent)} birthday | birthday was {recent (last | most recent)})`,
    '(did | have) (i | we) {past (miss | missed | forget | forgotten)} [any | anyone | anyones | someone | someones] (birthday | birthdays)',
    `(who | anyone) [is] (next | [up] next) & birthday [wise | list]`,
    `[family] birthday (next | ${SOON} | ${DATE})`,
    `${WHO} [is | are] {period MONTH} (baby | babies)`,
    `${WHO} (are we celebrating | do we celebrate) next`,
    `${WHO} [is] next [up | in line] to (have birthday | get older | turn year older | blow out [their] candles)`,
    `${WHO} (do | should) (i | we) [need to | have to] (buy | get | send) birthday (card | present | gift) (for | to) next`,
    `${SOMEONE} [is] (blowing | blows) out [their] candles`,
    `(next | upcoming) (person | one | relative | family member) (to have | with | having) birthday`,
    `(${WHO} [is] birthday was [it] | (${WHO} | anyone) (had | have) birthday) {period PERIOD}`,
    `whose turn is it (to have | for) birthday`,
    `who (should | do) i wish happy birthday [to] & next`,
    `{period MONTH} babies`,
    `${WHO} is [up] next (on | in) birthday (list | calendar | line)`,
  ],
  modifiers: [
    DATE,
    SOON,
    IN_FAMILY,
    WHAT_DAY,
    HOW_LONG_UNTIL,
    `${WHO} [has | has got] | what | which | any | all | anyone | there | it | if | whether | (fall | falls) | [comes | come | up | coming] (next | first | soonest | closest | nearest) [up] | list of | in line | happening | on way | (left | remaining) | going to`,
    '[do | have] (we | i) (have | got | have got) | have we | has | we celebrating | (do we have | have we got) any | (dates | date) of | (in | by) order | got | [that] (i | we) (should | need to | ought to | have to | must) (know [about] | remember | be aware of | prepare for | plan for | get ready for | worry about) | to remember | should (i | we) (know about | remember) | on [our] [family] calendar',
  ],
  answer(question) {
    const { t, slots, today } = question;
    const period = slots.period?.[0]?.period;
    const isAboutPast = Boolean(slots.past ?? slots.recent);
    if (period) return describePeriod(question, period);

    const range = isAboutPast
      ? { from: addDays(today, -YEAR_DAYS), to: addDays(today, -1) }
      : { from: today, to: addDays(today, YEAR_DAYS - 2) };
    const birthdays = listBirthdays(question, range);
    const lastDate = birthdays.at(-1)?.startDate;
    if (!lastDate) return { text: t('wren.birthdays.none') };
    if (isAboutPast) {
      const latest = birthdays.filter(({ startDate }) => startDate === lastDate);
      return createReply(t('wren.birthdays.latest', { names: formatNamesWithDates(t, latest) }), latest);
    }
    if (!hasSymbol(question, 'birthdays', 'everyone', 'everyones') && !slots.all)
      return describeNextBirthday(question, birthdays);
    const listed = birthdays.slice(0, getListedCount(question));
    return createReply(t('wren.birthdays.upcoming', { names: formatNamesWithDates(t, listed) }), listed);
  },
};
