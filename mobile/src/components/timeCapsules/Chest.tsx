import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

export const OPENING_DURATION_MS = 1200;

const WIDTH = 200;
const HEIGHT = 190;
const LID_LIFT = 42;
/** The distance, in points, that the open lid extends above the drawing. */
const LID_OVERHANG = 12;

/** A chest illustration. With `isOpen`, the lid lifts and reveals a letter. */
export function Chest({ isOpen }: { isOpen: boolean }): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(isOpen ? 1 : 0, { duration: OPENING_DURATION_MS })), [isOpen, progress]);
  const lidStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -LID_LIFT * progress.get() }, { rotate: `${-12 * progress.get()}deg` }],
  }));
  const letterStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -LID_LIFT * progress.get() }] }));

  return (
    <View aria-hidden style={{ width: WIDTH, height: HEIGHT, marginTop: LID_OVERHANG }}>
      <Animated.View style={[StyleSheet.absoluteFill, letterStyle]}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Rect x={58} y={106} width={84} height={70} rx={6} fill={colors.surface} stroke={colors.border} />
          <Path d="M72 122h56M72 134h56M72 146h34" stroke={colors.connector} strokeWidth={3} strokeLinecap="round" />
        </Svg>
      </Animated.View>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Ellipse cx={100} cy={182} rx={99} ry={8} fill={colors.celebration} opacity={0.3} />
        <Path d="M20 102h160v66q0 14-14 14H34q-14 0-14-14z" fill={colors.primaryDark} />
        <Path d="M42 102h14v80H42zM144 102h14v80h-14z" fill={colors.celebration} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, lidStyle]}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path d="M16 104V88q0-42 42-42h84q42 0 42 42v16z" fill={colors.primary} />
          <G fill={colors.celebration}>
            <Path d="M42 49q7-3 14-3v58H42zM144 46q7 0 14 3v55h-14z" />
            <Rect x={83} y={86} width={34} height={40} rx={9} />
          </G>
          <G fill={colors.onCelebration}>
            <Circle cx={100} cy={102} r={5} />
            <Rect x={98} y={103} width={4} height={12} rx={2} />
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
}
