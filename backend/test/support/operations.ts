// Builds a valid request for any operation in openapi.json, so that a new route is covered without a new test.
import { readFileSync } from 'node:fs';
import { PROMPTS } from '../../src/services/stories/prompts/index.js';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    id: operation.operationId,
    method: method.toUpperCase(),
    path,
    isPublic: operation.security?.length === 0,
    pathParameters: (operation.parameters ?? []).filter((parameter) => parameter.in === 'path'),
    queryParameters: (operation.parameters ?? []).filter((parameter) => parameter.in === 'query'),
    bodySchema: operation.requestBody?.content['application/json']?.schema,
  })),
);

/** The id fields whose table does not follow from their name. The first match wins. */
const ID_TABLES = [
  [/^(parent|child)Ids$/, 'people'],
  [/(media|photo)Ids?$/i, 'media'],
  [/personIds?$|^(recipient|reader)Ids$/i, 'people'],
  [/^(userId|viewerIds|coHostIds|recipientId)$/, 'users'],
  [/^familyId$/, 'families'],
  [/^cardEntryId$/, 'card_entries'],
  [/^orderId$/, 'keepsake_orders'],
  [/^(id|hiddenItemIds|clientId)$/, 'posts'],
];

const EXAMPLE_VALUES = [
  [/^promptId$/, PROMPTS[0].id],
  [/^email$/, 'someone@example.com'],
  [/^month$/, new Date().toISOString().slice(0, 7)],
  [/^year$/, new Date().getFullYear()],
  [/timeZone$/i, 'UTC'],
  [/^(to|endDate|unlockDate)$/, `${new Date().getFullYear() + 1}-01-15`],
  [/^(from|startDate|date)$/, `${new Date().getFullYear()}-01-01`],
  [/(birth|death)Date$/, '2020-01-01'],
  [/^local(Start|End)$/, '2040-01-01T10:00'],
  [/^link$/, 'https://example.com'],
  [/^(country|countryCode)$/, 'US'],
  [/Airport$/, 'YYZ'],
  [/^query$/, 'secret'],
];

/** The table that an id field refers to; undefined for any other field. */
export function findIdTable(name) {
  if (!/(^id|Ids?)$/.test(name) || name === 'promptId') return undefined;
  const conventionalTable = `${name.replace(/Ids?$/, '').replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}s`;
  return ID_TABLES.find(([pattern]) => pattern.test(name))?.[1] ?? conventionalTable;
}

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** A value that the schema accepts. `findId(table)` supplies ids; of the optional fields, only ids are filled. */
export function buildExample(schema, name, findId) {
  if (schema.$ref) return buildExample(resolveSchema(schema), name, findId);
  if (schema.anyOf || schema.oneOf) return buildExample((schema.anyOf ?? schema.oneOf)[0], name, findId);
  if (schema.allOf && !schema.type)
    return Object.assign({}, ...schema.allOf.map((part) => buildExample(part, name, findId)));
  if (schema.const !== undefined || schema.enum) return schema.const ?? schema.enum[0];
  const type = [schema.type].flat()[0];
  if (type === 'array') return [buildExample(schema.items, name, findId)];
  if (type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).filter(
      ([field]) => schema.required?.includes(field) || findIdTable(field),
    );
    return Object.fromEntries(fields.map(([field, fieldSchema]) => [field, buildExample(fieldSchema, field, findId)]));
  }
  if (findIdTable(name)) return findId(findIdTable(name));
  const namedExample = EXAMPLE_VALUES.find(([pattern]) => pattern.test(name));
  if (namedExample) return namedExample[1];
  if (schema.format === 'date-time') return name.startsWith('end') ? '2040-01-01T12:00:00Z' : '2040-01-01T10:00:00Z';
  if (type === 'integer' || type === 'number') return Math.max(schema.minimum ?? 1, 1);
  return type === 'boolean' ? false : 'Example text';
}

function buildParameters(parameters, findId) {
  return Object.fromEntries(parameters.map(({ name, schema }) => [name, buildExample(schema, name, findId)]));
}

export function buildRequest(operation, findPathId, findOtherId = findPathId) {
  return {
    path: buildParameters(operation.pathParameters, findPathId),
    query: buildParameters(
      operation.queryParameters.filter(({ required }) => required),
      findOtherId,
    ),
    body: operation.bodySchema && buildExample(operation.bodySchema, 'body', findOtherId),
  };
}

export function formatUrl(operation, { path, query }) {
  const filledPath = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(String(path[name]).toWellFormed()),
  );
  return `${filledPath}?${new URLSearchParams(query)}`;
}

export function sendRequest(client, operation, request) {
  const headers = request.body === undefined ? {} : { 'content-type': 'application/json' };
  return client.request(operation.method, formatUrl(operation, request), JSON.stringify(request.body), headers);
}

/** One GET request for each id that a GET operation can take, in its path or its query. */
export function listReadRequests(listIds) {
  return OPERATIONS.filter(({ method }) => method === 'GET').flatMap((operation) => {
    const request = buildRequest(operation, (table) => listIds(table)[0]);
    const variants = [...operation.pathParameters, ...operation.queryParameters].flatMap(
      ({ name, in: part, schema }) => {
        const values = findIdTable(name) ? listIds(findIdTable(name)) : (schema.enum ?? []);
        return values.map((value) => ({ ...request, [part]: { ...request[part], [name]: value } }));
      },
    );
    return [request, ...variants].map((variant) => ({ operation, request: variant }));
  });
}
