import { describe, expect, it } from 'vitest';
import { getTimestamp, HOUR_MS } from '../../src/clock.js';
import { getStoredBytes } from '../../src/db/repositories/storage.js';
import { GIGABYTE, LIMITS } from '../../src/limits.js';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';

async function requestUpload(app, member, bytes) {
  return fetch(`${await app.listen()}/api/uploads`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.token}`,
      'tus-resumable': '1.0.0',
      'upload-length': String(bytes),
      'upload-metadata': `kind ${btoa('video')}`,
    },
  });
}

const createUpload = async (app, member, bytes) => (await requestUpload(app, member, bytes)).status;

async function sendByte(app, member, location, offset) {
  const response = await fetch(new URL(location, await app.listen()), {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${member.token}`,
      'tus-resumable': '1.0.0',
      'upload-offset': String(offset),
      'content-type': 'application/offset+octet-stream',
    },
    body: Buffer.alloc(1),
  });
  return response.status;
}

async function createUploads(app, member, count, bytes) {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push(await createUpload(app, member, bytes));
  return statuses;
}

/** Uploads a photo that counts as `gigabytes`. */
async function uploadLargePhoto(app, member, gigabytes) {
  const id = await uploadPhoto(app, member);
  app.database.run('UPDATE media SET bytes = :bytes WHERE id = :id', { id, bytes: gigabytes * GIGABYTE });
  return id;
}

async function sharePhoto(app, member, gigabytes) {
  const mediaIds = [await uploadLargePhoto(app, member, gigabytes)];
  return member.post(`${member.familyPath}/posts`, { text: '', audience: 'all', mediaIds });
}

describe('unfinished uploads', () => {
  it('are limited in bytes', async () => {
    const { app, ann } = await createTestFamily();

    expect(await createUploads(app, ann, 4, LIMITS.uploadBytes)).toEqual([201, 201, 201, 429]);
  });

  it('are limited in number', async () => {
    const { app, ann } = await createTestFamily();

    const statuses = await createUploads(app, ann, LIMITS.unfinishedUploadCount + 1, 10);

    expect(statuses.slice(-2)).toEqual([201, 429]);
  });

  it('make room for a new upload after an hour', async () => {
    const { app, ann } = await createTestFamily();
    await createUploads(app, ann, 3, LIMITS.uploadBytes);

    await app.setTime(getTimestamp(app.clock, HOUR_MS + 1));

    expect(await createUpload(app, ann, LIMITS.uploadBytes)).toBe(201);
  });

  it('are kept past an hour while they receive bytes', async () => {
    const { app, ann } = await createTestFamily();
    const location = (await requestUpload(app, ann, LIMITS.uploadBytes)).headers.get('location');
    await createUploads(app, ann, 2, LIMITS.uploadBytes);
    await app.setTime(getTimestamp(app.clock, HOUR_MS + 1));
    await sendByte(app, ann, location, 0);

    await createUpload(app, ann, LIMITS.uploadBytes);

    expect(await sendByte(app, ann, location, 1)).toBe(204);
  });
});

describe('finished uploads that are not attached', () => {
  it('are limited in bytes', async () => {
    const { app, ann } = await createTestFamily();
    await uploadLargePhoto(app, ann, 6);

    expect(await createUpload(app, ann, 10)).toBe(413);
  });
});

describe('the family storage limit', () => {
  it('refuses a post that does not fit, and stores none of it', async () => {
    const { app, ann, ben } = await createTestFamily();
    await sharePhoto(app, ann, 99);

    const { status, body } = await sharePhoto(app, ben, 2);

    expect([status, body.code]).toEqual([413, 'FAMILY_STORAGE_FULL']);
    expect((await ann.get(`${ann.familyPath}/posts`)).body.items).toHaveLength(1);
  });

  it('does not apply to another family', async () => {
    const { app, ann, outsider } = await createTestFamily();
    await sharePhoto(app, ann, 99);

    expect((await sharePhoto(app, outsider, 2)).status).toBe(200);
  });

  it('gets the space of a deleted post back', async () => {
    const { app, ann, familyId } = await createTestFamily();
    const { body: post } = await sharePhoto(app, ann, 99);
    expect(getStoredBytes(app.database, familyId)).toBe(99 * GIGABYTE);

    await ann.delete(`/api/posts/${post.id}`);

    expect(getStoredBytes(app.database, familyId)).toBe(0);
  });

  it('is shown with the use in whole gigabytes', async () => {
    const { app, ann, ben } = await createTestFamily();
    await sharePhoto(app, ann, 2.5);

    expect((await ben.get(`${ben.familyPath}/storage`)).body).toEqual({ usedGigabytes: 2, limitGigabytes: 100 });
  });
});

describe('tus OPTIONS', () => {
  it('names the version, the extensions and the maximum size, without a session', async () => {
    const { app } = await createTestFamily();

    const { status, headers } = await fetch(`${await app.listen()}/api/uploads`, { method: 'OPTIONS' });

    expect(status).toBe(204);
    expect(Object.fromEntries(headers)).toMatchObject({
      'tus-version': '1.0.0',
      'tus-extension': 'creation,creation-with-upload',
      'tus-max-size': String(LIMITS.uploadBytes),
    });
  });
});
