import { IS_COMMENT_VISIBLE, IS_POST_VISIBLE } from '../access/posts.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR, FAMILY_NAME, selectParentColumn, selectPersonName } from './fragments.js';

export const POST_RESOURCES = {
  post: {
    table: 'posts',
    scope: { familyId: 'posts.family_id' },
    parentId: null,
    visibility: IS_POST_VISIBLE,
    blockedAuthorId: 'posts.author_id',
    previewText: 'posts.text',
    search: {
      groupIndex: 3,
      columns: `posts.id AS targetId, '' AS title, text, author_person_id AS personId, created_at AS date`,
      direction: 'DESC',
    },
    report: { authorId: 'posts.author_id', authorName: selectPersonName('author_person_id'), texts: ['text'] },
    archive: {
      posts: {
        condition: BY_AUTHOR,
        columns: `created_at AS date, text, audience, ${FAMILY_NAME}`,
      },
      likes: { table: 'likes', condition: BY_AUTHOR, key: 'post_id', columns: 'created_at AS date' },
    },
    mediaTrigger: 'posts_detach_media',
  },
  comment: {
    table: 'comments',
    scope: { familyId: selectParentColumn('posts', 'comments.post_id', 'family_id') },
    parentId: 'comments.post_id',
    visibility: IS_COMMENT_VISIBLE,
    blockedAuthorId: 'comments.author_id',
    previewText: 'comments.text',
    search: null,
    report: { authorId: 'comments.author_id', authorName: selectPersonName('author_person_id'), texts: ['text'] },
    archive: {
      comments: { condition: BY_AUTHOR, columns: 'created_at AS date, text, post_id AS postId' },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
