import type { ExpoConfig } from 'expo/config';
import manifest from './package.json';

const TURF = '#0B5A30';

const APP_ID = process.env.APP_ID ?? 'com.example.indoorfootball';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const projectId = process.env.EAS_PROJECT_ID;
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : undefined;
// These builds carry their bundle, and have no development server to find the API by.
const isRelease = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');

if (isRelease && (!linkHost || !process.env.APP_ID)) {
  throw new Error(
    'A preview or store build needs APP_ID and an https EXPO_PUBLIC_SERVER_URL. See docs/deploying.md.',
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
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/m/' }],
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
    'expo-font',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: TURF }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location puts the nearest centres first. It never leaves your phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links CoreMotion, and the App Store refuses an upload that does so without this text.
        motionUsagePermission: 'The app does not use your motion or fitness data, and never asks for it.',
      },
    ],
  ],
  extra: projectId ? { eas: { projectId } } : {},
};

export default config;
