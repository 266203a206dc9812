import { useTranslation } from 'react-i18next';
import type { ApiResponse, RequestBody, Schemas } from '../../api/types';
import { useApiMutation } from '../useApiMutation';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';
import { useWrite } from '../useWrite';

export type NotificationFilter = 'all' | 'memories';

/** The notifications of the open family and of the account. */
export function useNotifications(filter: NotificationFilter): PagedQuery<Schemas['Notification']> {
  const { familyId } = useMembership();
  return useApiPages('listNotifications', { query: { filter, familyId } }, { isAvailableOffline: true, staleTime: 0 });
}

/** `count` covers the open family and the account. Undefined until it has loaded. */
export function useUnreadCounts(): ApiResponse<'countUnreadNotifications'> | undefined {
  return useApiQuery('countUnreadNotifications', { query: { familyId: useMembership().familyId } }).data;
}

export function countInOtherFamilies(counts: ApiResponse<'countUnreadNotifications'> | undefined): number {
  return (counts?.otherFamilies ?? []).reduce((sum, { count }) => sum + count, 0);
}

export function useReadNotification(): (notificationId: string) => void {
  const { enqueue } = useWrite('readNotification');
  return (notificationId) => void enqueue({ path: { notificationId } }, { summary: '' });
}

export function useReadAllNotifications(): () => Promise<unknown> {
  const { familyId } = useMembership();
  const { mutateAsync } = useApiMutation('readAllNotifications', ['listNotifications', 'countUnreadNotifications']);
  return () => mutateAsync({ query: { familyId } });
}

/** Returns a function that marks a notification read and opens its target. */
export function useOpenNotification(): (notification: Schemas['Notification']) => void {
  const { session } = useRuntime();
  return ({ id, target, familyId }) => session.setState({ pendingTarget: { target, familyId, notificationId: id } });
}

export function useNotificationSettings(): ApiQuery<'getNotificationSettings'> {
  return useApiQuery('getNotificationSettings', {}, { isAvailableOffline: true });
}

export function useSaveNotificationSettings(): (changes: RequestBody<'updateNotificationSettings'>) => void {
  const { t } = useTranslation();
  const { enqueue } = useWrite('updateNotificationSettings');
  return (changes) => void enqueue({ body: changes }, { summary: t('notifications.title') });
}
