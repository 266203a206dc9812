import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { radii } from '../../theme';
import { getAspectRatio } from '../../utils/media';
import { Touchable } from '../ui';
import { MediaImage } from './MediaImage';
import { VideoPlayer } from './VideoPlayer';
import { VoicePlayer } from './VoicePlayer';

/** Renders `media` at full width: a photo that opens `MediaViewer`, or a player. */
export function MediaView({ media }: { media: Schemas['Media'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (media.kind === 'audio') return <VoicePlayer media={media} />;
  if (media.kind === 'video') return <VideoPlayer media={media} />;
  return (
    <Touchable label={t('media.viewPhoto')} onPress={() => navigation.navigate('MediaViewer', { media: [media] })}>
      <MediaImage
        media={media}
        size="display"
        style={{ aspectRatio: getAspectRatio(media), borderRadius: radii.thumbnail }}
      />
    </Touchable>
  );
}
