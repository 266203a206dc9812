import type { Database } from '../database.js';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string | null;
  timeZone: string;
  theme: 'classic' | 'warm';
  discoverableByEmail: number;
  digestMode: number;
  premiumUntil: string | null;
}

const SELECT_USERS = `SELECT users.id, email, password_hash AS passwordHash, time_zone AS timeZone, theme,
    discoverable_by_email AS discoverableByEmail, digest_mode AS digestMode, premium_until AS premiumUntil
  FROM users JOIN credentials ON credentials.id = users.auth_id`;

export function findUser(database: Database, id: string): UserRow | undefined {
  return database.get(`${SELECT_USERS} WHERE users.id = :id`, { id });
}

export function findUserByEmail(database: Database, email: string): UserRow | undefined {
  return database.get(`${SELECT_USERS} WHERE email = :email`, { email });
}

export function insertCredentials(database: Database, credentials: { id: string; passwordHash: string | null }): void {
  database.run('INSERT INTO credentials (id, password_hash) VALUES (:id, :passwordHash)', credentials);
}

export function insertUser(
  database: Database,
  user: { id: string; authId: string; email: string; timeZone: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO users (id, auth_id, email, time_zone, created_at)
     VALUES (:id, :authId, :email, :timeZone, :createdAt)`,
    user,
  );
}

export function updatePremiumUntil(
  database: Database,
  parameters: { userId: string; premiumUntil: string | null },
): void {
  database.run('UPDATE users SET premium_until = :premiumUntil WHERE id = :userId', parameters);
}
