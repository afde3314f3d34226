import type { CallableInput } from '@tipahiya/domain/api';
import { Refusal } from '@tipahiya/domain/refusal';
import { cancelTrip, isBeforeStart } from '@tipahiya/domain/trip';
import type { RiderCaller } from '../callers';
import type { DataContext } from '../context';
import { requireRecord } from '../database';
import { saveTripChange } from '../trips/saveTripChange';
import { releaseRider } from './riders';

export async function cancelRide(
  context: DataContext,
  { riderId }: RiderCaller,
  { requestId }: CallableInput<'cancelRide'>,
): Promise<void> {
  const { firestore, db, clock } = context;
  await firestore.runTransaction(async transaction => {
    const request = (await transaction.get(db.rideRequests.doc(requestId))).data();
    if (request?.riderId !== riderId) throw new Refusal('not_found');

    if (request.state === 'open') {
      transaction.update(db.rideRequests.doc(requestId), { state: 'cancelled', offeredTo: [] });
      transaction.update(db.rideViews.doc(requestId), {
        state: 'cancelled',
        cancelReason: 'rider_cancelled',
      });
      releaseRider(context, transaction, riderId);
    } else if (request.state === 'accepted') {
      const trip = requireRecord(await transaction.get(db.trips.doc(requestId)));
      if (!isBeforeStart(trip)) throw new Refusal('wrong_state');
      await saveTripChange(context, transaction, trip, cancelTrip(trip, 'rider_cancelled', clock.now()));
    }
  });
}
