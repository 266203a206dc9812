import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

interface LevelBarsProps {
  /** Each level is in the range 0 to 1. */
  levels: number[];
  height: number;
  /** The fraction of the bars, from the left, that are drawn in `color`. */
  filledFraction?: number;
  color?: ColorName;
}

const BAR_WIDTH = 3;

export function LevelBars({ levels, height, filledFraction = 1, color = 'primary' }: LevelBarsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={{
            width: BAR_WIDTH,
            height: Math.max(BAR_WIDTH, level * height),
            borderRadius: BAR_WIDTH,
            backgroundColor: colors[index < filledFraction * levels.length ? color : 'connector'],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', overflow: 'hidden' },
});
