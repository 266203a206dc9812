import type { QueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';
import type { CachedPages } from '../useApiQuery';

type Post = Schemas['Post'];

/** The operations whose responses hold posts. */
export const POST_OPERATIONS = ['listPosts', 'listPostsOnThisDay', 'getPost'] as const;

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<CachedPages<Post>>({ queryKey: ['listPosts'] })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((post) => post.id === postId);
}

/** Changes every cached copy of a post, which spares fetching all loaded pages again. */
export function updateCachedPost(queryClient: QueryClient, postId: string, changes: Partial<Post>): void {
  const updatePost = (post: Post): Post => (post.id === postId ? { ...post, ...changes } : post);
  const updateList = <List extends { items: Post[] }>(list: List): List => ({
    ...list,
    items: list.items.map(updatePost),
  });

  queryClient.setQueriesData<Post>({ queryKey: ['getPost'] }, (post) => post && updatePost(post));
  queryClient.setQueriesData<{ items: Post[] }>(
    { queryKey: ['listPostsOnThisDay'] },
    (list) => list && updateList(list),
  );
  queryClient.setQueriesData<CachedPages<Post>>(
    { queryKey: ['listPosts'] },
    (data) => data && { ...data, pages: data.pages.map(updateList) },
  );
}
