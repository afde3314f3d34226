import { createDataContext, type OperatorContext } from '@tipahiya/functions/context';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

export interface ConnectionOptions {
  project?: string;
  emulators?: boolean;
  operator: string;
}

/** Firebase's default emulator ports, with the credential lookup kept on this machine. */
const EMULATOR_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080',
  FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
  METADATA_SERVER_DETECTION: 'none',
};
const EMULATOR_PROJECT_ID = 'demo-tipahiya';

/** Without `emulators`, the Admin SDK uses the operator's Application Default Credentials. */
export function connectOperator({ project, emulators, operator }: ConnectionOptions): OperatorContext {
  if (!project && !emulators) throw new Error('Pass --project <id>, or --emulators.');
  if (emulators) Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId: project ?? EMULATOR_PROJECT_ID }, randomUUID());
  return {
    ...createDataContext({ firestore: getFirestore(app), auth: getAuth(app), clock: Date }),
    operator,
  };
}
