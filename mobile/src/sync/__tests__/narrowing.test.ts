import { waitFor } from '@testing-library/react-native';
import { startPhone } from '../../../test/headlessPhone';
import { VIDEO_BYTES } from '../../../test/mediaFiles';
import { createMember } from '../../../test/renderApp';

let ann, ben, cleo, cleoPhone, onlyBen;

beforeEach(async () => {
  const annMember = await createMember('Ann');
  const { familyId } = annMember;
  [ben, cleo] = await Promise.all(['Ben', 'Cleo'].map((name) => createMember(name, { familyId })));
  ann = await startPhone(annMember);
  onlyBen = { audience: 'selected', viewerIds: { add: [ben.userId], remove: [] } };
});
afterEach(() => [ann, cleoPhone].forEach((phone) => phone?.stop()));

const listPosts = async (member) => (await member.api.get(`${ann.familyPath}/posts`)).data.items;

async function publishPost(audience = { audience: 'all' }) {
  return { postId: (await ann.api.post(`${ann.familyPath}/posts`, { text: 'Hello', ...audience })).data.id };
}

async function reconnect() {
  await ann.goOnline();
  await ann.waitUntilSent();
}

/** Returns a function that resolves to the `resource:changed` events that Cleo has received about posts. */
async function recordCleosChanges() {
  cleoPhone = await startPhone(cleo);
  const changes = [];
  cleoPhone.runtime.socket.on('resource:changed', (change) => change.type === 'post' && changes.push(change));
  return async () => {
    // Events arrive in order, so every earlier one has arrived with this one.
    const { postId } = await publishPost();
    await waitFor(() => expect(changes.at(-1)?.id).toBe(postId));
    return changes.slice(0, -1);
  };
}

async function queueStalledVideo(path) {
  ann.network.stallsUploads = true;
  const video = await ann.importFile('video', VIDEO_BYTES);
  ann.enqueue('updatePost', { path, body: { mediaIds: { add: [video.id] } } }, [video]);
}

describe('a narrowing', () => {
  it('applies to a create whose first request never reached the server', async () => {
    const listChanges = await recordCleosChanges();
    ann.network.isOnline = false;
    const request = { path: { familyId: ann.familyId }, body: { text: 'Secret', audience: 'all' } };
    const postId = ann.enqueue('createPost', request);
    ann.goOffline();

    ann.enqueue('updatePost', { path: { postId }, body: onlyBen });
    await reconnect();

    expect([await listPosts(ben), await listChanges()]).toMatchObject([[{ text: 'Secret' }], []]);
  });

  it.each([
    ['the audience "all"', () => [{ audience: 'all' }, onlyBen]],
    ['an added viewer', () => [{ viewerIds: { add: [cleo.userId] } }, { viewerIds: { remove: [cleo.userId] } }]],
  ])('withdraws %s from an unsent edit', async (_name, listEdits) => {
    const path = await publishPost({ audience: 'selected', viewerIds: [ben.userId] });
    const listChanges = await recordCleosChanges();
    ann.goOffline();

    listEdits().forEach((body) => ann.enqueue('updatePost', { path, body }));
    await reconnect();

    expect([await listPosts(ben), await listChanges()]).toMatchObject([[{ viewerIds: [ben.userId] }], []]);
  });

  it('holds when an earlier widening is refused afterwards and then retried', async () => {
    const path = await publishPost({ audience: 'selected', viewerIds: [ben.userId] });
    const damagedPhoto = await ann.importFile('photo', Buffer.from('Not a photo'));
    ann.goOffline();
    ann.enqueue('updatePost', { path, body: { audience: 'all', mediaIds: { add: [damagedPhoto.id] } } }, [
      damagedPhoto,
    ]);
    ann.enqueue('updatePost', { path, body: onlyBen });

    await reconnect();

    expect(ann.listWrites()).toMatchObject([{ request: { body: { audience: 'selected', viewerIds: [ben.userId] } } }]);
  });

  it('does not wait for the stalled upload of an earlier edit', async () => {
    const path = await publishPost();
    await queueStalledVideo(path);

    ann.enqueue('updatePost', { path, body: onlyBen });

    await waitFor(async () => expect(await listPosts(cleo)).toEqual([]));
  });

  it('is discarded together with the text that was written for its audience', async () => {
    const path = await publishPost();
    ann.goOffline();
    ann.enqueue('updatePost', { path, body: { ...onlyBen, text: 'Secret' } });

    await ann.runtime.writeQueue.discard(ann.listWrites()[0]);
    await reconnect();

    expect(await listPosts(cleo)).toMatchObject([{ text: 'Hello' }]);
  });

  it('holds back the text that was written for its audience while it is refused', async () => {
    const path = await publishPost();
    const body = { audience: 'selected', viewerIds: ['former-member'], text: 'Secret' };

    ann.enqueue('updatePost', { path, body });
    await waitFor(() => expect(ann.listWrites()[0].errorCode).not.toBeNull());

    expect(ann.requests.filter((request) => request.startsWith('PATCH'))).toHaveLength(1);
  });

  it('rejects the submission of the whole edit when it is refused', async () => {
    const body = { audience: 'selected', viewerIds: ['former-member'], text: 'Secret' };
    const write = { operationId: 'updatePost', request: { path: await publishPost(), body }, files: [], summary: '' };

    await expect(ann.runtime.writeQueue.submit(write)).rejects.toMatchObject({ name: 'ApiError' });
  });
});

describe('a deletion', () => {
  it('does not wait for the stalled upload of an earlier edit', async () => {
    const path = await publishPost();
    await queueStalledVideo(path);

    ann.enqueue('deletePost', { path });
    await ann.waitUntilSent();

    expect([await listPosts(cleo), ann.listWrites()]).toEqual([[], []]);
  });
});
