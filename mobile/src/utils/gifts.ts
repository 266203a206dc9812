import { formatCents } from '../shared/money.generated';

/** Parses `text` such as "35", "$12.50", "12,50" or "1,200". Returns undefined for any other format. */
export function parsePriceCents(text: string): number | undefined {
  const match = /^(\d{1,3}(?:[,.]\d{3})+|\d*)(?:[.,](\d{0,2}))?$/.exec(text.replace(/[$\s]/g, ''));
  if (!match || !/\d/.test(text)) return undefined;
  const [, whole = '', fraction = ''] = match;
  return Number(whole.replace(/[,.]/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}

export function formatPrice(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}
