import { IS_TRAVELLER, IS_TRIP_ITEM_VISIBLE, IS_TRIP_VISIBLE } from '../access/trips.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR, selectParentColumn } from './fragments.js';

export const TRIP_RESOURCES = {
  trip: {
    table: 'trips',
    scope: { familyId: 'trips.family_id' },
    parentId: null,
    visibility: IS_TRIP_VISIBLE,
    blockedAuthorId: null,
    previewText: 'trips.title',
    search: {
      groupIndex: 2,
      columns: `trips.id AS targetId, title, '' AS text, NULL AS personId, start_date AS date`,
      direction: 'DESC',
    },
    report: { authorId: 'trips.author_id', texts: ['title'] },
    archive: {
      trips: {
        condition: BY_AUTHOR,
        access: IS_TRIP_VISIBLE,
        columns: 'title, start_date AS starts, end_date AS ends',
      },
    },
    mediaTrigger: 'trips_detach_media',
  },
  tripItem: {
    table: 'trip_items',
    scope: { familyId: selectParentColumn('trips', 'trip_items.trip_id', 'family_id') },
    parentId: 'trip_items.trip_id',
    visibility: IS_TRIP_ITEM_VISIBLE,
    blockedAuthorId: null,
    previewText: `iif(trip_items.kind = 'flight',
      trip_items.departure_airport || ' → ' || trip_items.arrival_airport, trip_items.title)`,
    search: null,
    report: {
      authorId: 'trip_items.author_id',
      texts: ['title', 'departure_city', 'arrival_city', 'address', 'detail'],
    },
    archive: {
      tripItems: {
        condition: BY_AUTHOR,
        access: IS_TRIP_ITEM_VISIBLE,
        columns: `title, starts_at AS date, start_time_zone AS timeZone, ends_at AS ends, kind, detail AS text, flight_number AS flight,
      departure_airport AS departure, arrival_airport AS arrival, address,
      (SELECT confirmation_code FROM trips WHERE trips.id = trip_items.trip_id AND ${IS_TRAVELLER}) AS confirmation, trip_id AS tripId,
      departure_city AS departureCity, arrival_city AS arrivalCity, ${selectParentColumn('trips', 'trip_id', 'title')} AS trip`,
      },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
