import { formatDay, formatInstant } from './formatting.js';
import { createPlanLink, createPlanSource, isCancelled, isOver, type Plan } from './plans.js';
import type { Question, Reply } from './question.js';

function formatWhen(question: Question, plan: Plan): string {
  const { t } = question;
  if (plan.type === 'trip' || plan.isAllDay) {
    const start = formatDay(question, plan.startDate);
    const end = formatDay(question, plan.endDate);
    return start === end ? t('wren.dates.onDate', { date: start }) : t('wren.plans.when.days', { start, end });
  }
  const date = formatInstant(question, plan.startsAt, plan.timeZone);
  if (plan.timeZone === question.timeZone) return t('wren.dates.onDate', { date });
  return t('wren.plans.when.otherTimeZone', { date, city: plan.timeZone.replace(/^.*\//, '').replaceAll('_', ' ') });
}

/** Returns one sentence with the start and the `place` of `plan`. */
export function describePlan(question: Question, plan: Plan): string {
  const { t } = question;
  const { title } = plan;
  if (isCancelled(plan)) return t('wren.plans.cancelled', { title });
  const tense = isOver(question, plan) ? 'past' : 'upcoming';
  const place = plan.type === 'event' ? plan.place : '';
  return t(`wren.plans.${tense}.${place ? 'timeAndPlace' : 'time'}`, {
    title,
    place,
    when: formatWhen(question, plan),
  });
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
