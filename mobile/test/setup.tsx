import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import fc from 'fast-check';
import { setFontScale } from './fontScale';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => undefined,
}));
jest.mock('expo-audio', () => jest.requireActual('./mediaMocks').expoAudio);
jest.mock('expo-video', () => jest.requireActual('./mediaMocks').expoVideo);
jest.mock('expo-camera', () => jest.requireActual('./mediaMocks').expoCamera);
// Jest has no layout pass, and FlashList mounts rows only after one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

axios.defaults.adapter = 'http';
configure({ asyncUtilTimeout: 20_000 });
fc.configureGlobal({ seed: 20270110, numRuns: 100 });
beforeEach(async () => {
  // Server responses arrive outside any `act` scope, so tests wait with `findBy` queries instead.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // jest.config.js sets `FONT_SCALE` for each project.
  setFontScale(globalThis.FONT_SCALE);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
