import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeNextDigestTime } from '../../src/services/notifications/digests.js';
import { publishPost } from '../posts/support.js';
import { findLastMail } from '../support/mail.js';
import { createTestFamily } from '../support/testApp.js';
import { joinFamily } from './support.js';

const TOKYO_EVENING = '2027-06-02T09:00:00Z';

/** Eve is in Tokyo, in digest mode, and Ann has posted twice. */
async function createDigestFamily() {
  const family = await createTestFamily();
  const eve = await family.app.addMember('Eve', { familyId: family.familyId, timeZone: 'Asia/Tokyo' });
  await eve.patch('/api/notification-settings', { digestMode: true });
  const posts = [];
  for (const text of ['One', 'Two'])
    posts.push((await family.ann.post(`${family.familyPath}/posts`, { text, audience: 'all' })).body);
  return { ...family, eve, posts, listItems: async () => (await eve.get('/api/notifications')).body.items };
}

describe('the daily summary', () => {
  it('defers post notifications until 18:00 in the user’s time zone', async () => {
    const { app, listItems } = await createDigestFamily();

    await app.setTime('2027-06-02T08:59:00Z');

    expect(await listItems()).toEqual([]);
  });

  it('arrives as one notification and one mail', async () => {
    const { app, eve, listItems } = await createDigestFamily();

    await app.setTime(TOKYO_EVENING);

    expect(await listItems()).toMatchObject([{ kind: 'dailySummary', parameters: { postCount: 2, likeCount: 0 } }]);
    expect(findLastMail(app, eve.email).text).toContain('2 new posts');
  });

  it('is not mailed after the group "family" is switched off', async () => {
    const { app, eve } = await createDigestFamily();
    await eve.patch('/api/notification-settings', { groups: { family: false } });

    await app.setTime(TOKYO_EVENING);

    expect(findLastMail(app, eve.email)).toBeUndefined();
  });

  it('is sent once for each family, with that family’s counts', async () => {
    const { app, eve, outsider, familyId, listItems } = await createDigestFamily();
    await joinFamily(app, eve, outsider);
    await publishPost(outsider);

    await app.setTime(TOKYO_EVENING);

    expect((await listItems()).filter(({ kind }) => kind === 'dailySummary')).toMatchObject([
      { familyId: outsider.familyId, parameters: { postCount: 1 } },
      { familyId, parameters: { postCount: 2 } },
    ]);
  });

  it('does not keep a memory out of the filter "memories"', async () => {
    const { ann, eve } = await createDigestFamily();

    await publishPost(ann, { text: 'Long ago', isMemory: true });

    expect((await eve.get('/api/notifications?filter=memories')).body.items).toMatchObject([
      { previewText: 'Long ago', readAt: expect.any(String) },
    ]);
  });

  it('is not sent when its posts were deleted', async () => {
    const { app, ann, eve, posts } = await createDigestFamily();
    for (const post of posts) await ann.delete(`/api/posts/${post.id}`);

    await app.setTime(TOKYO_EVENING);

    expect(findLastMail(app, eve.email)).toBeUndefined();
  });

  it.each([
    ['get', true],
    ['post', false],
  ])('after a %s of the unsubscribe link has mail enabled: %s', async (method, expectedState) => {
    const { app, eve } = await createDigestFamily();
    await app.setTime(TOKYO_EVENING);

    await app.anonymous[method](new URL(findLastMail(app, eve.email).unsubscribeUrl).pathname);

    expect((await eve.get('/api/notification-settings')).body.isDigestMailEnabled).toBe(expectedState);
  });

  it('is always due at the next local 18:00', () => {
    const instants = fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(
        instants,
        fc.constantFrom('America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'Pacific/Kiritimati'),
        (now, timeZone) => {
          const due = new Date(computeNextDigestTime(now, timeZone));

          expect(due.toLocaleTimeString('en-GB', { timeZone })).toBe('18:00:00');
          expect((due - now) / 3_600_000).toSatisfy((hours) => hours > 0 && hours <= 25);
        },
      ),
    );
  });
});
