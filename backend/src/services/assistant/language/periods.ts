import { Temporal } from 'temporal-polyfill';
import { formatCalendarDate } from '../../../i18n/formats.js';
import type { Translator } from '../../../i18n/index.js';

export interface Period {
  from: string;
  to: string;
  /** Returns an adverbial, such as "in March" or "this week". */
  formatLabel(t: Translator): string;
  /** From 1 for Monday, if the period is a bare weekday, which may also mean that day of a later week. */
  weekday?: number;
}

export interface PeriodMatch {
  period: Period;
  wordCount: number;
  /** True if the phrase has a month name, as "March" and "15 March" do. */
  hasMonthName: boolean;
}

type PlainDate = Temporal.PlainDate;
type CalendarUnit = 'weekend' | 'week' | 'month' | 'year';
type SpanUnit = 'day' | 'week' | 'month';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY_NAMES = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
export const CALENDAR_WORDS = [...MONTH_NAMES, ...WEEKDAY_NAMES, 'today', 'tomorrow', 'weekend', 'month', 'week'];

const OFFSETS: Record<string, number> = { last: -1, yesterday: -1, next: 1, tomorrow: 1 };
const COUNTS: Record<string, number> = {
  couple: 2,
  two: 2,
  few: 3,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  ten: 10,
};
const MONTH = `${MONTH_NAMES.join('|')}|${MONTH_NAMES.map((name) => name.slice(0, 3)).join('|')}|sept`;
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');
const DAY = `(\\d\\d?|${ORDINALS.join('|')})(?:st|nd|rd|th)?`;

/** From 1 to 12, also for an abbreviation such as "sept". */
export function parseMonth(word: string): number | undefined {
  const index = MONTH_NAMES.findIndex(
    (name) => name === word || word === name.slice(0, 3) || (word === 'sept' && name === 'september'),
  );
  return index < 0 ? undefined : index + 1;
}

function createPeriod(firstDay: PlainDate, length: Temporal.DurationLike, formatLabel: Period['formatLabel']): Period {
  return { from: firstDay.toString(), to: firstDay.add(length).subtract({ days: 1 }).toString(), formatLabel };
}

function createDay(date: PlainDate, style: 'dayAndMonth' | 'weekdayDayAndMonth'): Period {
  return createPeriod(date, { days: 1 }, (t) =>
    t('wren.dates.onDate', { date: formatCalendarDate(t, date.toString(), style) }),
  );
}

function createRelativeDay(today: PlainDate, word: string): Period {
  const key = word === 'tomorrow' || word === 'yesterday' ? word : 'today';
  return createPeriod(today.add({ days: OFFSETS[word] ?? 0 }), { days: 1 }, (t) => t(`wren.dates.${key}`));
}

/** Returns the first day of `monthWord` in the year of `today`, or in the next year if that month has ended. */
function findMonthStart(today: PlainDate, monthWord: string): PlainDate {
  const month = parseMonth(monthWord)!;
  return today.with({ month, day: 1, year: today.year + (month < today.month ? 1 : 0) });
}

function createMonth(monthStart: PlainDate): Period {
  return createPeriod(monthStart, { months: 1 }, (t) =>
    t('wren.dates.inMonth', { month: formatCalendarDate(t, monthStart.toString(), 'month') }),
  );
}

function createDayOfMonth(monthStart: PlainDate, dayWord: string): Period | undefined {
  const day = ORDINALS.indexOf(dayWord) + 1 || Number(dayWord);
  if (day < 1 || day > monthStart.daysInMonth) return undefined;
  return createDay(monthStart.with({ day }), 'dayAndMonth');
}

/** A week starts on `firstWeekday`. A weekend is the Saturday and Sunday of a week that starts on Monday. */
function createCalendarUnit(today: PlainDate, offsetWord: string, unit: string, firstWeekday: number): Period {
  const offset = OFFSETS[offsetWord] ?? 0;
  const offsetKey = offsetWord === 'last' || offsetWord === 'next' ? offsetWord : 'this';
  const formatLabel = (t: Translator): string => t(`wren.dates.${offsetKey}.${unit as CalendarUnit}`);
  const monday = today.subtract({ days: today.dayOfWeek - 1 }).add({ weeks: offset });
  if (unit === 'weekend') return createPeriod(monday.add({ days: 5 }), { days: 2 }, formatLabel);
  const weekStart = today.subtract({ days: (today.dayOfWeek - firstWeekday + 7) % 7 }).add({ weeks: offset });
  if (unit === 'week') return createPeriod(weekStart, { weeks: 1 }, formatLabel);
  if (unit === 'month') return createPeriod(today.with({ day: 1 }).add({ months: offset }), { months: 1 }, formatLabel);
  return createPeriod(today.with({ month: 1, day: 1 }).add({ years: offset }), { years: 1 }, formatLabel);
}

function createSpan(today: PlainDate, count: number, unit: string): Period {
  const formatLabel = (t: Translator): string => t(`wren.dates.within.${unit as SpanUnit}`, { count });
  return { from: today.toString(), to: today.add({ [`${unit}s`]: count }).toString(), formatLabel };
}

/** `offsetWord` "next" selects the following calendar week. That is ambiguous, so the label has the date. */
function createWeekday(today: PlainDate, offsetWord: string, weekday: string): Period {
  const dayCount = WEEKDAY_NAMES.indexOf(weekday) + 1 - today.dayOfWeek;
  const date = today.add({ days: offsetWord === 'next' ? dayCount + 7 : (dayCount + 7) % 7 });
  const period = createDay(date, 'weekdayDayAndMonth');
  return offsetWord ? period : { ...period, weekday: date.dayOfWeek };
}

/** Each pattern's groups are the arguments of its function. The first that matches decides. */
type Rule = [pattern: string, create: (today: PlainDate, ...groups: string[]) => Period | undefined];

const listRules = (firstWeekday: number): Rule[] => [
  [`the (?:next|coming) (week|month)`, (today, unit) => createSpan(today, 1, unit)],
  [`(?:the )?next (?:fortnight)`, (today) => createSpan(today, 2, 'week')],
  [
    `(?:the )?next (\\d\\d?|${Object.keys(COUNTS).join('|')}) (?:of )?(day|week|month)s`,
    (today, count, unit) => createSpan(today, COUNTS[count] ?? Number(count), unit),
  ],
  [
    '(last|this|next|the(?= weekend)) (?:coming )?(weekend|week|month|year)',
    (today, offsetWord, unit) => createCalendarUnit(today, offsetWord, unit, firstWeekday),
  ],
  ['(today|tonight|tomorrow|yesterday)', createRelativeDay],
  [`(?:(this|next) )?(?:coming )?(${WEEKDAY_NAMES.join('|')})`, createWeekday],
  [`${DAY} (?:of )?(${MONTH})`, (today, day, month) => createDayOfMonth(findMonthStart(today, month), day)],
  [`(${MONTH}) (?:the )?${DAY}`, (today, month, day) => createDayOfMonth(findMonthStart(today, month), day)],
  [`next (${MONTH})`, (today, month) => createMonth(findMonthStart(today.add({ months: 1 }), month))],
  [`(?:this |month of )?(${MONTH})`, (today, month) => createMonth(findMonthStart(today, month))],
  [
    'the (\\d\\d?)(?:st|nd|rd|th)(?! of)',
    (today, day) => createDayOfMonth(today.with({ day: 1 }).add({ months: Number(day) < today.day ? 1 : 0 }), day),
  ],
];

/** Indexed by `firstWeekday - 1`. */
const COMPILED_RULES = WEEKDAY_NAMES.map((_name, index) =>
  listRules(index + 1).map(([pattern, create]) => ({ expression: new RegExp(`^${pattern}(?= |$)`), create })),
);

/** The items whose date is in `period`. If there is none, "on Friday" takes those on any Friday. */
export function selectInPeriod<Item>(
  items: Item[],
  period: Period | undefined,
  getDates: (item: Item) => Pick<Period, 'from' | 'to'>,
): Item[] {
  if (!period) return items;
  const itemsInPeriod = items.filter((item) => getDates(item).to >= period.from && getDates(item).from <= period.to);
  return itemsInPeriod.length > 0
    ? itemsInPeriod
    : items.filter((item) => Temporal.PlainDate.from(getDates(item).from).dayOfWeek === period.weekday);
}

/** Returns the period that starts at `words[index]`, if any. */
export function matchPeriod(
  words: string[],
  index: number,
  today: string,
  firstWeekday: number,
): PeriodMatch | undefined {
  const text = words.slice(index).join(' ');
  for (const { expression, create } of COMPILED_RULES[firstWeekday - 1] ?? []) {
    const [phrase, ...groups] = expression.exec(text) ?? [];
    const period = phrase && create(Temporal.PlainDate.from(today), ...groups);
    if (!period) continue;
    const phraseWords = phrase.split(' ');
    return { period, wordCount: phraseWords.length, hasMonthName: phraseWords.some(parseMonth) };
  }
  return undefined;
}
