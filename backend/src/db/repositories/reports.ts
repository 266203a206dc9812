import type { ReportedType } from '../../schemas/reports.js';
import { IS_REPORT_VISIBLE } from '../access/reports.js';
import type { Database } from '../database.js';

export interface ReportRow {
  id: string;
  familyId: string;
  reporterId: string;
  reportedUserId: string | null;
  type: ReportedType;
  resourceId: string;
  reason: string;
  createdAt: string;
}

const SELECT_REPORTS = `SELECT id, family_id AS familyId, reporter_id AS reporterId, reported_user_id AS reportedUserId,
  resource_type AS type, resource_id AS resourceId, reason, created_at AS createdAt FROM reports`;

export function listVisibleReports(
  database: Database,
  parameters: { viewerId: string; familyId: string },
): ReportRow[] {
  return database.all(
    `${SELECT_REPORTS} WHERE family_id = :familyId AND ${IS_REPORT_VISIBLE} ORDER BY seq DESC`,
    parameters,
  );
}

export function findVisibleReport(
  database: Database,
  parameters: { viewerId: string; id: string },
): ReportRow | undefined {
  return database.get(`${SELECT_REPORTS} WHERE id = :id AND ${IS_REPORT_VISIBLE}`, parameters);
}

/** A second report of the same content by the same member replaces the first. */
export function insertReport(database: Database, report: ReportRow): void {
  database.run(
    `INSERT OR REPLACE INTO reports (id, family_id, reporter_id, reported_user_id, resource_type, resource_id, reason, created_at)
     VALUES (:id, :familyId, :reporterId, :reportedUserId, :type, :resourceId, :reason, :createdAt)`,
    report,
  );
}

export function deleteReportsAbout(database: Database, parameters: { familyId: string; resourceId: string }): void {
  database.run('DELETE FROM reports WHERE family_id = :familyId AND resource_id = :resourceId', parameters);
}
