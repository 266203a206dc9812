import { useEffect } from 'react';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { useApiPages, type PagedQuery } from '../useApiQuery';
import { useWrite, type Write } from '../useWrite';

/** Loads every page, because the newest comments are on the last one. */
export function useComments(postId: string): PagedQuery<Schemas['Comment']> {
  const request = { path: { postId }, query: { limit: LIMITS.pageSize } };
  const comments = useApiPages('listComments', request, { isAvailableOffline: true });
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = comments;
  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [hasNextPage, fetchStatus, isError, fetchNextPage]);
  return comments;
}

export function useCreateComment(postId: string): (text: string) => void {
  const write = useWrite('createComment');
  return (text) => void write.enqueue({ path: { postId }, body: { text } }, { summary: text });
}

export function useUpdateComment(): Write<'updateComment'> {
  return useWrite('updateComment');
}

export function useDeleteComment(): Write<'deleteComment'> {
  return useWrite('deleteComment');
}
