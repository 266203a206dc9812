import { formatDay, formatInstant } from './formatting.js';
import { createPlanLink, createPlanSource, isOver, type Plan } from './plans.js';
import type { Question, Reply } from './question.js';

/** One sentence with the plan’s start and place. */
export function describePlan(question: Question, plan: Plan): string {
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

/** A reply that repeats `plans`, and links to the first. */
export function createPlanReply(text: string, plans: Plan[]): Reply {
  const [first] = plans;
  return {
    text,
    link: first && createPlanLink(first),
    sources: plans.map(createPlanSource),
    planId: plans.length === 1 ? first!.id : undefined,
  };
}
