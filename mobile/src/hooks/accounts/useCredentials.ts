import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { removeDrafts } from '../../stores/draftStore';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';
import { useAccount } from '../useSession';

export function useRequestIdentityCode(): ApiMutation<'requestIdentityCode'> {
  return useApiMutation('requestIdentityCode');
}

export function useConfirmIdentity(): ApiMutation<'confirmIdentity'> {
  return useApiMutation('confirmIdentity');
}

export function useChangePassword(): ApiMutation<'changePassword'> {
  return useApiMutation('changePassword', ['listSessions']);
}

export function useRequestEmailChange(): ApiMutation<'requestEmailChange'> {
  return useApiMutation('requestEmailChange');
}

export function useConfirmEmailChange(): ApiMutation<'confirmEmailChange'> {
  return useApiMutation('confirmEmailChange');
}

/** Also removes the account's drafts and queued writes from the device. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { api, drafts, writeQueue, signOut } = useRuntime();
  const { showToast } = useFeedback();
  const accountId = useAccount().id;
  return useMutation({
    async mutationFn() {
      await api.call('deleteAccount', {});
      writeQueue.store.setState(({ writes }) => ({ writes: writes.filter((write) => write.accountId !== accountId) }));
      removeDrafts(drafts, (key) => key.startsWith(accountId));
      await signOut();
      showToast(t('accounts.deletion.done'));
    },
  });
}

export function useDeviceSessions(): ApiQuery<'listSessions'> {
  return useApiQuery('listSessions', {});
}

export function useRevokeSession(): ApiMutation<'revokeSession'> {
  return useApiMutation('revokeSession', ['listSessions']);
}
