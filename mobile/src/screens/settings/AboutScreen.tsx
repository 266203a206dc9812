import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormIntro } from '../../components/shared/FormIntro';
import { ListGroup, ListRow, Logo, Screen, Stack, Text } from '../../components/ui';
import { useAppInfo } from '../../hooks/settings/useAppInfo';
import { useOpenPage } from '../../hooks/settings/useOpenPage';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useRuntime';
import { spacing } from '../../theme';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { supportEmail } = useAppInfo();
  const openUrl = useOpenUrl();
  const openPage = useOpenPage();
  return (
    <Screen title={t('settings.about.title')}>
      <Stack gap="none" align="center" style={{ paddingTop: spacing.xl }}>
        <Logo size={80} />
        <FormIntro title={t('common.appName')} message={t('settings.about.story')} />
      </Stack>
      <ListGroup>
        {supportEmail && (
          <ListRow
            title={t('settings.about.support')}
            subtitle={supportEmail}
            icon="life-buoy"
            tone="accent"
            onPress={() => openUrl(`mailto:${supportEmail}`)}
          />
        )}
        <ListRow title={t('accounts.terms')} icon="file-text" onPress={() => openPage('terms')} />
        <ListRow title={t('accounts.privacyPolicy')} icon="lock" tone="success" onPress={() => openPage('privacy')} />
        <ListRow
          title={t('accounts.childSafety')}
          icon="shield"
          tone="celebration"
          onPress={() => openPage('child-safety')}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.about.version', { version: Constants.expoConfig?.version ?? '', build: system.buildNumber })}
      </Text>
    </Screen>
  );
}
