import type { Theme } from '../../schemas/stories.js';
import { isUserVisible } from '../access/conditions.js';
import { IS_ANSWER_VISIBLE, IS_BIOGRAPHY_VISIBLE } from '../access/stories.js';
import type { Database } from '../database.js';

export interface ChapterRow {
  id: string;
  personId: string;
  theme: Theme;
  title: string;
  revision: number;
  isInReview: number;
  hasSections: number;
  approvalCount: number;
  editorApprovalCount: number;
  flagCount: number;
}

/** An answer about the subject, with its stored section if it has one. */
export interface SectionRow {
  answerId: string;
  promptId: string;
  theme: Theme;
  authorPersonId: string;
  authorName: string;
  authorCalledName: string | null;
  answerText: string;
  isIncluded: number | null;
  text: string | null;
  sourceText: string | null;
}

export interface ReviewRow {
  chapterId: string;
  authorId: string;
  authorPersonId: string;
  isEditor: number;
  decision: 'approved' | 'flagged';
  note: string;
}

interface StoredSection {
  answerId: string;
  chapterId: string;
  isIncluded: number;
  text: string;
  sourceText: string;
}

interface SectionSource {
  answerText: string;
  familyId: string;
  authorId: string;
  authorPersonId: string;
  subjectPersonId: string;
  subjectName: string;
}

const IS_REVIEWER_VISIBLE = isUserVisible('chapter_reviews.author_id');

/** A flag that is hidden from every editor could never be resolved, so it counts for nobody. */
const IS_FLAG_SHOWN = `${IS_REVIEWER_VISIBLE} AND EXISTS (SELECT 1 FROM (
    SELECT user_id FROM people WHERE people.id = biography_chapters.person_id AND user_id IS NOT NULL
    UNION ALL SELECT user_id FROM guardians WHERE guardians.person_id = biography_chapters.person_id) AS editor
  WHERE ${IS_REVIEWER_VISIBLE.replaceAll(':viewerId', 'editor.user_id')})`;

/** With `viewerId`, `flagCount` omits the flags that a block hides from that user. */
export function listChapters(database: Database, personIds: string[], viewerId: string | null = null): ChapterRow[] {
  return database.all(
    `SELECT id, person_id AS personId, theme, title, revision, is_in_review AS isInReview,
       EXISTS (SELECT 1 FROM biography_sections WHERE chapter_id = id AND is_included) AS hasSections,
       count(*) FILTER (WHERE decision = 'approved') AS approvalCount,
       count(*) FILTER (WHERE decision = 'approved' AND is_editor) AS editorApprovalCount,
       count(*) FILTER (WHERE decision = 'flagged' AND ${IS_FLAG_SHOWN}) AS flagCount
     FROM biography_chapters LEFT JOIN chapter_reviews ON chapter_id = id
     WHERE person_id IN (SELECT value FROM json_each(:personIds)) GROUP BY person_id, theme`,
    { personIds: JSON.stringify(personIds), viewerId },
  );
}

export function listVisibleSections(
  database: Database,
  parameters: { viewerId: string; personId: string; theme: Theme | null },
): SectionRow[] {
  return database.all(
    `SELECT answers.id AS answerId, prompt_id AS promptId, theme, author_person_id AS authorPersonId,
       author.name AS authorName, author.called_name AS authorCalledName,
       answers.text AS answerText, is_included AS isIncluded, section.text,
       source_text AS sourceText
     FROM answers JOIN people AS author ON author.id = author_person_id
       LEFT JOIN biography_sections AS section ON answer_id = answers.id
     WHERE subject_person_id = :personId AND theme = coalesce(:theme, theme) AND ${IS_ANSWER_VISIBLE}
     ORDER BY author_person_id <> subject_person_id, answers.seq`,
    parameters,
  );
}

export function findStoredSection(database: Database, answerId: string): (StoredSection & SectionSource) | undefined {
  return database.get(
    `SELECT answer_id AS answerId, chapter_id AS chapterId, is_included AS isIncluded, section.text,
       source_text AS sourceText, answers.text AS answerText, answers.family_id AS familyId, author_id AS authorId,
       author_person_id AS authorPersonId, subject.id AS subjectPersonId, subject.name AS subjectName
     FROM biography_sections AS section JOIN answers ON answers.id = answer_id
       JOIN people AS subject ON subject.id = subject_person_id
     WHERE answer_id = :answerId`,
    { answerId },
  );
}

export function listVisibleReviews(
  database: Database,
  parameters: { viewerId: string; personId: string },
): ReviewRow[] {
  return database.all(
    `SELECT chapter_id AS chapterId, author_id AS authorId, author_person_id AS authorPersonId, is_editor AS isEditor,
       decision, note
     FROM biography_chapters JOIN chapter_reviews ON chapter_id = id
     WHERE person_id = :personId AND iif(decision = 'flagged', ${IS_FLAG_SHOWN}, ${IS_REVIEWER_VISIBLE}) ORDER BY seq`,
    parameters,
  );
}

export function listVisibleSubjects(
  database: Database,
  parameters: { viewerId: string; familyId: string },
): { personId: string; answerCount: number }[] {
  return database.all(
    `SELECT people.id AS personId, sum(answer_count) AS answerCount
     FROM answer_counts AS answers CROSS JOIN people ON people.id = subject_person_id
     WHERE answers.family_id = :familyId AND ${IS_ANSWER_VISIBLE} AND ${IS_BIOGRAPHY_VISIBLE}
     GROUP BY people.id ORDER BY answerCount DESC, people.seq`,
    parameters,
  );
}

export function insertChapter(
  database: Database,
  chapter: Pick<ChapterRow, 'id' | 'personId' | 'theme' | 'title'>,
): void {
  database.run(
    'INSERT INTO biography_chapters (id, person_id, theme, title) VALUES (:id, :personId, :theme, :title)',
    chapter,
  );
}

/** Increments `revision`, which deletes the chapter's reviews. */
export function reviseChapter(database: Database, chapter: { id: string; title: string }): void {
  database.run('UPDATE biography_chapters SET title = :title, revision = revision + 1 WHERE id = :id', chapter);
}

export function insertChapterEditor(database: Database, editor: { chapterId: string; userId: string }): void {
  database.run('INSERT OR IGNORE INTO chapter_editors (chapter_id, user_id) VALUES (:chapterId, :userId)', editor);
}

export function reviseChapterOfAnswer(database: Database, answerId: string): void {
  database.run(
    `UPDATE biography_chapters SET revision = revision + 1
     WHERE id = (SELECT chapter_id FROM biography_sections WHERE answer_id = :answerId AND is_included)`,
    { answerId },
  );
}

export function markChaptersInReview(database: Database, personId: string): void {
  database.run('UPDATE biography_chapters SET is_in_review = 1 WHERE person_id = :personId', { personId });
}

export function upsertSection(database: Database, section: StoredSection): void {
  database.run(
    `INSERT INTO biography_sections (answer_id, chapter_id, is_included, text, source_text)
     VALUES (:answerId, :chapterId, :isIncluded, :text, :sourceText)
     ON CONFLICT DO UPDATE SET is_included = :isIncluded, text = :text, source_text = :sourceText`,
    section,
  );
}

export function upsertReview(database: Database, review: ReviewRow): void {
  database.run(
    `INSERT INTO chapter_reviews (chapter_id, author_id, author_person_id, is_editor, decision, note)
     VALUES (:chapterId, :authorId, :authorPersonId, :isEditor, :decision, :note)
     ON CONFLICT DO UPDATE SET is_editor = :isEditor, decision = :decision, note = :note`,
    review,
  );
}

export function deleteFlags(database: Database, chapterId: string): void {
  database.run("DELETE FROM chapter_reviews WHERE chapter_id = :chapterId AND decision = 'flagged'", { chapterId });
}
