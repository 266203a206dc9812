import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppProviders } from '../src/AppProviders';
import { AppNavigation } from '../src/navigation/AppNavigation';
import { resolveLinkPath } from '../src/navigation/links';
import type { RootRoutes } from '../src/navigation/routes';
import { createRuntime, type Runtime } from '../src/runtime';
import { createDevBilling } from './billing';
import { installPreviewPolyfills, setFontScale } from './previewPolyfills';
import { StartupError } from './StartupError';
import { TestLoginPicker } from './TestLoginPicker';

const isPreview = Platform.OS === 'web';
const navigationRef = createNavigationContainerRef<RootRoutes>();

/** The server runs on the machine that serves the bundle. Browser tests name theirs in localStorage. */
function getServerUrl(): string {
  const host = isPreview ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const testServerUrl = isPreview ? localStorage.getItem('dev.serverUrl') : null;
  return testServerUrl ?? `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 4000}`;
}

async function createDevRuntime(): Promise<Runtime> {
  // Several phone modules throw when a browser imports them.
  const platformServices = isPreview
    ? await (await import('./previewServices')).createPreviewServices()
    : (await import('../src/services/phoneServices')).createPhoneServices();
  const serverUrl = getServerUrl();
  const standIns = { billing: createDevBilling(serverUrl), crashReporter: { recordError: console.error } };
  const runtime = createRuntime({ ...platformServices, ...standIns }, serverUrl);
  if (!isPreview) (await import('../src/backgroundTask')).registerBackgroundTask(runtime);
  // Browser tests sign in and open screens through this handle.
  Object.assign(globalThis, { linden: { runtime, navigationRef, setFontScale } });
  return runtime;
}

/** Replaces `linking` in the preview, where it would write every route's params to the browser's history. */
function openPreviewUrl({ session }: Runtime): void {
  const state = resolveLinkPath(session, location.pathname + location.search, () => console.warn('Already signed in.'));
  if (state) navigationRef.resetRoot(state);
}

function DevApp(): ReactNode {
  const [runtime, setRuntime] = useState<Runtime>();
  const [error, setError] = useState<Error>();
  useEffect(() => void createDevRuntime().then(setRuntime, setError), []);
  if (error) return <StartupError error={error} />;
  if (!runtime) return null;
  return (
    <AppProviders runtime={runtime}>
      <AppNavigation
        ref={navigationRef}
        {...(isPreview && { linking: undefined, onReady: () => openPreviewUrl(runtime) })}
      />
      <TestLoginPicker />
    </AppProviders>
  );
}

if (isPreview) installPreviewPolyfills();
registerRootComponent(DevApp);
