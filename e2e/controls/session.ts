import { openApp } from '../support/app';
import { hideTestLogins } from '../support/pageSetup';
import { getRouteName, resetStack, showRoute } from '../support/routeStates';
import { recordActivity } from './activity';
import { hideToasts, waitForIdle } from './effects';

/** Runs in the page. Serializes the state that `resetApp` does not reset. */
function serializeAppState() {
  const { session, writeQueue } = globalThis.linden.runtime;
  return JSON.stringify([session.getState(), writeQueue.store.getState().writes]);
}

/** Dismisses an open dialog and discards form changes. Resolves to false if `idleRouteName` is not reached. */
async function closeScreens(page, idleRouteName) {
  const answers = page.getByRole('alertdialog').getByRole('button');
  if ((await answers.count()) > 0) await answers.last().click();
  await resetStack(page, [{ name: idleRouteName }]);
  if ((await getRouteName(page)) === idleRouteName) return true;
  await waitForIdle(page);
  if ((await answers.count()) > 0) await answers.first().click();
  return (await getRouteName(page)) === idleRouteName;
}

/** Opens the app, signed in if `token` is set. `openRoute` reverts every change of the previous tap. */
export function createSession(browser, server, { token, idleRouteName }) {
  let app;
  let initialState;

  async function restartApp() {
    await app?.page.context().close();
    await server.restoreSnapshot();
    const options = { timezoneId: 'America/Toronto', reducedMotion: 'reduce', onPage: hideTestLogins };
    const page = await openApp(browser, server, undefined, options);
    app = { page, activity: await recordActivity(page) };
    await hideToasts(page);
    if (token) await page.evaluate((sessionToken) => globalThis.linden.runtime.signIn(sessionToken), token);
    await page.waitForFunction(
      (name) => globalThis.linden.navigationRef.getRootState().routeNames.includes(name),
      idleRouteName,
    );
    await resetStack(page, [{ name: idleRouteName }]);
    await waitForIdle(page);
    initialState = await page.evaluate(serializeAppState);
  }

  /** Resets the app without reloading it. Resolves to false if `restartApp` is required. */
  async function resetApp() {
    const { page } = app;
    if ((await page.evaluate(serializeAppState)) !== initialState) return false;
    if (!(await closeScreens(page, idleRouteName))) return false;
    await page.evaluate(() => globalThis.linden.runtime.drafts.setState({ drafts: {} }));
    if (server.hasChanges()) {
      await server.restoreSnapshot();
      await page.evaluate(() => globalThis.linden.runtime.queryClient.resetQueries());
    }
    return true;
  }

  return {
    async openRoute(route, params?) {
      if (!app || !(await resetApp())) await restartApp();
      await showRoute(app.page, route, params);
      await waitForIdle(app.page);
      return app;
    },
  };
}
