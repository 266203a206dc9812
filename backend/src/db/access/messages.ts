import { ARE_REPLY_SOURCES_VISIBLE } from './assistant.js';
import { isFamilyMember, isUserVisible } from './conditions.js';

export const IS_CONVERSATION_VISIBLE = `${isFamilyMember('conversations.family_id')}
  AND (conversations.kind = 'family'
    OR (conversations.first_user_id = :viewerId AND ${isUserVisible('conversations.second_user_id')})
    OR (conversations.second_user_id = :viewerId AND ${isUserVisible('conversations.first_user_id')}))`;

/** The part of a message's rule that remains once its conversation is known to be visible. */
export const IS_MESSAGE_CONTENT_VISIBLE = `${isUserVisible('messages.author_id')} AND ${ARE_REPLY_SOURCES_VISIBLE}`;

export const IS_MESSAGE_VISIBLE = `${IS_MESSAGE_CONTENT_VISIBLE} AND EXISTS (
  SELECT 1 FROM conversations WHERE conversations.id = messages.conversation_id AND ${IS_CONVERSATION_VISIBLE})`;
