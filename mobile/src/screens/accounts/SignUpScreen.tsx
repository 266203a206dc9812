import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '../../components/accounts/CredentialFields';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, ErrorNotice, ListGroup, ListRow, Notice, Row, Screen, SwitchRow } from '../../components/ui';
import { useSignUp } from '../../hooks/accounts/useAuthentication';
import { useOpenPage } from '../../hooks/settings/useOpenPage';
import type { ScreenProps } from '../../navigation/routes';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const openPage = useOpenPage();
  const [isUsingPassword, setIsUsingPassword] = useState(true);
  const [hasAcceptedTerms, setHasAcceptedTerms] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { email: '', password: '' },
    shouldUnregister: true,
  });

  const submitForm = handleSubmit(({ email, password }) => {
    if (!hasAcceptedTerms) return;
    const openCodeScreen = (): void => navigation.navigate('EnterCode', { email: email.trim(), purpose: 'signUp' });
    signUp.mutate({ email, password: isUsingPassword ? password : undefined }, { onSuccess: openCodeScreen });
  });

  const footer = (
    <>
      {formState.isSubmitted && !hasAcceptedTerms && (
        <Notice tone="danger" icon="alert-circle" message={t('accounts.signUp.termsRequired')} />
      )}
      <ErrorNotice error={signUp.error} />
      <Button label={t('accounts.signUp.submit')} isLoading={signUp.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen footer={footer}>
      <FormIntro icon="user-plus" title={t('accounts.signUp.title')} message={t('accounts.signUp.message')} />
      <Card>
        <EmailField control={control} name="email" />
        {isUsingPassword && <PasswordField control={control} name="password" isNew />}
      </Card>
      <ListGroup>
        <SwitchRow
          title={t('accounts.signUp.usePassword')}
          subtitle={t('accounts.signUp.usePasswordHint')}
          value={isUsingPassword}
          onChange={setIsUsingPassword}
        />
        <ListRow
          title={t('accounts.signUp.acceptTerms')}
          selection={{ role: 'checkbox', isSelected: hasAcceptedTerms }}
          onPress={() => setHasAcceptedTerms(!hasAcceptedTerms)}
        />
      </ListGroup>
      <Row justify="center" wrap>
        <Button label={t('accounts.terms')} variant="text" size="small" onPress={() => openPage('terms')} />
        <Button label={t('accounts.privacyPolicy')} variant="text" size="small" onPress={() => openPage('privacy')} />
      </Row>
    </Screen>
  );
}
