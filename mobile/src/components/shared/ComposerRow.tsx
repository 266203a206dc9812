import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { createThemedStyles, MAX_FONT_SCALE, sizes, spacing, useTheme } from '../../theme';
import { isWithinLimit } from '../../utils/text';
import { Notice, Row, Stack } from '../ui';

interface ComposerRowProps {
  /** The accessibility label and the placeholder. */
  label: string;
  value: string;
  /** The maximum length of `value` in code points. Above it, an error is rendered. */
  limit: number;
  onChangeText(text: string): void;
  leading?: ReactNode;
  /** The buttons after the field. */
  children: ReactNode;
}

/** The auto-growing text field at the bottom of a conversation or a post. */
export function ComposerRow({ label, value, limit, onChangeText, leading, children }: ComposerRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {!isWithinLimit(value, limit) && (
        <Notice tone="danger" icon="alert-circle" message={t('common.tooLong', { limit })} />
      )}
      <Row gap="xs" align="flex-end">
        {leading}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textMuted}
          multiline
          numberOfLines={value === '' ? 1 : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {children}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 140,
    marginRight: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
    backgroundColor: colors.background,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
