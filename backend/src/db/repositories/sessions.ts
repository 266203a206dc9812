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
