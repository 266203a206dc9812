import type { Context } from '../../context.js';
import {
  clearFormerProfiles,
  deleteUserReports,
  detachSharedMedia,
  markUserDeleted,
  releaseProfilePhotos,
} from '../../db/repositories/accountDeletion.js';
import { listMemberships } from '../../db/repositories/families.js';
import { deleteUserRows } from '../../db/repositories/purges.js';
import { runInTimeSlices } from '../../db/timeSlices.js';
import { defineJob } from '../../jobs/definitions.js';
import { releaseHostedEvents } from '../events/removal.js';
import { repairPersonDraws } from '../giftDraws/repair.js';
import { handOverTrips } from '../trips/handover.js';
import { endMembership } from '../families/membership.js';
import { withdrawActorNotifications } from '../notifications/withdrawal.js';
import { redeemChallenge } from '../accounts/challenges.js';
import { revokeOtherSessions } from '../accounts/sessions.js';

export const purgeAccountJob = defineJob<{ userId: string }>('accounts.purge');

/**
 * Revokes the access of `userId` and sets `is_deleted`, which hides its content; `purgeAccountJob` deletes the rows.
 * Each of its people becomes a placeholder with only a name.
 */
export function deleteAccount(context: Context, userId: string): void {
  const { database } = context;
  database.transaction(() => {
    const memberships = listMemberships(database, userId);
    memberships.forEach((member) => endMembership(context, member));
    releaseHostedEvents(context, userId);
    memberships.forEach(({ personId }) => repairPersonDraws(context, personId));
    handOverTrips(context, userId);
    clearFormerProfiles(database, userId);
    detachSharedMedia(database, userId);
    releaseProfilePhotos(database, userId);
    deleteUserReports(database, userId);
    revokeOtherSessions(context, userId, null);
    markUserDeleted(database, userId);
    context.jobs.enqueue(purgeAccountJob, { userId });
  });
}

export function deleteAccountByLink(context: Context, token: string): void {
  const { userId } = redeemChallenge(context, { token }, ['accountDeletion']);
  if (userId) deleteAccount(context, userId);
}

/** Idempotent: a retry deletes the remaining rows. */
export async function purgeAccount(context: Context, userId: string): Promise<void> {
  await runInTimeSlices(context.database, withdrawActorNotifications(context, userId));
  await runInTimeSlices(context.database, deleteUserRows(context.database, userId));
}
