import type { AccessRules } from './accessRule.js';

export const cardAccessRules = {} satisfies AccessRules;
