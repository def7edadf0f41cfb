import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';
import sharp from 'sharp';

const CLIENT_DIRECTORY = join(PROJECT_DIRECTORY, 'client');

const expoCliPath = createRequire(join(CLIENT_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
const config = JSON.parse(
  execFileSync(process.execPath, [expoCliPath, 'config', '--type', 'introspect', '--json'], {
    cwd: CLIENT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      APPLICATION_ID: '',
      EXPO_PUBLIC_API_URL: 'https://ghatline.example',
    },
  }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('both apps have their identifier and icons', async () => {
  assert.equal(config.ios.bundleIdentifier, 'com.ghatline.app');
  assert.equal(config.android.package, 'com.ghatline.app');
  for (const path of [config.icon, config.android.adaptiveIcon.foregroundImage]) {
    const { width, height } = await sharp(join(CLIENT_DIRECTORY, path)).metadata();
    assert.deepEqual([width, height], [1024, 1024]);
  }
});

test('both apps open the scheme and the server’s invitation links', () => {
  assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('ghatline'));
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    'applinks:ghatline.example',
  ]);

  const linkFilters = manifest.application[0].activity[0]['intent-filter'].filter(
    ({ data }) => data,
  );
  assert.deepEqual(
    linkFilters.map(({ $, data }) => [
      $?.['android:autoVerify'],
      ...data.flatMap((item) => Object.values(item.$)),
    ]),
    [
      [undefined, 'ghatline'],
      ['true', 'https', 'ghatline.example', '/i/'],
    ],
  );
});

test('iOS declares only the permissions and capabilities that it needs, each with its reason', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.toSorted(), [
    'NSCalendarsUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of usageKeys) assert.match(infoPlist[key], /^Ghatline /);
  assert.deepEqual(infoPlist.UIBackgroundModes.toSorted(), ['audio', 'location']);
  assert.deepEqual(Object.keys(entitlements).toSorted(), [
    'com.apple.developer.associated-domains',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

test('Android declares only the permissions in use, and no backup', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.toSorted(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  const attributes = manifest.application[0].$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(
    attributes['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
});
