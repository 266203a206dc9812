import { useTranslation } from 'react-i18next';
import { useCopyText } from '../useCopyText';
import { useFeedback } from '../useFeedback';
import { useServices } from '../useRuntime';
import { useMembership } from '../useSession';

export function useInviteLinkActions(): Record<'shareLink' | 'copyLink', (invite: { url: string }) => void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showError } = useFeedback();
  const copyText = useCopyText();
  const { familyName } = useMembership();
  return {
    shareLink: ({ url }) => void sharing.shareText(t('invites.shareText', { familyName, url })).catch(showError),
    copyLink: ({ url }) => void copyText(url, t('invites.linkCopied')).catch(showError),
  };
}
