import type { PersonKind } from '../../schemas/people.js';
import type { Database } from '../database.js';

/** The columns that a node of the tree displays. */
export interface PersonSummaryRow {
  id: string;
  userId: string | null;
  kind: PersonKind;
  name: string;
  calledName: string | null;
  birthDate: string | null;
  deathDate: string | null;
  isDeceased: number;
  isAdmin: number;
  isUnknownParent: number;
  premiumUntil: string | null;
}

export interface PersonRow extends PersonSummaryRow {
  familyId: string;
  formerUserId: string | null;
  bio: string;
  deathReportedAt: string | null;
  isPetCardEnabled: number;
  /** The account's zone, or for a managed profile its first guardian's. */
  timeZone: string;
}

export interface NewPerson extends Omit<PersonSummaryRow, 'premiumUntil' | 'calledName' | 'isUnknownParent'> {
  familyId: string;
  createdAt: string;
}

export type PersonDetails = Pick<
  PersonRow,
  | 'id'
  | 'kind'
  | 'name'
  | 'calledName'
  | 'bio'
  | 'birthDate'
  | 'deathDate'
  | 'isDeceased'
  | 'isPetCardEnabled'
  | 'deathReportedAt'
>;

const SUMMARY_COLUMNS = `people.id, people.user_id AS userId, kind, name, called_name AS calledName,
  birth_date AS birthDate, death_date AS deathDate, is_deceased AS isDeceased, is_admin AS isAdmin,
  is_unknown_parent AS isUnknownParent, users.premium_until AS premiumUntil`;

const FROM_PEOPLE = 'FROM people LEFT JOIN users ON users.id = people.user_id';

const SELECT_PEOPLE = `SELECT ${SUMMARY_COLUMNS}, family_id AS familyId, former_user_id AS formerUserId, bio,
    death_reported_at AS deathReportedAt, is_pet_card_enabled AS isPetCardEnabled,
    coalesce(users.time_zone, (
      SELECT guardian.time_zone FROM guardians JOIN users AS guardian ON guardian.id = guardians.user_id
      WHERE guardians.person_id = people.id ORDER BY guardians.seq LIMIT 1), 'UTC') AS timeZone
  ${FROM_PEOPLE}`;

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

export function listPersonSeqs(database: Database, familyId: string): number[] {
  return database.pluck('SELECT seq FROM people WHERE family_id = :familyId ORDER BY seq', { familyId });
}

/** SQLite can reuse a deleted row's `seq` in another family, so `familyId` is checked again. */
export function listPeopleBySeqs(database: Database, familyId: string, seqs: number[]): PersonSummaryRow[] {
  return database.all(
    `SELECT ${SUMMARY_COLUMNS} ${FROM_PEOPLE}
     WHERE people.seq IN (SELECT value FROM json_each(:seqs)) AND +family_id = :familyId ORDER BY people.seq`,
    { familyId, seqs: JSON.stringify(seqs) },
  );
}

export function listPeopleByIds(database: Database, ids: string[]): PersonSummaryRow[] {
  return database.all(
    `SELECT ${SUMMARY_COLUMNS} ${FROM_PEOPLE} WHERE people.id IN (SELECT value FROM json_each(:ids))`,
    {
      ids: JSON.stringify(ids),
    },
  );
}

export function countPeople(database: Database, familyId: string): number {
  return database.pluck<number>('SELECT person_count FROM families WHERE id = :familyId', { familyId })[0] ?? 0;
}

export function listLivingMembers(database: Database, familyId: string): { userId: string; isAdmin: number }[] {
  return database.all(
    `SELECT user_id AS userId, is_admin AS isAdmin FROM people
     WHERE family_id = :familyId AND kind = 'member' AND user_id IS NOT NULL ORDER BY +seq`,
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

export function updatePersonAdder(database: Database, parameters: { id: string; userId: string }): void {
  database.run('UPDATE people SET added_by = :userId WHERE id = :id', parameters);
}

export function updatePersonDetails(database: Database, details: PersonDetails): void {
  database.run(
    `UPDATE people SET kind = :kind, name = :name, called_name = :calledName, bio = :bio, birth_date = :birthDate,
       death_date = :deathDate, is_deceased = :isDeceased, is_pet_card_enabled = :isPetCardEnabled, death_reported_at = :deathReportedAt,
       is_unknown_parent = is_unknown_parent AND name = :name AND kind = :kind
     WHERE id = :id`,
    details,
  );
}

export function markUnknownParent(database: Database, id: string): void {
  database.run('UPDATE people SET is_unknown_parent = 1 WHERE id = :id', { id });
}

export function deletePeople(database: Database, ids: string[]): void {
  database.run('DELETE FROM people WHERE id IN (SELECT value FROM json_each(:ids))', { ids: JSON.stringify(ids) });
}
