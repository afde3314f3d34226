import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClient } from '../src/infrastructure/firebase/firebaseClient';
import { PORTS } from './addresses';

export function connectEmulators(client: FirebaseClient, host: string): FirebaseClient {
  connectAuthEmulator(client.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, PORTS.firestore);
  connectLiteEmulator(client.liteFirestore, host, PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, PORTS.functions);
  return client;
}
