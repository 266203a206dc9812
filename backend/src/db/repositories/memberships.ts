import type { Database } from '../database.js';

export function updateAdminFlag(database: Database, parameters: { personId: string; isAdmin: number }): void {
  database.run('UPDATE people SET is_admin = :isAdmin WHERE id = :personId', parameters);
}

export function unlinkMember(database: Database, personId: string): void {
  database.run('UPDATE people SET former_user_id = user_id, user_id = NULL, is_admin = 0 WHERE id = :personId', {
    personId,
  });
}

/** Sets the `user_id` of the existing Person `personId`. */
export function linkMember(
  database: Database,
  parameters: { personId: string; userId: string; name: string; birthDate: string | null },
): void {
  database.run(
    `UPDATE people SET user_id = :userId, former_user_id = NULL, kind = 'member', name = :name,
       birth_date = coalesce(:birthDate, birth_date)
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

/** Returns the ids of the profiles that the user managed in that family. */
export function deleteGuardianships(database: Database, parameters: { userId: string; familyId: string }): string[] {
  return database.pluck(
    `DELETE FROM guardians WHERE user_id = :userId
       AND (SELECT family_id FROM people WHERE people.id = guardians.person_id) = :familyId
     RETURNING person_id`,
    parameters,
  );
}
