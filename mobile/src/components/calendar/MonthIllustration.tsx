import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';

/** One palette for each quarter of the year. */
const PALETTES: { sky: ColorName; farHill: ColorName; nearHill: ColorName }[] = [
  { sky: 'primaryTint', farHill: 'connector', nearHill: 'primary' },
  { sky: 'successTint', farHill: 'connector', nearHill: 'success' },
  { sky: 'celebrationTint', farHill: 'success', nearHill: 'primaryDark' },
  { sky: 'accentTint', farHill: 'celebration', nearHill: 'accent' },
];

const TREES = [
  { x: 214, y: 92, scale: 1 },
  { x: 246, y: 94, scale: 0.7 },
  { x: 58, y: 88, scale: 0.55 },
];

/** Stands in for a month's photo. The sun crosses the sky as the year goes by. */
export function MonthIllustration({ month }: { month: string }): ReactNode {
  const { colors } = useTheme();
  const monthIndex = Number(month.slice(5)) - 1;
  const { sky, farHill, nearHill } = PALETTES[Math.floor(monthIndex / 3)]!;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={160} fill={colors[sky]} />
        <Circle
          cx={112 + monthIndex * 14}
          cy={50 - 22 * Math.sin((monthIndex / 11) * Math.PI)}
          r={19}
          fill={colors.celebration}
        />
        <Path d="M0 92Q70 52 150 82T360 62V160H0z" fill={colors[farHill]} opacity={0.55} />
        {TREES.map(({ x, y, scale }) => (
          <G key={x} transform={`translate(${x} ${y}) scale(${scale})`} fill={colors[nearHill]}>
            <Rect x={-2} y={-20} width={4} height={48} />
            <Ellipse cy={-30} rx={17} ry={22} />
          </G>
        ))}
        <Path d="M0 98Q90 110 190 94T360 102V160H0z" fill={colors[nearHill]} />
      </Svg>
    </View>
  );
}
