import { RELATION_WORDS } from '../../shared/relationWords.js';
import { cards } from './cards.js';
import { formats } from './formats.js';
import { keepsakes } from './keepsakes.js';
import { mail } from './mail.js';
import { prompts } from './prompts/index.js';
import { stories } from './stories.js';
import { wren } from './wren/index.js';

export const english = { cards, formats, keepsakes, mail, prompts, relations: RELATION_WORDS, stories, wren };
