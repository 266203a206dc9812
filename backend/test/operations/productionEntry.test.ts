import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { createEnvironment, runAdmin, runServerUntilExit, startServer } from '../support/productionServer.js';

/** Resolves when the server has the headers of a keep-alive request, and waits for its body. */
async function startRequest(url) {
  const pendingRequest = request(`${url}/api/invite-previews`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');
  return pendingRequest;
}

describe('the production entry', { timeout: 180_000 }, () => {
  it('exits with status 1 and the names of the missing settings', () => {
    const { status, stderr } = runServerUntilExit({});

    expect(status).toBe(1);
    expect(stderr).toMatch(/PUBLIC_URL is missing.*MASTER_KEY is missing.*SMTP_URL is missing/s);
  });

  it('has no development routes', async () => {
    const { url } = await startServer();

    const statuses = await Promise.all(
      ['/api/health', '/dev/mail'].map(async (path) => (await fetch(url + path)).status),
    );

    expect(statuses).toEqual([200, 404]);
  });

  it('completes an in-flight request before it exits on SIGTERM', async () => {
    const { url, stop } = await startServer();
    const slowRequest = await startRequest(url);

    const exitCode = stop();
    setTimeout(() => slowRequest.end('{"token":"unknown"}'), 300);

    expect((await once(slowRequest, 'response'))[0].statusCode).toBe(404);
    expect(await exitCode).toBe(0);
  });

  it('closes the connection of a stalled request on SIGTERM', async () => {
    const { url, stop } = await startServer();
    const requestError = once(await startRequest(url), 'error');

    expect(await stop()).toBe(0);
    expect((await requestError)[0].code).toBe('ECONNRESET');
  });

  it('refuses a database that another server is using', async () => {
    const env = createEnvironment();
    await startServer(env);

    expect(runServerUntilExit(env)).toMatchObject({ status: 1, stderr: expect.stringContaining('Another Linden') });
  });

  it('starts a year after its last run only once the operator accepts the clock', async () => {
    const env = createEnvironment();
    await (await startServer(env)).stop();
    const laterEnv = { ...env, CLOCK_OFFSET_MS: String(365 * DAY_MS) };
    expect(runServerUntilExit(laterEnv)).toMatchObject({ status: 1, stderr: expect.stringContaining('accept-clock') });

    runAdmin(laterEnv, 'accept-clock');

    const { sendRequest } = await startServer(laterEnv);
    expect(await sendRequest('/api/health')).toMatchObject({ status: 'ok' });
  });
});

describe('the admin command', { timeout: 180_000 }, () => {
  it('restores the backup that it made', () => {
    const backupPath = runAdmin(createEnvironment(), 'backup').stdout.trim();

    expect(runAdmin(createEnvironment(), 'restore', backupPath)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('Restored'),
    });
  });
});
