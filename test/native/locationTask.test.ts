import { afterEach, expect, jest, test } from '@jest/globals';
import { bootPhone, DRIVER_ID, DRIVER_PHONE, ID_TOKEN, POSITION } from './nativePhone';

// No test here mounts a screen.

afterEach(() => jest.clearAllTimers());

/** Firestore's REST encoding. */
function encodeValue(value) {
  if (value instanceof Date) return { timestampValue: value.toISOString() };
  if (Array.isArray(value)) return { arrayValue: { values: value.map(encodeValue) } };
  if (typeof value === 'number') return { doubleValue: value };
  if (typeof value !== 'object') return { [`${typeof value}Value`]: value };
  return {
    mapValue: {
      fields: Object.fromEntries(Object.entries(value).map(([key, field]) => [key, encodeValue(field)])),
    },
  };
}

test('the task records every fix of a batch in the outbox', async () => {
  const phone = await bootPhone({ appState: 'background', hasTrip: true });

  await phone.deliverFixes(5);

  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  const rows = await storage.multiGet((await storage.getAllKeys()).filter(key => key.startsWith('outbox:')));
  const fixes = rows.flatMap(([, value]) => JSON.parse(value).command.action.fixes ?? []);
  expect(fixes).toHaveLength(5);
  expect(fixes[0]).toMatchObject({ ...POSITION, heading: null, mocked: false });
});

test('the task sends commands that an earlier run saved', async () => {
  const phone = await bootPhone({ appState: 'background', hasTrip: true });
  await phone.deliverFixes(1);
  await jest.advanceTimersByTimeAsync(100);
  const { commands } = JSON.parse(phone.listRequests('submitTripCommands')[0].body).data;
  expect(commands.slice(0, 2).map(({ action }) => action.type)).toEqual(['arrive', 'start']);
});

test('the task sends presence with the token from the secure store', async () => {
  const phone = await bootPhone({ appState: 'background' });

  await phone.deliverFixes(1);

  const [{ body, headers }] = phone.listRequests(':commit');
  expect(headers.Authorization).toBe(`Bearer ${ID_TOKEN}`);
  expect(JSON.parse(body).writes[0].update).toMatchObject({
    name: expect.stringContaining(`presence/${DRIVER_ID}`),
    fields: { online: { booleanValue: true }, lat: { doubleValue: POSITION.lat } },
  });
});

test('the task raises one notification for an offer', async () => {
  const phone = await bootPhone({ appState: 'background' });
  const now = new Date().toISOString();
  const request = {
    id: 'request-1',
    verified: true,
    state: 'open',
    offeredTo: [DRIVER_ID],
    offerExpiresAt: new Date(Date.now() + 20_000),
    pickup: POSITION,
    estFare: 44,
  };
  const name = 'projects/demo-native/databases/(default)/documents/rideRequests/request-1';
  phone.replies[':runQuery'] = () => [
    { document: { name, ...encodeValue(request).mapValue, createTime: now, updateTime: now } },
  ];

  await phone.deliverFixes(1);

  const { scheduleNotificationAsync } = jest.requireMock('expo-notifications');
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        content: { title: 'New ride: ₹44', sound: true, vibrate: expect.any(Array) },
        trigger: { channelId: 'rides' },
      },
    ],
  ]);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('the task never starts the foreground service from the background', async () => {
  const phone = await bootPhone({ appState: 'background' });
  await phone.deliverFixes(1);
  expect(jest.requireMock('expo-location').startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('the task stops tracking when nobody is signed in', async () => {
  const phone = await bootPhone({ appState: 'background', isSignedIn: false });
  await phone.deliverFixes(1);
  expect(jest.requireMock('expo-location').stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('a failed sync is reported to Bugsnag with no phone number or position', async () => {
  const phone = await bootPhone({ appState: 'background', hasTrip: true });
  const message = `INTERNAL: cannot reach ${DRIVER_PHONE} at ${POSITION.lat},${POSITION.lng}`;
  phone.replies.submitTripCommands = () => ({ error: { status: 'INTERNAL', message } });

  await phone.deliverFixes(3);
  await jest.advanceTimersByTimeAsync(100);

  const [{ body }] = phone.listRequests('notify.bugsnag.com');
  expect(JSON.parse(body).events).toMatchObject([
    { context: 'trip sync', exceptions: [{ errorMessage: expect.stringContaining('cannot reach') }] },
  ]);
  expect(body).not.toMatch(/9876543210|26\.5107|80\.916/);
});
