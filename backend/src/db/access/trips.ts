import type { AccessRules } from './accessRule.js';

export const tripAccessRules = {} satisfies AccessRules;
