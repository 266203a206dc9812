import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

/** The heart-shaped linden leaf. */
export function Logo({ size = 36 }: { size?: number }): ReactNode {
  const { primary, onPrimary } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden style={{ flexShrink: 0 }}>
      <Rect width={64} height={64} rx={17} fill={primary} />
      <Path
        d="M32 10c5 8 18 14 18 26 0 7-5 11-10.5 11-3.2 0-5.8-1.3-7.5-3.4C30.3 45.7 27.7 47 24.5 47 19 47 14 43 14 36c0-12 13-18 18-26z"
        fill={onPrimary}
      />
      <Path d="M32 44v10" stroke={onPrimary} strokeWidth={3} strokeLinecap="round" />
      <Path
        d="M32 23v20M32 39l-8-6M32 39l8-6M32 31l-5-4M32 31l5-4"
        fill="none"
        stroke={primary}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
