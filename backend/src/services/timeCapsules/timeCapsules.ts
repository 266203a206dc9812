import { randomUUID } from 'node:crypto';
import { Temporal } from 'temporal-polyfill';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import { deleteFormerRecipientGrants } from '../../db/repositories/accessGrants.js';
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
import type { TimeCapsule, TimeCapsuleEdit, TimeCapsuleInput, TimeCapsuleSummary } from '../../schemas/timeCapsules.js';
import { applyListEdit } from '../../shared/listEdits.js';
import { getAccountTimeZone, toDateInZone, toInstantInZone } from '../calendar/dates.js';
import { requireFamilyPerson, requireMember } from '../families/members.js';
import { loadMediaByResource } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { announceChange } from '../writes/announceChange.js';
import { assertListWithinLimit } from '../writes/listEdits.js';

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

/** Checks only the added recipients, so that one who has left since does not block an edit. */
function saveRecipients(context: Context, capsule: TimeCapsuleRow, edit: TimeCapsuleEdit['recipientIds']): void {
  const currentIds = listRecipientIds(context.database, capsule.id);
  const recipientIds = applyListEdit(currentIds, edit);
  if (recipientIds.length === 0) throw createInvalidInputError('recipientIds would be empty.');
  assertListWithinLimit('recipientIds', recipientIds, LIMITS.selectedPeopleCount);
  for (const personId of recipientIds.filter((id) => !currentIds.includes(id))) {
    const { kind, userId } = requireFamilyPerson(context, capsule.familyId, personId);
    if (kind === 'child' || (kind === 'member' && userId !== null)) continue;
    throw createInvalidInputError(`recipientIds has "${personId}", who is neither a member nor a child.`);
  }
  replaceRecipients(context.database, capsule.id, recipientIds);
  deleteFormerRecipientGrants(context.database, capsule.id);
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
  { title, unlockDate, recipientIds }: TimeCapsuleInput,
  id: string = randomUUID(),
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
    const capsule: TimeCapsuleRow = {
      id,
      familyId,
      ownerId: userId,
      ownerPersonId: personId,
      title,
      status: 'draft',
      unlockDate,
      unlockAt: computeUnlockInstant(context, userId, unlockDate),
      sealedAt: null,
      createdAt: getTimestamp(context.clock),
    };
    upsertCapsule(context.database, capsule);
    saveRecipients(context, capsule, recipientIds);
    announceChange(context, { type: 'timeCapsule', id });
    return presentCapsule(context, capsule);
  });
}

export function updateTimeCapsule(
  context: Context,
  userId: string,
  id: string,
  edit: TimeCapsuleEdit,
): TimeCapsuleSummary {
  return context.database.transaction(() => {
    const draft = requireDraft(context, userId, id);
    const { title = draft.title, unlockDate = draft.unlockDate } = edit;
    const unlockAt = edit.unlockDate ? computeUnlockInstant(context, userId, unlockDate) : draft.unlockAt;
    const capsule = { ...draft, title, unlockDate, unlockAt };
    announceChange(context, { type: 'timeCapsule', id });
    upsertCapsule(context.database, capsule);
    saveRecipients(context, capsule, edit.recipientIds);
    return presentCapsule(context, capsule);
  });
}

/** Allowed for the owner in any status, and for an admin once the capsule is 'open' and visible to them. */
export function deleteTimeCapsule(context: Context, userId: string, id: string): void {
  const capsule = requireCapsule(context, userId, id);
  const canModerate = capsule.status === 'open' && requireMember(context, userId, capsule.familyId).isAdmin;
  if (capsule.ownerId !== userId && !canModerate)
    throw createForbiddenError(`The caller does not own time capsule "${id}".`);
  announceChange(context, { type: 'timeCapsule', id });
  deleteCapsuleRow(context.database, id);
  withdrawNotifications(context, { type: 'timeCapsule', id });
}
