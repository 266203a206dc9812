import { randomUUID } from 'node:crypto';
import { startPhone } from '../../../test/headlessPhone';
import { PHOTO_BYTES } from '../../../test/mediaFiles';
import { createMember } from '../../../test/renderApp';

let ann;

beforeEach(async () => {
  ann = await startPhone(await createMember('Ann'));
  ann.goOffline();
});
afterEach(() => ann.stop());

async function reconnect() {
  await ann.goOnline();
  await ann.waitUntilSent();
}

const listPosts = async () => (await ann.api.get(`${ann.familyPath}/posts`)).data.items;

/** Restarts the app on a queue in the format that releases 1.0.0 to 1.2.0 stored. */
async function restartWithVersion0Queue(writes) {
  const storedWrites = writes.map((write) => ({
    id: randomUUID(),
    accountId: ann.userId,
    createdAt: '2027-01-09T10:00:00.000Z',
    files: [],
    uploads: {},
    invalidates: ['listPosts'],
    summary: '',
    lane: write.operationId === 'sendMessage' ? 'messages' : 'default',
    errorCode: null,
    ...write,
  }));
  await ann.services.documentStorage.setItem(
    'writeQueue',
    JSON.stringify({ state: { writes: storedWrites }, version: 0 }),
  );
  await ann.restart();
}

function buildPostWrite(text, mediaIds = []) {
  const body = { text, audience: 'all', viewerIds: [], isMemory: false, mediaIds };
  return { operationId: 'createPost', request: { path: { familyId: ann.familyId }, body } };
}

describe('a queue that release 1.2.0 stored', () => {
  it('sends a post with its photo', async () => {
    const photo = await ann.importFile('photo', PHOTO_BYTES);

    await restartWithVersion0Queue([{ ...buildPostWrite('Leaf', [photo.id]), files: [photo] }]);
    await reconnect();

    expect(await listPosts()).toMatchObject([{ text: 'Leaf', media: [{ kind: 'photo' }] }]);
  });

  it('sends an edit that holds the whole post', async () => {
    const ben = await createMember('Ben', { familyId: ann.familyId });
    const { data: post } = await ann.api.post(`${ann.familyPath}/posts`, { text: 'Hello', audience: 'all' });
    const body = { text: 'Edited', audience: 'selected', viewerIds: [ben.userId], isMemory: false, mediaIds: [] };

    await restartWithVersion0Queue([{ operationId: 'updatePost', request: { path: { postId: post.id }, body } }]);
    await reconnect();

    expect(await listPosts()).toMatchObject([{ text: 'Edited', audience: 'selected', viewerIds: [ben.userId] }]);
  });

  it('sends its messages in order', async () => {
    const [{ id: conversationId }] = (await ann.api.get(`${ann.familyPath}/conversations`)).data.items;

    await restartWithVersion0Queue(
      ['One', 'Two'].map((text) => ({
        operationId: 'sendMessage',
        request: { path: { conversationId }, body: { text } },
      })),
    );
    await reconnect();

    const { data: thread } = await ann.api.get(`/api/conversations/${conversationId}/messages`);
    expect(thread.items).toMatchObject([{ text: 'Two' }, { text: 'One' }]);
  });

  it('keeps a refused write with its errorCode', async () => {
    await restartWithVersion0Queue([{ ...buildPostWrite('Refused'), errorCode: 'FILE_TOO_LARGE' }]);

    expect(ann.listWrites()).toMatchObject([{ errorCode: 'FILE_TOO_LARGE', familyId: ann.familyId }]);
  });

  it('deletes a discarded post that the server had stored under a random id', async () => {
    // The server derives an id only from a UUID, so this key gets a random one, as every key did in 1.2.0.
    const write = { ...buildPostWrite('Regret'), id: 'key-of-1.2.0', isUnconfirmed: true };
    await ann.api.post(`${ann.familyPath}/posts`, write.request.body, { headers: { 'Idempotency-Key': write.id } });
    await restartWithVersion0Queue([write]);

    await ann.runtime.writeQueue.discard(ann.listWrites()[0]);
    await reconnect();

    expect(await listPosts()).toEqual([]);
  });
});
