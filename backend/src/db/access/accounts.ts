import type { AccessRules } from './accessRule.js';
import { isFamilyMember, isNotBlocked } from './conditions.js';

export const IS_INVITE_ADDRESSED_TO_VIEWER = `invites.email = (SELECT email FROM users WHERE users.id = :viewerId)
  AND invites.status = 'pending' AND ${isNotBlocked('invites.inviter_id')}`;

export const accountAccessRules = {
  user: { table: 'users', condition: 'users.id = :viewerId' },
  family: { table: 'families', condition: isFamilyMember('families.id') },
  archive: { table: 'archives', condition: 'archives.owner_id = :viewerId' },
  invite: { table: 'invites', condition: IS_INVITE_ADDRESSED_TO_VIEWER },
} satisfies AccessRules;
