import { IS_ACCESS_GRANT_VISIBLE } from '../access/accessGrants.js';
import type { ResourceDefinitions } from './definition.js';

export const ACCESS_GRANT_RESOURCES = {
  accessGrant: {
    table: 'access_grants',
    scope: { familyId: 'access_grants.family_id' },
    parentId: 'coalesce(access_grants.journal_id, access_grants.time_capsule_id)',
    visibility: IS_ACCESS_GRANT_VISIBLE,
    blockedAuthorId: 'access_grants.owner_id',
    previewText: null,
    search: null,
    report: null,
    archive: null,
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
