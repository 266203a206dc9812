import { isGuardianOf, isOwnPerson } from '../access/conditions.js';
import { IS_EVENT_VISIBLE } from '../access/events.js';
import { IS_WISH_LIST_VISIBLE } from '../access/wishLists.js';
import type { Database } from '../database.js';

export interface WishListDetails {
  id: string;
  title: string;
  isForBirthday: number;
  eventId: string | null;
  occasion: string;
}

export interface WishListRow extends WishListDetails {
  familyId: string;
  personId: string;
  role: 'owner' | 'guardian' | 'relative';
  /** Null unless the viewer can see the event. */
  eventTitle: string | null;
  itemCount: number;
}

const SELECT_WISH_LISTS = `SELECT id, family_id AS familyId, person_id AS personId, title,
    is_for_birthday AS isForBirthday, event_id AS eventId, occasion,
    CASE WHEN ${isOwnPerson('wish_lists.person_id')} THEN 'owner'
      WHEN ${isGuardianOf('wish_lists.person_id')} THEN 'guardian' ELSE 'relative' END AS role,
    (SELECT title FROM events WHERE events.id = wish_lists.event_id AND ${IS_EVENT_VISIBLE}) AS eventTitle,
    (SELECT count(*) FROM wish_items WHERE wish_list_id = wish_lists.id AND NOT is_received) AS itemCount
  FROM wish_lists`;

export function findVisibleWishList(
  database: Database,
  parameters: { viewerId: string; id: string },
): WishListRow | undefined {
  return database.get(`${SELECT_WISH_LISTS} WHERE id = :id AND ${IS_WISH_LIST_VISIBLE}`, parameters);
}

export function listVisibleWishLists(
  database: Database,
  parameters: { viewerId: string; personId: string },
): WishListRow[] {
  return database.all(
    `${SELECT_WISH_LISTS} WHERE person_id = :personId AND ${IS_WISH_LIST_VISIBLE} ORDER BY seq DESC`,
    parameters,
  );
}

export function insertWishList(
  database: Database,
  list: WishListDetails & {
    familyId: string;
    personId: string;
    ownerId: string | null;
    createdBy: string;
    createdAt: string;
  },
): void {
  database.run(
    `INSERT INTO wish_lists (id, family_id, person_id, owner_id, created_by, title, is_for_birthday, event_id,
       occasion, created_at)
     VALUES (:id, :familyId, :personId, :ownerId, :createdBy, :title, :isForBirthday, :eventId, :occasion, :createdAt)`,
    list,
  );
}

export function updateWishListDetails(database: Database, list: WishListDetails): void {
  database.run(
    `UPDATE wish_lists SET title = :title, is_for_birthday = :isForBirthday, event_id = :eventId, occasion = :occasion
     WHERE id = :id`,
    list,
  );
}

export function deleteWishListRow(database: Database, id: string): void {
  database.run('DELETE FROM wish_lists WHERE id = :id', { id });
}
