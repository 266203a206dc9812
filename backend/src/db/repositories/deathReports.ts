import type { Database } from '../database.js';

export interface DeathReportRow {
  personId: string;
  reporterId: string | null;
  confirmerId: string | null;
  deathDate: string;
  reportedAt: string;
}

export interface OwnDeathReportRow {
  personId: string;
  familyName: string;
  reporterName: string | null;
  isFinal: number;
}

const SELECT_REPORTS = `SELECT person_id AS personId, reporter_id AS reporterId, confirmer_id AS confirmerId,
  death_date AS deathDate, reported_at AS reportedAt FROM death_reports`;

export function findDeathReport(database: Database, personId: string): DeathReportRow | undefined {
  return database.get(`${SELECT_REPORTS} WHERE person_id = :personId`, { personId });
}

export function findDeathReportByToken(database: Database, tokenHash: string): DeathReportRow | undefined {
  return database.get(
    `${SELECT_REPORTS} WHERE person_id = (SELECT death_report_id FROM death_report_tokens WHERE token_hash = :tokenHash)`,
    { tokenHash },
  );
}

export function insertObjectionToken(database: Database, token: { personId: string; tokenHash: string }): void {
  database.run('INSERT INTO death_report_tokens (token_hash, death_report_id) VALUES (:tokenHash, :personId)', token);
}

/** The reports about `userId`, also in the families that they have left. */
export function listOwnDeathReports(database: Database, userId: string): OwnDeathReportRow[] {
  return database.all(
    `SELECT holder.id AS personId, families.name AS familyName, holder.kind = 'memorial' AS isFinal,
       (SELECT name FROM people WHERE user_id = reporter_id AND family_id = holder.family_id) AS reporterName
     FROM people AS holder JOIN death_reports ON person_id = holder.id JOIN families ON families.id = holder.family_id
     WHERE holder.user_id = :userId OR holder.former_user_id = :userId`,
    { userId },
  );
}

export function insertDeathReport(database: Database, report: DeathReportRow): void {
  database.run(
    `INSERT INTO death_reports (person_id, reporter_id, death_date, reported_at)
     VALUES (:personId, :reporterId, :deathDate, :reportedAt)`,
    report,
  );
}

export function insertEligibleConfirmers(database: Database, personId: string, userIds: string[]): void {
  database.run(
    'INSERT INTO death_report_confirmers (death_report_id, user_id) SELECT :personId, value FROM json_each(:userIds)',
    { personId, userIds: JSON.stringify(userIds) },
  );
}

/** Those of the report's eligible confirmers who are still living members. */
export function listEligibleConfirmerIds(database: Database, parameters: { id: string; familyId: string }): string[] {
  return database.pluck(
    `SELECT user_id FROM death_report_confirmers JOIN people USING (user_id)
     WHERE death_report_id = :id AND +family_id = :familyId AND kind = 'member'`,
    parameters,
  );
}

/** The accepted invites of `familyId` since `joinedAfter`, including those of members who have left. */
export function listRecentInvitations(
  database: Database,
  parameters: { familyId: string; joinedAfter: string },
): { inviterId: string; inviteeId: string }[] {
  return database.all(
    `SELECT inviter_id AS inviterId, coalesce(user_id, former_user_id) AS inviteeId FROM people
     WHERE family_id = :familyId AND kind = 'member' AND joined_at > :joinedAfter AND +inviter_id IS NOT NULL`,
    parameters,
  );
}

export function updateConfirmer(database: Database, parameters: { personId: string; confirmerId: string }): void {
  database.run('UPDATE death_reports SET confirmer_id = :confirmerId WHERE person_id = :personId', parameters);
}

export function deleteDeathReport(database: Database, personId: string): void {
  database.run('DELETE FROM death_reports WHERE person_id = :personId', { personId });
}
