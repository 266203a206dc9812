import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { spawnTestServer } from '../../../scripts/spawnTestServer.cjs';
import { createGedcomFile } from '../../bench/gedcomFile.js';
import { openDatabase } from '../../src/db/database.js';
import { createDiskMediaStorage } from '../../src/gateways/mediaStorage.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { createPhotoBytes, uploadBytes } from '../support/uploads.js';

const KILL_COUNT = Number(process.env.CRASH_TEST_KILL_COUNT ?? 5);
const IMPORTED_PERSON_COUNT = 3000;

async function callApi(serverUrl, { token, path, body, key = randomUUID() }) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', 'idempotency-key': key };
  const response = await fetch(serverUrl + path, {
    method: body ? 'POST' : 'GET',
    headers,
    body: body && JSON.stringify(body),
  });
  expect(response.status).toBe(200);
  return response.json();
}

/** Sends numbered writes until the server exits. Like the app's queue, it first retries the unacknowledged one. */
function createWriter(createWrite) {
  const acknowledged = [];
  let pendingWrite;
  async function sendNext(serverUrl) {
    pendingWrite ??= { key: randomUUID(), ...(await createWrite(serverUrl)) };
    await callApi(serverUrl, pendingWrite);
    acknowledged.push(pendingWrite.body.text);
    pendingWrite = undefined;
  }
  async function sendUntilKilled(serverUrl) {
    // fetch rejects with a TypeError when the connection is lost.
    while (
      await sendNext(serverUrl).then(
        () => true,
        (error) => !(error instanceof TypeError) && Promise.reject(error),
      )
    );
  }
  return { acknowledged, sendNext, sendUntilKilled };
}

async function createWriters(serverUrl) {
  const ann = await callApi(serverUrl, { path: '/dev/users', body: { name: 'Ann', email: 'ann@example.com' } });
  await callApi(serverUrl, {
    path: '/dev/users',
    body: { name: 'Ben', email: 'ben@example.com', familyId: ann.familyId },
  });
  const { token } = ann;
  const postsPath = `/api/families/${ann.familyId}/posts`;
  const { items: conversations } = await callApi(serverUrl, {
    token,
    path: `/api/families/${ann.familyId}/conversations`,
  });
  const photoBytes = await createPhotoBytes();
  return [
    createWriter(() => ({ token, path: postsPath, body: { text: randomUUID(), audience: 'all' } })),
    createWriter(() => ({
      token,
      path: `/api/conversations/${conversations[0].id}/messages`,
      body: { text: randomUUID() },
    })),
    createWriter(async (url) => {
      const { mediaId } = await uploadBytes({ listen: () => url }, ann, 'photo', photoBytes);
      return { token, path: postsPath, body: { text: randomUUID(), audience: 'all', mediaIds: [mediaId] } };
    }),
  ];
}

/** A server on a database file, with one member, and a second connection that reads its rows. */
async function startServerWithReader() {
  const databasePath = join(createTemporaryDirectory(), 'linden.sqlite');
  const server = await spawnTestServer({ DATABASE_PATH: databasePath });
  const ann = await callApi(server.url, { path: '/dev/users', body: { name: 'Ann', email: 'ann@example.com' } });
  const database = openDatabase(databasePath);
  const countRows = (table) => database.pluck(`SELECT count(*) FROM ${table}`)[0];
  const sendApiRequest = (method, path, body?, contentType = 'application/json') =>
    fetch(server.url + path, {
      method,
      body,
      headers: { authorization: `Bearer ${ann.token}`, ...(body && { 'content-type': contentType }) },
    }).then((response) => response.json());
  const preview = await sendApiRequest(
    'POST',
    `/api/families/${ann.familyId}/gedcom-imports`,
    createGedcomFile(IMPORTED_PERSON_COUNT),
    'application/octet-stream',
  );

  /** Returns the number of people that were stored at the time of the kill. */
  async function killAndRestart(isKillDue) {
    await vi.waitUntil(() => isKillDue(countRows('people')), { interval: 2, timeout: 60_000 });
    await server.stop('SIGKILL');
    const personCount = countRows('people');
    const restartedServer = await spawnTestServer({ DATABASE_PATH: databasePath });
    await callApi(restartedServer.url, { path: '/dev/push' });
    await restartedServer.stop();
    return personCount;
  }
  return { ann, database, countRows, sendApiRequest, killAndRestart, importPath: `/api/gedcom-imports/${preview.id}` };
}

describe('a restart after SIGKILL during runInTimeSlices', { timeout: 180_000 }, () => {
  it('rolls a GEDCOM commit back', async () => {
    const { sendApiRequest, importPath, killAndRestart, countRows } = await startServerWithReader();
    const commit = sendApiRequest('POST', `${importPath}/commit`, '{}').catch(() => 'lost');

    await killAndRestart((personCount) => personCount > 1);

    expect([await commit, countRows('people'), countRows('relationships')]).toEqual(['lost', 1, 0]);
  });

  it('finishes a GEDCOM undo', async () => {
    const { sendApiRequest, importPath, killAndRestart, countRows } = await startServerWithReader();
    await sendApiRequest('POST', `${importPath}/commit`, '{}');
    await sendApiRequest('DELETE', importPath);

    const personCountAtKill = await killAndRestart((personCount) => personCount < IMPORTED_PERSON_COUNT);

    expect(personCountAtKill).toBeGreaterThan(1);
    expect([countRows('people'), countRows('gedcom_imports')]).toEqual([1, 0]);
  });

  it('finishes deleting an account and its family', async () => {
    const { database, sendApiRequest, importPath, killAndRestart, countRows } = await startServerWithReader();
    await sendApiRequest('POST', `${importPath}/commit`, '{}');
    database.run('UPDATE sessions SET identity_confirmed_at = :now', { now: new Date().toISOString() });
    await sendApiRequest('DELETE', '/api/account');

    const personCountAtKill = await killAndRestart(() => countRows('relationships') < IMPORTED_PERSON_COUNT);

    expect(personCountAtKill).toBeGreaterThan(0);
    expect(['users', 'credentials', 'families', 'people'].map(countRows)).toEqual([0, 0, 0, 0]);
  });
});

describe('the server process', () => {
  it(
    `keeps every acknowledged write, file and notification exactly once through ${KILL_COUNT} kills`,
    { timeout: 60_000 * KILL_COUNT },
    async () => {
      const directory = createTemporaryDirectory();
      const startServer = () => spawnTestServer({ DATABASE_PATH: join(directory, 'linden.sqlite') });
      let server = await startServer();
      const writers = await createWriters(server.url);

      for (const delayMs of fc.sample(fc.noBias(fc.integer({ min: 50, max: 600 })), KILL_COUNT)) {
        const killServer = sleep(delayMs).then(() => server.stop('SIGKILL'));
        await Promise.all([killServer, ...writers.map((writer) => writer.sendUntilKilled(server.url))]);
        server = await startServer();
      }
      for (const writer of writers) await writer.sendNext(server.url);
      await callApi(server.url, { path: '/dev/push' });
      await server.stop();

      const database = openDatabase(join(directory, 'linden.sqlite'));
      const acknowledged = writers.flatMap((writer) => writer.acknowledged);
      const storage = createDiskMediaStorage(directory);
      expect(database.pluck('SELECT text FROM posts UNION ALL SELECT text FROM messages').sort()).toEqual(
        acknowledged.sort(),
      );
      expect(database.pluck('SELECT sum(count) FROM notifications')).toEqual([acknowledged.length]);
      expect(
        database
          .pluck('SELECT media_id FROM media_attachments')
          .filter((id) => !existsSync(storage.getPath(id, 'full'))),
      ).toEqual([]);
      expect(database.connection.pragma('integrity_check', { simple: true })).toBe('ok');
    },
  );
});
