import type { Context } from '../../context.js';
import { canView } from '../../db/access/index.js';
import type { EventRow } from '../../db/repositories/events.js';
import { findDraw, listMatches, replaceDraw, upsertMatch, type MatchRow } from '../../db/repositories/giftDraws.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Event } from '../../schemas/events.js';
import type { DrawInput } from '../../schemas/giftDraws.js';
import {
  listAttendeeIdsWithoutGuardian,
  loadGuests,
  requireHostedEvent,
  requireNotCancelled,
} from '../events/eventAccess.js';
import { getEvent } from '../events/presentEvent.js';
import { listRepresentativeIds } from '../families/members.js';
import { announceChange } from '../writes/announceChange.js';
import { createDerangement } from './derangement.js';
import { matchesAssigned } from './events.js';
import { createDrawImpossibleError, loadDrawRules, reassignGivers, saveMatches } from './matches.js';
import { removeGivers } from './repair.js';

interface Participant {
  eventId: string;
  personId: string;
}

function requireHostedExchange(context: Context, userId: string, eventId: string): EventRow {
  const event = requireHostedEvent(context, userId, eventId);
  requireNotCancelled(event);
  if (!event.isGiftExchange)
    throw new ApiError(409, 'NOT_A_GIFT_EXCHANGE', `Event "${eventId}" is not a gift exchange.`);
  return event;
}

function requireParticipantCount(participantCount: number): void {
  if (participantCount < LIMITS.minDrawParticipantCount) {
    const message = `A draw needs ${LIMITS.minDrawParticipantCount} participants; it would have ${participantCount}.`;
    throw new ApiError(409, 'NOT_ENOUGH_PARTICIPANTS', message);
  }
  if (participantCount > LIMITS.drawParticipantCount) {
    const message = `${participantCount} participants exceed the limit of ${LIMITS.drawParticipantCount}.`;
    throw new ApiError(400, 'LIMIT_EXCEEDED', message);
  }
}

function requireMatches({ database }: Context, eventId: string): MatchRow[] {
  if (!findDraw(database, eventId)) throw createNotFoundError('draw', eventId);
  return listMatches(database, eventId);
}

/** The person ids with RSVP "yes", except those with no representative who can view `event` to call `revealMatch`. */
function listEligibleIds(context: Context, event: EventRow): string[] {
  const canOpenEvent = (userId: string): boolean => canView(context.database, userId, { type: 'event', id: event.id });
  return loadGuests(context, event)
    .filter(({ personId, answer }) => answer === 'yes' && listRepresentativeIds(context, personId).some(canOpenEvent))
    .map(({ personId }) => personId);
}

function requireGuardians(context: Context, event: EventRow, excludedPersonIds: string[]): void {
  const personId = listAttendeeIdsWithoutGuardian(context, loadGuests(context, event)).find(
    (id) => !excludedPersonIds.includes(id),
  );
  if (personId) {
    const message = `Person "${personId}" has no invited guardian; invite one, or add the id to excludedPersonIds.`;
    throw new ApiError(409, 'GUARDIAN_NOT_INVITED', message);
  }
}

export function runDraw(
  context: Context,
  userId: string,
  eventId: string,
  { arePartnersExcluded, excludedPersonIds }: DrawInput,
): Event {
  return context.database.transaction(() => {
    const event = requireHostedExchange(context, userId, eventId);
    if (findDraw(context.database, eventId)?.isLocked) {
      throw new ApiError(409, 'DRAW_ALREADY_REVEALED', `A match of event "${eventId}" was already revealed.`);
    }
    requireGuardians(context, event, excludedPersonIds);
    const personIds = listEligibleIds(context, event).filter((id) => !excludedPersonIds.includes(id));
    requireParticipantCount(personIds.length);
    const matches = createDerangement(personIds, loadDrawRules(context, event, { personIds, arePartnersExcluded }));
    if (!matches) throw createDrawImpossibleError(eventId);

    announceChange(context, { type: 'event', id: eventId });
    replaceDraw(context.database, { eventId, arePartnersExcluded: Number(arePartnersExcluded) });
    saveMatches(context, eventId, matches);
    context.jobs.raise(matchesAssigned, { eventId, giverIds: personIds, kind: 'giftDrawDone' });
    return getEvent(context, userId, eventId);
  });
}

/** Inserts `personId` into one existing match, or changes more if the rules require it. */
export function addParticipant(context: Context, userId: string, { eventId, personId }: Participant): Event {
  return context.database.transaction(() => {
    const event = requireHostedExchange(context, userId, eventId);
    const matches = requireMatches(context, eventId);
    if (!matches.some(({ giverId }) => giverId === personId)) {
      if (!listEligibleIds(context, event).includes(personId)) {
        throw new ApiError(409, 'GUEST_NOT_GOING', `Person "${personId}" has no "yes" RSVP for event "${eventId}".`);
      }
      requireParticipantCount(matches.length + 1);
      announceChange(context, { type: 'event', id: eventId });
      upsertMatch(context.database, { eventId, giverId: personId, receiverId: null });
      if (!reassignGivers(context, event, personId, 'giftDrawJoined')) throw createDrawImpossibleError(eventId);
    }
    return getEvent(context, userId, eventId);
  });
}

export function removeParticipant(context: Context, userId: string, { eventId, personId }: Participant): Event {
  return context.database.transaction(() => {
    const event = requireHostedExchange(context, userId, eventId);
    const matches = requireMatches(context, eventId);
    if (!matches.some(({ giverId }) => giverId === personId)) throw createNotFoundError('participant', personId);
    removeGivers(context, event, [personId], userId);
    return getEvent(context, userId, eventId);
  });
}
