import type { ExpoConfig } from 'expo/config';
import manifest from './package.json';

const TURF = '#0B5A30';
// Both plugins write this text, and `false` in either would block the camera.
const cameraPermission = 'The camera takes your profile photo.';

const APP_ID = process.env.APP_ID ?? 'com.example.indoorfootball';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const projectId = process.env.EAS_PROJECT_ID;
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : undefined;
// These builds carry their bundle, and have no development server to find the API by.
const isRelease = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');

if (isRelease && (!linkHost || !process.env.APP_ID)) {
  throw new Error(
    'A preview or store build needs APP_ID and an https EXPO_PUBLIC_SERVER_URL. See docs/phone-builds.md.',
  );
}

const config: ExpoConfig = {
  name: 'Indoor Football',
  slug: 'indoor-football-booking',
  version: manifest.version,
  scheme: 'indoorfootball',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: TURF,
    },
    // The cache and the sign-in belong to this phone alone.
    allowBackup: false,
    // Expo's template asks for these, and the app uses none.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/m/', '/u/'].map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : [],
  },
  web: {
    output: 'single',
    favicon: './assets/icon.png',
    themeColor: TURF,
    description: 'Book an indoor football pitch and fill the match.',
  },
  plugins: [
    // OneSignal asks to be first.
    [
      'onesignal-expo-plugin',
      {
        // EAS signs every build for a device, a development build too, for Apple's production push service.
        mode: process.env.EAS_BUILD_PROFILE ? 'production' : 'development',
        disableLocation: true,
        // Pushes are plain text, which needs no notification extension.
        disableNSE: true,
        smallIcons: ['./assets/notification-icon.png'],
        smallIconAccentColor: TURF,
      },
    ],
    'expo-font',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: TURF }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location puts the nearest centres first, and shows you on the map. It is never sent to our server.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links CoreMotion, and the App Store refuses an upload that does so without this text.
        motionUsagePermission: 'The app does not use your motion or fitness data, and never asks for it.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'You choose your profile photo from your library.',
        microphonePermission: false,
      },
    ],
  ],
  extra: projectId ? { eas: { projectId } } : {},
};

export default config;
