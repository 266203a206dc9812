import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDevApp } from '../../dev/createDevApp.js';
import { createDevDependencies } from '../../dev/dependencies.js';
import { createDevUser } from '../../dev/users.js';
import { openDatabase } from '../../src/db/database.js';
import { applyMigrations } from '../../src/db/migrations.js';
import { insertBlock } from '../../src/db/repositories/blocks.js';
import { createWorkerPool } from '../../src/gateways/workerPool.js';

export const TEST_START_TIME = '2027-06-01T12:00:00.000Z';

function serializeMigratedDatabase() {
  const database = openDatabase(':memory:');
  applyMigrations(database);
  return database.connection.serialize();
}

/** better-sqlite3 opens a buffer as an in-memory copy, so the migrations run once per process. */
const MIGRATED_DATABASE = serializeMigratedDatabase();

/** A thread takes seconds to load a task's modules, so the apps of one process share a pool and leave it open. */
const SHARED_WORKER_POOL = {
  ...createWorkerPool(new URL('../../dev/workerEntry.js', import.meta.url)),
  close: async () => undefined,
};

/** The real app on its own in-memory database, with a frozen clock. It closes when the test ends. */
export async function createTestApp({ now = TEST_START_TIME, config = {}, overrides = {} } = {}) {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'linden-test-'));
  const dependencies = {
    ...createDevDependencies({ databasePath: MIGRATED_DATABASE, dataDirectory, config }),
    workers: SHARED_WORKER_POOL,
    ...overrides,
  };
  dependencies.clock.freeze(now);
  const server = await createDevApp(dependencies);
  const routes = [];
  server.addHook('onRoute', (route) => void routes.push(route));
  await server.ready();
  onTestFinished(async () => {
    await server.close();
    rmSync(dataDirectory, { recursive: true, force: true });
  });
  const { context } = server;

  /** Each call also runs the jobs that it raised, and resolves to `{ status, body, headers, bytes }`. */
  function createClient(token?: string) {
    async function sendRequest(method, url, payload?, headers = {}) {
      const authorization = token ? { authorization: `Bearer ${token}` } : {};
      const response = await server.inject({ method, url, payload, headers: { ...authorization, ...headers } });
      await context.jobs.runDueJobs();
      const isJson = String(response.headers['content-type']).includes('json') && response.body !== '';
      const body = isJson ? response.json() : response.body;
      return { status: response.statusCode, body, headers: response.headers, bytes: response.rawPayload };
    }
    return {
      request: sendRequest,
      get: (url, headers?) => sendRequest('GET', url, undefined, headers),
      post: (url, payload = {}, headers?) => sendRequest('POST', url, payload, headers),
      put: (url, payload?, headers?) => sendRequest('PUT', url, payload, headers),
      patch: (url, payload, headers?) => sendRequest('PATCH', url, payload, headers),
      delete: (url, headers?) => sendRequest('DELETE', url, undefined, headers),
    };
  }

  /** Adds a signed-in member, in a new family unless `profile.familyId` is given. */
  async function addMember(name, profile = {}) {
    const email = `${name.toLowerCase().replace(/\W/g, '')}@example.com`;
    const user = createDevUser(context, { name, email, ...profile });
    await context.jobs.runDueJobs();
    return { ...user, ...createClient(user.token), name, email, familyPath: `/api/families/${user.familyId}` };
  }

  return {
    ...dependencies,
    server,
    routes,
    context,
    dataDirectory,
    createClient,
    addMember,
    anonymous: createClient(),
    block: (blocker, blocked) =>
      insertBlock(context.database, { blockerId: blocker.userId, blockedId: blocked.userId }),
    /** Moves the clock and runs every job that becomes due. */
    async setTime(instant) {
      dependencies.clock.freeze(instant);
      await context.jobs.runDueJobs();
    },
    /** Opens a loopback port, for sockets and uploads, and returns the base URL. */
    async listen() {
      if (!server.server.listening) dependencies.config.publicUrl = await server.listen({ host: '127.0.0.1', port: 0 });
      return dependencies.config.publicUrl;
    },
  };
}

/** One family of Ann (its admin), Ben, Cleo and Dan, and an outsider from another family. */
export async function createTestFamily(options = {}) {
  const app = await createTestApp(options);
  const ann = await app.addMember('Ann');
  const { familyId, familyPath } = ann;
  return {
    app,
    familyId,
    familyPath,
    ann,
    ben: await app.addMember('Ben', { familyId }),
    cleo: await app.addMember('Cleo', { familyId }),
    dan: await app.addMember('Dan', { familyId }),
    outsider: await app.addMember('Outsider'),
  };
}
