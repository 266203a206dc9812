import { existsSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { DEMO_PASSWORD } from '../../dev/demo/logins.js';
import { createDemoApp, dumpRows, listIds, signInAs } from '../support/demoApp.js';
import { confirmIdentityByCode, readMailLinkPath } from '../support/mail.js';
import { listReadRequests, sendRequest } from '../support/operations.js';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';

async function deleteAccount(app, member) {
  await confirmIdentityByCode(app, member);
  expect((await member.delete('/api/account')).status).toBe(200);
}

/**
 * Pauses the job runner, runs `beforeDeletion`, and deletes the account of `member`. `purgeAccountJob` stays queued.
 */
async function deleteAccountWithoutJobs(app, member, beforeDeletion = () => undefined) {
  await confirmIdentityByCode(app, member);
  const pausedJobs = vi.spyOn(app.context.jobs, 'runDueJobs').mockResolvedValue();
  await beforeDeletion();
  expect((await member.delete('/api/account')).status).toBe(200);
  return { resumeJobs: () => pausedJobs.mockRestore() };
}

async function listReadableIds(member, requests) {
  const ids = new Set();
  for (const { operation, request } of requests) {
    const { status, body } = await sendRequest(member, operation, request);
    const foundIds = status === 200 ? JSON.stringify(body).match(/[0-9a-f]{8}-[0-9a-f-]{27}/g) : null;
    foundIds?.forEach((id) => ids.add(`${operation.id} ${id}`));
  }
  return ids;
}

/** The deletion's jobs add notifications, which would move older ones past the default `limit`. */
function includeAllNotifications({ operation, request }) {
  if (operation.id !== 'listNotifications') return { operation, request };
  return { operation, request: { ...request, query: { ...request.query, limit: 100 } } };
}

describe('deleting an account', { timeout: 180_000 }, () => {
  it('returns IDENTITY_CONFIRMATION_REQUIRED without a confirmed identity', async () => {
    const { ann } = await createTestFamily();

    expect((await ann.delete('/api/account')).body.code).toBe('IDENTITY_CONFIRMATION_REQUIRED');
  });

  it('leaves no row with its id or address', async () => {
    const { app, emma } = await createDemoApp();

    await deleteAccount(app, emma);

    expect(dumpRows(app.database).filter((row) => row.includes(emma.userId) || row.includes(emma.email))).toEqual([]);
  });

  it('returns none of its content ids before purgeAccountJob has run', async () => {
    const { app, emma } = await createDemoApp();
    const helen = await signInAs(app, 'helen@example.com');
    const requests = listReadRequests((table) => listIds(app.database, table).slice(0, 12)).map(
      includeAllNotifications,
    );
    const { resumeJobs } = await deleteAccountWithoutJobs(app, emma);
    const idsBeforeRemoval = await listReadableIds(helen, requests);

    resumeJobs();
    await app.context.jobs.runDueJobs();

    const idsAfterRemoval = await listReadableIds(helen, requests);
    expect(idsBeforeRemoval.size).toBeGreaterThan(100);
    // The user id stays in other rows' lists of viewers and hosts until `purgeAccountJob` runs.
    const isExpected = (id) => idsAfterRemoval.has(id) || id.endsWith(emma.userId);
    expect([...idsBeforeRemoval].filter((id) => !isExpected(id))).toEqual([]);
  });

  it('hides its posts from a member who joins before purgeAccountJob has run', async () => {
    const { app, ann, ben, outsider, familyPath } = await createTestFamily();
    await ben.post(`${familyPath}/posts`, { text: 'Hello', audience: 'all' });
    const { body: invite } = await ann.post(`${familyPath}/invites`, { relationType: 'child' });
    await deleteAccountWithoutJobs(app, ben);

    await outsider.post('/api/invite-acceptances', { invite: { token: invite.url.split('/').at(-1) } });

    expect((await outsider.get(`${familyPath}/posts`)).body.items).toEqual([]);
  });

  it('inserts no row into blocks', async () => {
    const { app, ben } = await createTestFamily();

    await deleteAccountWithoutJobs(app, ben);

    expect(app.database.all('SELECT * FROM blocks')).toEqual([]);
  });

  it('sends no push for a postCreated job that runs after the deletion', async () => {
    const { app, ben, familyPath } = await createTestFamily();
    const sendPush = vi.spyOn(app.push, 'send');
    const { resumeJobs } = await deleteAccountWithoutJobs(app, ben, () =>
      ben.post(`${familyPath}/posts`, { text: 'Hello', audience: 'all' }),
    );

    resumeJobs();
    await app.context.jobs.runDueJobs();

    expect(sendPush).not.toHaveBeenCalled();
  });

  it('returns 401 for its session before purgeAccountJob has run', async () => {
    const { app, ben } = await createTestFamily();

    await deleteAccountWithoutJobs(app, ben);

    expect((await ben.get('/api/account')).status).toBe(401);
  });

  it('returns WRONG_CREDENTIALS for its password before purgeAccountJob has run', async () => {
    const { app, emma } = await createDemoApp();

    await deleteAccountWithoutJobs(app, emma);

    const signIn = await app.anonymous.post('/api/auth/sign-in', { email: emma.email, password: DEMO_PASSWORD });
    expect(signIn.body.code).toBe('WRONG_CREDENTIALS');
  });

  it('causes no 5xx response to another member’s read operations', async () => {
    const { app, emma } = await createDemoApp();
    await deleteAccount(app, emma);
    const helen = await signInAs(app, 'helen@example.com');

    const failures = [];
    for (const { operation, request } of listReadRequests((table) => listIds(app.database, table).slice(0, 12))) {
      if ((await sendRequest(helen, operation, request)).status >= 500) failures.push(operation.id);
    }

    expect(failures).toEqual([]);
  });

  it('removes the family with its last account', async () => {
    const { app } = await createDemoApp();

    for (const email of app.database.pluck('SELECT email FROM users'))
      await deleteAccount(app, await signInAs(app, email));

    expect(listIds(app.database, 'people')).toEqual([]);
  });

  it('removes its files', async () => {
    const { app, ben, familyPath } = await createTestFamily();
    const mediaId = await uploadPhoto(app, ben);
    await ben.post(`${familyPath}/posts`, { text: '', audience: 'all', mediaIds: [mediaId] });

    await deleteAccount(app, ben);
    await app.setTime('2027-06-01T13:00:00Z');

    expect(existsSync(app.mediaStorage.getPath(mediaId, 'full'))).toBe(false);
  });

  it('converts its Person to a placeholder with only a name', async () => {
    const { app, ann, familyId, familyPath } = await createTestFamily();
    const eve = await app.addMember('Eve', { familyId, birthDate: '1990-01-01' });

    await deleteAccount(app, eve);

    const { body: tree } = await ann.get(`${familyPath}/tree`);
    expect(tree.people.find(({ id }) => id === eve.personId)).toMatchObject({
      name: 'Eve',
      kind: 'placeholder',
      birthDate: null,
    });
  });

  it('promotes the earliest other member when it was the last admin', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();

    await deleteAccount(app, ann);

    const accounts = await Promise.all([ben, cleo, dan].map((member) => member.get('/api/account')));
    expect(accounts.map(({ body }) => body.memberships[0].isAdmin)).toEqual([true, false, false]);
  });

  it.each([
    ['get', 200],
    ['post', 401],
  ])(
    'from the web page, after a %s of the mailed link, answers the session with %i',
    async (method, expectedStatus) => {
      const { app, ben } = await createTestFamily();
      await app.anonymous.request('POST', '/delete-account', `email=${ben.email}`, {
        'content-type': 'application/x-www-form-urlencoded',
      });

      await app.anonymous[method](readMailLinkPath(app, ben.email));

      expect((await ben.get('/api/account')).status).toBe(expectedStatus);
    },
  );

  it('shows a mistyped address again on the web page, as text', async () => {
    const { app } = await createTestFamily();

    const { body } = await app.anonymous.request('POST', '/delete-account', 'email=%22%3Eben', {
      'content-type': 'application/x-www-form-urlencoded',
    });

    expect(body).toContain('value="&quot;&gt;ben"');
  });
});
