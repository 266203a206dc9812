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
import { completeMatches, type DrawRules, type Matches } from './derangement.js';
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
 * Gives a receiver to each giver who has none among the participants, and a new one to `giverId`, changing as few other
 * matches as it can. Returns false, having changed nothing, when the rules allow no draw.
 * `kind` is the notification for `giverId`.
 */
export function reassignGivers(
  context: Context,
  event: EventRow,
  giverId?: string,
  kind: 'giftMatchChanged' | 'giftDrawJoined' = 'giftMatchChanged',
): boolean {
  const eventId = event.id;
  const rows = listMatches(context.database, eventId);
  const personIds = rows.map((row) => row.giverId);
  const keptMatches: Matches = new Map(
    rows.flatMap(({ giverId: id, receiverId }) =>
      id !== giverId && receiverId && personIds.includes(receiverId) ? [[id, receiverId]] : [],
    ),
  );
  const arePartnersExcluded = Boolean(findDraw(context.database, eventId)?.arePartnersExcluded);
  const rules = loadDrawRules(context, event, { personIds, arePartnersExcluded });
  const changes = completeMatches(personIds, keptMatches, rules);
  if (!changes) return false;

  const userIds = listGiverUserIds(context, [...changes.keys()]);
  announceChange(context, { type: 'event', id: eventId }, { isRecipient: (userId) => userIds.includes(userId) });
  saveMatches(context, eventId, changes);
  for (const id of changes.keys()) {
    context.jobs.raise(matchesAssigned, { eventId, giverIds: [id], kind: id === giverId ? kind : 'giftMatchChanged' });
  }
  return true;
}
