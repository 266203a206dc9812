import type { Database } from '../database.js';

/** The users whom `userId` blocked, and those who blocked `userId`. */
export function listBlockCounterpartIds(database: Database, userId: string): string[] {
  return database.pluck(
    `SELECT blocked_id FROM blocks WHERE blocker_id = :userId
     UNION SELECT blocker_id FROM blocks WHERE blocked_id = :userId`,
    { userId },
  );
}

export function insertBlock(database: Database, block: { blockerId: string; blockedId: string }): void {
  database.run('INSERT OR IGNORE INTO blocks (blocker_id, blocked_id) VALUES (:blockerId, :blockedId)', block);
}
