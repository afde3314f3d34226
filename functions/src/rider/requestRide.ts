import type { CallableInput } from '@tipahiya/domain/api';
import { getRating } from '@tipahiya/domain/driver';
import { calculateFare } from '@tipahiya/domain/fare';
import { estimateRoadDistance, measureDistance, type Point } from '@tipahiya/domain/geometry';
import type { RideRequest, RideView } from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { RiderCaller } from '../callers';
import type { DataContext, ServerContext } from '../context';
import type { Rider } from '../database';
import { findDrivers } from '../dispatch/findDrivers';
import { createNextRound, scheduleRoundEnd } from '../dispatch/offerRounds';
import { findRouteWithin } from '../trips/routes';
import { NEW_RIDER } from './riders';

const INDIA_BOUNDS = { south: 6, north: 37.5, west: 68, east: 97.5 };
const MIN_RIDE_METERS = 100;
const MAX_RIDE_METERS = 30_000;
const ESTIMATE_TIMEOUT_MS = 1500;

function isInIndia({ lat, lng }: Point): boolean {
  const { south, north, west, east } = INDIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function verifyJourney(pickup: Point, drop: Point): void {
  if (!isInIndia(pickup)) throw new Refusal('invalid_input', { field: 'pickup' });
  const distanceMeters = measureDistance(pickup, drop);
  if (distanceMeters < MIN_RIDE_METERS || distanceMeters > MAX_RIDE_METERS) {
    throw new Refusal('invalid_ride_length');
  }
}

export function createRideView({
  id,
  riderId,
  estFarePaise,
  paymentMethod,
  createdAt,
}: RideRequest): RideView {
  return {
    id,
    riderId,
    state: 'searching',
    cancelReason: null,
    startCode: null,
    driverName: null,
    vehicleReg: null,
    driverRating: null,
    driverPosition: null,
    maskedPhone: null,
    estFarePaise,
    farePaise: null,
    paymentMethod,
    paymentState: 'pending',
    stars: null,
    createdAt,
  };
}

/** The precondition on the rider's record lets only one of two simultaneous requests through. */
async function saveRequest(
  { firestore, db }: DataContext,
  request: RideRequest,
  { ref: riderRef, updateTime }: DocumentSnapshot<Rider>,
): Promise<void> {
  const batch = firestore.batch();
  batch.create(db.rideRequests.doc(request.id), request);
  batch.create(db.rideViews.doc(request.id), createRideView(request));
  const riderChange = { lastRideId: request.id, hasLiveRide: true };
  if (updateTime) batch.update(riderRef, riderChange, { lastUpdateTime: updateTime });
  else batch.create(riderRef, { ...NEW_RIDER, ...riderChange });
  await batch.commit().catch(error => {
    const isConflict = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION].includes(error.code);
    throw isConflict ? new Refusal('ride_in_progress') : error;
  });
}

export async function requestRide(
  context: ServerContext,
  { riderId }: RiderCaller,
  { requestId, riderName, pickup, drop, paymentMethod }: CallableInput<'requestRide'>,
): Promise<void> {
  verifyJourney(pickup, drop);
  if (paymentMethod === 'online' && !context.payments) throw new Refusal('cash_only');

  // The first round is dispatched here, in parallel with verification, so one write makes the offer.
  const [riderSnapshot, route, driverIds] = await Promise.all([
    context.db.riders.doc(riderId).get(),
    findRouteWithin(context.router.findRoute(pickup, drop, null), ESTIMATE_TIMEOUT_MS),
    findDrivers(context, pickup, [riderId]),
  ]);
  const rider = riderSnapshot.data() ?? NEW_RIDER;
  if (rider.lastRideId === requestId) return;
  if (rider.blocked) throw new Refusal('rider_blocked');
  if (rider.hasLiveRide) throw new Refusal('ride_in_progress');

  const now = context.clock.now();
  const estimatedMeters = Math.round(route?.distanceMeters ?? estimateRoadDistance(pickup, drop));
  const request: RideRequest = {
    ...createNextRound({ round: 0, askedDriverIds: [] }, driverIds, now),
    id: requestId,
    riderId,
    riderFirstInitial: [...riderName][0].toUpperCase(),
    riderRating: getRating(rider),
    pickup,
    drop,
    route,
    estDistanceKm: estimatedMeters / 1000,
    estFarePaise: calculateFare(estimatedMeters).farePaise,
    paymentMethod,
    verified: true,
    state: 'open',
    createdAt: now,
  };
  await saveRequest(context, request, riderSnapshot);
  await scheduleRoundEnd(context, request);
}
