import type { Context } from '../../context.js';
import { findMember, type Member } from '../../db/repositories/families.js';
import { listGuardianIds } from '../../db/repositories/guardians.js';
import { findPerson, type PersonRow } from '../../db/repositories/people.js';
import { createForbiddenError, createNotFoundError } from '../../errors.js';

interface PersonAccess {
  person: PersonRow;
  /** The caller's membership of the person's family. */
  member: Member;
}

/** Returns `userId`, or `formerUserId` after the account has left the family. */
export function getHolderId(person: PersonRow): string | null {
  return person.userId ?? person.formerUserId;
}

export function requireVisiblePerson({ database }: Context, userId: string, personId: string): PersonAccess {
  const person = findPerson(database, personId);
  const member = person && findMember(database, { userId, familyId: person.familyId });
  if (!person || !member) throw createNotFoundError('person', personId);
  return { person, member };
}

/** True if `userId` is the account or a guardian of `person`, or if it is a memorial or unlinked profile without guardians. */
export function canEditPerson({ database }: Context, userId: string, person: PersonRow): boolean {
  if (person.userId === userId) return true;
  const guardianIds = listGuardianIds(database, person.id);
  if (guardianIds.length > 0) return guardianIds.includes(userId);
  return person.kind === 'memorial' || getHolderId(person) === null;
}

export function requireEditablePerson(context: Context, userId: string, personId: string): PersonAccess {
  const access = requireVisiblePerson(context, userId, personId);
  if (!canEditPerson(context, userId, access.person)) {
    throw createForbiddenError(`The caller is neither person "${personId}" nor their guardian.`);
  }
  return access;
}
