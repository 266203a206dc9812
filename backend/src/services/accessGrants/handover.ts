import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { canView } from '../../db/access/index.js';
import {
  deleteGrant,
  findVisibleGrant,
  insertGrant,
  listAddressedCapsules,
  listPersonGrants,
  type GrantRow,
} from '../../db/repositories/accessGrants.js';
import { findGuardian } from '../../db/repositories/guardians.js';
import { deletePlaceholderParticipation } from '../../db/repositories/personReferences.js';
import { assertGuardianIsNotProvisional } from '../families/guardianships.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { changeGrant, getSecret, notifyGrantViewers } from './status.js';

interface Handover {
  /** The member who invites, merges or becomes the guardian. */
  actorId: string;
  personId: string;
  reason: Exclude<GrantRow['reason'], 'descendant'>;
}

/** A recipient has no grant until their first handover, so this inserts the approval that the owner's choice implies. */
function insertRecipientGrants({ database, clock }: Context, { personId, reason }: Handover): void {
  for (const capsule of listAddressedCapsules(database, personId)) {
    insertGrant(database, {
      ...capsule,
      id: randomUUID(),
      journalId: null,
      personId,
      status: 'approved',
      reason,
      actorId: null,
      deciderId: capsule.ownerId,
      approvesAt: null,
      createdAt: getTimestamp(clock),
    });
  }
}

/** True for whoever may decide on `grant`, and for a guardian who already sees the capsule for its recipient. */
function canApproveHandover({ database }: Context, actorId: string, grant: GrantRow): boolean {
  if (findVisibleGrant(database, { viewerId: actorId, id: grant.id })?.approval === 'immediate') return true;
  const isGuardian = findGuardian(database, { personId: grant.personId, userId: actorId }) !== undefined;
  return grant.timeCapsuleId !== null && isGuardian && canView(database, actorId, getSecret(grant));
}

/** The request has a new id, so that a decision made before the handover cannot apply to it. */
function requestApproval(context: Context, grant: GrantRow): void {
  const request: GrantRow = { ...grant, id: randomUUID(), status: 'pending', deciderId: null, approvesAt: null };
  announceChange(context, { type: 'accessGrant', id: grant.id });
  announceChange(context, getSecret(grant));
  deleteGrant(context.database, grant.id);
  withdrawNotifications(context, { type: 'accessGrant', id: grant.id });
  insertGrant(context.database, { ...request, createdAt: getTimestamp(context.clock) });
  announceChange(context, { type: 'accessGrant', id: request.id });
  notifyGrantViewers(context, request, 'accessHandoverRequested');
}

/**
 * Call before `personId` passes to an account, a new guardian or another Person. Each journal and capsule that it may
 * read then waits for approval, unless `actorId` may give that. The write itself proceeds, because a refusal would
 * reveal the secret to `actorId`. Throws only if `actorId` is a provisional guardian of `personId`.
 */
export function guardHandover(context: Context, handover: Handover): void {
  const { actorId, personId, reason } = handover;
  assertGuardianIsNotProvisional(context, { personId, userId: actorId });
  deletePlaceholderParticipation(context.database, personId);
  insertRecipientGrants(context, handover);
  for (const grant of listPersonGrants(context.database, personId)) {
    if (grant.status === 'declined') changeGrant(context, grant, { reason, actorId });
    else if (grant.status === 'approved' && canApproveHandover(context, actorId, grant)) {
      changeGrant(context, grant, { reason, actorId, deciderId: actorId });
    } else requestApproval(context, { ...grant, reason, actorId });
  }
}
