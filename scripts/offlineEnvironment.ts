/** Turns off every default with which Google's libraries, the Firebase CLI or Expo would call out. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  // The functions emulator defeats the setting above, so the probe is also sent to a closed loopback port.
  GCE_METADATA_HOST: '127.0.0.1:9',
  // The CLI fetches its message of the day from a subdomain of this URL; the @ keeps the host on loopback.
  FIREBASE_REALTIME_URL: 'http://@127.0.0.1:9',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
