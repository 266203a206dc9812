import NetInfo from '@react-native-community/netinfo';
import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import { createCrashlyticsReporter } from '../crashlytics';
import { DateTimePicker } from '../DateTimePicker';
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
jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

describe('the system service', () => {
  it('reads the build as a number', () => {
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
  it.each([undefined, 'http://linden.example'])('is refused when it is %s', (serverUrl) => {
    Constants.expoConfig.extra = { serverUrl };

    expect(readServerUrl).toThrow('https://');
  });
});

describe('the crash reporter', () => {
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

describe('the date picker', () => {
  function pickLateEvening() {
    const handlers = { onChange: jest.fn(), onClose: jest.fn() };
    render(<DateTimePicker label="Day" mode="date" value="2027-01-01" {...handlers} />);
    fireEvent(screen.getByLabelText('Day'), 'valueChange', {}, new Date(2027, 2, 5, 23, 30));
    return handlers;
  }

  it('reports the local calendar date', () => {
    expect(pickLateEvening().onChange).toHaveBeenCalledWith('2027-03-05');
  });

  it('closes after a choice on Android only', () => {
    expect(pickLateEvening().onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});
