import type { Context } from '../../context.js';
import { insertArchiveSnapshots } from '../../db/repositories/archiveSections.js';
import { findMember, listMembers, updateFamilyName, type Member } from '../../db/repositories/families.js';
import { insertGuardian, listGuardianIds } from '../../db/repositories/guardians.js';
import { revokePendingInvitesBy } from '../../db/repositories/invites.js';
import { deleteGuardianships, unlinkMember, updateAdminFlag } from '../../db/repositories/memberships.js';
import { listLivingMembers } from '../../db/repositories/people.js';
import { deleteFamilyRows } from '../../db/repositories/purges.js';
import { runInTimeSlices } from '../../db/timeSlices.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { defineJob } from '../../jobs/definitions.js';
import { announceChange } from '../writes/announceChange.js';
import { memberLeft, personChanged } from './events.js';
import { requireAdmin, requireMember } from './members.js';

export const purgeFamilyJob = defineJob<{ familyId: string }>('families.purge');

/** Excludes deceased members, who cannot become an admin or a guardian. */
function listOtherMembers({ database }: Context, member: Member): Member[] {
  const livingIds = listLivingMembers(database, member.familyId).map(({ userId }) => userId);
  return listMembers(database, member.familyId).filter(
    ({ userId }) => userId !== member.userId && livingIds.includes(userId),
  );
}

function requireOtherMember({ database }: Context, familyId: string, userId: string): Member {
  const member = findMember(database, { userId, familyId });
  if (!member) throw createNotFoundError('member', userId);
  return member;
}

function createLastAdminError(familyId: string): ApiError {
  return new ApiError(409, 'LAST_ADMIN', `Family "${familyId}" would have no admin; promote another member first.`);
}

/**
 * Unlinks `member` and transfers its admin role and sole guardianships to a successor. Enqueues `purgeFamilyJob` if no
 * member remains.
 */
export function endMembership(context: Context, member: Member): void {
  const { database } = context;
  const otherMembers = listOtherMembers(context, member);
  const successor = otherMembers.find(({ isAdmin }) => isAdmin) ?? otherMembers[0];
  insertArchiveSnapshots(database, member.userId);
  announceChange(context, { type: 'family', id: member.familyId });
  if (listMembers(database, member.familyId).length === 1) {
    context.jobs.enqueue(purgeFamilyJob, { familyId: member.familyId });
  }

  if (successor) updateAdminFlag(database, { personId: successor.personId, isAdmin: 1 });
  for (const personId of deleteGuardianships(database, member)) {
    if (successor && listGuardianIds(database, personId).length === 0)
      insertGuardian(database, { personId, userId: successor.userId });
    context.jobs.raise(personChanged, { personId });
  }
  revokePendingInvitesBy(database, member);
  unlinkMember(database, member.personId);
  context.jobs.raise(personChanged, { personId: member.personId });
  context.jobs.raise(memberLeft, member);
}

/** Requires `callerId` to be an admin unless it equals `userId`. */
export function removeMember(context: Context, callerId: string, familyId: string, userId: string): void {
  context.database.transaction(() => {
    if (callerId === userId) requireMember(context, callerId, familyId);
    else requireAdmin(context, callerId, familyId);
    const member = requireOtherMember(context, familyId, userId);
    const otherMembers = listOtherMembers(context, member);
    if (otherMembers.length > 0 && !otherMembers.some(({ isAdmin }) => isAdmin)) throw createLastAdminError(familyId);
    endMembership(context, member);
  });
}

export function setMemberRole(
  context: Context,
  callerId: string,
  familyId: string,
  input: { userId: string; isAdmin: boolean },
): void {
  context.database.transaction(() => {
    requireAdmin(context, callerId, familyId);
    const member = requireOtherMember(context, familyId, input.userId);
    if (!input.isAdmin && !listOtherMembers(context, member).some(({ isAdmin }) => isAdmin))
      throw createLastAdminError(familyId);
    updateAdminFlag(context.database, { personId: member.personId, isAdmin: Number(input.isAdmin) });
    context.jobs.raise(personChanged, { personId: member.personId });
    announceChange(context, { type: 'family', id: familyId });
  });
}

export function renameFamily(context: Context, userId: string, familyId: string, name: string): void {
  requireAdmin(context, userId, familyId);
  updateFamilyName(context.database, { familyId, name });
  announceChange(context, { type: 'family', id: familyId });
}

export function purgeFamily({ database }: Context, familyId: string): Promise<void> {
  return runInTimeSlices(database, deleteFamilyRows(database, familyId));
}
