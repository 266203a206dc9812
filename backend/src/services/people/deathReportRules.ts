import { DAY_MS } from '../../clock.js';
import { LIMITS } from '../../limits.js';

const REMINDER_INTERVAL_MS = 7 * DAY_MS;

interface Invitation {
  inviterId: string;
  inviteeId: string;
}

/**
 * The members who may confirm a report: not the holder, and nobody whom a chain of `recentInvitations` connects with
 * the reporter, because one person could own all those accounts. A chain does not pass through the holder.
 */
export function selectEligibleConfirmers(
  memberIds: string[],
  { holderId, reporterId }: { holderId: string; reporterId: string },
  recentInvitations: Invitation[],
): string[] {
  const pairs = recentInvitations.map(({ inviterId, inviteeId }) => [inviterId, inviteeId]);
  const connectedIds = new Set([reporterId]);
  // A Set's iterator also visits the values that the loop adds.
  for (const userId of connectedIds) {
    const neighborIds = pairs.filter((pair) => pair.includes(userId) && !pair.includes(holderId)).flat();
    neighborIds.forEach((id) => connectedIds.add(id));
  }
  return memberIds.filter((userId) => userId !== holderId && !connectedIds.has(userId));
}

/** The earliest instant at which a report can become final. */
export function computeObjectionDeadline(reportedAt: string, hasConfirmer: boolean): string {
  const dayCount = hasConfirmer ? LIMITS.objectionDays : LIMITS.unconfirmedDeathReportDays;
  return new Date(Date.parse(reportedAt) + dayCount * DAY_MS).toISOString();
}

/** The next weekly anniversary of `reportedAt` after `now`, or the unconfirmed deadline if that comes first. */
export function computeNextReview(reportedAt: string, now: string): string {
  const weekCount = Math.floor((Date.parse(now) - Date.parse(reportedAt)) / REMINDER_INTERVAL_MS) + 1;
  const nextWeek = new Date(Date.parse(reportedAt) + weekCount * REMINDER_INTERVAL_MS).toISOString();
  const deadline = computeObjectionDeadline(reportedAt, false);
  return now < deadline && deadline < nextWeek ? deadline : nextWeek;
}
