import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDeleteMessage } from '../../hooks/messages/useMessages';
import { useServices } from '../../hooks/useRuntime';
import { useAccount, useMembership } from '../../hooks/useSession';
import { ActionSheet, useFeedback, type SheetAction } from '../ui';
import { isFromAssistant } from './describeMessage';
import { formatMessageTime } from './MessageRow';
import { listLinks } from './MessageText';

export function MessageMenu({ message, onClose }: { message: Schemas['Message'] | null; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { confirm, showToast, showError } = useFeedback();
  const { isAdmin } = useMembership();
  const accountId = useAccount().id;
  const deletion = useDeleteMessage();
  if (!message) return null;
  const { id, text, senderId, sentAt } = message;
  const isOwn = senderId === accountId;

  async function copyText(): Promise<void> {
    await Clipboard.setStringAsync(text);
    showToast(t('common.copied'));
  }

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('messages.deleteTitle'),
      message: t('messages.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { messageId: id } }, { onError: showError });
  }

  const linkActions = listLinks(text).map((url): SheetAction => ({
    label: t('messages.openLink'),
    description: url,
    icon: 'external-link',
    onPress: () => void system.openUrl(url),
  }));
  return (
    <ActionSheet
      title={formatMessageTime(t, sentAt)}
      isOpen
      onClose={onClose}
      actions={[
        ...linkActions,
        text !== '' && { label: t('messages.copy'), icon: 'copy', onPress: copyText },
        !isOwn &&
          !isFromAssistant(message) && {
            label: t('messages.report'),
            icon: 'flag',
            onPress: () => navigation.navigate('Report', { type: 'message', id }),
          },
        (isOwn || isAdmin) && { label: t('messages.delete'), icon: 'trash-2', tone: 'danger', onPress: deleteMessage },
      ]}
    />
  );
}
