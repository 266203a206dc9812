import type { Database } from '../database.js';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string | null;
  timeZone: string;
  locale: string;
  /** 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
  theme: 'classic' | 'warm';
  discoverableByEmail: number;
  digestMode: number;
  isDigestMailEnabled: number;
  premiumUntil: string | null;
  removedFromFamilyName: string | null;
}

const SELECT_USERS = `SELECT users.id, email, password_hash AS passwordHash, time_zone AS timeZone, locale, theme,
    first_weekday AS firstWeekday,
    discoverable_by_email AS discoverableByEmail, digest_mode AS digestMode,
    is_digest_mail_enabled AS isDigestMailEnabled, premium_until AS premiumUntil,
    removed_from_family_name AS removedFromFamilyName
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

export function updatePasswordHash(database: Database, parameters: { userId: string; passwordHash: string }): void {
  database.run(
    'UPDATE credentials SET password_hash = :passwordHash WHERE id = (SELECT auth_id FROM users WHERE id = :userId)',
    parameters,
  );
}

export function updateEmail(database: Database, parameters: { userId: string; email: string }): void {
  database.run('UPDATE users SET email = :email WHERE id = :userId', parameters);
}

export function updateUserPreferences(
  database: Database,
  parameters: Pick<UserRow, 'theme' | 'timeZone' | 'locale' | 'firstWeekday' | 'discoverableByEmail'> & {
    userId: string;
  },
): void {
  database.run(
    `UPDATE users SET theme = :theme, time_zone = :timeZone, locale = :locale, first_weekday = :firstWeekday,
       discoverable_by_email = :discoverableByEmail
     WHERE id = :userId`,
    parameters,
  );
}

export function listManagedPersonIds(database: Database, userId: string): string[] {
  return database.pluck('SELECT person_id FROM guardians WHERE user_id = :userId', { userId });
}

export function isUserDeleted(database: Database, userId: string): boolean {
  return database.get('SELECT 1 FROM users WHERE id = :userId AND is_deleted = 1', { userId }) !== undefined;
}
