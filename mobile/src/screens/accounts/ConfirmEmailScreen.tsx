import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, ErrorNotice, Screen } from '../../components/ui';
import { useConfirmEmail } from '../../hooks/accounts/useAuthentication';
import type { ScreenProps } from '../../navigation/routes';

export function ConfirmEmailScreen({ route }: ScreenProps<'ConfirmEmail'>): ReactNode {
  const { t } = useTranslation();
  const confirmEmail = useConfirmEmail();
  return (
    <Screen>
      <Card>
        <FormIntro
          icon="check-circle"
          tone="success"
          title={t('accounts.confirmEmail.title')}
          message={t('accounts.confirmEmail.message')}
        />
        <ErrorNotice error={confirmEmail.error} />
        <Button
          label={t('accounts.confirmEmail.submit')}
          isLoading={confirmEmail.isPending}
          onPress={() => confirmEmail.mutate(route.params.token)}
        />
      </Card>
    </Screen>
  );
}
