import { ATTENDANCE_PHRASINGS } from './attendance.js';
import { BIRTHDAYS_PHRASINGS } from './birthdays.js';
import { DRAFTS_PHRASINGS } from './drafts.js';
import { HELP_PHRASINGS } from './help.js';
import { PLANS_PHRASINGS } from './plans.js';
import { STORIES_PHRASINGS } from './stories.js';
import { TRAVEL_PHRASINGS } from './travel.js';
import { TREE_PHRASINGS } from './tree.js';
import { BENNETTS_UNANSWERABLE } from './unanswerable/bennetts.js';
import { HARTLEYS_UNANSWERABLE } from './unanswerable/hartleys.js';
import { MORENOS_UNANSWERABLE } from './unanswerable/morenos.js';
import { PATELS_UNANSWERABLE } from './unanswerable/patels.js';
import { WISH_LISTS_PHRASINGS } from './wishLists.js';

/** For each topic and family: rows of the pattern that the reply must match, followed by the phrasings that ask for it. */
export const PHRASINGS_BY_TOPIC = {
  birthdays: BIRTHDAYS_PHRASINGS,
  'the tree': TREE_PHRASINGS,
  plans: PLANS_PHRASINGS,
  attendance: ATTENDANCE_PHRASINGS,
  travel: TRAVEL_PHRASINGS,
  'wish lists': WISH_LISTS_PHRASINGS,
  stories: STORIES_PHRASINGS,
  drafts: DRAFTS_PHRASINGS,
  help: HELP_PHRASINGS,
};

/** For each family: near misses and other texts that Wren must not answer. */
export const UNANSWERABLE_PHRASINGS = {
  bennetts: BENNETTS_UNANSWERABLE,
  hartleys: HARTLEYS_UNANSWERABLE,
  morenos: MORENOS_UNANSWERABLE,
  patels: PATELS_UNANSWERABLE,
};

/** A reply that gives no answer: it declines, finds nothing, or asks what was meant. */
export const NON_ANSWER =
  /^(Sorry, I can|I can’t|I’m not sure who|Do you mean|Which one|What topic|The family tree has no|I couldn’t find|I don’t see (a return|.* like that))/;
