import { IS_JOURNAL_VISIBLE } from '../access/journals.js';
import { IS_POST_VISIBLE } from '../access/posts.js';
import { IS_ANSWER_VISIBLE } from '../access/stories.js';
import type { Database } from '../database.js';
import { LIMIT_CLAUSE } from '../pagination.js';
import { buildMatchExpression, formatSearchTerms } from '../searchTerms.js';
import { joinMatches } from './search.js';

export interface NamedPerson {
  id: string;
  name: string;
  calledName: string | null;
}

export interface WritingRow {
  type: 'answer' | 'journal' | 'post';
  id: string;
  authorPersonId: string;
  title: string;
  text: string;
}

interface WritingFilter {
  viewerId: string;
  familyId: string;
  /** Null matches any author. */
  authorPersonId: string | null;
}

const NAMESAKE_LIMIT = 20;

export function findAssistantState(
  database: Database,
  parameters: { conversationId: string; userId: string },
): string | undefined {
  const sql = 'SELECT state FROM assistant_states WHERE conversation_id = :conversationId AND user_id = :userId';
  return database.pluck<string>(sql, parameters)[0];
}

export function upsertAssistantState(
  database: Database,
  parameters: { conversationId: string; userId: string; state: string },
): void {
  database.run(
    `INSERT INTO assistant_states (conversation_id, user_id, state) VALUES (:conversationId, :userId, :state)
     ON CONFLICT DO UPDATE SET state = :state`,
    parameters,
  );
}

/** Every profile, and the first `rowLimit` placeholders. */
export function listNamedPeople(database: Database, parameters: { familyId: string; rowLimit: number }): NamedPerson[] {
  return database.all(
    `SELECT * FROM (
       SELECT id, name, called_name AS calledName FROM people WHERE family_id = :familyId AND kind IN ('member', 'child', 'pet', 'memorial')
       ORDER BY seq)
     UNION ALL SELECT * FROM (
       SELECT id, name, called_name AS calledName FROM people WHERE family_id = :familyId AND kind = 'placeholder' ${LIMIT_CLAUSE})`,
    parameters,
  );
}

/** People whose name has all of `words`. */
export function searchPeopleByName(database: Database, familyId: string, words: string[]): NamedPerson[] {
  return database.all(
    `SELECT id, people.name, called_name AS calledName FROM ${joinMatches('people')}
     WHERE people.family_id = :familyId LIMIT ${NAMESAKE_LIMIT}`,
    { familyId, match: buildMatchExpression(familyId, words) },
  );
}

/**
 * The best match among answers, shared journals and posts with audience 'all', in that order. A match contains one
 * whole word from each list in `wordForms`. With `promptIds`, only answers to those prompts match.
 */
export function findSharedWriting(
  database: Database,
  filter: WritingFilter,
  wordForms: string[][],
  promptIds?: string[],
): WritingRow | undefined {
  const match = wordForms
    .map((forms) => `("${formatSearchTerms(filter.familyId, ...forms).replaceAll(' ', '" OR "')}")`)
    .join(' AND ');
  const isAnswerToPrompts = '(:promptIds IS NULL OR prompt_id IN (SELECT value FROM json_each(:promptIds)))';
  const selectNewest = (
    type: string,
    table: string,
    columns: string,
    authorColumn: string,
    condition: string,
  ): string =>
    `SELECT * FROM (SELECT '${type}' AS type, ${table}.id, ${authorColumn} AS authorPersonId, ${columns}
      FROM ${joinMatches(table)} WHERE ${table}.family_id = :familyId
        AND ${authorColumn} = coalesce(:authorPersonId, ${authorColumn}) AND ${condition}
      ORDER BY ${table}_search.rowid DESC LIMIT 1)`;
  return database.get(
    `${selectNewest('answer', 'answers', `'' AS title, text`, 'author_person_id', `${isAnswerToPrompts} AND ${IS_ANSWER_VISIBLE}`)}
     UNION ALL ${selectNewest('journal', 'journals', 'title, body_text AS text', 'owner_person_id', `:promptIds IS NULL AND visibility = 'shared' AND ${IS_JOURNAL_VISIBLE}`)}
     UNION ALL ${selectNewest('post', 'posts', `'' AS title, text`, 'author_person_id', `:promptIds IS NULL AND audience = 'all' AND ${IS_POST_VISIBLE}`)}`,
    { ...filter, match, promptIds: promptIds ? JSON.stringify(promptIds) : null },
  );
}

/** The newest answer to one of `promptIds`. Answers whose author is the subject sort first. */
export function findAnswerToPrompts(
  database: Database,
  filter: WritingFilter & { subjectPersonId: string | null },
  promptIds: string[],
): WritingRow | undefined {
  return database.get(
    `SELECT 'answer' AS type, id, author_person_id AS authorPersonId, '' AS title, text FROM answers
     WHERE family_id = :familyId AND prompt_id IN (SELECT value FROM json_each(:promptIds)) AND text <> ''
       AND author_person_id = coalesce(:authorPersonId, author_person_id)
       AND subject_person_id = coalesce(:subjectPersonId, subject_person_id) AND ${IS_ANSWER_VISIBLE}
     ORDER BY author_person_id = subject_person_id DESC, seq DESC LIMIT 1`,
    { ...filter, promptIds: JSON.stringify(promptIds) },
  );
}

export function listOwnAnsweredPromptIds(database: Database, personId: string): string[] {
  return database.pluck(
    'SELECT prompt_id FROM answers WHERE subject_person_id = :personId AND author_person_id = :personId',
    {
      personId,
    },
  );
}

/** Keeps only `choices` of the state of the message's author, so that no follow-up repeats the message's words. */
export function clearAssistantQuestion(database: Database, messageId: string): void {
  database.run(
    `UPDATE assistant_states SET state = json_object('text', '', 'askedAt', '', 'choices', state -> 'choices')
     WHERE (conversation_id, user_id) = (SELECT conversation_id, author_id FROM messages WHERE id = :messageId)`,
    { messageId },
  );
}
