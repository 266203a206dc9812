import type { Context } from '../../context.js';
import type { EventRow } from '../../db/repositories/events.js';
import {
  findDraw,
  listBlockedPairs,
  listMatches,
  listPartnerPairs,
  upsertMatch,
} from '../../db/repositories/giftDraws.js';
import { ApiError } from '../../errors.js';
import { announceChange } from '../writes/announceChange.js';
import { connectPair, type DrawRules, type Matches } from './derangement.js';
import { matchesAssigned } from './events.js';
import { listGiverUserIds } from './notifications.js';

/** DRAW_IMPOSSIBLE is the same for partner and block exclusions, so that it reveals no block. */
export function createDrawImpossibleError(eventId: string): ApiError {
  return new ApiError(409, 'DRAW_IMPOSSIBLE', `No valid matching exists for the participants of event "${eventId}".`);
}

export function loadDrawRules(
  { database }: Context,
  event: EventRow,
  { personIds, arePartnersExcluded }: { personIds: string[]; arePartnersExcluded: boolean },
): DrawRules {
  const pairs = [
    ...listBlockedPairs(database, event.familyId),
    ...(arePartnersExcluded ? listPartnerPairs(database, personIds) : []),
  ];
  const keys = new Set(pairs.flatMap(({ firstId, secondId }) => [firstId + secondId, secondId + firstId]));
  return { isExcluded: (giverId, receiverId) => keys.has(giverId + receiverId) };
}

export function saveMatches({ database }: Context, eventId: string, matches: Matches): void {
  for (const [giverId, receiverId] of matches) upsertMatch(database, { eventId, giverId, receiverId });
}

/**
 * Gives `giverId` a new receiver from those who have no other giver, changing at most one other match.
 * Returns false, having changed nothing, when the rules allow no such change.
 * `kind` is the notification for `giverId`.
 */
export function reassignGiver(
  context: Context,
  event: EventRow,
  giverId: string,
  kind: 'giftMatchChanged' | 'giftDrawJoined' = 'giftMatchChanged',
): boolean {
  const rows = listMatches(context.database, event.id);
  const personIds = rows.map((row) => row.giverId);
  const otherMatches: Matches = new Map(
    rows.flatMap((row) => (row.giverId !== giverId && row.receiverId ? [[row.giverId, row.receiverId]] : [])),
  );
  const takenIds = new Set(otherMatches.values());
  const receiverId = personIds.find((personId) => !takenIds.has(personId));
  const arePartnersExcluded = Boolean(findDraw(context.database, event.id)?.arePartnersExcluded);
  const rules = loadDrawRules(context, event, { personIds, arePartnersExcluded });
  const changes = receiverId && connectPair(otherMatches, { giverId, receiverId }, rules);
  if (!changes) return false;

  const eventId = event.id;
  const userIds = listGiverUserIds(context, [...changes.keys()]);
  announceChange(context, { type: 'event', id: eventId }, { isRecipient: (userId) => userIds.includes(userId) });
  saveMatches(context, eventId, changes);
  for (const id of changes.keys()) {
    context.jobs.raise(matchesAssigned, { eventId, giverIds: [id], kind: id === giverId ? kind : 'giftMatchChanged' });
  }
  return true;
}
