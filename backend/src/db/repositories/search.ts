import type { SearchType } from '../../schemas/search.js';
import { IS_EVENT_VISIBLE } from '../access/events.js';
import { IS_JOURNAL_VISIBLE } from '../access/journals.js';
import { IS_CONVERSATION_VISIBLE, IS_MESSAGE_VISIBLE } from '../access/messages.js';
import { personAccessRules } from '../access/people.js';
import { IS_POST_VISIBLE } from '../access/posts.js';
import { IS_ANSWER_VISIBLE } from '../access/stories.js';
import { IS_TRIP_VISIBLE } from '../access/trips.js';
import type { Database } from '../database.js';

/** These control characters surround each match in a title or an excerpt. */
export const MATCH_START = '\u0002';
export const MATCH_END = '\u0003';

export interface SearchRow {
  id: string;
  targetId: string;
  title: string;
  excerpt: string;
  personId: string | null;
  date: string | null;
}

const EXCERPT_WORD_COUNT = 18;
const MARKERS = `'${MATCH_START}', '${MATCH_END}'`;

function highlightColumn(table: string, columnIndex: number): string {
  return `highlight(${table}_search, ${columnIndex}, ${MARKERS})`;
}

function excerptColumn(table: string, columnIndex: number): string {
  return `snippet(${table}_search, ${columnIndex}, ${MARKERS}, '…', ${EXCERPT_WORD_COUNT})`;
}

function selectMatches(
  table: string,
  columns: string,
  condition: string,
  order = `${table}_search.rowid DESC`,
): string {
  return `SELECT ${table}.id, ${columns} FROM ${table}_search CROSS JOIN ${table} ON ${table}.seq = ${table}_search.rowid
    WHERE ${table}_search MATCH :match AND ${condition} ORDER BY ${order} LIMIT :rowLimit OFFSET :rowOffset`;
}

const SEARCH_STATEMENTS: Record<SearchType, string> = {
  person: selectMatches(
    'people',
    `people.id AS targetId, ${highlightColumn('people', 1)} AS title, '' AS excerpt, people.id AS personId, NULL AS date`,
    `people.family_id = :familyId AND ${personAccessRules.person.condition}`,
    `people.kind = 'placeholder', people.seq`,
  ),
  event: selectMatches(
    'events',
    `events.id AS targetId, ${highlightColumn('events', 1)} AS title,
     iif(instr(${excerptColumn('events', 3)}, '${MATCH_START}'), ${excerptColumn('events', 3)}, ${excerptColumn('events', 2)}) AS excerpt,
     NULL AS personId, iif(is_all_day, start_date, starts_at) AS date`,
    `events.family_id = :familyId AND ${IS_EVENT_VISIBLE}`,
  ),
  trip: selectMatches(
    'trips',
    `trips.id AS targetId, ${highlightColumn('trips', 1)} AS title, '' AS excerpt, NULL AS personId, start_date AS date`,
    `trips.family_id = :familyId AND ${IS_TRIP_VISIBLE}`,
  ),
  post: selectMatches(
    'posts',
    `posts.id AS targetId, '' AS title, ${excerptColumn('posts', 1)} AS excerpt, author_person_id AS personId, created_at AS date`,
    `posts.family_id = :familyId AND ${IS_POST_VISIBLE}`,
  ),
  answer: selectMatches(
    'answers',
    `answers.id AS targetId, '' AS title, ${excerptColumn('answers', 1)} AS excerpt, author_person_id AS personId, created_at AS date`,
    `answers.family_id = :familyId AND ${IS_ANSWER_VISIBLE}`,
  ),
  journal: selectMatches(
    'journals',
    `journals.id AS targetId, ${highlightColumn('journals', 1)} AS title, ${excerptColumn('journals', 2)} AS excerpt,
     owner_person_id AS personId, updated_at AS date`,
    `journals.family_id = :familyId AND ${IS_JOURNAL_VISIBLE}`,
  ),
  message: selectMatches(
    'messages',
    `messages.conversation_id AS targetId, '' AS title, ${excerptColumn('messages', 1)} AS excerpt,
     author_person_id AS personId, sent_at AS date`,
    `(SELECT family_id FROM conversations WHERE id = messages.conversation_id) = :familyId AND ${IS_MESSAGE_VISIBLE}`,
  ),
};

/**
 * An FTS5 expression for rows that have every word as a prefix. `words` hold only letters, marks and digits.
 * The scope only narrows the scan, so the first token of each id is enough; the SQL conditions decide.
 */
export function buildMatchExpression(scopeColumn: string, scopeIds: string[], words: string[]): string {
  const scopes = scopeIds.map((id) => `"${id.split('-')[0]}"`).join(' OR ');
  const prefixes = words.map((word) => `"${word}"*`).join(' AND ');
  return `${scopeColumn}: (${scopes}) AND -${scopeColumn}: (${prefixes})`;
}

function listVisibleConversationIds(database: Database, parameters: { viewerId: string; familyId: string }): string[] {
  return database.pluck(
    `SELECT id FROM conversations WHERE family_id = :familyId AND ${IS_CONVERSATION_VISIBLE}`,
    parameters,
  );
}

export function searchVisibleRows(
  database: Database,
  type: SearchType,
  words: string[],
  parameters: { viewerId: string; familyId: string; rowLimit: number; rowOffset: number },
): SearchRow[] {
  const match =
    type === 'message'
      ? buildMatchExpression('conversation_id', listVisibleConversationIds(database, parameters), words)
      : buildMatchExpression('family_id', [parameters.familyId], words);
  return database.all(SEARCH_STATEMENTS[type], { ...parameters, match });
}
