import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';
import { ListGroup, ListRow } from './List';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Field, useFieldStyles } from './TextField';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  label: string;
  /** The display text of the selected value. */
  text: string | undefined;
  onPress(): void;
  /** If true, `label` has the muted style of a field within a labelled group. */
  isGrouped?: boolean;
  placeholder?: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** If true, the field has the error style without a message, for an error that its group renders. */
  isInvalid?: boolean;
}

/** A button styled as a text field, which opens a picker. */
export function FieldButton({
  label,
  text,
  onPress,
  isGrouped,
  placeholder,
  icon = 'chevron-down',
  hint,
  error,
  isInvalid = Boolean(error),
}: FieldButtonProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const shownText = text ?? placeholder ?? t('common.choose');
  return (
    <Field label={label} isGrouped={isGrouped} hint={hint} error={error}>
      <Touchable
        label={`${label}, ${shownText}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, styles.button, isInvalid && fieldStyles.invalid]}
      >
        <Text color={text ? 'text' : 'textMuted'}>{shownText}</Text>
        <Icon name={icon} size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}

interface SelectFieldProps<Value> extends Omit<FieldButtonProps, 'text' | 'onPress' | 'isInvalid'> {
  options: { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SelectField<Value>({ options, value, onChange, ...props }: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <FieldButton
        {...props}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={props.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              selection={{ role: 'radio', isSelected: option.value === value }}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
});
