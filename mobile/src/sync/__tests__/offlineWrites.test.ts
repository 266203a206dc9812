import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { startPhone } from '../../../test/headlessPhone';
import { PHOTO_BYTES, VIDEO_BYTES } from '../../../test/mediaFiles';
import { createMember, SERVER_URL } from '../../../test/renderApp';
import { createThreadRequest } from '../threads';

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.stop()));

async function createFamily() {
  const annMember = await createMember('Ann');
  const { familyId, familyPath } = annMember;
  const [ben, cleo] = await Promise.all(['Ben', 'Cleo'].map((name) => createMember(name, { familyId })));
  const ann = await startPhone(annMember);
  phones.push(ann);
  const [{ id: conversationId }] = (await ben.api.get(`${familyPath}/conversations`)).data.items;
  const feedRequest = { path: { familyId } };
  return {
    ann,
    ben,
    cleo,
    conversationId,
    feedRequest,
    publishPost: async (member, text = 'Hello') =>
      (await member.api.post(`${familyPath}/posts`, { text, audience: 'all' })).data,
    queuePost: (text, files = []) =>
      ann.enqueue(
        'createPost',
        { ...feedRequest, body: { text, audience: 'all', mediaIds: files.map(({ id }) => id) } },
        files,
      ),
    listPosts: async (member) => (await member.api.get(`${familyPath}/posts`)).data.items,
    sendMessage: async (member, text) =>
      (await member.api.post(`/api/conversations/${conversationId}/messages`, { text })).data,
    listMessages: async (id = conversationId) => (await ben.api.get(`/api/conversations/${id}/messages`)).data.items,
  };
}

const listTexts = (page) => page?.items.map(({ text }) => text);
const waitUntilUnconfirmed = (phone) => waitFor(() => expect(phone.network.lostResponseCount).toBe(0), { interval: 5 });

async function reconnect(phone) {
  await phone.goOnline();
  await phone.waitUntilSent();
}

describe('edits of a post made offline', () => {
  it('keep a narrowed audience through a later edit of the text', async () => {
    const { ann, ben, publishPost, listPosts } = await createFamily();
    const path = { postId: (await publishPost(ann)).id };
    ann.goOffline();
    ann.enqueue('updatePost', { path, body: { audience: 'selected', viewerIds: { add: [ben.userId] } } });
    ann.enqueue('updatePost', { path, body: { text: 'Edited' } });

    await reconnect(ann);

    expect(await listPosts(ann)).toMatchObject([{ text: 'Edited', audience: 'selected', viewerIds: [ben.userId] }]);
  });

  it('narrow the audience although the rest of the same edit is refused', async () => {
    const { ann, ben, cleo, publishPost, listPosts } = await createFamily();
    const damagedPhoto = await ann.importFile('photo', Buffer.from('Not a photo'));
    const body = { audience: 'selected', viewerIds: { add: [ben.userId] }, mediaIds: { add: [damagedPhoto.id] } };

    ann.enqueue('updatePost', { path: { postId: (await publishPost(ann)).id }, body }, [damagedPhoto]);
    await ann.waitUntilSent();

    expect(await listPosts(cleo)).toEqual([]);
  });

  it('do not widen the audience when a refused edit is retried after a narrowing', async () => {
    const { ann, ben, cleo, publishPost, listPosts } = await createFamily();
    const path = { postId: (await publishPost(ann)).id };
    ann.goOffline();
    ann.enqueue('updatePost', { path, body: { audience: 'all', text: 'Edited' } });
    ann.runtime.writeQueue.store.setState({ writes: [{ ...ann.listWrites()[0], errorCode: 'TEXT_CONFLICT' }] });
    ann.enqueue('updatePost', { path, body: { audience: 'selected', viewerIds: { add: [ben.userId] } } });
    await reconnect(ann);

    ann.runtime.writeQueue.retry(ann.listWrites()[0].id);
    await ann.waitUntilSent();

    expect(await listPosts(cleo)).toEqual([]);
  });

  it('are folded into an unsent create, so it never reaches its first audience', async () => {
    const { ann, ben, queuePost } = await createFamily();
    ann.goOffline();
    const postId = queuePost('Secret');

    ann.enqueue('updatePost', { path: { postId }, body: { audience: 'selected', viewerIds: { add: [ben.userId] } } });

    expect(ann.listWrites()).toMatchObject([{ request: { body: { audience: 'selected', viewerIds: [ben.userId] } } }]);
  });

  it('remove a photo by its file id after its create was sent', async () => {
    const { ann, queuePost, listPosts } = await createFamily();
    const photo = await ann.importFile('photo', PHOTO_BYTES);
    const postId = queuePost('Leaf', [photo]);
    await ann.waitUntilSent();

    ann.enqueue('updatePost', { path: { postId }, body: { mediaIds: { remove: [photo.id] } } });
    await ann.waitUntilSent();

    expect(await listPosts(ann)).toMatchObject([{ media: [] }]);
  });
});

describe('the feed', () => {
  it('hides a post that was deleted offline, across a restart', async () => {
    const { ann, feedRequest, publishPost } = await createFamily();
    const post = await publishPost(ann);
    const readFeed = ann.open('listPosts', feedRequest, { isPaged: true });
    await waitFor(async () => expect(await ann.services.cacheStorage.getItem('queryCache')).toContain(post.id));
    ann.goOffline();

    ann.enqueue('deletePost', { path: { postId: post.id } });
    await ann.restart();

    expect(readFeed().items).toEqual([]);
  });

  it('has a post that was sent just before the app was killed, after a restart offline', async () => {
    const { ann, feedRequest, queuePost } = await createFamily();
    const readFeed = ann.open('listPosts', feedRequest, { isPaged: true });
    await waitFor(async () => expect(await ann.services.cacheStorage.getItem('queryCache')).toContain('listPosts'), {
      interval: 5,
    });
    queuePost('Just sent');
    await ann.waitUntilSent();
    ann.goOffline();

    await ann.restart();

    expect(listTexts(readFeed())).toEqual(['Just sent']);
  });

  it('makes one request for another member’s like', async () => {
    const { ann, ben, feedRequest, publishPost } = await createFamily();
    const post = await publishPost(ben);
    const readFeed = ann.open('listPosts', feedRequest, { isPaged: true });
    await publishPost(ben, 'Later');
    await waitFor(() => expect(listTexts(readFeed())).toEqual(['Later', 'Hello']));
    await new Promise((resolve) => setTimeout(resolve, 500));
    ann.requests.length = 0;

    await ben.api.put(`/api/posts/${post.id}/like`, {});

    await waitFor(() => expect(readFeed().items[1].likerPersonIds).toEqual([ben.personId]));
    expect(ann.requests).toEqual([`GET /api/posts/${post.id}`]);
  });

  it('is fetched again after requests failed while the socket stayed connected', async () => {
    const { ann, ben, feedRequest, publishPost } = await createFamily();
    const readFeed = ann.open('listPosts', feedRequest, { isPaged: true });
    await waitFor(() => expect(readFeed()).toBeDefined());
    ann.network.isOnline = false;
    await publishPost(ben);
    const feed = ann.runtime.queryClient.getQueryCache().find({ queryKey: ['listPosts'], exact: false });
    await waitFor(() => expect(feed.state.status).toBe('error'));

    await ann.goOnline();

    await waitFor(() => expect(listTexts(readFeed())).toEqual(['Hello']), { timeout: 5000 });
  });

  it('drops the posts of a member who blocks the user', async () => {
    const { ann, ben, feedRequest, publishPost } = await createFamily();
    await publishPost(ben);
    const readFeed = ann.open('listPosts', feedRequest, { isPaged: true });
    await waitFor(() => expect(listTexts(readFeed())).toEqual(['Hello']));

    await ben.api.put(`/api/blocks/${ann.userId}`, {});

    await waitFor(() => expect(listTexts(readFeed())).toEqual([]));
  });
});

describe('discarding a write whose response was lost', () => {
  it('deletes the post that the server created', async () => {
    const { ann, ben, queuePost, listPosts } = await createFamily();
    ann.network.lostResponseCount = 1;
    queuePost('Regret');
    await waitUntilUnconfirmed(ann);
    ann.goOffline();

    await ann.runtime.writeQueue.discard(ann.listWrites()[0]);
    await reconnect(ann);

    expect(await listPosts(ben)).toEqual([]);
  });

  it('deletes the post although the server no longer has its idempotency key', async () => {
    const { ann, ben, queuePost, listPosts } = await createFamily();
    ann.network.lostResponseCount = 1;
    queuePost('Regret');
    await waitUntilUnconfirmed(ann);
    ann.goOffline();
    // The server treats an expired key as one that it has never seen.
    ann.runtime.writeQueue.store.setState({ writes: [{ ...ann.listWrites()[0], id: 'expired-key' }] });

    await ann.runtime.writeQueue.discard(ann.listWrites()[0]);
    await reconnect(ann);

    expect(await listPosts(ben)).toEqual([]);
  });

  it('deletes the message that the server stored', async () => {
    const { ann, conversationId, listMessages } = await createFamily();
    ann.network.lostResponseCount = 1;
    ann.enqueue('sendMessage', { path: { conversationId }, body: { text: 'Regret' } });
    await waitUntilUnconfirmed(ann);

    await ann.runtime.writeQueue.discard(ann.listWrites()[0]);
    await ann.waitUntilSent();

    expect(await listMessages()).toEqual([]);
  });

  it('resolves to false for an edit that the server applied', async () => {
    const { ann, publishPost } = await createFamily();
    const path = { postId: (await publishPost(ann)).id };
    ann.network.lostResponseCount = 1;
    ann.enqueue('updatePost', { path, body: { text: 'Edited' } });
    await waitUntilUnconfirmed(ann);

    expect(await ann.runtime.writeQueue.discard(ann.listWrites()[0])).toBe(false);
  });
});

describe('messages', () => {
  it('go to another conversation while a video’s upload is stalled', async () => {
    const { ann, ben, conversationId, feedRequest, listMessages } = await createFamily();
    ann.network.stallsUploads = true;
    const video = await ann.importFile('video', VIDEO_BYTES);
    ann.enqueue('sendMessage', { path: { conversationId }, body: { mediaId: video.id } }, [video]);
    ann.enqueue('sendMessage', { path: { conversationId }, body: { text: 'After the video' } });

    const directId = ann.enqueue('startConversation', { ...feedRequest, body: { userId: ben.userId } });
    ann.enqueue('sendMessage', { path: { conversationId: directId }, body: { text: 'Hello' } });

    await waitFor(() => expect(ann.listWrites()).toHaveLength(2));
    expect([await listMessages(directId), await listMessages()]).toMatchObject([[{ text: 'Hello' }], []]);
  });

  it('written offline reach a conversation that the other member had already started', async () => {
    const { ann, ben, feedRequest, listMessages } = await createFamily();
    const { data: conversation } = await ben.api.post(`${ben.familyPath}/conversations`, { userId: ann.userId });
    ann.goOffline();
    const conversationId = ann.enqueue('startConversation', { ...feedRequest, body: { userId: ben.userId } });
    ann.enqueue('sendMessage', { path: { conversationId }, body: { text: 'Hello' } });

    await reconnect(ann);

    expect(await listMessages(conversation.id)).toMatchObject([{ text: 'Hello' }]);
  });

  it('that were read and answered offline leave unreadCount 0', async () => {
    const { ann, ben, conversationId, sendMessage } = await createFamily();
    const { id: messageId } = await sendMessage(ben, 'Hello');
    ann.goOffline();
    ann.enqueue('markConversationRead', { path: { conversationId }, body: { messageId } });
    ann.enqueue('sendMessage', { path: { conversationId }, body: { text: 'Hello back' } });

    await reconnect(ann);

    expect((await ann.api.get(`/api/conversations/${conversationId}`)).data.unreadCount).toBe(0);
  });

  it('that were missed offline are cached with the next one that arrives, in a thread never opened', async () => {
    const { ann, ben, conversationId, sendMessage } = await createFamily();
    const readThread = () => listTexts(ann.read('listMessages', createThreadRequest(conversationId)));
    await sendMessage(ben, 'One');
    await waitFor(() => expect(readThread()).toEqual(['One']));
    ann.goOffline();
    await sendMessage(ben, 'Two');
    await ann.goOnline();

    await sendMessage(ben, 'Three');

    await waitFor(() => expect(readThread()).toEqual(['Three', 'Two', 'One']));
  });
});

describe('the drafts of a conversation that was started offline and already existed', () => {
  async function startExistingConversation() {
    const { ann, ben, feedRequest } = await createFamily();
    const { data: conversation } = await ben.api.post(`${ben.familyPath}/conversations`, { userId: ann.userId });
    ann.goOffline();
    const localId = ann.enqueue('startConversation', { ...feedRequest, body: { userId: ben.userId } });
    return { ann, localId, serverId: conversation.id, getKey: (name, id) => `${ann.userId}:${name}:${id}` };
  }

  it('move to the server’s id while no screen is open', async () => {
    const { ann, localId, serverId, getKey } = await startExistingConversation();
    const createDrafts = (id) => ({
      [getKey('message', id)]: { text: 'Hello', media: [] },
      [getKey('voiceNote', id)]: { recording: { id: 'recording' } },
    });
    ann.runtime.drafts.setState({ drafts: createDrafts(localId) });

    await reconnect(ann);

    expect(ann.runtime.drafts.getState().drafts).toEqual(createDrafts(serverId));
  });

  it('are merged with the drafts that it already has', async () => {
    const { ann, localId, serverId, getKey } = await startExistingConversation();
    ann.runtime.drafts.setState({
      drafts: {
        [getKey('message', serverId)]: { text: 'Earlier', media: [] },
        [getKey('voiceNote', serverId)]: { recording: { id: 'earlier' } },
        [getKey('message', localId)]: { text: 'Later', media: [] },
        [getKey('voiceNote', localId)]: { recording: { id: 'later' } },
      },
    });

    await reconnect(ann);

    expect(ann.runtime.drafts.getState().drafts).toEqual({
      [getKey('message', serverId)]: { text: 'Earlier\nLater', media: [{ id: 'later' }] },
      [getKey('voiceNote', serverId)]: { recording: { id: 'earlier' } },
    });
  });
});

describe('sendNow', () => {
  it('creates one family when it is called again after a lost response', async () => {
    const { ann } = await createFamily();
    const createFamilyAgain = () => ann.runtime.sendNow('createFamily', { body: { name: 'In-laws' } });
    ann.network.lostResponseCount = 1;
    await createFamilyAgain().catch(() => undefined);

    await createFamilyAgain();

    expect((await ann.api.get('/api/account')).data.memberships).toHaveLength(2);
  });
});

describe('signOut while offline', () => {
  it('revokes the session once the server answers', async () => {
    const { ann } = await createFamily();
    ann.goOffline();
    await ann.runtime.signOut();

    ann.network.isOnline = true;
    ann.runtime.api.reachability.check();

    const request = { headers: { authorization: `Bearer ${ann.token}` }, validateStatus: null };
    await waitFor(async () => expect((await axios.get(`${SERVER_URL}/api/account`, request)).status).toBe(401));
  });
});

describe('a removal from the family', () => {
  it('erases its cached content and drafts from the phone', async () => {
    const { ann, ben, feedRequest, publishPost } = await createFamily();
    const benPhone = await startPhone(ben);
    phones.push(benPhone);
    await publishPost(ann, 'Family news');
    benPhone.open('listPosts', feedRequest, { isPaged: true });
    const draftKey = `${ben.userId}:comment:post`;
    benPhone.runtime.drafts.setState({
      drafts: { [draftKey]: 'Family news' },
      familyIds: { [draftKey]: ben.familyId },
    });
    const { cacheStorage, documentStorage } = benPhone.services;
    const readStorage = async () =>
      `${await cacheStorage.getItem('queryCache')} ${await documentStorage.getItem('drafts')}`;
    await waitFor(async () => expect((await readStorage()).match(/Family news/g)).toHaveLength(2));

    await ann.api.delete(`${ann.familyPath}/members/${ben.userId}`);

    await waitFor(async () => expect(await readStorage()).not.toContain('Family news'));
  });
});
