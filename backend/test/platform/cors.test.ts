import { describe, expect, it } from 'vitest';
import { createTestApp } from '../support/testApp.js';

describe('CORS of the dev entry', () => {
  it('sets Access-Control-Allow-Origin on a 401 response', async () => {
    const app = await createTestApp();
    const origin = 'http://localhost:8081';

    const { status, headers } = await app.anonymous.request('GET', '/api/account', undefined, { origin });

    expect([status, headers['access-control-allow-origin']]).toEqual([401, origin]);
  });
});
