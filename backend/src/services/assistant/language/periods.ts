import { Temporal } from 'temporal-polyfill';
import { MONTH_NAMES, parseMonth } from './vocabulary.js';
import { capitalize } from '../../capitalize.js';

export interface Period {
  from: string;
  to: string;
  /** Completes a sentence, as "in March" or "this week" do. */
  label: string;
}

const WEEKDAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const OFFSETS: Record<string, number> = { last: -1, this: 0, the: 0, next: 1 };

function createPeriod(firstDay: Temporal.PlainDate, dayCount: number, label: string): Period {
  return { from: firstDay.toString(), to: firstDay.add({ days: dayCount - 1 }).toString(), label };
}

/** "in March" is this March until it has ended, and then the next. "May" needs a word around it that makes it a month. */
function parseNamedMonth(words: string[], today: Temporal.PlainDate): Period | undefined {
  const index = words.findIndex(
    (word, wordIndex) =>
      parseMonth(word) && (word !== 'may' || !/^(i|we|you|be|have)$/.test(words[wordIndex + 1] ?? '')),
  );
  const month = parseMonth(words[index] ?? '');
  if (!month) return undefined;
  const firstDay = today.with({ month, day: 1, year: today.year + (month < today.month ? 1 : 0) });
  const monthName = capitalize(MONTH_NAMES[month - 1]!);
  const day = parseInt(words.find((word) => /^\d\d?(st|nd|rd|th)?$/.test(word)) ?? '');
  if (day >= 1 && day <= firstDay.daysInMonth) return createPeriod(firstDay.with({ day }), 1, `on ${day} ${monthName}`);
  return createPeriod(firstDay, firstDay.daysInMonth, `in ${monthName}`);
}

/** The stretch of days that a question names, if any. Weeks run from Monday to Sunday. */
export function parsePeriod(template: string, todayDate: string): Period | undefined {
  const today = Temporal.PlainDate.from(todayDate);
  const monday = today.subtract({ days: today.dayOfWeek - 1 });
  const [phrase = '', offsetWord = '', unit] =
    /\b(last|this|next|the(?= weekend)) (?:coming )?(weekend|week|month)\b/.exec(template) ?? [];
  const offset = OFFSETS[offsetWord] ?? 0;
  const weekdayIndex = WEEKDAY_NAMES.findIndex((name) => template.includes(name));
  const [, spanCount, spanUnit] = /\bnext (\d{1,2}) (day|week)s\b/.exec(template) ?? [];

  if (spanCount)
    return createPeriod(
      today,
      Number(spanCount) * (spanUnit === 'week' ? 7 : 1) + 1,
      `in the next ${spanCount} ${spanUnit}s`,
    );
  if (unit === 'weekend')
    return createPeriod(monday.add({ weeks: offset, days: 5 }), 2, offset === 0 ? 'this weekend' : phrase);
  if (unit === 'week') return createPeriod(monday.add({ weeks: offset }), 7, phrase);
  if (unit === 'month') {
    const firstDay = today.with({ day: 1 }).add({ months: offset });
    return createPeriod(firstDay, firstDay.daysInMonth, phrase);
  }
  if (/\b(today|tonight)\b/.test(template)) return createPeriod(today, 1, 'today');
  if (/\btomorrow\b/.test(template)) return createPeriod(today.add({ days: 1 }), 1, 'tomorrow');
  if (/\byesterday\b/.test(template)) return createPeriod(today.subtract({ days: 1 }), 1, 'yesterday');
  if (weekdayIndex >= 0) {
    const day = today.add({ days: (weekdayIndex + 8 - today.dayOfWeek) % 7 });
    return createPeriod(day, 1, `on ${capitalize(WEEKDAY_NAMES[weekdayIndex]!)}`);
  }
  return parseNamedMonth(template.split(' '), today);
}
