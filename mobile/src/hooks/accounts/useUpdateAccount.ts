import { useTranslation } from 'react-i18next';
import type { RequestBody } from '../../api/types';
import { useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

/** Returns a function that applies `changes` to the session immediately and queues `updateAccount`. */
export function useUpdateAccount(): (changes: RequestBody<'updateAccount'>) => void {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const write = useWrite('updateAccount');
  return (changes) => {
    session.setState(({ account }) => ({ account: account && { ...account, ...changes } }));
    write.enqueue({ body: changes }, { summary: t('settings.title') });
  };
}
