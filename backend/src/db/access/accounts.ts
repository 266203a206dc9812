import type { AccessRules } from './accessRule.js';
import { isFamilyMember } from './conditions.js';

export const accountAccessRules = {
  user: { table: 'users', condition: 'users.id = :viewerId' },
  family: { table: 'families', condition: isFamilyMember('families.id') },
} satisfies AccessRules;
