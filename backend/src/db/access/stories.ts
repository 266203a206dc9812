import type { AccessRules } from './accessRule.js';

export const storyAccessRules = {} satisfies AccessRules;
