import { IS_FAMILY_VISIBLE } from '../access/families.js';
import type { ResourceDefinitions } from './definition.js';

export const FAMILY_RESOURCES = {
  family: {
    table: 'families',
    scope: { familyId: 'families.id' },
    parentId: null,
    visibility: IS_FAMILY_VISIBLE,
    blockedAuthorId: null,
    previewText: null,
    search: null,
    report: null,
    archive: null,
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
