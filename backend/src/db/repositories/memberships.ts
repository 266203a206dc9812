import type { Database } from '../database.js';

/** The death report that the admin role of `personId` derives from. */
export function findAdminDeathReportId(database: Database, personId: string): string | null {
  const sql = 'SELECT admin_death_report_id FROM people WHERE id = :personId';
  return database.pluck<string | null>(sql, { personId })[0] ?? null;
}

/** Leaves a member who is an admin already unchanged. */
export function grantAdminRole(
  database: Database,
  parameters: { userId: string; familyId: string; deathReportId: string | null },
): void {
  database.run(
    `UPDATE people SET is_admin = 1, admin_death_report_id = :deathReportId
     WHERE user_id = :userId AND family_id = :familyId AND NOT is_admin`,
    parameters,
  );
}

export function revokeAdminRole(database: Database, personId: string): void {
  database.run('UPDATE people SET is_admin = 0 WHERE id = :personId', { personId });
}

export function revokeDerivedAdminRoles(database: Database, deathReportId: string): void {
  database.run('UPDATE people SET is_admin = 0 WHERE admin_death_report_id = :deathReportId', { deathReportId });
}

/** `deathReportId` is the report whose reversal restores the membership. */
export function unlinkMember(database: Database, parameters: { personId: string; deathReportId: string | null }): void {
  database.run(
    `UPDATE people SET former_user_id = user_id, user_id = NULL, is_admin = 0, removal_death_report_id = :deathReportId
     WHERE id = :personId`,
    parameters,
  );
}

/** Skips those who have joined again or deleted their account. Returns the restored members. */
export function relinkRemovedMembers(
  database: Database,
  deathReportId: string,
): { userId: string; familyId: string; personId: string }[] {
  return database.all(
    `UPDATE people SET user_id = former_user_id, former_user_id = NULL
     WHERE removal_death_report_id = :deathReportId AND +former_user_id IS NOT NULL AND kind <> 'placeholder'
     RETURNING user_id AS userId, family_id AS familyId, id AS personId`,
    { deathReportId },
  );
}

/** Sets the `user_id` of the existing Person `personId`. */
export function linkMember(
  database: Database,
  parameters: { personId: string; userId: string; name: string; birthDate: string | null },
): void {
  database.run(
    `UPDATE people SET user_id = :userId, former_user_id = NULL, kind = 'member', name = :name,
       birth_date = :birthDate, is_unknown_parent = 0
     WHERE id = :personId`,
    parameters,
  );
  database.run('DELETE FROM guardians WHERE person_id = :personId', parameters);
}

export function findFormerPersonId(
  database: Database,
  parameters: { userId: string; familyId: string },
): string | undefined {
  return database.pluck<string>(
    'SELECT id FROM people WHERE former_user_id = :userId AND family_id = :familyId',
    parameters,
  )[0];
}

export function findFormerUserId(database: Database, personId: string): string | null {
  return (
    database.pluck<string | null>('SELECT former_user_id FROM people WHERE id = :personId', { personId })[0] ?? null
  );
}

export function recordInviter(
  database: Database,
  parameters: { personId: string; inviterId: string; joinedAt: string },
): void {
  database.run('UPDATE people SET inviter_id = :inviterId, joined_at = :joinedAt WHERE id = :personId', parameters);
}

export function updateRemovalNotice(
  database: Database,
  parameters: { userId: string; familyName: string | null },
): void {
  database.run('UPDATE users SET removed_from_family_name = :familyName WHERE id = :userId', parameters);
}
