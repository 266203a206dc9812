import type { Database } from '../database.js';

/** An account's membership of one family. */
export interface Member {
  userId: string;
  familyId: string;
  personId: string;
  isAdmin: number;
}

const MEMBER_COLUMNS = 'user_id AS userId, family_id AS familyId, people.id AS personId, is_admin AS isAdmin';

export function insertFamily(
  database: Database,
  family: { id: string; name: string; createdBy: string; createdAt: string },
): void {
  database.run(
    'INSERT INTO families (id, name, created_by, created_at) VALUES (:id, :name, :createdBy, :createdAt)',
    family,
  );
}

export function findFamily(database: Database, id: string): { id: string; name: string } | undefined {
  return database.get('SELECT id, name FROM families WHERE id = :id', { id });
}

export function findMember(database: Database, parameters: { userId: string; familyId: string }): Member | undefined {
  return database.get(
    `SELECT ${MEMBER_COLUMNS} FROM people WHERE user_id = :userId AND family_id = :familyId`,
    parameters,
  );
}

/** Ordered by the creation of their Person. */
export function listMembers(database: Database, familyId: string): Member[] {
  return database.all(
    `SELECT ${MEMBER_COLUMNS} FROM people WHERE family_id = :familyId AND user_id IS NOT NULL ORDER BY +seq`,
    {
      familyId,
    },
  );
}

export function listMemberIds(database: Database, familyId: string): string[] {
  return database.pluck('SELECT user_id FROM people WHERE family_id = :familyId AND user_id IS NOT NULL', { familyId });
}

export function listMemberships(database: Database, userId: string): (Member & { familyName: string })[] {
  return database.all(
    `SELECT ${MEMBER_COLUMNS}, families.name AS familyName
     FROM people JOIN families ON families.id = people.family_id
     WHERE user_id = :userId ORDER BY people.seq`,
    { userId },
  );
}

export function updateFamilyName(database: Database, parameters: { familyId: string; name: string }): void {
  database.run('UPDATE families SET name = :name WHERE id = :familyId', parameters);
}
