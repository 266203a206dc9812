import { useTranslation } from 'react-i18next';
import { useCopyText } from '../useCopyText';
import { useServices } from '../useRuntime';
import { useMembership } from '../useSession';

export function useInviteLinkActions(): Record<'shareLink' | 'copyLink', (invite: { url: string }) => Promise<void>> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const copyText = useCopyText();
  const { familyName } = useMembership();
  return {
    shareLink: ({ url }) => sharing.shareText(t('invites.shareText', { familyName, url })),
    copyLink: ({ url }) => copyText(url, t('invites.linkCopied')),
  };
}
