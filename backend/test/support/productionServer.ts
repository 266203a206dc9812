import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from './directories.js';
import { PRODUCTION_ENVIRONMENT } from './production.js';

const PRELOAD_ARGUMENTS = ['--import', new URL('./offsetDate.mjs', import.meta.url).href];
const ENTRY_PATH = join(process.env.TEST_SERVER_DIRECTORY, 'src/server.js');
const ADMIN_PATH = join(process.env.TEST_SERVER_DIRECTORY, 'src/cli/admin.js');

export function createEnvironment(variables = {}) {
  const directory = createTemporaryDirectory();
  const directories = { DATA_DIRECTORY: join(directory, 'data'), BACKUP_DIRECTORY: join(directory, 'backups') };
  return { ...PRODUCTION_ENVIRONMENT, ...directories, PORT: '0', ...variables };
}

/** Starts the compiled production entry, and resolves when it listens. */
export async function startServer(env = createEnvironment()) {
  const server = spawn(process.execPath, [...PRELOAD_ARGUMENTS, ENTRY_PATH], {
    env,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  onTestFinished(() => void server.kill('SIGKILL'));
  const exit = once(server, 'exit');
  const [line] = await once(createInterface(server.stdout), 'line');
  const url = /http:[^"]+/.exec(line)[0];

  async function sendRequest(path, { token = '', body = undefined } = {}) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const response = await fetch(url + path, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) });
    return response.json();
  }

  return {
    url,
    sendRequest,
    /** Sends SIGTERM, and resolves to the exit code. */
    async stop() {
      server.kill('SIGTERM');
      return (await exit)[0];
    },
    async setClockOffset(offsetMs) {
      server.send(offsetMs);
      await once(server, 'message');
    },
  };
}

/** For a server that is expected to refuse to start. */
export function runServerUntilExit(env) {
  return spawnSync(process.execPath, [...PRELOAD_ARGUMENTS, ENTRY_PATH], { env, encoding: 'utf8', timeout: 120_000 });
}

export function runAdmin(env, ...args) {
  return spawnSync(process.execPath, [...PRELOAD_ARGUMENTS, ADMIN_PATH, ...args], { env, encoding: 'utf8' });
}
