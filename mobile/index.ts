import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { registerBackgroundTask } from './src/backgroundTask';
import { createRuntime } from './src/runtime';
import { createStoreBilling } from './src/services/billing';
import { createCrashlyticsReporter } from './src/services/crashlytics';
import { createPhoneServices } from './src/services/phoneServices';
import { readServerUrl } from './src/services/serverUrl';

const services = {
  ...createPhoneServices(),
  billing: createStoreBilling(),
  crashReporter: createCrashlyticsReporter(),
};
const runtime = createRuntime(services, readServerUrl());

registerBackgroundTask(runtime);
registerRootComponent(() => createElement(App, { runtime }));
