import type { Query, QueryClient } from '@tanstack/react-query';
import type { ApiRequest, Schemas } from '../../api/types';
import type { CachedPages } from '../useApiQuery';

type Message = Schemas['Message'];
type Thread = CachedPages<Message>;

const PAGE_SIZE = 30;

export function createThreadRequest(conversationId: string): ApiRequest<'listMessages'> {
  return { path: { conversationId }, query: { limit: PAGE_SIZE } };
}

export function findThreadQuery(queryClient: QueryClient, conversationId: string): Query<Thread> | undefined {
  return queryClient
    .getQueryCache()
    .find<Thread>({ queryKey: ['listMessages', createThreadRequest(conversationId), 'pages'] });
}

/** `change` must be idempotent: a fetch in flight overwrites the cache, so it is applied again afterwards. */
export function updateThread(
  queryClient: QueryClient,
  conversationId: string,
  change: (thread: Thread) => Thread,
): void {
  const query = findThreadQuery(queryClient, conversationId);
  if (!query) return;
  const applyChange = (): void =>
    void queryClient.setQueryData<Thread>(query.queryKey, (thread) => thread && change(thread));
  const pendingFetch = query.state.fetchStatus === 'idle' ? undefined : query.promise;
  applyChange();
  // The query reports its own failure.
  pendingFetch?.then(applyChange, () => undefined);
}

export function removeMessages(thread: Thread, messageIds: string[]): Thread {
  const pages = thread.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => !messageIds.includes(id)),
  }));
  return { ...thread, pages };
}

/**
 * Adds consecutive messages, given newest first, directly after the message `previousId`, or as the
 * latest. Timestamps can be equal, so the position comes from the server's order and not from sorting.
 */
export function insertMessages(thread: Thread, messages: Message[], previousId?: string): Thread {
  const cachedIds = new Set(thread.pages.flatMap((page) => page.items.map(({ id }) => id)));
  const messageIds = messages.map(({ id }) => id);
  if (messageIds.every((id) => cachedIds.has(id))) return thread;
  const [firstPage, ...olderPages] = removeMessages(thread, messageIds).pages;
  if (!firstPage) return thread;
  const previousIndex = firstPage.items.findIndex(({ id }) => id === previousId);
  const items = [...firstPage.items];
  items.splice(Math.max(0, previousIndex), 0, ...messages);
  return { ...thread, pages: [{ ...firstPage, items }, ...olderPages] };
}
