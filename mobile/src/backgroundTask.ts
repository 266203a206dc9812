import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { createI18n } from './i18n';
import type { Runtime } from './runtime';
import { collectNotifications } from './sync/collectNotifications';

const TASK_NAME = 'collectNotifications';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call from the entry's top level: the OS can start the task without mounting any view. */
export function registerBackgroundTask(runtime: Runtime): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runtime.restore();
      if (runtime.session.getState().account) await collectNotifications(runtime, createI18n().t);
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    runtime.services.crashReporter.recordError,
  );
}
