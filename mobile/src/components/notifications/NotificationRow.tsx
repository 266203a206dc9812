import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, radii, spacing, useIsTextLarge, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { formatRelativeTime } from '../../utils/dates';
import { formatNotificationBody, formatNotificationTitle } from '../../utils/notificationText';
import { MediaImage } from '../media/MediaImage';
import { Avatar } from '../people/Avatar';
import { IconTile, Logo, Stack, Text, Touchable } from '../ui';

const TARGET_ICONS: Record<Schemas['Target']['type'], { name: IconName; tone: Tone }> = {
  post: { name: 'image', tone: 'primary' },
  card: { name: 'gift', tone: 'celebration' },
  trip: { name: 'send', tone: 'accent' },
  ticket: { name: 'send', tone: 'accent' },
  event: { name: 'calendar', tone: 'primary' },
  calendar: { name: 'calendar', tone: 'primary' },
  conversation: { name: 'message-circle', tone: 'primary' },
  prompt: { name: 'help-circle', tone: 'memorial' },
  answer: { name: 'book-open', tone: 'memorial' },
  biography: { name: 'book', tone: 'memorial' },
  journal: { name: 'edit-3', tone: 'accent' },
  accessRequests: { name: 'key', tone: 'memorial' },
  wishList: { name: 'gift', tone: 'accent' },
  giving: { name: 'gift', tone: 'accent' },
  timeCapsule: { name: 'clock', tone: 'celebration' },
  order: { name: 'shopping-bag', tone: 'success' },
  archive: { name: 'archive', tone: 'success' },
  person: { name: 'users', tone: 'success' },
  family: { name: 'sun', tone: 'celebration' },
  invite: { name: 'mail', tone: 'success' },
  sentInvites: { name: 'mail', tone: 'danger' },
  report: { name: 'flag', tone: 'danger' },
};

interface NotificationRowProps {
  notification: Schemas['Notification'];
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

/** `isFirst` and `isLast` round the corners, so that a section's rows form one card. */
export function NotificationRow({ notification, isFirst, isLast, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { person, previewMedia, target, readAt } = notification;
  const title = formatNotificationTitle(t, notification);
  const body = formatNotificationBody(t, notification);
  const time = formatRelativeTime(t, notification.createdAt);

  return (
    <Touchable
      label={[title, body, time].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, isTextLarge && styles.tallRow, isFirst && styles.first, isLast && styles.last]}
    >
      <View>
        {person ? <Avatar person={person} /> : <Logo size={44} />}
        {!readAt && <View style={styles.unreadDot} />}
      </View>
      <Stack gap="none" grow>
        <Text variant={readAt ? 'label' : 'rowTitle'}>{title}</Text>
        {body !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {body}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
      </Stack>
      {previewMedia?.thumbnailUrl ? (
        <MediaImage media={previewMedia} style={styles.preview} />
      ) : (
        !isTextLarge && <IconTile {...TARGET_ICONS[target.type]} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tallRow: { alignItems: 'flex-start' },
  first: { borderTopWidth: 0, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { marginBottom: spacing.md, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  unreadDot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  preview: { width: 46, height: 46, borderRadius: radii.thumbnail },
}));
