import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

export const NOTIFICATION_QUERIES = ['listNotifications', 'countUnreadNotifications'] as const;

export type NotificationFilter = 'all' | 'memories';

export function useNotifications(filter: NotificationFilter): PagedQuery<Schemas['Notification']> {
  return useApiPages('listNotifications', { query: { filter } }, { isAvailableOffline: true, staleTime: 0 });
}

/** Undefined until the count has loaded. */
export function useUnreadNotificationCount(): number | undefined {
  return useApiQuery('countUnreadNotifications', {}).data?.count;
}

export function useReadNotification(): ApiMutation<'readNotification'> {
  return useApiMutation('readNotification', NOTIFICATION_QUERIES);
}

export function useReadAllNotifications(): ApiMutation<'readAllNotifications'> {
  return useApiMutation('readAllNotifications', NOTIFICATION_QUERIES);
}

/** Returns a function that marks a notification read and opens its target, switching family if needed. */
export function useOpenNotification(): (notification: Schemas['Notification']) => void {
  const { session } = useRuntime();
  return ({ id, target, familyId }) => session.setState({ pendingTarget: { target, familyId, notificationId: id } });
}

export function useNotificationSettings(): ApiQuery<'getNotificationSettings'> {
  return useApiQuery('getNotificationSettings', {}, { isAvailableOffline: true });
}

/** Returns a function that writes `settings` to the query cache immediately and queues the update. */
export function useSaveNotificationSettings(): (settings: Schemas['NotificationSettings']) => void {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const write = useWrite('updateNotificationSettings');
  return (settings) => {
    queryClient.setQueryData(['getNotificationSettings', {}], settings);
    write.enqueue({ body: settings }, { summary: t('notifications.title') });
  };
}
