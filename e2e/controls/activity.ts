import { recordConsoleProblems } from '../support/pageSetup';
import { answerFileChooser } from './forms';

/** Runs in the page. Logs `openUrl` without calling it, so that no tap requests an external host. */
function reportDeviceCalls() {
  const { sharing, system, notifications, billing } = globalThis.linden.runtime.services;
  system.openUrl = async () => undefined;
  const methodNamesByService = new Map([
    [sharing, ['shareText', 'shareDownload', 'saveToLibrary']],
    [system, ['openSettings', 'openUrl', 'authenticate']],
    [notifications, ['requestPermission']],
    [billing, ['purchase', 'restorePurchases', 'openManagement']],
    [navigator.clipboard, ['writeText']],
    [HTMLMediaElement.prototype, ['play', 'pause']],
  ]);
  for (const [service, methodNames] of methodNamesByService) {
    for (const methodName of methodNames) {
      const method = service[methodName];
      service[methodName] = function (...parameters) {
        void globalThis.reportEffect(methodName);
        return method.apply(this, parameters);
      };
    }
  }
}

/** Runs in the page. Loops media elements, so that a short recording keeps its Pause button. */
function loopPlayback() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.loop = true;
    return play.call(this);
  };
}

/** Collects events outside the page's DOM in `effects`, and errors in `problems`. */
export async function recordActivity(page) {
  const activity = { effects: [], problems: [] };
  recordConsoleProblems(page, activity.problems, ['error']);
  page.on('response', (response) => {
    const method = response.request().method();
    const summary = `${method} ${new URL(response.url()).pathname} ${response.status()}`;
    // Status 403 means that the app rendered a control for which the user has no permission.
    if (response.status() >= 500 || response.status() === 403) activity.problems.push(summary);
    if (!['GET', 'HEAD', 'OPTIONS'].includes(method)) activity.effects.push(summary);
  });
  page.on('filechooser', async (chooser) => {
    await answerFileChooser(chooser);
    activity.effects.push('file chooser');
  });
  await page.exposeFunction('reportEffect', (methodName) => activity.effects.push(methodName));
  await page.evaluate(reportDeviceCalls);
  await page.evaluate(loopPlayback);
  return activity;
}
