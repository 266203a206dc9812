import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays, format } from 'date-fns';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useMembership } from '../../hooks/useSession';
import { createThemedStyles, radii, spacing, useIsTextLarge } from '../../theme';
import { formatDate, formatTime } from '../../utils/dates';
import { formatBadgeCount } from '../../utils/text';
import { Avatar } from '../people/Avatar';
import { PersonName } from '../people/PersonName';
import { Card, Icon, Row, Stack, Text, Touchable } from '../ui';
import { FamilyAvatar } from './ConversationAvatar';
import { findOtherPerson, getSenderName, summarizeMessage } from './describeMessage';

const AVATAR_SIZE = 52;

function formatSentAt(t: TFunction, sentAt: string): string {
  const date = new Date(sentAt);
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount <= 0) return formatTime(date);
  if (dayCount === 1) return t('common.yesterday');
  return dayCount < 7 ? format(date, 'EEEE') : formatDate(date);
}

export function ConversationRow({ conversation }: { conversation: Schemas['Conversation'] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const directory = useDirectory();
  const { familyName } = useMembership();
  const { id, kind, lastMessage, unreadCount, isMuted } = conversation;
  const person = findOtherPerson(directory, conversation);
  const title = kind === 'family' ? familyName : (person?.name ?? t('common.someone'));
  const isTextLarge = useIsTextLarge();
  const titleLineCount = isTextLarge ? 2 : 1;
  const hasUnread = unreadCount > 0;

  function getPreview(): string {
    if (!lastMessage) return t('messages.familyHint');
    const text = summarizeMessage(t, lastMessage);
    if (kind === 'direct' && lastMessage.senderPersonId === person?.id) return text;
    return t('messages.preview', { name: getSenderName(t, directory, lastMessage), text });
  }

  const labelParts = [
    title,
    hasUnread && t('messages.unread', { count: unreadCount }),
    isMuted && t('messages.muted'),
    getPreview(),
  ];
  return (
    <Card isFlush>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Conversation', { conversationId: id })}
        style={[styles.row, isTextLarge && styles.tallRow]}
      >
        {kind === 'family' ? <FamilyAvatar size={AVATAR_SIZE} /> : <Avatar person={person} size={AVATAR_SIZE} />}
        <Stack gap="none" grow>
          <Row wrap={isTextLarge} justify="space-between" style={styles.heading}>
            {kind === 'family' ? (
              <Text variant="rowTitle" numberOfLines={titleLineCount}>
                {title}
              </Text>
            ) : (
              <PersonName person={person} numberOfLines={titleLineCount} />
            )}
            {lastMessage && (
              <Text variant="caption" color={hasUnread ? 'primary' : 'textMuted'} style={styles.time}>
                {formatSentAt(t, lastMessage.sentAt)}
              </Text>
            )}
          </Row>
          <Row>
            <Text color={hasUnread ? 'text' : 'textMuted'} numberOfLines={2} style={styles.preview}>
              {getPreview()}
            </Text>
            {isMuted && <Icon name="bell-off" size={16} color="textMuted" />}
            {hasUnread && (
              <View style={[styles.badge, isMuted && styles.mutedBadge]}>
                <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.2}>
                  {formatBadgeCount(unreadCount)}
                </Text>
              </View>
            )}
          </Row>
        </Stack>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.card },
  tallRow: { alignItems: 'flex-start' },
  heading: { rowGap: 0 },
  time: { flexShrink: 0 },
  preview: { flex: 1 },
  badge: {
    minWidth: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  mutedBadge: { backgroundColor: colors.textMuted },
}));
