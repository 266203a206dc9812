import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import type { IconName } from '../../theme/icons';
import { InlineIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  grow?: boolean;
}

export function Chip({ label, isSelected, onPress, icon, grow }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, grow && styles.growing]}
    >
      {icon && <InlineIcon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.45}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipRowProps<Value> {
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  /** If true, the chips wrap onto further lines instead of scrolling. */
  wrap?: boolean;
}

/** A single-choice row of chips. Without `wrap` it scrolls horizontally, edge to edge. */
export function ChipRow<Value extends string>({ options, value, onChange, wrap }: ChipRowProps<Value>): ReactNode {
  const styles = useStyles();
  const chips = options.map((option) => (
    <Chip
      key={option.value}
      label={option.label}
      isSelected={option.value === value}
      grow={wrap}
      onPress={() => onChange(option.value)}
    />
  ));
  if (wrap) {
    return (
      <Row wrap role="radiogroup">
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  growing: { flexGrow: 1, paddingHorizontal: spacing.sm },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
}));
