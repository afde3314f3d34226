import { execa } from 'execa';
import { expect, test } from 'vitest';
import { OFFLINE_ENVIRONMENT } from '../../scripts/offlineEnvironment';

const env = { ...OFFLINE_ENVIRONMENT, GOOGLE_MAPS_ANDROID_API_KEY: 'android-key' };
const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
  preferLocal: true,
  env,
});
const { android, ios } = JSON.parse(stdout)._internal.modResults;
const { manifest } = android.manifest;
const permissions = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

test.each([
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
  'POST_NOTIFICATIONS',
])('the Android manifest has %s', permission => expect(permissions).toContain(permission));

test('the Android manifest does not ask for the microphone', () => {
  expect(permissions).not.toContain('RECORD_AUDIO');
});

test('the Android manifest carries the Maps key', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});

test('iOS may track location in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
});
