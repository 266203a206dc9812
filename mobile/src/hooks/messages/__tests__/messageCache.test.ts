import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { createThreadRequest, insertMessages, updateThread } from '../messageCache';

const createMessages = (ids) => ids.map((id) => ({ id: String(id) }));
const createThread = (ids) => ({ pages: [{ items: createMessages(ids), nextCursor: null }], pageParams: [null] });
const listIds = (thread) => thread.pages.flatMap((page) => page.items.map(({ id }) => Number(id)));
const countDown = (from, to) => Array.from({ length: from - to + 1 }, (_item, index) => from - index);

describe('the message cache', () => {
  it('holds each message once and in order, however live messages overlap the missed ones', () => {
    fc.assert(
      fc.property(fc.nat(4), fc.nat(4), fc.nat(4), (missedCount, overlapCount, laterCount) => {
        const lastFetchedId = 1 + missedCount + overlapCount;
        const liveIds = countDown(lastFetchedId + laterCount, 2 + missedCount).reverse();
        const withLive = liveIds.reduce(
          (thread, id) => insertMessages(thread, createMessages([id])),
          createThread([1, 0]),
        );

        const thread = insertMessages(withLive, createMessages(countDown(lastFetchedId, 2)), '1');

        expect(listIds(thread)).toEqual(countDown(lastFetchedId + laterCount, 0));
      }),
    );
  });

  it('keeps a message that arrives while an older answer is in flight', async () => {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const queryKey = ['listMessages', createThreadRequest('conversation'), 'pages'];
    const fetch = queryClient.fetchInfiniteQuery({
      queryKey,
      queryFn: async () => createThread([0]).pages[0],
      initialPageParam: null,
    });

    updateThread(queryClient, 'conversation', (thread) => insertMessages(thread, createMessages([1])));
    await fetch;

    expect(listIds(queryClient.getQueryData(queryKey))).toEqual([1, 0]);
  });
});
