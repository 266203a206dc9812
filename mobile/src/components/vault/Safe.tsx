import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

/** A decorative illustration of a safe. */
export function Safe(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={160} height={128}>
        <Ellipse cx={80} cy={121} rx={78} ry={7} fill={colors.celebration} opacity={0.3} />
        <G fill={colors.primaryDark}>
          <Rect x={32} y={104} width={20} height={17} rx={4} />
          <Rect x={108} y={104} width={20} height={17} rx={4} />
          <Rect x={18} width={124} height={112} rx={16} />
        </G>
        <Rect x={29} y={11} width={102} height={90} rx={9} fill={colors.primary} />
        <G fill={colors.celebration}>
          <Rect x={24} y={25} width={10} height={18} rx={3} />
          <Rect x={24} y={69} width={10} height={18} rx={3} />
          <Rect x={115} y={42} width={7} height={28} rx={3.5} />
          <Circle cx={77} cy={56} r={26} />
        </G>
        <Path
          d="M77 35v5m0 32v5M56 56h5m32 0h5M62 41l3.5 3.5m23 23L92 71m0-30-3.5 3.5m-23 23L62 71"
          stroke={colors.onCelebration}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Circle cx={77} cy={56} r={9} fill={colors.onCelebration} />
      </Svg>
    </View>
  );
}
