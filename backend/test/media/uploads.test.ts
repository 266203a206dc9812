import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { updatePremiumUntil } from '../../src/db/repositories/users.js';
import { LIMITS } from '../../src/limits.js';
import { removeProcessedUploads } from '../../src/services/media/cleanup.js';
import { readVaultFile } from '../../src/services/media/encryptedFiles.js';
import { GEOTAGGED_VIDEO } from '../support/recordings.js';
import { createPhotoBytes, uploadPhoto } from '../support/uploads.js';
import { createGeotaggedPhoto, createUploader, listStoredPaths } from './support.js';

const NEXT_WEEK = '2027-06-09T12:00:00.000Z';

function createTusClient(app, member) {
  const sendTusRequest = (method, path, headers, body?) =>
    fetch(`${app.config.publicUrl}/api/uploads${path}`, {
      method,
      headers: { authorization: `Bearer ${member.token}`, 'tus-resumable': '1.0.0', ...headers },
      body,
    });
  const createUpload = (length, metadata = `kind ${btoa('photo')}`) =>
    sendTusRequest('POST', '', { 'upload-length': String(length), 'upload-metadata': metadata });
  return {
    createUpload,
    createId: async (length, metadata?) =>
      (await createUpload(length, metadata)).headers.get('location').split('/').at(-1),
    head: (id) => sendTusRequest('HEAD', `/${id}`),
    append: (id, offset, bytes) =>
      sendTusRequest(
        'PATCH',
        `/${id}`,
        { 'upload-offset': String(offset), 'content-type': 'application/offset+octet-stream' },
        bytes,
      ),
  };
}

async function startPhotoUpload() {
  const { app, ann } = await createUploader();
  const tus = createTusClient(app, ann);
  const photo = await createPhotoBytes();
  return { app, ann, tus, photo, mediaId: await tus.createId(photo.length) };
}

describe('resumable uploads', () => {
  it('resumes from the reported offset', async () => {
    const { ann, tus, photo, mediaId } = await startPhotoUpload();
    await tus.append(mediaId, 0, photo.subarray(0, 100));

    const offset = Number((await tus.head(mediaId)).headers.get('upload-offset'));
    await tus.append(mediaId, offset, photo.subarray(offset));

    expect([offset, (await ann.get(`/api/media/${mediaId}`)).body.width]).toEqual([100, 64]);
  });

  it('reports the full length after the last response was lost', async () => {
    const { tus, photo, mediaId } = await startPhotoUpload();
    await tus.append(mediaId, 0, photo);

    const response = await tus.head(mediaId);

    expect(response.headers.get('upload-offset')).toBe(String(photo.length));
  });

  it('answers a repeated last chunk with 409', async () => {
    const { tus, photo, mediaId } = await startPhotoUpload();
    await tus.append(mediaId, 0, photo);

    const response = await tus.append(mediaId, 0, photo);

    expect(response.status).toBe(409);
  });

  it('processes a file that was complete when the server was killed', async () => {
    const { app, ann, tus, photo, mediaId } = await startPhotoUpload();
    writeFileSync(join(app.mediaStorage.uploadDirectory, mediaId), photo);

    await Promise.all([tus.head(mediaId), tus.head(mediaId)]);

    expect((await ann.get(`/api/media/${mediaId}`)).body.width).toBe(64);
  });

  it('removes the received file that a crash left after processing', async () => {
    const { app, tus, photo, mediaId } = await startPhotoUpload();
    await tus.append(mediaId, 0, photo);
    const uploadPath = join(app.mediaStorage.uploadDirectory, mediaId);
    writeFileSync(uploadPath, photo);

    await removeProcessedUploads(app.context);

    expect(listStoredPaths(app)).not.toContain(uploadPath);
  });

  it('answers 404 for an upload that expired', async () => {
    const { app, tus, mediaId } = await startPhotoUpload();

    await app.setTime(NEXT_WEEK);

    expect((await tus.head(mediaId)).status).toBe(404);
  });

  it('hides an upload from another member', async () => {
    const { app, ann, photo, mediaId } = await startPhotoUpload();
    const ben = await app.addMember('Ben', { familyId: ann.familyId });

    const response = await createTusClient(app, ben).append(mediaId, 0, photo);

    expect(response.status).toBe(404);
  });

  it('refuses a length past the limit before any bytes are sent', async () => {
    const { tus } = await startPhotoUpload();

    const response = await tus.createUpload(LIMITS.uploadBytes + 1);

    expect(await response.json()).toEqual({
      code: 'FILE_TOO_LARGE',
      message: expect.stringContaining(`${LIMITS.uploadBytes}`),
    });
  });

  it('refuses an empty file', async () => {
    const { tus } = await startPhotoUpload();

    const response = await tus.createUpload(0);

    expect(response.status).toBe(415);
  });

  it('serves the poster as the thumbnail of a video', async () => {
    const { app, ann, tus } = await startPhotoUpload();
    const metadata = `kind ${btoa('video')},posterId ${btoa(await uploadPhoto(app, ann))}`;
    const videoId = await tus.createId(GEOTAGGED_VIDEO.length, metadata);

    await tus.append(videoId, 0, GEOTAGGED_VIDEO);

    const { thumbnailUrl } = (await ann.get(`/api/media/${videoId}`)).body;
    expect((await fetch(thumbnailUrl)).headers.get('content-type')).toBe('image/jpeg');
  });

  it('rejects a posterId of another member', async () => {
    const { app, ann, tus } = await startPhotoUpload();
    const ben = await app.addMember('Ben', { familyId: ann.familyId });
    const metadata = `kind ${btoa('video')},posterId ${btoa(await uploadPhoto(app, ben))}`;
    const videoId = await tus.createId(GEOTAGGED_VIDEO.length, metadata);

    await tus.append(videoId, 0, GEOTAGGED_VIDEO);

    expect((await ann.get(`/api/media/${videoId}`)).body.thumbnailUrl).toBeNull();
  });
});

describe('stored media', () => {
  async function createPhotoPost() {
    const { app, ann } = await createUploader();
    const mediaIds = [await uploadPhoto(app, ann)];
    const { body: post } = await ann.post(`${ann.familyPath}/posts`, { text: '', audience: 'all', mediaIds });
    return { app, ann, post, url: post.media[0].url };
  }

  it('stops serving a URL after two hours', async () => {
    const { app, url } = await createPhotoPost();

    await app.setTime('2027-06-01T14:00:00.000Z');

    expect((await fetch(url)).status).toBe(404);
  });

  it('lists a working URL again after the earlier one has expired', async () => {
    const { app, ann, post } = await createPhotoPost();
    await app.setTime('2027-06-01T14:00:00.000Z');

    const { body } = await ann.get(`/api/posts/${post.id}`);

    expect((await fetch(body.media[0].url)).status).toBe(200);
  });

  it('refuses a URL whose expiry was changed', async () => {
    const { url } = await createPhotoPost();

    const response = await fetch(url.replace('expires=', 'expires=9'));

    expect(response.status).toBe(404);
  });

  it('stops serving the photo of a deleted post at once', async () => {
    const { ann, post, url } = await createPhotoPost();

    await ann.delete(`/api/posts/${post.id}`);

    expect((await fetch(url)).status).toBe(404);
  });

  it('removes the files of a deleted post', async () => {
    const { app, ann, post } = await createPhotoPost();
    await ann.delete(`/api/posts/${post.id}`);

    await app.setTime('2027-06-01T12:15:00.000Z');

    expect(listStoredPaths(app)).toEqual([]);
  });

  it('removes only the files of uploads that were never attached', async () => {
    const { app, ann, post } = await createPhotoPost();
    await uploadPhoto(app, ann);

    await app.setTime(NEXT_WEEK);

    expect(listStoredPaths(app).map((path) => path.includes(post.media[0].id))).toEqual([true, true, true]);
  });

  it('lets only the uploader attach a media id', async () => {
    const { app, ann, post } = await createPhotoPost();
    const ben = await app.addMember('Ben', { familyId: ann.familyId });

    const response = await ben.post(`${ann.familyPath}/posts`, {
      text: '',
      audience: 'all',
      mediaIds: [post.media[0].id],
    });

    expect(response.body.code).toBe('MEDIA_NOT_FOUND');
  });

  it('serves 300 photos with rate limits on', async () => {
    const { app, url } = await createPhotoPost();
    app.config.areRateLimitsEnabled = true;

    const statuses = new Set();
    for (let count = 0; count < 300; count++) statuses.add((await app.anonymous.get(url)).status);

    expect([...statuses]).toEqual([200]);
  });
});

describe('documents', () => {
  async function storeDocument(bytes) {
    const { app, ann, upload } = await createUploader();
    updatePremiumUntil(app.database, { userId: ann.userId, premiumUntil: NEXT_WEEK });
    const media = await upload('document', bytes);
    const plaintext = Buffer.concat(await (await readVaultFile(app.context, ann.userId, media.id)).toArray());
    return { app, media, plaintext };
  }

  it('keeps a geotagged photo byte for byte', async () => {
    const photo = await createGeotaggedPhoto();

    const { plaintext } = await storeDocument(photo);

    expect(plaintext).toEqual(photo);
  });

  it('leaves only the encrypted file', async () => {
    const { app } = await storeDocument(await createGeotaggedPhoto());

    expect(listStoredPaths(app)).toEqual([expect.stringMatching(/encrypted$/)]);
  });

  it('is not served by a signed URL', async () => {
    const { media } = await storeDocument(Buffer.from('Last will'));

    expect((await fetch(media.fullUrl)).status).toBe(404);
  });
});
