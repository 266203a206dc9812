import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { WelcomeArtwork } from '../../components/accounts/WelcomeArtwork';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Logo, Row, Screen, Stack, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const SHORT_SCREEN_HEIGHT = 640;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <Screen header={null}>
      <Stack gap={isShortScreen ? 'md' : 'xxl'} align="center" justify="center" style={{ flexGrow: 1 }}>
        <WelcomeArtwork />
        <Stack gap="none" align="center">
          <Row gap="md">
            <Logo size={44} />
            <Text variant="display" color="primary">
              {t('common.appName')}
            </Text>
          </Row>
          <FormIntro title={t('accounts.welcome.headline')} message={t('accounts.welcome.message')} />
        </Stack>
      </Stack>
      <Stack gap={isShortScreen ? 'sm' : 'md'} style={{ paddingHorizontal: spacing.lg }}>
        <Button label={t('accounts.welcome.start')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          label={t('accounts.welcome.haveInvite')}
          variant="outline"
          onPress={() => navigation.navigate('JoinFamily')}
        />
        <Button label={t('accounts.signIn.action')} variant="text" onPress={() => navigation.navigate('SignIn')} />
      </Stack>
    </Screen>
  );
}
