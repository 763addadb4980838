import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './firebase-files';

const APP_ID = process.env.APP_ID ?? 'org.clinicalrecord.assistant';

const crashReports = firebaseFiles !== undefined;
const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

export default {
  name: 'Clinical Record',
  slug: 'clinical-record-assistant',
  version: '0.1.0',
  scheme: 'clinicalrecord',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseFiles?.ios,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
      NSCameraUsageDescription:
        'The camera photographs letters and results that you add to a record.',
      NSPhotoLibraryUsageDescription:
        'Photos that you choose are added to a record as documents.',
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: '#2B808B',
    },
  },
  web: {
    name: 'Clinical Record Assistant',
    lang: 'en',
    output: 'single',
    favicon: './assets/splash.png',
  },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission:
          'The microphone records your dictation, so that Scribe can draft the note.',
        enableBackgroundRecording: true,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks patient records after a pause.' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0D0D0D' },
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    'expo-localization',
    'expo-web-browser',
    ...(crashReports ? firebasePlugins : []),
  ],
  extra: { apiUrl: process.env.API_URL, crashReports },
} satisfies ExpoConfig;
