import type { Context } from '../../context.js';
import { clearFormerProfiles, deleteUser, detachOwnedMedia } from '../../db/repositories/accountDeletion.js';
import { listMemberships } from '../../db/repositories/families.js';
import { endMembership } from '../families/membership.js';
import { withdrawActorNotifications } from '../notifications/withdrawal.js';
import { redeemChallenge } from './challenges.js';
import { revokeOtherSessions } from './sessions.js';

/** Foreign keys delete what the account authored. Each family keeps a card with the name alone. */
export function deleteAccount(context: Context, userId: string): void {
  const { database } = context;
  database.transaction(() => {
    listMemberships(database, userId).forEach((member) => endMembership(context, member));
    clearFormerProfiles(database, userId);
    withdrawActorNotifications(context, userId);
    revokeOtherSessions(context, userId, null);
    detachOwnedMedia(database, userId);
    deleteUser(database, userId);
  });
}

export function deleteAccountByLink(context: Context, token: string): void {
  const { userId } = redeemChallenge(context, { token }, ['accountDeletion']);
  if (userId) deleteAccount(context, userId);
}
