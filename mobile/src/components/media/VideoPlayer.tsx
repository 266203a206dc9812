import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { MediaItem } from '../../api/upload';
import { usePlayback } from '../../hooks/media/usePlayback';
import { useFeedback } from '../../hooks/useFeedback';
import { radii, useTheme } from '../../theme';
import { getAspectRatio } from '../../utils/media';
import { Touchable } from '../ui';
import { MediaTile } from './MediaTile';

function ActiveVideo({ uri, onFailure }: { uri: string; onFailure(): void }): ReactNode {
  const player = useVideoPlayer(uri);
  const handleFailure = useEffectEvent(onFailure);
  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => status === 'error' && handleFailure());
    player.play();
    return () => subscription.remove();
  }, [player]);
  // With `surfaceType` "textureView", Android clips and transforms the video with its parent.
  return <VideoView player={player} contentFit="contain" surfaceType="textureView" playsInline style={styles.fill} />;
}

/** Renders the poster of `media`, and plays it with native controls on press. Fills its parent's width. */
export function VideoPlayer({ media, style }: { media: MediaItem; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const backgroundColor = useTheme().colors.mediaBackground;
  const playback = usePlayback(media);

  function reportFailure(): void {
    playback.stop();
    showToast(t('media.playbackFailed'));
  }

  return (
    <View style={[styles.frame, { aspectRatio: getAspectRatio(media), backgroundColor }, style]}>
      {playback.uri ? (
        <ActiveVideo uri={playback.uri} onFailure={reportFailure} />
      ) : (
        <Touchable label={t('media.playVideo')} onPress={playback.start} style={styles.fill}>
          <MediaTile media={media} style={styles.fill} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radii.thumbnail },
  fill: { width: '100%', height: '100%' },
});
