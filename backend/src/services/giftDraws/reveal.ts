import type { Context } from '../../context.js';
import { listHostIds } from '../../db/repositories/events.js';
import { listMatches, listParticipants, markMatchRevealed } from '../../db/repositories/giftDraws.js';
import { createNotFoundError } from '../../errors.js';
import type { GiftMatch } from '../../schemas/giftDraws.js';
import { requireVisibleEvent } from '../events/eventAccess.js';
import { listRepresentativeIds, requireActablePerson, requireMember } from '../families/members.js';
import { announceChange } from '../writes/announceChange.js';
import { createDrawImpossibleError, loadDrawRules, reassignGivers } from './matches.js';
import { repairDraw } from './repair.js';

/** Hosts are recipients only for a first reveal, which changes their `revealedCount`. */
function announceReveal(context: Context, eventId: string, giverId: string): void {
  const state = listMatches(context.database, eventId).find((match) => match.giverId === giverId)?.state;
  if (state === 'revealed') return;
  const hostIds = state === 'unrevealed' ? listHostIds(context.database, eventId) : [];
  const userIds = [...listRepresentativeIds(context, giverId), ...hostIds];
  announceChange(context, { type: 'event', id: eventId }, { isRecipient: (userId) => userIds.includes(userId) });
}

/** The receiver of the caller, or with `personId`, of a profile that the caller manages. */
export function revealMatch(context: Context, userId: string, eventId: string, personId?: string): GiftMatch {
  const { database } = context;
  return database.transaction(() => {
    const event = requireVisibleEvent(context, userId, eventId);
    const member = requireMember(context, userId, event.familyId);
    const giverId = requireActablePerson(context, member, personId ?? member.personId).id;
    const giver = listParticipants(database, { viewerId: userId, eventId }).find((each) => each.personId === giverId);
    if (!giver?.isOwn) throw createNotFoundError('gift match', eventId);
    const findReceiverId = (): string | null | undefined =>
      listMatches(database, eventId).find((match) => match.giverId === giverId)?.receiverId;

    repairDraw(context, eventId);
    const drawnReceiverId = findReceiverId();
    if (!event.isGiftExchange || drawnReceiverId === undefined) throw createNotFoundError('gift match', eventId);
    // Since the draw, the receiver's profile may have been deleted or merged, or one of the two may have blocked the other.
    const blockRules = loadDrawRules(context, event, { personIds: [], arePartnersExcluded: false });
    if (drawnReceiverId === null || drawnReceiverId === giverId || blockRules.isExcluded(giverId, drawnReceiverId)) {
      if (!reassignGivers(context, event, giverId)) throw createDrawImpossibleError(eventId);
    }

    announceReveal(context, eventId, giverId);
    markMatchRevealed(database, { eventId, giverId });
    return { receiverPersonId: findReceiverId()! };
  });
}
