import type { ReactNode } from 'react';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  /** Visible text that replaces a long `label`, which remains the accessibility label. */
  shortLabel?: string;
  onPress(): void;
}

/** The screen's primary action, with a text label. Pass it to `Screen` as `floatingButton`. */
export function FloatingButton({ icon, label, shortLabel = label, onPress }: FloatingButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={useStyles().button}>
      <Icon name={icon} size={22} color="onPrimary" />
      <Text variant="rowTitle" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {shortLabel}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
    // The border separates it from a button of the same colour that scrolls beneath it.
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
