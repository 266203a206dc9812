import type { ArchiveRecord } from '../db/repositories/archiveSections.js';
import { capitalize } from '../services/capitalize.js';
import { formatCents } from '../shared/money.js';

const CONTENT_FIELDS = ['id', 'title', 'date', 'text', 'html'];
const TIME_FIELDS = ['starts', 'ends', 'opens'];
/** Fields whose value is one of the server's identifiers, such as "photoBook". */
const ENUM_FIELDS = ['kind', 'product', 'status'];

function splitCamelCase(identifier: string): string {
  return identifier.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

/** `time` is an instant, or a calendar date, which no time zone shifts. */
function formatTime(time: string, instantFormat: Intl.DateTimeFormat): string {
  const date = new Date(time);
  return time.includes('T')
    ? instantFormat.format(date)
    : date.toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

function formatField(name: string, value: string, instantFormat: Intl.DateTimeFormat): string {
  if (name === 'family') return value;
  if (name === 'audience') return value === 'all' ? 'Whole family' : 'Selected people';
  const label = capitalize(splitCamelCase(name.replace(/Cents$/, '')));
  if (name.endsWith('Cents')) return `${label}: ${formatCents(Number(value))}`;
  if (TIME_FIELDS.includes(name)) return `${label}: ${formatTime(value, instantFormat)}`;
  return `${label}: ${ENUM_FIELDS.includes(name) ? splitCamelCase(value) : value}`;
}

export function createInstantFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeStyle: 'short', timeZone });
}

/** The line under an entry's title. A record with a time zone of its own shows its times in that zone. */
export function formatDetails(record: ArchiveRecord, accountFormat: Intl.DateTimeFormat): string {
  const instantFormat = record.timeZone ? createInstantFormat(String(record.timeZone)) : accountFormat;
  const details = Object.entries(record)
    .filter(([name, value]) => value && !CONTENT_FIELDS.includes(name) && !name.endsWith('Id'))
    .map(([name, value]) => formatField(name, String(value), instantFormat));
  if (record.date) details.unshift(formatTime(String(record.date), instantFormat));
  return details.join(' · ');
}
