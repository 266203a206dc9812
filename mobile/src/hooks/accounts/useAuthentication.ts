import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RequestBody } from '../../api/types';
import { getDeviceTimeZone } from '../../utils/dates';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';

type Action<Input> = UseMutationResult<unknown, Error, Input>;

interface DeviceDetails {
  deviceName: string;
  timeZone: string;
  signUpToken?: string;
}

/** Runs an operation that returns a session token, and passes the token to `runtime.signIn`. */
function useSessionStart<Input>(
  startSession: (input: Input, device: DeviceDetails) => Promise<{ token: string }>,
): Action<Input> {
  const { services, session, signIn } = useRuntime();
  return useMutation({
    async mutationFn(input) {
      const signUpToken = session.getState().signUpToken ?? undefined;
      const { token } = await startSession(input, {
        deviceName: services.system.deviceName,
        timeZone: getDeviceTimeZone(),
        signUpToken,
      });
      await signIn(token);
      session.setState({ signUpToken: null });
    },
  });
}

export function useSignUp(): Action<{ email: string; password?: string }> {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async (input) =>
      session.setState(await api.call('signUp', { body: { ...input, hasAcceptedTerms: true } })),
  });
}

export function useSignIn(): Action<{ email: string; password: string }> {
  const { api } = useRuntime();
  return useSessionStart((input, device) => api.call('signIn', { body: { ...input, ...device } }));
}

export function useVerifyCode(): Action<{ email: string; code: string }> {
  const { api } = useRuntime();
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return useSessionStart(async (input, device) => {
    const session = await api.call('verifyCode', { body: { ...input, ...device } });
    if (session.isPasswordDropped) showToast(t('accounts.confirmEmail.passwordDropped'));
    return session;
  });
}

export function useConfirmEmail(): Action<{ token: string; password?: string }> {
  const { api } = useRuntime();
  return useSessionStart((input, device) => api.call('confirmEmail', { body: { ...input, ...device } }));
}

export function useResetPassword(): Action<Pick<RequestBody<'resetPassword'>, 'proof' | 'password'>> {
  const { api } = useRuntime();
  return useSessionStart((input, device) => api.call('resetPassword', { body: { ...input, ...device } }));
}

/** Requests a code by email. With `purpose` "signUp", the first request's password is retained. */
export function useRequestCode(): Action<{ email: string; purpose: 'signUp' | 'signIn' | 'passwordReset' }> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: ({ email, purpose }): Promise<unknown> =>
      purpose === 'signUp'
        ? api.call('signUp', { body: { email, hasAcceptedTerms: true } })
        : api.call(purpose === 'signIn' ? 'requestCode' : 'requestPasswordReset', { body: { email } }),
  });
}
