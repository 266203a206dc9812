// Copied from backend/src/shared/ids.ts by `npm run generate:api`. Do not edit.

import { v5 as createNameBasedUuid } from 'uuid';

/**
 * The id of the resource that the user's write with this `Idempotency-Key` creates. A client can address the resource
 * before the write is sent, and cannot choose an id that another user's resource had.
 */
export function deriveResourceId(userId: string, idempotencyKey: string): string {
  return createNameBasedUuid(idempotencyKey, userId);
}
