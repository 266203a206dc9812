import type { Context } from '../../context.js';
import { listMemberIds } from '../../db/repositories/families.js';
import { defineEvent } from '../../jobs/definitions.js';

/** A profile was created, or its kind, dates, guardians, time zone, death report or pet-card setting changed. */
export const personChanged = defineEvent<{ personId: string }>('person.changed');

/** An account holder's profile became a memorial. */
export const deathFinalized = defineEvent<{ personId: string; familyId: string; holderId: string | null }>(
  'person.deathFinalized',
);

/** Tells the family's open apps to refetch the tree and the directory. */
export function emitPeopleChanged({ database, realtime }: Context, familyId: string): void {
  database.afterCommit(() => realtime.emitToUsers(listMemberIds(database, familyId), 'people:changed', { familyId }));
}
