import type { SearchType } from '../../schemas/search.js';
import { IS_EVENT_VISIBLE } from '../access/events.js';
import { IS_JOURNAL_VISIBLE } from '../access/journals.js';
import { IS_MESSAGE_VISIBLE } from '../access/messages.js';
import { personAccessRules } from '../access/people.js';
import { IS_POST_VISIBLE } from '../access/posts.js';
import { IS_ANSWER_VISIBLE } from '../access/stories.js';
import { IS_TRIP_VISIBLE } from '../access/trips.js';
import type { Database } from '../database.js';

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

function selectMatches(table: string, columns: string, condition: string, direction = 'DESC'): string {
  return `SELECT ${table}.id, ${columns} FROM ${joinMatches(table)} WHERE ${condition}
    ORDER BY ${table}_search.rowid ${direction} LIMIT :rowLimit OFFSET :rowOffset`;
}

const SEARCH_STATEMENTS: Record<SearchType, string> = {
  person: selectMatches(
    'people',
    `people.id AS targetId, name AS title, '' AS text, people.id AS personId, NULL AS date`,
    `people.family_id = :familyId AND ${personAccessRules.person.condition}`,
    'ASC',
  ),
  event: selectMatches(
    'events',
    `events.id AS targetId, title, place AS text, notes, NULL AS personId, iif(is_all_day, start_date, starts_at) AS date`,
    `events.family_id = :familyId AND ${IS_EVENT_VISIBLE}`,
  ),
  trip: selectMatches(
    'trips',
    `trips.id AS targetId, title, '' AS text, NULL AS personId, start_date AS date`,
    `trips.family_id = :familyId AND ${IS_TRIP_VISIBLE}`,
  ),
  post: selectMatches(
    'posts',
    `posts.id AS targetId, '' AS title, text, author_person_id AS personId, created_at AS date`,
    `posts.family_id = :familyId AND ${IS_POST_VISIBLE}`,
  ),
  answer: selectMatches(
    'answers',
    `answers.id AS targetId, '' AS title, text, author_person_id AS personId, created_at AS date`,
    `answers.family_id = :familyId AND ${IS_ANSWER_VISIBLE}`,
  ),
  journal: selectMatches(
    'journals',
    `journals.id AS targetId, title, body_text AS text, owner_person_id AS personId, updated_at AS date`,
    `journals.family_id = :familyId AND ${IS_JOURNAL_VISIBLE}`,
  ),
  message: selectMatches(
    'messages',
    `messages.conversation_id AS targetId, '' AS title, text, author_person_id AS personId, sent_at AS date`,
    `(SELECT family_id FROM conversations WHERE id = messages.conversation_id) = :familyId AND ${IS_MESSAGE_VISIBLE}`,
  ),
};

export function searchVisibleRows(
  database: Database,
  type: SearchType,
  parameters: { viewerId: string; familyId: string; match: string; rowLimit: number; rowOffset: number },
): SearchRow[] {
  return database.all(SEARCH_STATEMENTS[type], parameters);
}
