import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, useTheme, type ColorName, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const HEADING_VARIANTS: TextVariant[] = ['display', 'heading', 'bookTitle'];

/** Heading variants have a lower maximum font scale than `MAX_FONT_SCALE`. */
export function getMaxFontScale(variant: TextVariant): number {
  return HEADING_VARIANTS.includes(variant) ? 1.5 : MAX_FONT_SCALE;
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const { colors, typography } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 }, style]}
    />
  );
}
