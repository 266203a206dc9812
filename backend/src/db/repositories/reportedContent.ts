import type { Report, ReportedType } from '../../schemas/reports.js';
import type { Database } from '../database.js';
import type { ReportDefinition } from '../resources/definition.js';
import { RESOURCES } from '../resources/index.js';

export interface ReportedContent {
  type: Report['type'];
  id: string;
  familyId: string;
  authorId: string | null;
  authorName: string;
  text: string;
}

function buildContentQuery(reportedType: ReportedType): string {
  const { table, scope } = RESOURCES[reportedType];
  const {
    authorId,
    texts,
    type = `'${reportedType}'`,
    authorName = `(SELECT name FROM people AS author
      WHERE author.user_id = ${authorId} AND author.family_id = ${scope.familyId})`,
    condition = 'TRUE',
  }: ReportDefinition = RESOURCES[reportedType].report;
  return `SELECT ${type} AS type, id, ${scope.familyId} AS familyId, ${authorId} AS authorId,
      coalesce(${authorName}, '') AS authorName,
      concat_ws(char(10), ${texts.map((column) => `nullif(${column}, '')`).join(', ')}) AS text
    FROM ${table} WHERE id = :id AND (${condition})`;
}

/** Applies no viewer's rule: a report is what lets an admin read the content. */
export function findReportedContent(database: Database, type: ReportedType, id: string): ReportedContent | undefined {
  return database.get(buildContentQuery(type), { id });
}

/** The gifts not yet received that `id` names: a wish, a gift idea, or every wish of a list. */
export function listUnreceivedGifts(
  database: Database,
  id: string,
): { type: 'wishItem' | 'giftIdea'; id: string; familyId: string; personId: string; title: string }[] {
  return database.all(
    `SELECT 'wishItem' AS type, item.id, family_id AS familyId, person_id AS personId, item.title
     FROM wish_items AS item JOIN wish_lists ON wish_lists.id = wish_list_id
     WHERE (item.id = :id OR wish_list_id = :id) AND NOT is_received
     UNION ALL SELECT 'giftIdea', id, family_id, person_id, title FROM gift_ideas WHERE id = :id`,
    { id },
  );
}

export function clearBio(database: Database, personId: string): void {
  database.run(`UPDATE people SET bio = '' WHERE id = :personId`, { personId });
}
