import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';
import { useQueuedWrites } from '../useWrite';

/** Returns a function that confirms, warning about unsent writes, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { api, signOut } = useRuntime();
  const { confirm } = useFeedback();
  const unsentCount = useQueuedWrites().length;

  return async () => {
    const message =
      unsentCount > 0 ? t('accounts.signOut.unsent', { count: unsentCount }) : t('accounts.signOut.message');
    if (!(await confirm({ title: t('accounts.signOut.title'), message, confirmLabel: t('accounts.signOut.action') })))
      return;
    // Signing out works offline too; the session can then be revoked from the device list.
    api.call('signOut', {}).catch(() => undefined);
    await signOut();
  };
}
