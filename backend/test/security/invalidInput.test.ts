import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { createDemoApp, listIds, signInAs } from '../support/demoApp.js';
import { buildRequest, OPERATIONS, sendRequest } from '../support/operations.js';
import { createTestFamily } from '../support/testApp.js';

const INVALID_VALUES = [
  null,
  '',
  -1,
  1e308,
  [],
  {},
  '\u0000',
  '\ud800',
  `"'; -- * AND (<script>`,
  '../../etc',
  'constructor',
  '0000-00-00',
  '9999-12-31',
  '0001-01-01',
  '9999-12-31T23:59:59-23:59',
  '0000-01-01T00:00:00+23:59',
  '+25:00',
  'x'.repeat(6000),
];
const RANDOM_VALUES = fc.sample(fc.jsonValue({ maxDepth: 2 }), 3);

/** Copies of `value` with one field at a time replaced, at every depth. */
function* mutateFields(value, extraFields = []) {
  if (typeof value !== 'object' || value === null) return;
  for (const field of new Set([...Object.keys(value), ...extraFields])) {
    for (const replacement of [...INVALID_VALUES, ...RANDOM_VALUES, ...mutateFields(value[field])]) {
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [field]: replacement });
    }
  }
}

function listInvalidRequests(operation, request) {
  const bodyFields = Object.keys(operation.bodySchema?.properties ?? {});
  // Optional ids are dropped from a second set, so that a refused id does not hide the other fields' checks.
  const minimalBody =
    request.body &&
    Object.fromEntries(
      Object.entries(request.body).filter(
        ([field]) => operation.bodySchema.required?.includes(field) ?? bodyFields.length === 0,
      ),
    );
  return [
    ...[...mutateFields(request.path)].map((path) => ({ ...request, path })),
    ...[
      ...mutateFields(
        request.query,
        operation.queryParameters.map(({ name }) => name),
      ),
    ].map((query) => ({ ...request, query })),
    ...[
      ...mutateFields(minimalBody, bodyFields),
      ...(operation.bodySchema ? [null, [], 'text', request.body] : []),
    ].map((body) => ({ ...request, body })),
  ];
}

describe('invalid input', () => {
  it('never produces a server error', { timeout: 900_000 }, async () => {
    const { app, emma } = await createDemoApp();
    const findOwnId = (table) => {
      const rows = app.database.all(`SELECT * FROM ${table}`);
      return (
        (rows.find((row) => Object.values(row).includes(emma.userId)) ?? rows[0])?.id ??
        listIds(app.database, 'posts')[0]
      );
    };
    // Deletions go last, so that the other operations still find their rows.
    const operations = OPERATIONS.toSorted(
      (first, second) => Number(first.method === 'DELETE') - Number(second.method === 'DELETE'),
    );

    const failures = new Set();
    const statusCounts = {};
    for (const operation of operations) {
      const caller = await signInAs(app, emma.email);
      for (const request of listInvalidRequests(operation, buildRequest(operation, findOwnId))) {
        const { status } = await sendRequest(caller, operation, request);
        statusCounts[status] = (statusCounts[status] ?? 0) + 1;
        if (status >= 500) failures.add(`${operation.id} ${JSON.stringify(request).slice(0, 300)}`);
      }
    }

    expect([...failures]).toEqual([]);
    // Many variants get past validation, so the services are exercised too.
    expect(statusCounts[200]).toBeGreaterThan(500);
  });

  it('is refused with the limit when the body is too large', async () => {
    const { ann, familyPath } = await createTestFamily();

    const { body } = await ann.post(`${familyPath}/posts`, {
      text: 'x'.repeat(LIMITS.requestBodyBytes),
      audience: 'all',
    });

    expect(body).toEqual({ code: 'LIMIT_EXCEEDED', message: expect.stringContaining(String(LIMITS.requestBodyBytes)) });
  });

  it('is refused with INVALID_INPUT when the body is not JSON', async () => {
    const { ann, familyPath } = await createTestFamily();

    const { body } = await ann.request('POST', `${familyPath}/posts`, '{"text":', {
      'content-type': 'application/json',
    });

    expect(body.code).toBe('INVALID_INPUT');
  });
});
