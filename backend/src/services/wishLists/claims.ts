import type { Context } from '../../context.js';
import { canView } from '../../db/access/index.js';
import {
  deleteClaim,
  insertClaim,
  listClaimers,
  listVisibleClaimedGifts,
  type Gift,
  deleteClaimsOfMember,
} from '../../db/repositories/giftClaims.js';
import { findWishItem } from '../../db/repositories/wishItems.js';
import { findVisibleWishList } from '../../db/repositories/wishLists.js';
import { ApiError, createForbiddenError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Claim, ClaimedGift } from '../../schemas/wishLists.js';
import { requireMember } from '../families/members.js';
import { loadMediaByResource } from '../media/attachments.js';
import { announceChange } from '../writes/announceChange.js';
import { claimedGiftChanged, type ClaimedGiftChange } from './events.js';
import { requireVisibleGiftIdea, requireVisibleWishItem } from './wishListAccess.js';

export function describeClaim(claimerId: string | undefined, userId: string): Claim {
  if (claimerId === undefined) return 'available';
  return claimerId === userId ? 'mine' : 'taken';
}

/** Rejects the owner of `gift` before any claim is read, so that the error is the same with and without one. */
function requireClaimableGift(context: Context, userId: string, gift: Gift): { familyId: string; isReceived: boolean } {
  if (gift.type === 'giftIdea') return { ...requireVisibleGiftIdea(context, userId, gift.id), isReceived: false };
  const { item, list } = requireVisibleWishItem(context, userId, gift.id);
  if (list.role === 'owner') throw createForbiddenError(`The caller is the owner of wish item "${gift.id}".`);
  return { familyId: list.familyId, isReceived: Boolean(item.isReceived) };
}

/** The owner of a wish item gets no event. A gift idea is already hidden from the person whom it is for. */
function announceClaimChange(context: Context, gift: Gift): void {
  const { database } = context;
  const item = gift.type === 'wishItem' ? findWishItem(database, gift.id) : undefined;
  const isRecipient = (viewerId: string): boolean =>
    !item || findVisibleWishList(database, { viewerId, id: item.wishListId })?.role !== 'owner';
  announceChange(context, gift, { isRecipient });
}

export function claimGift(context: Context, userId: string, gift: Gift): void {
  const { familyId, isReceived } = requireClaimableGift(context, userId, gift);
  const claimerId = listClaimers(context.database, [gift.id]).get(gift.id);
  if (claimerId === userId) return;
  if (claimerId) throw new ApiError(409, 'ALREADY_TAKEN', `Gift "${gift.id}" is already taken.`);
  if (isReceived) throw new ApiError(409, 'ALREADY_RECEIVED', `Gift "${gift.id}" is marked as received.`);
  insertClaim(context.database, { ...gift, familyId, claimerId: userId });
  announceClaimChange(context, gift);
}

export function releaseClaim(context: Context, userId: string, gift: Gift): void {
  requireClaimableGift(context, userId, gift);
  deleteClaim(context.database, { id: gift.id, claimerId: userId });
  announceClaimChange(context, gift);
}

export function listClaimedGifts(context: Context, userId: string, familyId: string): ClaimedGift[] {
  requireMember(context, userId, familyId);
  const rows = listVisibleClaimedGifts(context.database, {
    viewerId: userId,
    familyId,
    rowLimit: LIMITS.wishItemCount,
  });
  const photos = loadMediaByResource(
    context,
    'wishItem',
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({ ...row, isReceived: Boolean(row.isReceived), photo: photos.get(row.id)?.[0] ?? null }));
}

/**
 * Raises `claimedGiftChanged` if the gift has a claim. Call it before deleting the gift. Returns void, so that no
 * caller can reveal the claim.
 */
export function notifyClaimer(
  context: Context,
  actorId: string,
  kind: ClaimedGiftChange,
  { type, id, familyId, personId, title }: Gift & { familyId: string; personId: string; title: string },
): void {
  const claimerId = listClaimers(context.database, [id]).get(id);
  if (!claimerId || claimerId === actorId || !canView(context.database, claimerId, { type, id })) return;
  context.jobs.raise(claimedGiftChanged, { kind, claimerId, familyId, personId, title });
}

export function releaseMemberClaims(context: Context, userId: string, familyId: string): void {
  deleteClaimsOfMember(context.database, { userId, familyId }).forEach((gift) => announceClaimChange(context, gift));
}
