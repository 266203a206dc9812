import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/accounts/CredentialFields';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, ErrorNotice, ListGroup, Notice, Screen, SwitchRow } from '../../components/ui';
import { useConfirmEmail } from '../../hooks/accounts/useAuthentication';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function ConfirmEmailScreen({ route }: ScreenProps<'ConfirmEmail'>): ReactNode {
  const { t } = useTranslation();
  const confirmEmail = useConfirmEmail();
  const isOtherPhone = useSession((session) => session.signUpToken === null);
  const [hasPassword, setHasPassword] = useState(false);
  const { control, handleSubmit } = useForm<{ password: string }>({
    defaultValues: { password: '' },
    shouldUnregister: true,
  });
  const submitForm = handleSubmit(({ password }) =>
    confirmEmail.mutate({ token: route.params.token, password: hasPassword ? password : undefined }),
  );
  return (
    <Screen>
      <Card>
        <FormIntro
          icon="check-circle"
          tone="success"
          title={t('accounts.confirmEmail.title')}
          message={t('accounts.confirmEmail.message')}
        />
        {isOtherPhone && (
          <>
            <Notice icon="lock" message={t('accounts.confirmEmail.otherPhone')} />
            <ListGroup>
              <SwitchRow
                title={t('accounts.signUp.usePassword')}
                subtitle={t('accounts.signUp.usePasswordHint')}
                value={hasPassword}
                onChange={setHasPassword}
              />
            </ListGroup>
            {hasPassword && <PasswordField control={control} name="password" isNew onSubmit={submitForm} />}
          </>
        )}
        <ErrorNotice error={confirmEmail.error} />
        <Button label={t('accounts.confirmEmail.submit')} isLoading={confirmEmail.isPending} onPress={submitForm} />
      </Card>
    </Screen>
  );
}
