import { deriveResourceId } from '../shared/ids.generated';
import type { QueuedWrite } from './writeStore';

interface StoredRequest {
  path?: Record<string, string>;
  body?: Record<string, unknown>;
}

/** A write in any released format. */
interface StoredWrite {
  id: string;
  accountId: string;
  operationId: string;
  request: StoredRequest;
  [field: string]: unknown;
}

/** By `operationId`: turns the body that releases up to 1.2.0 queued into one that the server accepts now. */
const VERSION_0_BODY_MIGRATIONS: Record<string, (body: Record<string, unknown>) => Record<string, unknown>> = {
  // The PUT reset an omitted field to its default; the PATCH leaves it unchanged.
  updateWishList: (body) => ({ isForBirthday: false, eventId: null, occasion: '', ...body }),
  updateTimeCapsuleItem: (body) => ({ mediaId: null, ...body }),
};

function migrateFromVersion0({ lane, invalidates, request, ...write }: StoredWrite): StoredWrite {
  const migrateBody = VERSION_0_BODY_MIGRATIONS[write.operationId];
  return {
    ...write,
    request: migrateBody && request.body ? { ...request, body: migrateBody(request.body) } : request,
    familyId: request.path?.familyId ?? null,
    createdId: deriveResourceId(write.accountId, write.id),
  };
}

/** Entry `n` converts format `n` to format `n + 1`. A change to `QueuedWrite` or to a queued request adds an entry. */
const MIGRATIONS = [migrateFromVersion0];

export const WRITE_FORMAT_VERSION = MIGRATIONS.length;

export function migrateWrites(writes: StoredWrite[], version: number): QueuedWrite[] {
  const migratedWrites = MIGRATIONS.slice(version).reduce((current, migrate) => current.map(migrate), writes);
  return migratedWrites as unknown as QueuedWrite[];
}
