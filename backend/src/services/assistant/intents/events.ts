import { formatDay, formatInstant } from '../formatting.js';
import { parsePeriod } from '../language/periods.js';
import { matchesAny } from '../language/words.js';
import {
  createPlanLink,
  describeAudience,
  findNamedPlan,
  isOver,
  listSharedPlans,
  listUpcomingPlans,
  type Plan,
} from '../plans.js';
import type { Intent, Question, Reply } from '../question.js';

const MAX_LISTED_PLAN_COUNT = 5;

const ASKS_WHEN_OR_WHERE =
  /\b(when|where|whereabouts|time|date|dates|day|days|location|address|venue|place|details|info|information|about|long|still on|plan|starts?|ends?|bring|wear|budget)\b/;
const ASKS_FOR_PLANS = [
  /\b(events?|gatherings?|parties|plans?|planned|happening|calendar|schedule|scheduled|agenda|coming up|upcoming|going on|lined up|trips?|vacation|occasion|horizon)\b/,
  /\b(what is|anything|have) (up )?(next|on)\b/,
  /\bwhat (are we|is the family) (doing|up to)\b/,
  /\b(we|everyone) (all )?(next )?(meet|meeting|getting together|see each other|seeing each other)\b/,
  /\bnext (family )?thing\b/,
];

function describePlan(question: Question, plan: Plan): string {
  const verb = isOver(question, plan) ? 'was' : 'is';
  const days =
    plan.startDate === plan.endDate
      ? `on ${formatDay(question, plan.startDate)}`
      : `from ${formatDay(question, plan.startDate)} to ${formatDay(question, plan.endDate)}`;
  if (plan.type === 'trip') return `${plan.title} ${verb} ${days}.`;
  if (plan.isCancelled) return `${plan.title} was cancelled.`;
  const zone =
    plan.timeZone === question.timeZone ? '' : ` (${plan.timeZone.replace(/^.*\//, '').replaceAll('_', ' ')} time)`;
  const when = plan.isAllDay ? days : `on ${formatInstant(question, plan.startsAt, plan.timeZone)}${zone}`;
  return `${plan.title} ${verb} ${when}${plan.place && `, at ${plan.place}`}.`;
}

/** What the question asks for beyond the start and the place. */
function listExtraDetails(question: Question, plan: Plan): string[] {
  const { template } = question;
  if (plan.type === 'trip' || plan.isCancelled) return [];
  return [
    /\b(where|location|address|venue)\b/.test(template) && !plan.place && 'It has no place yet.',
    /\b(ends?|finish\w*|over|how long is)\b/.test(template) &&
      !plan.isAllDay &&
      `It ends on ${formatInstant(question, plan.endsAt, plan.timeZone)}.`,
    /\bbudget\b/.test(template) && `Budget: ${plan.budgetNote || 'none is set'}.`,
    /\b(bring|wear|details|info|information|about)\b/.test(template) && plan.notes && `The notes say: “${plan.notes}”`,
  ].filter((detail) => typeof detail === 'string' && detail !== '') as string[];
}

function createReply(text: string, plans: Plan[]): Reply {
  return { text, link: plans[0] && createPlanLink(plans[0]), sources: plans.map(({ type, id }) => ({ type, id })) };
}

function describeOnePlan(question: Question, plan: Plan): Reply {
  return createReply([describePlan(question, plan), ...listExtraDetails(question, plan)].join(' '), [plan]);
}

export const answerNamedPlan: Intent = (question) => {
  const { template, mentions, otherWords } = question;
  // "When is Tom’s birthday?" asks for the day itself, even if a party has that title.
  if (
    /\bbirthdays?\b/.test(template) &&
    otherWords.length === 0 &&
    !/\b(where|time|event|location|address)\b/.test(template)
  )
    return undefined;
  if (/\b(how old|born|related)\b/.test(template)) return undefined;

  const isFollowUp =
    mentions.length + otherWords.length === 0 && /\b(where|when|what time) (is|does) (it|that)\b/.test(template);
  const plan = isFollowUp
    ? listSharedPlans(question).find(({ id }) => id === question.previousPlanId)
    : findNamedPlan(question);
  const isOnlyTheTitle =
    plan !== undefined && !/\b(who|why|how|what)\b/.test(template) && otherWords.length <= plan.title.split(' ').length;
  return plan && (ASKS_WHEN_OR_WHERE.test(template) || isOnlyTheTitle) ? describeOnePlan(question, plan) : undefined;
};

export const answerUpcomingPlans: Intent = (question) => {
  const { template, mentions, otherWords, today } = question;
  const audience = describeAudience(question);
  const hasUnknownSubject = otherWords.some((word) =>
    new RegExp(`\\b(the|our|s|next|this|in|for|on|at|is|during) ${word}\\b|\\b${word} (event|trip|plan|s\\b)`).test(
      template,
    ),
  );
  if (hasUnknownSubject || mentions.length > 0) {
    const asksForNamedPlan =
      /^(\w+ ){0,4}(when|where|what time|what day) (is|are|does) (the|our|(PERSON|KIN) s) /.test(template) ||
      /\b(party|event|trip)\b/.test(template);
    return asksForNamedPlan ? { text: `I can’t find that among the events and trips ${audience}.` } : undefined;
  }
  if (!matchesAny(ASKS_FOR_PLANS, template) || /\b(who|last (event|trip)|was)\b/.test(template)) return undefined;

  const period = parsePeriod(template, today);
  const type = /\b(trips?|vacation)\b/.test(template)
    ? 'trip'
    : /\b(events?|gatherings?|parties)\b/.test(template)
      ? 'event'
      : undefined;
  const plans = listUpcomingPlans(question).filter(
    (plan) =>
      (!type || plan.type === type) && (!period || (plan.endDate >= period.from && plan.startDate <= period.to)),
  );
  const [nextPlan] = plans;
  if (!nextPlan)
    return { text: `I don’t see any ${type ?? 'plan'}s ${period?.label ?? 'coming up'} that are ${audience}.` };
  if (!period && /\b(next|soonest|nearest|first)\b/.test(template) && !/\b(events|trips|plans)\b/.test(template)) {
    const reply = describeOnePlan(question, nextPlan);
    return { ...reply, text: `Next, of the plans ${audience}: ${reply.text}` };
  }
  const listedPlans = plans.slice(0, MAX_LISTED_PLAN_COUNT);
  const lines = listedPlans.map((plan) => `• ${describePlan(question, plan)}`);
  if (plans.length > listedPlans.length) lines.push('The calendar has the rest.');
  return createReply([`Plans ${audience}${period ? ` ${period.label}` : ''}:`, ...lines].join('\n'), listedPlans);
};
