import { formatCents } from './money';

/** Reads a price as people type it: "35", "$12.50", "12,50" or "1,200". Returns undefined for anything else. */
export function parsePriceCents(text: string): number | undefined {
  const match = /^(\d{1,3}(?:[,.]\d{3})+|\d*)(?:[.,](\d{0,2}))?$/.exec(text.replace(/[$\s]/g, ''));
  if (!match || !/\d/.test(text)) return undefined;
  const [, whole = '', fraction = ''] = match;
  return Number(whole.replace(/[,.]/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}

export function formatPrice(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}

/** The web address in typed or pasted text, with "https://" added if it lacks a scheme. */
export function parseLink(text: string): string | undefined {
  const link = /https?:\/\/\S+/i.exec(text)?.[0] ?? `https://${text.trim()}`;
  return /^https?:\/\/[^\s/:]+\.[^\s/:]+(:\d+)?([/?#]\S*)?$/i.test(link) ? link : undefined;
}

export function getLinkHost(link: string): string {
  return link.replace(/^https?:\/\/([^/?#]*@)?(www\.)?/i, '').replace(/[/?#].*$/, '');
}
