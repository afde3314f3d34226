import type { CallableInput } from '@tipahiya/domain/api';
import { addRating } from '@tipahiya/domain/driver';
import { Refusal } from '@tipahiya/domain/refusal';
import type { DriverCaller, RiderCaller } from '../callers';
import type { DataContext } from '../context';
import { requireRecord } from '../database';
import { requireOwnTrip, saveTripChange } from '../trips/saveTripChange';

/** The rider rates the driver. Only the first rating of a ride counts. */
export async function rateRide(
  { firestore, db }: DataContext,
  { riderId }: RiderCaller,
  { requestId, stars }: CallableInput<'rateRide'>,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const ride = (await transaction.get(db.rideViews.doc(requestId))).data();
    if (ride?.riderId !== riderId) throw new Refusal('not_found');
    if (ride.state !== 'completed') throw new Refusal('wrong_state');
    if (ride.stars !== null) return;
    const { driverId } = requireRecord(await transaction.get(db.trips.doc(requestId)));
    const driver = (await transaction.get(db.drivers.doc(driverId))).data();
    transaction.update(db.rideViews.doc(requestId), { stars });
    if (driver) transaction.update(db.drivers.doc(driverId), { ...addRating(driver, stars) });
  });
}

/** The driver rates the rider. Only the first rating of a trip counts. */
export async function rateRider(
  context: DataContext,
  caller: DriverCaller,
  { tripId, stars }: CallableInput<'rateRider'>,
): Promise<void> {
  const { firestore, db } = context;
  await firestore.runTransaction(async transaction => {
    const trip = requireOwnTrip(await transaction.get(db.trips.doc(tripId)), caller);
    if (trip.state !== 'completed') throw new Refusal('wrong_state');
    if (trip.hasRatedRider) return;
    const { riderId } = requireRecord(await transaction.get(db.rideViews.doc(tripId)));
    const rider = (await transaction.get(db.riders.doc(riderId))).data();
    await saveTripChange(context, transaction, trip, { ...trip, hasRatedRider: true });
    if (rider?.lastRideId) transaction.update(db.riders.doc(riderId), { ...addRating(rider, stars) });
  });
}
