import type { ReplySource } from '../../db/access/assistant.js';
import { formatCalendarDate, formatClockTime, formatList } from '../../i18n/formats.js';
import type { Translator } from '../../i18n/index.js';
import type { MessageLink } from '../../schemas/messages.js';
import { countDaysBetween, toDateInZone } from '../calendar/dates.js';
import { UnresolvedReferenceError, type Clarification, type Scope } from './question.js';

const MAX_OPTION_COUNT = 5;

/** Returns "Friday 15 January" in English, with the year unless it is that of `today`. */
export function formatDay({ t, today }: Scope, date: string): string {
  return t('formats.weekdayAndDate', {
    weekday: formatCalendarDate(t, date, 'weekday'),
    date: formatCalendarDate(t, date, today.startsWith(date.slice(0, 4)) ? 'dayAndMonth' : 'date'),
  });
}

/** Returns "Monday 18 January at 10:35 AM" in English, in `timeZone`. */
export function formatInstant(scope: Scope, instant: string, timeZone: string): string {
  const day = formatDay(scope, toDateInZone(instant, timeZone));
  return scope.t('formats.dayAndTime', { day, time: formatClockTime(scope.t, instant, timeZone) });
}

export function formatLocalTime(scope: Scope, localTime: string): string {
  return formatInstant(scope, `${localTime}Z`, 'UTC');
}

export function formatCountdown({ t, today }: Scope, date: string): string {
  const count = countDaysBetween(today, date);
  if (count === 0) return t('wren.dates.today');
  return count === 1 ? t('wren.dates.tomorrow') : t('wren.dates.inDays', { count });
}

export function createPersonLink(person: { id: string; name: string }): MessageLink {
  return { target: { type: 'person', id: person.id }, title: person.name };
}

export function createClarificationError(
  t: Translator,
  { key, options }: Clarification,
  sources?: ReplySource[],
): UnresolvedReferenceError {
  const shownOptions = options.slice(0, MAX_OPTION_COUNT);
  const labels = shownOptions.map((option) => option.label);
  if (options.length > MAX_OPTION_COUNT) labels.push(t('wren.conversation.otherOption'));
  return new UnresolvedReferenceError({
    text:
      options.length === 1
        ? t('wren.conversation.confirmOption', { option: labels[0]! })
        : t('wren.conversation.chooseOption', { options: formatList(t, labels, 'disjunction') }),
    sources: sources?.slice(0, MAX_OPTION_COUNT),
    clarification: { key, options: shownOptions },
  });
}
