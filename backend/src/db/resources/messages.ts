import { IS_CONVERSATION_VISIBLE, IS_MESSAGE_VISIBLE } from '../access/messages.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR, selectParentColumn, selectPersonName } from './fragments.js';

const OTHER_PERSON_NAME = selectPersonName('iif(first_user_id = :userId, second_person_id, first_person_id)');
const ADDRESSEE_NAME = `iif(conversations.kind = 'direct', ${OTHER_PERSON_NAME}, ${selectParentColumn('families', 'family_id', 'name')})`;

export const MESSAGE_RESOURCES = {
  conversation: {
    table: 'conversations',
    scope: { familyId: 'conversations.family_id' },
    parentId: null,
    visibility: IS_CONVERSATION_VISIBLE,
    blockedAuthorId: null,
    previewText: null,
    search: null,
    report: null,
    archive: null,
    mediaTrigger: null,
  },
  message: {
    table: 'messages',
    scope: { familyId: selectParentColumn('conversations', 'messages.conversation_id', 'family_id') },
    parentId: 'messages.conversation_id',
    visibility: IS_MESSAGE_VISIBLE,
    blockedAuthorId: 'messages.author_id',
    previewText: 'messages.text',
    search: {
      groupIndex: 7,
      columns: `messages.conversation_id AS targetId, '' AS title, text, author_person_id AS personId, sent_at AS date`,
      direction: 'DESC',
    },
    report: { authorId: 'messages.author_id', authorName: selectPersonName('author_person_id'), texts: ['text'] },
    archive: {
      messages: {
        condition: `${BY_AUTHOR} AND NOT is_assistant`,
        columns: `sent_at AS date, text, conversation_id AS conversationId,
          ${selectParentColumn('conversations', 'conversation_id', ADDRESSEE_NAME)} AS "to"`,
      },
    },
    mediaTrigger: 'messages_detach_media',
  },
} satisfies ResourceDefinitions;
