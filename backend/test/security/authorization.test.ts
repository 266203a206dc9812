import { describe, expect, it } from 'vitest';
import { createDemoApp, dumpRows, listIds, listTables, signInAs } from '../support/demoApp.js';
import {
  buildRequest,
  findIdTable,
  formatUrl,
  listReadRequests,
  OPERATIONS,
  sendRequest,
} from '../support/operations.js';

const ID_PATTERN = /[0-9a-f]{8}(?:-?[0-9a-f]{4}){3}-?[0-9a-f]{12}/g;
const IDS_PER_TABLE = 4;
const SESSION_OPERATIONS = OPERATIONS.filter(({ id, isPublic }) => !isPublic && id !== 'signOut');

/** Content that has one author, which a block hides in every feature. */
const AUTHORED_TABLES = [
  'posts',
  'comments',
  'messages',
  'answers',
  'journals',
  'gift_ideas',
  'time_capsules',
  'time_capsule_items',
];

const findIds = (text) => text.match(ID_PATTERN) ?? [];

/** The first and last few ids of each table, as they are now. */
function sampleIds(database) {
  const tables = listTables(database).filter((table) =>
    database.get(`SELECT 1 FROM pragma_table_info('${table}') WHERE name = 'id'`),
  );
  return Object.fromEntries(
    tables.map((table) => {
      const ids = listIds(database, table);
      return [table, [...new Set([...ids.slice(0, IDS_PER_TABLE / 2), ...ids.slice(-IDS_PER_TABLE / 2)])]];
    }),
  );
}

/** Each operation with the family's ids throughout, and with the caller's own ids in the path and the family's in the body. */
function listRequests(familyIds, ownIds) {
  return SESSION_OPERATIONS.flatMap((operation) => {
    const requests = Array.from({ length: IDS_PER_TABLE }, (_item, index) => {
      const findFamilyId = (table) => familyIds[table][index % familyIds[table].length];
      return [
        buildRequest(operation, findFamilyId),
        buildRequest(operation, (table) => ownIds[table] ?? findFamilyId(table), findFamilyId),
      ];
    }).flat();
    return [...new Map(requests.map((request) => [JSON.stringify(request), { operation, request }])).values()];
  });
}

/** Sends the requests, and lists each private id that came back and each row about one that changed. */
async function findViolations(app, caller, requests, privateIds) {
  const violations = [];
  const rowsBefore = new Set(dumpRows(app.database));
  for (const { operation, request } of requests) {
    const { status, bytes } = await sendRequest(caller, operation, request);
    const sentIds = status < 400 ? [] : findIds(JSON.stringify(request));
    const leakedIds = findIds(bytes.toString()).filter((id) => privateIds.has(id) && !sentIds.includes(id));
    const hasPrivatePath = Object.values(request.path).some((id) => privateIds.has(id));
    // Unblocking is idempotent, and answers the same for any id.
    const isAllowed = status < 400 && hasPrivatePath && operation.id !== 'unblockUser';
    if (leakedIds.length > 0 || isAllowed || status >= 500)
      violations.push(`${operation.id} ${status} ${formatUrl(operation, request)}`);
  }
  const rowsAfter = new Set(dumpRows(app.database));
  const changedRows = [...rowsBefore, ...rowsAfter].filter((row) => rowsBefore.has(row) !== rowsAfter.has(row));
  return [...violations, ...changedRows.filter((row) => findIds(row).some((id) => privateIds.has(id)))];
}

async function createOwnFamily(caller) {
  const { body: family } = await caller.post('/api/families', { name: 'Another family', profile: { name: 'Caller' } });
  const familyPath = `/api/families/${family.familyId}`;
  const createId = async (path, body) => (await caller.post(path, body)).body.id;
  const period = { startsAt: '2040-01-01T10:00:00Z', endsAt: '2040-01-01T12:00:00Z' };
  return {
    families: family.familyId,
    people: family.personId,
    posts: await createId(`${familyPath}/posts`, { text: 'Own', audience: 'all' }),
    events: await createId(`${familyPath}/events`, { title: 'Own', place: '', isGiftExchange: false, ...period }),
    wish_lists: await createId(`${familyPath}/wish-lists`, { title: 'Own' }),
    conversations: (await caller.get(`${familyPath}/conversations`)).body.items[0].id,
  };
}

describe('every operation', { timeout: 300_000 }, () => {
  it('has ids to test with, and an example that passes validation', async () => {
    const { app } = await createDemoApp();
    const ids = sampleIds(app.database);
    const outsider = await app.addMember('Outsider');
    const pathTables = SESSION_OPERATIONS.flatMap(({ pathParameters }) =>
      pathParameters.map(({ name }) => findIdTable(name)),
    );
    expect(pathTables.filter((table) => table && !ids[table]?.length)).toEqual([]);

    const invalidExamples = [];
    for (const operation of SESSION_OPERATIONS) {
      const { body } = await sendRequest(
        outsider,
        operation,
        buildRequest(operation, (table) => ids[table][0]),
      );
      if (/^(body|params|querystring)[/:]/.test(body.message)) invalidExamples.push(`${operation.id}: ${body.message}`);
    }

    expect(invalidExamples).toEqual([]);
  });

  it('answers 401 to a signed-out caller', async () => {
    const { app } = await createDemoApp();
    const ids = sampleIds(app.database);

    const statuses = new Set();
    for (const operation of SESSION_OPERATIONS) {
      statuses.add(
        (
          await sendRequest(
            app.anonymous,
            operation,
            buildRequest(operation, (table) => ids[table][0]),
          )
        ).status,
      );
    }

    expect([...statuses]).toEqual([401]);
  });

  it('shows and changes nothing for a member of another family', async () => {
    const { app } = await createDemoApp();
    const familyIds = sampleIds(app.database);
    const privateIds = new Set(findIds(dumpRows(app.database).join()));
    const outsider = await app.addMember('Outsider');

    const requests = listRequests(familyIds, await createOwnFamily(outsider));

    expect(await findViolations(app, outsider, requests, privateIds)).toEqual([]);
  });

  it('shows and changes nothing for a removed member', async () => {
    const { app, emma } = await createDemoApp();
    const daniel = await signInAs(app, 'daniel@example.com');
    await emma.delete(`${emma.familyPath}/members/${daniel.userId}`);
    // What belongs to the account itself stays open to it.
    const accountRows = dumpRows(app.database).filter(
      (row) => row.includes(daniel.userId) && /^(users|sessions|notifications|billing_accounts) /.test(row),
    );
    const accountIds = findIds(accountRows.join());
    const privateIds = new Set(findIds(dumpRows(app.database).join()).filter((id) => !accountIds.includes(id)));
    const familyIds = Object.entries(sampleIds(app.database)).map(([table, ids]) => [
      table,
      ids.filter((id) => privateIds.has(id)),
    ]);

    const requests = listRequests(Object.fromEntries(familyIds), await createOwnFamily(daniel)).filter(
      ({ operation }) => !/Archive|Notification/.test(operation.id),
    );

    expect(await findViolations(app, daniel, requests, privateIds)).toEqual([]);
  });

  it.each([
    ['shows and changes no authored content for a member whom everyone blocked', true],
    ['shows that content to the same member without the blocks', false],
  ])('%s', async (_title, isBlocked) => {
    const { app, emma } = await createDemoApp();
    const { database } = app;
    const familyIds = sampleIds(database);
    const authoredIds = new Set(AUTHORED_TABLES.flatMap((table) => listIds(database, table)));
    const userIds = listIds(database, 'users');
    const caller = await app.addMember('Caller', { familyId: emma.familyId });
    if (isBlocked) userIds.forEach((userId) => app.block({ userId }, caller));
    const writes = listRequests(familyIds, {}).filter(({ request }) =>
      findIds(JSON.stringify(request.path)).some((id) => authoredIds.has(id)),
    );

    const violations = await findViolations(
      app,
      caller,
      [...listReadRequests((table) => familyIds[table]), ...writes],
      authoredIds,
    );

    if (isBlocked) expect(violations).toEqual([]);
    else expect(violations.length).toBeGreaterThan(0);
  });
});
