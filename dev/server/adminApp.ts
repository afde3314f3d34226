import { initializeApp, type App } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { OFFLINE_ENVIRONMENT } from '../../scripts/offlineEnvironment';
import { HOST, PORTS, PROJECT_ID } from '../addresses';

/** The Admin SDK takes the emulators' addresses only from the environment. */
export function createEmulatorAdminApp(projectId = PROJECT_ID): App {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  });
  return initializeApp({ projectId }, randomUUID());
}
