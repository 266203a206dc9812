import { expect } from '@playwright/test';
import { listRoutes } from '../support/routeStates';
import { crawlRoute } from './crawler';
import { test } from './fixtures';
import { writeTapLog } from './tapLog';

const selectedRouteNames = process.env.CONTROL_ROUTES?.split(',');
const FAMILY_SHARD_COUNT = selectedRouteNames ? 1 : 16;

test.use({ actionTimeout: 10_000 });
test.describe.configure({ timeout: 1_800_000 });

/** Crawls each route in each of its scenarios, `{ session, variant }`, and fails for every tap that has a problem. */
async function checkRoutes(demo, logPrefix, routes, listScenarios) {
  for (const route of routes.filter(({ name }) => selectedRouteNames?.includes(name) ?? true)) {
    const taps = [];
    for (const { session, variant } of listScenarios(route.name)) {
      await crawlRoute(session, route, { ...demo.getParams(route.name), ...variant }, taps);
    }
    writeTapLog(test.info(), `${logPrefix}-${route.name}`, taps);
    expect.soft(taps, `Taps on ${route.name}`).not.toHaveLength(0);
    const problems = taps.flatMap((tap) => tap.problems.map((problem) => `${tap.path}: ${problem}`));
    expect.soft(problems, `Taps on ${route.name}`).toEqual([]);
  }
}

/** The tab routes are registered only while `Tabs` is mounted. */
async function listSessionRoutes(session, idleRouteName, firstRoute = { name: idleRouteName, isFirst: true }) {
  const { page } = await session.openRoute(firstRoute);
  return listRoutes(page, idleRouteName);
}

for (let shardIndex = 0; shardIndex < FAMILY_SHARD_COUNT; shardIndex++) {
  test(`taps every control of the family routes, shard ${shardIndex + 1} of ${FAMILY_SHARD_COUNT}`, async ({
    demo,
    openSession,
  }) => {
    const organizer = openSession(demo.organizer, 'Appearance');
    const member = openSession(demo.member, 'Appearance');
    const routes = await listSessionRoutes(organizer, 'Appearance', { name: 'Home', isTab: true });

    await checkRoutes(
      demo,
      'family',
      routes.filter((_route, index) => index % FAMILY_SHARD_COUNT === shardIndex),
      (name) => [
        ...(demo.organizerVariants[name] ?? [{}]).map((variant) => ({ session: organizer, variant })),
        ...(demo.memberVariants[name] ?? []).map((variant) => ({ session: member, variant })),
      ],
    );
  });
}

test('taps every control of the signed-out routes', async ({ demo, openSession }) => {
  const session = openSession(undefined, 'Welcome');
  const routes = await listSessionRoutes(session, 'Welcome');
  await checkRoutes(demo, 'signedOut', routes, () => [{ session }]);
});

test('taps every control of the onboarding routes', async ({ demo, openSession }) => {
  const session = openSession(demo.newcomer, 'Onboarding');
  const routes = await listSessionRoutes(session, 'Onboarding');
  await checkRoutes(demo, 'noFamily', routes, () => [{ session }]);
});
