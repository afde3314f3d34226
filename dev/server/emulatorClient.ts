import { FUNCTIONS_REGION, type CallableName, type CallableReply } from '@tipahiya/domain/api';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithCustomToken } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import type { CallFunction } from '../../src/infrastructure/firebase/callFunction';
import type { FirebaseClient } from '../../src/infrastructure/firebase/firebaseClient';
import { FIREBASE_OPTIONS, HOST } from '../addresses';
import { connectEmulators } from '../connectEmulators';

export interface EmulatorClient extends FirebaseClient {
  callFunction: CallFunction;
  close(): Promise<void>;
}

/** A signed-in client SDK in Node, which reaches the functions over HTTP and is subject to the rules. */
export async function connectClient(customToken: string): Promise<EmulatorClient> {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const client = connectEmulators(
    {
      auth: getAuth(app),
      firestore: getFirestore(app),
      liteFirestore: getLiteFirestore(app),
      functions: getFunctions(app, FUNCTIONS_REGION),
    },
    HOST,
  );
  await signInWithCustomToken(client.auth, customToken);
  return {
    ...client,
    async callFunction<Name extends CallableName>(name: Name, input: unknown) {
      const { data } = await httpsCallable<unknown, CallableReply<Name>>(client.functions, name)(input);
      return data.result;
    },
    close: () => deleteApp(app),
  };
}
