import type { AccessRules } from './accessRule.js';
import { isFamilyMember } from './conditions.js';

export const personAccessRules = {
  // The tree keeps a blocked member's card.
  person: { table: 'people', condition: isFamilyMember('people.family_id') },
} satisfies AccessRules;
