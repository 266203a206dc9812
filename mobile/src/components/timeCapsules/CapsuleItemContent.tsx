import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { radii } from '../../theme';
import { getAspectRatio } from '../../utils/media';
import { MediaImage } from '../media/MediaImage';
import { VideoPlayer } from '../media/VideoPlayer';
import { VoicePlayer } from '../media/VoicePlayer';
import { Text, Touchable } from '../ui';

export function CapsuleItemContent({
  item: { text, media },
  numberOfLines,
}: {
  item: Schemas['TimeCapsuleItem'];
  numberOfLines?: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {media?.kind === 'photo' && (
        <Touchable
          label={t('timeCapsules.kinds.photo')}
          onPress={() => navigation.navigate('MediaViewer', { media: [media] })}
        >
          <MediaImage
            media={media}
            size="display"
            style={{ aspectRatio: getAspectRatio(media), borderRadius: radii.thumbnail }}
          />
        </Touchable>
      )}
      {media?.kind === 'video' && <VideoPlayer media={media} />}
      {media?.kind === 'audio' && <VoicePlayer media={media} />}
      {text !== '' && (
        <Text variant="bookBody" numberOfLines={numberOfLines}>
          {text}
        </Text>
      )}
    </>
  );
}
