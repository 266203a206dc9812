// Copied from backend/src/shared/money.ts by `npm run generate:api`. Do not edit.

/** Formats `cents` as US dollars: 4999 is "$49.99" in the default `locale`. */
export function formatCents(cents: number, locale = 'en-US'): string {
  return (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'USD' });
}
