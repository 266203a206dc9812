import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme, type ColorName } from '../../theme';

const PIECE_COLORS: ColorName[] = ['celebration', 'accent', 'primary'];
const SCATTERED_COUNT = 26;
const FALLING_COUNT = 44;
const FALL_DURATION_MS = 3600;
const SIDE_WIDTH_PERCENT = 24;

/** Returns point `index` of a low-discrepancy sequence, which is deterministic and evenly distributed. */
function getPosition(index: number): { x: number; y: number } {
  return { x: (0.1 + index * 0.7549) % 1, y: (0.3 + index * 0.5698) % 1 };
}

function usePieceStyle(): (index: number) => ViewStyle {
  const { colors } = useTheme();
  return (index) => ({
    position: 'absolute',
    width: index % PIECE_COLORS.length === 0 ? 11 : 6,
    height: 6,
    borderRadius: 3,
    opacity: 0.75,
    backgroundColor: colors[PIECE_COLORS[index % PIECE_COLORS.length] ?? 'celebration'],
  });
}

/** Static confetti along both sides of the top `height` points of its parent. */
export function ScatteredConfetti({ height }: { height: number }): ReactNode {
  const getPieceStyle = usePieceStyle();
  return (
    <View aria-hidden style={[styles.layer, { height }]}>
      {Array.from({ length: SCATTERED_COUNT }, (_piece, index) => {
        const { x, y } = getPosition(index);
        const side = x < 0.5 ? 'left' : 'right';
        const placement = {
          [side]: `${3 + 2 * (x % 0.5) * SIDE_WIDTH_PERCENT}%`,
          top: 10 + y * (height - 20),
          transform: [{ rotate: `${index * 47}deg` }],
        };
        return <View key={index} style={[getPieceStyle(index), placement]} />;
      })}
    </View>
  );
}

function FallingPiece({ index, progress }: { index: number; progress: SharedValue<number> }): ReactNode {
  const { height } = useWindowDimensions();
  const pieceStyle = usePieceStyle()(index);
  const { x, y } = getPosition(index);
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateY: -20 - y * height + progress.get() * height * (2.1 + (index % 4) / 5) },
      { translateX: Math.sin(progress.get() * 12 + index) * 18 },
      { rotate: `${progress.get() * 900 + index * 47}deg` },
      { scale: 1.5 },
    ],
  }));
  return <Animated.View style={[pieceStyle, { left: `${x * 100}%` }, motion]} />;
}

/** Animates confetti once over the full screen. Returns null under reduced motion. */
export function FallingConfetti(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.linear })), [progress]);
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[styles.layer, styles.shower]}>
      {Array.from({ length: FALLING_COUNT }, (_piece, index) => (
        <FallingPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  shower: { bottom: 0, overflow: 'hidden' },
});
