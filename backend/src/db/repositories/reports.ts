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

export interface ReportedContent {
  familyId: string;
  authorId: string | null;
  authorName: string;
  text: string;
}

const AUTHOR_NAME = '(SELECT name FROM people WHERE people.id = author_person_id)';

const SELECT_CONTENT: Record<ReportedType, string> = {
  post: `SELECT family_id AS familyId, author_id AS authorId, ${AUTHOR_NAME} AS authorName, text FROM posts WHERE id = :id`,
  comment: `SELECT (SELECT family_id FROM posts WHERE posts.id = post_id) AS familyId, author_id AS authorId,
    ${AUTHOR_NAME} AS authorName, text FROM comments WHERE id = :id`,
  message: `SELECT (SELECT family_id FROM conversations WHERE conversations.id = conversation_id) AS familyId,
    author_id AS authorId, coalesce(${AUTHOR_NAME}, '') AS authorName, text FROM messages WHERE id = :id`,
  cardEntry: `SELECT (SELECT family_id FROM cards WHERE cards.id = card_id) AS familyId, author_id AS authorId,
    coalesce(${AUTHOR_NAME}, guest_name, '') AS authorName, text FROM card_entries WHERE id = :id`,
  person: `SELECT family_id AS familyId, user_id AS authorId, name AS authorName, bio AS text
    FROM people WHERE id = :id AND user_id IS NOT NULL`,
};

/** Applies no visibility rule: a report is what lets an admin read the content. */
export function findReportedContent(database: Database, type: ReportedType, id: string): ReportedContent | undefined {
  return database.get(SELECT_CONTENT[type], { id });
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
