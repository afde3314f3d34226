import type { RefusalReason } from '@tipahiya/domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';
import type { DataContext } from '../context';
import { requireRecord } from '../database';

/** `settlingTransferId` names a transfer that `transaction` is settling, which therefore does not block. */
export async function findDeletionBlocker(
  { db }: DataContext,
  transaction: Transaction,
  driverId: string,
  settlingTransferId: string | null,
): Promise<RefusalReason | null> {
  if (requireRecord(await transaction.get(db.presence.doc(driverId))).activeTripId) return 'trip_in_progress';
  const pending = await transaction.get(
    db.transfers.where('driverId', '==', driverId).where('state', '==', 'pending'),
  );
  const transfers = pending.docs.map(snapshot => snapshot.data());
  if (transfers.some(({ id, kind }) => kind !== 'refund' && id !== settlingTransferId))
    return 'transfer_pending';
  const { balancePaise } = requireRecord(await transaction.get(db.wallets.doc(driverId)));
  return balancePaise > 0 ? 'balance_remaining' : null;
}

export function markForDeletion(
  { db, clock }: DataContext,
  transaction: Transaction,
  driverId: string,
): void {
  transaction.set(db.drivers.doc(driverId), { deletionRequestedAt: clock.now() }, { merge: true });
  transaction.update(db.presence.doc(driverId), { online: false });
}

export async function revokeSignIn({ auth }: DataContext, driverId: string): Promise<void> {
  await auth.updateUser(driverId, { disabled: true });
  await auth.revokeRefreshTokens(driverId);
}
