import { describe, expect, it } from 'vitest';
import { publishPost } from '../posts/support.js';
import { createTestFamily } from '../support/testApp.js';
import { joinFamily } from './support.js';

/** Ben is in two families, and has one unread post in each. */
async function createTwoFamilies() {
  const { app, ann, ben, outsider, familyId } = await createTestFamily();
  await joinFamily(app, ben, outsider);
  await ben.post('/api/notifications/read-all');
  await publishPost(ann, { text: 'First family' });
  await publishPost(outsider, { text: 'Second family' });
  return { ben, familyId, otherFamilyId: outsider.familyId };
}

describe('notifications with a familyId', () => {
  it('leave out the other family’s content', async () => {
    const { ben, familyId } = await createTwoFamilies();

    const { body } = await ben.get(`/api/notifications?familyId=${familyId}`);

    expect(body.items.filter(({ readAt }) => !readAt).map(({ previewText }) => previewText)).toEqual(['First family']);
  });

  it('are counted apart from the other family’s', async () => {
    const { ben, familyId, otherFamilyId } = await createTwoFamilies();

    expect((await ben.get(`/api/notifications/unread-count?familyId=${familyId}`)).body).toEqual({
      count: 1,
      otherFamilies: [{ familyId: otherFamilyId, count: 1 }],
    });
  });

  it('are the only ones that read-all marks', async () => {
    const { ben, familyId } = await createTwoFamilies();

    await ben.post(`/api/notifications/read-all?familyId=${familyId}`);

    expect((await ben.get('/api/notifications/unread-count')).body.count).toBe(1);
  });
});

describe('the filter "memories"', () => {
  it('shows the memory and not its author’s next post', async () => {
    const { ann, ben } = await createTestFamily();
    const memory = await publishPost(ann, { isMemory: true });
    await publishPost(ann);

    expect((await ben.get('/api/notifications?filter=memories')).body.items).toMatchObject([
      { target: { id: memory.id } },
    ]);
  });
});

describe('updateNotificationSettings', () => {
  it('keeps the settings that the body does not name', async () => {
    const { ann } = await createTestFamily();
    await ann.patch('/api/notification-settings', { groups: { events: false } });

    const { body } = await ann.patch('/api/notification-settings', { groups: { messages: false } });

    expect(body.groups).toMatchObject({ events: false, messages: false, family: true });
  });
});

describe('a report', () => {
  it('notifies an admin whose group "account" is off', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    await ann.patch('/api/notification-settings', { groups: { account: false } });

    await cleo.post('/api/reports', { resource: { type: 'post', id: (await publishPost(ben)).id }, reason: 'Unkind' });

    expect((await ann.get('/api/notifications')).body.items[0].kind).toBe('reportReceived');
  });
});
