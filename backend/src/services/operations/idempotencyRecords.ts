import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { deleteIdempotencyRecordsBefore } from '../../db/repositories/idempotency.js';

const RECORD_LIFETIME_MS = 30 * DAY_MS;

export function deleteExpiredIdempotencyRecords({ database, clock }: Context): void {
  deleteIdempotencyRecordsBefore(database, getTimestamp(clock, -RECORD_LIFETIME_MS));
}
