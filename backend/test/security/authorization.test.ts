import { describe, expect, it } from 'vitest';
import { listResourceTypesWith, RESOURCES } from '../../src/db/resources/index.js';
import { createDemoApp, dumpRows, listIds, signInAs } from '../support/demoApp.js';
import { buildRequest, findIdTable, listReadRequests, sendRequest } from '../support/operations.js';
import {
  buildRequestsWithIds,
  extractIds,
  findViolations,
  hasIdInPath,
  sampleIdsByTable,
  SESSION_OPERATIONS,
} from './violations.js';

const VALIDATION_MESSAGE_PATTERN = /^(body|params|querystring)[/:]/;
const ACCOUNT_ROW_PATTERN = /^(users|sessions|notifications|billing_accounts) /;
const ACCOUNT_OPERATION_PATTERN = /Archive|Notification/;

function listAllIds(database) {
  return extractIds(dumpRows(database).join());
}

/** The ids in the rows that belong to the account `userId` and to no family. */
function listAccountIds(database, userId) {
  const accountRows = dumpRows(database).filter((row) => ACCOUNT_ROW_PATTERN.test(row) && row.includes(userId));
  return extractIds(accountRows.join());
}

/** The ids of the rows that a block of their author hides. */
function listAuthoredIds(database) {
  return listResourceTypesWith('blockedAuthorId').flatMap((type) => listIds(database, RESOURCES[type].table));
}

/** Sends each operation once as `caller`, with the first id of each table. */
async function sendEveryOperation(caller, idsByTable) {
  const responses = [];
  for (const operation of SESSION_OPERATIONS) {
    const request = buildRequest(operation, (table) => idsByTable[table][0]);
    responses.push({ operationId: operation.id, ...(await sendRequest(caller, operation, request)) });
  }
  return responses;
}

/** Creates a family for `caller`, and maps each table to an id that `caller` may use in a path. */
async function createOwnFamily(caller) {
  const { body: family } = await caller.post('/api/families', { name: 'Another family', profile: { name: 'Caller' } });
  const familyPath = `/api/families/${family.familyId}`;
  const createRow = async (path, body) => (await caller.post(path, body)).body.id;
  const period = { startsAt: '2040-01-01T10:00:00Z', endsAt: '2040-01-01T12:00:00Z' };
  return {
    families: family.familyId,
    people: family.personId,
    posts: await createRow(`${familyPath}/posts`, { text: 'Own', audience: 'all' }),
    events: await createRow(`${familyPath}/events`, { title: 'Own', place: '', isGiftExchange: false, ...period }),
    wish_lists: await createRow(`${familyPath}/wish-lists`, { title: 'Own' }),
    conversations: (await caller.get(`${familyPath}/conversations`)).body.items[0].id,
  };
}

/** A new member of the demo family, with every read request and every request for an authored row. */
async function createNewMemberScenario() {
  const { app, emma } = await createDemoApp();
  const idsByTable = sampleIdsByTable(app.database);
  const privateIds = new Set(listAuthoredIds(app.database));
  const otherUserIds = listIds(app.database, 'users');
  const caller = await app.addMember('Caller', { familyId: emma.familyId });
  const requests = [
    ...listReadRequests((table) => idsByTable[table]),
    ...buildRequestsWithIds(idsByTable).filter(({ request }) => hasIdInPath(request, privateIds)),
  ];
  return { app, caller, requests, privateIds, otherUserIds };
}

describe('the generated requests', { timeout: 300_000 }, () => {
  it('have a demo row for every id in a path', async () => {
    const { app } = await createDemoApp();
    const idsByTable = sampleIdsByTable(app.database);

    const pathParameters = SESSION_OPERATIONS.flatMap((operation) => operation.pathParameters);
    const tables = pathParameters.flatMap(({ name }) => findIdTable(name) ?? []);

    expect(tables.filter((table) => !idsByTable[table]?.length)).toEqual([]);
  });

  it('pass schema validation', async () => {
    const { app } = await createDemoApp();
    const idsByTable = sampleIdsByTable(app.database);

    const responses = await sendEveryOperation(await app.addMember('Outsider'), idsByTable);

    const invalidResponses = responses.filter(({ body }) => VALIDATION_MESSAGE_PATTERN.test(body.message));
    expect(invalidResponses.map(({ operationId, body }) => `${operationId}: ${body.message}`)).toEqual([]);
  });
});

describe('every operation that needs a session', { timeout: 300_000 }, () => {
  it('returns 401 without a session token', async () => {
    const { app } = await createDemoApp();

    const responses = await sendEveryOperation(app.anonymous, sampleIdsByTable(app.database));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([401]));
  });

  it('gives a member of another family no access to any row', async () => {
    const { app } = await createDemoApp();
    const idsByTable = sampleIdsByTable(app.database);
    const privateIds = new Set(listAllIds(app.database));
    const caller = await app.addMember('Outsider');
    const requests = buildRequestsWithIds(idsByTable, await createOwnFamily(caller));

    expect(await findViolations({ app, caller, requests, privateIds })).toEqual([]);
  });

  it('gives a removed member no access to any row outside their account', async () => {
    const { app, emma } = await createDemoApp();
    const caller = await signInAs(app, 'daniel@example.com');
    await emma.delete(`${emma.familyPath}/members/${caller.userId}`);
    const accountIds = listAccountIds(app.database, caller.userId);
    const privateIds = new Set(listAllIds(app.database).filter((id) => !accountIds.includes(id)));
    const idsByTable = sampleIdsByTable(app.database);
    for (const [table, ids] of Object.entries(idsByTable)) idsByTable[table] = ids.filter((id) => privateIds.has(id));
    const allRequests = buildRequestsWithIds(idsByTable, await createOwnFamily(caller));
    const requests = allRequests.filter(({ operation }) => !ACCOUNT_OPERATION_PATTERN.test(operation.id));

    expect(await findViolations({ app, caller, requests, privateIds })).toEqual([]);
  });

  it('gives a member whom every user blocked no access to authored rows', async () => {
    const { app, caller, requests, privateIds, otherUserIds } = await createNewMemberScenario();
    for (const userId of otherUserIds) app.block({ userId }, caller);

    expect(await findViolations({ app, caller, requests, privateIds })).toEqual([]);
  });

  // The control of the previous test: it shows that `requests` reach the authored rows.
  it('gives the same member access to authored rows without the blocks', async () => {
    const { app, caller, requests, privateIds } = await createNewMemberScenario();

    expect(await findViolations({ app, caller, requests, privateIds })).not.toEqual([]);
  });
});
