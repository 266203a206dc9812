import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Schemas } from '../../api/types';
import type { QueuedWrite } from '../../stores/writeStore';
import { playHaptic } from '../../utils/haptics';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';
import { useAccount, useMembership } from '../useSession';
import { useWrite } from '../useWrite';
import { POST_OPERATIONS, updateCachedPost } from './postCache';

interface Like {
  isLiked: boolean;
  likerPersonIds: string[];
  toggle(): void;
}

function isPendingLike({ operationId, request, errorCode }: QueuedWrite, postId: string): boolean {
  const isLikeWrite = operationId === 'likePost' || operationId === 'unlikePost';
  return isLikeWrite && !errorCode && (request.path as { postId: string }).postId === postId;
}

/** A like shows at once, and stays shown while it waits in the queue. */
export function useLike(post: Schemas['Post']): Like {
  const { t } = useTranslation();
  const { queryClient, writeQueue } = useRuntime();
  const accountId = useAccount().id;
  const { personId } = useMembership();
  // Reconnecting refetches the feed, possibly before the queued like has been sent.
  const invalidates = useIsOnline() ? [] : POST_OPERATIONS;
  const like = useWrite('likePost', invalidates, 'messages');
  const unlike = useWrite('unlikePost', invalidates, 'messages');
  const pendingWrite = useStore(writeQueue.store, ({ writes }) =>
    writes.filter((write) => write.accountId === accountId && isPendingLike(write, post.id)).at(-1),
  );

  const isLiked = pendingWrite ? pendingWrite.operationId === 'likePost' : post.likerPersonIds.includes(personId);
  const otherIds = post.likerPersonIds.filter((id) => id !== personId);
  const listLikerIds = (includesUser: boolean): string[] => (includesUser ? [personId, ...otherIds] : otherIds);

  return {
    isLiked,
    likerPersonIds: listLikerIds(isLiked),
    toggle() {
      if (!isLiked) playHaptic('tap');
      updateCachedPost(queryClient, post.id, { likerPersonIds: listLikerIds(!isLiked) });
      const summary = t(isLiked ? 'posts.unlikeSummary' : 'posts.likeSummary');
      (isLiked ? unlike : like).enqueue({ path: { postId: post.id } }, { summary });
    },
  };
}
