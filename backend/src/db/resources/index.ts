import type { ResourceType } from '../../schemas/resources.js';
import { ACCESS_GRANT_RESOURCES } from './accessGrants.js';
import { ACCOUNT_RESOURCES } from './accounts.js';
import { ARCHIVE_RESOURCES } from './archives.js';
import { CALENDAR_RESOURCES } from './calendar.js';
import { CARD_RESOURCES } from './cards.js';
import type { ResourceDefinition } from './definition.js';
import { EVENT_RESOURCES } from './events.js';
import { FAMILY_RESOURCES } from './families.js';
import { INVITE_RESOURCES } from './invites.js';
import { JOURNAL_RESOURCES } from './journals.js';
import { KEEPSAKE_RESOURCES } from './keepsakes.js';
import { MESSAGE_RESOURCES } from './messages.js';
import { PERSON_RESOURCES } from './people.js';
import { POST_RESOURCES } from './posts.js';
import { REPORT_RESOURCES } from './reports.js';
import { STORY_RESOURCES } from './stories.js';
import { TIME_CAPSULE_RESOURCES } from './timeCapsules.js';
import { TRIP_RESOURCES } from './trips.js';
import { VAULT_RESOURCES } from './vault.js';
import { WISH_LIST_RESOURCES } from './wishLists.js';

/** In the order of the archive's sections. */
export const RESOURCES = {
  ...ACCOUNT_RESOURCES,
  ...PERSON_RESOURCES,
  ...FAMILY_RESOURCES,
  ...POST_RESOURCES,
  ...MESSAGE_RESOURCES,
  ...CARD_RESOURCES,
  ...STORY_RESOURCES,
  ...JOURNAL_RESOURCES,
  ...ACCESS_GRANT_RESOURCES,
  ...EVENT_RESOURCES,
  ...TRIP_RESOURCES,
  ...CALENDAR_RESOURCES,
  ...WISH_LIST_RESOURCES,
  ...TIME_CAPSULE_RESOURCES,
  ...VAULT_RESOURCES,
  ...KEEPSAKE_RESOURCES,
  ...INVITE_RESOURCES,
  ...REPORT_RESOURCES,
  ...ARCHIVE_RESOURCES,
} satisfies Record<ResourceType, ResourceDefinition>;

type OptionalPart = 'search' | 'report' | 'archive' | 'mediaTrigger' | 'blockedAuthorId';

/** The resource types whose definition has `Part`. */
export type ResourceTypeWith<Part extends OptionalPart> = {
  [Type in ResourceType]: (typeof RESOURCES)[Type][Part] extends null ? never : Type;
}[ResourceType];

export function listResourceTypes(): ResourceType[] {
  return Object.keys(RESOURCES) as ResourceType[];
}

export function listResourceTypesWith<Part extends OptionalPart>(part: Part): ResourceTypeWith<Part>[] {
  return listResourceTypes().filter((type) => RESOURCES[type][part] !== null) as ResourceTypeWith<Part>[];
}
