import { getCalledName, type NamedSubject } from '../shared/names.generated';

/** `LIMITS` are in code points, as on the server. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function isWithinLimit(text: string, maxLength: number): boolean {
  return countCodePoints(text.trim()) <= maxLength;
}

/** `getCalledName`, or the whole name when one of `people` is called the same. */
export function shortenName(person: NamedSubject, people: NamedSubject[]): string {
  const calledName = getCalledName(person);
  const hasNamesake = people.some((other) => other.name !== person.name && getCalledName(other) === calledName);
  return hasNamesake ? person.name : calledName;
}

/** Returns "99+" for a `count` above 99. */
export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Returns `text` in lower case without diacritics, for matching a query against names. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** A syntax check of `text` before a request; the server performs the full validation. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/.test(text.trim());
}
