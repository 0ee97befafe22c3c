// What Expo's plugins would write into the iOS and Android projects.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';

async function introspect(settings = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EAS_BUILD_PROFILE: 'production',
        APP_ID: 'com.example.football',
        EXPO_PUBLIC_SERVER_URL: 'https://play.example.com',
        ...settings,
      },
    },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const mapsKey = application['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );
  return { ios, android, manifest, application, mapsKey: mapsKey?.$['android:value'] };
}

const store = introspect();

test('iOS asks only for location while in use, the camera, photos and notifications', async () => {
  const { infoPlist, entitlements } = (await store).ios;
  assert.deepEqual(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSCameraUsageDescription',
      // The development launcher's, which its build phase strips from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never asked for. The App Store wants the text.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
  assert.deepEqual(infoPlist.UIBackgroundModes, ['remote-notification']);
  assert.deepEqual(entitlements, {
    'aps-environment': 'production',
    'com.apple.developer.associated-domains': ['applinks:play.example.com'],
  });
});

test('Android asks only for location while in use and the camera, and OneSignal has no location module', async () => {
  const { manifest, android } = await store;
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
  ]);
  assert.equal(android.gradleProperties.find(({ key }) => key === 'onesignal.disableLocation').value, 'true');
});

test('Android opens the links of matches and of profiles', async () => {
  const filter = (await store).application.activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'],
  );
  assert.deepEqual(
    filter.data.map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`),
    ['https://play.example.com/m/', 'https://play.example.com/u/'],
  );
});

test('the setting that lets the app use Google’s map also puts the key in the manifest', async () => {
  assert.equal((await store).mapsKey, undefined);
  assert.equal((await introspect({ EXPO_PUBLIC_GOOGLE_MAPS_KEY: 'example-key' })).mapsKey, 'example-key');
});
