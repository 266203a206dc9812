import { IS_ANSWER_VISIBLE, IS_BIOGRAPHY_VISIBLE } from '../access/stories.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR, selectPersonName } from './fragments.js';

export const STORY_RESOURCES = {
  answer: {
    table: 'answers',
    scope: { familyId: 'answers.family_id' },
    parentId: 'answers.subject_person_id',
    visibility: IS_ANSWER_VISIBLE,
    blockedAuthorId: 'answers.author_id',
    previewText: 'answers.text',
    search: {
      groupIndex: 4,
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
      biographyEdits: {
        table: 'biography_sections',
        key: 'answer_id',
        condition: `text <> source_text AND chapter_id IN (
      SELECT id FROM biography_chapters WHERE person_id IN (SELECT id FROM people WHERE user_id = :userId))`,
        columns: '(SELECT title FROM biography_chapters WHERE id = chapter_id) AS title, text',
      },
      chapterReviews: {
        table: 'chapter_reviews',
        condition: BY_AUTHOR,
        key: 'chapter_id',
        columns: 'decision, note AS text',
      },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
