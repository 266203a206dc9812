import type { Intent } from '../question.js';
import { ageIntent } from './age.js';
import { attendanceIntent } from './attendance.js';
import { birthdayIntent } from './birthday.js';
import { birthdayDraftIntent } from './birthdayDraft.js';
import { flightsIntent } from './flights.js';
import { guestIntent } from './guest.js';
import { dismissalIntent, gratitudeIntent, greetingIntent, helpIntent } from './help.js';
import { lodgingIntent } from './lodging.js';
import { planDetailsIntent } from './planDetails.js';
import { relationIntent } from './relation.js';
import { relativesIntent } from './relatives.js';
import { storyQuestionIntent } from './storyQuestion.js';
import { thanksDraftIntent } from './thanksDraft.js';
import { upcomingBirthdaysIntent } from './upcomingBirthdays.js';
import { upcomingPlansIntent } from './upcomingPlans.js';
import { wishListIntent } from './wishList.js';
import { writingsIntent } from './writings.js';

/** Where two account for the same question, the earlier one answers. */
export const INTENTS: Intent[] = [
  helpIntent,
  birthdayIntent,
  ageIntent,
  upcomingBirthdaysIntent,
  relativesIntent,
  relationIntent,
  upcomingPlansIntent,
  planDetailsIntent,
  attendanceIntent,
  guestIntent,
  flightsIntent,
  lodgingIntent,
  wishListIntent,
  storyQuestionIntent,
  birthdayDraftIntent,
  thanksDraftIntent,
  writingsIntent,
  dismissalIntent,
  gratitudeIntent,
  greetingIntent,
];
