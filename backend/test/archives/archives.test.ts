import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { splitIntoParts } from '../../src/services/archives/parts.js';
import { downloadArchive, readArchiveTexts } from '../support/archives.js';
import { createDemoApp } from '../support/demoApp.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { confirmIdentityByCode, findLastMail } from '../support/mail.js';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';

async function requestArchive() {
  const family = await createTestFamily();
  const { body } = await family.ann.post('/api/archive');
  const archiveId = body.archive.id;
  return {
    ...family,
    partUrl: `/api/archives/${archiveId}/parts/1`,
    partPath: family.app.mediaStorage.getPath(archiveId, 'part-1'),
  };
}

describe('the archive', () => {
  it('passes unzip -t with content of every kind', async () => {
    const { app, emma } = await createDemoApp();
    const path = join(createTemporaryDirectory(), 'archive.zip');

    writeFileSync(path, await downloadArchive(app, emma));

    expect(execFileSync('unzip', ['-t', path], { encoding: 'utf8' })).toMatch(/testing: vault\/.*No errors detected/s);
  });

  it('holds each photo as it is stored', async () => {
    const { app, ann, familyPath } = await createTestFamily();
    const mediaId = await uploadPhoto(app, ann);
    await ann.post(`${familyPath}/posts`, { text: '', audience: 'all', mediaIds: [mediaId] });

    const zip = await JSZip.loadAsync(await downloadArchive(app, ann));

    expect(await zip.file(`media/${mediaId}.jpg`).async('nodebuffer')).toEqual(
      readFileSync(app.mediaStorage.getPath(mediaId, 'full')),
    );
  });

  it('holds the user’s own posts and nobody else’s', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    await ann.post(`${familyPath}/posts`, { text: 'Mine 🌳', audience: 'all' });
    await ben.post(`${familyPath}/posts`, { text: 'Theirs', audience: 'all' });

    const files = await readArchiveTexts(app, ann);

    expect(JSON.parse(files['data/posts.json'])).toMatchObject([{ text: 'Mine 🌳' }]);
  });

  it('shows a user’s markup as text on its page', async () => {
    const { app, ann, familyPath } = await createTestFamily();
    await ann.post(`${familyPath}/posts`, { text: '<script>alert(1)</script>', audience: 'all' });

    expect((await readArchiveTexts(app, ann))['index.html']).toContain('&lt;script&gt;alert(1)');
  });

  it('creates a notification with the target type "archive"', async () => {
    const { ann } = await requestArchive();

    expect((await ann.get('/api/notifications')).body.items[0].target.type).toBe('archive');
  });

  it('sends a mail when it is ready', async () => {
    const { app, ann } = await requestArchive();

    expect(findLastMail(app, ann.email).subject).toBe('Your Linden archive is ready');
  });

  it('is stored encrypted', async () => {
    const { partPath } = await requestArchive();

    expect(readFileSync(partPath).includes('index.html')).toBe(false);
  });

  it('needs a confirmed identity to download', async () => {
    const { ann, partUrl } = await requestArchive();

    expect((await ann.get(partUrl)).body.code).toBe('IDENTITY_CONFIRMATION_REQUIRED');
  });

  it('answers 404 to another member', async () => {
    const { app, ben, partUrl } = await requestArchive();
    await confirmIdentityByCode(app, ben);

    expect((await ben.get(partUrl)).status).toBe(404);
  });

  it('is deleted from disk after 7 days', async () => {
    const { app, partPath } = await requestArchive();

    await app.setTime('2027-06-08T12:00:00Z');

    expect(existsSync(partPath)).toBe(false);
  });

  it('splits any files into parts within the size limit, losing none', () => {
    fc.assert(
      fc.property(fc.array(fc.record({ bytes: fc.nat(100) })), (files) => {
        const parts = splitIntoParts(files, 100);

        expect(parts.flat()).toEqual(files);
        expect(Math.max(...parts.map((part) => part.reduce((sum, file) => sum + file.bytes, 0)))).toBeLessThanOrEqual(
          100,
        );
      }),
    );
  });
});
