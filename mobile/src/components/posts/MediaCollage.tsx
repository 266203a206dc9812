import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles } from '../../theme';
import { describeMediaPosition, getAspectRatio } from '../../utils/media';
import { buildCaptions } from '../media/MediaCaption';
import { MediaTile } from '../media/MediaTile';
import { Text, Touchable } from '../ui';
import { getCollageFrames, type TileFrame } from './collageLayout';

const GUTTER = 2;
const WIDE_ASPECT_RATIO = 1.45;
const SHORT_COLLAGE_COUNT = 3;

function toFrameStyle({ x, y, width, height }: TileFrame): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
    paddingLeft: x > 0 ? GUTTER : 0,
    paddingTop: y > 0 ? GUTTER : 0,
  };
}

/** One to twenty photos and videos. A tap opens the viewer at that item. */
export function MediaCollage({ post }: { post: Schemas['Post'] }): ReactNode {
  const { media } = post;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const frames = getCollageFrames(media.length);
  const hiddenCount = media.length - frames.length;
  const collageRatio = media.length <= SHORT_COLLAGE_COUNT ? WIDE_ASPECT_RATIO : 1;

  return (
    <View style={{ aspectRatio: media[0] && media.length === 1 ? getAspectRatio(media[0]) : collageRatio }}>
      {frames.map((frame, index) => {
        const item = media[index];
        if (!item) return null;
        return (
          <Touchable
            key={index}
            label={describeMediaPosition(t, media, index)}
            onPress={() =>
              navigation.navigate('MediaViewer', { media, initialIndex: index, captions: buildCaptions([post]) })
            }
            style={toFrameStyle(frame)}
          >
            <MediaTile media={item} size={frame.width >= 0.5 ? 'display' : 'thumbnail'} style={styles.tile} />
            {hiddenCount > 0 && index === frames.length - 1 && (
              <View aria-hidden style={[StyleSheet.absoluteFill, styles.overflowMark]}>
                <Text role="none" variant="heading" color="onMedia">
                  +{hiddenCount}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flex: 1 },
  overflowMark: {
    left: GUTTER,
    top: GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
