import type { Database } from '../database.js';

const CHILD_IDS = "SELECT to_person_id FROM relationships WHERE type = 'parent' AND from_person_id = :personId";

/** Counts the children and grandchildren of `personId` along 'parent' relationships. */
export function countDescendants(
  database: Database,
  personId: string,
): { childCount: number; grandchildCount: number } {
  const sql = `SELECT
    (SELECT count(*) FROM people WHERE id IN (${CHILD_IDS}) AND kind <> 'pet') AS childCount,
    (SELECT count(*) FROM people WHERE kind <> 'pet' AND id IN (
      SELECT to_person_id FROM relationships WHERE type = 'parent' AND from_person_id IN (${CHILD_IDS})
    )) AS grandchildCount`;
  return database.get(sql, { personId }) ?? { childCount: 0, grandchildCount: 0 };
}

export function listLivingPetNames(database: Database, guardian: { userId: string; familyId: string }): string[] {
  return database.pluck(
    `SELECT name FROM guardians JOIN people ON people.id = person_id
     WHERE guardians.user_id = :userId AND family_id = :familyId AND kind = 'pet' AND NOT is_deceased
     ORDER BY people.seq`,
    guardian,
  );
}
