import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** Where "Send feedback" writes to. Left empty, the composer opens with no recipient. */
const FEEDBACK_ADDRESS = '';
/** The app's identity on both platforms. A phone treats another id as another app, with no data. */
const APP_ID = 'app.offlinecalendarnotes';
/** The stores want a higher one with each upload. */
const BUILD_NUMBER = 1;

const CAMERA_USAGE =
  'The camera scans printed pages into notes and takes photos for tasks. They stay on this phone.';
const PHOTOS_USAGE = 'Photos that you choose are attached to a task. They stay on this phone.';

// Expo reads this file on its own, so the theme cannot be imported. A test holds these to it.
const LIGHT_PAGE = '#BEB4FF';
const DARK_PAGE = '#04030E';
const ACCENT = '#644BFF';

const config: ExpoConfig = {
  name: 'Offline Calendar Notes',
  slug: 'offline-calendar-notes',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { feedbackAddress: FEEDBACK_ADDRESS },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: LIGHT_PAGE,
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // A plugin's changes are made after those of the plugins below it, so these have the last word.
    './plugins/withAndroidPermissions.ts',
    './plugins/withClockBroadcasts.ts',
    './plugins/withoutAndroidBackup.ts',
    './plugins/withoutVendorServices.ts',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT,
        sounds: ['./assets/silence.wav'],
        enableRemoteNotifications: false,
      },
    ],
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        photosPermission: PHOTOS_USAGE,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_PAGE,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAGE },
      },
    ],
  ],
};

export default config;
