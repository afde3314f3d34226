import { jest } from '@jest/globals';

// Native modules are replaced at their library's boundary. Everything above that is the shipped code.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    platform: { android: {} },
    expoConfig: {
      version: '1.0.0',
      extra: {
        FIREBASE_API_KEY: 'key',
        FIREBASE_PROJECT_ID: 'demo-native',
        FIREBASE_APP_ID: 'app',
        BUGSNAG_API_KEY: 'a'.repeat(32),
      },
    },
  },
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    getItemAsync: async key => items.get(key) ?? null,
    deleteItemAsync: async key => void items.delete(key),
    setItemAsync: jest.fn(async (key, value) => {
      if (!/^[\w.-]+$/.test(key) || value.length > 2048)
        throw new Error(`SecureStore refuses the item ${key}.`);
      items.set(key, value);
    }),
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  ActivityType: jest.requireActual('expo-location').ActivityType,
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, android: { accuracy: 'fine' } })),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestBackgroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () => Promise.reject(new Error('Current location is unavailable.')),
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 'max' },
  AndroidAudioUsage: { ALARM: 'alarm' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {},
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-battery', () => ({
  isLowPowerModeEnabledAsync: async () => false,
  isBatteryOptimizationEnabledAsync: async () => false,
}));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const handle = { animateCamera: jest.fn(), fitToCoordinates: jest.fn(), onRender: jest.fn() };
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    handle.onRender();
    return createElement('MapView', { ...props, testID: 'map' });
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
    handle,
  };
});
