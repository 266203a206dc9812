import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/services/accounts/sessions.js';
import { decryptStream, encryptStream } from '../../src/services/media/encryption.js';
import { AFTER_PREMIUM_END, createPremiumFamily } from '../premium/support.js';
import { confirmIdentityByCode } from '../support/mail.js';
import { createPhotoBytes, uploadBytes } from '../support/uploads.js';

const SECRET = 'The spare key is under the third flowerpot.';
const AFTER_UNLOCK = '2027-06-01T12:11:00.000Z';

async function createVault(bytes = Buffer.from(SECRET)) {
  const family = await createPremiumFamily();
  const { app, ann } = family;
  const { mediaId } = await uploadBytes(app, ann, 'document', bytes);
  const { body: item } = await ann.post('/api/vault-items', { title: 'Żona’s will', extension: 'txt', mediaId });
  await confirmIdentityByCode(app, ann);
  return { ...family, mediaId, itemPath: `/api/vault-items/${item.id}` };
}

function readAllFiles(directory) {
  const files = readdirSync(directory, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  return files.map((file) => readFileSync(join(file.parentPath, file.name)));
}

describe('the vault', () => {
  it('returns the decrypted file to its owner', async () => {
    const { ann, itemPath } = await createVault();

    const { body } = await ann.get(`${itemPath}/file`);

    expect(body).toBe(SECRET);
  });

  it('serves a file as an attachment with Cache-Control no-store', async () => {
    const { ann, itemPath } = await createVault();

    const { headers } = await ann.get(`${itemPath}/file`);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-disposition': expect.stringMatching(/^attachment/),
    });
  });

  it('stores no plaintext of a file in the data directory or the database', async () => {
    const { app } = await createVault();

    const storedFiles = [...readAllFiles(app.dataDirectory), app.database.connection.serialize()];

    expect(storedFiles.filter((bytes) => bytes.includes('flowerpot'))).toEqual([]);
    expect(storedFiles.filter((bytes) => bytes.includes('age-encryption.org/v1'))).toHaveLength(1);
  });

  it('stores a photo as one encrypted file, without a thumbnail', async () => {
    const photo = await createPhotoBytes();
    const { app, ann, itemPath } = await createVault(photo);

    expect(readAllFiles(app.dataDirectory)).toHaveLength(1);
    expect((await ann.get(`${itemPath}/file`)).bytes).toEqual(photo);
  });

  it('hides an item from another member', async () => {
    const { app, ben, itemPath } = await createVault();
    await confirmIdentityByCode(app, ben);

    expect((await ben.get(`${itemPath}/file`)).status).toBe(404);
  });

  it('does not serve a file through a signed media URL', async () => {
    const { app, mediaId } = await createVault();

    expect((await fetch(app.context.mediaSigner.createUrl(mediaId, 'full'))).status).toBe(404);
  });

  it('locks ten minutes after the identity was confirmed', async () => {
    const { app, ann } = await createVault();

    await app.setTime(AFTER_UNLOCK);

    expect((await ann.get('/api/vault-items')).body.code).toBe('IDENTITY_CONFIRMATION_REQUIRED');
  });

  it('unlocks with the session’s device key', async () => {
    const { app, ann } = await createVault();
    const { body: key } = await ann.post('/api/vault/device-key');
    await app.setTime(AFTER_UNLOCK);

    await ann.post('/api/vault/unlock', key);

    expect((await ann.get('/api/vault-items')).body.items).toHaveLength(1);
  });

  it('refuses the device key of another session', async () => {
    const { app, ann } = await createVault();
    const { body: key } = await ann.post('/api/vault/device-key');

    const otherPhone = app.createClient(createSession(app.context, ann.userId, 'Other phone'));

    expect((await otherPhone.post('/api/vault/unlock', key)).status).toBe(403);
  });

  it('stays readable after premium lapses', async () => {
    const { app, ann, itemPath } = await createVault();
    await app.setTime(AFTER_PREMIUM_END);
    await confirmIdentityByCode(app, ann);

    expect((await ann.get(`${itemPath}/file`)).body).toBe(SECRET);
  });

  it('refuses an upload without premium', async () => {
    const { app, ben } = await createPremiumFamily();

    const { response } = await uploadBytes(app, ben, 'document', Buffer.from(SECRET));

    expect((await response.json()).code).toBe('PREMIUM_REQUIRED');
  });

  it('keeps the extension when an item is renamed', async () => {
    const { ann, itemPath } = await createVault();

    expect((await ann.patch(itemPath, { title: 'Will' })).body.fileName).toBe('Will.txt');
  });

  it('removes a deleted item’s file', async () => {
    const { app, ann, itemPath } = await createVault();

    await ann.delete(itemPath);
    await app.setTime(AFTER_UNLOCK);

    expect(readAllFiles(app.dataDirectory)).toEqual([]);
  });
});

describe('per-user encryption', () => {
  const encryptBytes = async (context, userId, bytes) =>
    buffer(await encryptStream(context, userId, Readable.from([bytes], { objectMode: false })));
  const decryptBytes = async (context, userId, bytes) =>
    buffer(await decryptStream(context, userId, Readable.from([bytes], { objectMode: false })));

  it('returns the same bytes for sizes around the chunk boundaries', async () => {
    const { app, ann } = await createPremiumFamily();

    await fc.assert(
      fc.asyncProperty(fc.nat(3), fc.integer({ min: -2, max: 2 }), async (chunkCount, offset) => {
        const bytes = randomBytes(Math.max(0, chunkCount * 65_536 + offset));
        const result = await decryptBytes(app.context, ann.userId, await encryptBytes(app.context, ann.userId, bytes));
        expect(result.equals(bytes)).toBe(true);
      }),
      { numRuns: 20 },
    );
  });

  it('does not decrypt with another user’s key', async () => {
    const { app, ann, ben } = await createPremiumFamily();
    await encryptBytes(app.context, ben.userId, Buffer.from('Ben’s'));

    const ciphertext = await encryptBytes(app.context, ann.userId, Buffer.from(SECRET));

    await expect(decryptBytes(app.context, ben.userId, ciphertext)).rejects.toThrow('no identity matched');
  });

  it('names the master key when it has changed', async () => {
    const { app, ann } = await createPremiumFamily();
    const ciphertext = await encryptBytes(app.context, ann.userId, Buffer.from(SECRET));

    app.config.masterKey = 'another-master-key-of-sufficient-length';

    await expect(decryptBytes(app.context, ann.userId, ciphertext)).rejects.toThrow('MASTER_KEY');
  });
});
