import type { RideView, Trip } from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import { isTripCurrent, isTripLive } from '@tipahiya/domain/trip';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { DriverCaller } from '../callers';
import type { DataContext } from '../context';
import { requireRecord } from '../database';
import { releaseRider } from '../rider/riders';
import { settleTripChange } from '../wallet/tripSettlement';

export function requireOwnTrip(snapshot: DocumentSnapshot<Trip>, { driverId }: DriverCaller): Trip {
  const trip = snapshot.data();
  if (trip?.driverId !== driverId) throw new Refusal('not_found');
  return trip;
}

function describeForRider(trip: Trip): Partial<RideView> {
  const { state, cancelReason, paymentState } = trip;
  const progress = {
    state,
    cancelReason,
    paymentState,
    farePaise: state === 'completed' ? trip.farePaise : null,
  };
  return isTripLive(trip)
    ? progress
    : { ...progress, driverPosition: null, maskedPhone: null, startCode: null };
}

/**
 * The one way to change a trip: it also updates the ledger, totals, the rider's view and both parties'
 * availability. It reads before it writes, so call it ahead of any other write in `transaction`.
 */
export async function saveTripChange(
  context: DataContext,
  transaction: Transaction,
  before: Trip,
  changed: Trip,
): Promise<Trip> {
  const { db, clock } = context;
  const after = { ...changed, revision: before.revision + 1, updatedAt: clock.now() };
  const releasesDriver = isTripCurrent(before) && !isTripCurrent(after);
  const driver = releasesDriver ? requireRecord(await transaction.get(db.drivers.doc(after.driverId))) : null;
  const releasesRider = isTripLive(before) && !isTripLive(after);
  const ride = releasesRider ? requireRecord(await transaction.get(db.rideViews.doc(after.id))) : null;

  await settleTripChange(context, transaction, before, after);
  transaction.set(db.trips.doc(after.id), after);
  transaction.set(db.rideViews.doc(after.id), describeForRider(after), { merge: true });
  if (after.state === 'cancelled' && before.state !== 'cancelled') {
    transaction.update(db.rideRequests.doc(after.requestId), { state: 'cancelled' });
  }
  if (ride) releaseRider(context, transaction, ride.riderId);
  if (driver) {
    const release =
      driver.status === 'approved' ? { activeTripId: null } : { activeTripId: null, online: false };
    transaction.update(db.presence.doc(driver.id), release);
  }
  return after;
}
