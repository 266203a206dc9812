import { describe, expect, it, vi } from 'vitest';
import { updatePremiumUntil } from '../../src/db/repositories/users.js';
import { readArchiveTexts } from '../support/archives.js';
import { listIds } from '../support/demoApp.js';
import { confirmIdentityByCode } from '../support/mail.js';
import { formatUrl, listReadRequests, sendRequest } from '../support/operations.js';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';

const SECRET = 'Secret walrus';
const year = new Date().getFullYear();
const PARTY = { title: 'Party', place: 'Home', startsAt: `${year}-06-20T18:00:00Z`, endsAt: `${year}-06-20T22:00:00Z` };

/** Everything that the member can fetch: each successful GET, and their archive. */
async function fetchCompleteView(app, member) {
  await confirmIdentityByCode(app, member);
  const responses = {};
  for (const { operation, request } of listReadRequests((table) => listIds(app.database, table))) {
    const { status, body, headers } = await sendRequest(member, operation, request);
    // Skips the operations that building the archive affects, and PDFs, which contain their creation time.
    if (status !== 200 || /Archive|countUnread/.test(operation.id) || headers['content-type'] === 'application/pdf')
      continue;
    responses[formatUrl(operation, request)] = body.items?.filter((item) => item.kind !== 'archiveReady') ?? body;
  }
  const unreadCount = (await member.get('/api/notifications/unread-count')).body.count;
  const archive = await readArchiveTexts(app, member);
  await member.post('/api/notifications/read-all');
  return { responses, archive, unreadCount };
}

/** Runs `action` while recording the socket events, pushes and mails that are addressed to each user. */
async function recordDeliveries(app, action) {
  const emit = vi.spyOn(app.realtime, 'emitToUsers');
  vi.spyOn(app.realtime, 'isConnected').mockReturnValue(true);
  const [pushCount, mailCount] = [app.push.sent.length, app.mail.sent.length];
  await action();
  const events = [...emit.mock.calls];
  const [pushes, mails] = [app.push.sent.slice(pushCount), app.mail.sent.slice(mailCount)];
  return ({ userId, email }) => [
    ...events.filter(([userIds]) => userIds.includes(userId)),
    ...pushes.filter((push) => push.userId === userId),
    ...mails.filter((mail) => mail.to === email),
  ];
}

async function createWishItem({ familyPath }, owner) {
  const { body: wishList } = await owner.post(`${familyPath}/wish-lists`, { title: 'Wishes' });
  return (await owner.post(`/api/wish-lists/${wishList.id}/items`, { title: 'Kite' })).body;
}

/** Each case arranges a family and returns the secret action. Ann, an admin, is excluded; Ben is the control. */
const SECRETS = {
  'a selected-audience post':
    async ({ app, ben, cleo, familyPath }) =>
    async () => {
      const mediaIds = [await uploadPhoto(app, cleo)];
      const { body } = await cleo.post(`${familyPath}/posts`, {
        text: SECRET,
        mediaIds,
        audience: 'selected',
        viewerIds: [ben.userId],
        isMemory: true,
      });
      await ben.put(`/api/posts/${body.id}/like`);
      await ben.post(`/api/posts/${body.id}/comments`, { text: SECRET });
    },

  'an undelivered card': async ({ app, ann, cleo, familyPath }) => {
    await ann.patch(`/api/people/${ann.personId}`, { birthDate: '1960-06-09' });
    await app.setTime(`${year}-06-01T23:59:59.999Z`);
    return async () => {
      await app.setTime(`${year}-06-02T00:00:00Z`);
      const { body: cards } = await cleo.get(`${familyPath}/cards`);
      await cleo.post(`/api/cards/${cards.items[0].id}/entries`, { kind: 'text', text: SECRET });
      await app.setTime(`${year}-06-01T23:59:59.999Z`);
    };
  },

  'a claim': async (family) => {
    const item = await createWishItem(family, family.ann);
    return () => family.cleo.put(`/api/wish-items/${item.id}/claim`);
  },

  'a gift idea':
    async ({ ann, cleo, familyPath }) =>
    () =>
      cleo.post(`${familyPath}/gift-ideas`, { personId: ann.personId, title: SECRET }),

  'a gift match': async ({ ann, ben, cleo, dan, familyPath }) => {
    const { body: event } = await dan.post(`${familyPath}/events`, { ...PARTY, isGiftExchange: true });
    for (const member of [ann, ben, cleo, dan])
      await member.put(`/api/events/${event.id}/rsvps/${member.personId}`, { answer: 'yes' });
    await dan.post(`/api/events/${event.id}/draw`);
    await cleo.post(`/api/events/${event.id}/reveal`);
    return () => ben.post(`/api/events/${event.id}/reveal`);
  },

  'a surprise event':
    async ({ ben, cleo, familyPath }) =>
    () =>
      cleo.post(`${familyPath}/events`, {
        ...PARTY,
        title: SECRET,
        isGiftExchange: false,
        guestPersonIds: [ben.personId],
      }),

  'a private journal':
    async ({ ben, familyPath }) =>
    () =>
      ben.post(`${familyPath}/journals`, { title: SECRET, bodyHtml: `<p>${SECRET}</p>`, visibility: 'private' }),

  'a living member’s descendants journal': async ({ ann, ben, familyPath }) => {
    await ben.post(`${familyPath}/relationships`, {
      type: 'parent',
      fromPersonId: ben.personId,
      toPersonId: ann.personId,
    });
    return () =>
      ben.post(`${familyPath}/journals`, { title: SECRET, bodyHtml: `<p>${SECRET}</p>`, visibility: 'descendants' });
  },

  'a direct message':
    async ({ ben, cleo, familyPath }) =>
    async () => {
      const { body: conversation } = await cleo.post(`${familyPath}/conversations`, { userId: ben.userId });
      await cleo.post(`/api/conversations/${conversation.id}/messages`, { text: SECRET });
    },

  'a capsule’s contents': async (family) => {
    const capsule = await createCapsuleForAnn(family);
    return () => family.ben.post(`/api/time-capsules/${capsule.id}/items`, { text: SECRET });
  },
};

async function createCapsuleForAnn({ ann, ben, familyPath }) {
  return (
    await ben.post(`${familyPath}/time-capsules`, {
      title: 'For later',
      unlockDate: `${year + 5}-01-01`,
      recipientIds: [ann.personId],
    })
  ).body;
}

/** Ann and Ben have premium, so that the yearbook and the slideshow are fetched too. */
async function createPremiumFamily() {
  const family = await createTestFamily({ now: `${year}-06-01T12:00:00Z` });
  for (const { userId } of [family.ann, family.ben])
    updatePremiumUntil(family.app.database, { userId, premiumUntil: '2999-01-01T00:00:00.000Z' });
  await family.dan.post(`${family.familyPath}/posts`, { text: 'For everyone', audience: 'all' });
  return family;
}

describe('a secret has no side effects', { timeout: 120_000 }, () => {
  it.each(Object.keys(SECRETS))('%s changes nothing for the excluded viewer, unlike for the control', async (name) => {
    const family = await createPremiumFamily();
    const { app, ann, ben } = family;
    const action = await SECRETS[name](family);
    await Promise.all([ann, ben].map((member) => member.post('/api/notifications/read-all')));
    const before = { excluded: await fetchCompleteView(app, ann), control: await fetchCompleteView(app, ben) };

    const listDeliveriesTo = await recordDeliveries(app, action);

    expect(listDeliveriesTo(ann)).toEqual([]);
    expect(await fetchCompleteView(app, ann)).toEqual(before.excluded);
    expect(await fetchCompleteView(app, ben)).not.toEqual(before.control);
  });

  it('returns a sealed capsule’s contents in no response except the author’s archive', async () => {
    const family = await createPremiumFamily();
    const { app, ann, ben } = family;
    const capsule = await createCapsuleForAnn(family);
    await ben.post(`/api/time-capsules/${capsule.id}/items`, { text: SECRET });

    await ben.post(`/api/time-capsules/${capsule.id}/seal`);

    const { archive, ...authorView } = await fetchCompleteView(app, ben);
    expect(JSON.stringify([await fetchCompleteView(app, ann), authorView])).not.toContain(SECRET);
    expect(archive['index.html']).toContain(SECRET);
  });
});
