import { canActFor, isFamilyMember, isUserVisible, isOwnPerson } from './conditions.js';

export const IS_WISH_LIST_VISIBLE = `${isFamilyMember('wish_lists.family_id')}
  AND (${isUserVisible('coalesce(wish_lists.owner_id, wish_lists.created_by)')} OR ${canActFor('wish_lists.person_id')})`;

export const IS_GIFT_IDEA_VISIBLE = `${isFamilyMember('gift_ideas.family_id')}
  AND ${isUserVisible('gift_ideas.author_id')}
  AND NOT ${isOwnPerson('gift_ideas.person_id')}`;

export const IS_WISH_ITEM_VISIBLE = `EXISTS (SELECT 1 FROM wish_lists
  WHERE wish_lists.id = wish_items.wish_list_id AND ${IS_WISH_LIST_VISIBLE})`;
