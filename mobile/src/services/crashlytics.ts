import Constants from 'expo-constants';
import type { CrashReporter } from './types';

/** A copy with the stack frames only, because a message can hold a URL or a user's text. */
function redactError(error: Error): Error {
  const frames =
    error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => /^\s+at /.test(line)) ?? [];
  return Object.assign(new Error(error.name), { stack: [error.name, ...frames].join('\n') });
}

/** Reports nothing in a build without the Firebase files, which leaves out the native module. */
export function createCrashlyticsReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebaseFiles) return { recordError: () => undefined };
  const crashlytics = import('@react-native-firebase/crashlytics').then(({ getCrashlytics, recordError }) => ({
    instance: getCrashlytics(),
    recordError,
  }));
  return {
    recordError: (error) =>
      void crashlytics.then(({ instance, recordError }) => recordError(instance, redactError(error))),
  };
}
