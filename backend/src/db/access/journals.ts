import type { AccessRules } from './accessRule.js';

export const journalAccessRules = {} satisfies AccessRules;
