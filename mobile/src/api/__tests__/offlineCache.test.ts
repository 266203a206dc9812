import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakeServices';
import { persistAccountQueries } from '../offlineCache';

const TREE_KEY = ['getTree', { path: { familyId: 'family' } }];
const LARGE_TREE = { people: Array.from({ length: 5000 }, (_person, index) => ({ id: index })), relationships: [] };

/** Starting again on the same storage is a restart. */
async function startCache(storage, accountId = 'ann') {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { stop: stopCache } = await persistAccountQueries(queryClient, storage, accountId);
  const cacheQuery = (queryKey, data) =>
    queryClient.fetchQuery({ queryKey, queryFn: () => data, meta: { isAvailableOffline: true } });
  return { queryClient, stopCache, cacheQuery };
}

const waitUntilStored = (storage, key) => waitFor(async () => expect(await storage.getItem(key)).not.toBeNull());

async function storeLargeTree() {
  const storage = createFakeServices().cacheStorage;
  const cache = await startCache(storage);
  await cache.cacheQuery(TREE_KEY, LARGE_TREE);
  await waitUntilStored(storage, 'treeCache');
  return { ...cache, storage };
}

describe('the offline cache', () => {
  it('has a large tree after a restart', async () => {
    const { storage } = await storeLargeTree();

    const { queryClient } = await startCache(storage);

    expect(queryClient.getQueryData(TREE_KEY)).toEqual(LARGE_TREE);
  });

  it('saves another query without the tree', async () => {
    const { storage, cacheQuery } = await storeLargeTree();
    const setItem = jest.spyOn(storage, 'setItem');

    await cacheQuery(['listPeople'], { items: [] });
    await waitUntilStored(storage, 'queryCache');

    expect(setItem.mock.calls).toEqual([['queryCache', expect.not.stringContaining('getTree')]]);
  });

  it('keeps the people when newer queries fill it', async () => {
    const storage = createFakeServices().cacheStorage;
    const { queryClient, cacheQuery } = await startCache(storage);
    await cacheQuery(['listPeople'], { items: [] });
    queryClient.setQueryData(['listPeople'], { items: [] }, { updatedAt: 1 });

    for (let index = 0; index < 70; index++) await cacheQuery(['getPost', index], {});
    await cacheQuery(['getEvent'], {});
    queryClient.setQueryData(['getEvent'], {}, { updatedAt: Date.now() + 1000 });
    await waitFor(async () => expect(await storage.getItem('queryCache')).toContain('getEvent'));

    expect(await storage.getItem('queryCache')).toContain('listPeople');
  });

  it('erases the tree when it stops', async () => {
    const { storage, stopCache } = await storeLargeTree();

    await stopCache();

    expect(await storage.getItem('treeCache')).toBeNull();
  });

  it('gives another account no tree', async () => {
    const { storage } = await storeLargeTree();

    const { queryClient } = await startCache(storage, 'ben');

    expect(queryClient.getQueryData(TREE_KEY)).toBeUndefined();
  });
});
