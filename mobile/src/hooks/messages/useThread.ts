import { useState } from 'react';
import type { Schemas } from '../../api/types';
import { createThreadRequest } from '../../sync/threads';
import { useApiPages, type PagedQuery } from '../useApiQuery';

type Message = Schemas['Message'];

export type MessageAnchor = Pick<Message, 'id' | 'sentAt'>;

export interface MessageThread {
  /** Newest first. */
  messages: Message[];
  /** Pages back in time. */
  olderQuery: PagedQuery<Message>;
  /** Set while the thread shows the messages around an anchor and not the latest ones. */
  anchored?: { anchorId: string; newerQuery: PagedQuery<Message>; showLatest(): void };
}

const NEWER_PAGE_SIZE = 8;

/** The latest messages, or until `showLatest` is called, those around `initialAnchor`. */
export function useThread(conversationId: string, initialAnchor: MessageAnchor | undefined): MessageThread {
  const [anchor, setAnchor] = useState(initialAnchor);
  const path = { conversationId };
  const options = { enabled: anchor !== undefined, gcTime: 0 };
  const latestQuery = useApiPages('listMessages', createThreadRequest(conversationId), {
    isAvailableOffline: true,
    staleTime: 0,
  });
  // A cursor without an id includes the messages at its instant.
  const olderQuery = useApiPages('listMessages', { path, query: { cursor: `${anchor?.sentAt}_` } }, options);
  const newerCursor = `${anchor?.sentAt}_${anchor?.id}`;
  const newerQuery = useApiPages(
    'listMessages',
    { path, query: { cursor: newerCursor, order: 'oldestFirst', limit: NEWER_PAGE_SIZE } },
    options,
  );

  if (!anchor) return { messages: latestQuery.data ?? [], olderQuery: latestQuery };
  const olderMessages = olderQuery.data ?? [];
  const newerMessages = (newerQuery.data ?? []).filter(({ id }) => !olderMessages.some((older) => older.id === id));
  const isLoaded = olderQuery.data !== undefined && !newerQuery.isLoading;
  return {
    messages: isLoaded ? [...newerMessages.reverse(), ...olderMessages] : [],
    olderQuery: olderQuery.data && !isLoaded ? newerQuery : olderQuery,
    anchored: { anchorId: anchor.id, newerQuery, showLatest: () => setAnchor(undefined) },
  };
}
