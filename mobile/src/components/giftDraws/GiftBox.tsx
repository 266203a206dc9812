import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../theme';

const UNWRAP_DURATION_MS = 900;

/** A wrapped gift. When it opens, the lid flies off and `children` rises out. Reanimated skips this under reduced motion. */
export function GiftBox({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: UNWRAP_DURATION_MS }));
  }, [isOpen, progress]);

  const lidStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.4, 0.7, 1], [1, 1, 0, 0]),
    transform: [
      { translateY: -90 * progress.get() },
      { translateX: 70 * progress.get() },
      { rotate: `${40 * progress.get()}deg` },
    ],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: interpolate(progress.get(), [0, 0.3, 1], [90, 90, 0]) },
      { scale: 0.5 + progress.get() / 2 },
    ],
  }));

  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      <View>
        <Svg width={150} height={104}>
          <Rect width={150} height={104} rx={12} fill={colors.primary} />
          <Rect x={62} width={26} height={104} fill={colors.celebration} />
        </Svg>
      </View>
      <Animated.View style={[styles.lid, lidStyle]}>
        <Svg width={174} height={84}>
          <Path
            d="M87 46C70 6 34 2 38 26c3 17 30 20 49 20zm0 0c17-40 53-44 49-20-3 17-30 20-49 20z"
            fill="none"
            stroke={colors.celebration}
            strokeWidth={11}
            strokeLinejoin="round"
          />
          <Rect y={46} width={174} height={38} rx={10} fill={colors.primaryDark} />
          <Rect x={72} y={46} width={30} height={38} fill={colors.celebration} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  frame: { width: 200, height: 216, alignItems: 'center', justifyContent: 'flex-end' },
  content: { position: 'absolute', top: 0 },
  lid: { position: 'absolute', bottom: 92 },
}));
