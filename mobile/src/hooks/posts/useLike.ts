import type { Schemas } from '../../api/types';
import { playHaptic } from '../../utils/haptics';
import { useMembership } from '../useSession';
import { useWrite } from '../useWrite';

export function useLike(post: Schemas['Post']): { isLiked: boolean; toggleLike(): void } {
  const like = useWrite('likePost');
  const unlike = useWrite('unlikePost');
  const isLiked = post.likerPersonIds.includes(useMembership().personId);
  return {
    isLiked,
    toggleLike() {
      if (!isLiked) playHaptic('tap');
      (isLiked ? unlike : like).enqueue({ path: { postId: post.id } }, { summary: '' });
    },
  };
}
