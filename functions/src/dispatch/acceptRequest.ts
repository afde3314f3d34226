import type { CallableInput } from '@tipahiya/domain/api';
import { assertApproved, getRating } from '@tipahiya/domain/driver';
import { START_CODE_LENGTH } from '@tipahiya/domain/input';
import { isOfferOpen, isPresenceLive, isWithinOfferRadius } from '@tipahiya/domain/offers';
import type { Driver, DriverPresence, RideRequest, Trip } from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import { calculateCheckDigit } from '@tipahiya/domain/startCode';
import { createTrip } from '@tipahiya/domain/trip';
import type { DocumentData } from 'firebase-admin/firestore';
import { requireActiveDriver, type DriverCaller } from '../callers';
import type { ServerContext } from '../context';
import { generateCode } from '../hashing';
import { hashStartCode } from '../trips/startCode';

type AcceptanceRecords = [RideRequest | undefined, Trip | undefined, Driver | undefined, DriverPresence];

export function acceptRequest(
  { firestore, db, clock, hashSecret, maskedPhone }: ServerContext,
  caller: DriverCaller,
  { requestId }: CallableInput<'acceptRequest'>,
): Promise<Trip> {
  const { driverId } = caller;
  const requestRef = db.rideRequests.doc(requestId);
  const tripRef = db.trips.doc(requestId);
  const driverRef = db.drivers.doc(driverId);
  const presenceRef = db.presence.doc(driverId);

  return firestore.runTransaction(async transaction => {
    // One round trip for all four, because the driver is racing a countdown.
    const snapshots = await transaction.getAll<unknown, DocumentData>(
      requestRef,
      tripRef,
      driverRef,
      presenceRef,
    );
    const records = snapshots.map(snapshot => snapshot.data()) as AcceptanceRecords;
    const [request, existingTrip, storedDriver, presence] = records;
    const now = clock.now();

    const driver = requireActiveDriver(storedDriver, caller);
    if (existingTrip?.driverId === driverId) return existingTrip;
    if (!request || !isOfferOpen(request, driverId, now)) throw new Refusal('request_unavailable');
    assertApproved(driver);
    if (presence.activeTripId) throw new Refusal('trip_in_progress');
    if (!isPresenceLive(presence, now)) throw new Refusal('driver_offline');
    if (!isWithinOfferRadius(presence, request.pickup)) throw new Refusal('too_far_from_pickup');

    const startCode = generateCode(START_CODE_LENGTH);
    const trip = createTrip(request, {
      driverId,
      riderMaskedPhone: maskedPhone,
      startCode: hashStartCode(hashSecret, requestId, startCode),
      startCodeCheckDigit: calculateCheckDigit(startCode),
      createdAt: now,
    });
    transaction.create(tripRef, trip);
    transaction.update(requestRef, { state: 'accepted', offeredTo: [] });
    transaction.update(presenceRef, { activeTripId: trip.id });
    transaction.update(db.rideViews.doc(requestId), {
      state: trip.state,
      startCode,
      driverName: driver.name,
      vehicleReg: driver.vehicleReg,
      driverRating: getRating(driver),
      driverPosition: { lat: presence.lat, lng: presence.lng },
      maskedPhone,
    });
    return trip;
  });
}
