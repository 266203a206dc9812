import type { Database } from '../database.js';

/** The users whose content is hidden from `userId`: those with a block in either direction, and deleted accounts. */
export function listHiddenUserIds(database: Database, userId: string): string[] {
  return database.pluck(
    `SELECT blocked_id FROM blocks WHERE blocker_id = :userId
     UNION SELECT blocker_id FROM blocks WHERE blocked_id = :userId
     UNION SELECT id FROM users WHERE is_deleted = 1`,
    { userId },
  );
}

export function insertBlock(database: Database, block: { blockerId: string; blockedId: string }): void {
  database.run('INSERT OR IGNORE INTO blocks (blocker_id, blocked_id) VALUES (:blockerId, :blockedId)', block);
}

export function deleteBlock(database: Database, block: { blockerId: string; blockedId: string }): void {
  database.run('DELETE FROM blocks WHERE blocker_id = :blockerId AND blocked_id = :blockedId', block);
}

/** The Person of `blockedId`, by `user_id` or `former_user_id`, in a family of `blockerId`. */
export function findSharedPerson(
  database: Database,
  block: { blockerId: string; blockedId: string },
): { id: string; name: string } | undefined {
  return database.get(
    `SELECT id, name FROM people WHERE (user_id = :blockedId OR former_user_id = :blockedId)
       AND +family_id IN (SELECT family_id FROM people WHERE user_id = :blockerId)`,
    block,
  );
}

export function listBlockedIds(database: Database, blockerId: string): string[] {
  return database.pluck('SELECT blocked_id FROM blocks WHERE blocker_id = :blockerId', { blockerId });
}
