import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useRecipient, useReplaceGuestLink } from '../../hooks/cards/useCards';
import { useCopyText } from '../../hooks/useCopyText';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { Button, ErrorNotice, Notice, Sheet } from '../ui';

interface GuestLinkSheetProps {
  card: Schemas['BirthdayCard'];
  isOpen: boolean;
  onClose(): void;
}

export function GuestLinkSheet({ card, isOpen, onClose }: GuestLinkSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { confirm, showToast, showError } = useFeedback();
  const { name } = useRecipient(card.recipientPersonId);
  const copyText = useCopyText();
  const replacement = useReplaceGuestLink();
  const url = card.guestUrl ?? '';

  async function copyLink(): Promise<void> {
    onClose();
    await copyText(url, t('cards.linkCopied'));
  }

  async function replaceLink(): Promise<void> {
    const question = {
      title: t('cards.replaceTitle'),
      message: t('cards.replaceMessage'),
      confirmLabel: t('cards.replaceLink'),
    };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    replacement.mutate({ path: { cardId: card.id } }, { onSuccess: () => showToast(t('cards.linkReplaced')) });
  }

  return (
    <Sheet title={t('cards.inviteGuests')} isOpen={isOpen} onClose={onClose}>
      <Notice icon="link" message={t('cards.guestLinkNote', { name })} />
      <Button
        label={t('cards.shareLink')}
        icon="share"
        onPress={() => sharing.shareText(t(`cards.guestInvitation.${card.kind}`, { name, url })).catch(showError)}
      />
      <Button label={t('cards.copyLink')} icon="copy" variant="outline" onPress={copyLink} />
      <ErrorNotice error={replacement.error} />
      <Button
        label={t('cards.replaceLink')}
        variant="dangerText"
        isLoading={replacement.isPending}
        onPress={replaceLink}
      />
    </Sheet>
  );
}
