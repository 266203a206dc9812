import { describe, expect, it } from 'vitest';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';

async function createPost(author, body = {}) {
  return (await author.post(`${author.familyPath}/posts`, { text: 'Hello', audience: 'all', ...body })).body;
}

async function listNotifications(member, query = '') {
  return (await member.get(`/api/notifications${query}`)).body.items;
}

const countUnread = async (member) => (await member.get('/api/notifications/unread-count')).body.count;

describe('notifications', () => {
  it('shows the sender, the text and the photo', async () => {
    const { app, ann, ben } = await createTestFamily();
    const mediaId = await uploadPhoto(app, ann);

    const post = await createPost(ann, { mediaIds: [mediaId] });

    expect(await listNotifications(ben)).toMatchObject([
      {
        person: { name: 'Ann' },
        previewText: 'Hello',
        previewMedia: { id: mediaId },
        target: { type: 'post', id: post.id },
      },
    ]);
  });

  it('does not notify the actor', async () => {
    const { ann } = await createTestFamily();

    await createPost(ann);

    expect(await listNotifications(ann)).toEqual([]);
  });

  it('pushes the target’s type and id', async () => {
    const { app, ann, ben } = await createTestFamily();

    const post = await createPost(ann);

    expect(app.push.sent.find(({ userId }) => userId === ben.userId).payload.target).toEqual({
      type: 'post',
      id: post.id,
    });
  });

  it('stays in the list when the push fails', async () => {
    const push = { register: () => undefined, send: () => expect.unreachable('The gateway is down.') };
    const { ann, ben } = await createTestFamily({ overrides: { push }, config: { logLevel: 'silent' } });

    await createPost(ann);

    expect(await listNotifications(ben)).toHaveLength(1);
  });

  it('lists only memories under the memories filter', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    await createPost(ann, { text: 'In 1974', isMemory: true });
    await createPost(cleo);

    expect(await listNotifications(ben, '?filter=memories')).toMatchObject([{ previewText: 'In 1974' }]);
  });

  it('clears the unread count with read-all', async () => {
    const { ann, ben } = await createTestFamily();
    await createPost(ann);
    expect(await countUnread(ben)).toBe(1);

    await ben.post('/api/notifications/read-all');

    expect(await countUnread(ben)).toBe(0);
  });

  it('sends none for a group that is turned off', async () => {
    const { ann, ben } = await createTestFamily();
    const { body: settings } = await ben.get('/api/notification-settings');
    await ben.patch('/api/notification-settings', { ...settings, groups: { ...settings.groups, family: false } });

    await createPost(ann);

    expect(await listNotifications(ben)).toEqual([]);
  });

  it('hides those of a blocked member', async () => {
    const { ann, ben } = await createTestFamily();
    await createPost(ann);

    await ann.put(`/api/blocks/${ben.userId}`);

    expect(await listNotifications(ben)).toEqual([]);
  });

  it('hides a family’s notifications from a removed member', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    await createPost(ann);

    await ann.delete(`${familyPath}/members/${ben.userId}`);

    expect(await listNotifications(ben)).toMatchObject([{ kind: 'memberRemoved' }]);
  });
});

describe('merging', () => {
  it.each([
    ['2027-06-01T12:30:00Z', [2]],
    ['2027-06-01T12:31:00Z', [1, 1]],
  ])('gives a second post at %s the counts %j', async (secondPostTime, expectedCounts) => {
    const { app, ann, ben } = await createTestFamily();
    await createPost(ann);
    await app.setTime(secondPostTime);

    await createPost(ann);

    expect((await listNotifications(ben)).map(({ count }) => count)).toEqual(expectedCounts);
  });

  it('counts only the posts that the recipient may see', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    await createPost(ann);

    await createPost(ann, { text: 'Secret', audience: 'selected', viewerIds: [ben.userId] });

    expect(await listNotifications(ben)).toMatchObject([{ count: 2, previewText: 'Secret' }]);
    expect(await listNotifications(cleo)).toMatchObject([{ count: 1, previewText: 'Hello' }]);
  });

  it('makes a read notification unread again', async () => {
    const { ann, ben } = await createTestFamily();
    await createPost(ann);
    await ben.post('/api/notifications/read-all');

    await createPost(ann);

    expect(await countUnread(ben)).toBe(1);
  });

  it('falls back to the earlier post when the latest is deleted', async () => {
    const { ann, ben } = await createTestFamily();
    await createPost(ann, { text: 'First' });
    const second = await createPost(ann, { text: 'Second' });

    await ann.delete(`/api/posts/${second.id}`);

    expect(await listNotifications(ben)).toMatchObject([{ count: 1, previewText: 'First' }]);
  });

  it('excludes a blocked member from a merged like notification', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const post = await createPost(ann);
    await ben.put(`/api/posts/${post.id}/like`);
    await cleo.put(`/api/posts/${post.id}/like`);

    await ann.put(`/api/blocks/${cleo.userId}`);

    expect(await listNotifications(ann)).toMatchObject([{ count: 1, person: { name: 'Ben' } }]);
  });
});
