import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { isLocalFile, type MediaItem } from '../../api/upload';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { createThemedStyles, radii, sizes, spacing, useIsTextLarge, useTheme, type ColorName } from '../../theme';
import type { IconName } from '../../theme/icons';
import { getAspectRatio } from '../../utils/media';
import { MediaTile } from '../media/MediaTile';
import { VoicePlayer } from '../media/VoicePlayer';
import { IconButton, ListGroup, ListRow, Row, Stack, Text, Touchable } from '../ui';
import { MessageText } from './MessageText';

const VARIANTS = {
  own: { background: 'primary', text: 'onPrimary', name: 'onPrimary' },
  other: { background: 'surface', text: 'text', name: 'primary' },
  assistant: { background: 'accentTint', text: 'text', name: 'accent' },
} satisfies Record<string, Record<string, ColorName>>;

const LINK_ICONS: Partial<Record<Schemas['Target']['type'], IconName>> = {
  trip: 'send',
  ticket: 'send',
  event: 'calendar',
  person: 'user',
  wishList: 'gift',
  card: 'gift',
};

const MEDIA_WIDTH = 240;
const WIDE_MEDIA_WIDTH = 320;

interface MessageBubbleProps {
  variant: keyof typeof VARIANTS;
  senderName: string;
  isNameShown?: boolean;
  text: string;
  media: MediaItem | null | undefined;
  link?: Schemas['MessageLink'] | null;
  onOpenMenu(): void;
}

function VisualAttachment({ media, onOpenMenu }: { media: MediaItem; onOpenMenu(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t(`messages.mediaKinds.${media.kind}`)}
      onPress={() => (isLocalFile(media) ? onOpenMenu() : navigation.navigate('MediaViewer', { media: [media] }))}
      onLongPress={onOpenMenu}
    >
      <MediaTile media={media} style={{ width: '100%', aspectRatio: getAspectRatio(media) }} />
    </Touchable>
  );
}

function LinkCard({ link }: { link: Schemas['MessageLink'] }): ReactNode {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  return (
    <View style={useStyles().link}>
      <ListGroup>
        <ListRow
          title={link.title}
          subtitle={t(`messages.openTarget.${link.target.type}`, { defaultValue: t('messages.open') })}
          icon={LINK_ICONS[link.target.type] ?? 'book-open'}
          tone="accent"
          onPress={() => openTarget(link.target)}
        />
      </ListGroup>
    </View>
  );
}

export function MessageBubble(props: MessageBubbleProps): ReactNode {
  const { variant, senderName, isNameShown, text, media, link, onOpenMenu } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const isVoice = media?.kind === 'audio';
  const palette = VARIANTS[isVoice ? 'other' : variant];
  const backgroundColor = colors[isVoice && variant === 'own' ? 'primaryTint' : palette.background];

  return (
    <Row gap="none" style={[styles.container, variant === 'own' && styles.ownContainer]}>
      <View
        style={[styles.bubble, { backgroundColor }, media && { width: isTextLarge ? WIDE_MEDIA_WIDTH : MEDIA_WIDTH }]}
      >
        {media && !isVoice && <VisualAttachment media={media} onOpenMenu={onOpenMenu} />}
        {(text !== '' || isNameShown) && (
          <Touchable
            label={t('messages.preview', { name: senderName, text })}
            onPress={onOpenMenu}
            onLongPress={onOpenMenu}
            style={[styles.textArea, text === '' ? isVoice && styles.voiceName : styles.filledTextArea]}
          >
            {isNameShown && (
              <Text variant="captionStrong" color={palette.name}>
                {variant === 'assistant' ? t('messages.assistantLabel') : senderName}
              </Text>
            )}
            {text !== '' && <MessageText text={text} color={palette.text} />}
          </Touchable>
        )}
        {isVoice && (
          <Stack style={styles.voice}>
            <VoicePlayer media={media} />
          </Stack>
        )}
        {link && <LinkCard link={link} />}
      </View>
      {text === '' && (
        <IconButton icon="more-vertical" label={t('messages.menu')} color="textMuted" onPress={onOpenMenu} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(() => ({
  container: { flexShrink: 1, maxWidth: '86%' },
  ownContainer: { flexDirection: 'row-reverse' },
  bubble: { flexShrink: 1, overflow: 'hidden', borderRadius: radii.card },
  textArea: { justifyContent: 'center', paddingHorizontal: spacing.card, paddingVertical: spacing.sm },
  filledTextArea: { minHeight: sizes.touchTarget },
  voiceName: { paddingBottom: 0 },
  voice: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  link: { minWidth: 220, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
}));
