import { formatList } from '../../../i18n/formats.js';
import type { RsvpAnswer } from '../../../schemas/events.js';
import { ATTENDANCE_MODIFIERS, ATTENDS, createGuestReply, listGuests, REPLIED } from '../guests.js';
import { ANY_PLAN, WHO } from '../language/grammar.js';
import { loadDistinctNames } from '../people.js';
import { createPlanReply, describePlan } from '../planDescriptions.js';
import { resolvePlan } from '../planReferences.js';
import { isCancelled } from '../plans.js';
import type { Intent, Question } from '../question.js';

/** The answers that each slot asks for. */
const ANSWERS_BY_SLOT: Record<string, RsvpAnswer[]> = {
  silent: ['none'],
  declined: ['no'],
  absent: ['no'],
  undecided: ['maybe'],
  replied: ['yes', 'maybe', 'no'],
  invited: ['yes', 'maybe', 'no', 'none'],
};

const PEOPLE = `(${WHO} | how many [people | of us | guests | are we | of family | relatives | folk] | (which | what) (people | relatives | of us | of family | guests | family members) | [if | whether] anyone [else] | (everyone | people) (who | that) | (list | name) [of] [all] (everyone | people | those)) [in family] [is | are | has | have]`;

function selectAnswers({ slots }: Question): RsvpAnswer[] | undefined {
  return Object.entries(ANSWERS_BY_SLOT).find(([slotName]) => slots[slotName])?.[1];
}

export const attendanceIntent: Intent = {
  forms: [
    `${PEOPLE} [can] ${ATTENDS}`,
    `${PEOPLE} [has | have] (said yes | say yes | ${REPLIED} yes | accepted | confirmed | signed up | expected | said [that] they (are | would | will | can) [be] (coming | going | come | there | make it))`,
    `(${WHO} | how many [people]) (should | can | do | are) (i | we) (expect | expecting | be expecting)`,
    `${WHO} is on ${ANY_PLAN}`,
    `${PEOPLE} [still] {silent ((is | has | have | did) not | not | [has | have] yet to | (is | are) yet to | (needs | need | has | have | still) to)} [yet] ${REPLIED}`,
    `${WHO} are we [still] {silent waiting} (on | for | to hear from)`,
    `${WHO} have (we | i) {silent not} [yet] heard [back] from`,
    `${WHO} have {silent not} (we | i) heard [back] from`,
    `${PEOPLE} {declined (declined | (bailed | passed) [on] | (backed | dropped | pulled) out [of] | (said | say | ${REPLIED}) no | said they (can | will) not (come | go | make it) | (sent | send) [their] (regrets | apologies) | turned down)}`,
    `${PEOPLE} {absent ([can | will] not | unable to)} (${ATTENDS} | make)`,
    `${PEOPLE} can make ${ANY_PLAN}`,
    `${PEOPLE} {undecided ([said | ${REPLIED}] maybe | might (come | go | be (coming | going)) | [still] (undecided | unsure | on fence))}`,
    `${PEOPLE} {replied ${REPLIED}}`,
    `${PEOPLE} [been] {invited invited}`,
    `(is | will) {invited everyone} ${ATTENDS}`,
    `has {invited everyone} ${REPLIED}`,
    `[what is | what are | ${WHO} is on] {invited (guest list | guests | rsvps | rsvp (list | status | count))}`,
    '[what (is | are)] [final | current | total] (attendees | attendance | headcount | head count | numbers | turnout) | how many (yeses | rsvps) [do we have | have we got | are there]',
    `${WHO} [will | am] i [going to] (see | be seeing) at`,
    `${WHO} is {declined (skipping | missing)}`,
    `${WHO} is {vague (in | down)} $`,
    `${WHO} (do | have) we (have | got) (coming | going | for)`,
    `how many [people] (do we have | have we got) (coming | going)`,
    `${WHO} (did | have) we {invited (invite | invited)}`,
    `how (are | is) {invited rsvps} (looking | going)`,
  ],
  modifiers: ATTENDANCE_MODIFIERS,
  answer(question) {
    const { t } = question;
    const plan = resolvePlan(question);
    if (!plan) return undefined;
    if (isCancelled(plan)) return createPlanReply(describePlan(question, plan), [plan]);
    // A trip has no RSVPs, so only the `invited` slot applies to it.
    if (plan.type === 'trip' && selectAnswers(question) && !question.slots.invited) return undefined;
    const answers = selectAnswers(question) ?? ['yes', 'maybe'];
    const allGuests = listGuests(question, plan);
    const names = loadDistinctNames(
      question,
      allGuests.map(({ personId }) => personId),
    );
    const guests = allGuests.filter(({ answer }) => answers.includes(answer));
    const lines = answers.flatMap((answer, index) => {
      const guestNames = guests.filter((guest) => guest.answer === answer).map(({ personId }) => names.get(personId)!);
      if (guestNames.length === 0) return index === 0 ? [t(`wren.plans.attendance.${answer}.nobody`)] : [];
      return [
        t(`wren.plans.attendance.${answer}.list`, { total: guestNames.length, names: formatList(t, guestNames) }),
      ];
    });
    return createGuestReply([plan.title, ...lines].join('\n'), plan, guests);
  },
};
