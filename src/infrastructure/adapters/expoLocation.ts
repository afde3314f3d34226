import { fixSchema, type Fix } from '@tipahiya/domain/fix';
import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { openSettings, sendIntent } from 'expo-linking';
import {
  Accuracy,
  ActivityType,
  enableNetworkProviderAsync,
  getBackgroundPermissionsAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
  type LocationTaskOptions,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { LocationProblem, LocationService } from '../ports';

const TASK_NAME = 'tipahiya-location';

const TRACKING_OPTIONS: LocationTaskOptions = {
  // Android can revert to the accuracy's preset intervals, and only this preset has a distance of 0.
  accuracy: Accuracy.BestForNavigation,
  // Android requires both intervals to pass, so "5 s or 20 m" is decided in JavaScript.
  timeInterval: 2000,
  distanceInterval: 0,
  activityType: ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

/** iOS reports an unknown speed or heading as -1, and callables reject NaN. */
function readMeasurement(value: number | null): number | null {
  return value !== null && Number.isFinite(value) && value >= 0 ? Math.round(value * 100) / 100 : null;
}

function convertToFix({ coords, timestamp, mocked }: LocationObject): Fix | null {
  const fix = {
    time: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: readMeasurement(coords.accuracy),
    speed: readMeasurement(coords.speed),
    heading: readMeasurement(coords.heading),
    mocked: mocked === true,
  };
  return v.is(fixSchema, fix) ? fix : null;
}

async function findProblem(): Promise<LocationProblem | null> {
  const foreground = await getForegroundPermissionsAsync();
  if (!foreground.granted) return 'foreground_denied';
  if (foreground.android?.accuracy !== 'fine' && foreground.ios?.accuracy !== 'full')
    return 'approximate_only';
  if (!(await getBackgroundPermissionsAsync()).granted) return 'background_denied';
  return (await hasServicesEnabledAsync()) ? null : 'gps_off';
}

export const expoLocation: LocationService = {
  findProblem,

  async requestPermissions() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (granted) await requestBackgroundPermissionsAsync();
  },

  async requestGps() {
    if (Platform.OS === 'ios') return openSettings();
    // Rejects when the driver dismisses the dialog; the caller checks the result with `findProblem`.
    await enableNetworkProviderAsync().catch(() => {});
  },

  async isBatteryRestricted() {
    if (Platform.OS === 'ios') return false;
    return (await isLowPowerModeEnabledAsync()) || isBatteryOptimizationEnabledAsync();
  },

  async openBatterySettings() {
    const page = (await isLowPowerModeEnabledAsync()) ? 'BATTERY_SAVER' : 'IGNORE_BATTERY_OPTIMIZATION';
    await sendIntent(`android.settings.${page}_SETTINGS`);
  },

  async getLastKnownFix() {
    const location = await getLastKnownPositionAsync();
    return location && convertToFix(location);
  },

  async getCurrentFix() {
    const options = { accuracy: Accuracy.BestForNavigation, mayShowUserSettingsDialog: false };
    return convertToFix(await getCurrentPositionAsync(options));
  },

  /** Must be called while the entry module loads: Android unregisters a task that it finds undefined. */
  setFixHandler(handler) {
    defineTask<{ locations?: LocationObject[] } | null>(TASK_NAME, ({ data }) =>
      handler((data?.locations ?? []).flatMap(location => convertToFix(location) ?? [])),
    );
  },

  startTracking: ({ title, body }) =>
    startLocationUpdatesAsync(TASK_NAME, {
      ...TRACKING_OPTIONS,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
    }),

  async stopTracking() {
    if (await hasStartedLocationUpdatesAsync(TASK_NAME)) await stopLocationUpdatesAsync(TASK_NAME);
  },
};
