import { formatCountdown, formatInstant } from '../formatting.js';
import {
  ANY_PLAN,
  AUXILIARY,
  DATE,
  EVENT_WORD,
  HOW_LONG_UNTIL,
  IN_FAMILY,
  PLAN,
  SOON,
  TRIP_WORD,
  WHEN,
} from '../language/grammar.js';
import { createPlanReply, describePlan } from '../planDescriptions.js';
import { resolvePlan } from '../planReferences.js';
import { describeAudience, isCancelled, type Plan } from '../plans.js';
import { hasSymbol, type Intent, type Question } from '../question.js';

const WHERE =
  '(where | whereabouts | [what is] (location | address | venue) [of | for] | [at | in] (what | which) (place | venue | location))';
const WHEN_OR_WHERE = `(${WHEN} | ${WHERE} | [start | starting | kick off] time | date | dates | place | (when | where) to)`;
const DETAILS = '[more | some] (details | info | information | lowdown | scoop | rundown)';

/** Returns a sentence for each slot that `describePlan` does not cover. */
function listExtraDetails(question: Question, plan: Plan): string[] {
  const { t, slots, today } = question;
  if (isCancelled(plan)) return [];
  const countdown =
    slots.countdown &&
    plan.startDate >= today &&
    t('wren.plans.details.countdown', { countdown: formatCountdown(question, plan.startDate) });
  const asksWhere = hasSymbol(question, 'where', 'whereabouts', 'location', 'address', 'venue', 'place');
  const details: unknown[] =
    plan.type === 'trip'
      ? [countdown, asksWhere && t('wren.plans.details.tripAddress')]
      : [
          countdown,
          asksWhere && !plan.place && t('wren.plans.details.noPlace'),
          plan.isAllDay
            ? (slots.end || hasSymbol(question, 'time')) && t('wren.plans.details.allDay')
            : slots.end && t('wren.plans.details.end', { date: formatInstant(question, plan.endsAt, plan.timeZone) }),
          slots.budget &&
            t(plan.budgetNote ? 'wren.plans.details.budget' : 'wren.plans.details.noBudget', {
              budget: plan.budgetNote,
            }),
          (slots.bring || slots.notes) && plan.notes && t('wren.plans.details.notes', { notes: plan.notes }),
          slots.bring && !plan.notes && t('wren.plans.details.noNotes'),
        ];
  return details.filter((detail): detail is string => typeof detail === 'string' && detail !== '');
}

export const planDetailsIntent: Intent = {
  forms: [
    `${WHEN_OR_WHERE} [was | were | of | for] & ${ANY_PLAN} [was]`,
    `${WHEN_OR_WHERE} [are | do | will | is] (we | everyone) [are] [all] [be] (having | holding | doing | meeting for | going (on | to | for) | go [on | to | for] | (leave | leaving | off | heading) (for | to | on) | (meet | eating | eat) [for]) ${ANY_PLAN}`,
    `${WHEN_OR_WHERE} (should | do | are | am) (i | we) [need to | have to | (supposed | meant) to] (be (at | [there] for) | (go | get | arrive | come | show up | turn up | head over) [there] (to | at | for)) ${ANY_PLAN}`,
    `^ (hi | hey | wren)* ${PLAN} [thanks] $`,
    `(what | which) [is] [our] {next (next | upcoming | soonest | nearest | closest | first)} [big] [family] (${EVENT_WORD} | {nextTrip ${TRIP_WORD}})`,
    `[our] {next (next | upcoming)} [big] [family] (event | gathering | {nextTrip (trip | vacation)})`,
    `{countdown ${HOW_LONG_UNTIL}} ${ANY_PLAN}`,
    `${WHEN} & ${ANY_PLAN} ${AUXILIARY} [(start | starts | begin | begins) and] {end (end | ends | done | wraps up | ending | finish | finishes | finishing | over | wrap up)}`,
    `{end how long} (is | does | will) ${ANY_PLAN} [last | go on [for] | run]`,
    `(is | if | whether) ${ANY_PLAN} [is] (still (on | happening | going ahead) | cancelled | [called] off | on | ${SOON} | [on | in | at] (MONTH | PERIOD) [or (MONTH | PERIOD)])`,
    `{notes (${DETAILS} [on | about | for | of] | tell (me | us) [more] about | what [is] plan for)} ${ANY_PLAN}`,
    `${ANY_PLAN} {notes ${DETAILS}}`,
    `(what | anything) & (should | do | can | shall) (i | we) [need to | have to] {bring bring} [anything] [(to | for) ${ANY_PLAN}]`,
    `(should | do | shall) (i | we) [need to | have to] {bring bring} anything [(to | for) ${ANY_PLAN}]`,
    `[what is] {budget (budget | spending limit)} (for | of) ${ANY_PLAN}`,
    `what (is | are) ${PLAN} (plan | plans)`,
    `[what is] (happening | going on | deal) with ${PLAN}`,
    `{end (end | finish | finishing)} time [of | for] ${ANY_PLAN}`,
    `${WHEN} is ${ANY_PLAN} {end until}`,
    `(how soon | how far (away | off)) is {countdown ${ANY_PLAN}}`,
    `(what | anything) (to | (i | we) (should | need to)) {bring bring} [(to | for) ${ANY_PLAN}]`,
    `(has | have) ${PLAN} been (cancelled | called off)`,
  ],
  modifiers: [
    DATE,
    `[and] ${WHEN_OR_WHERE} [is it | does it]`,
    IN_FAMILY,
    'what (is | are) | it | (this year | this years | this time) | (at | on) $ | (on | in) [our] [family] (calendar | diary | schedule) | [that] [do] we (have | have got) [planned] | coming up',
    `${AUXILIARY} (open | opens | [being] put on | start | starts | starting | begin | begins | beginning | kick off [for] | kicks off | kicking off | get (going | underway | started) | (fall | falls) [on] | set for | [being] (held | hosted) | (take | takes | taking) place | happen | happening | scheduled [for] | planned [for] | located | be)`,
  ],
  answer(question) {
    const { t, slots } = question;
    const plan = resolvePlan(question);
    if (!plan) return undefined;
    if (plan.type === 'trip' && (slots.bring || slots.budget)) return undefined;
    const description = [describePlan(question, plan), ...listExtraDetails(question, plan)].join(' ');
    const audience = describeAudience(question);
    return createPlanReply(
      slots.next ? t(`wren.plans.types.${plan.type}.next`, { audience, description }) : description,
      [plan],
    );
  },
};
