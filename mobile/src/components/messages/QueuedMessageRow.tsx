import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditQueuedMessage } from '../../hooks/messages/useMessages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWriteProgress } from '../../hooks/useWrite';
import type { QueuedWrite } from '../../stores/writeStore';
import { spacing } from '../../theme';
import { ActionSheet, ListGroup, Row, Stack } from '../ui';
import { QueuedWriteRow } from '../writes/QueuedWriteRow';
import { MessageBubble } from './MessageBubble';
import { DeliveryStatus } from './MessageRow';

/** A message that the server has not stored: a bubble while it waits, and the reason if it was refused. */
export function QueuedMessageRow({ write }: { write: QueuedWrite<'sendMessage'> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const progress = useWriteProgress(write.id);
  const editMessage = useEditQueuedMessage(write.request.path.conversationId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasComposer = write.errorCode !== 'CONVERSATION_CLOSED';
  const onlineText = progress
    ? t('messages.uploading', { percent: Math.round(progress * 100) })
    : t('messages.sending');

  return (
    <Stack gap="xs" style={{ paddingTop: spacing.sm }}>
      {write.errorCode ? (
        <ListGroup>
          <QueuedWriteRow write={write} onEdit={hasComposer ? () => editMessage(write) : undefined} />
        </ListGroup>
      ) : (
        <>
          <Row justify="flex-end">
            <MessageBubble
              variant="own"
              senderName={t('common.you')}
              text={write.summary}
              media={write.files[0]}
              onOpenMenu={() => setIsMenuOpen(true)}
            />
          </Row>
          <DeliveryStatus icon="clock" text={isOnline ? onlineText : t('messages.waiting')} />
        </>
      )}
      <ActionSheet
        title={t('messages.notSentYet')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[{ label: t('messages.stopSending'), icon: 'edit-2', onPress: () => editMessage(write) }]}
      />
    </Stack>
  );
}
