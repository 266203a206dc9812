import type { Query } from '@tanstack/react-query';
import type { ApiRequest, Schemas } from '../api/types';
import { readResponse, writeResponse, type Page } from './cachedPages';
import { addItem } from './items';
import { createPagedQuery } from './queryOptions';
import type { RefreshTools } from './types';

type Message = Schemas['Message'];

const THREAD_PAGE_SIZE = 30;
/** How many of the latest conversations are saved for offline reading, besides those with unread messages. */
const SAVED_THREAD_COUNT = 5;

export function createThreadRequest(conversationId: string): ApiRequest<'listMessages'> {
  return { path: { conversationId }, query: { limit: THREAD_PAGE_SIZE } };
}

function findThread({ queryClient }: RefreshTools, conversationId: string): Query | undefined {
  return queryClient.getQueryCache().find({ queryKey: ['listMessages', createThreadRequest(conversationId), 'pages'] });
}

/** False if the thread was never fetched, or may have missed messages while the socket was disconnected. */
function isComplete(thread: Query | undefined): thread is Query {
  return thread?.state.data !== undefined && !thread.state.isInvalidated;
}

async function fetchThread({ api, queryClient }: RefreshTools, conversationId: string): Promise<void> {
  const options = createPagedQuery(api, 'listMessages', createThreadRequest(conversationId), true);
  await queryClient.prefetchInfiniteQuery({ ...options, staleTime: 0 });
}

/** Adds the message to its cached thread, or fetches the thread if that would leave a gap. */
export async function receiveMessage(tools: RefreshTools, message: Message): Promise<void> {
  const thread = findThread(tools, message.conversationId);
  if (isComplete(thread) && thread.state.fetchStatus === 'idle') {
    const page = readResponse<Page<Message>>(thread);
    return writeResponse(tools.queryClient, thread, { ...page, items: addItem(page?.items ?? [], message, 'first') });
  }
  // A running fetch may have read the thread before this message was stored.
  await thread?.cancel({ revert: true });
  thread?.invalidate();
  await fetchThread(tools, message.conversationId);
}

/** Fetches the threads that the user is likely to open offline and that the cache does not hold whole. */
export function saveThreads(tools: RefreshTools, conversations: Schemas['Conversation'][]): void {
  conversations
    .filter(({ unreadCount, lastMessage }, index) => lastMessage && (unreadCount > 0 || index < SAVED_THREAD_COUNT))
    .filter(({ id }) => !isComplete(findThread(tools, id)))
    .forEach(({ id }) => void fetchThread(tools, id));
}
