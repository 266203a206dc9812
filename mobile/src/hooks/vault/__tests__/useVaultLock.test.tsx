import { act, renderHook } from '@testing-library/react-native';
import { LIMITS } from '../../../api/limits.generated';
import { RuntimeContext } from '../../useRuntime';
import { useVaultLock } from '../useVaultLock';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

describe('useVaultLock', () => {
  afterEach(() => jest.useRealTimers());

  it('locks after vaultUnlockMinutes while every request fails', () => {
    jest.useFakeTimers();
    const runtime = { api: { call: () => Promise.reject(new Error('Offline.')) } };
    const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
    const { result } = renderHook(useVaultLock, { wrapper });
    act(() => result.current.handleIdentityConfirmed());

    act(() => jest.advanceTimersByTime(LIMITS.vaultUnlockMinutes * 60_000));

    expect(result.current.state).toBe('locked');
  });
});
