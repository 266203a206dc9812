import { isToday, isYesterday } from 'date-fns';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useStopSending } from '../../hooks/messages/useMessages';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useAccount } from '../../hooks/useSession';
import { usePendingWrite } from '../../hooks/writes/useUnsentWrites';
import type { QueuedWrite } from '../../stores/writeStore';
import { radii, spacing, useTheme } from '../../theme';
import type { IconName } from '../../theme/icons';
import { formatDay, formatTime } from '../../utils/dates';
import { Avatar } from '../people/Avatar';
import { InlineIcon, Row, Stack, Text } from '../ui';
import { PendingTag } from '../writes/PendingTag';
import { AssistantAvatar } from './ConversationAvatar';
import { getSenderName, isFromAssistant } from './describeMessage';
import { MessageBubble } from './MessageBubble';
import type { ThreadRow } from './threadRows';

const AVATAR_SIZE = 32;

interface MessageRowProps {
  row: ThreadRow;
  isFamilyConversation: boolean;
  /** Marks the message that a search result opened. */
  isHighlighted: boolean;
  /** Shown under the user's latest message. */
  deliveryStatus?: DeliveryStatusProps;
  onOpenMenu(): void;
}

export interface DeliveryStatusProps {
  icon: IconName;
  text: string;
}

export function formatMessageTime(t: TFunction, sentAt: string): string {
  const date = new Date(sentAt);
  const day = isToday(date) ? t('common.today') : isYesterday(date) ? t('common.yesterday') : formatDay(date);
  return t('messages.dayAndTime', { day, time: formatTime(date) });
}

function DeliveryStatus({ icon, text }: DeliveryStatusProps): ReactNode {
  return (
    <Row gap="xs" justify="flex-end">
      <InlineIcon name={icon} size={13} color="textMuted" />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.6}>
        {text}
      </Text>
    </Row>
  );
}

/** A component of its own, because `useStopSending` renders again at every keystroke in the composer. */
function PendingStatus({ message, write }: { message: Schemas['Message']; write: QueuedWrite }): ReactNode {
  const stopSending = useStopSending(message.conversationId);
  const hasComposer = write.errorCode !== 'CONVERSATION_CLOSED';
  return (
    <PendingTag
      resourceId={message.id}
      justify="flex-end"
      onEdit={hasComposer ? () => stopSending(write) : undefined}
    />
  );
}

export function MessageRow({
  row,
  isFamilyConversation,
  isHighlighted,
  deliveryStatus,
  onOpenMenu,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { celebrationTint } = useTheme().colors;
  const directory = useDirectory();
  const { message, hasTimeSeparator, isFirstInGroup, isLastInGroup } = row;
  const isOwn = message.senderId === useAccount().id;
  const pendingWrite = usePendingWrite(message.id);
  const isAssistant = isFromAssistant(message);
  const avatar = isAssistant ? (
    <AssistantAvatar size={AVATAR_SIZE} />
  ) : (
    <Avatar person={directory.findPerson(message.senderPersonId)} size={AVATAR_SIZE} />
  );

  return (
    <Stack gap="xs" style={isFirstInGroup ? styles.groupStart : styles.groupContinuation}>
      {hasTimeSeparator && (
        <Text variant="caption" color="textMuted" align="center" style={styles.separator}>
          {formatMessageTime(t, message.sentAt)}
        </Text>
      )}
      <Row
        align="flex-end"
        justify={isOwn ? 'flex-end' : 'flex-start'}
        style={isHighlighted && [styles.highlight, { backgroundColor: celebrationTint }]}
      >
        {!isOwn && <View style={styles.avatar}>{isLastInGroup && avatar}</View>}
        <MessageBubble
          variant={isOwn ? 'own' : isAssistant ? 'assistant' : 'other'}
          senderName={getSenderName(t, directory, message)}
          isNameShown={isAssistant || (isFamilyConversation && isFirstInGroup && !isOwn)}
          text={message.text}
          media={message.media}
          link={message.link}
          onOpenMenu={onOpenMenu}
        />
      </Row>
      {pendingWrite ? (
        <PendingStatus message={message} write={pendingWrite} />
      ) : (
        deliveryStatus && <DeliveryStatus {...deliveryStatus} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  groupStart: { paddingTop: spacing.md },
  groupContinuation: { paddingTop: spacing.xs },
  highlight: { margin: -spacing.xs, padding: spacing.xs, borderRadius: radii.card },
  separator: { marginBottom: spacing.sm },
  avatar: { width: AVATAR_SIZE },
});
