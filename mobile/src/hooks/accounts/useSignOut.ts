import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';
import { useAccountWrites } from '../writes/useUnsentWrites';

/** Returns a function that asks for confirmation, with a warning if writes are queued, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { signOut } = useRuntime();
  const { confirm } = useFeedback();
  const unsentCount = useAccountWrites().length;

  return async () => {
    const message =
      unsentCount > 0 ? t('accounts.signOut.unsent', { count: unsentCount }) : t('accounts.signOut.message');
    if (!(await confirm({ title: t('accounts.signOut.title'), message, confirmLabel: t('accounts.signOut.action') })))
      return;
    // A failed `signOut` request is ignored, so that sign-out works offline; `DevicesScreen` can revoke the session
    await signOut();
  };
}
