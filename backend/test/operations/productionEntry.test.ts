import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDirectory } from '../support/directories.js';
import { PRODUCTION_ENVIRONMENT } from '../support/production.js';

const ENTRY_PATH = join(process.env.TEST_SERVER_DIRECTORY, 'src/server.js');
const ADMIN_PATH = join(process.env.TEST_SERVER_DIRECTORY, 'src/cli/admin.js');

function createEnvironment() {
  const directory = createTemporaryDirectory();
  const directories = { DATA_DIRECTORY: join(directory, 'data'), BACKUP_DIRECTORY: join(directory, 'backups') };
  return { ...PRODUCTION_ENVIRONMENT, ...directories, PORT: '0' };
}

async function startServer() {
  const server = spawn(process.execPath, [ENTRY_PATH], { env: createEnvironment() });
  onTestFinished(() => void server.kill('SIGKILL'));
  const [line] = await once(createInterface(server.stdout), 'line');
  return { server, url: /http:[^"]+/.exec(line)[0] };
}

describe('the production entry', { timeout: 180_000 }, () => {
  it('exits with status 1 and the names of the missing settings', () => {
    const { status, stderr } = spawnSync(process.execPath, [ENTRY_PATH], {
      env: {},
      encoding: 'utf8',
    });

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
    const { server, url } = await startServer();
    const exit = once(server, 'exit');
    const slowRequest = request(`${url}/api/invite-previews`, {
      method: 'POST',
      agent: false,
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(slowRequest, 'continue');

    server.kill('SIGTERM');
    setTimeout(() => slowRequest.end('{"token":"unknown"}'), 300);

    expect((await once(slowRequest, 'response'))[0].statusCode).toBe(404);
    expect(await exit).toEqual([0, null]);
  });
});

describe('the admin command', { timeout: 180_000 }, () => {
  it('restores the backup that it made', () => {
    const runAdmin = (env, ...args) => spawnSync(process.execPath, [ADMIN_PATH, ...args], { env, encoding: 'utf8' });
    const backupPath = runAdmin(createEnvironment(), 'backup').stdout.trim();

    expect(runAdmin(createEnvironment(), 'restore', backupPath)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('Restored'),
    });
  });
});
