import { DATE, EVENT_WORD, IN_FAMILY, SOON, TRIP_WORD } from '../language/grammar.js';
import { createPlanReply, describePlan } from '../planDescriptions.js';
import { describeAudience, isInPeriod, listUpcomingPlans } from '../plans.js';
import { hasSymbol, type Intent } from '../question.js';

const MAX_LISTED_PLAN_COUNT = 5;

const WE = '(we | everyone | [our] family) [all]';
const PLANS =
  '[next | upcoming] [few] [big] [family] ({events (events | gatherings | parties | occasions | celebrations)} | {trips (trips | vacations | getaways)} | plans)';
const PLANNED = `(planned | scheduled | happening | going on | lined up | booked | arranged | ${SOON} | on [our] [family] (calendar | schedule | agenda | diary) | in [family] (diary | calendar) | in store | on (books | docket | cards) | in works | to look forward to)`;

export const upcomingPlansIntent: Intent = {
  forms: [
    PLANS,
    `(any | is there | do we have) [family] ({events ${EVENT_WORD}} | {trips ${TRIP_WORD}})`,
    `(what | anything | something) [else] & ${PLANNED}`,
    '(what is | anything) [up] next | what (is | have we got | do we have) on | anything on | next up | [what is] next [big] (thing | item)',
    `what (are | is) ${WE} (doing | up to)`,
    `(are | is) ${WE} doing anything`,
    `[what is] [our] [family] (calendar | schedule | agenda) [look like | looking like]`,
    `when [next] (are | is | do | will) ${WE} [next] [be] {meeting (meet | meeting | gathering | getting together | together | (see | seeing) (each other | one another | everyone))} [up]`,
    `when is next time ${WE} [are | is | will] [all] [be] {meeting (meet | meeting | gathering | getting together | together | (see | seeing) (each other | one another))} [up]`,
    `(what | which) [family] {events ${EVENT_WORD}} [is | comes] [coming] [up] next`,
    `(are | is) ${WE} (busy | free) & ${DATE}`,
    `when (do | will) i [next] {meeting see} (everyone | family) [all]`,
  ],
  modifiers: [
    DATE,
    PLANNED,
    IN_FAMILY,
    'what | which | any | there | if | whether | all | next | when are | list of | got | our | for us | have we | [that] we are [all] doing [together] | fun | big',
    '[that] [do | have] (we | i) (have | got | have got) [on]',
  ],
  answer(question) {
    const { t, slots, today } = question;
    const period = slots.period?.[0]?.period;
    if (period && period.to < today) return undefined;
    const type = (slots.trips && 'trip') ?? (slots.events && 'event');
    const plans = listUpcomingPlans(question).filter(
      (plan) => (!type || plan.type === type) && isInPeriod(plan, period),
    );
    const values = { audience: describeAudience(question), period: period?.formatLabel(t) ?? '' };
    const [nextPlan] = plans;
    if (!nextPlan) return { text: t(`wren.plans.types.${type ?? 'plan'}.${period ? 'noneInPeriod' : 'none'}`, values) };

    const asksForOne =
      (slots.meeting || hasSymbol(question, 'next')) && !hasSymbol(question, 'events', 'trips', 'plans', 'few');
    if (asksForOne && !period)
      return createPlanReply(
        t('wren.plans.types.plan.next', { ...values, description: describePlan(question, nextPlan) }),
        [nextPlan],
      );
    const listedPlans = plans.slice(0, MAX_LISTED_PLAN_COUNT);
    const lines = listedPlans.map((plan) => `• ${describePlan(question, plan)}`);
    if (plans.length > listedPlans.length) lines.push(t('wren.plans.listTruncated'));
    return createPlanReply(
      [t(period ? 'wren.plans.listInPeriod' : 'wren.plans.list', values), ...lines].join('\n'),
      listedPlans,
    );
  },
};
