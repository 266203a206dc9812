import { IS_ANSWER_VISIBLE, IS_BIOGRAPHY_VISIBLE } from '../access/stories.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR, selectParentColumn, selectPersonName } from './fragments.js';

const REPRESENTED_PERSON_IDS = `SELECT id FROM people WHERE user_id = :userId OR former_user_id = :userId
  UNION SELECT person_id FROM guardians WHERE user_id = :userId`;

const REPRESENTED_CHAPTER_IDS = `SELECT id FROM biography_chapters WHERE person_id IN (${REPRESENTED_PERSON_IDS})`;

const EDITED_CHAPTER_IDS = `${REPRESENTED_CHAPTER_IDS} UNION SELECT chapter_id FROM chapter_editors WHERE user_id = :userId`;

const IS_SUBJECT_VISIBLE = selectParentColumn('people', 'biography_chapters.person_id', IS_BIOGRAPHY_VISIBLE);

/** A former editor sees only what every reader sees. */
const IS_SECTION_VISIBLE = `${selectParentColumn('answers', 'answer_id', IS_ANSWER_VISIBLE)}
  AND (chapter_id IN (${REPRESENTED_CHAPTER_IDS})
    OR (is_included AND ${selectParentColumn('biography_chapters', 'chapter_id', IS_SUBJECT_VISIBLE)}))`;

const CHAPTER_SUBJECT = `${selectParentColumn('biography_chapters', 'chapter_id', selectPersonName('person_id'))} AS about`;

export const STORY_RESOURCES = {
  answer: {
    table: 'answers',
    scope: { familyId: 'answers.family_id' },
    parentId: 'answers.subject_person_id',
    visibility: IS_ANSWER_VISIBLE,
    blockedAuthorId: 'answers.author_id',
    previewText: 'answers.text',
    search: {
      groupIndex: 5,
      columns: `answers.id AS targetId, '' AS title, text, author_person_id AS personId, created_at AS date`,
      direction: 'DESC',
    },
    report: { authorId: 'answers.author_id', authorName: selectPersonName('author_person_id'), texts: ['text'] },
    archive: {
      answers: {
        condition: BY_AUTHOR,
        columns: `prompt_id AS promptId, ${selectPersonName('subject_person_id')} AS about, created_at AS date, text`,
      },
    },
    mediaTrigger: 'answers_detach_media',
  },
  // A biography has the `id` of its subject.
  biography: {
    table: 'people',
    scope: { familyId: 'people.family_id' },
    parentId: null,
    visibility: IS_BIOGRAPHY_VISIBLE,
    blockedAuthorId: null,
    previewText: null,
    search: null,
    report: null,
    archive: {
      biographyChapters: {
        table: 'biography_chapters',
        condition: `revision > 1 AND id IN (${EDITED_CHAPTER_IDS})`,
        access: `person_id IN (${REPRESENTED_PERSON_IDS}) OR ${IS_SUBJECT_VISIBLE}`,
        columns: `title, ${selectPersonName('person_id')} AS about`,
      },
      biographyEdits: {
        table: 'biography_sections',
        key: 'answer_id',
        condition: `text <> source_text AND chapter_id IN (${EDITED_CHAPTER_IDS})`,
        access: IS_SECTION_VISIBLE,
        columns: `${selectParentColumn('biography_chapters', 'chapter_id', 'title')} AS title, ${CHAPTER_SUBJECT}, text`,
      },
      chapterReviews: {
        table: 'chapter_reviews',
        condition: BY_AUTHOR,
        key: 'chapter_id',
        columns: `${CHAPTER_SUBJECT}, ${selectParentColumn('biography_chapters', 'chapter_id', 'theme')} AS chapter,
          decision, note AS text`,
      },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
