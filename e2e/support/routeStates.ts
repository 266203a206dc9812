import { expect } from '@playwright/test';
import { captureScreen, captureThemes, waitForLayout, waitForQueries } from './capture';

const API_PATTERN = '**/api/**';
const FAILURE = {
  status: 500,
  headers: { 'access-control-allow-origin': '*' },
  json: { code: 'INTERNAL_ERROR', message: 'Intercepted.' },
};
const FAILED_SCREEN_TEXT = /That didn’t load|This isn’t here any more|\{\{/;

/** Holds the requests that match `urlPattern` until `delay` resolves, then responds with `FAILURE`. */
export function failRequests(page, urlPattern, delay = Promise.resolve()) {
  return page.route(urlPattern, (request) => delay.then(() => request.fulfill(FAILURE)));
}

/**
 * The routes that the mounted navigator has registered. `idleRouteName` is a screen without queries: it is shown
 * between routes, and lies below each one that has a Back button.
 */
export async function listRoutes(page, idleRouteName) {
  const { routeNames, routes } = await page.evaluate(() => globalThis.linden.navigationRef.getRootState());
  const tabNames = routes.find(({ name }) => name === 'Tabs')?.state.routeNames ?? [];
  return [
    ...tabNames.map((name) => ({ name, idleRouteName, isTab: true })),
    ...routeNames
      .filter((name) => name !== 'Tabs')
      .map((name) => ({ name, idleRouteName, isFirst: name === routeNames[0] })),
  ];
}

export function resetStack(page, routes) {
  return page.evaluate((stack) => globalThis.linden.navigationRef.resetRoot({ routes: stack }), routes);
}

export function getRouteName(page) {
  return page.evaluate(() => globalThis.linden.navigationRef.getCurrentRoute()?.name);
}

export function showRoute(page, { name, idleRouteName, isTab, isFirst }, params?) {
  if (isTab) return resetStack(page, [{ name: 'Tabs', params: { screen: name } }]);
  return resetStack(page, [...(isFirst ? [] : [{ name: idleRouteName }]), { name, params }]);
}

/** Remounts `route` with only `listPeople` cached, so that it renders its own states and not `DirectoryGate`'s. */
async function mountRoute(page, route, params) {
  await resetStack(page, [{ name: route.idleRouteName }]);
  await page.evaluate(() => {
    const predicate = ({ queryKey }) => queryKey[0] !== 'listPeople';
    void globalThis.linden.runtime.queryClient.resetQueries({ predicate });
  });
  await showRoute(page, route, params);
}

async function openRoute(page, route, params) {
  await mountRoute(page, route, params);
  await waitForQueries(page);
  const hint = `Route ${route.name} shows no content: give it parameters in mobile/test/demoRoutes.ts`;
  expect.soft(await getRouteName(page), hint).toBe(route.name);
  expect.soft(await page.getByText(FAILED_SCREEN_TEXT).filter({ visible: true }).count(), hint).toBe(0);
}

function readScreen(page) {
  return page.locator('body').ariaSnapshot();
}

/** Captures `name` only if the screen's accessibility tree differs from `baseline`. */
async function captureIfDifferent(page, name, baseline) {
  await waitForLayout(page);
  if ((await readScreen(page)) !== baseline) await captureThemes(page, name);
}

/** Runs in the page. Returns false if no scroll view has more than 100 pixels left to scroll. */
function scrollToEnd() {
  const scrollView = [...document.querySelectorAll('div')].find(
    (element) =>
      element.checkVisibility() &&
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight - element.clientHeight - element.scrollTop > 100,
  );
  if (scrollView) scrollView.scrollTop = scrollView.scrollHeight;
  return Boolean(scrollView);
}

/** Captures the route with its content, scrolled to its end, offline with and without that content, loading, and after an error. */
export async function captureRouteStates(page, route, params, name) {
  await openRoute(page, route, params);
  const loadedScreen = await readScreen(page);
  await captureScreen(page, name);
  if (await page.evaluate(scrollToEnd)) {
    await waitForQueries(page);
    await captureThemes(page, `${name}-end`);
    await openRoute(page, route, params);
  }

  await page.context().setOffline(true);
  await captureIfDifferent(page, `${name}-offline`, loadedScreen);
  const offlineScreen = await readScreen(page);
  await mountRoute(page, route, params);
  await captureIfDifferent(page, `${name}-offline-unsaved`, offlineScreen);

  let startFailing;
  await failRequests(page, API_PATTERN, new Promise((resolve) => (startFailing = resolve)));
  await page.context().setOffline(false);
  await captureIfDifferent(page, `${name}-loading`, loadedScreen);
  startFailing();
  await waitForQueries(page);
  await captureIfDifferent(page, `${name}-error`, loadedScreen);
  await page.unroute(API_PATTERN);
}

export async function captureEmptyRoute(page, route, params, name) {
  await openRoute(page, route, params);
  await captureScreen(page, `${name}-empty`);
}
