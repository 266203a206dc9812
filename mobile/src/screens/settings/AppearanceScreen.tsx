import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  HeroCard,
  IconTile,
  Logo,
  Notice,
  Row,
  Screen,
  SelectionMark,
  Stack,
  Text,
  Touchable,
} from '../../components/ui';
import { useUpdateAccount } from '../../hooks/accounts/useUpdateAccount';
import { useAccount } from '../../hooks/useSession';
import { spacing, ThemeContext, THEMES, useTheme } from '../../theme';

/** A miniature screen, drawn in the theme of the enclosing `ThemeContext`. */
function ThemePreview({ isSelected }: { isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  const { name, colors } = useTheme();
  return (
    <Card background="background" style={[styles.preview, { borderColor: colors[isSelected ? 'primary' : 'border'] }]}>
      <Row>
        <Logo size={28} />
        <Stack grow>
          <Text variant="title">{t(`settings.appearance.themes.${name}`)}</Text>
        </Stack>
        <SelectionMark isSelected={isSelected} />
      </Row>
      <HeroCard>
        <Text variant="heading" role="none" color="onPrimary">
          {t('settings.appearance.sampleTitle')}
        </Text>
      </HeroCard>
      <Card>
        <Row gap="md">
          <IconTile name="send" tone="accent" />
          <Stack gap="none" grow>
            <Text variant="rowTitle">{t('settings.appearance.sampleRowTitle')}</Text>
            <Text variant="caption" color="textMuted">
              {t('settings.appearance.sampleRowText')}
            </Text>
          </Stack>
        </Row>
      </Card>
    </Card>
  );
}

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  return (
    <Screen title={t('settings.appearance.title')}>
      {Object.values(THEMES).map((theme) => (
        <Touchable
          key={theme.name}
          role="radio"
          aria-checked={theme.name === account.theme}
          label={t(`settings.appearance.themes.${theme.name}`)}
          onPress={() => updateAccount({ theme: theme.name })}
        >
          <ThemeContext value={theme}>
            <ThemePreview isSelected={theme.name === account.theme} />
          </ThemeContext>
        </Touchable>
      ))}
      <Notice icon="type" message={t('settings.appearance.hint')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.sm, borderWidth: 2 } });
