import { IS_ANSWER_VISIBLE, IS_BIOGRAPHY_VISIBLE } from '../access/stories.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR, selectParentColumn, selectPersonName } from './fragments.js';

const IS_EDITED_BY_USER = `person_id IN (SELECT id FROM people WHERE user_id = :userId OR former_user_id = :userId
  UNION SELECT person_id FROM guardians WHERE user_id = :userId)`;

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
        condition: `revision > 1 AND ${IS_EDITED_BY_USER}`,
        columns: `title, ${selectPersonName('person_id')} AS about`,
      },
      biographyEdits: {
        table: 'biography_sections',
        key: 'answer_id',
        condition: `text <> source_text AND chapter_id IN (SELECT id FROM biography_chapters WHERE ${IS_EDITED_BY_USER})`,
        access: selectParentColumn('answers', 'answer_id', IS_ANSWER_VISIBLE),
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
