import { IS_CARD_VISIBLE } from './cards.js';
import { canActFor, isOwnPerson } from './conditions.js';

/** True when the viewer answers for the content, or when it is a surprise for them. */
const IS_VIEWER_INVOLVED = `CASE reports.resource_type
  WHEN 'person' THEN ${canActFor('reports.resource_id')}
  WHEN 'event' THEN EXISTS (SELECT 1 FROM event_hosts WHERE event_id = reports.resource_id AND user_id = :viewerId)
  WHEN 'giftIdea' THEN EXISTS (SELECT 1 FROM gift_ideas
    WHERE gift_ideas.id = reports.resource_id AND ${isOwnPerson('gift_ideas.person_id')})
  WHEN 'cardEntry' THEN NOT EXISTS (SELECT 1 FROM card_entries JOIN cards ON cards.id = card_entries.card_id
    WHERE card_entries.id = reports.resource_id AND ${IS_CARD_VISIBLE})
  ELSE FALSE END`;

export const IS_REPORT_VISIBLE = `reports.reported_user_id IS NOT :viewerId
  AND EXISTS (SELECT 1 FROM people AS admin WHERE admin.user_id = :viewerId AND admin.family_id = reports.family_id AND admin.is_admin)
  AND NOT (${IS_VIEWER_INVOLVED})`;
