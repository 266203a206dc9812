import type { GiftInput } from '../../schemas/wishLists.js';
import type { Database } from '../database.js';

// No statement here reads a claim; those are in giftClaims.ts.

export interface WishItemRow extends GiftInput {
  id: string;
  wishListId: string;
  isReceived: number;
  thankedAt: string | null;
}

const SELECT_WISH_ITEMS = `SELECT id, wish_list_id AS wishListId, title, link, price_cents AS priceCents, note,
  is_received AS isReceived, thanked_at AS thankedAt FROM wish_items`;

export function findWishItem(database: Database, id: string): WishItemRow | undefined {
  return database.get(`${SELECT_WISH_ITEMS} WHERE id = :id`, { id });
}

export function listWishItems(database: Database, wishListId: string): WishItemRow[] {
  return database.all(`${SELECT_WISH_ITEMS} WHERE wish_list_id = :wishListId ORDER BY position`, { wishListId });
}

export function insertWishItem(
  database: Database,
  item: GiftInput & { id: string; wishListId: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO wish_items (id, wish_list_id, position, title, link, price_cents, note, created_at)
     VALUES (:id, :wishListId, (SELECT coalesce(max(position), -1) + 1 FROM wish_items WHERE wish_list_id = :wishListId),
       :title, :link, :priceCents, :note, :createdAt)`,
    item,
  );
}

export function updateWishItemDetails(database: Database, item: GiftInput & { id: string }): void {
  database.run(
    'UPDATE wish_items SET title = :title, link = :link, price_cents = :priceCents, note = :note WHERE id = :id',
    item,
  );
}

export function updateWishItemPositions(database: Database, orderedIds: string[]): void {
  database.run(
    'UPDATE wish_items SET position = ordered.key FROM json_each(:ids) AS ordered WHERE wish_items.id = ordered.value',
    { ids: JSON.stringify(orderedIds) },
  );
}

/** With `isReceived` 0, also clears `thanked_at`, so that the owner can send thanks when it arrives. */
export function updateWishItemReceipt(database: Database, item: { id: string; isReceived: number }): void {
  database.run(
    'UPDATE wish_items SET is_received = :isReceived, thanked_at = iif(:isReceived, thanked_at, NULL) WHERE id = :id',
    item,
  );
}

export function updateWishItemThanks(
  database: Database,
  item: { id: string; thankedAt: string; message: string },
): void {
  database.run(
    'UPDATE wish_items SET is_received = 1, thanked_at = :thankedAt, thanks_message = :message WHERE id = :id',
    item,
  );
}

export function deleteWishItemRow(database: Database, id: string): void {
  database.run('DELETE FROM wish_items WHERE id = :id', { id });
}
