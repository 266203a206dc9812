import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useUpdateAccount } from '../../hooks/accounts/useUpdateAccount';
import { useAccount } from '../../hooks/useSession';
import { getDeviceTimeZone } from '../../utils/dates';

/** Saves `timeZone` only on mount and on focus, so that two devices do not overwrite each other in a loop. */
function useTimeZoneSync(): void {
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const saveTimeZone = useEffectEvent(() => {
    if (getDeviceTimeZone() !== account.timeZone) updateAccount({ timeZone: getDeviceTimeZone() });
  });

  useEffect(() => {
    saveTimeZone();
    return focusManager.subscribe((isFocused) => isFocused && saveTimeZone());
  }, []);
}

export function AccountEffects(): null {
  useTimeZoneSync();

  return null;
}
