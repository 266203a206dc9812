import { IS_CARD_ENTRY_VISIBLE, IS_CARD_VISIBLE } from '../access/cards.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR, selectParentColumn, selectPersonName } from './fragments.js';

const RECIPIENT_NAME = selectParentColumn('cards', 'card_id', selectPersonName('recipient_person_id'));

export const CARD_RESOURCES = {
  card: {
    table: 'cards',
    scope: { familyId: 'cards.family_id' },
    parentId: null,
    visibility: IS_CARD_VISIBLE,
    blockedAuthorId: null,
    previewText: null,
    search: null,
    report: null,
    archive: null,
    mediaTrigger: null,
  },
  cardEntry: {
    table: 'card_entries',
    scope: { familyId: selectParentColumn('cards', 'card_entries.card_id', 'family_id') },
    parentId: 'card_entries.card_id',
    visibility: IS_CARD_ENTRY_VISIBLE,
    blockedAuthorId: 'card_entries.author_id',
    previewText: 'card_entries.text',
    search: null,
    report: {
      authorId: 'card_entries.author_id',
      authorName: `coalesce(${selectPersonName('author_person_id')}, signer_name, guest_name)`,
      texts: ['text'],
    },
    archive: {
      cardEntries: {
        condition: BY_AUTHOR,
        columns: `${RECIPIENT_NAME} AS title, created_at AS date, text,
          coalesce(${selectPersonName('author_person_id')}, signer_name) AS signedBy`,
      },
      cardThanks: {
        table: 'card_thanks',
        condition: BY_AUTHOR,
        key: 'card_id',
        columns: `${RECIPIENT_NAME} AS "for", created_at AS date, text`,
      },
    },
    mediaTrigger: 'card_entries_detach_media',
  },
} satisfies ResourceDefinitions;
