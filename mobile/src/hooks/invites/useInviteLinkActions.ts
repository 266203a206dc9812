import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/ui';
import { useServices } from '../useRuntime';
import { useMembership } from '../useSession';

export function useInviteLinkActions(): Record<'shareLink' | 'copyLink', (invite: { url: string }) => Promise<void>> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showToast } = useFeedback();
  const { familyName } = useMembership();
  return {
    shareLink: ({ url }) => sharing.shareText(t('invites.shareText', { familyName, url })),
    async copyLink({ url }) {
      await Clipboard.setStringAsync(url);
      showToast(t('invites.linkCopied'));
    },
  };
}
