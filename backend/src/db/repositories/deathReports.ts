import type { Database } from '../database.js';

export interface DeathReportRow {
  personId: string;
  reporterId: string | null;
  confirmerId: string | null;
  deathDate: string;
  objectionDeadline: string;
}

const SELECT_REPORTS = `SELECT person_id AS personId, reporter_id AS reporterId, confirmer_id AS confirmerId,
  death_date AS deathDate, objection_deadline AS objectionDeadline FROM death_reports`;

export function findDeathReport(database: Database, personId: string): DeathReportRow | undefined {
  return database.get(`${SELECT_REPORTS} WHERE person_id = :personId`, { personId });
}

export function findDeathReportByToken(database: Database, tokenHash: string): DeathReportRow | undefined {
  return database.get(`${SELECT_REPORTS} WHERE objection_token_hash = :tokenHash`, { tokenHash });
}

export function insertDeathReport(
  database: Database,
  report: Omit<DeathReportRow, 'confirmerId'> & { tokenHash: string },
): void {
  database.run(
    `INSERT INTO death_reports (person_id, reporter_id, death_date, objection_token_hash, objection_deadline)
     VALUES (:personId, :reporterId, :deathDate, :tokenHash, :objectionDeadline)`,
    report,
  );
}

export function updateConfirmer(database: Database, parameters: { personId: string; confirmerId: string }): void {
  database.run('UPDATE death_reports SET confirmer_id = :confirmerId WHERE person_id = :personId', parameters);
}

export function deleteDeathReport(database: Database, personId: string): void {
  database.run('DELETE FROM death_reports WHERE person_id = :personId', { personId });
}
