import type { ApiRequest, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { readResponse, type Page } from '../../sync/cachedPages';
import { useDirectory } from '../people/useDirectory';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useDraft, type Draft } from '../useDraft';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';
import { useEdit, useWrite, type Edit } from '../useWrite';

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
export function usePost(postId: string): ApiQuery<'getPost'> {
  const feeds = useRuntime()
    .queryClient.getQueryCache()
    .findAll({ queryKey: ['listPosts'] });
  const fallbackData = feeds
    .flatMap((feed) => readResponse<Page<Post>>(feed)?.items ?? [])
    .find(({ id }) => id === postId);
  return useApiQuery('getPost', { path: { postId } }, { isAvailableOffline: true, fallbackData });
}

export function usePostDraft(isMemory = false): Draft<PostForm> {
  return useDraft(`post:${useMembership().familyId}`, { ...EMPTY_FORM, isMemory });
}

function toRequestBody({ text, media, audience, viewerIds, isMemory }: PostForm): ApiRequest<'createPost'>['body'] {
  return {
    text,
    audience,
    viewerIds: audience === 'selected' ? viewerIds : [],
    isMemory,
    mediaIds: media.map(({ id }) => id),
  };
}

export function useCreatePost(): (form: PostForm) => void {
  const { familyId } = useMembership();
  const write = useWrite('createPost');
  const { me, findByUserId } = useDirectory();
  return (form) => {
    // A viewer in an old draft may have left the family since.
    const viewerIds = me ? form.viewerIds.filter(findByUserId) : form.viewerIds;
    const body = toRequestBody({ ...form, viewerIds });
    write.enqueue({ path: { familyId }, body }, { summary: form.text, media: form.media });
  };
}

export function useEditPost(post: Post): Omit<Edit<PostForm>, 'save'> & { save(form: PostForm): Promise<unknown> } {
  const edit = useEdit('updatePost', { postId: post.id }, toRequestBody(post));
  return { ...edit, save: (form) => edit.save(toRequestBody(form), { summary: form.text, media: form.media }) };
}

export function useDeletePost(): (postId: string, summary: string) => Promise<unknown> {
  const write = useWrite('deletePost');
  return (postId, summary) => write.submit({ path: { postId } }, { summary });
}
