import type { Context } from '../../context.js';
import { getStoredBytes } from '../../db/repositories/storage.js';
import { GIGABYTE } from '../../limits.js';
import type { FamilyStorage } from '../../schemas/families.js';
import { requireMember } from './members.js';

/** `usedGigabytes` is rounded down to a whole number, so that it does not reveal a video on a secret card. */
export function getFamilyStorage(context: Context, userId: string, familyId: string): FamilyStorage {
  requireMember(context, userId, familyId);
  return {
    usedGigabytes: Math.floor(getStoredBytes(context.database, familyId) / GIGABYTE),
    limitGigabytes: context.config.storageLimitBytes / GIGABYTE,
  };
}
