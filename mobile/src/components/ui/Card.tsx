import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, shadows, spacing, useTheme, type ColorName } from '../../theme';

interface CardProps extends ViewProps {
  background?: ColorName;
  /** If true, padding and gap are 0, for edge-to-edge photos and rows. */
  isFlush?: boolean;
}

export function Card({ background = 'surface', isFlush, style, ...props }: CardProps): ReactNode {
  const backgroundColor = useTheme().colors[background];
  return <View {...props} style={[styles.card, isFlush ? styles.flush : styles.padded, { backgroundColor }, style]} />;
}

/** A card with a gradient. The default one takes `onPrimary` text. */
export function HeroCard({
  gradient = ['primary', 'primaryDark'],
  style,
  ...props
}: ViewProps & { gradient?: [ColorName, ColorName] }): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      {...props}
      colors={[colors[gradient[0]], colors[gradient[1]]]}
      style={[styles.card, styles.padded, styles.hero, { backgroundColor: colors[gradient[0]] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: shadows.card },
  padded: { padding: spacing.card, gap: spacing.md },
  flush: { overflow: 'hidden' },
  hero: { padding: spacing.lg, overflow: 'hidden' },
});
