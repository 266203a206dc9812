import { getCalledName } from '../../shared/names.js';
import { createClarificationError } from './formatting.js';
import { selectInPeriod } from './language/periods.js';
import type { TitleCandidate } from './language/titles.js';
import { splitWords } from './language/words.js';
import { resolveOneOfSlot } from './people.js';
import {
  createPlanSource,
  describeAudience,
  isCancelled,
  isInPeriod,
  isOver,
  listSharedPlans,
  listUpcomingPlans,
  type Plan,
} from './plans.js';
import { hasSymbol, UnresolvedReferenceError, type Question, type Scope } from './question.js';

/** Reads no rows, so the text cannot reveal a hidden plan. */
export function describeUnknownPlan(scope: Scope): string {
  return scope.t('wren.plans.unknown', { audience: describeAudience(scope) });
}

/** Filters `items` by each of `tests` in order, skipping a test that no remaining item passes. */
function applyOptionalFilters<Item>(items: Item[], tests: ((item: Item) => boolean)[]): Item[] {
  return tests.reduce((remaining, test) => (remaining.some(test) ? remaining.filter(test) : remaining), items);
}

/** Returns the plan in `choices.plan`, or throws an `UnresolvedReferenceError` that lists `plans`. */
function requireChoice(question: Question, plans: Plan[]): Plan {
  const chosen = plans.find(({ id }) => id === question.choices.plan);
  if (chosen) return chosen;
  if (plans.length === 0) throw new UnresolvedReferenceError({ text: describeUnknownPlan(question) });
  const options = plans.map(({ id, title }) => ({ id, label: title }));
  throw createClarificationError(question.t, { key: 'plan', options }, plans.map(createPlanSource));
}

function selectOne(question: Question, plans: Plan[]): Plan {
  return plans.length === 1 ? plans[0]! : requireChoice(question, plans);
}

/** Future plans come before past ones unless the question is in the past, and the nearest of a series before the rest. */
export function resolveTitle(question: Question, allCandidates: TitleCandidate[]): Plan {
  const owner = resolveOneOfSlot(question, 'owner');
  const [ownerName] = splitWords(owner ? getCalledName(owner) : '');
  const ownedCandidates = allCandidates.filter(({ plan }) => !ownerName || splitWords(plan.title).includes(ownerName));
  const isAboutPast = hasSymbol(question, 'was', 'were', 'did');
  const candidates = applyOptionalFilters(
    selectInPeriod(ownedCandidates, question.slots.period?.[0]?.period, ({ plan }) => ({
      from: plan.startDate,
      to: plan.endDate,
    })),
    [
      ({ extent }) => extent !== 'partial',
      ({ plan }) => isOver(question, plan) === isAboutPast,
      ({ plan }) => !isCancelled(plan) || hasSymbol(question, 'cancelled', 'still', 'off'),
      ({ extent }) => extent === 'whole',
    ],
  );
  const plans = candidates.map(({ plan }) => plan);
  if (plans.every((plan) => isOver(question, plan))) plans.reverse();
  const distinctPlans = plans.filter((plan, index) => plans.findIndex(({ title }) => title === plan.title) === index);
  // "Going to the lake" names a trip, but "where is the lake" need not.
  const isCertain = ({ plan, extent }: TitleCandidate): boolean =>
    extent !== 'partial' || (plan.type === 'trip' && hasSymbol(question, 'to', 'in', 'into', 'for', 'at'));
  if (!candidates.every(isCertain)) return requireChoice(question, distinctPlans);
  return selectOne(question, hasSymbol(question, 'next') ? distinctPlans.slice(0, 1) : distinctPlans);
}

/** The plan of the slots of `ANY_PLAN`. Without them, it is the plan of the previous question or else the next event. */
export function resolvePlan(question: Question): Plan | undefined {
  const { slots, antecedents, hasAside } = question;
  if (slots.plan) return resolveTitle(question, slots.plan[0]!.candidates!);
  const period = slots.period?.[0]?.period;
  const type = slots.trip || slots.nextTrip ? 'trip' : 'event';
  const previousPlan = listSharedPlans(question).find(({ id }) => id === antecedents.planId);
  if (previousPlan && !slots.next && !period && (!slots.trip || previousPlan.type === 'trip')) return previousPlan;

  const plans = listUpcomingPlans(question).filter((plan) => isInPeriod(plan, period));
  const plansOfType = plans.filter((plan) => plan.type === type);
  if (slots.next) return selectOne(question, plansOfType.slice(0, 1));
  if (slots.trip) return selectOne(question, plansOfType);
  // "What time is it?" and "is Tom there?" are about no plan unless one came before.
  if (slots.previous || (slots.vague && !period)) return undefined;
  if (period) return selectOne(question, plans);
  return hasAside ? requireChoice(question, plans) : selectOne(question, plansOfType.slice(0, 1));
}
