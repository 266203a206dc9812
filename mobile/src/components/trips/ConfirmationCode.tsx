import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Stack, Text, Touchable } from '../ui';

/** Copies `code` on press. Returns null if `code` is empty. */
export function ConfirmationCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();

  if (code === '') return null;
  return (
    <Touchable label={t('trips.copyCode', { code })} onPress={() => copyText(code)} style={styles.box}>
      <Stack gap="none" grow>
        <Text variant="caption" color="textMuted">
          {t('trips.codeHint')}
        </Text>
        <Text variant="title" style={styles.code}>
          {code}
        </Text>
      </Stack>
      <Icon name="copy" color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: { letterSpacing: 1.5 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
}));
