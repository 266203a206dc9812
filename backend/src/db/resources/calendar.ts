import { IS_MONTH_PHOTO_VISIBLE } from '../access/calendar.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR, FAMILY_NAME } from './fragments.js';

export const CALENDAR_RESOURCES = {
  monthPhoto: {
    table: 'month_photos',
    scope: { familyId: 'month_photos.family_id' },
    parentId: null,
    visibility: IS_MONTH_PHOTO_VISIBLE,
    blockedAuthorId: 'month_photos.author_id',
    previewText: null,
    search: null,
    report: null,
    archive: {
      monthPhotos: {
        condition: BY_AUTHOR,
        columns: `month AS title, ${FAMILY_NAME}`,
      },
    },
    mediaTrigger: 'month_photos_detach_media',
  },
} satisfies ResourceDefinitions;
