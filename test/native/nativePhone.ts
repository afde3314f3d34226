import { jest } from '@jest/globals';
import storedV1 from './storageV1.json';

export const DRIVER_ID = 'driver-1';
export const DRIVER_PHONE = '+919876543210';
export const POSITION = { lat: 26.51079, lng: 80.91608 };

const encodeJson = value => Buffer.from(JSON.stringify(value)).toString('base64url');
export const ID_TOKEN = [
  { alg: 'none' },
  { sub: DRIVER_ID, iat: 1, exp: 3601, padding: 'x'.repeat(2000) },
  '',
]
  .map(encodeJson)
  .join('.');

/** Replies for Firebase's and Bugsnag's HTTP endpoints, keyed by a part of the URL. */
function createReplies() {
  const createCallableReply = result => ({
    result: { result, receivedAt: Date.now(), repliedAt: Date.now() },
  });
  return {
    getServerTime: () => createCallableReply(null),
    sendSignInCode: () => createCallableReply({ resendAfterSeconds: 30 }),
    verifySignInCode: () => createCallableReply({ token: 'custom-token', sessionId: 1 }),
    signInWithCustomToken: () => ({ idToken: ID_TOKEN, refreshToken: 'refresh-token', expiresIn: '3600' }),
    'accounts:lookup': () => ({ users: [{ localId: DRIVER_ID, phoneNumber: DRIVER_PHONE }] }),
    ':commit': () => ({}),
    ':runQuery': () => [],
    'notify.bugsnag.com': () => ({}),
  };
}

/** Writes what version 1 of the app stores: a signed-in, online driver, on a trip if `hasTrip`. */
async function restoreStorage(hasTrip) {
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  const rows = Object.entries(storedV1).filter(([key]) => hasTrip || !/^(trip|outbox):/.test(key));
  await storage.multiSet(rows.map(([key, value]) => [key, JSON.stringify(value)]));
  const stsTokenManager = {
    refreshToken: 'refresh-token',
    accessToken: ID_TOKEN,
    expirationTime: Date.now() + 3_600_000,
  };
  const user = {
    uid: DRIVER_ID,
    emailVerified: false,
    isAnonymous: false,
    providerData: [],
    stsTokenManager,
  };
  const { secureStorage } = jest.requireActual('../../src/infrastructure/adapters/secureStorage');
  await secureStorage.setItem('firebase:authUser:key:[DEFAULT]', JSON.stringify(user));
}

/** Loads the production entry in a new module registry, as Android does when it starts the process. */
export async function bootPhone({ appState, isSignedIn = true, hasTrip = false }) {
  jest.resetModules();
  jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00+05:30'), advanceTimers: true });
  const replies = createReplies();
  const requests = [];
  // Loading Expo installs its own `fetch`, so that must happen before this one is set.
  jest.requireActual('expo');
  global.fetch = async (url, { body, headers }) => {
    requests.push({ url, body, headers });
    const endpoint = Object.keys(replies).find(part => url.includes(part));
    if (!endpoint) throw new TypeError('Network request failed');
    const reply = replies[endpoint]();
    return {
      ok: !reply.error,
      status: reply.error ? 500 : 200,
      json: async () => reply,
      text: async () => JSON.stringify(reply),
    };
  };
  // Firestore's listeners get no answer, as on a phone in a pocket.
  global.XMLHttpRequest = class {
    open() {}
    send() {}
    abort() {}
    setRequestHeader() {}
  };

  const { AppRegistry, AppState } = jest.requireActual('react-native');
  AppState.currentState = appState;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  if (isSignedIn) await restoreStorage(hasTrip);
  jest.requireActual('../../index');

  const [, locationTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;
  return {
    replies,
    App: registerComponent.mock.lastCall[1](),
    listRequests: endpoint => requests.filter(({ url }) => url.includes(endpoint)),
    /** Delivers fixes taken 2 s and 12 m apart, driving north. */
    deliverFixes(count) {
      const locations = Array.from({ length: count }, (_, index) => ({
        timestamp: Date.now() + index * 2000,
        coords: {
          latitude: POSITION.lat + index * 0.000108,
          longitude: POSITION.lng,
          accuracy: 5,
          speed: 6,
          heading: NaN,
        },
      }));
      return locationTask({ data: { locations }, error: null });
    },
  };
}
