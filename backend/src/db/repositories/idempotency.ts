import type { Database } from '../database.js';

export interface IdempotencyRecord {
  /** Null for a cancelled key. */
  requestHash: string | null;
  /** Empty when the response has no id. */
  resultId: string;
}

export function findIdempotencyRecord(
  database: Database,
  parameters: { userId: string; key: string },
): IdempotencyRecord | undefined {
  return database.get(
    `SELECT request_hash AS requestHash, result_id AS resultId
     FROM idempotency_records WHERE user_id = :userId AND key = :key`,
    parameters,
  );
}

/** Inserts nothing if `userId` has no `users` row, as after `deleteAccount`. */
export function insertIdempotencyRecord(
  database: Database,
  record: IdempotencyRecord & { userId: string; key: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO idempotency_records (user_id, key, request_hash, result_id, created_at)
     SELECT id, :key, :requestHash, :resultId, :createdAt FROM users WHERE id = :userId`,
    record,
  );
}

export function deleteIdempotencyRecordsBefore(database: Database, createdBefore: string): void {
  database.run('DELETE FROM idempotency_records WHERE created_at < :createdBefore', { createdBefore });
}
