import { randomUUID } from 'node:crypto';
import { getTimestamp, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  deleteOtherSessions,
  deleteSession,
  findSessionByTokenHash,
  insertSession,
  listSessions,
  type SessionRow,
} from '../../db/repositories/sessions.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { DeviceSession } from '../../schemas/accounts.js';
import { createToken, hashToken } from '../../tokens.js';

const IDENTITY_CONFIRMATION_MINUTES = 10;

/** Returns the session token; only its hash is stored. */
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

/** Throws IDENTITY_CONFIRMATION_REQUIRED unless `session` recently confirmed the password or a mailed code. */
export function requireConfirmedIdentity(context: Context, session: SessionRow): void {
  if ((session.identityConfirmedAt ?? '') < getTimestamp(context.clock, -IDENTITY_CONFIRMATION_MINUTES * MINUTE_MS)) {
    throw new ApiError(
      403,
      'IDENTITY_CONFIRMATION_REQUIRED',
      `Call confirmIdentity at most ${IDENTITY_CONFIRMATION_MINUTES} minutes before this operation.`,
    );
  }
}

/** The current session first, then the newest. */
export function listDeviceSessions({ database }: Context, current: SessionRow): DeviceSession[] {
  return listSessions(database, current.userId)
    .map((session) => ({
      ...session,
      isCurrent: session.id === current.sessionId,
    }))
    .sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent));
}

export function revokeSession({ database, realtime }: Context, userId: string, sessionId: string): void {
  if (!deleteSession(database, { userId, sessionId })) throw createNotFoundError('session', sessionId);
  database.afterCommit(() => realtime.disconnectSessions([sessionId]));
}

export function revokeOtherSessions(
  { database, realtime }: Context,
  userId: string,
  keptSessionId: string | null,
): void {
  const sessionIds = deleteOtherSessions(database, { userId, keptSessionId });
  database.afterCommit(() => realtime.disconnectSessions(sessionIds));
}
