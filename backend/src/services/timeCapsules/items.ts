import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import {
  deleteCapsuleItemRow,
  findVisibleCapsuleItem,
  listVisibleCapsuleItems,
  upsertCapsuleItem,
  type TimeCapsuleItemRow,
} from '../../db/repositories/timeCapsules.js';
import { ApiError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { TimeCapsuleItemInput } from '../../schemas/timeCapsules.js';
import { attachMedia } from '../media/attachments.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { requireDraft } from './timeCapsules.js';

function saveItem(
  context: Context,
  userId: string,
  { id, timeCapsuleId }: Omit<TimeCapsuleItemRow, 'text'>,
  { text, mediaId }: TimeCapsuleItemInput,
): void {
  if (text === '' && !mediaId) throw createInvalidInputError('A time capsule item needs text or a mediaId.');
  upsertCapsuleItem(context.database, { id, timeCapsuleId, ownerId: userId, text });
  attachMedia(context, {
    userId,
    resource: { type: 'timeCapsuleItem', id },
    mediaIds: mediaId ? [mediaId] : [],
    allowedKinds: ['photo', 'video', 'audio'],
  });
}

function requireDraftItem(context: Context, userId: string, id: string): TimeCapsuleItemRow {
  const item = findVisibleCapsuleItem(context.database, { viewerId: userId, id });
  if (!item) throw createNotFoundError('timeCapsuleItem', id);
  requireDraft(context, userId, item.timeCapsuleId);
  return item;
}

/** Returns only the item's id: a response is replayed for its idempotency key, even after sealing. */
export function addTimeCapsuleItem(
  context: Context,
  userId: string,
  timeCapsuleId: string,
  input: TimeCapsuleItemInput,
): string {
  return context.database.transaction(() => {
    requireDraft(context, userId, timeCapsuleId);
    requirePremium(context, userId);
    if (
      listVisibleCapsuleItems(context.database, { viewerId: userId, timeCapsuleId }).length >= LIMITS.capsuleItemCount
    ) {
      throw new ApiError(
        400,
        'LIMIT_EXCEEDED',
        `The time capsule has reached the limit of ${LIMITS.capsuleItemCount} items.`,
      );
    }
    const id = randomUUID();
    saveItem(context, userId, { id, timeCapsuleId }, input);
    return id;
  });
}

export function updateTimeCapsuleItem(context: Context, userId: string, id: string, input: TimeCapsuleItemInput): void {
  context.database.transaction(() => {
    saveItem(context, userId, requireDraftItem(context, userId, id), input);
  });
}

export function deleteTimeCapsuleItem(context: Context, userId: string, id: string): void {
  requireDraftItem(context, userId, id);
  deleteCapsuleItemRow(context.database, id);
}
