import { describe, expect, it } from 'vitest';
import { createTestApp } from '../support/testApp.js';

const PUBLIC_OPERATIONS = [
  'confirmEmail',
  'getAppInfo',
  'getHealth',
  'previewInvite',
  'requestCode',
  'requestPasswordReset',
  'resetPassword',
  'signIn',
  'signUp',
  'verifyCode',
];

const PUBLIC_PAGE_PREFIXES = [
  '/.well-known/',
  '/assets/',
  '/confirm-email/',
  '/delete-account',
  '/files/',
  '/invite/',
  '/open/',
  '/privacy',
  '/reset-password/',
  '/sign/',
  '/terms',
  '/child-safety',
  '/webhooks/',
  '/checkout-return/',
  '/calendars/',
  '/death-reports/',
  '/unsubscribe/',
];

async function listProductionRoutes() {
  const { routes } = await createTestApp();
  return routes.filter(({ url, method }) => !url.startsWith('/dev/') && method !== 'OPTIONS');
}

describe('every route', () => {
  it('has a response schema', async () => {
    const routes = (await listProductionRoutes()).filter(({ url }) => !url.startsWith('/assets/'));

    expect(routes.filter(({ schema }) => !schema?.response).map(({ url }) => url)).toEqual([]);
  });

  it('requires a session unless it is on the allow-list', async () => {
    const publicRoutes = (await listProductionRoutes()).filter(({ config }) => config?.isPublic);

    const unexpectedRoutes = publicRoutes.filter(
      ({ url, schema }) =>
        !PUBLIC_OPERATIONS.includes(schema?.operationId) &&
        !PUBLIC_PAGE_PREFIXES.some((prefix) => url.startsWith(prefix)),
    );

    expect([...new Set(unexpectedRoutes.map(({ url }) => url))]).toEqual([]);
  });

  it('under /api has a verb-and-noun operationId', async () => {
    const routes = (await listProductionRoutes()).filter(({ url }) => url.startsWith('/api/'));

    expect(routes.filter(({ schema }) => !/^[a-z]+[A-Z]\w+$/.test(schema.operationId)).map(({ url }) => url)).toEqual(
      [],
    );
  });
});
