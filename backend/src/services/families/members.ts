import type { Context } from '../../context.js';
import { findMember, listMemberIds, type Member } from '../../db/repositories/families.js';
import { listGuardianIds, listNonProvisionalGuardianIds } from '../../db/repositories/guardians.js';
import { findPerson, type PersonRow } from '../../db/repositories/people.js';
import { createForbiddenError, createInvalidInputError, createNotFoundError } from '../../errors.js';

export function requireMember({ database }: Context, userId: string, familyId: string): Member {
  const member = findMember(database, { userId, familyId });
  if (!member) throw createNotFoundError('family', familyId);
  return member;
}

export function requireAdmin(context: Context, userId: string, familyId: string): Member {
  const member = requireMember(context, userId, familyId);
  if (!member.isAdmin) throw createForbiddenError(`The caller is not an admin of family "${familyId}".`);
  return member;
}

export function requireMemberIds({ database }: Context, familyId: string, userIds: string[]): void {
  const memberIds = listMemberIds(database, familyId);
  const unknownId = userIds.find((userId) => !memberIds.includes(userId));
  if (unknownId) throw createInvalidInputError(`User id "${unknownId}" is not a member of family "${familyId}".`);
}

export function requireFamilyPerson({ database }: Context, familyId: string, personId: string): PersonRow {
  const person = findPerson(database, personId);
  if (person?.familyId !== familyId) throw createNotFoundError('person', personId);
  return person;
}

/** Returns `personId` if it is the Person of `member` or a profile that `member` is a guardian of; throws otherwise. */
export function requireActablePerson(context: Context, member: Member, personId: string): PersonRow {
  const person = requireFamilyPerson(context, member.familyId, personId);
  if (person.userId !== member.userId && !listGuardianIds(context.database, personId).includes(member.userId)) {
    throw createForbiddenError(`The caller is neither person "${personId}" nor their guardian.`);
  }
  return person;
}

/** The user ids that are notified and authorized for `personId`: its `userId`, or else its guardians. */
export function listRepresentativeIds({ database }: Context, personId: string): string[] {
  const person = findPerson(database, personId);
  return person?.kind === 'member' && person.userId ? [person.userId] : listGuardianIds(database, personId);
}

/** The user ids for which `canSeeSecretsOf(personId)` holds. */
export function listSecretViewerIds({ database }: Context, personId: string): string[] {
  const person = findPerson(database, personId);
  if (person?.userId) return [person.userId];
  return person?.formerUserId ? [] : listNonProvisionalGuardianIds(database, personId);
}
