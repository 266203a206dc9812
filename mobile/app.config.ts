import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = process.env.APP_BUNDLE_ID ?? 'family.linden.app';
const BUILD_NUMBER = Number(process.env.APP_BUILD_NUMBER ?? 1);
const SERVER_URL = process.env.LINDEN_SERVER_URL;
const LINK_PATH_PREFIXES = ['/open/', '/invite/', '/confirm-email/', '/reset-password/'];

const ANDROID_FIREBASE_FILE = './google-services.json';
const IOS_FIREBASE_FILE = './GoogleService-Info.plist';
const hasFirebaseFiles = [ANDROID_FIREBASE_FILE, IOS_FIREBASE_FILE].every((file) => existsSync(join(__dirname, file)));

const CAMERA_REASON = 'Linden uses the camera for the photos and videos that you share with your family.';
const MICROPHONE_REASON = 'Linden uses the microphone for the voice notes and videos that you record.';
const PHOTOS_REASON = 'Linden opens the photos that you choose to share with your family.';

const linkHost = SERVER_URL && new URL(SERVER_URL).host;

const config: ExpoConfig = {
  name: 'Linden',
  slug: 'linden',
  scheme: 'linden',
  version: '1.3.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    ...(hasFirebaseFiles && { googleServicesFile: IOS_FIREBASE_FILE }),
  },
  android: {
    package: BUNDLE_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0A6A8C' },
    blockedPermissions: [
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ]
      .map((name) => `android.permission.${name}`)
      // expo-notifications adds this permission through Firebase Messaging, which the app does not use.
      .concat('com.google.android.c2dm.permission.RECEIVE'),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : [],
    ...(hasFirebaseFiles && { googleServicesFile: ANDROID_FIREBASE_FILE }),
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: '#EFF6F9' }],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_REASON, cameraPermission: CAMERA_REASON, microphonePermission: MICROPHONE_REASON },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: MICROPHONE_REASON, barcodeScannerEnabled: false },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_REASON,
        savePhotosPermission: 'Linden saves the family photos that you choose to your library.',
        granularPermissions: [],
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Linden uses Face ID to open your vault.' }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0A6A8C' }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    'expo-background-task',
    'expo-iap',
    'expo-localization',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ...(hasFirebaseFiles ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
  extra: { serverUrl: SERVER_URL, hasFirebaseFiles },
};

export default config;
