import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDeviceReminders } from '../../hooks/notifications/useDeviceReminders';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { countInOtherFamilies, useUnreadCounts } from '../../hooks/notifications/useNotifications';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { collectNotifications } from '../../sync/collectNotifications';

const isInBackground = (): boolean => !focusManager.isFocused();

function usePushDelivery(): void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { socket } = runtime;
  const isOnScreen = useIsOnScreen();
  const installationId = useSession((session) => session.installationId);
  const isAllowed = useNotificationPermission().permission === 'granted';

  useEffect(() => {
    if (!isAllowed) return undefined;
    const registerInstallation = (): void => void socket.emit('push:register', installationId);
    if (socket.connected) registerInstallation();
    socket.on('connect', registerInstallation);
    return () => void socket.off('connect', registerInstallation);
  }, [isAllowed, socket, installationId]);

  function isOffScreen({ target }: Schemas['Notification']): boolean {
    return isInBackground() || !isOnScreen(target.id);
  }

  // The error is ignored: the next `push:new` or background task presents the notification.
  useSocketEvent('push:new', () => void collectNotifications(runtime, t, isOffScreen).catch(() => undefined));
  // On `connect`, missed notifications are presented only in the background; in the foreground the badge counts them.
  useSocketEvent('connect', () => void collectNotifications(runtime, t, isInBackground).catch(() => undefined));
}

export function NotificationEffects(): null {
  const { services } = useRuntime();
  const counts = useUnreadCounts();
  const unreadCount = counts && counts.count + countInOtherFamilies(counts);

  useEffect(() => {
    // On Android, a badge count of 0 also dismisses every notification of the app.
    if (unreadCount !== undefined) void services.notifications.setBadgeCount(unreadCount);
  }, [services, unreadCount]);
  usePushDelivery();
  useDeviceReminders();
  return null;
}
