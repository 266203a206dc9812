import type { Theme } from '../../schemas/stories.js';
import { isUserVisible } from '../access/conditions.js';
import { IS_ANSWER_VISIBLE } from '../access/stories.js';
import type { Database } from '../database.js';
import { isBeforeCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

export interface AnswerRow {
  id: string;
  familyId: string;
  promptId: string;
  theme: Theme;
  subjectPersonId: string;
  subjectName: string;
  authorId: string;
  authorPersonId: string;
  text: string;
  createdAt: string;
}

interface PromptRequest {
  familyId: string;
  promptId: string;
  authorId: string;
  recipientId: string;
}

const SELECT_ANSWERS = `SELECT id, family_id AS familyId, prompt_id AS promptId, theme,
  subject_person_id AS subjectPersonId, (SELECT name FROM people WHERE people.id = subject_person_id) AS subjectName,
  author_id AS authorId, author_person_id AS authorPersonId, text, created_at AS createdAt FROM answers`;

export function listVisibleAnswers(
  database: Database,
  parameters: PageParameters & { viewerId: string; familyId: string; promptId?: string; subjectPersonId?: string },
): AnswerRow[] {
  return database.all(
    `${SELECT_ANSWERS} WHERE family_id = :familyId ${parameters.promptId ? 'AND prompt_id = :promptId' : ''}
       ${parameters.subjectPersonId ? 'AND subject_person_id = :subjectPersonId' : ''}
       AND ${isBeforeCursor('answers')} AND ${IS_ANSWER_VISIBLE}
     ORDER BY created_at DESC, seq DESC ${LIMIT_CLAUSE}`,
    parameters,
  );
}

export function findVisibleAnswer(
  database: Database,
  parameters: { viewerId: string; id: string },
): AnswerRow | undefined {
  return database.get(`${SELECT_ANSWERS} WHERE id = :id AND ${IS_ANSWER_VISIBLE}`, parameters);
}

export function listAnsweredPromptIds(
  database: Database,
  parameters: { authorId: string; subjectPersonId: string },
): string[] {
  return database.pluck(
    `SELECT DISTINCT prompt_id FROM answers INDEXED BY answers_by_subject
     WHERE subject_person_id = :subjectPersonId AND author_id = :authorId`,
    parameters,
  );
}

export function listPromptAuthorPersonIds(
  database: Database,
  parameters: { viewerId: string; familyId: string; promptId: string },
): string[] {
  return database.pluck(
    `SELECT DISTINCT author_person_id FROM answers
     WHERE family_id = :familyId AND prompt_id = :promptId AND ${IS_ANSWER_VISIBLE}`,
    parameters,
  );
}

export function measureSubjectAnswers(
  database: Database,
  subjectPersonId: string,
): { answerCount: number; textLength: number } {
  return database.get(
    'SELECT count(*) AS answerCount, total(length(text)) AS textLength FROM answers WHERE subject_person_id = :subjectPersonId',
    { subjectPersonId },
  )!;
}

export function insertAnswer(database: Database, answer: AnswerRow): void {
  database.run(
    `INSERT INTO answers (id, family_id, prompt_id, theme, subject_person_id, author_id, author_person_id, text, created_at)
     VALUES (:id, :familyId, :promptId, :theme, :subjectPersonId, :authorId, :authorPersonId, :text, :createdAt)`,
    answer,
  );
}

export function updateAnswerText(database: Database, parameters: { id: string; text: string }): void {
  database.run('UPDATE answers SET text = :text WHERE id = :id', parameters);
}

export function deleteAnswerRow(database: Database, id: string): void {
  database.run('DELETE FROM answers WHERE id = :id', { id });
}

/** Returns false if an equal `request` is already stored. */
export function insertPromptRequest(database: Database, request: PromptRequest): boolean {
  const rowCount = database.run(
    `INSERT OR IGNORE INTO prompt_requests (family_id, prompt_id, author_id, recipient_id)
     VALUES (:familyId, :promptId, :authorId, :recipientId)`,
    request,
  );
  return rowCount > 0;
}

export function listPromptRequests(
  database: Database,
  parameters: { viewerId: string; familyId: string },
): Pick<PromptRequest, 'promptId' | 'authorId'>[] {
  return database.all(
    `SELECT prompt_id AS promptId, author_id AS authorId FROM prompt_requests
     WHERE recipient_id = :viewerId AND family_id = :familyId AND ${isUserVisible('author_id')} ORDER BY seq DESC`,
    parameters,
  );
}

/** Returns the `authorId` of each deleted request. */
export function deletePromptRequests(database: Database, parameters: Omit<PromptRequest, 'authorId'>): string[] {
  return database.pluck(
    `DELETE FROM prompt_requests WHERE recipient_id = :recipientId AND family_id = :familyId AND prompt_id = :promptId
     RETURNING author_id`,
    parameters,
  );
}
