import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Schemas } from '../../api/types';
import { isLocalFile, type MediaItem } from '../../api/upload';
import { radii, type TextVariant } from '../../theme';
import { getAspectRatio } from '../../utils/media';
import { MediaTile } from '../media/MediaTile';
import { VideoPlayer } from '../media/VideoPlayer';
import { VoicePlayer } from '../media/VoicePlayer';
import { Text, Touchable } from '../ui';

const HANDWRITING_LENGTH = 180;
const HANDWRITING_FONT_SCALE = 1.2;

/** Returns `handwriting` within `HANDWRITING_LENGTH` and `HANDWRITING_FONT_SCALE`; otherwise a body variant. */
export function useMessageVariant(text: string, handwriting: TextVariant): TextVariant {
  const { fontScale } = useWindowDimensions();
  return text.length <= HANDWRITING_LENGTH && fontScale <= HANDWRITING_FONT_SCALE ? handwriting : 'body';
}

/** `isLarge` is for a full page. In a grid, a video opens the viewer instead of playing in its small frame. */
export function EntryMedia({ media, isLarge = true }: { media: MediaItem; isLarge?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const frame = { aspectRatio: getAspectRatio(media, isLarge ? 1 : 0.8, 1.5), borderRadius: radii.thumbnail };
  if (media.kind === 'audio') return <VoicePlayer media={media} />;
  if (media.kind === 'video' && isLarge) return <VideoPlayer media={media} style={frame} />;

  const tile = <MediaTile media={media} size={isLarge ? 'display' : 'thumbnail'} style={frame} />;
  if (isLocalFile(media)) return tile;
  return (
    <Touchable
      label={t(media.kind === 'video' ? 'media.playVideo' : 'cards.viewPhoto')}
      onPress={() => navigation.navigate('MediaViewer', { media: [media] })}
    >
      {tile}
    </Touchable>
  );
}

export function EntryContent({ entry, isLarge }: { entry: Schemas['CardEntry']; isLarge: boolean }): ReactNode {
  const messageVariant = useMessageVariant(entry.text, isLarge ? 'handwritingLarge' : 'handwriting');
  const assistantVariant = isLarge ? 'bookBody' : 'body';
  const variant = entry.kind === 'assistant' ? assistantVariant : messageVariant;
  const isCentered = variant === 'handwritingLarge' && !entry.media;
  return (
    <>
      {entry.media && <EntryMedia media={entry.media} isLarge={isLarge} />}
      {entry.text !== '' && (
        <Text selectable variant={variant} align={isCentered ? 'center' : undefined}>
          {entry.text}
        </Text>
      )}
    </>
  );
}
