export interface ParsedDate {
  /** A partial date with no more precision than the source text. */
  date: string | null;
  /** A year near the event, also where `date` is null. */
  approximateYear?: number;
  warning?: 'inexactDate' | 'unreadableDate';
}

const MONTH_NAMES = [
  ...['JANUARY', 'FEBRUARY', 'MARCH', 'APRIL', 'MAY', 'JUNE'],
  ...['JULY', 'AUGUST', 'SEPTEMBER', 'OCTOBER', 'NOVEMBER', 'DECEMBER'],
];

const BEFORE_COMMON_ERA = /\bB\.? ?C\b|\bBCE\b/;
const OTHER_ERA = /HEBREW|FRENCH|ROMAN|DUNKNOWN|_/;
const OPEN_RANGE = /^(BEF|AFT|BET|FROM|TO\b|[<>])/;
const APPROXIMATE = /^(ABT|ABOUT|AROUND|APPROX|CAL|EST|INT|CIRCA|CIR|CA?\b|~)|JULIAN|\?/;
const LEAP_YEAR = 2000;

const padNumber = (value: number | string, width: number): string => String(value).padStart(width, '0');

function formatDate(year: string | undefined, month: number, day: string | undefined): string | null {
  if (month < 1 || month > MONTH_NAMES.length || Number(year) === 0) return null;
  if (day === undefined) return year === undefined ? null : `${padNumber(year, 4)}-${padNumber(month, 2)}`;
  // Leap years repeat every 400 years, and `Date.UTC` misreads the years before 100.
  const dayCount = new Date(Date.UTC(LEAP_YEAR + (Number(year ?? 0) % 400), month, 0)).getUTCDate();
  if (Number(day) < 1 || Number(day) > dayCount) return null;
  return `${year === undefined ? '-' : padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

const UNQUALIFIED_FORMS = [
  /^(?<year>\d{4})-(?<month>\d\d)(-(?<day>\d\d))?$/,
  /^(?<day>\d\d?)[ -]?(?<month>[A-Z]{3,})([ -]?(?<year>\d{3,4}))?$/,
  /^(?<month>[A-Z]{3,})[ -](?<day>\d\d?)([ -](?<year>\d{3,4}))?$/,
  /^(?<month>[A-Z]{3,})[ -](?<year>\d{3,4})$/,
];

/** "27 JUN 1885", "27th June 1885", "June 27, 1885", "1885-06-27", "JUN 1885", "27 JUN" or "1885". A two-digit year is refused. */
function parseUnqualifiedDate(text: string): string | null {
  const words = text
    .replace(/(\d)(ST|ND|RD|TH)\b/, '$1')
    .replace(/[ .,]+/g, ' ')
    .trim();
  if (/^\d{3,4}$/.test(words)) return Number(words) > 0 ? padNumber(words, 4) : null;
  const { year, month = '', day } = UNQUALIFIED_FORMS.map((form) => form.exec(words)?.groups).find(Boolean) ?? {};
  if (month === '') return null;
  return formatDate(year, Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1, day);
}

/** read-gedcom's date parser accepts only the standard's syntax, which real exports violate. */
export function parseGedcomDate(value: string): ParsedDate {
  const text = value
    .toUpperCase()
    .replace(/@#DGREGORIAN@|\bGREGORIAN\b|[()]/g, '')
    .trim();
  if (text === '') return { date: null };
  if (BEFORE_COMMON_ERA.test(text)) return { date: null, approximateYear: 0, warning: 'unreadableDate' };
  if (OTHER_ERA.test(text)) return { date: null, warning: 'unreadableDate' };

  const date = parseUnqualifiedDate(text);
  if (date) return { date, approximateYear: Number(date.slice(0, 4)) || undefined };

  const years = [...new Set(text.match(/(?<!\d)\d{3,4}(?!\d)/g))].filter((year) => Number(year) > 0);
  const [firstYear] = years;
  if (firstYear === undefined) return { date: null, warning: 'unreadableDate' };
  const approximateYear = Number(firstYear);
  const isWithinOneYear = years.length === 1 && / (AND|TO) /.test(text);
  if (OPEN_RANGE.test(text) && !isWithinOneYear) return { date: null, approximateYear, warning: 'unreadableDate' };
  if (years.length > 1 && !text.includes('/')) return { date: null, approximateYear, warning: 'unreadableDate' };
  return {
    date: padNumber(firstYear, 4),
    approximateYear,
    warning: APPROXIMATE.test(text) ? undefined : 'inexactDate',
  };
}

/** The inverse of `parseGedcomDate`. GEDCOM has no date without a year, so that is written as a phrase. */
export function formatGedcomDate(date: string): string {
  const [year, month, day] = date.replace(/^-/, '').split('-');
  const text = [day && Number(day), MONTH_NAMES[Number(month) - 1]?.slice(0, 3), year].filter(Boolean).join(' ');
  return year ? text : `(${text})`;
}
