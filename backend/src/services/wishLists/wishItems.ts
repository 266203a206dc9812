import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  deleteWishItemRow,
  insertWishItem,
  listWishItems,
  updateWishItemDetails,
  updateWishItemPositions,
  updateWishItemReceipt,
  updateWishItemThanks,
  type WishItemRow,
} from '../../db/repositories/wishItems.js';
import type { WishListRow } from '../../db/repositories/wishLists.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Media } from '../../schemas/media.js';
import type { WishItem, WishItemChanges, WishItemInput } from '../../schemas/wishLists.js';
import { attachPhoto, loadMedia } from '../media/attachments.js';
import { announceChange } from '../writes/announceChange.js';
import { notifyClaimer } from './claims.js';
import { editGift } from './editGift.js';
import type { ClaimedGiftChange } from './events.js';
import {
  requireEditor,
  requireEditorOrAdmin,
  requireVisibleWishItem,
  requireVisibleWishList,
} from './wishListAccess.js';

interface ListedItem {
  item: WishItemRow;
  list: WishListRow;
}

export function presentWishItem(item: WishItemRow, photos: Media[] = []): WishItem {
  return { ...item, isReceived: Boolean(item.isReceived), photo: photos[0] ?? null };
}

export function notifyItemClaimer(
  context: Context,
  userId: string,
  kind: ClaimedGiftChange,
  { item, list }: ListedItem,
): void {
  const { familyId, personId } = list;
  notifyClaimer(context, userId, kind, { type: 'wishItem', id: item.id, title: item.title, familyId, personId });
}

function requireEditableItem(context: Context, userId: string, wishItemId: string): ListedItem {
  const listedItem = requireVisibleWishItem(context, userId, wishItemId);
  requireEditor(listedItem.list);
  return listedItem;
}

export function getWishItem(context: Context, userId: string, id: string): WishItem {
  return presentWishItem(
    requireVisibleWishItem(context, userId, id).item,
    loadMedia(context, { type: 'wishItem', id }),
  );
}

export function createWishItem(
  context: Context,
  userId: string,
  wishListId: string,
  input: WishItemInput,
  id: string = randomUUID(),
): WishItem {
  return context.database.transaction(() => {
    requireEditor(requireVisibleWishList(context, userId, wishListId));
    if (listWishItems(context.database, wishListId).length >= LIMITS.wishItemCount) {
      throw new ApiError(
        400,
        'LIMIT_EXCEEDED',
        `Wish list "${wishListId}" has the limit of ${LIMITS.wishItemCount} items.`,
      );
    }
    insertWishItem(context.database, { ...input, id, wishListId, createdAt: getTimestamp(context.clock) });
    attachPhoto(context, userId, { type: 'wishItem', id }, input.photoMediaId);
    announceChange(context, { type: 'wishItem', id });
    return getWishItem(context, userId, id);
  });
}

export function updateWishItem(
  context: Context,
  userId: string,
  wishItemId: string,
  changes: WishItemChanges,
): WishItem {
  return context.database.transaction(() => {
    const listedItem = requireEditableItem(context, userId, wishItemId);
    announceChange(context, { type: 'wishItem', id: wishItemId });
    updateWishItemDetails(context.database, { ...editGift(listedItem.item, changes), id: wishItemId });
    attachPhoto(context, userId, { type: 'wishItem', id: wishItemId }, changes.photoMediaId);
    notifyItemClaimer(context, userId, 'claimedGiftEdited', listedItem);
    return getWishItem(context, userId, wishItemId);
  });
}

export function deleteWishItem(context: Context, userId: string, wishItemId: string): void {
  context.database.transaction(() => {
    const { item, list } = requireVisibleWishItem(context, userId, wishItemId);
    requireEditorOrAdmin(context, userId, list);
    if (!item.isReceived) notifyItemClaimer(context, userId, 'claimedGiftRemoved', { item, list });
    announceChange(context, { type: 'wishItem', id: wishItemId });
    deleteWishItemRow(context.database, wishItemId);
  });
}

/** Items that `wishItemIds` leaves out keep their order after the others, so a stale order loses nothing. */
export function reorderWishItems(context: Context, userId: string, wishListId: string, wishItemIds: string[]): void {
  requireEditor(requireVisibleWishList(context, userId, wishListId));
  const currentIds = listWishItems(context.database, wishListId).map((item) => item.id);
  const orderedIds = new Set([...wishItemIds.filter((id) => currentIds.includes(id)), ...currentIds]);
  announceChange(context, { type: 'wishList', id: wishListId });
  updateWishItemPositions(context.database, [...orderedIds]);
}

export function setWishItemReceived(
  context: Context,
  userId: string,
  wishItemId: string,
  isReceived: boolean,
): WishItem {
  return context.database.transaction(() => {
    const listedItem = requireEditableItem(context, userId, wishItemId);
    announceChange(context, { type: 'wishItem', id: wishItemId });
    updateWishItemReceipt(context.database, { id: wishItemId, isReceived: Number(isReceived) });
    if (isReceived && !listedItem.item.isReceived)
      notifyItemClaimer(context, userId, 'claimedGiftReceived', listedItem);
    return getWishItem(context, userId, wishItemId);
  });
}

/** Also marks the item as received. The result is the same whether or not anyone claimed it. */
export function sendThanks(context: Context, userId: string, wishItemId: string, message: string): WishItem {
  return context.database.transaction(() => {
    const listedItem = requireEditableItem(context, userId, wishItemId);
    announceChange(context, { type: 'wishItem', id: wishItemId });
    updateWishItemThanks(context.database, { id: wishItemId, thankedAt: getTimestamp(context.clock), message });
    notifyItemClaimer(context, userId, 'giftThanked', listedItem);
    return getWishItem(context, userId, wishItemId);
  });
}
