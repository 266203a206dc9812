import { expect, test } from '@playwright/test';
import { readTapLogs } from './tapLog';

/** The initial route of each session state. */
const FIRST_ROUTES = ['Home', 'Welcome', 'Onboarding'];

/** Maps each route that the crawl cannot reach to its entry point. */
const ROUTES_UNREACHABLE_BY_TAP = {
  ConfirmEmail: 'the link in the confirmation mail',
  InviteWelcome: 'an invite link',
  UnsentWrites: 'a row of You that shows only while a write waits',
};

test.skip(Boolean(process.env.CONTROL_ROUTES), 'CONTROL_ROUTES selects only some routes.');

test('every route is reachable by taps from FIRST_ROUTES', () => {
  const taps = readTapLogs(test.info());
  const routes = new Set(taps.map(({ route }) => route));
  const reachedRoutes = new Set([...FIRST_ROUTES, ...Object.keys(ROUTES_UNREACHABLE_BY_TAP)]);

  for (const route of reachedRoutes) {
    taps.filter((tap) => tap.route === route).forEach(({ nextRoute }) => reachedRoutes.add(nextRoute));
  }

  console.log(`${taps.length} taps on ${routes.size} routes`);
  expect([...routes].filter((route) => !reachedRoutes.has(route))).toEqual([]);
});
