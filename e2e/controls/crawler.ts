import { getRouteName } from '../support/routeStates';
import { findControl, listControls, sampleControls } from './controls';
import { observeTap, waitForIdle } from './effects';
import { fillEmptyFields, listEmptyFields } from './forms';

/** The step that fills a form's empty fields. Every other step is a control to tap. */
const FILL_STEP = { name: '(fill the fields)' };

async function performStep(page, step) {
  if (step === FILL_STEP) await fillEmptyFields(page);
  else await (await findControl(page, step)).click();
  await waitForIdle(page);
}

/** Returns the page's controls after `steps`. */
async function readState(page, steps) {
  const controls = sampleControls(await listControls(page));
  return { steps, controls, hasEmptyFields: (await listEmptyFields(page)).length > 0 };
}

/** Each `kind` is tapped once, except menus and form controls, whose result depends on `steps`. */
function needsTap({ kind, name }, steps, taps) {
  const earlierTaps = taps.filter((tap) => tap.kind === kind);
  if (earlierTaps.length === 0) return true;
  if (earlierTaps.some(({ hasOpenedDialog }) => hasOpenedDialog)) {
    return steps.length === 0 || earlierTaps.every((tap) => tap.name !== name);
  }
  return steps.at(-1) === FILL_STEP && earlierTaps.every(({ hasShownError }) => hasShownError);
}

/**
 * Taps the controls of `route`, including those revealed by an earlier step. Each tap restores the demo database and
 * replays its preceding steps. Appends the results to `taps`.
 */
export async function crawlRoute(session, route, params, taps) {
  const stateQueue = [];

  async function openAfterSteps(steps) {
    const app = await session.openRoute(route, params);
    for (const step of steps) await performStep(app.page, step);
    return app;
  }

  async function enqueueState(steps) {
    stateQueue.push(await readState((await openAfterSteps(steps)).page, steps));
  }

  async function tapControl(steps, control) {
    const app = await openAfterSteps(steps);
    const outcome = await observeTap(app, await findControl(app.page, control));
    const nextRoute = await getRouteName(app.page);
    const nextState = await readState(app.page, [...steps, control]);
    if (nextRoute === route.name) stateQueue.push(nextState);
    return {
      ...outcome,
      nextRoute,
      hasOpenedDialog: !control.isInDialog && nextState.controls.some(({ isInDialog }) => isInDialog),
      hasShownError: (await app.page.getByRole('alert').count()) > 0,
    };
  }

  await enqueueState([]);
  for (const { steps, controls, hasEmptyFields } of stateQueue) {
    const newControls = controls.filter((control) => needsTap(control, steps, taps));
    for (const control of newControls) {
      const path = [...steps, control].map(({ name }) => name).join(' › ');
      const outcome = await tapControl(steps, control).catch((error) => ({ problems: [error.message] }));
      taps.push({ route: route.name, kind: control.kind, name: control.name, path, ...outcome });
    }
    if (hasEmptyFields && newControls.length > 0 && steps.at(-1) !== FILL_STEP)
      await enqueueState([...steps, FILL_STEP]);
  }
}
