import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins.js';
import { version } from './package.json';

const APPLICATION_ID = 'app.tipahiya.driver';
const BRAND_COLOR = '#256442';
const LOCATION_PURPOSE = 'Tipahiya uses your location to find rides and measure fares while you are online.';

/** Passed to the app, which validates them at launch. */
const APP_SETTINGS = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID', 'BUGSNAG_API_KEY'];
const { env } = process;

const config: ExpoConfig = {
  name: 'Tipahiya',
  slug: 'tipahiya',
  scheme: 'tipahiya',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // A restored backup would replay an old outbox, and would copy positions off the phone.
    allowBackup: false,
    // The location task's jobs crash without RECEIVE_BOOT_COMPLETED.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS', 'VIBRATE'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  plugins: [
    [
      'expo-location',
      {
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isIosBackgroundLocationEnabled: true,
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tipahiya uses the camera to photograph your driving licence.',
        photosPermission: 'Tipahiya lets you choose a photo of your driving licence.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#111111' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['en', 'hi', 'bn'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    'expo-status-bar',
  ],
  extra: Object.fromEntries(APP_SETTINGS.map(name => [name, env[name]])),
};

/** Fails the generation of a native project, but not a bundle export, which needs no settings. */
function requireSettings(base: ExpoConfig, platform: 'android' | 'ios'): ExpoConfig {
  const names = [...APP_SETTINGS, `GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`];
  return withDangerousMod(base, [
    platform,
    modConfig => {
      const missingNames = names.filter(name => !env[name]);
      if (missingNames.length > 0) throw new Error(`Missing settings in .env: ${missingNames.join(', ')}.`);
      return modConfig;
    },
  ]);
}

export default requireSettings(requireSettings(config, 'android'), 'ios');
