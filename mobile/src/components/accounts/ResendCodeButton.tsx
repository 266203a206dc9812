import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '../../hooks/accounts/useAuthentication';
import { useFeedback } from '../../hooks/useFeedback';
import { Button } from '../ui';

export function ResendCodeButton(request: {
  email: string;
  purpose: 'signUp' | 'signIn' | 'passwordReset';
}): ReactNode {
  const { t } = useTranslation();
  const { showToast, showError } = useFeedback();
  const requestCode = useRequestCode();
  const resendCode = (): void =>
    requestCode.mutate(request, { onSuccess: () => showToast(t('accounts.code.resent')), onError: showError });
  return (
    <Button label={t('accounts.code.resend')} variant="text" isLoading={requestCode.isPending} onPress={resendCode} />
  );
}
