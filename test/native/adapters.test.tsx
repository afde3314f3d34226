import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as Speech from 'expo-speech';
import { createExpoAlerts } from '../../src/infrastructure/adapters/expoAlerts';
import { expoLocation } from '../../src/infrastructure/adapters/expoLocation';
import { GoogleMap } from '../../src/infrastructure/adapters/GoogleMap';
import { NativeDatePicker } from '../../src/infrastructure/adapters/NativeDatePicker';
import { secureStorage } from '../../src/infrastructure/adapters/secureStorage';
import { systemApps } from '../../src/infrastructure/adapters/systemApps';

beforeEach(() => {
  jest.clearAllMocks();
  SecureStore.items.clear();
});

describe('secure storage', () => {
  const KEY = 'firebase:authUser:key:[DEFAULT]';
  const LONG_VALUE = '0123456789'.repeat(500);

  test('holds a 5 kB value under Firebase’s key', async () => {
    await secureStorage.setItem(KEY, LONG_VALUE);
    expect(await secureStorage.getItem(KEY)).toBe(LONG_VALUE);
  });

  test('writes items that stay readable while the phone is locked', async () => {
    await secureStorage.setItem(KEY, LONG_VALUE);
    const settings = SecureStore.setItemAsync.mock.calls.map(([, , options]) => options.keychainAccessible);
    expect(new Set(settings)).toEqual(new Set([SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY]));
  });

  test('keeps the old value when a write is interrupted', async () => {
    await secureStorage.setItem(KEY, LONG_VALUE);
    SecureStore.setItemAsync
      .mockImplementationOnce(SecureStore.setItemAsync.getMockImplementation())
      .mockRejectedValueOnce(new Error('killed'));
    await expect(secureStorage.setItem(KEY, 'x'.repeat(5000))).rejects.toThrow('killed');
    expect(await secureStorage.getItem(KEY)).toBe(LONG_VALUE);
  });

  test('leaves no chunk after removal', async () => {
    await secureStorage.setItem(KEY, LONG_VALUE);
    await secureStorage.setItem(KEY, 'short');
    await secureStorage.removeItem(KEY);
    expect(SecureStore.items.size).toBe(0);
  });
});

describe('location', () => {
  test.each([
    ['foreground_denied', 'getForegroundPermissionsAsync', { granted: false }],
    ['approximate_only', 'getForegroundPermissionsAsync', { granted: true, android: { accuracy: 'coarse' } }],
    ['approximate_only', 'getForegroundPermissionsAsync', { granted: true, ios: { accuracy: 'reduced' } }],
    ['background_denied', 'getBackgroundPermissionsAsync', { granted: false }],
    ['gps_off', 'hasServicesEnabledAsync', false],
    [null, 'hasServicesEnabledAsync', true],
  ])('finds the problem %s when %s gives %j', async (expected, functionName, result) => {
    Location[functionName].mockResolvedValueOnce(result);
    expect(await expoLocation.findProblem()).toBe(expected);
  });

  test('does not ask for background permission after foreground is refused', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await expoLocation.requestPermissions();
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('opens Android’s battery optimisation page', async () => {
    await expoLocation.openBatterySettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
  });
});

describe('alerts', () => {
  test('create a loud channel before asking for permission', async () => {
    await createExpoAlerts().requestPermission('Ride alerts');
    const { setNotificationChannelAsync, requestPermissionsAsync } = Notifications;
    expect(setNotificationChannelAsync).toHaveBeenCalledWith(
      'rides',
      expect.objectContaining({ importance: 'max', enableVibrate: true }),
    );
    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('speak with a language tag that has no region', () => {
    createExpoAlerts().speak('नई सवारी', 'hi');
    expect(Speech.speak).toHaveBeenCalledWith('नई सवारी', { language: 'hi' });
  });
});

describe('system apps', () => {
  test('open the dialler', async () => {
    await systemApps.dialNumber('112');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });

  test('refuse clearly when no maps app is installed', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
    await expect(systemApps.openDirections({ lat: 26.5, lng: 80.9 })).rejects.toThrow('app_missing');
  });
});

describe('the map', () => {
  const { animateCamera } = jest.requireMock('react-native-maps').handle;

  function showMap(camera) {
    render(
      <GoogleMap
        camera={camera}
        vehicle={{ lat: 26.5, lng: 80.9, heading: 135 }}
        insets={{ top: 0, bottom: 0 }}
        colors={{}}
      />,
    );
    fireEvent(screen.getByTestId('map'), 'mapReady');
  }

  test('turns with the driver’s heading', () => {
    showMap('heading_up');
    expect(animateCamera.mock.lastCall[0].heading).toBe(135);
  });

  test('leaves a panned camera alone', () => {
    showMap('free');
    expect(animateCamera).not.toHaveBeenCalled();
  });
});

test('the date picker reports the calendar day that was tapped', () => {
  const onSelect = jest.fn();
  render(<NativeDatePicker day="2027-03-10" lastDay="2027-03-10" onSelect={onSelect} />);
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 1, 28, 23, 59));
  expect(onSelect).toHaveBeenCalledWith('2027-02-28');
});
