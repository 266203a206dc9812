import NetInfo from '@react-native-community/netinfo';
import { recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import * as LocalAuthentication from 'expo-local-authentication';
import { createCrashlyticsReporter } from '../crashlytics';
import { createNetworkService } from '../network';
import { readServerUrl } from '../serverUrl';
import { createSystemService } from '../system';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { ios: { buildNumber: '10' }, android: { versionCode: 10 } } },
}));
jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: jest.fn(),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));

describe('the system service', () => {
  it('returns buildNumber as a number', () => {
    expect(createSystemService().buildNumber).toBe(10);
  });

  it.each([true, false])('authenticates only when biometrics are enrolled: %s', async (isEnrolled) => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);

    expect(await createSystemService().authenticate('Open the vault')).toBe(isEnrolled);
  });
});

describe('the network service', () => {
  it('treats an unknown connection as online', () => {
    const listener = jest.fn();
    createNetworkService().subscribe(listener);

    [null, false].forEach((isConnected) => NetInfo.addEventListener.mock.calls[0][0]({ isConnected }));

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe('the server address', () => {
  it.each([undefined, 'http://linden.example'])('throws when it is %s', (serverUrl) => {
    Constants.expoConfig.extra = { serverUrl };

    expect(readServerUrl).toThrow('https://');
  });
});

describe('the crash reporter', () => {
  it('passes an uncaught error to Crashlytics without its message', () => {
    const libraryHandler = jest.fn();
    ErrorUtils.setGlobalHandler(libraryHandler);
    Constants.expoConfig.extra = { hasFirebaseFiles: true };
    createCrashlyticsReporter();

    ErrorUtils.getGlobalHandler()(new RangeError('Dear diary'), true);

    expect(libraryHandler).toHaveBeenCalledWith(expect.objectContaining({ message: 'RangeError' }), true);
  });

  it('sends the stack without the message', () => {
    Constants.expoConfig.extra = { hasFirebaseFiles: true };

    createCrashlyticsReporter().recordError(
      new TypeError('Could not load https://linden.example/files/1?signature=secret'),
    );

    const { message, stack } = recordError.mock.calls[0][1];
    expect(message).toBe('TypeError');
    expect(stack).not.toContain('secret');
  });
});
