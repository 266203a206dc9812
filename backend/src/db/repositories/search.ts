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

/** A FROM clause of the rows of `table` that `:match` finds. The low 40 bits of an index's rowid are the row's `seq`. */
export function joinMatches(table: string): string {
  return `${table}_search(:match) CROSS JOIN ${table} ON ${table}.seq = ${table}_search.rowid % (1 << 40)`;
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
