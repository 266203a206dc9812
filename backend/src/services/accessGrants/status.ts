import type { Context } from '../../context.js';
import { updateGrant, type GrantRow } from '../../db/repositories/accessGrants.js';
import { listLivingMembers } from '../../db/repositories/people.js';
import type { NotificationKind } from '../../schemas/notificationKinds.js';
import type { Resource } from '../../schemas/resources.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';

export function getSecret({ journalId, timeCapsuleId }: GrantRow): Resource {
  return journalId ? { type: 'journal', id: journalId } : { type: 'timeCapsule', id: String(timeCapsuleId) };
}

export function changeGrant(context: Context, grant: GrantRow, changes: Partial<GrantRow>): void {
  announceChange(context, { type: 'accessGrant', id: grant.id });
  announceChange(context, getSecret(grant));
  updateGrant(context.database, { ...grant, approvesAt: null, ...changes });
}

/** Reaches the living members who can see `grant`. Sets no `actorId`, so that no block with the actor hides it. */
export function notifyGrantViewers(
  context: Context,
  grant: GrantRow,
  kind: Extract<NotificationKind, `access${string}`>,
  excludedUserId?: string,
): void {
  const { familyId } = grant;
  notifyUsers(context, {
    kind,
    group: 'account',
    isMandatory: true,
    familyId,
    recipientIds: listLivingMembers(context.database, familyId)
      .map(({ userId }) => userId)
      .filter((userId) => userId !== excludedUserId),
    personId: grant.personId,
    source: { type: 'accessGrant', id: grant.id },
    target: { type: 'accessRequests', id: familyId },
    merge: { key: `${kind}:${grant.personId}` },
  });
}
