import type { Schemas } from '../../api/types';
import { replaceItems } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type Notification = Schemas['Notification'];

export const NOTIFICATION_WRITES = {
  updateNotificationSettings: { type: 'user', action: 'update', isAccountWide: true },
  readNotification: { type: null, action: 'update', isAccountWide: true, isSilent: true },
} satisfies WriteDefinitions;

function markRead(notifications: Notification[], write: ShownWrite): Notification[] {
  if (write.operationId !== 'readNotification') return notifications;
  const { notificationId } = write.request.path;
  return notifications.map((each) =>
    each.id === notificationId ? { ...each, readAt: each.readAt ?? write.createdAt } : each,
  );
}

export const NOTIFICATION_QUERIES = {
  listNotifications: {
    follows: [],
    followsRemovals: true,
    applyWrite: (list, write) => replaceItems(list, markRead(list.items, write)),
  },
  countUnreadNotifications: { follows: [], followsRemovals: true },
  getNotificationSettings: {
    follows: ['user'],
    applyWrite(settings, write) {
      if (write.operationId !== 'updateNotificationSettings') return settings;
      const changes = write.request.body;
      return { ...settings, ...changes, groups: { ...settings.groups, ...changes.groups } };
    },
  },
} satisfies QueryDefinitions;
