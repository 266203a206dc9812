import { getTimestamp, HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { listRecipientCards, upsertCard } from '../../db/repositories/cards.js';
import { findPerson, type PersonRow } from '../../db/repositories/people.js';
import { defineJob } from '../../jobs/definitions.js';

import { announceChange } from '../writes/announceChange.js';
import { announceDelivery, announceOpening, remindUnsignedMembers, withdrawInvitations } from './announcements.js';
import { addAssistantEntry, refreshAssistantEntry } from './assistantEntry.js';
import { planPendingCard, type PendingCard } from './pendingCard.js';

export const advanceCardsJob = defineJob<{ personId: string }>('cards.advance');

// Time zones are at most 26 hours apart.
const TIME_ZONE_SPAN_MS = 26 * HOUR_MS;

/** `status` never reverts from 'open' to 'scheduled', even if a time zone change moves `opensAt` after `now`. */
function getDueStatus({ status, opensAt, deliversAt }: PendingCard, now: string): 'scheduled' | 'open' | 'delivered' {
  if (now >= deliversAt) return 'delivered';
  const toleranceMs = status === 'open' ? TIME_ZONE_SPAN_MS : 0;
  return Date.parse(now) + toleranceMs >= Date.parse(opensAt) ? 'open' : 'scheduled';
}

/** Applies every status transition that is due, and returns the instant of the next one. */
function advanceCard(context: Context, person: PersonRow, pendingCard: PendingCard): string {
  const now = getTimestamp(context.clock);
  const wasOpen = pendingCard.status === 'open';
  const status = getDueStatus(pendingCard, now);
  const isReminded = pendingCard.isReminded || Number(now >= pendingCard.remindsAt);
  const card = { ...pendingCard, status, isReminded } as const;
  upsertCard(context.database, card);

  if (status === 'scheduled') {
    if (wasOpen) withdrawInvitations(context, card);
    return card.opensAt;
  }
  if (!wasOpen) addAssistantEntry(context, card, person);
  else refreshAssistantEntry(context, card, person);

  if (status === 'delivered') {
    announceDelivery(context, card, person);
    return now;
  }
  if (!wasOpen) announceOpening(context, card);
  else if (card.isReminded && !pendingCard.isReminded) remindUnsignedMembers(context, card);
  return card.isReminded ? card.deliversAt : card.remindsAt;
}

/**
 * The only function that creates, opens, reschedules and delivers cards. It is idempotent, since it reads only the
 * stored state and the clock. Each `personId` has at most one queued job.
 */
export function advanceCards(context: Context, personId: string): void {
  const key = `cards:${personId}`;
  context.jobs.cancel(key);
  const undeliveredIds = listRecipientCards(context.database, personId)
    .filter(({ status }) => status !== 'delivered')
    .map(({ id }) => id);
  for (const id of undeliveredIds) announceChange(context, { type: 'card', id });

  const person = findPerson(context.database, personId);
  if (!person || (person.deathReportedAt !== null && !person.isDeceased)) return;
  const card = planPendingCard(context, person);
  if (!card) return;
  context.jobs.enqueue(advanceCardsJob, { personId }, { key, runAt: advanceCard(context, person, card) });
  if (!undeliveredIds.includes(card.id)) announceChange(context, { type: 'card', id: card.id });
}
