import type { ParseKeys } from 'i18next';
import type { ArchiveRecord } from '../db/repositories/archiveSections.js';
import { formatCalendarDate, formatDateTime, formatMoney } from '../i18n/formats.js';
import type { Translator } from '../i18n/index.js';

const CONTENT_FIELDS = ['id', 'title', 'date', 'text', 'html'];
const TIME_FIELDS = ['starts', 'ends', 'opens'];
/** Fields whose value is a key of `archive.values`, such as "photoBook". */
const ENUM_FIELDS = ['kind', 'product', 'status', 'theme', 'decision', 'visibility', 'answer', 'chapter'];

/** `time` is an instant, or a calendar date, to which `timeZone` does not apply. */
function formatTime(t: Translator, time: string, timeZone: string): string {
  return time.includes('T') ? formatDateTime(t, time, timeZone) : formatCalendarDate(t, time, 'date');
}

function formatValue(t: Translator, name: string, value: string, timeZone: string): string {
  if (name.endsWith('Cents')) return formatMoney(t, Number(value));
  if (TIME_FIELDS.includes(name)) return formatTime(t, value, timeZone);
  return ENUM_FIELDS.includes(name) ? t(`archive.values.${value}` as ParseKeys, { defaultValue: value }) : value;
}

function formatField(t: Translator, name: string, value: string, timeZone: string): string {
  if (name === 'family') return value;
  if (name === 'audience') return t(value === 'all' ? 'archive.wholeFamily' : 'archive.selectedPeople');
  const label = t(`archive.fields.${name}` as ParseKeys);
  return /^is[A-Z]/.test(name) ? label : t('archive.detail', { label, value: formatValue(t, name, value, timeZone) });
}

/** Returns the line under an entry's title. `record.timeZone` takes precedence over `accountTimeZone`. */
export function formatDetails(t: Translator, record: ArchiveRecord, accountTimeZone: string): string {
  const timeZone = String(record.timeZone || accountTimeZone);
  const details = Object.entries(record)
    .filter(([name, value]) => value && !CONTENT_FIELDS.includes(name) && !name.endsWith('Id'))
    .map(([name, value]) => formatField(t, name, String(value), timeZone));
  if (record.date) details.unshift(formatTime(t, String(record.date), timeZone));
  return details.join(' · ');
}
