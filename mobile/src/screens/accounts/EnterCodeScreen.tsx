import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/accounts/CredentialFields';
import { ResendCodeButton } from '../../components/accounts/ResendCodeButton';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, ErrorNotice, Screen } from '../../components/ui';
import { useVerifyCode } from '../../hooks/accounts/useAuthentication';
import type { ScreenProps } from '../../navigation/routes';

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>): ReactNode {
  const { t } = useTranslation();
  const { email, purpose } = route.params;
  const verifyCode = useVerifyCode();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const submitForm = handleSubmit(({ code }) => verifyCode.mutate({ email, code }));

  return (
    <Screen footer={<Button label={t('accounts.continue')} isLoading={verifyCode.isPending} onPress={submitForm} />}>
      <FormIntro icon="mail" title={t('accounts.code.title')} message={t('accounts.code.message', { email })} />
      <Card>
        <CodeField control={control} name="code" onSubmit={submitForm} />
        <ErrorNotice error={verifyCode.error} />
      </Card>
      <ResendCodeButton email={email} purpose={purpose} />
    </Screen>
  );
}
