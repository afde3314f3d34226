import type { Transaction } from 'firebase-admin/firestore';
import type { OperatorContext } from './context';
import type { AuditEntry } from './database';

/** Written in the transaction that makes the change, so no change goes unrecorded. */
export function recordAudit(
  { db, clock, operator }: OperatorContext,
  transaction: Transaction,
  entry: Omit<AuditEntry, 'operator' | 'createdAt'>,
): void {
  transaction.create(db.auditLog.doc(), { ...entry, operator, createdAt: clock.now() });
}
