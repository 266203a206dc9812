import { getTimestamp, HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { findResourceScope } from '../../db/access/index.js';
import {
  assignStorageOwner,
  detachIdleUploads,
  getStoredBytes,
  sumPendingUploads,
  type PendingUploads,
} from '../../db/repositories/storage.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Resource } from '../../schemas/resources.js';

function exceedsUnfinishedLimit({ unfinishedCount, unfinishedBytes }: PendingUploads, addedBytes: number): boolean {
  return unfinishedCount >= LIMITS.unfinishedUploadCount || unfinishedBytes + addedBytes > LIMITS.unfinishedUploadBytes;
}

/**
 * Throws if `ownerId` may not start an upload of `bytes`. At the limit, unfinished uploads idle for an hour are
 * discarded first, so that abandoned ones do not block the account; a client that still needs one starts it again.
 */
export function reserveUploadSpace({ database, clock }: Context, ownerId: string, bytes: number): void {
  if (exceedsUnfinishedLimit(sumPendingUploads(database, ownerId), bytes)) {
    detachIdleUploads(database, { ownerId, idleSince: getTimestamp(clock, -HOUR_MS) });
  }
  const uploads = sumPendingUploads(database, ownerId);
  if (exceedsUnfinishedLimit(uploads, bytes)) {
    const limits = `${LIMITS.unfinishedUploadCount} unfinished uploads of ${LIMITS.unfinishedUploadBytes} bytes in all`;
    throw new ApiError(429, 'RATE_LIMITED', `An account can have at most ${limits}.`);
  }
  if (uploads.pendingBytes + bytes > LIMITS.unattachedUploadBytes) {
    const message = `An account can have at most ${LIMITS.unattachedUploadBytes} bytes of uploads that are not attached.`;
    throw new ApiError(413, 'UPLOAD_SPACE_FULL', message);
  }
}

/**
 * Counts newly attached `mediaIds` toward the limit of the family of `resource`, or of its user for a vault item.
 * Call it in the transaction that attached them: it throws if they do not fit.
 */
export function chargeStorage({ database, config }: Context, resource: Resource, mediaIds: string[]): void {
  if (mediaIds.length === 0) return;
  const scope = findResourceScope(database, resource);
  const storageOwnerId = scope?.familyId ?? scope?.userId;
  if (!storageOwnerId) throw new Error(`The ${resource.type} "${resource.id}" must exist before media is attached.`);
  const hasNewMedia = assignStorageOwner(database, storageOwnerId, mediaIds) > 0;
  if (hasNewMedia && getStoredBytes(database, storageOwnerId) > config.storageLimitBytes) {
    const code = scope?.familyId ? 'FAMILY_STORAGE_FULL' : 'VAULT_STORAGE_FULL';
    throw new ApiError(413, code, `The media would exceed the storage limit of ${config.storageLimitBytes} bytes.`);
  }
}
