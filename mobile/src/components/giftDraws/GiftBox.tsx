import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const UNWRAP_DURATION_MS = 900;
const WIDTH = 220;
const HEIGHT = 228;
const DOTS = [
  [18, 26],
  [44, 44],
  [20, 66],
  [44, 86],
  [132, 26],
  [106, 44],
  [130, 66],
  [106, 86],
];

/** Animates the lid off and `children` upward on opening. Reanimated skips the animation under reduced motion. */
export function GiftBox({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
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
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Ellipse cx={WIDTH / 2} cy={HEIGHT - 9} rx={98} ry={9} fill={colors.celebration} opacity={0.3} />
      </Svg>
      <Animated.View style={[styles.content, contentStyle]}>
        <Svg width={190} height={84} style={styles.tissuePaper}>
          <Path d="M30 84 2 34l30 8L28 4l67 60 67-60-4 38 30-8-28 50z" fill={colors.celebration} opacity={0.55} />
          <Path d="M32 84 14 52l30 6 51 20 51-20 30-6-18 32z" fill={colors.celebration} />
        </Svg>
        {children}
      </Animated.View>
      <View>
        <Svg width={150} height={104}>
          <Rect width={150} height={104} rx={12} fill={colors.primary} />
          <Path d="M0 14v-2Q0 0 12 0h126q12 0 12 12v2z" fill={colors.primaryDark} />
          <G fill={colors.highlight}>
            {DOTS.map(([x, y], index) => (
              <Circle key={index} cx={x} cy={y} r={5} />
            ))}
          </G>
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

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, paddingBottom: 10, alignItems: 'center', justifyContent: 'flex-end' },
  content: { position: 'absolute', top: 0, alignItems: 'center' },
  tissuePaper: { position: 'absolute', top: 42 },
  lid: { position: 'absolute', bottom: 102 },
});
