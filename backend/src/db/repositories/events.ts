import { LIMITS } from '../../limits.js';
import type { RsvpAnswer } from '../../schemas/events.js';
import { IS_EVENT_VISIBLE } from '../access/events.js';
import type { Database } from '../database.js';

export interface EventDetails {
  id: string;
  title: string;
  place: string;
  notes: string;
  startsAt: string;
  endsAt: string;
  timeZone: string;
  isAllDay: number;
  startDate: string;
  endDate: string;
  audience: 'all' | 'selected';
  isGiftExchange: number;
  budgetNote: string;
}

export interface EventRow extends EventDetails {
  familyId: string;
  creatorId: string | null;
  isCancelled: number;
}

export interface GuestRow {
  personId: string;
  userId: string | null;
  answer: RsvpAnswer;
  setBy: string | null;
}

const SELECT_EVENTS = `SELECT id, family_id AS familyId, author_id AS creatorId, title, place, notes,
  starts_at AS startsAt, ends_at AS endsAt,
  time_zone AS timeZone, is_all_day AS isAllDay, start_date AS startDate, end_date AS endDate, audience,
  is_cancelled AS isCancelled, is_gift_exchange AS isGiftExchange, budget_note AS budgetNote FROM events`;

export function findEvent(database: Database, id: string): EventRow | undefined {
  return database.get(`${SELECT_EVENTS} WHERE id = :id`, { id });
}

export function findVisibleEvent(
  database: Database,
  parameters: { viewerId: string; id: string },
): EventRow | undefined {
  return database.get(`${SELECT_EVENTS} WHERE id = :id AND ${IS_EVENT_VISIBLE}`, parameters);
}

/** Events that overlap `from` to `to` in their own time zone. The maximum event duration bounds the index scan. */
export function listVisibleEvents(
  database: Database,
  parameters: { viewerId: string; familyId: string; from: string; to: string },
): EventRow[] {
  return database.all(
    `${SELECT_EVENTS} WHERE family_id = :familyId AND start_date <= :to
       AND end_date BETWEEN :from AND coalesce(date(:to, '+${LIMITS.eventDays + 1} days'), '9999-12-31')
       AND ${IS_EVENT_VISIBLE}
     ORDER BY starts_at, seq`,
    parameters,
  );
}

export function insertEvent(database: Database, event: EventRow & { createdAt: string }): void {
  database.run(
    `INSERT INTO events (id, family_id, author_id, title, place, notes, starts_at, ends_at, time_zone, is_all_day,
       start_date, end_date, audience, is_gift_exchange, budget_note, created_at)
     VALUES (:id, :familyId, :creatorId, :title, :place, :notes, :startsAt, :endsAt, :timeZone, :isAllDay,
       :startDate, :endDate, :audience, :isGiftExchange, :budgetNote, :createdAt)`,
    event,
  );
}

export function updateEventDetails(database: Database, event: EventDetails): void {
  database.run(
    `UPDATE events SET title = :title, place = :place, notes = :notes, starts_at = :startsAt, ends_at = :endsAt,
       time_zone = :timeZone, is_all_day = :isAllDay, start_date = :startDate, end_date = :endDate,
       audience = :audience, is_gift_exchange = :isGiftExchange, budget_note = :budgetNote
     WHERE id = :id`,
    event,
  );
}

export function markEventCancelled(database: Database, id: string): void {
  database.run('UPDATE events SET is_cancelled = 1 WHERE id = :id', { id });
}

export function deleteEventRow(database: Database, id: string): void {
  database.run('DELETE FROM events WHERE id = :id', { id });
}

export function listHostIds(database: Database, eventId: string): string[] {
  return database.pluck('SELECT user_id FROM event_hosts WHERE event_id = :eventId ORDER BY seq', { eventId });
}

export function listHostedEventIds(database: Database, userId: string): string[] {
  return database.pluck('SELECT event_id FROM event_hosts WHERE user_id = :userId', { userId });
}

/** Inserts before it deletes, because a trigger deletes an event that has no host. */
export function replaceHosts(database: Database, eventId: string, userIds: string[]): void {
  const parameters = { eventId, userIds: JSON.stringify(userIds) };
  database.run(
    'INSERT OR IGNORE INTO event_hosts (event_id, user_id) SELECT :eventId, value FROM json_each(:userIds)',
    parameters,
  );
  database.run(
    'DELETE FROM event_hosts WHERE event_id = :eventId AND user_id NOT IN (SELECT value FROM json_each(:userIds))',
    parameters,
  );
}

export function insertAppointedHost(database: Database, host: { eventId: string; userId: string }): void {
  database.run('INSERT INTO event_hosts (event_id, user_id, is_appointed) VALUES (:eventId, :userId, 1)', host);
}

export function listAppointedHostIds(database: Database, eventId: string): string[] {
  return database.pluck('SELECT user_id FROM event_hosts WHERE event_id = :eventId AND is_appointed', { eventId });
}

/** Empty unless the audience is "selected". */
export function listSelectedGuestIds(database: Database, eventId: string): string[] {
  return database.pluck('SELECT person_id FROM event_guests WHERE event_id = :eventId', { eventId });
}

export function replaceGuests(database: Database, eventId: string, personIds: string[]): void {
  database.run('DELETE FROM event_guests WHERE event_id = :eventId', { eventId });
  database.run(
    'INSERT OR IGNORE INTO event_guests (event_id, person_id) SELECT :eventId, value FROM json_each(:personIds)',
    { eventId, personIds: JSON.stringify(personIds) },
  );
}

/** The invited members, children and pets. A former or deceased member is returned only for a past event. */
export function listGuests(
  database: Database,
  parameters: Pick<EventRow, 'id' | 'familyId' | 'audience'> & { isPast: number },
): GuestRow[] {
  return database.all(
    `SELECT people.id AS personId, people.user_id AS userId, coalesce(answer, 'none') AS answer, set_by AS setBy
     FROM people LEFT JOIN rsvps ON rsvps.event_id = :id AND rsvps.person_id = people.id
     WHERE family_id = :familyId AND kind IN ('member', 'child', 'pet', 'memorial')
       AND ((NOT is_deceased AND (people.user_id IS NOT NULL OR kind IN ('child', 'pet')))
         OR (:isPast AND answer IS NOT NULL))
       AND (:audience = 'all' OR people.id IN (SELECT person_id FROM event_guests WHERE event_id = :id))
     ORDER BY people.seq`,
    parameters,
  );
}

export function upsertRsvp(
  database: Database,
  rsvp: { eventId: string; personId: string; answer: RsvpAnswer; setBy: string },
): void {
  database.run(
    `INSERT INTO rsvps (event_id, person_id, answer, set_by) VALUES (:eventId, :personId, :answer, :setBy)
     ON CONFLICT DO UPDATE SET answer = :answer, set_by = :setBy`,
    rsvp,
  );
}
