import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  findCapsule,
  listRecipientIds,
  listVisibleCapsuleItems,
  upsertCapsule,
  type TimeCapsuleRow,
} from '../../db/repositories/timeCapsules.js';
import { ApiError } from '../../errors.js';
import { defineJob } from '../../jobs/definitions.js';
import type { TimeCapsuleSummary } from '../../schemas/timeCapsules.js';
import { listRepresentativeIds } from '../families/members.js';
import { notifyUsers } from '../notifications/notify.js';
import { computeUnlockInstant, presentCapsule, requireDraft } from './timeCapsules.js';

export const openTimeCapsuleJob = defineJob<{ timeCapsuleId: string }>('timeCapsules.open');

function notifyRecipients(context: Context, capsule: TimeCapsuleRow): void {
  const isOpen = capsule.status === 'open';
  const resource = { type: 'timeCapsule', id: capsule.id } as const;
  const personIds = listRecipientIds(context.database, capsule.id);
  notifyUsers(context, {
    kind: isOpen ? 'timeCapsuleOpened' : 'timeCapsuleSealed',
    group: isOpen ? 'reminders' : 'family',
    familyId: capsule.familyId,
    recipientIds: personIds.flatMap((personId) => listRepresentativeIds(context, personId)),
    // Opening has no `actorId`, so that an owner who is a recipient or a guardian is notified too.
    actorId: isOpen ? undefined : capsule.ownerId,
    personId: capsule.ownerPersonId ?? undefined,
    source: resource,
    target: resource,
    isMemory: true,
  });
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
  upsertCapsule(context.database, capsule);
  notifyRecipients(context, capsule);
}
