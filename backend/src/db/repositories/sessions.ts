import type { Database } from '../database.js';

export interface SessionRow {
  sessionId: string;
  userId: string;
  identityConfirmedAt: string | null;
}

export function findSessionByTokenHash(database: Database, tokenHash: string): SessionRow | undefined {
  return database.get(
    `SELECT id AS sessionId, user_id AS userId, identity_confirmed_at AS identityConfirmedAt
     FROM sessions WHERE token_hash = :tokenHash`,
    { tokenHash },
  );
}

export function insertSession(
  database: Database,
  session: { id: string; tokenHash: string; userId: string; deviceName: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO sessions (id, token_hash, user_id, device_name, created_at)
     VALUES (:id, :tokenHash, :userId, :deviceName, :createdAt)`,
    session,
  );
}

export function listSessions(
  database: Database,
  userId: string,
): { id: string; deviceName: string; createdAt: string }[] {
  return database.all(
    'SELECT id, device_name AS deviceName, created_at AS createdAt FROM sessions WHERE user_id = :userId ORDER BY created_at DESC',
    { userId },
  );
}

export function markIdentityConfirmed(
  database: Database,
  parameters: { sessionId: string; confirmedAt: string },
): void {
  database.run('UPDATE sessions SET identity_confirmed_at = :confirmedAt WHERE id = :sessionId', parameters);
}

export function deleteSession(database: Database, parameters: { userId: string; sessionId: string }): boolean {
  return database.run('DELETE FROM sessions WHERE id = :sessionId AND user_id = :userId', parameters) > 0;
}

/** Returns the ids of the deleted sessions. */
export function deleteOtherSessions(
  database: Database,
  parameters: { userId: string; keptSessionId: string | null },
): string[] {
  return database.pluck(
    'DELETE FROM sessions WHERE user_id = :userId AND id IS NOT :keptSessionId RETURNING id',
    parameters,
  );
}
