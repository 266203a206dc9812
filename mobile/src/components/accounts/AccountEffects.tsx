import { focusManager } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { useUpdateAccount } from '../../hooks/accounts/useUpdateAccount';
import { useAccount } from '../../hooks/useSession';
import { getDeviceTimeZone } from '../../utils/dates';

/** Saves `timeZone` and `firstWeekday` only on mount and on focus, so that two devices do not overwrite each other in a loop. */
function useCalendarSettingsSync(): void {
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const saveSettings = useEffectEvent(() => {
    const timeZone = getDeviceTimeZone();
    // expo-localization counts from 1 for Sunday, and the API from 1 for Monday.
    const firstWeekday = (getCalendars()[0]?.firstWeekday ?? 1) - 1 || 7;
    if (timeZone !== account.timeZone || firstWeekday !== account.firstWeekday)
      updateAccount({ timeZone, firstWeekday });
  });

  useEffect(() => {
    saveSettings();
    return focusManager.subscribe((isFocused) => isFocused && saveSettings());
  }, []);
}

export function AccountEffects(): null {
  useCalendarSettingsSync();

  return null;
}
