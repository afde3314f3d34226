import { measureDistance, movePoint, type Point } from '@tipahiya/domain/geometry';
import type { Driver, Place, RideView, Trip } from '@tipahiya/domain/records';
import { requireRecord } from '@tipahiya/functions/database';
import { reviewDriver } from '@tipahiya/functions/profile/review';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { PLACES } from '../town/town';
import { connectClient, type EmulatorClient } from './emulatorClient';
import { createInProcessServer } from './inProcessServer';

const RIDER_PHONE = '+919000000099';

export interface PanelState {
  /** Whoever signed in last, in the browser or on a real phone. */
  driver: Driver | null;
  isDriverOnline: boolean;
  ride: RideView | null;
  trip: Trip | null;
}

/** Picks nearby landmarks, or plain offsets for a real phone outside the dev town. */
function planJourney(position: Point): { pickup: Place; drop: Place } {
  const listPlacesBeyond = (origin: Point, minMeters: number): Place[] =>
    Object.values(PLACES)
      .filter(place => measureDistance(origin, place) > minMeters)
      .sort((a, b) => measureDistance(origin, a) - measureDistance(origin, b));
  const [pickup] = listPlacesBeyond(position, 200);
  if (measureDistance(position, pickup) < 2500) return { pickup, drop: listPlacesBeyond(pickup, 1900)[0] };
  return {
    pickup: { ...movePoint(position, { east: 50, north: 0 }), address: '50 m east of the phone' },
    drop: { ...movePoint(position, { east: 0, north: 1500 }), address: '1.5 km north of the phone' },
  };
}

/** The panel's rider and operator. The rider calls the real functions, as a rider app would. */
export function createPanelRouter(): Router {
  const server = createInProcessServer();
  const { db } = server;
  const router = Router();
  let rider: EmulatorClient | undefined;
  let requestId: string | undefined;

  async function readState(): Promise<PanelState> {
    const { docs } = await db.drivers.where('sessionId', '>', 1).orderBy('sessionId', 'desc').limit(1).get();
    const driver = docs.at(0)?.data() ?? null;
    const presence = driver && (await db.presence.doc(driver.id).get()).data();
    const ride = requestId ? requireRecord(await db.rideViews.doc(requestId).get()) : null;
    const trip = requestId ? (await db.trips.doc(requestId).get()).data() : null;
    return { driver, isDriverOnline: presence?.online ?? false, ride, trip: trip ?? null };
  }

  router.get('/state', async (_request, response) => {
    response.json(await readState());
  });

  router.post('/approve', async ({ body: { driverId } }, response) => {
    await reviewDriver(server, driverId, 'approve', null);
    response.end();
  });

  router.post('/request-ride', async ({ body: { driverId, paymentMethod } }, response) => {
    rider ??= await connectClient(
      await server.auth.createCustomToken((await server.createUser(RIDER_PHONE)).id),
    );
    const journey = planJourney(requireRecord(await db.presence.doc(driverId).get()));
    const newRequestId = randomUUID();
    await rider.callFunction('requestRide', {
      ...journey,
      requestId: newRequestId,
      riderName: 'Rider',
      paymentMethod,
    });
    requestId = newRequestId;
    response.end();
  });

  router.post('/cancel-ride', async ({ body }, response) => {
    await rider?.callFunction('cancelRide', body);
    response.end();
  });

  router.post('/rate-ride', async ({ body }, response) => {
    await rider?.callFunction('rateRide', body);
    response.end();
  });
  return router;
}
