import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDeleteMessage, useStopSending } from '../../hooks/messages/useMessages';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useReportAction } from '../../hooks/reports/useReportAction';
import type { SheetAction } from '../../hooks/sheetAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useAccount, useMembership } from '../../hooks/useSession';
import { usePendingWrite } from '../../hooks/writes/useUnsentWrites';
import { ActionSheet } from '../ui';
import { getSenderName, isFromAssistant } from './describeMessage';
import { formatMessageTime } from './MessageRow';
import { listLinks } from './MessageText';

export function MessageMenu({ message, onClose }: { message: Schemas['Message']; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const directory = useDirectory();
  const openUrl = useOpenUrl();
  const copyText = useCopyText();
  const runConfirmed = useConfirmedAction();
  const reportAction = useReportAction('message', message.id);
  const { isAdmin } = useMembership();
  const accountId = useAccount().id;
  const deletion = useDeleteMessage();
  const pendingWrite = usePendingWrite(message.id);
  const stopSending = useStopSending(message.conversationId);

  const { id, text, senderId, sentAt } = message;
  const isOwn = senderId === accountId;

  const deleteMessage = (): Promise<void> =>
    runConfirmed(
      { title: t('messages.deleteTitle'), message: t('messages.deleteMessage'), confirmLabel: t('common.delete') },
      () => deletion.submit({ path: { messageId: id } }, { summary: t('messages.delete') }),
    );

  const linkActions = listLinks(text).map((url): SheetAction => ({
    label: t('messages.openLink'),
    description: url,
    icon: 'external-link',
    onPress: () => openUrl(url),
  }));
  return (
    <ActionSheet
      title={`${getSenderName(t, directory, message)} · ${formatMessageTime(t, sentAt)}`}
      isOpen
      onClose={onClose}
      actions={[
        ...linkActions,
        pendingWrite?.operationId === 'sendMessage' &&
          !pendingWrite.errorCode && {
            label: t('messages.stopSending'),
            icon: 'edit-2',
            onPress: () => stopSending(pendingWrite),
          },
        text !== '' && { label: t('messages.copy'), icon: 'copy', onPress: () => copyText(text) },
        !isOwn && !isFromAssistant(message) && reportAction,
        (isOwn || isAdmin || message.askerId === accountId) && {
          label: t('messages.delete'),
          icon: 'trash-2',
          tone: 'danger',
          onPress: deleteMessage,
        },
      ]}
    />
  );
}
