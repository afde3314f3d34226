import { FUNCTIONS_REGION } from '@tipahiya/domain/api';
import { initializeApp, setLogLevel, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { getFirestore as getLiteFirestore, type Firestore as LiteFirestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  /** For listeners only. */
  firestore: Firestore;
  /** For single reads and all writes: it fails when offline, where the full client queues or reads a cache. */
  liteFirestore: LiteFirestore;
  functions: Functions;
}

export function createFirebaseClient(options: FirebaseOptions, persistence: Persistence): FirebaseClient {
  // Firestore logs the body of a failed request, which would put positions in the phone's log.
  setLogLevel('silent');
  const app = initializeApp(options);
  // The default cache would keep every past trip and offer in memory, up to 40 MB.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { localCache }),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
