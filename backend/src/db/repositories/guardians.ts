import type { Database } from '../database.js';

export function listGuardianIds(database: Database, personId: string): string[] {
  return database.pluck('SELECT user_id FROM guardians WHERE person_id = :personId ORDER BY seq', { personId });
}

export function insertGuardian(database: Database, guardian: { personId: string; userId: string }): void {
  database.run('INSERT OR IGNORE INTO guardians (person_id, user_id) VALUES (:personId, :userId)', guardian);
}
