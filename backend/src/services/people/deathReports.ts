import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  findDeathReport,
  findDeathReportByToken,
  insertDeathReport,
  insertEligibleConfirmers,
  listEligibleConfirmerIds,
  listRecentInvitations,
  updateConfirmer,
  type DeathReportRow,
} from '../../db/repositories/deathReports.js';
import { findPerson, listLivingMembers, updatePersonDetails, type PersonRow } from '../../db/repositories/people.js';
import { ApiError, createForbiddenError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import { defineJob } from '../../jobs/definitions.js';
import { LIMITS } from '../../limits.js';
import type { DeathReport } from '../../schemas/people.js';
import { hashToken } from '../../tokens.js';
import { requireUser } from '../accounts/accounts.js';
import { personChanged } from '../families/events.js';
import { consumeMailQuota } from '../mail/mailLimit.js';
import { announceChange } from '../writes/announceChange.js';
import { mailHolder, notifyDeathReported } from './deathNotices.js';
import { computeNextReview, computeObjectionDeadline, selectEligibleConfirmers } from './deathReportRules.js';
import { validateLifeDates } from '../lifeDates.js';
import { createMemorial, revokeDeathReport } from './memorials.js';
import { getHolderId, requireVisiblePerson } from './permissions.js';

export const reviewDeathReportJob = defineJob<{ personId: string }>('deathReport.finalize');

function presentReport(context: Context, viewerId: string, person: PersonRow, report: DeathReportRow): DeathReport {
  const isConfirmed = report.confirmerId !== null;
  const isFinal = person.kind === 'memorial';
  const eligibleIds = isConfirmed || isFinal ? [] : listEligibleConfirmerIds(context.database, person);
  const openStatus = eligibleIds.length > 0 ? 'awaitingConfirmation' : 'waiting';
  return {
    ...report,
    status: isFinal ? 'final' : openStatus,
    objectionDeadline: computeObjectionDeadline(report.reportedAt, isConfirmed || eligibleIds.length > 0),
    canConfirm: eligibleIds.includes(viewerId),
  };
}

export function getDeathReport(context: Context, viewerId: string, person: PersonRow): DeathReport | null {
  const report = findDeathReport(context.database, person.id);
  return report ? presentReport(context, viewerId, person, report) : null;
}

function requireDeathReport({ database }: Context, personId: string): DeathReportRow {
  const report = findDeathReport(database, personId);
  if (!report) throw createNotFoundError('death report', personId);
  return report;
}

function scheduleReview(context: Context, { personId, reportedAt }: DeathReportRow): void {
  const runAt = computeNextReview(reportedAt, getTimestamp(context.clock));
  context.jobs.enqueue(reviewDeathReportJob, { personId }, { runAt, key: `deathReport:${personId}` });
}

function recordEligibleConfirmers(context: Context, person: PersonRow, holderId: string, reporterId: string): void {
  const { database, clock } = context;
  const { familyId } = person;
  const memberIds = listLivingMembers(database, familyId).map(({ userId }) => userId);
  const joinedAfter = getTimestamp(clock, -LIMITS.confirmerMembershipDays * DAY_MS);
  const invitations = listRecentInvitations(database, { familyId, joinedAfter });
  insertEligibleConfirmers(
    database,
    person.id,
    selectEligibleConfirmers(memberIds, { holderId, reporterId }, invitations),
  );
}

export function reportDeath(context: Context, userId: string, personId: string, deathDate: string): void {
  const { database, clock } = context;
  database.transaction(() => {
    const { person } = requireVisiblePerson(context, userId, personId);
    const holderId = getHolderId(person);
    if (holderId === null) throw createInvalidInputError(`Person "${personId}" has no account; edit the profile.`);
    if (holderId === userId) throw createForbiddenError(`Person "${personId}" is the caller's own.`);
    if (findDeathReport(database, personId)) {
      throw new ApiError(409, 'DEATH_ALREADY_REPORTED', `Person "${personId}" already has a death report.`);
    }
    validateLifeDates(clock, person.birthDate, deathDate);
    consumeMailQuota(context, userId, requireUser(context, holderId).email);

    const report = { personId, reporterId: userId, confirmerId: null, deathDate, reportedAt: getTimestamp(clock) };
    insertDeathReport(database, report);
    recordEligibleConfirmers(context, person, holderId, userId);
    updatePersonDetails(database, { ...person, deathReportedAt: report.reportedAt });
    scheduleReview(context, report);
    context.jobs.raise(personChanged, { personId });
    announceChange(context, { type: 'user', id: holderId });
    notifyDeathReported(context, person, report);
    mailHolder(context, person, report, presentReport(context, holderId, person, report).objectionDeadline);
  });
}

function isDue(context: Context, { status, objectionDeadline }: DeathReport): boolean {
  return status === 'waiting' && objectionDeadline <= getTimestamp(context.clock);
}

export function confirmDeathReport(context: Context, userId: string, personId: string): void {
  context.database.transaction(() => {
    const { person } = requireVisiblePerson(context, userId, personId);
    const report = requireDeathReport(context, personId);
    if (!listEligibleConfirmerIds(context.database, person).includes(userId)) {
      throw createForbiddenError(`The caller is not an eligible confirmer of the death of person "${personId}".`);
    }
    if (report.confirmerId !== null || person.kind === 'memorial') return;
    const confirmedReport = { ...report, confirmerId: userId };
    updateConfirmer(context.database, confirmedReport);
    context.jobs.raise(personChanged, { personId });
    if (isDue(context, presentReport(context, userId, person, confirmedReport))) {
      createMemorial(context, person, confirmedReport);
    }
  });
}

/** Makes the memorial if the report is due. Otherwise it runs again, and reminds the holder until the longer deadline. */
export function reviewDeathReport(context: Context, personId: string): void {
  const person = findPerson(context.database, personId);
  const report = findDeathReport(context.database, personId);
  if (person?.kind !== 'member' || !report) return;
  const state = presentReport(context, '', person, report);
  if (isDue(context, state)) return createMemorial(context, person, report);
  if (getTimestamp(context.clock) < computeObjectionDeadline(report.reportedAt, false)) {
    mailHolder(context, person, report, state.objectionDeadline);
  }
  scheduleReview(context, report);
}

/** The holder can cancel at any time, even after leaving the family. The reporter can only before finalization. */
export function cancelDeathReport(context: Context, userId: string, personId: string): void {
  context.database.transaction(() => {
    const subject = findPerson(context.database, personId);
    const isHolder = subject !== undefined && getHolderId(subject) === userId;
    const person = isHolder ? subject : requireVisiblePerson(context, userId, personId).person;
    const canWithdraw = requireDeathReport(context, personId).reporterId === userId && person.kind !== 'memorial';
    if (!isHolder && !canWithdraw) {
      throw createForbiddenError(`The caller may not cancel the death report of person "${personId}".`);
    }
    revokeDeathReport(context, person);
  });
}

export function findReportedPerson(context: Context, token: string): PersonRow | undefined {
  const report = findDeathReportByToken(context.database, hashToken(token));
  return report && findPerson(context.database, report.personId);
}

/** Cancels the report by the mailed `token`, which needs no session. */
export function objectToDeathReport(context: Context, token: string): void {
  context.database.transaction(() => {
    const person = findReportedPerson(context, token);
    if (person) revokeDeathReport(context, person);
  });
}
