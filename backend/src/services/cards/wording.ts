import type { PersonRow } from '../../db/repositories/people.js';
import { getFirstName } from '../../shared/names.js';

/** A person's first name, or a pet's whole name. */
export function getShortName({ name, kind }: PersonRow): string {
  return kind === 'pet' ? name : getFirstName(name);
}
