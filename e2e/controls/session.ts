import { openApp } from '../support/app';
import { hideTestLogins } from '../support/pageSetup';
import { getRouteName, resetStack, showRoute } from '../support/routeStates';
import { recordActivity } from './activity';
import { hideToasts, waitForIdle } from './effects';

/** Runs in the page: the state that only a restart of the app resets. */
function serializeAppState() {
  const { session, writeQueue } = globalThis.linden.runtime;
  return JSON.stringify([session.getState(), writeQueue.store.getState().writes]);
}

/** Cancels an open question and discards a form's changes. Resolves to false if a screen still refuses to close. */
async function closeScreens(page, idleRouteName) {
  const answers = page.getByRole('alertdialog').getByRole('button');
  if ((await answers.count()) > 0) await answers.last().click();
  await resetStack(page, [{ name: idleRouteName }]);
  if ((await getRouteName(page)) === idleRouteName) return true;
  await waitForIdle(page);
  if ((await answers.count()) > 0) await answers.first().click();
  return (await getRouteName(page)) === idleRouteName;
}

/** The app, signed in with `token` if there is one. Nothing that a tap changes survives the next `openRoute`. */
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

  /** Faster than a restart. Resolves to false if it is not enough. */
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
