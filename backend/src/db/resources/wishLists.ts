import { IS_GIFT_IDEA_VISIBLE, IS_WISH_ITEM_VISIBLE, IS_WISH_LIST_VISIBLE } from '../access/wishLists.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR, BY_OWNER, selectParentColumn, selectPersonName } from './fragments.js';

export const WISH_LIST_RESOURCES = {
  wishList: {
    table: 'wish_lists',
    scope: { familyId: 'wish_lists.family_id' },
    parentId: null,
    visibility: IS_WISH_LIST_VISIBLE,
    blockedAuthorId: null,
    previewText: 'wish_lists.title',
    search: null,
    report: { authorId: 'coalesce(owner_id, created_by)', texts: ['title', 'occasion'] },
    archive: {
      wishLists: {
        condition: `${BY_OWNER} OR created_by = :userId`,
        access: `${BY_OWNER} OR ${IS_WISH_LIST_VISIBLE}`,
        columns: `title, ${selectPersonName('person_id')} AS "for", created_at AS date, occasion, is_for_birthday AS isForBirthday`,
      },
    },
    mediaTrigger: null,
  },
  wishItem: {
    table: 'wish_items',
    scope: { familyId: selectParentColumn('wish_lists', 'wish_items.wish_list_id', 'family_id') },
    parentId: 'wish_items.wish_list_id',
    visibility: IS_WISH_ITEM_VISIBLE,
    blockedAuthorId: null,
    previewText: 'wish_items.title',
    search: null,
    report: {
      authorId: selectParentColumn('wish_lists', 'wish_items.wish_list_id', 'coalesce(owner_id, created_by)'),
      texts: ['title', 'link', 'note'],
    },
    archive: {
      wishItems: {
        condition:
          'wish_list_id IN (SELECT id FROM wish_lists WHERE owner_id = :userId OR (owner_id IS NULL AND created_by = :userId))',
        access: `${selectParentColumn('wish_lists', 'wish_list_id', BY_OWNER)} OR ${IS_WISH_ITEM_VISIBLE}`,
        columns: `title, created_at AS date, note AS text, link, price_cents AS priceCents, wish_list_id AS wishListId,
          ${selectParentColumn('wish_lists', 'wish_list_id', 'title')} AS wishList, is_received AS isReceived, thanks_message AS thanks`,
      },
      giftClaims: {
        table: 'gift_claims',
        condition: 'claimer_id = :userId AND family_id IN (SELECT family_id FROM people WHERE user_id = :userId)',
        key: 'coalesce(wish_item_id, gift_idea_id)',
        columns: `coalesce((SELECT title FROM wish_items WHERE id = wish_item_id), (SELECT title FROM gift_ideas WHERE id = gift_idea_id)) AS title`,
      },
    },
    mediaTrigger: 'wish_items_detach_media',
  },
  giftIdea: {
    table: 'gift_ideas',
    scope: { familyId: 'gift_ideas.family_id' },
    parentId: null,
    visibility: IS_GIFT_IDEA_VISIBLE,
    blockedAuthorId: 'gift_ideas.author_id',
    previewText: 'gift_ideas.title',
    search: null,
    report: {
      authorId: 'gift_ideas.author_id',
      authorName: selectPersonName('author_person_id'),
      texts: ['title', 'link', 'note'],
    },
    archive: {
      giftIdeas: {
        condition: BY_AUTHOR,
        columns: `title, ${selectPersonName('person_id')} AS "for", created_at AS date, note AS text, link, price_cents AS priceCents`,
      },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
