import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { listClaimers } from '../../db/repositories/giftClaims.js';
import { listWishItems } from '../../db/repositories/wishItems.js';
import {
  deleteWishListRow,
  insertWishList,
  listVisibleWishLists,
  updateWishListDetails,
  type WishListRow,
} from '../../db/repositories/wishLists.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { NewWishList, WishList, WishListChanges, WishListSummary } from '../../schemas/wishLists.js';
import { requireVisibleEvent } from '../events/eventAccess.js';
import { requireActablePerson, requireFamilyPerson, requireMember } from '../families/members.js';
import { loadMediaByResource } from '../media/attachments.js';
import { announceChange } from '../writes/announceChange.js';
import { describeClaim } from './claims.js';
import { notifyItemClaimer, presentWishItem } from './wishItems.js';
import { requireEditor, requireEditorOrAdmin, requireVisibleWishList } from './wishListAccess.js';

function presentSummary(list: WishListRow): WishListSummary {
  const { id, personId, title, occasion, itemCount, eventId, eventTitle } = list;
  const event = eventId !== null && eventTitle !== null ? { id: eventId, title: eventTitle } : null;
  return { id, personId, title, occasion, itemCount, event, isForBirthday: Boolean(list.isForBirthday) };
}

function requireFamilyEvent(context: Context, userId: string, familyId: string, eventId: string): void {
  if (requireVisibleEvent(context, userId, eventId).familyId !== familyId) throw createNotFoundError('event', eventId);
}

/** The lists of `personId`, the caller by default. */
export function listWishLists(
  context: Context,
  userId: string,
  familyId: string,
  personId?: string,
): WishListSummary[] {
  const member = requireMember(context, userId, familyId);
  const person = requireFamilyPerson(context, familyId, personId ?? member.personId);
  return listVisibleWishLists(context.database, { viewerId: userId, personId: person.id }).map(presentSummary);
}

export function getWishList(context: Context, userId: string, wishListId: string): WishList {
  const list = requireVisibleWishList(context, userId, wishListId);
  const rows = listWishItems(context.database, wishListId);
  const itemIds = rows.map((row) => row.id);
  const photos = loadMediaByResource(context, 'wishItem', itemIds);
  const items = rows.map((row) => presentWishItem(row, photos.get(row.id)));
  if (list.role === 'owner') return { ...presentSummary(list), role: 'owner', items };

  const claimers = listClaimers(context.database, itemIds);
  return {
    ...presentSummary(list),
    role: list.role,
    items: items.map((item) => ({ ...item, claim: describeClaim(claimers.get(item.id), userId) })),
  };
}

export function createWishList(
  context: Context,
  userId: string,
  familyId: string,
  input: NewWishList,
  id: string = randomUUID(),
): WishList {
  const member = requireMember(context, userId, familyId);
  const person = requireActablePerson(context, member, input.personId ?? member.personId);
  if (
    listVisibleWishLists(context.database, { viewerId: userId, personId: person.id }).length >= LIMITS.wishListCount
  ) {
    throw new ApiError(
      400,
      'LIMIT_EXCEEDED',
      `Person "${person.id}" has the limit of ${LIMITS.wishListCount} wish lists.`,
    );
  }
  if (input.eventId) requireFamilyEvent(context, userId, familyId, input.eventId);
  insertWishList(context.database, {
    ...input,
    id,
    isForBirthday: Number(input.isForBirthday),
    familyId,
    personId: person.id,
    ownerId: person.userId,
    createdBy: userId,
    createdAt: getTimestamp(context.clock),
  });
  announceChange(context, { type: 'wishList', id });
  return getWishList(context, userId, id);
}

export function updateWishList(
  context: Context,
  userId: string,
  wishListId: string,
  changes: WishListChanges,
): WishList {
  const list = requireVisibleWishList(context, userId, wishListId);
  requireEditor(list);
  if (changes.eventId) requireFamilyEvent(context, userId, list.familyId, changes.eventId);
  announceChange(context, { type: 'wishList', id: wishListId });
  const isForBirthday = Number(changes.isForBirthday ?? list.isForBirthday);
  updateWishListDetails(context.database, { ...list, ...changes, isForBirthday });
  return getWishList(context, userId, wishListId);
}

export function deleteWishList(context: Context, userId: string, wishListId: string): void {
  context.database.transaction(() => {
    const list = requireVisibleWishList(context, userId, wishListId);
    requireEditorOrAdmin(context, userId, list);
    for (const item of listWishItems(context.database, wishListId)) {
      if (!item.isReceived) notifyItemClaimer(context, userId, 'claimedGiftRemoved', { item, list });
    }
    announceChange(context, { type: 'wishList', id: wishListId });
    deleteWishListRow(context.database, wishListId);
  });
}
