import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import type { CrashReporter } from './types';

/** Returns a copy of `error` with its stack frames only, because `message` can contain a URL or user text. */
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
  // Importing the package looks up its native module, so it loads only after that check.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { getCrashlytics, recordError }: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // The library has just installed a handler for uncaught errors, which would send their messages.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    reportUncaughtError(redactError(error instanceof Error ? error : new Error()), isFatal),
  );
  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
