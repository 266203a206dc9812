// Builds requests that carry another family's ids, and detects what such requests read or change.
import { dumpRows, listIds, listTables } from '../support/demoApp.js';
import { buildRequest, formatUrl, OPERATIONS, sendRequest } from '../support/operations.js';

const ID_PATTERN = /[0-9a-f]{8}(?:-?[0-9a-f]{4}){3}-?[0-9a-f]{12}/g;
const IDS_PER_TABLE = 4;

/** Excludes `signOut`, which would end the caller's session. */
export const SESSION_OPERATIONS = OPERATIONS.filter(({ id, isPublic }) => !isPublic && id !== 'signOut');

export function extractIds(text) {
  return text.match(ID_PATTERN) ?? [];
}

function hasIdColumn(database, table) {
  return database.pluck(`SELECT name FROM pragma_table_info('${table}')`).includes('id');
}

/** Maps each table to `IDS_PER_TABLE` of its ids: half from its first rows and half from its last. */
export function sampleIdsByTable(database) {
  const idsByTable = {};
  for (const table of listTables(database).filter((name) => hasIdColumn(database, name))) {
    const ids = listIds(database, table);
    idsByTable[table] = [...new Set([...ids.slice(0, IDS_PER_TABLE / 2), ...ids.slice(-IDS_PER_TABLE / 2)])];
  }
  return idsByTable;
}

/**
 * Returns two requests for each operation and each sampled id: one with `targetIdsByTable` everywhere, and one with
 * `ownIdByTable` in the path, which passes the path's access check and so tests the ids in the query and the body.
 */
export function buildRequestsWithIds(targetIdsByTable, ownIdByTable = {}) {
  const distinctRequests = new Map();
  for (const operation of SESSION_OPERATIONS) {
    for (let index = 0; index < IDS_PER_TABLE; index++) {
      const getTargetId = (table) => targetIdsByTable[table][index % targetIdsByTable[table].length];
      const getOwnId = (table) => ownIdByTable[table] ?? getTargetId(table);
      for (const request of [buildRequest(operation, getTargetId), buildRequest(operation, getOwnId, getTargetId)]) {
        distinctRequests.set(`${operation.id} ${JSON.stringify(request)}`, { operation, request });
      }
    }
  }
  return [...distinctRequests.values()];
}

export function hasIdInPath(request, ids) {
  return Object.values(request.path).some((value) => ids.has(value));
}

/** An error response may repeat an id that `request` contained. */
function leaksPrivateId(request, response, privateIds) {
  const repeatableIds = response.status >= 400 ? extractIds(JSON.stringify(request)) : [];
  return extractIds(response.bytes.toString()).some((id) => privateIds.has(id) && !repeatableIds.includes(id));
}

/** `unblockUser` is idempotent and returns 200 for any id. */
function acceptsPrivatePath(operation, request, response, privateIds) {
  return response.status < 400 && hasIdInPath(request, privateIds) && operation.id !== 'unblockUser';
}

/** The rows that were inserted or deleted. An updated row appears in both its versions. */
function listChangedRows(rowsBefore, rowsAfter) {
  return [...rowsBefore, ...rowsAfter].filter((row) => rowsBefore.has(row) !== rowsAfter.has(row));
}

/** Sends `requests` as `caller`, and returns one line for each way in which they read or changed `privateIds`. */
export async function findViolations({ app, caller, requests, privateIds }) {
  const violations = [];
  const rowsBefore = new Set(dumpRows(app.database));

  for (const { operation, request } of requests) {
    const response = await sendRequest(caller, operation, request);
    const label = `${operation.id} ${response.status} ${formatUrl(operation, request)}`;
    if (leaksPrivateId(request, response, privateIds)) violations.push(`leaked id: ${label}`);
    if (acceptsPrivatePath(operation, request, response, privateIds)) violations.push(`accepted path: ${label}`);
    if (response.status >= 500) violations.push(`server error: ${label}`);
  }

  for (const row of listChangedRows(rowsBefore, new Set(dumpRows(app.database)))) {
    if (extractIds(row).some((id) => privateIds.has(id))) violations.push(`changed row: ${row}`);
  }
  return violations;
}
