import { formatCalendarDate } from '../../../i18n/formats.js';
import { getAnniversaryDate } from '../../calendar/anniversaries.js';
import { describeBirths, type Birth } from '../births.js';
import { formatDay } from '../formatting.js';
import { AUXILIARY, NAMED, SUBJECT, WHAT_DAY } from '../language/grammar.js';
import { listWords } from '../language/tokens.js';
import type { Intent, Question } from '../question.js';

const HOW_OLD = '(how (old | young) | what (age | ages) | how many years old)';
const SMALL_NUMBERS = 'one two three four five six seven eight nine ten'.split(' ');
const SMALL_NUMBER = SMALL_NUMBERS.join(' | ');
const MAX_AGE = 130;

function describeAge(question: Question, { name, monthDay, birthYear, nextDate, nextAge }: Birth): string {
  const { t, slots, today } = question;
  const day = formatDay(question, nextDate);
  if (birthYear === undefined || nextAge === undefined) return t('wren.birthdays.age.unknown', { name, day });

  const [number = slots.nextYear && parseInt(today) + 1] = listWords(slots.age ?? slots.year).map(
    (word) => SMALL_NUMBERS.indexOf(word) + 1 || parseInt(word),
  );
  if (number === undefined) {
    return nextDate === today
      ? t('wren.birthdays.age.today', { name, age: nextAge })
      : t('wren.birthdays.age.current', { name, age: nextAge - 1, nextAge, day });
  }
  const year = slots.age ? birthYear + number : number;
  if (year <= birthYear || year > birthYear + MAX_AGE)
    return t('wren.birthdays.age.birthYear', { name, year: birthYear });
  const date = getAnniversaryDate(monthDay, year);
  return t(`wren.birthdays.age.${date < today ? 'past' : 'future'}`, {
    name,
    age: year - birthYear,
    date: formatCalendarDate(t, date, 'date'),
  });
}

export const ageIntent: Intent = {
  forms: [
    `${HOW_OLD} [would | must] & ${SUBJECT} ${AUXILIARY} [turn | turns | turning]`,
    `${HOW_OLD} & ${SUBJECT} ${AUXILIARY} [turn | turns | turning] {nextYear next year}`,
    `${HOW_OLD} [was] & ${SUBJECT} ${AUXILIARY} [turn | turns | turning] in {year NUMBER}`,
    `${HOW_OLD} & ${SUBJECT} ${AUXILIARY} (turn | turns | turning | be) [on | in] {period (MONTH | PERIOD)}`,
    `${SUBJECT} [current] (age | ages)`,
    `[current] (age | ages) [of] {subject ${NAMED} [and ${NAMED}]}`,
    `what (is | will) ${SUBJECT} [be] (turn | turning)`,
    `how many candles [on | for] ${SUBJECT} [cake]`,
    `(${WHAT_DAY} | [in] (what | which) year) [did] & ${SUBJECT} ${AUXILIARY} (turn | turns | turning | turned | be) {age (NUMBER | ${SMALL_NUMBER})}`,
    `${WHAT_DAY} is ${SUBJECT} {age ORDINAL} [birthday]`,
    `${SUBJECT} [is] [turning] NUMBER [years old] [now | this year] (is not (he | she) | right) $`,
    `(is | has | if | whether | will) ${SUBJECT} [is | has | be] [turned | turning | turn | nearly | almost] (NUMBER | ${SMALL_NUMBER}) [or NUMBER] [years old] [yet | already]`,
    `(who | which [one]) is (older | younger) & {subject ${NAMED} or ${NAMED}}`,
    `(what | which) birthday is (it | this) for ${SUBJECT}`,
    `${SUBJECT} (is | will be) (turning | going to be) what`,
    `${HOW_OLD} did ${SUBJECT} turn`,
  ],
  modifiers: [
    'what (is | are) | [right] now | these days | nowadays | today | at (moment | present) | this year | years old | in years',
    '[on | at | come] [his | her | their | my | this] [next | coming | upcoming] birthday | next',
  ],
  answer(question) {
    // Another reading matches these words with the `nextYear` slot.
    if (/^next (coming )?year$/.test(listWords(question.slots.period).join(' '))) return undefined;
    return describeBirths(question, (birth) => describeAge(question, birth));
  },
};
