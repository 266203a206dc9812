import { getAnniversaryDate, LEAP_DAY } from '../../calendar/anniversaries.js';
import { describeBirths, formatPartialDate, type Birth } from '../births.js';
import { formatCountdown, formatDay } from '../formatting.js';
import { DATE, HOW_LONG_UNTIL, NAMED, SOON, SUBJECT, WHAT_DAY } from '../language/grammar.js';
import { hasSymbol, type Intent, type Question } from '../question.js';

const BIRTHDAY = '[next | upcoming] (birthday | date of birth | birth year | birth month)';

function describeBirthday(question: Question, { name, birthDate, monthDay, nextDate, nextAge }: Birth): string {
  const { t } = question;
  const values = { name, day: formatDay(question, nextDate), countdown: formatCountdown(question, nextDate) };
  const thisYearDate = getAnniversaryDate(monthDay, parseInt(question.today));
  if (question.slots.thisYear && thisYearDate !== nextDate)
    return t('wren.birthdays.passed', { ...values, pastDay: formatDay(question, thisYearDate) });
  const asksForBirth = hasSymbol(question, 'born', 'birth', 'was');
  if (nextAge === undefined) return t(asksForBirth ? 'wren.birthdays.nextWithoutYear' : 'wren.birthdays.next', values);
  if (asksForBirth || monthDay === LEAP_DAY)
    return t('wren.birthdays.nextWithBirth', { ...values, age: nextAge, when: formatPartialDate(t, birthDate) });
  return t('wren.birthdays.nextWithAge', { ...values, age: nextAge });
}

export const birthdayIntent: Intent = {
  forms: [
    `${SUBJECT} ${BIRTHDAY}`,
    `${BIRTHDAY} [is it] [of | for] {subject ${NAMED} [and ${NAMED}]}`,
    // "June birthdays" are those of the month.
    `{subject (KIN | their | ${NAMED}+ and ${NAMED})} birthdays`,
    `birthday (date | day) (of | for) {subject ${NAMED}}`,
    `birthdays (of | for) {subject (KIN | ${NAMED}+ and ${NAMED})}`,
    `${WHAT_DAY} was ${SUBJECT} birthday`,
    `(when | [in | on] (what | which) (year | date | day | month)) & [was | were] ${SUBJECT} [was | were] born [in | on]`,
    `${WHAT_DAY} & ${SUBJECT} (have | has | celebrate | celebrates) [his | her | their] birthday`,
    `((is | if | whether) [it | it is] ${SUBJECT} birthday [is] | was ${SUBJECT} born) (${DATE} | ${SOON})`,
    `is {period PERIOD} ${SUBJECT} birthday`,
    `(has | did | have) (i | we) (missed | miss) ${SUBJECT} birthday`,
    `how (far [away | off] | close) is ${SUBJECT} birthday`,
  ],
  modifiers: [
    WHAT_DAY,
    HOW_LONG_UNTIL,
    '[on] what | (have | got | have got) | for $ | it | (fall | falls | land | lands) [on] | {thisYear this year} | (on | in) $ | (date | day) [of] | how soon',
    SOON,
  ],
  answer(question) {
    // The reply has the weekday of `nextDate` only, not of `birthDate`.
    if (hasSymbol(question, 'born') && hasSymbol(question, 'week')) return undefined;
    return describeBirths(question, (birth) => describeBirthday(question, birth));
  },
};
