import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import {
  findGrant,
  findVisibleGrant,
  listOwnerGrants,
  listVisibleUnapprovedGrants,
  type GrantRow,
  type VisibleGrantRow,
} from '../../db/repositories/accessGrants.js';
import { createForbiddenError, createNotFoundError } from '../../errors.js';
import { defineJob } from '../../jobs/definitions.js';
import { LIMITS } from '../../limits.js';
import type { AccessGrant } from '../../schemas/accessGrants.js';
import { requireMember } from '../families/members.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { grantApproved } from './events.js';
import { changeGrant, notifyGrantViewers } from './status.js';

export const approveScheduledGrantJob = defineJob<{ grantId: string }>('accessGrants.approveScheduled');

const REQUEST_KINDS = ['accessRequested', 'accessHandoverRequested', 'accessScheduled', 'accessObjected'] as const;

export function presentGrantPage(rows: VisibleGrantRow[], request: PageRequest): Page<AccessGrant> {
  const grants = rows.map((row) => ({ ...row, isOwner: Boolean(row.isOwner), hasAccount: Boolean(row.hasAccount) }));
  return toPage(grants, request, (grant) => grant.createdAt);
}

export function listAccessRequests(
  context: Context,
  userId: string,
  familyId: string,
  request: PageRequest,
): Page<AccessGrant> {
  requireMember(context, userId, familyId);
  const parameters = { ...toPageParameters(request, 'oldestFirst'), viewerId: userId, familyId };
  return presentGrantPage(listVisibleUnapprovedGrants(context.database, parameters), request);
}

function requireGrant({ database }: Context, userId: string, id: string): GrantRow & Pick<AccessGrant, 'approval'> {
  const visibleGrant = findVisibleGrant(database, { viewerId: userId, id });
  const grant = findGrant(database, id);
  if (!visibleGrant || !grant) throw createNotFoundError('accessGrant', id);
  return { ...grant, approval: visibleGrant.approval };
}

function recordDecision(context: Context, grant: GrantRow, deciderId: string, status: 'approved' | 'declined'): void {
  changeGrant(context, grant, { status, deciderId });
  for (const kind of REQUEST_KINDS) withdrawNotifications(context, { type: 'accessGrant', id: grant.id }, { kind });
  if (status === 'approved') context.jobs.raise(grantApproved, { grantId: grant.id });
}

function scheduleApproval(context: Context, grant: GrantRow, adminId: string): void {
  const approvesAt = getTimestamp(context.clock, LIMITS.objectionDays * DAY_MS);
  changeGrant(context, grant, { status: 'scheduled', deciderId: adminId, approvesAt });
  const options = { runAt: approvesAt, key: `accessGrant:${grant.id}` };
  context.jobs.enqueue(approveScheduledGrantJob, { grantId: grant.id }, options);
  notifyGrantViewers(context, grant, 'accessScheduled', adminId);
}

export function approveGrant(context: Context, userId: string, id: string): void {
  context.database.transaction(() => {
    const grant = requireGrant(context, userId, id);
    if (grant.approval === 'none') throw createForbiddenError(`The caller may only object to access grant "${id}".`);
    if (grant.status === 'approved') return;
    if (grant.approval === 'immediate') recordDecision(context, grant, userId, 'approved');
    else if (grant.status !== 'scheduled') scheduleApproval(context, grant, userId);
  });
}

/** Refuses a request or objects to a scheduled approval. Only the owner can remove an approved reader. */
export function declineGrant(context: Context, userId: string, id: string): void {
  context.database.transaction(() => {
    const grant = requireGrant(context, userId, id);
    if (grant.status === 'approved' && grant.ownerId !== userId) {
      throw createForbiddenError(`Access grant "${id}" is approved, and the caller is not its owner.`);
    }
    recordDecision(context, grant, userId, 'declined');
    if (grant.status === 'scheduled') notifyGrantViewers(context, grant, 'accessObjected', userId);
  });
}

/** The grant returns to 'pending' if its admin could no longer schedule it, as when a reader has joined since. */
export function approveScheduledGrant(context: Context, grantId: string): void {
  const grant = findGrant(context.database, grantId);
  if (grant?.status !== 'scheduled') return;
  const adminId = grant.deciderId ?? '';
  const { approval = 'none' } = findVisibleGrant(context.database, { viewerId: adminId, id: grantId }) ?? {};
  if (approval !== 'none') return recordDecision(context, grant, adminId, 'approved');
  changeGrant(context, grant, { status: 'pending', deciderId: null });
  notifyGrantViewers(context, grant, 'accessRequested');
}

/** Call when the decisions on the secrets of `ownerId` pass to other members. */
export function announcePendingGrants(context: Context, owner: { ownerId: string; familyId: string }): void {
  for (const grant of listOwnerGrants(context.database, owner)) {
    if (grant.status === 'pending') notifyGrantViewers(context, grant, 'accessRequested');
  }
}

/** Returns to `ownerId` every decision that another member made on their secrets. */
export function reopenGrants(context: Context, owner: { ownerId: string; familyId: string }): void {
  for (const grant of listOwnerGrants(context.database, owner)) {
    if (grant.deciderId === owner.ownerId) continue;
    changeGrant(context, grant, { status: 'pending', deciderId: null });
    notifyGrantViewers(context, grant, 'accessRequested');
  }
}
