import { IS_NOTIFICATION_EVENT_VISIBLE } from '../access/notifications.js';
import type { Database } from '../database.js';

export type DigestCategory = 'posts' | 'likes';

export function insertDigestItem(
  database: Database,
  item: { userId: string; eventSeq: number; category: DigestCategory },
): void {
  database.run('INSERT INTO digest_items (user_id, event_seq, category) VALUES (:userId, :eventSeq, :category)', item);
}

export function hasDigestItems(database: Database, userId: string): boolean {
  return database.get('SELECT 1 FROM digest_items WHERE user_id = :userId', { userId }) !== undefined;
}

const SELECT_VISIBLE_ITEMS = `SELECT category, family_id AS familyId
  FROM digest_items CROSS JOIN notification_events AS event ON event.seq = digest_items.event_seq
  WHERE user_id = :viewerId AND ${IS_NOTIFICATION_EVENT_VISIBLE} ORDER BY event_seq`;

export function listVisibleDigestItems(
  database: Database,
  viewerId: string,
): { category: DigestCategory; familyId: string }[] {
  return database.all(SELECT_VISIBLE_ITEMS, { viewerId });
}

export function deleteDigestItems(database: Database, userId: string): void {
  database.run('DELETE FROM digest_items WHERE user_id = :userId', { userId });
}
