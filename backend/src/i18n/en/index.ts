import { RELATION_WORDS } from '../../shared/relationWords.js';
import { archive } from './archive.js';
import { calendar } from './calendar.js';
import { cards } from './cards.js';
import { formats } from './formats.js';
import { guestCard } from './guestCard.js';
import { keepsakes } from './keepsakes.js';
import { legal } from './legal.js';
import { mail } from './mail.js';
import { pages } from './pages.js';
import { pdf } from './pdf.js';
import { people } from './people.js';
import { prompts } from './prompts/index.js';
import { stories } from './stories.js';
import { wren } from './wren/index.js';
import { yearbooks } from './yearbooks.js';

export const english = {
  archive,
  calendar,
  cards,
  formats,
  guestCard,
  keepsakes,
  legal,
  mail,
  pages,
  pdf,
  people,
  prompts,
  relations: RELATION_WORDS,
  stories,
  wren,
  yearbooks,
};
