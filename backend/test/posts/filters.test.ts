import { describe, expect, it } from 'vitest';
import { createTestApp, createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';
import { listFeedTexts, publishPost } from './support.js';

describe('feed filters', () => {
  it('lists the posts that have media under photos', async () => {
    const { app, ann } = await createTestFamily();
    await publishPost(ann, { text: 'Photo', mediaIds: [await uploadPhoto(app, ann)] });
    await publishPost(ann, { text: 'Words' });

    expect(await listFeedTexts(ann, '?filter=photos')).toEqual(['Photo']);
  });

  it('lists memory posts under memories', async () => {
    const { ann } = await createTestFamily();
    await publishPost(ann, { text: 'Then', isMemory: true });
    await publishPost(ann, { text: 'Now' });

    expect(await listFeedTexts(ann, '?filter=memories')).toEqual(['Then']);
  });

  it('lists one person’s posts', async () => {
    const { ann, ben } = await createTestFamily();
    await publishPost(ann, { text: 'By Ann' });
    await publishPost(ben, { text: 'By Ben' });

    expect(await listFeedTexts(ann, `?personId=${ben.personId}`)).toEqual(['By Ben']);
  });

  it('lists nothing for a person of another family', async () => {
    const { ann, outsider } = await createTestFamily();
    await publishPost(outsider);

    expect(await listFeedTexts(ann, `?personId=${outsider.personId}`)).toEqual([]);
  });

  it('finds this day of earlier years in the reader’s time zone', async () => {
    const app = await createTestApp({ now: '2025-05-31T11:00:00.000Z' });
    const ann = await app.addMember('Ann', { timeZone: 'Pacific/Auckland' });
    for (const instant of ['2025-05-31T11:59Z', '2025-05-31T12:00Z', '2026-06-01T11:00Z', '2027-06-01T00:00Z']) {
      await app.setTime(instant);
      await publishPost(ann, { text: instant });
    }

    expect(await listFeedTexts(ann, '/on-this-day')).toEqual(['2026-06-01T11:00Z', '2025-05-31T12:00Z']);
  });

  it('distributes the ten posts of this day among the earlier years', async () => {
    const { app, ann } = await createTestFamily();
    for (const [year, postCount] of Object.entries({ 2027: 1, 2028: 8, 2029: 8 })) {
      await app.setTime(`${year}-06-01T12:00:00.000Z`);
      for (let count = 0; count < postCount; count++) await publishPost(ann, { text: year });
    }

    await app.setTime('2030-06-01T12:00:00.000Z');

    const expected = [...Array(4).fill('2029'), ...Array(5).fill('2028'), '2027'];
    expect(await listFeedTexts(ann, '/on-this-day')).toEqual(expected);
  });

  it('leaves a hidden post out of this day', async () => {
    const { app, ann, ben } = await createTestFamily();
    await publishPost(ann, { audience: 'selected' });

    await app.setTime('2028-06-01T12:00:00.000Z');

    expect([await listFeedTexts(ann, '/on-this-day'), await listFeedTexts(ben, '/on-this-day')]).toEqual([
      ['Hello'],
      [],
    ]);
  });
});
