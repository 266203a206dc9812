import type { Context } from '../../context.js';
import { listMatches, markMatchRevealed } from '../../db/repositories/giftDraws.js';
import { createNotFoundError } from '../../errors.js';
import type { GiftMatch } from '../../schemas/giftDraws.js';
import { requireVisibleEvent } from '../events/eventAccess.js';
import { requireActablePerson, requireMember } from '../families/members.js';
import { createDrawImpossibleError, loadDrawRules, reassignGiver } from './matches.js';

/** The receiver of the caller, or with `personId`, of a profile that the caller manages. */
export function revealMatch(context: Context, userId: string, eventId: string, personId?: string): GiftMatch {
  const { database } = context;
  return database.transaction(() => {
    const event = requireVisibleEvent(context, userId, eventId);
    const member = requireMember(context, userId, event.familyId);
    const giverId = requireActablePerson(context, member, personId ?? member.personId).id;
    const findReceiverId = (): string | null | undefined =>
      listMatches(database, eventId).find((match) => match.giverId === giverId)?.receiverId;

    const drawnReceiverId = findReceiverId();
    if (!event.isGiftExchange || drawnReceiverId === undefined) throw createNotFoundError('gift match', eventId);
    // Since the draw, the receiver's profile may have been deleted or merged, or one of the two may have blocked the other.
    const blockRules = loadDrawRules(context, event, { personIds: [], arePartnersExcluded: false });
    if (drawnReceiverId === null || drawnReceiverId === giverId || blockRules.isExcluded(giverId, drawnReceiverId)) {
      if (!reassignGiver(context, event, giverId)) throw createDrawImpossibleError(eventId);
    }

    markMatchRevealed(database, { eventId, giverId });
    return { receiverPersonId: findReceiverId()! };
  });
}
