export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The SQL parameters that `isBeforeCursor`, `isAfterCursor` and `LIMIT_CLAUSE` read. */
export interface PageParameters {
  cursorTime: string;
  cursorId: string;
  rowLimit: number;
}

/** With a bare parameter as its LIMIT, SQLite prepares the statement again on every run. The unary plus prevents that. */
export const LIMIT_CLAUSE = 'LIMIT +:rowLimit';

// A cursor is "<instant>_<id>". It carries no `seq`, whose gaps would reveal hidden rows.
const SEPARATOR = '_';
const AFTER_ALL_INSTANTS = '~';

export function toPageParameters(
  { cursor, limit }: PageRequest,
  order: 'newestFirst' | 'oldestFirst' = 'newestFirst',
): PageParameters {
  const firstPageTime = order === 'newestFirst' ? AFTER_ALL_INSTANTS : '';
  const [cursorTime = firstPageTime, cursorId = ''] = cursor?.split(SEPARATOR) ?? [];
  return { cursorTime, cursorId, rowLimit: limit + 1 };
}

/** For `ORDER BY <timeColumn> DESC, seq DESC`. If the cursor's row is gone, rows at its instant repeat. */
export function isBeforeCursor(table: string, timeColumn = 'created_at'): string {
  const cursorSeq = `coalesce((SELECT seq FROM ${table} WHERE id = :cursorId), ${Number.MAX_SAFE_INTEGER})`;
  return `(${table}.${timeColumn}, ${table}.seq) < (:cursorTime, ${cursorSeq})`;
}

/** For `ORDER BY <timeColumn>, seq`. */
export function isAfterCursor(table: string, timeColumn = 'created_at'): string {
  const cursorSeq = `coalesce((SELECT seq FROM ${table} WHERE id = :cursorId), 0)`;
  return `(${table}.${timeColumn}, ${table}.seq) > (:cursorTime, ${cursorSeq})`;
}

/** Turns rows fetched with `LIMIT_CLAUSE` into a page. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  { limit }: PageRequest,
  getTime: (row: Row) => string,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasMore = lastItem !== undefined && rows.length > limit;
  return { items, nextCursor: hasMore ? `${getTime(lastItem)}${SEPARATOR}${lastItem.id}` : null };
}
