import { birthdays } from './birthdays.js';
import { bookings } from './bookings.js';
import { conversation } from './conversation.js';
import { dates } from './dates.js';
import { drafts } from './drafts.js';
import { people } from './people.js';
import { plans } from './plans.js';
import { questions } from './questions.js';
import { stories } from './stories.js';
import { wishLists } from './wishLists.js';

export const wren = { birthdays, bookings, conversation, dates, drafts, people, plans, questions, stories, wishLists };
