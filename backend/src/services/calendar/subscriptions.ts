import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import {
  deleteSubscription,
  findSubscriber,
  findSubscriptionId,
  insertSubscription,
} from '../../db/repositories/calendar.js';
import { findMember } from '../../db/repositories/families.js';
import { createNotFoundError } from '../../errors.js';
import type { CalendarSubscription } from '../../schemas/calendar.js';
import { createSignature, verifySignature } from '../../tokens.js';
import { requireMember } from '../families/members.js';
import { renderCalendarFeed } from './feed.js';

function getSignedMessage(subscriptionId: string): string {
  return `calendarSubscription:${subscriptionId}`;
}

export function getCalendarSubscription(context: Context, userId: string, familyId: string): CalendarSubscription {
  const { config, database } = context;
  requireMember(context, userId, familyId);
  const id = findSubscriptionId(database, { userId, familyId });
  if (!id) return { url: null };
  const signature = createSignature(config.signingSecret, getSignedMessage(id));
  return { url: `${config.publicUrl}/calendars/${id}/${signature}/linden.ics` };
}

export function createCalendarSubscription(context: Context, userId: string, familyId: string): CalendarSubscription {
  requireMember(context, userId, familyId);
  insertSubscription(context.database, { id: randomUUID(), userId, familyId });
  return getCalendarSubscription(context, userId, familyId);
}

export function revokeCalendarSubscription(context: Context, userId: string, familyId: string): CalendarSubscription {
  requireMember(context, userId, familyId);
  deleteSubscription(context.database, { userId, familyId });
  return { url: null };
}

export function readCalendarFeed(context: Context, subscriptionId: string, signature: string): string {
  const { config, database } = context;
  const isSigned = verifySignature(config.signingSecret, getSignedMessage(subscriptionId), signature);
  const subscriber = isSigned && findSubscriber(database, subscriptionId);
  const member = subscriber && findMember(database, subscriber);
  if (!member) throw createNotFoundError('calendar subscription', subscriptionId);
  return renderCalendarFeed(context, member);
}

/** Handles `memberLeft`, so it does not call `requireMember`. */
export function revokeMemberSubscription({ database }: Context, userId: string, familyId: string): void {
  deleteSubscription(database, { userId, familyId });
}
