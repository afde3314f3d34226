import { afterEach, expect, jest, test } from '@jest/globals';
import { bootPhone, POSITION } from './nativePhone';

let testing;
afterEach(() => {
  testing.cleanup();
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

async function openApp(options) {
  const phone = await bootPhone({ appState: 'active', ...options });
  testing = jest.requireActual('@testing-library/react-native/pure');
  const { createElement } = jest.requireActual('react');
  return { phone, screen: testing.render(createElement(phone.App)) };
}

const WAIT = { timeout: 60_000 };

test('signing in keeps the token in the secure store and nowhere else', async () => {
  const { screen } = await openApp({ isSignedIn: false });
  testing.fireEvent.changeText(await screen.findByLabelText('Mobile number', {}, WAIT), '9876543210');
  testing.fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  testing.fireEvent.changeText(await screen.findByLabelText('SMS code', {}, WAIT), '123456');
  await screen.findByText('Sign out', {}, WAIT);

  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  expect([...jest.requireMock('expo-secure-store').items.values()].join('')).toContain('refresh-token');
  expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain('refresh-token');
});

test('opening the app while online restarts the foreground service', async () => {
  const { screen } = await openApp();
  await screen.findByRole('switch', { checked: true }, WAIT);
  const { startLocationUpdatesAsync, Accuracy } = jest.requireMock('expo-location');
  expect(startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: Accuracy.BestForNavigation,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Tipahiya is using your location' },
  });
});

test('a saved trip reopens on In Trip, with Google’s map following the vehicle', async () => {
  const { phone, screen } = await openApp({ hasTrip: true });
  await screen.findByRole('button', { name: 'End trip' }, WAIT);
  testing.fireEvent(screen.getByTestId('map'), 'mapReady');

  await testing.act(() => phone.deliverFixes(1));

  expect(screen.getByTestId('map').props.provider).toBe('google');
  expect(jest.requireMock('react-native-maps').handle.animateCamera.mock.lastCall[0]).toMatchObject({
    center: { latitude: POSITION.lat, longitude: POSITION.lng },
  });
});

test('a crashed screen is reported and offers a way back into the trip', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { phone, screen } = await openApp({ hasTrip: true });
  const { onRender } = jest.requireMock('react-native-maps').handle;
  onRender.mockImplementation(() => {
    throw new Error('The map failed to render.');
  });
  const backButton = await screen.findByRole('button', { name: 'Back to my trip' }, WAIT);
  onRender.mockReset();

  testing.fireEvent.press(backButton);

  expect(await screen.findByRole('button', { name: 'End trip' }, WAIT)).toBeTruthy();
  expect(
    phone.listRequests('notify.bugsnag.com').map(({ body }) => JSON.parse(body).events[0].context),
  ).toContain('screen');
});
