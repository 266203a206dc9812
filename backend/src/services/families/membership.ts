import type { Context } from '../../context.js';
import { insertArchiveSnapshots } from '../../db/repositories/archiveSections.js';
import { findDeathReport } from '../../db/repositories/deathReports.js';
import { findFamily, findMember, listMembers, updateFamilyName, type Member } from '../../db/repositories/families.js';
import { deleteGuardianships, insertSuspendedGuardian, listSolelyManagedIds } from '../../db/repositories/guardians.js';
import { revokePendingInvitesBy } from '../../db/repositories/invites.js';
import {
  findAdminDeathReportId,
  grantAdminRole,
  revokeAdminRole,
  unlinkMember,
  updateRemovalNotice,
} from '../../db/repositories/memberships.js';
import { listLivingMembers } from '../../db/repositories/people.js';
import { deleteFamilyRows } from '../../db/repositories/purges.js';
import { runInTimeSlices } from '../../db/timeSlices.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { defineJob } from '../../jobs/definitions.js';
import { requireUser } from '../accounts/accounts.js';
import { enqueueMail } from '../mail/sendMail.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { memberLeft, personChanged } from './events.js';
import { appointGuardian, computeProvisionalUntil } from './guardianships.js';
import { requireAdmin, requireMember } from './members.js';

export const purgeFamilyJob = defineJob<{ familyId: string }>('families.purge');

/** The end of a membership by an admin. */
interface Removal {
  /** The death report that the admin's role derives from. */
  deathReportId: string | null;
}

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

/** The holder keeps their membership and roles while a report exists, so that cancelling it finds them unchanged. */
function assertHasNoDeathReport({ database }: Context, { personId }: Member): void {
  if (!findDeathReport(database, personId)) return;
  throw new ApiError(409, 'MEMBER_REPORTED_DEAD', `Person "${personId}" has a death report.`);
}

/** The role of `recipient` derives from the same death report as that of `admin`, if any. */
function passAdminRole({ database }: Context, admin: Member, recipient: Member): void {
  grantAdminRole(database, { ...recipient, deathReportId: findAdminDeathReportId(database, admin.personId) });
}

function notifyNewGuardian(context: Context, { userId, familyId }: Member, personId: string): void {
  const profile = { type: 'person', id: personId } as const;
  notifyUsers(context, {
    kind: 'guardianshipInherited',
    group: 'family',
    isMandatory: true,
    familyId,
    recipientIds: [userId],
    personId,
    source: profile,
    target: profile,
  });
}

function passGuardianships(context: Context, member: Member, successor: Member | undefined, removal?: Removal): void {
  const soleIds = listSolelyManagedIds(context.database, member);
  for (const guardian of deleteGuardianships(context.database, member)) {
    context.jobs.raise(personChanged, { personId: guardian.personId });
    const deathReportId = guardian.deathReportId ?? removal?.deathReportId ?? null;
    if (deathReportId !== guardian.deathReportId)
      insertSuspendedGuardian(context.database, { ...guardian, deathReportId });
    if (!successor || !soleIds.includes(guardian.personId)) continue;
    const provisionalUntil = removal ? computeProvisionalUntil(context) : guardian.provisionalUntil;
    appointGuardian(context, { ...guardian, userId: successor.userId, deathReportId, provisionalUntil });
    notifyNewGuardian(context, successor, guardian.personId);
  }
}

/**
 * Unlinks `member` and transfers its admin role and sole guardianships to a successor. Enqueues `purgeFamilyJob` if no
 * member remains.
 */
export function endMembership(context: Context, member: Member, removal?: Removal): void {
  const { database } = context;
  const otherMembers = listOtherMembers(context, member);
  const successor = otherMembers.find(({ isAdmin }) => isAdmin) ?? otherMembers[0];
  insertArchiveSnapshots(database, member.userId);
  announceChange(context, { type: 'family', id: member.familyId });
  if (listMembers(database, member.familyId).length === 1) {
    context.jobs.enqueue(purgeFamilyJob, { familyId: member.familyId });
  }

  if (successor) passAdminRole(context, member, successor);
  passGuardianships(context, member, successor, removal);
  revokePendingInvitesBy(database, member);
  unlinkMember(database, { ...member, deathReportId: removal?.deathReportId ?? null });
  context.jobs.raise(personChanged, { personId: member.personId });
  context.jobs.raise(memberLeft, member);
}

/** It needs no `consumeMailQuota`: a second removal is possible only after `userId` has accepted another invite. */
function notifyRemovedMember(context: Context, { userId, familyId }: Member): void {
  const familyName = findFamily(context.database, familyId)?.name ?? '';
  updateRemovalNotice(context.database, { userId, familyName });
  notifyUsers(context, {
    kind: 'memberRemoved',
    group: 'account',
    isMandatory: true,
    familyId: null,
    recipientIds: [userId],
    source: { type: 'user', id: userId },
    target: { type: 'archive', id: userId },
    parameters: { familyName },
  });
  enqueueMail(context, requireUser(context, userId), (t) => ({
    subject: t('mail.memberRemoved.subject', { familyName }),
    heading: t('mail.memberRemoved.subject', { familyName }),
    paragraphs: [t('mail.memberRemoved.body', { familyName }), t('mail.memberRemoved.nextSteps')],
  }));
}

/** Requires `callerId` to be an admin unless it equals `userId`. */
export function removeMember(context: Context, callerId: string, familyId: string, userId: string): void {
  context.database.transaction(() => {
    const isRemoval = callerId !== userId;
    const caller = isRemoval ? requireAdmin(context, callerId, familyId) : requireMember(context, callerId, familyId);
    const member = requireOtherMember(context, familyId, userId);
    assertHasNoDeathReport(context, member);
    const otherMembers = listOtherMembers(context, member);
    if (otherMembers.length > 0 && !otherMembers.some(({ isAdmin }) => isAdmin)) throw createLastAdminError(familyId);
    if (isRemoval) {
      endMembership(context, member, { deathReportId: findAdminDeathReportId(context.database, caller.personId) });
      notifyRemovedMember(context, member);
    } else {
      endMembership(context, member);
      updateRemovalNotice(context.database, { userId, familyName: null });
    }
  });
}

export function setMemberRole(
  context: Context,
  callerId: string,
  familyId: string,
  input: { userId: string; isAdmin: boolean },
): void {
  context.database.transaction(() => {
    const caller = requireAdmin(context, callerId, familyId);
    const member = requireOtherMember(context, familyId, input.userId);
    assertHasNoDeathReport(context, member);
    if (input.isAdmin) passAdminRole(context, caller, member);
    else if (listOtherMembers(context, member).some(({ isAdmin }) => isAdmin))
      revokeAdminRole(context.database, member.personId);
    else throw createLastAdminError(familyId);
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
