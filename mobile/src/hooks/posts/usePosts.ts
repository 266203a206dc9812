import type { ApiRequest, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import type { QueuedWrite } from '../../stores/writeStore';
import { useDirectory } from '../people/useDirectory';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useDraft, type Draft } from '../useDraft';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';
import { useQueuedWrites, useWrite, type Write } from '../useWrite';
import { findCachedPost, POST_OPERATIONS } from './postCache';

type Post = Schemas['Post'];

export type FeedFilter = NonNullable<NonNullable<ApiRequest<'listPosts'>['query']>['filter']>;

/** What the composer edits. */
export interface PostForm extends Pick<Post, 'text' | 'audience' | 'viewerIds' | 'isMemory'> {
  media: MediaItem[];
}

const EMPTY_FORM: PostForm = { text: '', media: [], audience: 'all', viewerIds: [], isMemory: false };

export function useFeed(filter: FeedFilter, personId?: string): PagedQuery<Post> {
  const { familyId } = useMembership();
  return useApiPages(
    'listPosts',
    { path: { familyId }, query: { filter, personId } },
    { isAvailableOffline: !personId },
  );
}

export function usePostsOnThisDay(): Post[] {
  const { familyId } = useMembership();
  return useApiQuery('listPostsOnThisDay', { path: { familyId } }, { isAvailableOffline: true }).data?.items ?? [];
}

/** Until its own request answers, `data` is the feed's copy, so a post opens at once and offline. */
export function usePost(postId: string): Pick<ApiQuery<'getPost'>, 'data' | 'error' | 'isPaused' | 'refetch'> {
  const { queryClient } = useRuntime();
  const { data, error, isPaused, refetch } = useApiQuery('getPost', { path: { postId } });
  return { data: data ?? findCachedPost(queryClient, postId), error, isPaused, refetch };
}

export function usePostDraft(isMemory = false): Draft<PostForm> {
  return useDraft(`post:${useMembership().familyId}`, { ...EMPTY_FORM, isMemory });
}

function toRequestBody({ text, media, audience, viewerIds, isMemory }: PostForm): ApiRequest<'createPost'>['body'] {
  return { text, audience, viewerIds, isMemory, mediaIds: media.map(({ id }) => id) };
}

export function useCreatePost(): (form: PostForm) => void {
  const { familyId } = useMembership();
  const write = useWrite('createPost', POST_OPERATIONS);
  const { me, findByUserId } = useDirectory();
  return (form) => {
    // A viewer in an old draft may have left the family since.
    const viewerIds = me ? form.viewerIds.filter(findByUserId) : form.viewerIds;
    const body = toRequestBody({ ...form, viewerIds });
    write.enqueue({ path: { familyId }, body }, { summary: form.text, media: form.media });
  };
}

export function useUpdatePost(postId: string): Pick<Write<'updatePost'>, 'isPending' | 'error'> & {
  save(form: PostForm): Promise<unknown>;
} {
  const { submit, isPending, error } = useWrite('updatePost', POST_OPERATIONS);
  const save = (form: PostForm): Promise<unknown> =>
    submit({ path: { postId }, body: toRequestBody(form) }, { summary: form.text, media: form.media });
  return { save, isPending, error };
}

export function useDeletePost(): (postId: string, summary: string) => Promise<unknown> {
  const write = useWrite('deletePost', POST_OPERATIONS);
  return (postId, summary) => write.submit({ path: { postId } }, { summary });
}

interface QueuedPosts {
  /** Newest first, like the feed. */
  writes: QueuedWrite<'createPost'>[];
  /** Takes a post out of the queue and makes it the composer's draft. Returns false if it was sent meanwhile. */
  moveToDraft(write: QueuedWrite<'createPost'>): boolean;
  hasDraft: boolean;
}

export function useQueuedPosts(): QueuedPosts {
  const { familyId } = useMembership();
  const { writeQueue } = useRuntime();
  const draft = usePostDraft();
  return {
    writes: useQueuedWrites('createPost')
      .filter(({ request }) => request.path.familyId === familyId)
      .reverse(),
    hasDraft: draft.value.text.trim() !== '' || draft.value.media.length > 0,
    moveToDraft({ id, request, files }) {
      if (!writeQueue.store.getState().writes.some((write) => write.id === id && !write.isUnconfirmed)) return false;
      const { text, audience, viewerIds = [], isMemory = false } = request.body;
      draft.update({ text, audience, viewerIds, isMemory, media: files });
      writeQueue.discard(id);
      return true;
    },
  };
}
