import type { MatchState } from '../../schemas/giftDraws.js';
import { canSeeGiftMatchOf } from '../access/conditions.js';
import type { Database } from '../database.js';

export interface DrawRow {
  arePartnersExcluded: number;
  isLocked: number;
}

export interface MatchRow {
  giverId: string;
  receiverId: string | null;
}

export function findDraw(database: Database, eventId: string): DrawRow | undefined {
  return database.get(
    'SELECT are_partners_excluded AS arePartnersExcluded, is_locked AS isLocked FROM gift_draws WHERE event_id = :eventId',
    { eventId },
  );
}

/** The events whose draw includes `personId`. */
export function listDrawEventIds(database: Database, personId: string): string[] {
  return database.pluck('SELECT event_id FROM gift_matches WHERE giver_person_id = :personId', { personId });
}

/** Also deletes its matches. */
export function deleteDraw(database: Database, eventId: string): void {
  database.run('DELETE FROM gift_draws WHERE event_id = :eventId', { eventId });
}

/** Also deletes the matches of the previous draw. */
export function replaceDraw(database: Database, draw: { eventId: string; arePartnersExcluded: number }): void {
  deleteDraw(database, draw.eventId);
  database.run(
    'INSERT INTO gift_draws (event_id, are_partners_excluded) VALUES (:eventId, :arePartnersExcluded)',
    draw,
  );
}

/** Ordered by person, so that the order reveals nothing about the matches. */
export function listParticipants(
  database: Database,
  parameters: { viewerId: string; eventId: string },
): { personId: string; state: MatchState; isOwn: number }[] {
  return database.all(
    `SELECT people.id AS personId, state, ${canSeeGiftMatchOf('gift_matches.giver_person_id')} AS isOwn
     FROM gift_matches JOIN people ON people.id = giver_person_id WHERE event_id = :eventId ORDER BY people.seq`,
    parameters,
  );
}

export function listMatches(database: Database, eventId: string): (MatchRow & { state: MatchState })[] {
  return database.all(
    `SELECT giver_person_id AS giverId, receiver_person_id AS receiverId, state FROM gift_matches
     WHERE event_id = :eventId`,
    { eventId },
  );
}

export function upsertMatch(database: Database, match: MatchRow & { eventId: string }): void {
  database.run(
    `INSERT INTO gift_matches (event_id, giver_person_id, receiver_person_id) VALUES (:eventId, :giverId, :receiverId)
     ON CONFLICT DO UPDATE SET receiver_person_id = :receiverId, state = iif(state = 'unrevealed', state, 'changed')`,
    match,
  );
}

export function deleteMatch(database: Database, match: { eventId: string; giverId: string }): void {
  database.run('DELETE FROM gift_matches WHERE event_id = :eventId AND giver_person_id = :giverId', match);
}

export function markMatchRevealed(database: Database, match: { eventId: string; giverId: string }): void {
  database.run(
    `UPDATE gift_matches SET state = 'revealed' WHERE event_id = :eventId AND giver_person_id = :giverId`,
    match,
  );
  database.run('UPDATE gift_draws SET is_locked = 1 WHERE event_id = :eventId', match);
}

/** The pairs of `personIds` that have a 'partner' relationship, current or former. */
export function listPartnerPairs(database: Database, personIds: string[]): { firstId: string; secondId: string }[] {
  return database.all(
    `SELECT from_person_id AS firstId, to_person_id AS secondId FROM relationships
     WHERE type = 'partner' AND from_person_id IN (SELECT value FROM json_each(:personIds))`,
    { personIds: JSON.stringify(personIds) },
  );
}

/** The pairs of person ids in `familyId` where the user of `firstId` blocked the user of `secondId`. */
export function listBlockedPairs(database: Database, familyId: string): { firstId: string; secondId: string }[] {
  return database.all(
    `SELECT blocker.id AS firstId, blocked.id AS secondId FROM people AS blocker
     JOIN blocks ON blocks.blocker_id = blocker.user_id
     JOIN people AS blocked ON blocked.user_id = blocks.blocked_id AND blocked.family_id = :familyId
     WHERE blocker.family_id = :familyId AND blocker.user_id IS NOT NULL`,
    { familyId },
  );
}
