import { createDatabase, type Database } from './database';
import type { ServerPorts } from './ports';

type DataPorts = Pick<ServerPorts, 'firestore' | 'auth' | 'clock'>;

/** What the functions and the operator's command line share: no gateways and no secrets. */
export interface DataContext extends DataPorts {
  db: Database;
}

export type ServerContext = DataContext & ServerPorts;

export interface OperatorContext extends DataContext {
  /** Recorded in the audit log. */
  operator: string;
}

export function createDataContext({ firestore, auth, clock }: DataPorts): DataContext {
  return { firestore, auth, clock, db: createDatabase(firestore) };
}
