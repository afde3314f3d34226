import type { Transaction } from 'firebase-admin/firestore';
import { recordAudit } from '../audit';
import type { DataContext, OperatorContext } from '../context';
import type { Rider } from '../database';

export const NEW_RIDER: Rider = {
  rating: 0,
  ratingCount: 0,
  blocked: false,
  lastRideId: null,
  hasLiveRide: false,
};

/** Lets the rider request again. It merges, because the record is gone if its owner has been erased. */
export function releaseRider({ db }: DataContext, transaction: Transaction, riderId: string): void {
  transaction.set(db.riders.doc(riderId), { hasLiveRide: false }, { merge: true });
}

export async function setRiderBlocked(
  context: OperatorContext,
  riderId: string,
  blocked: boolean,
  note: string,
): Promise<void> {
  const riderRef = context.db.riders.doc(riderId);
  await context.firestore.runTransaction(async transaction => {
    const rider = (await transaction.get(riderRef)).data() ?? NEW_RIDER;
    transaction.set(riderRef, { ...rider, blocked });
    const action = blocked ? 'block_rider' : 'unblock_rider';
    recordAudit(context, transaction, { action, targetId: riderId, driverId: null, note });
  });
}
