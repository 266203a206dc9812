import { loadDemoRouteParams } from '../../mobile/test/demoRoutes';
import { createEvent } from '../support/planning';
import { buyPremium } from '../support/premium';
import { captureEmptyRoute, captureRouteStates, listRoutes } from '../support/routeStates';
import { findText, test } from '../support/screenshots';

const FAMILY_SHARD_COUNT = 16;
const EMPTY_SHARD_COUNT = 3;

test.describe.configure({ timeout: 600_000 });

function selectShard(routes, shardIndex, shardCount) {
  return routes.filter((_route, index) => index % shardCount === shardIndex);
}

async function captureRoutes(page, server, routes, prefix) {
  const getParams = await loadDemoRouteParams(await server.signInByEmail('emma@example.com'));
  for (const route of routes) {
    await test.step(route.name, () =>
      captureRouteStates(page, route, getParams(route.name), `${prefix}-${route.name}`),
    );
  }
}

/** The routes that have an empty state, with parameters that lead to it in `member`'s new family. */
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
  return {
    ...Object.fromEntries(
      [
        'Home',
        'Tree',
        'Calendar',
        'Stories',
        'Messages',
        'You',
        'Notifications',
        'Invite',
        'ManagedProfiles',
        'Giving',
        'Orders',
        'Reports',
        'TimeCapsules',
        'Yearbooks',
        'FamilyTv',
      ].map((name) => [name, undefined]),
    ),
    ...Object.fromEntries(
      ['PersonProfile', 'PersonPosts', 'PersonCards', 'PersonJournals', 'Biography', 'WishLists'].map((name) => [
        name,
        { personId },
      ]),
    ),
    Conversation: { conversationId: conversation.id },
    Event: { eventId: event.id },
    GiftDraw: { eventId: event.id },
    MonthPhoto: { month: '2031-12' },
    NewOrder: { product: 'photoBook' },
    Prompt: { promptId: 'work-first-job' },
    Slideshow: { source: 'bestLoved', secondsPerSlide: 10 },
    Trip: { tripId: trip.id },
    WishList: { wishListId: wishList.id },
  };
}

for (let shardIndex = 0; shardIndex < FAMILY_SHARD_COUNT; shardIndex++) {
  test(`family routes ${shardIndex + 1} of ${FAMILY_SHARD_COUNT}`, async ({ server, openApp }) => {
    const { page } = await openApp('emma');
    const routes = await listRoutes(page, 'Appearance');
    await captureRoutes(page, server, selectShard(routes, shardIndex, FAMILY_SHARD_COUNT), 'route');
  });
}

test('signed-out routes', async ({ server, openApp }) => {
  const { page } = await openApp();
  await captureRoutes(page, server, await listRoutes(page, 'Welcome'), 'route-signedOut');
});

test('routes without a family', async ({ server, openApp }) => {
  const { page, member } = await openApp(await server.createMember('Ann Oak'));
  await member.api.delete(`${member.familyPath}/members/${member.userId}`);
  await findText(page, 'Tell your family who you are').waitFor();
  await captureRoutes(page, server, await listRoutes(page, 'JoinFamily'), 'route-noFamily');
});

for (let shardIndex = 0; shardIndex < EMPTY_SHARD_COUNT; shardIndex++) {
  test(`empty routes ${shardIndex + 1} of ${EMPTY_SHARD_COUNT}`, async ({ server, openApp }) => {
    const member = await server.createMember('Ann Lindqvist');
    await buyPremium(server, member);
    const paramsByRoute = await createEmptyRouteParams(member);
    const { page } = await openApp(member);
    const routes = (await listRoutes(page, 'Appearance')).filter(({ name }) => name in paramsByRoute);
    for (const route of selectShard(routes, shardIndex, EMPTY_SHARD_COUNT)) {
      await captureEmptyRoute(page, route, paramsByRoute[route.name], `route-${route.name}`);
    }
  });
}
