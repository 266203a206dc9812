import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, useIsTextLarge, useTheme, type ColorName } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary', border: 'primary' },
  secondary: { background: 'primaryTint', foreground: 'primary', border: 'primaryTint' },
  outline: { background: 'surface', foreground: 'primary', border: 'border' },
  text: { background: 'transparent', foreground: 'primary', border: 'transparent' },
  danger: { background: 'danger', foreground: 'onPrimary', border: 'danger' },
  dangerText: { background: 'transparent', foreground: 'danger', border: 'transparent' },
  celebration: { background: 'celebration', foreground: 'onCelebration', border: 'celebration' },
} satisfies Record<string, Record<string, ColorName>>;

// Replaces reduced opacity, which would give the label insufficient contrast.
const DISABLED_COLORS = { background: 'border', foreground: 'textMuted', border: 'border' } as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a `ButtonRow`'s width with its siblings. */
  grow?: boolean;
  /** Overrides `label` for screen readers when it is ambiguous without context, such as "Claim". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'regular',
    icon,
    isLoading,
    isDisabled,
    grow,
    accessibilityLabel,
    style,
  } = props;
  const { colors } = useTheme();
  // With `isTextLarge`, the decorative icon is omitted to leave its width to the label.
  const isTextLarge = useIsTextLarge();
  const isFilled = VARIANTS[variant].background !== 'transparent';
  const { background, foreground, border } = isDisabled && isFilled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        grow && (isTextLarge ? styles.growingFromLabel : styles.growing),
        isDisabled && !isFilled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && !isTextLarge && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text variant={size === 'small' ? 'label' : 'rowTitle'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons with `grow`, side by side. With large text they wrap, so that each label keeps to one line. */
export function ButtonRow({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Row align="stretch" wrap={useIsTextLarge()} style={style}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    // Half the single-line height: a pill for one line of text, a rounded rectangle for more.
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
  growing: { flex: 1, paddingHorizontal: spacing.sm },
  growingFromLabel: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.45 },
});
