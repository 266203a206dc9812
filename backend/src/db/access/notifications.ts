import { isUserVisible } from './conditions.js';
import { isResourceVisible } from './index.js';

/** For `notification_events AS event`: the viewer may see both its actor and its source. */
export const IS_NOTIFICATION_EVENT_VISIBLE = `${isUserVisible('event.actor_id')} AND ${isResourceVisible('event.source_type', 'event.source_id')}`;
