import type { Context } from '../../context.js';
import { findVisibleGiftIdea, type GiftIdeaRow } from '../../db/repositories/giftIdeas.js';
import { findWishItem, type WishItemRow } from '../../db/repositories/wishItems.js';
import { findVisibleWishList, type WishListRow } from '../../db/repositories/wishLists.js';
import { createForbiddenError, createNotFoundError } from '../../errors.js';
import { requireMember } from '../families/members.js';

export function requireVisibleWishList({ database }: Context, userId: string, wishListId: string): WishListRow {
  const list = findVisibleWishList(database, { viewerId: userId, id: wishListId });
  if (!list) throw createNotFoundError('wish list', wishListId);
  return list;
}

export function requireVisibleWishItem(
  { database }: Context,
  userId: string,
  wishItemId: string,
): { item: WishItemRow; list: WishListRow } {
  const item = findWishItem(database, wishItemId);
  const list = item && findVisibleWishList(database, { viewerId: userId, id: item.wishListId });
  if (!item || !list) throw createNotFoundError('wish item', wishItemId);
  return { item, list };
}

export function requireVisibleGiftIdea({ database }: Context, userId: string, giftIdeaId: string): GiftIdeaRow {
  const idea = findVisibleGiftIdea(database, { viewerId: userId, id: giftIdeaId });
  if (!idea) throw createNotFoundError('gift idea', giftIdeaId);
  return idea;
}

export function requireEditor(list: WishListRow): void {
  if (list.role === 'relative') {
    throw createForbiddenError(`The caller is neither the owner of wish list "${list.id}" nor their guardian.`);
  }
}

export function requireEditorOrAdmin(context: Context, userId: string, list: WishListRow): void {
  if (!requireMember(context, userId, list.familyId).isAdmin) requireEditor(list);
}
