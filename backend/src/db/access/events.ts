import { isFamilyMember, isUserVisible, isOwnPerson } from './conditions.js';

// Being the guardian of a guest is not enough: a child can be invited to a parent's surprise party.
export const IS_EVENT_VISIBLE = `${isFamilyMember('events.family_id')}
  AND EXISTS (SELECT 1 FROM event_hosts WHERE event_id = events.id AND ${isUserVisible('event_hosts.user_id')})
  AND (events.audience = 'all'
    OR EXISTS (SELECT 1 FROM event_guests WHERE event_id = events.id AND ${isOwnPerson('event_guests.person_id')}))`;
