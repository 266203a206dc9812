import type { ReplySource } from '../../db/access/assistant.js';
import type { MessageLink } from '../../schemas/messages.js';
import { countDaysBetween, toDateInZone } from '../calendar/dates.js';
import { UnresolvedReferenceError, type Clarification, type Scope } from './question.js';

const MAX_OPTION_COUNT = 5;

const conjunction = new Intl.ListFormat('en-GB', { type: 'conjunction' });
const disjunction = new Intl.ListFormat('en-GB', { type: 'disjunction' });
const weekdayFormat = new Intl.DateTimeFormat('en-GB', { weekday: 'long', timeZone: 'UTC' });
const monthDayFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });

export function formatList(items: string[]): string {
  return conjunction.format(items);
}

export function getFirstName(name: string): string {
  return name.split(/\s+/)[0]!;
}

/** "15 January". */
export function formatMonthDay(date: string): string {
  return monthDayFormat.format(new Date(date));
}

/** "Friday 15 January", with the year unless it is the current one. */
export function formatDay({ today }: Scope, date: string): string {
  const year = date.slice(0, 4);
  return `${weekdayFormat.format(new Date(date))} ${formatMonthDay(date)}${today.startsWith(year) ? '' : ` ${year}`}`;
}

/** "Monday 18 January at 10:35 AM", in `timeZone`. */
export function formatInstant(scope: Scope, instant: string, timeZone: string): string {
  const time = new Date(instant).toLocaleTimeString('en-US', { timeZone, timeStyle: 'short' }).replace(/\s/, ' ');
  return `${formatDay(scope, toDateInZone(instant, timeZone))} at ${time}`;
}

export function formatLocalTime(scope: Scope, localTime: string): string {
  return formatInstant(scope, `${localTime}Z`, 'UTC');
}

export function formatCountdown({ today }: Scope, date: string): string {
  const dayCount = countDaysBetween(today, date);
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

export function createPersonLink(person: { id: string; name: string }): MessageLink {
  return { target: { type: 'person', id: person.id }, title: person.name };
}

export function createClarificationError(
  { key, options }: Clarification,
  sources?: ReplySource[],
): UnresolvedReferenceError {
  const shownOptions = options.slice(0, MAX_OPTION_COUNT);
  const labels = shownOptions.map((option) => option.label);
  if (options.length > MAX_OPTION_COUNT) labels.push('another');
  return new UnresolvedReferenceError({
    text: options.length === 1 ? `Do you mean ${labels[0]}?` : `Which one do you mean: ${disjunction.format(labels)}?`,
    sources: sources?.slice(0, MAX_OPTION_COUNT),
    clarification: { key, options: shownOptions },
  });
}
