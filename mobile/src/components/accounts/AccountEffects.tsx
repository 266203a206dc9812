import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../../hooks/accounts/useUpdateAccount';
import { useAccount } from '../../hooks/useSession';
import { useRuntime } from '../../hooks/useRuntime';
import { getDeviceTimeZone } from '../../utils/dates';
import { useFeedback } from '../ui';

/** Runs on opening the app only, so two phones in different zones do not overwrite each other in a loop. */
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

function useRefusalToast(): void {
  const { t } = useTranslation();
  const { store } = useRuntime().writeQueue;
  const { showToast } = useFeedback();

  useEffect(() => {
    const countRefusals = ({ writes }: ReturnType<typeof store.getState>): number =>
      writes.filter((write) => write.errorCode).length;
    return store.subscribe(
      (state, previous) => countRefusals(state) > countRefusals(previous) && showToast(t('writes.refusedToast')),
    );
  }, [store, showToast, t]);
}

export function AccountEffects(): null {
  useTimeZoneSync();
  useRefusalToast();
  return null;
}
