import { LRUCache } from 'lru-cache';
import type { ParseKeys } from 'i18next';
import { formatCents } from '../shared/money.js';
import type { Translator } from './index.js';

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  month: { month: 'long' },
  monthAndYear: { month: 'long', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  weekdayDayAndMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  date: { dateStyle: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an `Intl.DateTimeFormat` costs far more than a call of its `format`.
const dateFormats = new LRUCache<string, Intl.DateTimeFormat>({ max: 500 });

function formatDate(locale: string, options: Intl.DateTimeFormatOptions, date: string): string {
  const key = JSON.stringify([locale, options]);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(key, format);
  return format.format(new Date(date));
}

/** `date` is YYYY-MM or YYYY-MM-DD, and has no time zone. */
export function formatCalendarDate(t: Translator, date: string, style: keyof typeof DATE_STYLES): string {
  return formatDate(t('formats.dateLocale'), { ...DATE_STYLES[style], timeZone: 'UTC' }, date);
}

/** Returns "1 June 2027 at 08:00" in English. */
export function formatDateTime(t: Translator, instant: string, timeZone: string): string {
  return formatDate(t('formats.dateLocale'), { dateStyle: 'long', timeStyle: 'short', timeZone }, instant);
}

/** Returns "10:35 AM" in English, with U+0020 in place of ICU's narrow no-break space. */
export function formatClockTime(t: Translator, instant: string, timeZone: string): string {
  return formatDate(t('formats.clockLocale'), { timeStyle: 'short', timeZone }, instant).replace(/\s/, ' ');
}

export function formatMoney(t: Translator, cents: number): string {
  return formatCents(cents, t('formats.moneyLocale'));
}

export function formatList(t: Translator, items: string[], type: Intl.ListFormatType = 'conjunction'): string {
  return new Intl.ListFormat(t('formats.listLocale'), { type }).format(items);
}

/** Returns "aunt/uncle’s partner" for `key` "auntOrUncle.partner". */
export function formatRelation(t: Translator, key: string, count = 1): string {
  return key
    .split('.')
    .map((step): string => t(`relations.${step}` as ParseKeys, { count, defaultValue: t('relations.relative') }))
    .reduce((owner, word) => t('formats.composedRelation', { owner, word }));
}
