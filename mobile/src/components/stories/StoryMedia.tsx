import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { radii } from '../../theme';
import { getAspectRatio } from '../../utils/media';
import { MediaImage } from '../media/MediaImage';
import { VoicePlayer } from '../media/VoicePlayer';
import { Touchable } from '../ui';

/** A photo that opens in the viewer, or a recording's player. */
export function StoryMedia({ media }: { media: Schemas['Media'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (media.kind === 'audio') return <VoicePlayer media={media} />;
  return (
    <Touchable label={t('stories.viewPhoto')} onPress={() => navigation.navigate('MediaViewer', { media: [media] })}>
      <MediaImage
        media={media}
        size="display"
        style={{ aspectRatio: getAspectRatio(media), borderRadius: radii.thumbnail }}
      />
    </Touchable>
  );
}
