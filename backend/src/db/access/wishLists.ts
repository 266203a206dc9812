import type { AccessRules } from './accessRule.js';

export const wishListAccessRules = {} satisfies AccessRules;
