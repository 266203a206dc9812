import type { TripItemKind } from '../../schemas/trips.js';
import { canActFor, isUserVisible } from '../access/conditions.js';
import { IS_TRIP_ITEM_VISIBLE } from '../access/trips.js';
import type { Database } from '../database.js';

export interface TripItemDetails {
  id: string;
  kind: TripItemKind;
  title: string;
  localStart: string;
  startsAt: string;
  startTimeZone: string;
  localEnd: string | null;
  endsAt: string | null;
  endTimeZone: string;
  detail: string;
  flightNumber: string;
  departureAirport: string;
  departureCity: string;
  arrivalAirport: string;
  arrivalCity: string;
  address: string;
  confirmationCode: string;
}

export interface TripItemRow extends TripItemDetails {
  tripId: string;
  /** The person ids, serialized as a JSON array. */
  personIdsJson: string;
  /** Whether the item is for the viewer or a profile that they manage. */
  isOwn: number;
}

const SELECT_TRIP_ITEMS = `SELECT id, trip_id AS tripId, kind, title,
    local_start AS localStart, local_end AS localEnd, starts_at AS startsAt,
    start_time_zone AS startTimeZone, ends_at AS endsAt, end_time_zone AS endTimeZone, detail,
    flight_number AS flightNumber, departure_airport AS departureAirport, departure_city AS departureCity,
    arrival_airport AS arrivalAirport, arrival_city AS arrivalCity, address, confirmation_code AS confirmationCode,
    (SELECT json_group_array(person_id ORDER BY people.seq) FROM trip_item_people JOIN people ON people.id = person_id
      WHERE trip_item_id = trip_items.id) AS personIdsJson,
    EXISTS (SELECT 1 FROM trip_item_people
      WHERE trip_item_id = trip_items.id AND ${canActFor('trip_item_people.person_id')}) AS isOwn
  FROM trip_items`;

export function findVisibleTripItem(
  database: Database,
  parameters: { viewerId: string; id: string },
): TripItemRow | undefined {
  return database.get(`${SELECT_TRIP_ITEMS} WHERE id = :id AND ${IS_TRIP_ITEM_VISIBLE}`, parameters);
}

/** The caller has checked that `tripId` is visible. */
export function listVisibleTripItems(
  database: Database,
  parameters: { viewerId: string; tripId: string },
): TripItemRow[] {
  return database.all(
    `${SELECT_TRIP_ITEMS} WHERE trip_id = :tripId AND ${isUserVisible('trip_items.author_id')} ORDER BY starts_at, seq`,
    parameters,
  );
}

export function countTripItems(database: Database, tripId: string): number {
  return database.pluck<number>('SELECT count(*) FROM trip_items WHERE trip_id = :tripId', { tripId })[0] ?? 0;
}

export function insertTripItem(
  database: Database,
  item: TripItemDetails & { tripId: string; authorId: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO trip_items (id, trip_id, author_id, kind, title, starts_at, start_time_zone, ends_at, end_time_zone,
       detail, flight_number, departure_airport, departure_city, arrival_airport, arrival_city, address,
       confirmation_code, local_start, local_end, created_at)
     VALUES (:id, :tripId, :authorId, :kind, :title, :startsAt, :startTimeZone, :endsAt, :endTimeZone,
       :detail, :flightNumber, :departureAirport, :departureCity, :arrivalAirport, :arrivalCity, :address,
       :confirmationCode, :localStart, :localEnd, :createdAt)`,
    item,
  );
}

export function updateTripItemDetails(database: Database, item: TripItemDetails): void {
  database.run(
    `UPDATE trip_items SET title = :title, starts_at = :startsAt, start_time_zone = :startTimeZone, ends_at = :endsAt,
       end_time_zone = :endTimeZone, detail = :detail, flight_number = :flightNumber,
       departure_airport = :departureAirport, departure_city = :departureCity, arrival_airport = :arrivalAirport,
       arrival_city = :arrivalCity, address = :address, confirmation_code = :confirmationCode,
       local_start = :localStart, local_end = :localEnd
     WHERE id = :id`,
    item,
  );
}

export function deleteTripItemRow(database: Database, id: string): void {
  database.run('DELETE FROM trip_items WHERE id = :id', { id });
}

export function replaceTripItemPeople(database: Database, tripItemId: string, personIds: string[]): void {
  database.run('DELETE FROM trip_item_people WHERE trip_item_id = :tripItemId', { tripItemId });
  database.run(
    `INSERT OR IGNORE INTO trip_item_people (trip_item_id, person_id)
     SELECT :tripItemId, value FROM json_each(:personIds)`,
    { tripItemId, personIds: JSON.stringify(personIds) },
  );
}

/** Deletes the bookings of `tripId` whose only person is `personId`, and returns their ids. */
export function deleteSoleBookings(database: Database, parameters: { tripId: string; personId: string }): string[] {
  return database.pluck(
    `DELETE FROM trip_items WHERE trip_id = :tripId
       AND (SELECT min(person_id = :personId) FROM trip_item_people WHERE trip_item_id = trip_items.id)
     RETURNING id`,
    parameters,
  );
}

export function deleteTripItemPerson(database: Database, parameters: { tripId: string; personId: string }): void {
  database.run(
    `DELETE FROM trip_item_people
     WHERE person_id = :personId AND trip_item_id IN (SELECT id FROM trip_items WHERE trip_id = :tripId)`,
    parameters,
  );
}
