import type { CallableInput } from '@tipahiya/domain/api';
import type { Trip } from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import type { Route } from '@tipahiya/domain/route';
import { SECOND_MS } from '@tipahiya/domain/time';
import { getCurrentLeg, isTripLive } from '@tipahiya/domain/trip';
import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import type { DriverCaller } from '../callers';
import type { ServerContext } from '../context';
import { consumeQuotas } from '../rateLimit';
import { requireOwnTrip, saveTripChange } from './saveTripChange';

const ROUTE_TIMEOUT_MS = 5 * SECOND_MS;
const ROUTE_QUOTA = { maxPerHour: 120, minIntervalMs: 10 * SECOND_MS };

/** Resolves to null if the router fails or exceeds `timeoutMs`: a ride never waits on it. */
export function findRouteWithin(pendingRoute: Promise<Route>, timeoutMs: number): Promise<Route | null> {
  return pTimeout(pendingRoute, { milliseconds: timeoutMs }).catch(error => {
    logger.warn('The router returned no route', error);
    return null;
  });
}

/** Routes the current leg from `fix`, and fetches the drop leg too while the trip lacks it. */
export async function refreshTripRoute(
  context: ServerContext,
  caller: DriverCaller,
  { tripId, fix }: CallableInput<'refreshTripRoute'>,
): Promise<Trip> {
  const { firestore, db, router } = context;
  const trip = requireOwnTrip(await db.trips.doc(tripId).get(), caller);
  if (!isTripLive(trip)) throw new Refusal('wrong_state');
  const leg = getCurrentLeg(trip);
  await consumeQuotas(context, [{ ...ROUTE_QUOTA, key: `route-${tripId}-${leg}` }]);

  const lacksNextLeg = leg === 'pickup' && !trip.routes.drop;
  const [route, nextRoute] = await Promise.all([
    findRouteWithin(router.findRoute(fix, trip[leg], fix.heading), ROUTE_TIMEOUT_MS),
    lacksNextLeg ? findRouteWithin(router.findRoute(trip.pickup, trip.drop, null), ROUTE_TIMEOUT_MS) : null,
  ]);
  if (!route) throw new Refusal('route_unavailable');

  return firestore.runTransaction(async transaction => {
    const latest = requireOwnTrip(await transaction.get(db.trips.doc(tripId)), caller);
    if (!isTripLive(latest)) return latest;
    const routes = { ...latest.routes, drop: latest.routes.drop ?? nextRoute, [leg]: route };
    const routePolyline = routes[getCurrentLeg(latest)]?.polyline ?? '';
    return saveTripChange(context, transaction, latest, { ...latest, routes, routePolyline });
  });
}
