/** Limits count code points, as the server does. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function isWithinLimit(text: string, maxLength: number): boolean {
  return countCodePoints(text.trim()) <= maxLength;
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

/** The first name, or the whole name when one of `otherNames` has the same first name. */
export function shortenName(name: string, otherNames: string[]): string {
  const firstName = getFirstName(name);
  const hasNamesake = otherNames.some((otherName) => otherName !== name && getFirstName(otherName) === firstName);
  return hasNamesake ? name : firstName;
}

/** "99+" past two digits. */
export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Lower case without accents, for matching what a user types against names. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Catches typing slips before a request; the server makes the full check. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/.test(text.trim());
}
