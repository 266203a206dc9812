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
import type { TimeCapsuleItemEdit, TimeCapsuleItemInput } from '../../schemas/timeCapsules.js';
import { attachMedia, loadMedia } from '../media/attachments.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { announceChange } from '../writes/announceChange.js';
import { mergeText } from '../writes/mergeText.js';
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
  announceChange(context, { type: 'timeCapsuleItem', id });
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
  id: string = randomUUID(),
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
    saveItem(context, userId, { id, timeCapsuleId }, input);
    return id;
  });
}

export function updateTimeCapsuleItem(context: Context, userId: string, id: string, edit: TimeCapsuleItemEdit): void {
  context.database.transaction(() => {
    const item = requireDraftItem(context, userId, id);
    const { mediaId = loadMedia(context, { type: 'timeCapsuleItem', id })[0]?.id } = edit;
    const text = mergeText({
      field: 'text',
      maxLength: LIMITS.capsuleLetterLength,
      current: item.text,
      edited: edit.text,
      base: edit.base?.text,
    });
    saveItem(context, userId, item, { text, mediaId });
  });
}

export function deleteTimeCapsuleItem(context: Context, userId: string, id: string): void {
  requireDraftItem(context, userId, id);
  announceChange(context, { type: 'timeCapsuleItem', id });
  deleteCapsuleItemRow(context.database, id);
}
