import { loadDemoRouteParams } from '../../mobile/test/demoRoutes';
import { createEvent } from '../support/planning';
import { buyPremium } from '../support/premium';
import { captureEmptyRoute, captureRouteStates, listRoutes } from '../support/routeStates';
import { expect, findText, test } from '../support/screenshots';

const FAMILY_SHARD_COUNT = 16;
const EMPTY_SHARD_COUNT = 3;
const ROUTES_WITH_EMPTY_STATE = [
  'Biography',
  'Calendar',
  'Conversation',
  'Event',
  'FamilyTv',
  'GiftDraw',
  'Giving',
  'Home',
  'Invite',
  'ManagedProfiles',
  'Messages',
  'MonthPhoto',
  'NewOrder',
  'Notifications',
  'Orders',
  'PersonCards',
  'PersonJournals',
  'PersonPosts',
  'PersonProfile',
  'Prompt',
  'Reports',
  'Slideshow',
  'Stories',
  'TimeCapsules',
  'Tree',
  'Trip',
  'WishList',
  'Yearbook',
  'Yearbooks',
  'You',
];

test.describe.configure({ timeout: 600_000 });

function selectShard(routes, shardIndex, shardCount) {
  return routes.filter((_route, index) => index % shardCount === shardIndex);
}

async function captureRoutes(page, server, routes, prefix) {
  expect(routes).not.toHaveLength(0);
  const getParams = await loadDemoRouteParams(await server.signInByEmail('emma@example.com'));
  for (const route of routes) {
    await test.step(route.name, () =>
      captureRouteStates(page, route, getParams(route.name), `${prefix}-${route.name}`),
    );
  }
}

/** Returns the params that render each route's empty state in `member`'s new family. */
async function createEmptyRouteParams(member) {
  const { api, familyPath, personId } = member;
  const trip = await api.post(`${familyPath}/trips`, {
    title: 'Lisbon',
    startDate: '2031-04-28',
    endDate: '2031-05-04',
  });
  const wishList = await api.post(`${familyPath}/wish-lists`, { title: 'Little things' });
  const event = await createEvent(member, {
    isGiftExchange: true,
    startsAt: '2031-12-24T18:00:00.000Z',
    endsAt: '2031-12-24T21:00:00.000Z',
  });
  const [conversation] = (await api.get(`${familyPath}/conversations`)).items;
  // A route ignores the parameters that it does not declare.
  return {
    personId,
    conversationId: conversation.id,
    eventId: event.id,
    tripId: trip.id,
    wishListId: wishList.id,
    month: '2031-12',
    year: new Date().getFullYear(),
    product: 'photoBook',
    promptId: 'work-first-job',
    source: 'bestLoved',
    secondsPerSlide: 10,
  };
}

for (let shardIndex = 0; shardIndex < FAMILY_SHARD_COUNT; shardIndex++) {
  test(`captures the family routes, shard ${shardIndex + 1} of ${FAMILY_SHARD_COUNT}`, async ({ server, openApp }) => {
    const { page } = await openApp('emma');
    const routes = await listRoutes(page, 'Appearance');
    await captureRoutes(page, server, selectShard(routes, shardIndex, FAMILY_SHARD_COUNT), 'route');
  });
}

test('captures the signed-out routes', async ({ server, openApp }) => {
  const { page } = await openApp();
  await captureRoutes(page, server, await listRoutes(page, 'Welcome'), 'route-signedOut');
});

test('captures the onboarding routes', async ({ server, openApp }) => {
  const { page, member } = await openApp(await server.createMember('Ann Oak'));
  await member.api.delete(`${member.familyPath}/members/${member.userId}`);
  await findText(page, 'Tell your family who you are').waitFor();
  await captureRoutes(page, server, await listRoutes(page, 'JoinFamily'), 'route-noFamily');
});

for (let shardIndex = 0; shardIndex < EMPTY_SHARD_COUNT; shardIndex++) {
  test(`captures the empty states, shard ${shardIndex + 1} of ${EMPTY_SHARD_COUNT}`, async ({ server, openApp }) => {
    const member = await server.createMember('Ann Lindqvist');
    await buyPremium(server, member);
    const params = await createEmptyRouteParams(member);
    const { page } = await openApp(member);
    const routes = (await listRoutes(page, 'Appearance')).filter(({ name }) => ROUTES_WITH_EMPTY_STATE.includes(name));
    expect(routes).toHaveLength(ROUTES_WITH_EMPTY_STATE.length);
    for (const route of selectShard(routes, shardIndex, EMPTY_SHARD_COUNT)) {
      await captureEmptyRoute(page, route, route.name === 'Invite' ? undefined : params, `route-${route.name}`);
    }
  });
}
