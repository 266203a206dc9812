import type { QueryDefinitions, WriteDefinitions } from '../types';

export const NOTIFICATION_WRITES = {
  updateNotificationSettings: { type: 'user', action: 'update', isAccountWide: true },
} satisfies WriteDefinitions;

export const NOTIFICATION_QUERIES = {
  listNotifications: { follows: [], followsRemovals: true },
  countUnreadNotifications: { follows: [], followsRemovals: true },
  getNotificationSettings: { follows: ['user'] },
} satisfies QueryDefinitions;
