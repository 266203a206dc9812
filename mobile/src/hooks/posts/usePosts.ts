import type { RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { useApiPages, type PagedQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useWrite } from '../useWrite';

export function useFeed(): PagedQuery<Schemas['Post']> {
  const { familyId } = useMembership();
  return useApiPages('listPosts', { path: { familyId } }, { isAvailableOffline: true });
}

export function useCreatePost(): (post: RequestBody<'createPost'>, media: MediaItem[]) => void {
  const { familyId } = useMembership();
  const write = useWrite('createPost', ['listPosts']);
  return (post, media) =>
    write.enqueue(
      { path: { familyId }, body: { ...post, mediaIds: media.map(({ id }) => id) } },
      { summary: post.text, media },
    );
}
