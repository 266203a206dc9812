import type { Database } from '../database.js';

export function findWrappedIdentity(database: Database, userId: string): Buffer | undefined {
  return database.pluck<Buffer>('SELECT wrapped_identity FROM user_keys WHERE user_id = :userId', { userId })[0];
}

/** Does nothing if `userId` already has an identity. */
export function insertWrappedIdentity(database: Database, key: { userId: string; wrappedIdentity: Buffer }): void {
  database.run('INSERT OR IGNORE INTO user_keys (user_id, wrapped_identity) VALUES (:userId, :wrappedIdentity)', key);
}
