import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { Schemas } from '../../api/types';
import { useTheme } from '../../theme';
import { MediaImage } from '../media/MediaImage';

const PAN_DURATION_MS = 18_000;
const PAN_DISTANCE = 16;
const ZOOM = 0.1;

/** Renders `photo` uncropped over a blurred background, with a slow pan in `direction`. */
export function Slide({ photo, direction }: { photo: Schemas['Media']; direction: 1 | -1 }): ReactNode {
  const backgroundColor = useTheme().colors.mediaBackground;
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;
    progress.set(withRepeat(withTiming(1, { duration: PAN_DURATION_MS, easing: Easing.inOut(Easing.sin) }), -1, true));
  }, [isMotionReduced, progress]);

  const motion = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + ZOOM * progress.get() }, { translateX: direction * PAN_DISTANCE * progress.get() }],
  }));
  return (
    <View style={[styles.frame, { backgroundColor }]}>
      {photo.thumbhash && (
        <Image
          placeholder={{ thumbhash: photo.thumbhash }}
          placeholderContentFit="cover"
          accessibilityLabel=""
          style={styles.backdrop}
        />
      )}
      <Animated.View style={[styles.fill, motion]}>
        <MediaImage media={photo} size="display" contentFit="contain" style={styles.fill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.5 },
});
