import { IS_COMMENT_VISIBLE, IS_POST_VISIBLE } from '../access/posts.js';
import type { ResourceDefinitions } from './definition.js';
import {
  BY_AUTHOR,
  FAMILY_NAME,
  selectParentColumn,
  selectPersonName,
  selectVisibleParentColumn,
} from './fragments.js';

/** The author of the post `post_id`, and the start of its text while the archive's owner can see it. */
const POST_COLUMNS = `${selectParentColumn('posts', 'post_id', selectPersonName('posts.author_person_id'))} AS postBy,
  ${selectVisibleParentColumn('posts', 'post_id', 'substr(posts.text, 1, 140)', IS_POST_VISIBLE)} AS post, post_id AS postId`;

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
        columns: `created_at AS date, text, audience, is_memory AS isMemory, ${FAMILY_NAME}`,
      },
      likes: { table: 'likes', condition: BY_AUTHOR, key: 'post_id', columns: `created_at AS date, ${POST_COLUMNS}` },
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
    search: {
      groupIndex: 4,
      columns: `comments.post_id AS targetId, '' AS title, text, author_person_id AS personId, created_at AS date`,
      direction: 'DESC',
    },
    report: { authorId: 'comments.author_id', authorName: selectPersonName('author_person_id'), texts: ['text'] },
    archive: {
      comments: { condition: BY_AUTHOR, columns: `created_at AS date, text, ${POST_COLUMNS}` },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
