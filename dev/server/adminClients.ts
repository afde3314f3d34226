import type { ServerPorts } from '@tipahiya/functions/ports';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { OFFLINE_ENVIRONMENT } from '../../scripts/offlineEnvironment';
import { HOST, PORTS, PROJECT_ID } from '../addresses';
import { EmulatorFirestore } from './EmulatorFirestore';

/** The Admin SDK takes the emulators' addresses only from the environment. */
export function createAdminClients(projectId = PROJECT_ID): Pick<ServerPorts, 'firestore' | 'auth'> {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  });
  return {
    firestore: new EmulatorFirestore({ projectId }),
    auth: getAuth(initializeApp({ projectId }, randomUUID())),
  };
}
