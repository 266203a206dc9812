import { isFamilyMember, isUserVisible } from './conditions.js';

export const IS_POST_VISIBLE = `${isFamilyMember('posts.family_id')}
  AND ${isUserVisible('posts.author_id')}
  AND (posts.audience = 'all' OR posts.author_id = :viewerId
    OR EXISTS (SELECT 1 FROM post_viewers WHERE post_id = posts.id AND user_id = :viewerId))`;

export const IS_COMMENT_VISIBLE = `${isUserVisible('comments.author_id')}
  AND EXISTS (SELECT 1 FROM posts WHERE posts.id = comments.post_id AND ${IS_POST_VISIBLE})`;
