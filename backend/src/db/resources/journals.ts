import { IS_JOURNAL_OPEN_TO_OTHERS, IS_JOURNAL_VISIBLE } from '../access/journals.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_OWNER, selectPersonName } from './fragments.js';

export const JOURNAL_RESOURCES = {
  journal: {
    table: 'journals',
    scope: { familyId: 'journals.family_id' },
    parentId: null,
    visibility: IS_JOURNAL_VISIBLE,
    blockedAuthorId: 'journals.owner_id',
    previewText: 'journals.title',
    search: {
      groupIndex: 6,
      columns: `journals.id AS targetId, title, body_text AS text, owner_person_id AS personId, updated_at AS date`,
      direction: 'DESC',
    },
    report: {
      authorId: 'journals.owner_id',
      authorName: selectPersonName('owner_person_id'),
      texts: ['title', 'body_text'],
      condition: IS_JOURNAL_OPEN_TO_OTHERS,
    },
    archive: {
      journals: {
        condition: BY_OWNER,
        columns: 'title, updated_at AS date, body_html AS html, visibility',
      },
    },
    mediaTrigger: 'journals_detach_media',
  },
} satisfies ResourceDefinitions;
