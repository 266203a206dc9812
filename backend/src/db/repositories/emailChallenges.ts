import type { Database } from '../database.js';

export type ChallengePurpose = 'signUp' | 'signIn' | 'passwordReset' | 'emailChange' | 'identity' | 'accountDeletion';

export interface ChallengeRow {
  id: string;
  purpose: ChallengePurpose;
  email: string;
  userId: string | null;
  codeHash: string;
  createdAt: string;
}

const CHALLENGE_COLUMNS = 'id, purpose, email, user_id AS userId, code_hash AS codeHash, created_at AS createdAt';

export function insertChallenge(database: Database, challenge: ChallengeRow & { linkTokenHash: string }): void {
  database.run(
    `INSERT INTO email_challenges (id, purpose, email, user_id, code_hash, link_token_hash, created_at)
     VALUES (:id, :purpose, :email, :userId, :codeHash, :linkTokenHash, :createdAt)`,
    challenge,
  );
}

export function findChallengeByLink(database: Database, linkTokenHash: string): ChallengeRow | undefined {
  return database.get(`SELECT ${CHALLENGE_COLUMNS} FROM email_challenges WHERE link_token_hash = :linkTokenHash`, {
    linkTokenHash,
  });
}

/**
 * Increments the attempt count of each challenge of `email` within `createdAfter` and `attemptLimit`, and returns those
 * rows.
 */
export function recordCodeAttempt(
  database: Database,
  parameters: { email: string; createdAfter: string; attemptLimit: number },
): ChallengeRow[] {
  return database.all(
    `UPDATE email_challenges SET attempt_count = attempt_count + 1
     WHERE email = :email AND created_at > :createdAfter AND attempt_count < :attemptLimit
     RETURNING ${CHALLENGE_COLUMNS}`,
    parameters,
  );
}

export function deleteChallenges(database: Database, parameters: { email: string; purpose: ChallengePurpose }): void {
  database.run('DELETE FROM email_challenges WHERE email = :email AND purpose = :purpose', parameters);
}

export function deleteUserChallenges(database: Database, userId: string): void {
  database.run('DELETE FROM email_challenges WHERE user_id = :userId', { userId });
}

export function insertPendingPassword(
  database: Database,
  row: { tokenHash: string; email: string; passwordHash: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO pending_passwords (token_hash, email, password_hash, created_at)
     VALUES (:tokenHash, :email, :passwordHash, :createdAt)`,
    row,
  );
}

export function takePendingPasswordHash(
  database: Database,
  parameters: { tokenHash: string; email: string },
): string | undefined {
  return database.pluck<string>(
    'DELETE FROM pending_passwords WHERE token_hash = :tokenHash AND email = :email RETURNING password_hash',
    parameters,
  )[0];
}

export function hasPendingPassword(database: Database, email: string): boolean {
  return database.get('SELECT 1 FROM pending_passwords WHERE email = :email', { email }) !== undefined;
}

export function deleteChallengesBefore(database: Database, createdBefore: string): void {
  database.run('DELETE FROM email_challenges WHERE created_at < :createdBefore', { createdBefore });
  database.run('DELETE FROM pending_passwords WHERE created_at < :createdBefore', { createdBefore });
}
