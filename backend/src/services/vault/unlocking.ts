import { getTimestamp, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import type { SessionRow } from '../../db/repositories/sessions.js';
import { findVaultSession, upsertVaultSession } from '../../db/repositories/vault.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { createToken, hashToken } from '../../tokens.js';
import { requireConfirmedIdentity } from '../accounts/sessions.js';

const UNLOCK_DURATION_MS = LIMITS.vaultUnlockMinutes * MINUTE_MS;

/** Throws unless `session` recently confirmed the password, a mailed code or its device key. */
export function requireUnlockedVault(context: Context, session: SessionRow): void {
  const unlockedUntil = findVaultSession(context.database, session.sessionId)?.unlockedUntil ?? '';
  if (unlockedUntil <= getTimestamp(context.clock)) requireConfirmedIdentity(context, session);
}

/** The app keeps the key in secure storage, and sends it only after the phone's biometric check. */
export function createDeviceKey(context: Context, session: SessionRow): string {
  requireConfirmedIdentity(context, session);
  const deviceKey = createToken();
  upsertVaultSession(context.database, {
    sessionId: session.sessionId,
    deviceKeyHash: hashToken(deviceKey),
    unlockedUntil: '',
  });
  return deviceKey;
}

export function unlockVault(context: Context, { sessionId }: SessionRow, deviceKey: string): void {
  const deviceKeyHash = hashToken(deviceKey);
  if (findVaultSession(context.database, sessionId)?.deviceKeyHash !== deviceKeyHash) {
    throw new ApiError(
      403,
      'IDENTITY_CONFIRMATION_REQUIRED',
      `deviceKey (length ${deviceKey.length}) is not this session's.`,
    );
  }
  const unlockedUntil = getTimestamp(context.clock, UNLOCK_DURATION_MS);
  upsertVaultSession(context.database, { sessionId, deviceKeyHash, unlockedUntil });
}
