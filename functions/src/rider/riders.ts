import { recordAudit } from '../audit';
import type { OperatorContext } from '../context';
import type { Rider } from '../database';

export const NEW_RIDER: Rider = { rating: 0, ratingCount: 0, blocked: false, lastRideId: null };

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
