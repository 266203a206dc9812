import type { SearchType } from '../../schemas/search.js';
import type { Database } from '../database.js';
import { LIMIT_CLAUSE } from '../pagination.js';
import { RESOURCES } from '../resources/index.js';

export interface SearchRow {
  id: string;
  targetId: string;
  title: string;
  text: string;
  /** An event's notes, which are shown in place of `text` if they match. */
  notes?: string;
  personId: string | null;
  date: string | null;
}

/**
 * The rowid of a placeholder in `people_search` is its `seq` plus this offset, so the index returns profiles first and a
 * query stops at its last result. Sorting instead reads every match; docs/performance.md has the measurement.
 */
const PLACEHOLDER_ROWID_OFFSET = 2 ** 40;

/** A FROM clause of the rows of `table` that `:match` finds. */
export function joinMatches(table: string): string {
  const seq = table === 'people' ? `people_search.rowid % ${PLACEHOLDER_ROWID_OFFSET}` : `${table}_search.rowid`;
  return `${table}_search(:match) CROSS JOIN ${table} ON ${table}.seq = ${seq}`;
}

function buildSearchStatement(type: SearchType): string {
  const { table, scope, visibility, search } = RESOURCES[type];
  return `SELECT ${table}.id, ${search.columns} FROM ${joinMatches(table)}
    WHERE ${scope.familyId} = :familyId AND ${visibility}
    ORDER BY ${table}_search.rowid ${search.direction} ${LIMIT_CLAUSE} OFFSET :rowOffset`;
}

export function searchVisibleRows(
  database: Database,
  type: SearchType,
  parameters: { viewerId: string; familyId: string; match: string; rowLimit: number; rowOffset: number },
): SearchRow[] {
  return database.all(buildSearchStatement(type), parameters);
}

/** The people who have or had an account, and so can be authors. */
export function listAuthorNames(database: Database, familyId: string): { id: string; name: string }[] {
  return database.all(
    `SELECT id, name FROM people WHERE family_id = :familyId AND kind IN ('member', 'memorial')
       AND coalesce(user_id, former_user_id) IS NOT NULL`,
    { familyId },
  );
}
