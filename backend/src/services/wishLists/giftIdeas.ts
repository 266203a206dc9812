import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { listClaimers, updateClaimGiven } from '../../db/repositories/giftClaims.js';
import {
  deleteGiftIdeaRow,
  insertGiftIdea,
  listVisibleGiftIdeas,
  updateGiftIdeaDetails,
  type GiftIdeaRow,
} from '../../db/repositories/giftIdeas.js';
import { ApiError, createForbiddenError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { GiftChanges, GiftIdea, GiftInput } from '../../schemas/wishLists.js';
import { requireFamilyPerson, requireMember } from '../families/members.js';
import { announceChange } from '../writes/announceChange.js';
import { describeClaim, notifyClaimer } from './claims.js';
import { editGift } from './editGift.js';
import { requireVisibleGiftIdea } from './wishListAccess.js';

function presentGiftIdeas({ database }: Context, userId: string, ideas: GiftIdeaRow[]): GiftIdea[] {
  const claimers = listClaimers(
    database,
    ideas.map((idea) => idea.id),
  );
  return ideas.map((idea) => ({
    ...idea,
    isGiven: Boolean(idea.isGiven),
    claim: describeClaim(claimers.get(idea.id), userId),
  }));
}

/** Returns no rows when `personId` is the Person of `userId`. */
export function listGiftIdeas(context: Context, userId: string, familyId: string, personId: string): GiftIdea[] {
  requireMember(context, userId, familyId);
  requireFamilyPerson(context, familyId, personId);
  return presentGiftIdeas(context, userId, listVisibleGiftIdeas(context.database, { viewerId: userId, personId }));
}

export function getGiftIdea(context: Context, userId: string, giftIdeaId: string): GiftIdea {
  return presentGiftIdeas(context, userId, [requireVisibleGiftIdea(context, userId, giftIdeaId)])[0]!;
}

export function createGiftIdea(
  context: Context,
  userId: string,
  familyId: string,
  input: GiftInput & { personId: string },
  id: string = randomUUID(),
): GiftIdea {
  const author = requireMember(context, userId, familyId);
  if (input.personId === author.personId)
    throw createForbiddenError('personId is the caller; use a wish list instead.');
  if (listGiftIdeas(context, userId, familyId, input.personId).length >= LIMITS.wishItemCount) {
    throw new ApiError(
      400,
      'LIMIT_EXCEEDED',
      `Person "${input.personId}" has the limit of ${LIMITS.wishItemCount} gift ideas.`,
    );
  }
  const idea = { ...input, id, familyId, authorId: userId, authorPersonId: author.personId };
  insertGiftIdea(context.database, { ...idea, createdAt: getTimestamp(context.clock) });
  announceChange(context, { type: 'giftIdea', id });
  return getGiftIdea(context, userId, id);
}

export function updateGiftIdea(context: Context, userId: string, giftIdeaId: string, changes: GiftChanges): GiftIdea {
  return context.database.transaction(() => {
    const idea = requireVisibleGiftIdea(context, userId, giftIdeaId);
    if (idea.authorId !== userId)
      throw createForbiddenError(`The caller is not the author of gift idea "${giftIdeaId}".`);
    announceChange(context, { type: 'giftIdea', id: giftIdeaId });
    updateGiftIdeaDetails(context.database, { ...editGift(idea, changes), id: giftIdeaId });
    notifyClaimer(context, userId, 'claimedGiftEdited', { ...idea, type: 'giftIdea' });
    return getGiftIdea(context, userId, giftIdeaId);
  });
}

export function setGiftIdeaGiven(context: Context, userId: string, giftIdeaId: string, isGiven: boolean): GiftIdea {
  if (getGiftIdea(context, userId, giftIdeaId).claim !== 'mine') {
    throw createForbiddenError(`The caller has not claimed gift idea "${giftIdeaId}".`);
  }
  announceChange(context, { type: 'giftIdea', id: giftIdeaId });
  updateClaimGiven(context.database, { giftIdeaId, isGiven: Number(isGiven) });
  return getGiftIdea(context, userId, giftIdeaId);
}

export function deleteGiftIdea(context: Context, userId: string, giftIdeaId: string): void {
  context.database.transaction(() => {
    const idea = requireVisibleGiftIdea(context, userId, giftIdeaId);
    if (idea.authorId !== userId && !requireMember(context, userId, idea.familyId).isAdmin) {
      throw createForbiddenError(`The caller is neither the author of gift idea "${giftIdeaId}" nor an admin.`);
    }
    announceChange(context, { type: 'giftIdea', id: giftIdeaId });
    if (!idea.isGiven) notifyClaimer(context, userId, 'claimedGiftRemoved', { ...idea, type: 'giftIdea' });
    deleteGiftIdeaRow(context.database, giftIdeaId);
  });
}
