import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  deleteDeathReport,
  findDeathReport,
  findDeathReportByToken,
  insertDeathReport,
  updateConfirmer,
  type DeathReportRow,
} from '../../db/repositories/deathReports.js';
import { deleteGuardiansOf, insertGuardian, listSolelyManagedIds } from '../../db/repositories/guardians.js';
import {
  findPerson,
  grantAdminRole,
  listLivingMembers,
  updatePersonDetails,
  type PersonRow,
} from '../../db/repositories/people.js';
import { ApiError, createForbiddenError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import { defineJob } from '../../jobs/definitions.js';
import type { DeathReport } from '../../schemas/people.js';
import { createToken, hashToken } from '../../tokens.js';
import { personChanged } from '../families/events.js';
import { notifyDeathReported, notifyFamily, OBJECTION_PERIOD_DAYS } from './deathNotices.js';
import { deathFinalized } from './events.js';
import { validateLifeDates } from './lifeDates.js';
import { getHolderId, requireVisiblePerson } from './permissions.js';

export const finalizeDeathReportJob = defineJob<{ personId: string }>('deathReport.finalize');

function isAwaitingConfirmation({ database }: Context, person: PersonRow, report: DeathReportRow): boolean {
  if (report.confirmerId !== null) return false;
  const members = listLivingMembers(database, person.familyId);
  return members.some(({ userId }) => userId !== person.userId && userId !== report.reporterId);
}

export function getDeathReport(context: Context, person: PersonRow): DeathReport | null {
  const report = findDeathReport(context.database, person.id);
  if (!report) return null;
  if (person.kind === 'memorial') return { ...report, status: 'final' };
  return { ...report, status: isAwaitingConfirmation(context, person, report) ? 'awaitingConfirmation' : 'waiting' };
}

function requireDeathReport(context: Context, person: PersonRow): DeathReport {
  const report = getDeathReport(context, person);
  if (!report) throw createNotFoundError('death report', person.id);
  return report;
}

export function reportDeath(context: Context, userId: string, personId: string, deathDate: string): void {
  const { database, clock } = context;
  database.transaction(() => {
    const { person, member } = requireVisiblePerson(context, userId, personId);
    const holderId = getHolderId(person);
    if (holderId === null) throw createInvalidInputError(`Person "${personId}" has no account; edit the profile.`);
    if (holderId === userId) throw createForbiddenError(`Person "${personId}" is the caller's own.`);
    if (findDeathReport(database, personId)) {
      throw new ApiError(409, 'DEATH_ALREADY_REPORTED', `Person "${personId}" already has a death report.`);
    }
    validateLifeDates(clock, person.birthDate, deathDate);

    const token = createToken();
    const objectionDeadline = getTimestamp(clock, OBJECTION_PERIOD_DAYS * DAY_MS);
    insertDeathReport(database, {
      personId,
      reporterId: userId,
      deathDate,
      objectionDeadline,
      tokenHash: hashToken(token),
    });
    updatePersonDetails(database, { ...person, deathReportedAt: getTimestamp(clock) });
    context.jobs.enqueue(finalizeDeathReportJob, { personId }, { runAt: objectionDeadline });
    context.jobs.raise(personChanged, { personId });
    notifyDeathReported(context, { person, holderId, reporter: member, token });
  });
}

export function confirmDeathReport(context: Context, userId: string, personId: string): void {
  context.database.transaction(() => {
    const { person } = requireVisiblePerson(context, userId, personId);
    const report = requireDeathReport(context, person);
    if (userId === report.reporterId || userId === person.userId) {
      throw createForbiddenError(`The death of person "${personId}" needs another member's confirmation.`);
    }
    if (report.status !== 'awaitingConfirmation') return;
    updateConfirmer(context.database, { personId, confirmerId: userId });
    context.jobs.raise(personChanged, { personId });
    finalizeDeathReport(context, personId);
  });
}

/** Transfers the sole guardianships of `person`, and its admin role if no other admin remains, to `guardianIds`. */
function transferRoles(context: Context, person: PersonRow, guardianIds: string[]): void {
  const { database } = context;
  const { familyId, userId: holderId } = person;
  const managedIds = holderId ? listSolelyManagedIds(database, { userId: holderId, familyId }) : [];
  for (const personId of [person.id, ...managedIds]) {
    guardianIds.forEach((userId) => insertGuardian(database, { personId, userId }));
    context.jobs.raise(personChanged, { personId });
  }
  if (!listLivingMembers(database, familyId).some((member) => member.isAdmin)) {
    guardianIds.forEach((userId) => grantAdminRole(database, { userId, familyId }));
  }
}

/** Turns the profile into a memorial, if the report is confirmed and its objection period is over. */
export function finalizeDeathReport(context: Context, personId: string): void {
  const { database } = context;
  const person = findPerson(database, personId);
  const report = findDeathReport(database, personId);
  if (person?.kind !== 'member' || !report) return;
  if (report.objectionDeadline > getTimestamp(context.clock) || isAwaitingConfirmation(context, person, report)) return;

  const livingIds = listLivingMembers(database, person.familyId).map((member) => member.userId);
  const guardianIds = [report.reporterId, report.confirmerId].flatMap((id) => (id && livingIds.includes(id) ? id : []));
  const { deathDate } = report;
  updatePersonDetails(database, { ...person, kind: 'memorial', deathDate, isDeceased: 1, deathReportedAt: null });
  transferRoles(context, person, guardianIds);
  context.jobs.raise(deathFinalized, { personId, familyId: person.familyId, holderId: person.userId });
  notifyFamily(context, person, 'memorialCreated');
}

function revokeDeathReport(context: Context, person: PersonRow): void {
  const { database } = context;
  deleteDeathReport(database, person.id);
  deleteGuardiansOf(database, person.id);
  updatePersonDetails(database, { ...person, kind: 'member', deathDate: null, isDeceased: 0, deathReportedAt: null });
  context.jobs.raise(personChanged, { personId: person.id });
  notifyFamily(context, person, 'deathReportCancelled');
}

/** The account holder can cancel at any time, also after finalization. The reporter can cancel only before it. */
export function cancelDeathReport(context: Context, userId: string, personId: string): void {
  context.database.transaction(() => {
    const { person } = requireVisiblePerson(context, userId, personId);
    const report = requireDeathReport(context, person);
    const canWithdraw = report.reporterId === userId && report.status !== 'final';
    if (person.userId !== userId && !canWithdraw) {
      throw createForbiddenError(`The caller may not cancel the death report of person "${personId}".`);
    }
    revokeDeathReport(context, person);
  });
}

export function findReportedPerson({ database }: Context, token: string): PersonRow | undefined {
  const report = findDeathReportByToken(database, hashToken(token));
  return report && findPerson(database, report.personId);
}

/** Cancels the report by the mailed `token`, which needs no membership of the family. */
export function objectToDeathReport(context: Context, token: string): void {
  context.database.transaction(() => {
    const person = findReportedPerson(context, token);
    if (person) revokeDeathReport(context, person);
  });
}
