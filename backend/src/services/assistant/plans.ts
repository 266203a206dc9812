import { getTimestamp } from '../../clock.js';
import type { ReplySource } from '../../db/access/assistant.js';
import { filterViewers } from '../../db/access/index.js';
import { listVisibleEvents, type EventRow } from '../../db/repositories/events.js';
import { listVisibleTrips, type TripRow } from '../../db/repositories/trips.js';
import type { MessageLink } from '../../schemas/messages.js';
import type { Resource } from '../../schemas/resources.js';
import { addDays } from '../calendar/dates.js';
import { listParticipantIds } from '../messages/readers.js';
import type { Period } from './language/periods.js';
import type { Scope } from './question.js';

/** An event or a trip. */
export type Plan = (EventRow & { type: 'event' }) | (TripRow & { type: 'trip' });

const HISTORY_DAYS = 45;
const LOOKAHEAD_DAYS = 3 * 365;

/** A plan with a restricted audience is never shared with the "family" conversation, which later members can read. */
function isSharedWithConversation({ context, conversation }: Scope, plan: Plan): boolean {
  if (plan.type === 'event' ? plan.audience === 'all' : !plan.isTravellersOnly) return true;
  if (conversation.kind === 'family') return false;
  const participantIds = listParticipantIds(context, conversation);
  return filterViewers(context.database, participantIds, plan satisfies Resource).length === participantIds.length;
}

/** Recent and future plans that everyone in the conversation is invited to or may see, by date. */
export function listSharedPlans(scope: Scope): Plan[] {
  const { context, asker, today } = scope;
  const range = {
    viewerId: asker.userId,
    familyId: asker.familyId,
    from: addDays(today, -HISTORY_DAYS),
    to: addDays(today, LOOKAHEAD_DAYS),
  };
  const plans: Plan[] = [
    ...listVisibleEvents(context.database, range).map((event) => ({ ...event, type: 'event' as const })),
    ...listVisibleTrips(context.database, range).map((trip) => ({ ...trip, type: 'trip' as const })),
  ];
  return plans
    .filter((plan) => isSharedWithConversation(scope, plan))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

export function isOver({ context, today }: Scope, plan: Plan): boolean {
  return plan.type === 'event' ? plan.endsAt < getTimestamp(context.clock) : plan.endDate < today;
}

export function isCancelled(plan: Plan): boolean {
  return plan.type === 'event' && Boolean(plan.isCancelled);
}

/** Returns true if `period` is undefined. */
export function isInPeriod(
  { startDate, endDate }: Pick<Plan, 'startDate' | 'endDate'>,
  period: Period | undefined,
): boolean {
  return !period || (endDate >= period.from && startDate <= period.to);
}

export function listUpcomingPlans(scope: Scope): Plan[] {
  return listSharedPlans(scope).filter((plan) => !isOver(scope, plan) && !isCancelled(plan));
}

export function createPlanLink({ type, id, title }: Plan): MessageLink {
  return { target: { type, id }, title };
}

export function createPlanSource({ type, id }: Plan): ReplySource {
  return { type, id };
}

/** Depends only on `conversation.kind`, so the text cannot reveal a hidden plan. */
export function describeAudience({ conversation, t }: Scope): string {
  return t(conversation.kind === 'family' ? 'wren.plans.audience.family' : 'wren.plans.audience.direct');
}
