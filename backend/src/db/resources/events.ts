import { IS_EVENT_VISIBLE } from '../access/events.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_AUTHOR } from './fragments.js';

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
        columns: 'title, starts_at AS date, ends_at AS ends, time_zone AS timeZone, place, notes AS text',
      },
      rsvps: {
        table: 'rsvps',
        condition: `set_by = :userId AND person_id IN (SELECT id FROM people WHERE user_id = :userId)`,
        key: 'event_id',
        columns: 'answer',
      },
    },
    mediaTrigger: 'events_detach_media',
  },
} satisfies ResourceDefinitions;
