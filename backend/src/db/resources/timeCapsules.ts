import {
  IS_TIME_CAPSULE_ITEM_OPENED,
  IS_TIME_CAPSULE_ITEM_VISIBLE,
  IS_TIME_CAPSULE_VISIBLE,
} from '../access/timeCapsules.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_OWNER, selectParentColumn, selectPersonName } from './fragments.js';

export const TIME_CAPSULE_RESOURCES = {
  timeCapsule: {
    table: 'time_capsules',
    scope: { familyId: 'time_capsules.family_id' },
    parentId: null,
    visibility: IS_TIME_CAPSULE_VISIBLE,
    blockedAuthorId: 'time_capsules.owner_id',
    previewText: 'time_capsules.title',
    search: null,
    report: null,
    archive: {
      timeCapsules: { condition: BY_OWNER, columns: 'title, unlock_at AS opens' },
    },
    mediaTrigger: null,
  },
  timeCapsuleItem: {
    table: 'time_capsule_items',
    scope: { familyId: selectParentColumn('time_capsules', 'time_capsule_items.time_capsule_id', 'family_id') },
    parentId: 'time_capsule_items.time_capsule_id',
    visibility: IS_TIME_CAPSULE_ITEM_VISIBLE,
    blockedAuthorId: 'time_capsule_items.owner_id',
    previewText: null,
    search: null,
    report: {
      authorId: 'time_capsule_items.owner_id',
      authorName: selectParentColumn('time_capsules', 'time_capsule_id', selectPersonName('owner_person_id')),
      texts: ['text'],
      condition: IS_TIME_CAPSULE_ITEM_OPENED,
    },
    archive: {
      timeCapsuleItems: {
        condition: BY_OWNER,
        columns: `${selectParentColumn('time_capsules', 'time_capsule_id', 'title')} AS title, text, time_capsule_id AS timeCapsuleId`,
      },
    },
    mediaTrigger: 'time_capsule_items_detach_media',
  },
} satisfies ResourceDefinitions;
