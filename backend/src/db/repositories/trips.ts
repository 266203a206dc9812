import { LIMITS } from '../../limits.js';
import { IS_TRAVELLER, IS_TRIP_VISIBLE } from '../access/trips.js';
import type { Database } from '../database.js';

export interface TripDetails {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  isTravellersOnly: number;
}

export interface StoredTrip extends TripDetails {
  familyId: string;
  authorId: string | null;
}

export interface TripRow extends StoredTrip {
  /** Whether the viewer is a traveller or the guardian of one. */
  isTraveller: number;
}

const TRIP_COLUMNS = `id, family_id AS familyId, author_id AS authorId, title, start_date AS startDate,
  end_date AS endDate, is_travellers_only AS isTravellersOnly`;

const SELECT_TRIPS = `SELECT ${TRIP_COLUMNS}, ${IS_TRAVELLER} AS isTraveller FROM trips`;

export function findTrip(database: Database, id: string): StoredTrip | undefined {
  return database.get(`SELECT ${TRIP_COLUMNS} FROM trips WHERE id = :id`, { id });
}

export function findVisibleTrip(database: Database, parameters: { viewerId: string; id: string }): TripRow | undefined {
  return database.get(`${SELECT_TRIPS} WHERE id = :id AND ${IS_TRIP_VISIBLE}`, parameters);
}

/** Trips that overlap `from` to `to`. The maximum trip duration bounds the index scan. */
export function listVisibleTrips(
  database: Database,
  parameters: { viewerId: string; familyId: string; from: string; to: string },
): TripRow[] {
  return database.all(
    `${SELECT_TRIPS} WHERE family_id = :familyId AND start_date <= :to
       AND end_date BETWEEN :from AND coalesce(date(:to, '+${LIMITS.tripDays} days'), '9999-12-31')
       AND ${IS_TRIP_VISIBLE}
     ORDER BY start_date, seq`,
    parameters,
  );
}

export function insertTrip(
  database: Database,
  trip: TripDetails & { familyId: string; authorId: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO trips (id, family_id, author_id, title, start_date, end_date, is_travellers_only, created_at)
     VALUES (:id, :familyId, :authorId, :title, :startDate, :endDate, :isTravellersOnly, :createdAt)`,
    trip,
  );
}

export function updateTripDetails(database: Database, trip: TripDetails): void {
  database.run(
    `UPDATE trips SET title = :title, start_date = :startDate, end_date = :endDate,
       is_travellers_only = :isTravellersOnly WHERE id = :id`,
    trip,
  );
}

export function deleteTripRow(database: Database, id: string): void {
  database.run('DELETE FROM trips WHERE id = :id', { id });
}

export function listTravellerIds(database: Database, tripId: string): string[] {
  return database.pluck('SELECT person_id FROM trip_travellers WHERE trip_id = :tripId ORDER BY seq', { tripId });
}

export function replaceTravellers(database: Database, tripId: string, personIds: string[]): void {
  database.run('DELETE FROM trip_travellers WHERE trip_id = :tripId', { tripId });
  database.run(
    'INSERT OR IGNORE INTO trip_travellers (trip_id, person_id) SELECT :tripId, value FROM json_each(:personIds)',
    { tripId, personIds: JSON.stringify(personIds) },
  );
}

/** The traveller rows of each Person whose `former_user_id` is `userId`. */
export function listFormerUserTravellers(database: Database, userId: string): { tripId: string; personId: string }[] {
  return database.all(
    `SELECT trip_id AS tripId, person_id AS personId FROM trip_travellers
     WHERE person_id IN (SELECT id FROM people WHERE former_user_id = :userId AND user_id IS NULL)`,
    { userId },
  );
}

export function listAuthoredTripIds(database: Database, authorId: string): string[] {
  return database.pluck('SELECT id FROM trips WHERE author_id = :authorId', { authorId });
}

export function clearTripAuthor(database: Database, id: string): void {
  database.run('UPDATE trips SET author_id = NULL WHERE id = :id', { id });
}
