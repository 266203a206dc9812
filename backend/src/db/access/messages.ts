import type { AccessRules } from './accessRule.js';

export const messageAccessRules = {} satisfies AccessRules;
