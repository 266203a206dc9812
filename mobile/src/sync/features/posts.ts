import type { Query } from '@tanstack/react-query';
import { getErrorCode } from '../../api/errors';
import type { ApiRequest, Schemas } from '../../api/types';
import { applyAudienceEdit } from '../../shared/listEdits.generated';
import { readResponse, writeResponse, type Page } from '../cachedPages';
import { splitAudienceEdit } from '../edits';
import { addItem, changeItem, changeItems, editMedia, EMPTY_PAGE, replaceItems } from '../items';
import type { QueryDefinitions, RefreshTools, ResourceChange, ShownWrite, WriteDefinitions } from '../types';

type Post = Schemas['Post'];
type Comment = Schemas['Comment'];

export const POST_WRITES = {
  createPost: {
    type: 'post',
    action: 'create',
    editedBy: 'updatePost',
    deletedBy: { operationId: 'deletePost', parameter: 'postId' },
  },
  updatePost: {
    type: 'post',
    action: 'update',
    textFields: ['text'],
    audience: { fields: ['audience', 'viewerIds'], split: (body) => splitAudienceEdit(body, 'viewerIds') },
  },
  deletePost: { type: 'post', action: 'delete' },
  likePost: { type: 'post', action: 'update', isSilent: true },
  unlikePost: { type: 'post', action: 'update', isSilent: true },
  createComment: {
    type: 'comment',
    action: 'create',
    editedBy: 'updateComment',
    deletedBy: { operationId: 'deleteComment', parameter: 'commentId' },
  },
  updateComment: { type: 'comment', action: 'update', textFields: ['text'] },
  deleteComment: { type: 'comment', action: 'delete' },
} satisfies WriteDefinitions;

function buildPost(write: ShownWrite<'createPost'>): Post {
  const { text, audience, viewerIds = [], mediaIds, isMemory = false } = write.request.body;
  return (
    write.response ?? {
      id: write.createdId,
      authorId: write.accountId,
      authorPersonId: write.personId,
      text,
      media: editMedia(write, mediaIds),
      audience,
      viewerIds: audience === 'selected' ? viewerIds : [],
      isMemory,
      likerPersonIds: [],
      commentCount: 0,
      createdAt: write.createdAt,
      editedAt: null,
    }
  );
}

function editPost(post: Post, write: ShownWrite<'updatePost'>): Post {
  const { text = post.text, isMemory = post.isMemory, mediaIds, ...edit } = write.request.body;
  const current = { audience: post.audience, ids: post.viewerIds };
  const { audience, ids } = applyAudienceEdit(current, { audience: edit.audience, ids: edit.viewerIds }, []);
  return { ...post, text, isMemory, audience, viewerIds: ids, media: editMedia(write, mediaIds, post.media) };
}

function applyToPost(post: Post, write: ShownWrite): Post | undefined {
  const otherLikerIds = post.likerPersonIds.filter((personId) => personId !== write.personId);
  switch (write.operationId) {
    case 'updatePost':
      return write.response ?? editPost(post, write);
    case 'deletePost':
      return undefined;
    case 'likePost':
      return { ...post, likerPersonIds: [write.personId, ...otherLikerIds] };
    case 'unlikePost':
      return { ...post, likerPersonIds: otherLikerIds };
    case 'createComment':
      // Once the write has been sent, `commentCount` may include it.
      return write.isUnconfirmed || write.response ? post : { ...post, commentCount: post.commentCount + 1 };
    default:
      return post;
  }
}

function matchesFeed(post: Post, { query }: ApiRequest<'listPosts'>): boolean {
  if (query?.personId && query.personId !== post.authorPersonId) return false;
  return query?.filter === 'photos' ? post.media.length > 0 : query?.filter !== 'memories' || post.isMemory;
}

function applyToFeed(feed: Page<Post>, write: ShownWrite, request: ApiRequest<'listPosts'>): Page<Post> {
  const posts =
    write.operationId === 'createPost'
      ? addItem(feed.items, buildPost(write), 'first')
      : changeItems(feed.items, write, applyToPost);
  return posts === feed.items ? feed : { ...feed, items: posts.filter((post) => matchesFeed(post, request)) };
}

/** Resolves to undefined if the post is deleted or hidden. Concurrent calls share one request. */
async function fetchPost({ api, queryClient }: RefreshTools, postId: string): Promise<Post | undefined> {
  const request = { path: { postId } };
  const queryFn = (): Promise<Post> => api.call('getPost', request);
  return queryClient.fetchQuery({ queryKey: ['getPost', request], queryFn, staleTime: 0 }).catch((error: unknown) => {
    if (getErrorCode(error) !== 'NOT_FOUND') throw error;
    return undefined;
  });
}

/** A post that is older than the loaded pages is left for `fetchNextPage`. */
function placeInFeed({ items, nextCursor }: Page<Post>, post: Post): Post[] {
  if (items.some(({ id }) => id === post.id)) return items.map((each) => (each.id === post.id ? post : each));
  const index = items.findIndex(({ createdAt }) => createdAt <= post.createdAt);
  if (index < 0) return nextCursor === null ? [...items, post] : items;
  return [...items.slice(0, index), post, ...items.slice(index)];
}

/** Fetches the one post that changed, where a refetch would fetch every loaded page. */
async function refreshFeedPost(tools: RefreshTools, query: Query, change: ResourceChange): Promise<void> {
  const request = query.queryKey[1] as ApiRequest<'listPosts'>;
  const postId = change.type === 'comment' ? change.parentId : change.id;
  const isListed = readResponse<Page<Post>>(query)?.items.some(({ id }) => id === postId);
  const mayEnterFeed = change.type === 'post' && request.path.familyId === change.familyId;
  if (!postId || (!isListed && !mayEnterFeed)) return;
  const post = change.type === 'post' && change.isRemoved ? undefined : await fetchPost(tools, postId);
  const feed = readResponse<Page<Post>>(query) ?? EMPTY_PAGE;
  if (query.state.fetchStatus !== 'idle') throw new Error('A fetch of the feed started while getPost was running.');
  const items =
    post && matchesFeed(post, request) ? placeInFeed(feed, post) : feed.items.filter(({ id }) => id !== postId);
  writeResponse(tools.queryClient, query, { ...feed, items });
}

async function refreshListedPost(_tools: RefreshTools, query: Query, change: ResourceChange): Promise<void> {
  const posts = readResponse<{ items: Post[] }>(query)?.items ?? [];
  if (posts.some(({ id }) => id === change.id || id === change.parentId)) await query.fetch();
}

function buildComment(write: ShownWrite<'createComment'>): Comment {
  const { createdId: id, accountId: authorId, personId: authorPersonId, createdAt, request } = write;
  return (
    write.response ?? { id, authorId, authorPersonId, createdAt, ...request.path, ...request.body, editedAt: null }
  );
}

function applyToComment(comment: Comment, write: ShownWrite): Comment | undefined {
  if (write.operationId === 'updateComment') return write.response ?? { ...comment, text: write.request.body.text };
  return write.operationId === 'deleteComment' ? undefined : comment;
}

export const POST_QUERIES = {
  listPosts: { follows: ['post', 'comment'], refreshItem: refreshFeedPost, applyWrite: applyToFeed },
  listPostsOnThisDay: {
    follows: ['post', 'comment'],
    refreshItem: refreshListedPost,
    applyWrite: (list, write) => replaceItems(list, changeItems(list.items, write, applyToPost)),
  },
  getPost: {
    follows: ['post', 'comment'],
    applyWrite: (post, write) => changeItem(post, write, applyToPost),
    buildUnsentData: (write) => (write.operationId === 'createPost' ? buildPost(write) : undefined),
  },
  listComments: {
    follows: ['comment'],
    applyWrite(list, write, { path }) {
      const isAdded = write.operationId === 'createComment' && write.request.path.postId === path.postId;
      const comments = isAdded
        ? addItem(list.items, buildComment(write), 'last')
        : changeItems(list.items, write, applyToComment);
      return replaceItems(list, comments);
    },
    buildUnsentData: () => EMPTY_PAGE,
  },
} satisfies QueryDefinitions;
