import {
  createRouteTracker,
  advanceRouteTracker,
  readRouteProgress,
  type RouteProgress,
  type RouteTracker,
} from '@tipahiya/domain/routeTracker';
import { SECOND_MS } from '@tipahiya/domain/time';
import { getCurrentLeg, isTripLive } from '@tipahiya/domain/trip';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasElapsed } from '../../infrastructure/serverClock';
import type { DriverCore } from '../runtime/driverCore';

const ROUTE_REQUEST_INTERVAL_MS = 20 * SECOND_MS;

export interface GuidanceState {
  /** Null while the current leg has no route. */
  progress: RouteProgress | null;
}

export interface Guidance {
  store: StoreApi<GuidanceState>;
  /** Asks for a route when one is missing or the driver has left it. Never rejects. */
  requestRouteIfDue(): Promise<void>;
}

export function createGuidance({ clock, connection, callFunction, position, trips }: DriverCore): Guidance {
  const store = createStore<GuidanceState>(() => ({ progress: null }));
  let tracker: RouteTracker | null = null;
  let trackedPolyline = '';
  let lastRequest = { legKey: '', time: 0 };

  function advanceTracker(): void {
    const { fix } = position.store.getState();
    if (tracker && fix) tracker = advanceRouteTracker(tracker, fix);
    if (tracker || store.getState().progress)
      store.setState({ progress: tracker && readRouteProgress(tracker) });
  }

  function followCurrentRoute(): void {
    const { trip } = trips.store.getState();
    const polyline = trip && isTripLive(trip) ? trip.routePolyline : '';
    if (polyline === trackedPolyline) return;
    trackedPolyline = polyline;
    const route = trip?.routes[getCurrentLeg(trip)];
    tracker = route ? createRouteTracker(route) : null;
    advanceTracker();
  }

  async function requestRouteIfDue(): Promise<void> {
    const { trip, pendingCode } = trips.store.getState();
    const fix = position.getRecentFix();
    // Until the server has confirmed the start, it would route to the pickup.
    if (!trip || !isTripLive(trip) || pendingCode || !fix || !connection.isConnected()) return;
    const { progress } = store.getState();
    const lacksRoute = trip.state !== 'arrived' && (!progress || progress.isOffRoute);
    if (!lacksRoute && trip.routes.drop) return;
    const legKey = `${trip.id}:${getCurrentLeg(trip)}`;
    if (legKey === lastRequest.legKey && !hasElapsed(clock, lastRequest.time, ROUTE_REQUEST_INTERVAL_MS))
      return;
    lastRequest = { legKey, time: clock.now() };
    // On failure the screen keeps the old line, or the direction alone, until the next attempt.
    await callFunction('refreshTripRoute', { tripId: trip.id, fix })
      .then(trips.receiveServerTrip)
      .catch(() => {});
  }

  position.store.subscribe(advanceTracker);
  trips.store.subscribe(() => {
    followCurrentRoute();
    void requestRouteIfDue();
  });
  followCurrentRoute();
  return { store, requestRouteIfDue };
}
