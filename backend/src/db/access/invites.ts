import { isUserVisible } from './conditions.js';

export const IS_INVITE_ADDRESSED_TO_VIEWER = `invites.email = (SELECT email FROM users WHERE users.id = :viewerId)
  AND invites.status = 'pending' AND ${isUserVisible('invites.inviter_id')}`;
