import type { PersonKind } from '../../schemas/people.js';
import type { Database } from '../database.js';

export interface PersonRow {
  id: string;
  familyId: string;
  userId: string | null;
  kind: PersonKind;
  name: string;
  birthDate: string | null;
  deathDate: string | null;
  isDeceased: number;
  deathReportedAt: string | null;
  isPetCardEnabled: number;
  isAdmin: number;
  premiumUntil: string | null;
  /** The account's zone, or for a managed profile its first guardian's. */
  timeZone: string;
}

export interface NewPerson {
  id: string;
  familyId: string;
  userId: string | null;
  kind: PersonKind;
  name: string;
  birthDate: string | null;
  deathDate: string | null;
  isDeceased: number;
  isAdmin: number;
  createdAt: string;
}

const SELECT_PEOPLE = `SELECT people.id, family_id AS familyId, people.user_id AS userId, kind, name,
    birth_date AS birthDate, death_date AS deathDate, is_deceased AS isDeceased,
    death_reported_at AS deathReportedAt, is_pet_card_enabled AS isPetCardEnabled, is_admin AS isAdmin,
    users.premium_until AS premiumUntil,
    coalesce(users.time_zone, (
      SELECT guardian.time_zone FROM guardians JOIN users AS guardian ON guardian.id = guardians.user_id
      WHERE guardians.person_id = people.id ORDER BY guardians.seq LIMIT 1), 'UTC') AS timeZone
  FROM people LEFT JOIN users ON users.id = people.user_id`;

export function findPerson(database: Database, id: string): PersonRow | undefined {
  return database.get(`${SELECT_PEOPLE} WHERE people.id = :id`, { id });
}

/** Everyone except placeholders. A member who left keeps the kind "member", without a user id. */
export function listProfiles(database: Database, familyId: string): PersonRow[] {
  return database.all(
    `${SELECT_PEOPLE} WHERE family_id = :familyId AND kind IN ('member', 'child', 'pet', 'memorial')
     ORDER BY people.seq`,
    { familyId },
  );
}

export function insertPerson(database: Database, person: NewPerson): void {
  database.run(
    `INSERT INTO people (id, family_id, user_id, kind, name, birth_date, death_date, is_deceased, is_admin, created_at)
     VALUES (:id, :familyId, :userId, :kind, :name, :birthDate, :deathDate, :isDeceased, :isAdmin, :createdAt)`,
    person,
  );
}
