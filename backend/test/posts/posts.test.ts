import { describe, expect, it } from 'vitest';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';
import { listFeedTexts } from './support.js';

describe('posts', () => {
  it('shows a selected-audience post to its author and viewers only', async () => {
    const { ann, ben, cleo, familyPath } = await createTestFamily();

    await ann.post(`${familyPath}/posts`, { text: 'Secret', audience: 'selected', viewerIds: [ben.userId] });

    expect(await listFeedTexts(ann)).toEqual(['Secret']);
    expect(await listFeedTexts(ben)).toEqual(['Secret']);
    expect(await listFeedTexts(cleo)).toEqual([]);
  });

  it('pages through equal timestamps in insertion order', async () => {
    const { ann, familyPath } = await createTestFamily();
    for (const text of ['1', '2', '3']) await ann.post(`${familyPath}/posts`, { text, audience: 'all' });

    const firstPage = await ann.get(`${familyPath}/posts?limit=2`);
    const secondPage = await ann.get(`${familyPath}/posts?limit=2&cursor=${firstPage.body.nextCursor}`);

    expect([...firstPage.body.items, ...secondPage.body.items].map((post) => post.text)).toEqual(['3', '2', '1']);
  });

  it('serves an attached photo to a viewer of the post', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const mediaId = await uploadPhoto(app, ann);
    await ann.post(`${familyPath}/posts`, { text: '', audience: 'all', mediaIds: [mediaId] });

    const media = await ben.get(`/api/media/${mediaId}`);
    const download = await fetch(media.body.url);

    expect(download.headers.get('content-type')).toBe('image/jpeg');
  });

  it('rejects 5,001 code points with LIMIT_EXCEEDED', async () => {
    const { ann, familyPath } = await createTestFamily();

    const response = await ann.post(`${familyPath}/posts`, { text: '🌳'.repeat(5001), audience: 'all' });

    expect(response.body.code).toBe('LIMIT_EXCEEDED');
  });

  it('creates one post when a write is repeated with its idempotency key', async () => {
    const { ann, familyPath } = await createTestFamily();
    const headers = { 'idempotency-key': 'key-1' };

    await ann.post(`${familyPath}/posts`, { text: 'Once', audience: 'all' }, headers);
    await ann.post(`${familyPath}/posts`, { text: 'Once', audience: 'all' }, headers);

    expect(await listFeedTexts(ann)).toEqual(['Once']);
  });
});
