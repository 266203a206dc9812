import type { TripItemKind } from '../../schemas/trips.js';
import { IS_OWN_TRIP_ITEM, IS_TRIP_ITEM_UNBLOCKED, IS_TRIP_ITEM_VISIBLE } from '../access/trips.js';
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
    ${IS_OWN_TRIP_ITEM} AS isOwn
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
    `${SELECT_TRIP_ITEMS} WHERE trip_id = :tripId AND ${IS_TRIP_ITEM_UNBLOCKED} ORDER BY starts_at, seq`,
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

export interface TripItemSummary {
  id: string;
  tripId: string;
  title: string;
  confirmationCode: string;
}

const SELECT_SUMMARIES = 'SELECT id, trip_id AS tripId, title, confirmation_code AS confirmationCode FROM trip_items';

export function findTripItemSummary(database: Database, id: string): TripItemSummary | undefined {
  return database.get(`${SELECT_SUMMARIES} WHERE id = :id`, { id });
}

export function listAuthoredTripItems(database: Database, authorId: string): TripItemSummary[] {
  return database.all(`${SELECT_SUMMARIES} WHERE author_id = :authorId`, { authorId });
}

/** The bookings of `tripId` whose only person is `personId`. */
export function listSoleBookings(
  database: Database,
  parameters: { tripId: string; personId: string },
): TripItemSummary[] {
  return database.all(
    `${SELECT_SUMMARIES} WHERE trip_id = :tripId
       AND (SELECT min(person_id = :personId) FROM trip_item_people WHERE trip_item_id = trip_items.id)`,
    parameters,
  );
}

export function listTripItemPersonIds(database: Database, tripItemId: string): string[] {
  return database.pluck('SELECT person_id FROM trip_item_people WHERE trip_item_id = :tripItemId', { tripItemId });
}

export function updateTripItemAuthor(database: Database, item: { id: string; authorId: string }): void {
  database.run('UPDATE trip_items SET author_id = :authorId WHERE id = :id', item);
}

export function deleteTripItemPerson(database: Database, parameters: { tripId: string; personId: string }): void {
  database.run(
    `DELETE FROM trip_item_people
     WHERE person_id = :personId AND trip_item_id IN (SELECT id FROM trip_items WHERE trip_id = :tripId)`,
    parameters,
  );
}
