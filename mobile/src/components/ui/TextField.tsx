import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useTheme, type TextVariant } from '../../theme';
import type { IconName } from '../../theme/icons';
import { countCodePoints, isWithinLimit } from '../../utils/text';
import { InlineIcon } from './Icon';
import { Row, Stack } from './Layout';
import { IsInSheetContext } from './Sheet';
import { getMaxFontScale, Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  /** If true, `label` has the muted style of a field within a labelled group. */
  isGrouped?: boolean;
  /** If true, the input has no border, for a composer inside a card. */
  isBorderless?: boolean;
  textVariant?: TextVariant;
  hint?: string;
  error?: string;
  /**
   * The maximum length in code points. The text is not truncated: a counter appears near `limit`, and an error above
   * it.
   */
  limit?: number;
  isCounterAlwaysShown?: boolean;
  /** Rendered inside the border, before the text. */
  icon?: IconName;
  /** A control inside the border, after the text. */
  accessory?: ReactNode;
}

const COUNTER_THRESHOLD = 0.8;

export function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text
      variant="caption"
      color={isWithinLimit(text, limit) ? 'textMuted' : 'danger'}
      align="right"
      style={{ flexShrink: 0 }}
    >
      {t('common.characterCount', { length: countCodePoints(text.trim()), limit })}
    </Text>
  );
}

/** Renders `label` above `children`, and `error` or `hint` below. */
export function Field({
  label,
  isGrouped,
  hint,
  error,
  children,
}: {
  label?: string;
  isGrouped?: boolean;
  hint?: string;
  error?: string;
  children: ReactNode;
}): ReactNode {
  const message = error ?? hint;
  return (
    <Stack gap="xs">
      {label ? (
        <Text variant={isGrouped ? 'caption' : 'label'} color={isGrouped ? 'textMuted' : 'text'}>
          {label}
        </Text>
      ) : null}
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant={error ? 'label' : 'caption'}
          color={error ? 'danger' : 'textMuted'}
        >
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    isLabelHidden,
    isGrouped,
    isBorderless,
    textVariant = 'body',
    hint,
    error,
    limit,
    isCounterAlwaysShown,
    icon,
    accessory,
    style,
    ...inputProps
  } = props;
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const shownError = limit && !isWithinLimit(props.value, limit) ? t('common.tooLong', { limit }) : error;
  const isCounterShown =
    limit !== undefined && (isCounterAlwaysShown || countCodePoints(props.value) > limit * COUNTER_THRESHOLD);

  return (
    <Field label={isLabelHidden ? undefined : label} isGrouped={isGrouped} hint={hint} error={shownError}>
      <Row
        gap="none"
        style={!isBorderless && [styles.box, isFocused && styles.focused, Boolean(shownError) && styles.invalid]}
      >
        {icon && (
          <View style={styles.icon}>
            <InlineIcon name={icon} size={20} color="textMuted" />
          </View>
        )}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={getMaxFontScale(textVariant)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            typography[textVariant],
            styles.input,
            props.multiline ? styles.multiline : styles.singleLine,
            isBorderless && styles.borderless,
            style,
          ]}
        />
        {accessory}
      </Row>
      {isCounterShown && <CharacterCounter text={props.value} limit={limit} />}
    </Field>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  icon: { marginLeft: spacing.card, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // iOS misaligns single-line text vertically when `lineHeight` is set.
  singleLine: { lineHeight: undefined },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  borderless: { paddingHorizontal: 0, paddingVertical: 0 },
}));
