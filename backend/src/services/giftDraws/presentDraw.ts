import type { Context } from '../../context.js';
import { findDraw, listParticipants } from '../../db/repositories/giftDraws.js';
import type { GiftDraw } from '../../schemas/giftDraws.js';

/** The caller has already applied the event's rule. */
export function presentDraw({ database }: Context, userId: string, eventId: string): GiftDraw | null {
  const draw = findDraw(database, eventId);
  if (!draw) return null;
  const participants = listParticipants(database, { viewerId: userId, eventId });
  return {
    participantIds: participants.map(({ personId }) => personId),
    arePartnersExcluded: Boolean(draw.arePartnersExcluded),
    revealedCount: participants.filter(({ state }) => state !== 'unrevealed').length,
    canRedraw: !draw.isLocked,
    ownGivers: participants.filter(({ isOwn }) => isOwn).map(({ personId, state }) => ({ personId, state })),
  };
}
