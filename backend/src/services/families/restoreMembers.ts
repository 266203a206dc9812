import type { Context } from '../../context.js';
import { findFamily } from '../../db/repositories/families.js';
import { listRestorableGuardians } from '../../db/repositories/guardians.js';
import { relinkRemovedMembers, updateRemovalNotice } from '../../db/repositories/memberships.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { memberJoined, memberRestored, personChanged } from './events.js';
import { appointGuardian } from './guardianships.js';

/** Restores the memberships and guardianships ended by admins whose role derives from `deathReportId`. */
export function restoreRemovedMembers(context: Context, deathReportId: string): void {
  const { database } = context;
  for (const member of relinkRemovedMembers(database, deathReportId)) {
    const { userId, familyId, personId } = member;
    const account = { type: 'user', id: userId } as const;
    updateRemovalNotice(database, { userId, familyName: null });
    announceChange(context, account);
    context.jobs.raise(personChanged, { personId });
    context.jobs.raise(memberJoined, member);
    context.jobs.raise(memberRestored, member);
    notifyUsers(context, {
      kind: 'membershipRestored',
      group: 'account',
      isMandatory: true,
      familyId,
      recipientIds: [userId],
      source: account,
      target: { type: 'person', id: personId },
      parameters: { familyName: findFamily(database, familyId)?.name ?? '' },
    });
  }
  for (const guardian of listRestorableGuardians(database, deathReportId)) appointGuardian(context, guardian);
}
