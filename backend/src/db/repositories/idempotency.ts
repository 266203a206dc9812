import type { Database } from '../database.js';

export interface IdempotencyRecord {
  requestHash: string;
  statusCode: number;
  response: string;
}

export function findIdempotencyRecord(
  database: Database,
  parameters: { userId: string; key: string },
): IdempotencyRecord | undefined {
  return database.get(
    `SELECT request_hash AS requestHash, status_code AS statusCode, response
     FROM idempotency_records WHERE user_id = :userId AND key = :key`,
    parameters,
  );
}

/** Inserts nothing if the request deleted its own account. */
export function insertIdempotencyRecord(
  database: Database,
  record: IdempotencyRecord & { userId: string; key: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO idempotency_records (user_id, key, request_hash, status_code, response, created_at)
     SELECT id, :key, :requestHash, :statusCode, :response, :createdAt FROM users WHERE id = :userId`,
    record,
  );
}

export function deleteIdempotencyRecordsBefore(database: Database, createdBefore: string): void {
  database.run('DELETE FROM idempotency_records WHERE created_at < :createdBefore', { createdBefore });
}
