import type { PersonRow } from '../../db/repositories/people.js';

const listFormat = new Intl.ListFormat('en-GB');

/** "Ann, Ben and Cleo". */
export function formatList(items: string[]): string {
  return listFormat.format(items);
}

/** A person's first name, or a pet's whole name. */
export function getShortName({ name, kind }: PersonRow): string {
  return kind === 'pet' ? name : (name.split(/\s+/)[0] ?? name);
}
