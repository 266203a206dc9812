import { IS_USER_VISIBLE } from '../access/accounts.js';
import type { ResourceDefinitions } from './definition.js';

export const ACCOUNT_RESOURCES = {
  user: {
    table: 'users',
    scope: { userId: 'users.id' },
    parentId: null,
    visibility: IS_USER_VISIBLE,
    blockedAuthorId: null,
    previewText: null,
    search: null,
    report: null,
    archive: {
      account: {
        condition: 'id = :userId',
        columns: 'email AS title, created_at AS date, time_zone AS timeZone, theme',
      },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
