import type { Database } from '../database.js';

export interface Guardian {
  personId: string;
  userId: string;
}

export interface GuardianRow extends Guardian {
  /** The death report that the role derives from. */
  deathReportId: string | null;
  /** Until then the guardian cannot hand the profile over, and sees none of its capsules or trips. */
  provisionalUntil: string | null;
}

const GUARDIAN_COLUMNS = `person_id AS personId, user_id AS userId, death_report_id AS deathReportId,
  provisional_until AS provisionalUntil`;

export function findGuardian(database: Database, guardian: Guardian): GuardianRow | undefined {
  return database.get(
    `SELECT ${GUARDIAN_COLUMNS} FROM guardians WHERE person_id = :personId AND user_id = :userId`,
    guardian,
  );
}

export function listGuardianIds(database: Database, personId: string): string[] {
  return database.pluck('SELECT user_id FROM guardians WHERE person_id = :personId ORDER BY seq', { personId });
}

export function listNonProvisionalGuardianIds(database: Database, personId: string): string[] {
  return database.pluck(
    'SELECT user_id FROM guardians WHERE person_id = :personId AND provisional_until IS NULL ORDER BY seq',
    { personId },
  );
}

export function listGuardiansOfPeople(database: Database, personIds: string[]): Guardian[] {
  return database.all(
    `SELECT person_id AS personId, user_id AS userId FROM guardians
     WHERE person_id IN (SELECT value FROM json_each(:personIds)) ORDER BY seq`,
    { personIds: JSON.stringify(personIds) },
  );
}

/** The ids of the profiles in `familyId` that have no living guardian other than `userId`. */
export function listSolelyManagedIds(database: Database, parameters: { userId: string; familyId: string }): string[] {
  return database.pluck(
    `SELECT person_id FROM guardians JOIN people ON people.id = person_id
     WHERE guardians.user_id = :userId AND family_id = :familyId AND NOT EXISTS (
       SELECT 1 FROM guardians AS other
         JOIN people AS member ON member.user_id = other.user_id AND member.family_id = :familyId
       WHERE other.person_id = people.id AND other.user_id <> :userId AND member.kind = 'member')`,
    parameters,
  );
}

export function insertGuardian(database: Database, guardian: Guardian | GuardianRow): void {
  database.run(
    `INSERT OR IGNORE INTO guardians (person_id, user_id, death_report_id, provisional_until)
     VALUES (:personId, :userId, :deathReportId, :provisionalUntil)`,
    { deathReportId: null, provisionalUntil: null, ...guardian },
  );
}

/** Returns the user ids of the guardians whose period ended. */
export function clearProvisionalPeriods(database: Database, parameters: { personId: string; now: string }): string[] {
  return database.pluck(
    `UPDATE guardians SET provisional_until = NULL WHERE person_id = :personId AND provisional_until <= :now
     RETURNING user_id`,
    parameters,
  );
}

/** Returns the ids of the profiles that lost a guardian. */
export function deleteDerivedGuardians(database: Database, deathReportId: string): string[] {
  return database.pluck('DELETE FROM guardians WHERE death_report_id = :deathReportId RETURNING person_id', {
    deathReportId,
  });
}

export function deleteGuardianships(
  database: Database,
  parameters: { userId: string; familyId: string },
): GuardianRow[] {
  return database.all(
    `DELETE FROM guardians WHERE user_id = :userId
       AND (SELECT family_id FROM people WHERE people.id = guardians.person_id) = :familyId
     RETURNING ${GUARDIAN_COLUMNS}`,
    parameters,
  );
}

export function deleteGuardian(database: Database, guardian: Guardian): void {
  database.run('DELETE FROM guardians WHERE person_id = :personId AND user_id = :userId', guardian);
}

export function deleteGuardiansOf(database: Database, personId: string): void {
  database.run('DELETE FROM guardians WHERE person_id = :personId', { personId });
}

export function insertSuspendedGuardian(database: Database, guardian: GuardianRow): void {
  database.run(
    `INSERT OR IGNORE INTO suspended_guardians (death_report_id, person_id, user_id, provisional_until)
     VALUES (:deathReportId, :personId, :userId, :provisionalUntil)`,
    guardian,
  );
}

/** The guardianships that `deathReportId` suspended, of current members and for profiles that can have guardians. */
export function listRestorableGuardians(database: Database, deathReportId: string): GuardianRow[] {
  return database.all(
    `SELECT person_id AS personId, suspended.user_id AS userId, NULL AS deathReportId, provisional_until AS provisionalUntil
     FROM suspended_guardians AS suspended JOIN people AS ward ON ward.id = person_id
       JOIN people AS member ON member.user_id = suspended.user_id AND member.family_id = ward.family_id
     WHERE death_report_id = :deathReportId AND ward.kind IN ('child', 'pet', 'memorial')`,
    { deathReportId },
  );
}
