import { IS_REPORT_VISIBLE } from '../access/reports.js';
import type { ResourceDefinitions } from './definition.js';

export const REPORT_RESOURCES = {
  report: {
    table: 'reports',
    scope: { familyId: 'reports.family_id' },
    parentId: null,
    visibility: IS_REPORT_VISIBLE,
    blockedAuthorId: null,
    previewText: 'reports.reason',
    search: null,
    report: null,
    archive: {
      reports: { condition: 'reporter_id = :userId', columns: 'created_at AS date, reason AS text' },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
