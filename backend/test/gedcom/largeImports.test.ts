import { describe, expect, it, vi } from 'vitest';
import { createGedcomFile } from '../../bench/gedcomFile.js';
import { fetchTree } from '../people/support.js';
import { createTestApp } from '../support/testApp.js';
import { importFile, previewFile } from './support.js';

const PERSON_COUNT = 1000;
const FILE = createGedcomFile(PERSON_COUNT);

/** Sends a request without running its jobs. */
function injectRequest(app, member, method, url, payload?) {
  return app.server.inject({ method, url, payload, headers: { authorization: `Bearer ${member.token}` } });
}

const countStoredPeople = (app, { familyId }) =>
  app.database.pluck('SELECT count(*) FROM people WHERE family_id = :familyId', { familyId })[0];

const createAppWithoutLogging = () => createTestApp({ config: { logLevel: 'silent' } });

/** Resolves between two transactions of the commit. */
async function startCommit(app, member) {
  const { body: preview } = await previewFile(member, FILE);
  const commit = injectRequest(app, member, 'POST', `/api/gedcom-imports/${preview.id}/commit`, {});
  const response = Promise.resolve(commit);
  await vi.waitUntil(() => countStoredPeople(app, member) > 1, { interval: 1, timeout: 60_000 });
  return { response, commitPath: `/api/gedcom-imports/${preview.id}/commit` };
}

function failNextWrite(app) {
  vi.spyOn(app.database, 'run').mockImplementationOnce(() => {
    throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  });
}

describe('an import of many transactions', () => {
  it('serves another family’s request before it finishes', async () => {
    const app = await createAppWithoutLogging();
    const [ann, outsider] = [await app.addMember('Ann'), await app.addMember('Outsider')];
    const { response } = await startCommit(app, ann);

    const firstResponse = await Promise.race([
      response,
      injectRequest(app, outsider, 'GET', `/api/people/${outsider.personId}`),
    ]);

    expect(firstResponse.json().id).toBe(outsider.personId);
    await response;
  });

  it('returns the complete tree to a request that arrives during the commit', async () => {
    const app = await createAppWithoutLogging();
    const ann = await app.addMember('Ann');
    await startCommit(app, ann);

    const tree = await fetchTree(ann);

    expect(tree.people).toHaveLength(PERSON_COUNT + 1);
    expect(tree).toEqual(await fetchTree(ann));
  });

  it('leaves the tree as it was if a write fails midway', async () => {
    const app = await createAppWithoutLogging();
    const ann = await app.addMember('Ann');
    const expected = await fetchTree(ann);
    const { response } = await startCommit(app, ann);

    failNextWrite(app);

    expect((await response).json().code).toBe('STORAGE_FULL');
    expect(await fetchTree(ann)).toEqual(expected);
  });

  it('can be committed again after a failure', async () => {
    const app = await createAppWithoutLogging();
    const ann = await app.addMember('Ann');
    const { response, commitPath } = await startCommit(app, ann);
    failNextWrite(app);
    await response;

    await ann.post(commitPath);

    expect((await fetchTree(ann)).people).toHaveLength(PERSON_COUNT + 1);
  });

  it('is absent from search results once its undo is acknowledged', async () => {
    const app = await createAppWithoutLogging();
    const ann = await app.addMember('Ann');
    const { body } = await importFile(ann, FILE);

    await injectRequest(app, ann, 'DELETE', `/api/gedcom-imports/${body.id}`);

    expect((await injectRequest(app, ann, 'GET', `${ann.familyPath}/search?query=holm`)).json().items).toEqual([]);
  });
});
