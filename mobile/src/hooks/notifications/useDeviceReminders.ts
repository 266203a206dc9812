import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { planDeviceReminders } from '../../utils/deviceReminders';
import { useUpcomingEntries } from '../calendar/useCalendar';
import { useServices } from '../useRuntime';
import { useMembership } from '../useSession';
import { useNotificationPermission } from './useNotificationPermission';
import { useNotificationSettings } from './useNotifications';

/** Synchronizes the device's scheduled notifications with the result of `planDeviceReminders`. */
export function useDeviceReminders(): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useServices();
  const { familyId, personId } = useMembership();
  const entries = useUpcomingEntries().data?.items;
  const areRemindersEnabled = useNotificationSettings().data?.groups.reminders;
  const isAllowed = useNotificationPermission().permission === 'granted';

  useEffect(() => {
    if (!isAllowed || !entries || areRemindersEnabled === undefined) return;
    const reminders = areRemindersEnabled ? planDeviceReminders(t, entries, { familyId, personId }, new Date()) : [];
    notifications.replaceScheduled(reminders).catch(crashReporter.recordError);
  }, [t, notifications, crashReporter, entries, familyId, personId, areRemindersEnabled, isAllowed]);
}
