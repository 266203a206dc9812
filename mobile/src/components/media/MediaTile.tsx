import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { MediaItem } from '../../api/upload';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatDuration } from '../../utils/media';
import { Icon, Text } from '../ui';
import { MediaImage } from './MediaImage';

interface MediaTileProps {
  media: MediaItem;
  size?: 'thumbnail' | 'display';
  /** Sets the tile's dimensions. */
  style?: StyleProp<ViewStyle>;
}

/**
 * Renders `media` as a photo, or as a poster with a play icon and duration. The parent supplies the accessibility
 * label.
 */
export function MediaTile({ media, size, style }: MediaTileProps): ReactNode {
  const styles = useStyles();
  const isVideo = media.kind === 'video';
  return (
    <View aria-hidden style={[styles.tile, isVideo && styles.videoTile, style]}>
      <MediaImage media={media} size={size} style={StyleSheet.absoluteFill} />
      {isVideo && (
        <View style={styles.playMark}>
          <Icon name="play-filled" color="onMedia" />
        </View>
      )}
      {isVideo && (media.durationSec ?? 0) >= 1 && (
        <Text variant="tabLabel" color="onMedia" maxFontSizeMultiplier={1.3} style={styles.duration}>
          {formatDuration(media.durationSec ?? 0)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.border },
  videoTile: { backgroundColor: colors.text },
  playMark: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.scrim },
  duration: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.mediaBackground,
  },
}));
