import * as Notifications from 'expo-notifications';
import type { NotificationPermission, NotificationService, SystemNotification } from './types';

const CHANNEL_ID = 'family';

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleNotification(
  { id, title, body, link }: SystemNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { link } },
    trigger,
  });
}

/** Returns the `link` of `response`, and clears the last response so that `takeLaunchLink` does not return it again. */
function takeLink(response: Notifications.NotificationResponse | null): string | null {
  const link = response?.notification.request.content.data?.link;
  if (typeof link !== 'string') return null;
  Notifications.clearLastNotificationResponse();
  return link;
}

/** Local notifications only: no push token is requested from any vendor. */
export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // With `shouldPlaySound` false, Android also suppresses the banner.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android 13 shows the permission prompt only once a channel exists. iOS ignores the call.
  void Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Family',
    importance: Notifications.AndroidImportance.HIGH,
  });

  let scheduling = Promise.resolve();

  // Calls are serialized, because an earlier call could otherwise schedule reminders after a later one has cancelled
  // them.
  function replaceScheduled(notifications: (SystemNotification & { date: Date })[]): Promise<void> {
    scheduling = scheduling
      .catch(() => undefined)
      .then(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const notification of notifications) {
          const { date } = notification;
          await scheduleNotification(notification, {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date,
            channelId: CHANNEL_ID,
          });
        }
      });
    return scheduling;
  }

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    present: (notification) => scheduleNotification(notification, { channelId: CHANNEL_ID }),
    replaceScheduled,
    setBadgeCount: async (count) => void (await Notifications.setBadgeCountAsync(count)),
    takeLaunchLink: () => takeLink(Notifications.getLastNotificationResponse()),
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const link = takeLink(response);
        if (link) listener(link);
      });
      return () => subscription.remove();
    },
    async clear() {
      await replaceScheduled([]);
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.setBadgeCountAsync(0);
    },
  };
}
