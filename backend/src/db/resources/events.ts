import { IS_EVENT_VISIBLE } from '../access/events.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR, selectParentColumn, selectPersonName } from './fragments.js';

export const EVENT_RESOURCES = {
  event: {
    table: 'events',
    scope: { familyId: 'events.family_id' },
    parentId: null,
    visibility: IS_EVENT_VISIBLE,
    blockedAuthorId: null,
    previewText: 'events.title',
    search: {
      groupIndex: 1,
      columns: `events.id AS targetId, title, place AS text, notes, NULL AS personId, iif(is_all_day, start_date, starts_at) AS date`,
      direction: 'DESC',
    },
    report: { authorId: 'events.author_id', texts: ['title', 'place', 'notes', 'budget_note'] },
    archive: {
      events: {
        condition: BY_AUTHOR,
        access: IS_EVENT_VISIBLE,
        columns: `title, iif(is_all_day, start_date, starts_at) AS date, iif(is_all_day, end_date, ends_at) AS ends,
          time_zone AS timeZone, place, notes AS text, audience, is_cancelled AS isCancelled,
          is_gift_exchange AS isGiftExchange, budget_note AS budget`,
      },
      rsvps: {
        table: 'rsvps',
        condition: 'set_by = :userId',
        access: selectParentColumn('events', 'rsvps.event_id', IS_EVENT_VISIBLE),
        key: `event_id || ':' || person_id`,
        columns: `${selectParentColumn('events', 'event_id', 'title')} AS title,
          ${selectParentColumn('events', 'event_id', 'start_date')} AS date, ${selectPersonName('person_id')} AS "for", answer`,
      },
    },
    mediaTrigger: 'events_detach_media',
  },
} satisfies ResourceDefinitions;
