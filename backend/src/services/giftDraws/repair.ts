import type { Context } from '../../context.js';
import { findEvent, type EventRow } from '../../db/repositories/events.js';
import { deleteDraw, deleteMatch, listDrawEventIds, listMatches } from '../../db/repositories/giftDraws.js';
import { LIMITS } from '../../limits.js';
import { filterGuestsWithoutGuardian, isPastEvent, loadGuests } from '../events/eventAccess.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { reassignGivers } from './matches.js';
import { notifyDrawCancellation, notifyGiverRemoval } from './notifications.js';

function cancelDraw(context: Context, event: EventRow, giverIds: string[]): void {
  deleteDraw(context.database, event.id);
  for (const kind of ['giftDrawDone', 'giftDrawJoined', 'giftMatchChanged'] as const) {
    withdrawNotifications(context, { type: 'event', id: event.id }, { kind });
  }
  notifyDrawCancellation(context, event, giverIds);
}

/**
 * Removes `personIds` from the draw and gives their givers new receivers. If too few participants remain, or the rules
 * allow no draw, deletes the draw, so that a host can run it again.
 */
export function removeGivers(context: Context, event: EventRow, personIds: string[], actorId?: string): void {
  const { database } = context;
  const eventId = event.id;
  announceChange(context, { type: 'event', id: eventId });
  for (const giverId of personIds) {
    deleteMatch(database, { eventId, giverId });
    notifyGiverRemoval(context, event, giverId, actorId);
  }

  const giverIds = listMatches(database, eventId).map(({ giverId }) => giverId);
  const isRepaired = giverIds.length >= LIMITS.minDrawParticipantCount && reassignGivers(context, event);
  if (!isRepaired) cancelDraw(context, event, giverIds);
}

/** Removes the givers who are no longer guests, or have no invited guardian. A past or cancelled event is left as it is. */
export function repairDraw(context: Context, eventId: string): void {
  const event = findEvent(context.database, eventId);
  const giverIds = listMatches(context.database, eventId).map(({ giverId }) => giverId);
  if (!event || giverIds.length === 0 || event.isCancelled || isPastEvent(context, event)) return;
  const guests = loadGuests(context, event);
  const guestsWithoutGuardian = filterGuestsWithoutGuardian(context, guests);
  const validIds = guests.filter((guest) => !guestsWithoutGuardian.includes(guest)).map(({ personId }) => personId);
  const invalidIds = giverIds.filter((giverId) => !validIds.includes(giverId));
  if (invalidIds.length > 0) removeGivers(context, event, invalidIds);
}

export function repairPersonDraws(context: Context, personId: string): void {
  listDrawEventIds(context.database, personId).forEach((eventId) => repairDraw(context, eventId));
}
