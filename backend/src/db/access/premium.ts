import type { AccessRules } from './accessRule.js';

export const premiumAccessRules = {} satisfies AccessRules;
