import { createEvent } from '../support/planning';
import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

const DAY_MS = 86_400_000;
const LONG_WORD = 'Wolfeschlegelsteinhausenbergerdorff';

function getDate(daysAhead) {
  return new Date(Date.now() + daysAhead * DAY_MS).toISOString().slice(0, 10);
}

/** `viewer` is the admin; `parent` has an open birthday card, and `partner` has a first name that cannot wrap. */
async function createFamilyWithLongNames(server) {
  const viewer = await server.createMember('Maximiliana-Wilhelmina Featherstonehaugh-Cholmondeley');
  const { familyId, familyPath } = viewer;
  const parent = await server.createMember('Bartholomew-Alexander de la Santísima Trinidad Fernández y Villaverde', {
    familyId,
    birthDate: `1941${getDate(4).slice(4)}`,
  });
  const partner = await server.createMember(`${LONG_WORD} Ramakrishnan-Venkataraghavan`, { familyId });
  await viewer.api.patch(familyPath, { name: 'The Featherstonehaugh-Cholmondeleys of Upper Saskatchewan' });
  for (const [type, relative] of Object.entries({ parent, partner })) {
    await viewer.api.post(`${familyPath}/relationships`, {
      type,
      fromPersonId: relative.personId,
      toPersonId: viewer.personId,
    });
  }
  return { viewer, parent, partner };
}

function createLongEvent(host) {
  return createEvent(host, {
    title: 'The forty-seventh annual Featherstonehaugh-Cholmondeley midwinter reunion, supper and talent show',
    startsAt: `${getDate(3)}T22:00:00.000Z`,
    endsAt: `${getDate(4)}T02:00:00.000Z`,
    isGiftExchange: true,
  });
}

test('captures the tabs with long names', async ({ server, openApp }) => {
  const { viewer, parent, partner } = await createFamilyWithLongNames(server);
  const post = await partner.api.post(`${partner.familyPath}/posts`, {
    text: `Spelling ${LONG_WORD}${LONG_WORD} for the passport office again.`,
    audience: 'all',
  });
  await parent.api.post(`/api/posts/${post.id}/comments`, { text: 'It took them three tries with mine.' });
  await createLongEvent(partner);
  const conversation = await partner.api.post(`${partner.familyPath}/conversations`, { userId: viewer.userId });
  await partner.api.post(`/api/conversations/${conversation.id}/messages`, { text: `It is ${LONG_WORD}${LONG_WORD}.` });

  const { page } = await openApp(viewer);
  await findText(page, 'passport office').waitFor();
  for (const tab of ['Home', 'Tree', 'Calendar', 'Stories', 'Messages']) {
    await navigateTo(page, 'Tabs', { screen: tab });
    await captureScreen(page, `longNames-${tab.toLowerCase()}`);
  }
  await navigateTo(page, 'Conversation', { conversationId: conversation.id });
  await captureScreen(page, 'longNames-thread');
  await navigateTo(page, 'PostDetail', { postId: post.id });
  await captureScreen(page, 'longNames-post');
  await navigateTo(page, 'Notifications');
  await captureScreen(page, 'longNames-notifications');
});

test('captures the people routes with long names', async ({ server, openApp }) => {
  const { viewer, partner } = await createFamilyWithLongNames(server);
  const [card] = (await partner.api.get(`${partner.familyPath}/cards`)).items;
  await partner.api.post(`/api/cards/${card.id}/entries`, { kind: 'text', text: 'Many happy returns!' });

  const { page } = await openApp(viewer);
  await tapButton(page, 'You');
  await captureScreen(page, 'longNames-you');
  await navigateTo(page, 'PersonProfile', { personId: partner.personId });
  await findText(page, 'Life story').waitFor();
  await captureScreen(page, 'longNames-profile');
  await navigateTo(page, 'BirthdayCard', { cardId: card.id });
  await findText(page, 'Many happy returns!').waitFor();
  await captureScreen(page, 'longNames-card');
  await navigateTo(page, 'FamilySettings');
  await captureScreen(page, 'longNames-family');
});

test('captures the planning routes with long titles', async ({ server, openApp }) => {
  const { viewer, partner } = await createFamilyWithLongNames(server);
  const event = await createLongEvent(partner);
  const wishList = await partner.api.post(`${partner.familyPath}/wish-lists`, {
    title: 'Things for the new greenhouse, the old boat and the long winter evenings in between',
  });
  await partner.api.post(`/api/wish-lists/${wishList.id}/items`, {
    title: 'A self-watering, frost-proof terracotta propagation tray with forty-eight compartments',
    priceCents: 1_234_599,
  });
  const trip = await partner.api.post(`${partner.familyPath}/trips`, {
    title: 'Three generations on the slow train to Llanfairpwllgwyngyllgogerychwyrndrobwll and back',
    startDate: getDate(20),
    endDate: getDate(30),
  });

  const { page } = await openApp(viewer);
  await navigateTo(page, 'Event', { eventId: event.id });
  await findText(page, 'talent show').waitFor();
  await captureScreen(page, 'longNames-event');
  await navigateTo(page, 'WishList', { wishListId: wishList.id });
  await findText(page, 'propagation tray').waitFor();
  await captureScreen(page, 'longNames-wish-list');
  await navigateTo(page, 'Trip', { tripId: trip.id });
  await findText(page, 'slow train').waitFor();
  await captureScreen(page, 'longNames-trip');
});
