import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import type { QueuedWrite } from '../../stores/writeStore';
import { useApiPages, type PagedQuery } from '../useApiQuery';
import { useQueuedWrites, useWrite, type Write } from '../useWrite';
import { POST_OPERATIONS } from './postCache';

const COMMENT_OPERATIONS = ['listComments', ...POST_OPERATIONS] as const;

export function useComments(postId: string): PagedQuery<Schemas['Comment']> {
  return useApiPages('listComments', { path: { postId }, query: { limit: LIMITS.pageSize } });
}

export function useQueuedComments(postId: string): QueuedWrite<'createComment'>[] {
  return useQueuedWrites('createComment').filter(({ request }) => request.path.postId === postId);
}

/** Comments take the messages' lane, so a post's upload does not delay them. */
export function useCreateComment(postId: string): (text: string) => void {
  const write = useWrite('createComment', COMMENT_OPERATIONS, 'messages');
  return (text) => write.enqueue({ path: { postId }, body: { text } }, { summary: text });
}

export function useUpdateComment(): Write<'updateComment'> {
  return useWrite('updateComment', ['listComments'], 'messages');
}

export function useDeleteComment(): Write<'deleteComment'> {
  return useWrite('deleteComment', COMMENT_OPERATIONS, 'messages');
}
