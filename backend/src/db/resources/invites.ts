import { IS_INVITE_ADDRESSED_TO_VIEWER } from '../access/invites.js';
import type { ResourceDefinitions } from './definition.js';

export const INVITE_RESOURCES = {
  invite: {
    table: 'invites',
    scope: { userId: '(SELECT id FROM users WHERE users.email = invites.email)' },
    parentId: null,
    visibility: IS_INVITE_ADDRESSED_TO_VIEWER,
    blockedAuthorId: null,
    previewText: null,
    search: null,
    report: null,
    archive: {
      invites: {
        condition: 'inviter_id = :userId',
        columns: 'email AS title, created_at AS date, status',
      },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
