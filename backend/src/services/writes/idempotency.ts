import { randomUUID } from 'node:crypto';
import { validate as isUuid } from 'uuid';
import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  deleteIdempotencyRecordsBefore,
  findIdempotencyRecord,
  insertIdempotencyRecord,
} from '../../db/repositories/idempotency.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { deriveResourceId } from '../../shared/ids.js';
import { hashToken } from '../../tokens.js';

export interface KeyedWrite {
  userId: string;
  key: string;
  /** The method and URL. The body is left out, because a retry may have uploaded its files again under new ids. */
  operation: string;
}

/** The id for the resource that a write creates: derived from `key` if that is a UUID, and otherwise random. */
export function createResourceId(userId: string, key: string | null | undefined): string {
  return key && isUuid(key) ? deriveResourceId(userId, key) : randomUUID();
}

/** Returns the result's id if the write was applied, and undefined if it has to run. */
export function findResultId({ database }: Context, { userId, key, operation }: KeyedWrite): string | undefined {
  const record = findIdempotencyRecord(database, { userId, key });
  if (record?.requestHash === null) {
    throw new ApiError(409, 'WRITE_CANCELLED', `Idempotency-Key "${key}" was cancelled.`);
  }
  if (record && record.requestHash !== hashToken(operation)) {
    throw new ApiError(409, 'IDEMPOTENCY_KEY_REUSED', `Idempotency-Key "${key}" was used for another operation.`);
  }
  return record?.resultId;
}

export function recordWrite({ database, clock }: Context, { userId, key, operation }: KeyedWrite, resultId = ''): void {
  const requestHash = hashToken(operation);
  insertIdempotencyRecord(database, { userId, key, requestHash, resultId, createdAt: getTimestamp(clock) });
}

/** Calls `readResult`, and turns its refusal into RESULT_UNAVAILABLE, which tells the client that the write was applied. */
export function readAppliedResult<Result>(key: string, readResult: () => Result): Result {
  try {
    return readResult();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const message = `The write with Idempotency-Key "${key}" was applied; the caller can no longer read its result.`;
    throw new ApiError(410, 'RESULT_UNAVAILABLE', message);
  }
}

/** Unless the write with this `key` was applied, makes sure that it never is, even if its request is still in transit. */
export function cancelWrite({ database, clock }: Context, userId: string, key: string): { wasApplied: boolean } {
  const record = findIdempotencyRecord(database, { userId, key });
  if (record) return { wasApplied: record.requestHash !== null };
  insertIdempotencyRecord(database, { userId, key, requestHash: null, resultId: '', createdAt: getTimestamp(clock) });
  return { wasApplied: false };
}

export function deleteExpiredIdempotencyRecords({ database, clock }: Context): void {
  deleteIdempotencyRecordsBefore(database, getTimestamp(clock, -LIMITS.idempotencyKeyLifetimeDays * DAY_MS));
}
