import type { Context } from '../../context.js';
import { findDraw, listParticipants } from '../../db/repositories/giftDraws.js';
import type { GiftDraw } from '../../schemas/giftDraws.js';
import { isHost } from './eventAccess.js';

/** The caller has checked that `eventId` is visible to `userId`. */
export function presentDraw(context: Context, userId: string, eventId: string): GiftDraw | null {
  const { database } = context;
  const draw = findDraw(database, eventId);
  if (!draw) return null;
  const participants = listParticipants(database, { viewerId: userId, eventId });
  const isViewerHost = isHost(context, userId, eventId);
  return {
    participantIds: participants.map(({ personId }) => personId),
    arePartnersExcluded: Boolean(draw.arePartnersExcluded),
    revealedCount: isViewerHost ? participants.filter(({ state }) => state !== 'unrevealed').length : null,
    canRedraw: isViewerHost && !draw.isLocked,
    ownGivers: participants.filter(({ isOwn }) => isOwn).map(({ personId, state }) => ({ personId, state })),
  };
}
