import type { Database } from '../database.js';

interface Guardian {
  personId: string;
  userId: string;
}

export function listGuardianIds(database: Database, personId: string): string[] {
  return database.pluck('SELECT user_id FROM guardians WHERE person_id = :personId ORDER BY seq', { personId });
}

export function listGuardiansOfPeople(database: Database, personIds: string[]): Guardian[] {
  return database.all(
    `SELECT person_id AS personId, user_id AS userId FROM guardians
     WHERE person_id IN (SELECT value FROM json_each(:personIds)) ORDER BY seq`,
    { personIds: JSON.stringify(personIds) },
  );
}

/** The ids of the profiles in `familyId` whose only guardian is `userId`. */
export function listSolelyManagedIds(database: Database, parameters: { userId: string; familyId: string }): string[] {
  return database.pluck(
    `SELECT person_id FROM guardians JOIN people ON people.id = person_id
     WHERE guardians.user_id = :userId AND family_id = :familyId AND NOT EXISTS (
       SELECT 1 FROM guardians AS other WHERE other.person_id = people.id AND other.user_id <> :userId)`,
    parameters,
  );
}

export function insertGuardian(database: Database, guardian: Guardian): void {
  database.run('INSERT OR IGNORE INTO guardians (person_id, user_id) VALUES (:personId, :userId)', guardian);
}

export function deleteGuardian(database: Database, guardian: Guardian): void {
  database.run('DELETE FROM guardians WHERE person_id = :personId AND user_id = :userId', guardian);
}

export function deleteGuardiansOf(database: Database, personId: string): void {
  database.run('DELETE FROM guardians WHERE person_id = :personId', { personId });
}
