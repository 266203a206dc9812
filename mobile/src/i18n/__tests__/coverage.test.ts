import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createI18n } from '..';
import openApi from '../../../../backend/openapi.json';

const SERVER_SOURCE_DIRECTORY = join(__dirname, '../../../../backend/src');

/** Error codes that the app retries automatically, and those that only the guest page or the operator receives. */
const NEVER_SHOWN_CODES = [
  'INTERNAL_ERROR',
  'REQUEST_IN_PROGRESS',
  'IDEMPOTENCY_KEY_REUSED',
  'RESULT_UNAVAILABLE',
  'COOKIE_REQUIRED',
  'DEVICE_LIMIT_REACHED',
  'LINK_STORAGE_FULL',
  'WRONG_ORDER_STATUS',
];

const serverSource = readdirSync(SERVER_SOURCE_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith('.ts'))
  .map((path) => readFileSync(join(SERVER_SOURCE_DIRECTORY, path), 'utf8'))
  .join('\n');

const listMatches = (pattern) => [...new Set([...serverSource.matchAll(pattern)].map(([, match]) => match))];

describe('the translations', () => {
  const i18n = createI18n();

  it('have a message for every error code of the server', () => {
    const codes = listMatches(/new ApiError\(\s*\d+,\s*'([A-Z_]+)'/g);

    expect(codes.filter((code) => !i18n.exists(`errors.${code}`) && !NEVER_SHOWN_CODES.includes(code))).toEqual([]);
  });

  it('have a title for every notification kind of the server', () => {
    const kinds = openApi.components.schemas.NotificationKind.enum;

    expect(kinds.filter((kind) => !i18n.exists(`notificationTitles.${kind}`, { count: 2 }))).toEqual([]);
  });
});
