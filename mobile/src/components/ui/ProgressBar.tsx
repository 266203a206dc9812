import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme, type ColorName } from '../../theme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  label,
  color = 'primary',
}: {
  fraction: number;
  label: string;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        width={null}
        height={6}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors.border}
      />
    </View>
  );
}
