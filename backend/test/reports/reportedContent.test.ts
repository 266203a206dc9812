import { describe, expect, it } from 'vitest';
import { createPremiumFamily } from '../premium/support.js';
import {
  addManagedProfile,
  createEvent,
  createTrip,
  createTripItem,
  createWishListWithItem,
  listNotificationKinds,
} from '../support/planning.js';
import { listReports, removeReported, reportResource } from '../support/reports.js';
import { createTestFamily } from '../support/testApp.js';

const createRow = async (member, path, input) => (await member.post(`${member.familyPath}/${path}`, input)).body;
const createJournal = (owner) =>
  createRow(owner, 'journals', { title: 'Rude', bodyHtml: '<p>Words</p>', visibility: 'shared' });
const createGiftIdea = (author, recipient) =>
  createRow(author, 'gift-ideas', { personId: recipient.personId, title: 'Rude' });

/** Each entry creates a row by Ben that is visible to Cleo. */
const CONTENT = {
  answer: {
    text: 'Rude',
    create: async ({ ben }) =>
      createRow(ben, 'answers', {
        promptId: (await ben.get('/api/prompts')).body.items[0].id,
        subjectPersonId: ben.personId,
        text: 'Rude',
      }),
  },
  journal: { text: 'Rude\nWords', create: ({ ben }) => createJournal(ben) },
  event: {
    text: 'Rude\nHigh Park',
    create: ({ ben, cleo }) =>
      createEvent(ben, { title: 'Rude', audience: 'selected', guestPersonIds: [cleo.personId] }),
  },
  trip: {
    text: 'Rude',
    create: ({ ben, cleo }) => createTrip(ben, [ben, cleo], { title: 'Rude', isTravellersOnly: true }),
  },
  tripItem: {
    text: 'Rude\nToronto\nCalgary',
    create: async ({ ben }) => createTripItem(ben, await createTrip(ben), { title: 'Rude' }),
  },
  wishList: { text: 'Birthday', create: async ({ ben }) => (await createWishListWithItem(ben)).list },
  wishItem: { text: 'Tulip bulbs', create: async ({ ben }) => (await createWishListWithItem(ben)).item },
  giftIdea: { text: 'Rude', create: ({ ben, dan }) => createGiftIdea(ben, dan) },
};

describe.each(Object.entries(CONTENT))('a reported %s', (type, { text, create }) => {
  async function createReport() {
    const family = await createTestFamily();
    const { id } = await create(family);
    await reportResource(family.cleo, type, id);
    return { ...family, id };
  }

  it('is listed for the admin with its author and text', async () => {
    const { ann } = await createReport();

    expect(await listReports(ann)).toMatchObject([{ type, text, authorName: 'Ben' }]);
  });

  it('is deleted when the admin removes it', async () => {
    const { ann, cleo, id } = await createReport();

    await removeReported(ann);

    expect((await reportResource(cleo, type, id)).status).toBe(404);
  });
});

describe('a reported journal that is then made private', () => {
  async function createPrivateJournal() {
    const family = await createTestFamily();
    const journal = await createJournal(family.ben);
    await reportResource(family.cleo, 'journal', journal.id);
    const [report] = await listReports(family.ann);
    await family.ben.put(`/api/journals/${journal.id}`, { ...journal, visibility: 'private' });
    return { ...family, journal, report };
  }

  it('is hidden from the admin', async () => {
    const { ann } = await createPrivateJournal();

    expect(await listReports(ann)).toEqual([]);
  });

  it('cannot be removed through the earlier report', async () => {
    const { ann, ben, journal, report } = await createPrivateJournal();

    await ann.post(`/api/reports/${report.id}/resolution`, { action: 'remove' });

    expect((await ben.get(`/api/journals/${journal.id}`)).status).toBe(200);
  });
});

describe('an admin does not see a report about', () => {
  it('a gift idea for them', async () => {
    const { ann, ben, cleo } = await createTestFamily();

    await reportResource(cleo, 'giftIdea', (await createGiftIdea(ben, ann)).id);

    expect(await listReports(ann)).toEqual([]);
  });

  it('an event that they co-host', async () => {
    const { ann, ben, cleo } = await createTestFamily();

    await reportResource(cleo, 'event', (await createEvent(ben, { coHostIds: [ann.userId] })).id);

    expect(await listReports(ann)).toEqual([]);
  });

  it('a profile that they manage', async () => {
    const { app, ann, cleo } = await createTestFamily();

    await reportResource(cleo, 'person', addManagedProfile(app, ann, 'Lily').personId);

    expect(await listReports(ann)).toEqual([]);
  });
});

describe('removing', () => {
  it('a profile without an account clears its bio and keeps its card', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const { personId } = addManagedProfile(app, ben, 'Lily');
    await ben.patch(`/api/people/${personId}`, { bio: 'Rude' });
    await reportResource(cleo, 'person', personId);
    expect(await listReports(ann)).toMatchObject([{ type: 'profile', text: 'Rude' }]);

    await removeReported(ann);

    expect((await ben.get(`/api/people/${personId}`)).body).toMatchObject({ name: 'Lily', bio: '' });
  });

  it('a wish list notifies the claimers of its items', async () => {
    const { ann, ben, cleo, dan } = await createTestFamily();
    const { list, itemPath } = await createWishListWithItem(ben);
    await dan.put(`${itemPath}/claim`);
    await reportResource(cleo, 'wishList', list.id);

    await removeReported(ann);

    expect(await listNotificationKinds(dan)).toContain('claimedGiftRemoved');
  });
});

describe('an item of a time capsule', () => {
  /** A time capsule from Ann to Ben, in a family where Cleo is a second admin. */
  async function createLetter() {
    const family = await createPremiumFamily();
    const { ann, ben, cleo, familyPath } = family;
    await ann.patch(`${familyPath}/members/${cleo.userId}`, { isAdmin: true });
    const input = { title: 'For later', recipientIds: [ben.personId], unlockDate: '2027-12-01' };
    const path = `/api/time-capsules/${(await createRow(ann, 'time-capsules', input)).id}`;
    return { ...family, path, item: (await ann.post(`${path}/items`, { text: 'Rude' })).body };
  }

  it('cannot be reported before the capsule opens', async () => {
    const { ann, item } = await createLetter();

    expect((await reportResource(ann, 'timeCapsuleItem', item.id)).status).toBe(404);
  });

  it('is listed for an admin once the capsule is open', async () => {
    const { app, ann, ben, cleo, path, item } = await createLetter();
    await ann.post(`${path}/seal`);
    await app.setTime('2027-12-02T00:00:00.000Z');

    await reportResource(ben, 'timeCapsuleItem', item.id);

    expect(await listReports(cleo)).toMatchObject([{ type: 'timeCapsuleItem', text: 'Rude', authorName: 'Ann' }]);
  });
});
