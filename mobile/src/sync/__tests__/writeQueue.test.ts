import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { PHOTO_BYTES, VIDEO_BYTES } from '../../../test/mediaFiles';
import { createMember, SERVER_URL } from '../../../test/renderApp';
import { ApiError } from '../../api/errors';
import { LIMITS } from '../../api/limits.generated';
import { createRuntime } from '../../runtime';

const MEBIBYTE = 1024 * 1024;
// Decoders ignore bytes after the end of a PNG.
const LARGE_PHOTO_BYTES = Buffer.concat([PHOTO_BYTES, Buffer.alloc(5 * MEBIBYTE - PHOTO_BYTES.length)]);

/** The app without its screens. Starting again on the same services is a restart. */
async function startApp(services, member?) {
  const runtime = createRuntime(services, SERVER_URL);
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  await runtime.restore();
  if (member) await runtime.signIn(member.token);
  const requests = [];
  runtime.api.http.interceptors.response.use((response) => {
    requests.push(response.config);
    return response;
  });
  return { ...runtime, requests, listWrites: () => runtime.writeQueue.store.getState().writes };
}

async function createAuthor() {
  const services = createFakeServices();
  const ann = await createMember('Ann');
  const app = await startApp(services, ann);
  return {
    services,
    ann,
    app,
    importFile: async (kind, bytes) => ({ ...(await services.files.importFile(services.files.add(bytes))), kind }),
    enqueuePost: (text, files = []) =>
      app.writeQueue.enqueue({
        operationId: 'createPost',
        request: {
          path: { familyId: ann.familyId },
          body: { text, audience: 'all', mediaIds: files.map(({ id }) => id) },
        },
        files,
        summary: text,
      }),
  };
}

async function listPosts(member) {
  return (await member.api.get(`${member.familyPath}/posts`)).data.items;
}

function waitUntilSettled(app) {
  return waitFor(() => expect(app.listWrites().filter((write) => !write.errorCode)).toEqual([]));
}

/** The server handles the first matching request, and the app gets no answer. */
function loseResponse(app, isLost, error = new ApiError('NETWORK_ERROR', 'The response was lost.')) {
  const interceptorId = app.api.http.interceptors.response.use((response) => {
    if (!isLost(response.config)) return response;
    app.api.http.interceptors.response.eject(interceptorId);
    throw error;
  });
}

/** Resolves when a matching request has been answered. The app then never continues. */
function killAfter(app, isLast) {
  return new Promise((resolve) => {
    app.api.http.interceptors.response.use((response) =>
      isLast(response.config) ? new Promise(() => resolve()) : response,
    );
  });
}

const listChunkOffsets = (app) =>
  app.requests
    .filter(({ method }) => method === 'patch')
    .map(({ headers }) => Number(headers['Upload-Offset']) / MEBIBYTE);

afterEach(() => onlineManager.setOnline(true));

describe('a queued post', () => {
  it('resumes from 60% after the app is killed, and is posted once', async () => {
    const { services, ann, app, importFile, enqueuePost } = await createAuthor();
    const kill = killAfter(app, ({ headers }) => Number(headers['Upload-Offset']) === 2 * MEBIBYTE);
    enqueuePost('Beach', [await importFile('photo', LARGE_PHOTO_BYTES)]);
    await kill;

    const restartedApp = await startApp(services);
    restartedApp.writeQueue.flush();
    await waitUntilSettled(restartedApp);

    expect(listChunkOffsets(restartedApp)).toEqual([3, 4]);
    expect(await listPosts(ann)).toMatchObject([{ text: 'Beach', media: [{ kind: 'photo' }] }]);
  });

  it('is posted once when the response to its creation is lost', async () => {
    const { ann, app, enqueuePost } = await createAuthor();
    loseResponse(app, ({ url }) => url.endsWith('/posts'));

    enqueuePost('Once');
    await waitUntilSettled(app);

    expect([app.requests.length, (await listPosts(ann)).length]).toEqual([2, 1]);
  });

  it('is not marked as refused when a proxy answers 408 in place of the server', async () => {
    const { app, enqueuePost } = await createAuthor();
    loseResponse(app, ({ url }) => url.endsWith('/posts'), new ApiError('UNEXPECTED', 'Request Timeout', 408));

    enqueuePost('Once');
    await waitUntilSettled(app);

    expect(app.listWrites()).toEqual([]);
  });

  it('sends no bytes twice when the response to the last chunk is lost', async () => {
    const { ann, app, importFile, enqueuePost } = await createAuthor();
    loseResponse(app, ({ method }) => method === 'patch');

    enqueuePost('Leaf', [await importFile('photo', PHOTO_BYTES)]);
    await waitUntilSettled(app);

    expect([listChunkOffsets(app), (await listPosts(ann)).length]).toEqual([[0], 1]);
  });

  it.each([false, true])(
    'uploads its photo again when the earlier upload expired (complete: %s)',
    async (isComplete) => {
      const { ann, app, importFile, enqueuePost } = await createAuthor();
      const photo = await importFile('photo', PHOTO_BYTES);
      onlineManager.setOnline(false);
      enqueuePost('Leaf', [photo]);
      const uploads = { [photo.id]: { mediaId: 'expired', isComplete } };
      app.writeQueue.store.setState({ writes: [{ ...app.listWrites()[0], uploads }] });

      onlineManager.setOnline(true);
      app.writeQueue.flush();
      await waitUntilSettled(app);

      expect(await listPosts(ann)).toMatchObject([{ media: [{ kind: 'photo' }] }]);
    },
  );

  it('is refused past the size limit without blocking the next one', async () => {
    const { ann, app, importFile, enqueuePost } = await createAuthor();

    enqueuePost('Long film', [{ ...(await importFile('video', VIDEO_BYTES)), bytes: LIMITS.uploadBytes + MEBIBYTE }]);
    enqueuePost('Leaf', [await importFile('photo', PHOTO_BYTES)]);
    await waitUntilSettled(app);

    expect(app.listWrites()).toMatchObject([{ summary: 'Long film', errorCode: 'FILE_TOO_LARGE' }]);
    expect(await listPosts(ann)).toMatchObject([{ text: 'Leaf' }]);
  });

  it('carries its video’s poster', async () => {
    const { ann, app, importFile, enqueuePost } = await createAuthor();

    enqueuePost('Film', [
      { ...(await importFile('video', VIDEO_BYTES)), poster: await importFile('photo', PHOTO_BYTES) },
    ]);
    await waitUntilSettled(app);

    expect(await listPosts(ann)).toMatchObject([{ media: [{ kind: 'video', thumbnailUrl: expect.any(String) }] }]);
  });

  it('waits for its own account when another signs in', async () => {
    const { ann, app, enqueuePost } = await createAuthor();
    const ben = await createMember('Ben', { familyId: ann.familyId });
    onlineManager.setOnline(false);
    enqueuePost('From Ann');
    await app.signOut();

    onlineManager.setOnline(true);
    await app.signIn(ben.token);
    app.writeQueue.flush();
    const postsAsBen = await listPosts(ben);
    await app.signIn(ann.token);
    app.writeQueue.flush();
    await waitUntilSettled(app);

    expect([postsAsBen, await listPosts(ann)]).toMatchObject([[], [{ authorId: ann.userId }]]);
  });
});

describe('a submission whose form has closed', () => {
  it('stays in the queue with the reason of its refusal', async () => {
    const { ann, app, importFile } = await createAuthor();
    const file = await importFile('photo', Buffer.from('Not a photo'));
    const request = { path: { familyId: ann.familyId }, body: { text: 'Hello', audience: 'all', mediaIds: [file.id] } };

    const { status } = await app.writeQueue.submit(
      { operationId: 'createPost', request, files: [file], summary: 'Hello' },
      () => true,
    );

    expect(status).toBe('refused');
    expect(app.listWrites()).toMatchObject([{ summary: 'Hello', errorCode: 'UNSUPPORTED_MEDIA' }]);
  });
});
