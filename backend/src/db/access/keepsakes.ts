import type { AccessRules } from './accessRule.js';

export const keepsakeAccessRules = {} satisfies AccessRules;
