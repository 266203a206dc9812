import type { AccessRules } from './accessRule.js';

export const eventAccessRules = {} satisfies AccessRules;
