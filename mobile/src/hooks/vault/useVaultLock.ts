import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { useRuntime } from '../useRuntime';

export interface VaultLock {
  state: 'locked' | 'checking' | 'askingIdentity' | 'unlocked';
  /** Unlocks with biometrics, and falls back to the password or an emailed code. */
  requestUnlock(): Promise<void>;
  /** Call once the server has accepted the password or the code. */
  handleIdentityConfirmed(): void;
  lock(): void;
}

const DEVICE_KEY_NAME = 'vaultDeviceKey';
const LOCK_CHECK_INTERVAL_MS = 500;

export function useVaultLock(): VaultLock {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const [state, setState] = useState<VaultLock['state']>('locked');

  // The server's lock does not reach a phone that is offline. Timers stop in the background, so the clock is read.
  useEffect(() => {
    if (state !== 'unlocked') return undefined;
    const lockTime = Date.now() + LIMITS.vaultUnlockMinutes * 60_000;
    const timer = setInterval(() => Date.now() >= lockTime && setState('locked'), LOCK_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [state]);

  async function unlockWithBiometrics(): Promise<boolean> {
    const deviceKey = await services.secureStorage.getItem(DEVICE_KEY_NAME);
    if (!deviceKey || !(await services.system.authenticate(t('vault.biometricsReason')))) return false;
    await api.call('unlockVault', { body: { deviceKey } });
    return true;
  }

  async function storeDeviceKey(): Promise<void> {
    const { deviceKey } = await api.call('createVaultDeviceKey', {});
    await services.secureStorage.setItem(DEVICE_KEY_NAME, deviceKey);
  }

  return {
    state,
    lock: () => setState('locked'),

    async requestUnlock() {
      setState('checking');
      setState((await unlockWithBiometrics().catch(() => false)) ? 'unlocked' : 'askingIdentity');
    },

    handleIdentityConfirmed() {
      setState('unlocked');
      // If `storeDeviceKey` fails, the next unlock requires the password again.
      storeDeviceKey().catch(() => undefined);
    },
  };
}
