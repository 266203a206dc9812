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

const CLOUDS_PATH = 'M24 46a8 8 0 012-16 12 12 0 0123-2 9 9 0 013 18zM262 40a6 6 0 011-12 9 9 0 0118-2 7 7 0 012 14z';

const TREES = [
  { x: 214, y: 92, scale: 1 },
  { x: 246, y: 94, scale: 0.7 },
  { x: 58, y: 88, scale: 0.55 },
];

/** The fallback for a month without a photo. The sun's position is derived from `month`. */
export function MonthIllustration({ month }: { month: string }): ReactNode {
  const { colors } = useTheme();
  const monthIndex = Number(month.slice(5)) - 1;
  const { sky, farHill, nearHill } = PALETTES[Math.floor(monthIndex / 3)]!;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={160} fill={colors[sky]} />
        <Circle
          cx={96 + monthIndex * 8}
          cy={44 - 14 * Math.sin((monthIndex / 11) * Math.PI)}
          r={19}
          fill={colors.celebration}
        />
        <Path d="M0 92Q70 52 150 82T360 62V160H0z" fill={colors[farHill]} opacity={0.55} />
        <Path d={CLOUDS_PATH} fill={colors.surface} opacity={0.9} />
        <G transform="translate(272 68)">
          <Rect x={23} y={-12} width={5} height={12} fill={colors.accent} />
          <Rect width={34} height={32} fill={colors.surface} />
          <Path d="M-5 2 17-15 39 2z" fill={colors.accent} />
          <Rect x={6} y={9} width={8} height={8} rx={1} fill={colors.celebration} />
          <Rect x={20} y={9} width={8} height={22} rx={1} fill={colors[nearHill]} />
        </G>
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
