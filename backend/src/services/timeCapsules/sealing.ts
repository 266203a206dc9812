import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findGrant, listAddressedCapsules } from '../../db/repositories/accessGrants.js';
import {
  findCapsule,
  listRecipientIds,
  listVisibleCapsuleItems,
  upsertCapsule,
  type TimeCapsuleRow,
} from '../../db/repositories/timeCapsules.js';
import { ApiError } from '../../errors.js';
import { defineJob } from '../../jobs/definitions.js';
import type { NotificationKind } from '../../schemas/notificationKinds.js';
import type { TimeCapsuleSummary } from '../../schemas/timeCapsules.js';
import { listRepresentativeIds, listSecretViewerIds } from '../families/members.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { computeUnlockInstant, presentCapsule, requireDraft } from './timeCapsules.js';

export const openTimeCapsuleJob = defineJob<{ timeCapsuleId: string }>('timeCapsules.open');

function notifyAboutCapsule(
  context: Context,
  capsule: TimeCapsuleRow,
  kind: NotificationKind,
  recipientIds: string[],
): void {
  const isOpen = capsule.status === 'open';
  const resource = { type: 'timeCapsule', id: capsule.id } as const;
  notifyUsers(context, {
    kind,
    group: isOpen ? 'reminders' : 'family',
    // The sealed capsule's screen promises this notification.
    isMandatory: isOpen,
    familyId: capsule.familyId,
    recipientIds,
    personId: capsule.ownerPersonId ?? undefined,
    source: resource,
    target: resource,
    isMemory: true,
  });
}

function notifyCapsuleViewers(context: Context, capsule: TimeCapsuleRow, userIds: string[]): void {
  const kind = capsule.status === 'open' ? 'timeCapsuleOpened' : 'timeCapsuleSealed';
  notifyAboutCapsule(
    context,
    capsule,
    kind,
    userIds.filter((userId) => userId !== capsule.ownerId),
  );
}

function notifyRecipients(
  context: Context,
  capsule: TimeCapsuleRow,
  personIds = listRecipientIds(context.database, capsule.id),
): void {
  notifyCapsuleViewers(
    context,
    capsule,
    personIds.flatMap((personId) => listRepresentativeIds(context, personId)),
  );
}

/** Notifies `userIds` of each capsule for `personId`, except those who already see it through another recipient. */
export function notifyConfirmedGuardians(context: Context, personId: string, userIds: string[]): void {
  const { database } = context;
  for (const { timeCapsuleId } of listAddressedCapsules(database, personId)) {
    const capsule = findCapsule(database, timeCapsuleId ?? '');
    if (!capsule) continue;
    const earlierViewerIds = listRecipientIds(database, capsule.id)
      .filter((id) => id !== personId)
      .flatMap((id) => listSecretViewerIds(context, id));
    notifyCapsuleViewers(
      context,
      capsule,
      userIds.filter((userId) => !earlierViewerIds.includes(userId)),
    );
  }
}

/** Reaches nobody for a draft, which only its owner can see. */
export function notifyApprovedRecipient(context: Context, grantId: string): void {
  const grant = findGrant(context.database, grantId);
  const capsule = findCapsule(context.database, grant?.timeCapsuleId ?? '');
  if (grant && capsule) notifyRecipients(context, capsule, [grant.personId]);
}

export function sealTimeCapsule(context: Context, userId: string, timeCapsuleId: string): TimeCapsuleSummary {
  const { database } = context;
  return database.transaction(() => {
    const draft = requireDraft(context, userId, timeCapsuleId);
    if (listVisibleCapsuleItems(database, { viewerId: userId, timeCapsuleId }).length === 0) {
      throw new ApiError(409, 'CAPSULE_EMPTY', `Time capsule "${timeCapsuleId}" has no items.`);
    }
    const capsule: TimeCapsuleRow = {
      ...draft,
      status: 'sealed',
      sealedAt: getTimestamp(context.clock),
      unlockAt: computeUnlockInstant(context, userId, draft.unlockDate),
    };
    announceChange(context, { type: 'timeCapsule', id: timeCapsuleId });
    upsertCapsule(database, capsule);
    context.jobs.enqueue(openTimeCapsuleJob, { timeCapsuleId }, { runAt: capsule.unlockAt });
    notifyRecipients(context, capsule);
    return presentCapsule(context, capsule);
  });
}

/** Checks nothing about `ownerId`, whose premium or membership may have ended. */
export function openTimeCapsule(context: Context, timeCapsuleId: string): void {
  const sealedCapsule = findCapsule(context.database, timeCapsuleId);
  if (!sealedCapsule) return;
  const capsule: TimeCapsuleRow = { ...sealedCapsule, status: 'open' };
  announceChange(context, { type: 'timeCapsule', id: timeCapsuleId });
  upsertCapsule(context.database, capsule);
  notifyRecipients(context, capsule);
  notifyAboutCapsule(context, capsule, 'ownTimeCapsuleOpened', [capsule.ownerId]);
}
