import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { createDatabase, type Database } from './database';
import type { ServerPorts } from './ports';

/** What the functions and the operator's command line share: no gateways and no secrets. */
export interface DataContext {
  firestore: Firestore;
  db: Database;
  auth: Auth;
  clock: ServerPorts['clock'];
}

export type ServerContext = DataContext & ServerPorts;

export interface OperatorContext extends DataContext {
  /** Recorded in the audit log. */
  operator: string;
}

export function createDataContext({ app, clock }: Pick<ServerPorts, 'app' | 'clock'>): DataContext {
  const firestore = getFirestore(app);
  return { firestore, db: createDatabase(firestore), auth: getAuth(app), clock };
}
