import { useQuery } from '@tanstack/react-query';
import type { NotificationPermission } from '../../services/types';
import { useRuntime } from '../useRuntime';

const QUERY_KEY = ['notificationPermission'];

/** Reads the permission again on each app focus, because the user can change it in the system settings. */
export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<void>;
} {
  const { services, queryClient } = useRuntime();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: services.notifications.getPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  return {
    permission: data,
    requestPermission: async () =>
      void queryClient.setQueryData(QUERY_KEY, await services.notifications.requestPermission()),
  };
}
