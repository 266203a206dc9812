import type { Context } from '../../context.js';
import { listMemberships } from '../../db/repositories/families.js';
import { listManagedPersonIds, updateUserPreferences } from '../../db/repositories/users.js';
import type { Account, AccountChanges } from '../../schemas/accounts.js';
import { personChanged } from '../families/events.js';
import { rescheduleDigest } from '../notifications/digests.js';
import { getAccount, requireUser } from '../accounts/accounts.js';
import { announceChange } from '../writes/announceChange.js';

export function updateAccount(context: Context, userId: string, changes: AccountChanges): Account {
  const { database } = context;
  return database.transaction(() => {
    const user = requireUser(context, userId);
    const timeZone = changes.timeZone ?? user.timeZone;
    updateUserPreferences(database, {
      userId,
      timeZone,
      locale: changes.locale ?? user.locale,
      firstWeekday: changes.firstWeekday ?? user.firstWeekday,
      theme: changes.theme ?? user.theme,
      discoverableByEmail: Number(changes.discoverableByEmail ?? user.discoverableByEmail),
    });

    if (timeZone !== user.timeZone) {
      const ownPersonIds = listMemberships(database, userId).map((member) => member.personId);
      for (const personId of [...ownPersonIds, ...listManagedPersonIds(database, userId)])
        context.jobs.raise(personChanged, { personId });
      rescheduleDigest(context, userId);
    }
    announceChange(context, { type: 'user', id: userId });
    return getAccount(context, userId);
  });
}
