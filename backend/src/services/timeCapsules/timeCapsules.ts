import { randomUUID } from 'node:crypto';
import { Temporal } from 'temporal-polyfill';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import {
  countOwnCapsules,
  deleteCapsuleRow,
  findVisibleCapsule,
  listRecipientIds,
  listVisibleCapsuleItems,
  listVisibleCapsules,
  replaceRecipients,
  upsertCapsule,
  type TimeCapsuleRow,
} from '../../db/repositories/timeCapsules.js';
import { ApiError, createForbiddenError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { TimeCapsule, TimeCapsuleInput, TimeCapsuleSummary } from '../../schemas/timeCapsules.js';
import { getAccountTimeZone, toDateInZone, toInstantInZone } from '../calendar/dates.js';
import { requireFamilyPerson, requireMember } from '../families/members.js';
import { loadMediaByResource } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { requirePremium } from '../accounts/requirePremium.js';

const UNLOCK_HOUR = 8;

export function presentCapsule({ database }: Context, { familyId, ...capsule }: TimeCapsuleRow): TimeCapsuleSummary {
  return { ...capsule, recipientIds: listRecipientIds(database, capsule.id) };
}

function requireCapsule({ database }: Context, viewerId: string, id: string): TimeCapsuleRow {
  const capsule = findVisibleCapsule(database, { viewerId, id });
  if (!capsule) throw createNotFoundError('timeCapsule', id);
  return capsule;
}

/** Returns capsule `id` if its status is 'draft', which is visible only to its owner. */
export function requireDraft(context: Context, userId: string, id: string): TimeCapsuleRow {
  const capsule = requireCapsule(context, userId, id);
  if (capsule.status !== 'draft')
    throw new ApiError(409, 'CAPSULE_SEALED', `Time capsule "${id}" is ${capsule.status}.`);
  return capsule;
}

/** Throws unless `unlockDate` is after today in the time zone of `userId` and within the limit. */
export function computeUnlockInstant(context: Context, userId: string, unlockDate: string): string {
  const timeZone = getAccountTimeZone(context, userId);
  const today = toDateInZone(context.clock.now(), timeZone);
  const lastDate = Temporal.PlainDate.from(today).add({ years: LIMITS.capsuleYears }).toString();
  if (unlockDate <= today || unlockDate > lastDate) {
    throw new ApiError(
      400,
      'INVALID_UNLOCK_DATE',
      `unlockDate "${unlockDate}" must be after ${today} and at most ${lastDate}.`,
    );
  }
  return toInstantInZone(unlockDate, timeZone, UNLOCK_HOUR);
}

function saveDraft(
  context: Context,
  capsule: Omit<TimeCapsuleRow, 'title' | 'unlockDate' | 'unlockAt'>,
  { title, unlockDate, recipientIds }: TimeCapsuleInput,
): TimeCapsuleSummary {
  for (const personId of recipientIds) {
    const { kind, userId } = requireFamilyPerson(context, capsule.familyId, personId);
    if (kind === 'child' || (kind === 'member' && userId !== null)) continue;
    throw createInvalidInputError(`recipientIds has "${personId}", who is neither a member nor a child.`);
  }
  const row = { ...capsule, title, unlockDate, unlockAt: computeUnlockInstant(context, capsule.ownerId, unlockDate) };
  upsertCapsule(context.database, row);
  replaceRecipients(context.database, row.id, recipientIds);
  return presentCapsule(context, row);
}

export function listTimeCapsules(
  context: Context,
  userId: string,
  familyId: string,
  request: PageRequest,
): Page<TimeCapsuleSummary> {
  requireMember(context, userId, familyId);
  const rows = listVisibleCapsules(context.database, { viewerId: userId, familyId, ...toPageParameters(request) });
  const page = toPage(rows, request, (row) => row.createdAt);
  return { ...page, items: page.items.map((row) => presentCapsule(context, row)) };
}

export function getTimeCapsule(context: Context, userId: string, timeCapsuleId: string): TimeCapsule {
  const capsule = requireCapsule(context, userId, timeCapsuleId);
  const items = listVisibleCapsuleItems(context.database, { viewerId: userId, timeCapsuleId });
  const itemIds = items.map((item) => item.id);
  const mediaByItem = loadMediaByResource(context, 'timeCapsuleItem', itemIds);
  return {
    ...presentCapsule(context, capsule),
    items: items.map(({ id, text }) => ({ id, text, media: mediaByItem.get(id)?.[0] ?? null })),
  };
}

export function createTimeCapsule(
  context: Context,
  userId: string,
  familyId: string,
  input: TimeCapsuleInput,
): TimeCapsuleSummary {
  return context.database.transaction(() => {
    const { personId } = requireMember(context, userId, familyId);
    requirePremium(context, userId);
    if (countOwnCapsules(context.database, userId) >= LIMITS.capsuleCount) {
      throw new ApiError(
        400,
        'LIMIT_EXCEEDED',
        `The account has reached the limit of ${LIMITS.capsuleCount} time capsules.`,
      );
    }
    const createdAt = getTimestamp(context.clock);
    return saveDraft(
      context,
      {
        id: randomUUID(),
        familyId,
        ownerId: userId,
        ownerPersonId: personId,
        status: 'draft',
        sealedAt: null,
        createdAt,
      },
      input,
    );
  });
}

export function updateTimeCapsule(
  context: Context,
  userId: string,
  id: string,
  input: TimeCapsuleInput,
): TimeCapsuleSummary {
  return context.database.transaction(() => {
    return saveDraft(context, requireDraft(context, userId, id), input);
  });
}

/** Allowed for the owner in any status, and for an admin once the capsule is 'open' and visible to them. */
export function deleteTimeCapsule(context: Context, userId: string, id: string): void {
  const capsule = requireCapsule(context, userId, id);
  const canModerate = capsule.status === 'open' && requireMember(context, userId, capsule.familyId).isAdmin;
  if (capsule.ownerId !== userId && !canModerate)
    throw createForbiddenError(`The caller does not own time capsule "${id}".`);
  deleteCapsuleRow(context.database, id);
  withdrawNotifications(context, { type: 'timeCapsule', id });
}
