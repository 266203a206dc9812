import { childhood } from './childhood.js';
import { love } from './love.js';
import { parenting } from './parenting.js';
import { school } from './school.js';
import { work } from './work.js';

/** Each key is a prompt id, `<theme>-<name>`, which answers store. The key order is the order of a biography. */
export const prompts = { ...childhood, ...school, ...work, ...love, ...parenting };
