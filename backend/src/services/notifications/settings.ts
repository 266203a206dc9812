import type { Context } from '../../context.js';
import {
  listDisabledGroups,
  replaceDisabledGroups,
  updateDigestSettings,
} from '../../db/repositories/notificationSettings.js';
import {
  notificationGroupSchema,
  type NotificationSettings,
  type NotificationSettingsChanges,
} from '../../schemas/notifications.js';
import { createSignature, verifySignature } from '../../tokens.js';
import { requireUser } from '../accounts/accounts.js';
import { announceChange } from '../writes/announceChange.js';

const GROUPS = notificationGroupSchema.options;

export function getNotificationSettings(context: Context, userId: string): NotificationSettings {
  const user = requireUser(context, userId);
  const disabledGroups = listDisabledGroups(context.database, userId);
  return {
    groups: Object.fromEntries(
      GROUPS.map((group) => [group, !disabledGroups.includes(group)]),
    ) as NotificationSettings['groups'],
    digestMode: Boolean(user.digestMode),
    isDigestMailEnabled: Boolean(user.isDigestMailEnabled),
  };
}

export function updateNotificationSettings(
  context: Context,
  userId: string,
  changes: NotificationSettingsChanges,
): NotificationSettings {
  return context.database.transaction(() => {
    const current = getNotificationSettings(context, userId);
    const settings = { ...current, ...changes, groups: { ...current.groups, ...changes.groups } };
    announceChange(context, { type: 'user', id: userId });
    replaceDisabledGroups(
      context.database,
      userId,
      GROUPS.filter((group) => !settings.groups[group]),
    );
    updateDigestSettings(context.database, {
      userId,
      digestMode: Number(settings.digestMode),
      isDigestMailEnabled: Number(settings.isDigestMailEnabled),
    });
    return settings;
  });
}

export function createUnsubscribeUrl({ config }: Context, userId: string): string {
  return `${config.publicUrl}/unsubscribe/${userId}/${createSignature(config.signingSecret, `unsubscribe:${userId}`)}`;
}

/** Returns false if the signature is wrong. */
export function unsubscribeFromDigestMail(context: Context, userId: string, signature: string): boolean {
  if (!verifySignature(context.config.signingSecret, `unsubscribe:${userId}`, signature)) return false;
  updateDigestSettings(context.database, { userId, digestMode: null, isDigestMailEnabled: 0 });
  announceChange(context, { type: 'user', id: userId });
  return true;
}
