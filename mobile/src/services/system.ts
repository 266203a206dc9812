import Constants from 'expo-constants';
import * as Device from 'expo-device';
import * as Linking from 'expo-linking';
import * as LocalAuthentication from 'expo-local-authentication';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';
import type { SystemService } from './types';

export function createSystemService(): SystemService {
  const config = Constants.expoConfig;
  return {
    openSettings: () => Linking.openSettings(),
    openUrl: async (url) => void (await Linking.openURL(url)),
    lockOrientation: (orientation) =>
      lockAsync(orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP),
    async authenticate(promptMessage) {
      if (!(await LocalAuthentication.isEnrolledAsync())) return false;
      return (await LocalAuthentication.authenticateAsync({ promptMessage })).success;
    },
    deviceName: Device.modelName ?? Platform.OS,
    buildNumber: Number((Platform.OS === 'ios' ? config?.ios?.buildNumber : config?.android?.versionCode) ?? 1),
  };
}
