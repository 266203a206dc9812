import { formatCents } from '../shared/money.generated';

/** Each captures the whole dollars and the cents. "1.999" matches none, because it can mean two amounts. */
const PRICE_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/,
];

/** Parses `text` such as "35", "$12.50", "12,50" or "1,200". Returns undefined for any other format. */
export function parsePriceCents(text: string): number | undefined {
  const amount = text.replace('$', '').trim();
  const match = PRICE_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match || !/\d/.test(amount)) return undefined;
  const [, whole = '', fraction = ''] = match;
  return Number(whole.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}

export function formatPrice(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}
