import { randomUUID } from 'node:crypto';
import { getTimestamp, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { findSessionByTokenHash, insertSession, type SessionRow } from '../../db/repositories/sessions.js';
import { ApiError } from '../../errors.js';
import { createToken, hashToken } from '../../tokens.js';

const IDENTITY_CONFIRMATION_MINUTES = 10;

/** Returns the session token, which exists nowhere else in the clear. */
export function createSession(context: Context, userId: string, deviceName: string): string {
  const token = createToken();
  insertSession(context.database, {
    id: randomUUID(),
    tokenHash: hashToken(token),
    userId,
    deviceName,
    createdAt: getTimestamp(context.clock),
  });
  return token;
}

export function requireSession(context: Context, token: string): SessionRow {
  const session = findSessionByTokenHash(context.database, hashToken(token));
  if (!session) throw new ApiError(401, 'UNAUTHENTICATED', `The session token (length ${token.length}) is not valid.`);
  return session;
}

/** Guards sensitive actions: the session must have entered the password or a mailed code just before. */
export function requireConfirmedIdentity(context: Context, session: SessionRow): void {
  if ((session.identityConfirmedAt ?? '') < getTimestamp(context.clock, -IDENTITY_CONFIRMATION_MINUTES * MINUTE_MS)) {
    throw new ApiError(
      403,
      'IDENTITY_CONFIRMATION_REQUIRED',
      `Call confirmIdentity at most ${IDENTITY_CONFIRMATION_MINUTES} minutes before this operation.`,
    );
  }
}
