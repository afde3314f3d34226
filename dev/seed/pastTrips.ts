import { calculateFare } from '@tipahiya/domain/fare';
import type { PaymentMethod, Place, RideRequest, Trip } from '@tipahiya/domain/records';
import type { Route } from '@tipahiya/domain/route';
import { MINUTE_MS, SECOND_MS } from '@tipahiya/domain/time';
import { cancelTrip, completeTrip, createTrip } from '@tipahiya/domain/trip';
import type { DataContext } from '@tipahiya/functions/context';
import { createRideView } from '@tipahiya/functions/rider/requestRide';
import { saveTripChange } from '@tipahiya/functions/trips/saveTripChange';
import { randomUUID } from 'node:crypto';
import { DEV_SECRETS } from '../secrets';
import { townRouter } from '../town/townRouter';

export interface PastTrip {
  driverId: string;
  pickup: Place;
  drop: Place;
  paymentMethod: PaymentMethod;
  endedAt: number;
  isNoShow?: boolean;
}

export function createAcceptedRequest(
  journey: Pick<PastTrip, 'pickup' | 'drop' | 'paymentMethod'>,
  route: Route,
  createdAt: number,
): RideRequest {
  const { pickup, drop, paymentMethod } = journey;
  return {
    id: randomUUID(),
    riderId: 'seeded-rider',
    riderFirstInitial: 'R',
    riderRating: null,
    pickup,
    drop,
    route,
    estDistanceKm: route.distanceMeters / 1000,
    estFarePaise: calculateFare(route.distanceMeters).farePaise,
    paymentMethod,
    verified: true,
    offeredTo: [],
    askedDriverIds: [],
    round: 1,
    offerExpiresAt: createdAt,
    state: 'accepted',
    createdAt,
  };
}

/** Returns the records of `past`: its request, and its trip as accepted and as finished. */
export async function describePastTrip(
  past: PastTrip,
): Promise<{ request: RideRequest; accepted: Trip; finished: Trip }> {
  const { driverId, endedAt } = past;
  const route = await townRouter.findRoute(past.pickup, past.drop, null);
  const startedAt = endedAt - route.durationSeconds * SECOND_MS;
  const createdAt = startedAt - 5 * MINUTE_MS;
  const request = createAcceptedRequest(past, route, createdAt);
  const accepted = createTrip(request, {
    driverId,
    riderMaskedPhone: DEV_SECRETS.maskedPhone,
    startCode: '',
    startCodeCheckDigit: 0,
    createdAt,
  });
  const arrived = { ...accepted, arrivedAt: startedAt - MINUTE_MS };
  if (past.isNoShow) return { request, accepted, finished: cancelTrip(arrived, 'rider_no_show', endedAt) };
  const completed = completeTrip(
    { ...arrived, startedAt, drivenPolyline: route.polyline },
    route.distanceMeters,
    endedAt,
  );
  const paymentState = past.paymentMethod === 'cash' ? 'cash_collected' : 'paid';
  return { request, accepted, finished: { ...completed, paymentState } };
}

/** Books `past` through the real settlement code, with the clock set to its end. */
export async function bookPastTrip(context: DataContext, past: PastTrip): Promise<Trip> {
  const { request, accepted, finished } = await describePastTrip(past);
  const pastContext = { ...context, clock: { now: () => past.endedAt } };
  const { firestore, db } = context;
  await firestore
    .batch()
    .create(db.rideRequests.doc(request.id), request)
    .create(db.rideViews.doc(request.id), createRideView(request))
    .commit();
  return firestore.runTransaction(transaction =>
    saveTripChange(pastContext, transaction, accepted, finished),
  );
}
