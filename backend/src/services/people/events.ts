import type { Context } from '../../context.js';
import { listMemberIds } from '../../db/repositories/families.js';
import { findPerson } from '../../db/repositories/people.js';
import { defineEvent } from '../../jobs/definitions.js';

/** An account holder's profile became a memorial. */
export const deathFinalized = defineEvent<{ personId: string; familyId: string; holderId: string | null }>(
  'person.deathFinalized',
);

/** Emits 'people:changed' to the members of `familyId` after the commit. */
export function emitPeopleChanged({ database, realtime }: Context, familyId: string): void {
  database.afterCommit(() => realtime.emitToUsers(listMemberIds(database, familyId), 'people:changed', { familyId }));
}

export function emitPersonChanged(context: Context, personId: string): void {
  const person = findPerson(context.database, personId);
  if (person) emitPeopleChanged(context, person.familyId);
}
