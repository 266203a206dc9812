import { IS_ARCHIVE_VISIBLE } from '../access/archives.js';
import type { ResourceDefinitions } from './definition.js';

export const ARCHIVE_RESOURCES = {
  archive: {
    table: 'archives',
    scope: { userId: 'archives.owner_id' },
    parentId: null,
    visibility: IS_ARCHIVE_VISIBLE,
    blockedAuthorId: null,
    previewText: null,
    search: null,
    report: null,
    archive: null,
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
