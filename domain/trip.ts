import { calculateFare } from './fare';
import { measureDistance, type Point } from './geometry';
import { createOdometer } from './odometer';
import type { CancelReason, RideRequest, Trip, TripFlag } from './records';
import type { Leg } from './route';
import { DAY_MS, MINUTE_MS } from './time';

const ARRIVAL_RADIUS_METERS = 100;
const RIDER_WAIT_MS = 5 * MINUTE_MS;
const RIDER_DETAILS_RETENTION_MS = DAY_MS;

type AcceptanceFields = Pick<
  Trip,
  'driverId' | 'riderMaskedPhone' | 'startCode' | 'startCodeCheckDigit' | 'createdAt'
>;

type DistanceFields = Pick<
  Trip,
  'distanceKm' | 'odometer' | 'odometerSessionId' | 'drivenPolyline' | 'drivenPolylineMeters'
>;

export function createDistanceFields(): DistanceFields {
  return {
    distanceKm: 0,
    odometer: createOdometer(),
    odometerSessionId: 0,
    drivenPolyline: '',
    drivenPolylineMeters: 0,
  };
}

export function createTrip(request: RideRequest, acceptance: AcceptanceFields): Trip {
  return {
    ...acceptance,
    ...createDistanceFields(),
    id: request.id,
    requestId: request.id,
    riderFirstInitial: request.riderFirstInitial,
    riderRating: request.riderRating,
    riderHideAt: null,
    pickup: request.pickup,
    drop: request.drop,
    estDistanceKm: request.estDistanceKm,
    estFarePaise: request.estFarePaise,
    refusedStartCodes: [],
    startCodeRetryAt: null,
    state: 'to_pickup',
    cancelReason: null,
    arrivedAt: null,
    startedAt: null,
    endedAt: null,
    updatedAt: acceptance.createdAt,
    farePaise: 0,
    commissionPaise: 0,
    netPaise: 0,
    paymentMethod: request.paymentMethod,
    paymentState: 'pending',
    routePolyline: '',
    routes: { pickup: null, drop: request.route },
    processedSequences: {},
    flags: [],
    problemReports: [],
    hasRatedRider: false,
    needsReview: false,
    revision: 1,
  };
}

export function isBeforeStart({ state }: { state: string }): boolean {
  return state === 'to_pickup' || state === 'arrived';
}

/** Live: between Accept and End. */
export function isTripLive(trip: { state: string }): boolean {
  return isBeforeStart(trip) || trip.state === 'in_trip';
}

export function isAwaitingPayment(trip: Trip): boolean {
  return trip.state === 'completed' && (trip.paymentState === 'pending' || trip.paymentState === 'failed');
}

/** Current: the driver can take no other trip until this one is settled or reported unpaid. */
export function isTripCurrent(trip: Trip): boolean {
  return isTripLive(trip) || isAwaitingPayment(trip);
}

export function getCurrentLeg(trip: Trip): Leg {
  return isBeforeStart(trip) ? 'pickup' : 'drop';
}

export function isAtPickup(trip: Trip, position: Point | null): boolean {
  return position !== null && measureDistance(position, trip.pickup) <= ARRIVAL_RADIUS_METERS;
}

/** Returns the milliseconds until a no-show cancellation is allowed. The wait starts at arrival. */
export function getRemainingWait(trip: Trip, now: number): number {
  if (trip.arrivedAt === null) return RIDER_WAIT_MS;
  return Math.min(RIDER_WAIT_MS, Math.max(0, trip.arrivedAt + RIDER_WAIT_MS - now));
}

function closeTrip(trip: Trip, time: number): Trip {
  if (trip.endedAt !== null) return trip;
  return {
    ...trip,
    endedAt: time,
    riderHideAt: time + RIDER_DETAILS_RETENTION_MS,
    routes: { pickup: null, drop: null },
    routePolyline: trip.drivenPolyline,
    drivenPolyline: '',
  };
}

export function completeTrip(trip: Trip, distanceMeters: number, time: number): Trip {
  return {
    ...closeTrip(trip, time),
    ...calculateFare(distanceMeters),
    state: 'completed',
    cancelReason: null,
    distanceKm: distanceMeters / 1000,
  };
}

export function cancelTrip(trip: Trip, cancelReason: CancelReason, time: number): Trip {
  const needsReview = trip.needsReview || cancelReason === 'disputed';
  return { ...closeTrip(trip, time), state: 'cancelled', cancelReason, needsReview };
}

export function flagTrip(trip: Trip, flag: TripFlag): Trip {
  return trip.flags.includes(flag) ? trip : { ...trip, flags: [...trip.flags, flag], needsReview: true };
}

export const HIDDEN_RIDER_DETAILS = {
  riderFirstInitial: null,
  riderRating: null,
  riderMaskedPhone: null,
  riderHideAt: null,
} satisfies Partial<Trip>;
