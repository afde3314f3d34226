import { movePoint } from '@tipahiya/domain/geometry';
import { beforeEach, describe, expect, test } from 'vitest';
import { createRideInput, readRecord } from '../support/backend';
import { generatePhone } from '../support/identities';
import { DROP, PICKUP } from '../support/journeys';
import {
  acceptRide,
  completeRide,
  createTestServer,
  expectRefusal,
  listDriveActions,
  listOutcomes,
  requestRide,
} from '../support/testServer';

let server;
beforeEach(() => {
  server = createTestServer();
});

describe('verification', () => {
  test('needs a phone sign-in', () =>
    expectRefusal(server.callAs({ id: 'no-phone' }, 'requestRide', createRideInput()), 'not_signed_in'));

  test('refuses a pickup outside India', () =>
    expectRefusal(requestRide(server, { pickup: { ...PICKUP, lat: 0, lng: 0 } }), 'invalid_input'));

  test.each([50, 31_000])('refuses a ride of %i m', north =>
    expectRefusal(
      requestRide(server, { drop: { ...DROP, ...movePoint(PICKUP, { east: 0, north }) } }),
      'invalid_ride_length',
    ),
  );

  test('refuses a rider who has a live ride', async () => {
    const { rider } = await acceptRide(server);
    await expectRefusal(server.callAs(rider, 'requestRide', createRideInput()), 'ride_in_progress');
  });

  test('lets one of a rider’s simultaneous requests through', async () => {
    const rider = await server.createUser(generatePhone());
    const outcomes = await listOutcomes(
      [1, 2, 3].map(() => server.callAs(rider, 'requestRide', createRideInput())),
    );
    expect(outcomes.sort()).toEqual(['ok', 'ride_in_progress', 'ride_in_progress']);
  });

  test.each([
    ['completed', () => completeRide(server)],
    [
      'cancelled',
      async () => {
        const request = await requestRide(server);
        await server.callAs(request.rider, 'cancelRide', request);
        return request;
      },
    ],
    [
      'expired',
      async () => {
        const request = await requestRide(server);
        for (let round = 0; round < 3; round++) {
          server.clock.advance(20_000);
          await server.functions.sweepPendingWork.run();
        }
        return request;
      },
    ],
  ])('accepts a rider whose last ride was %s', async (_name, finishRide) => {
    const { rider } = await finishRide();
    await expect(server.callAs(rider, 'requestRide', createRideInput())).resolves.toBeUndefined();
  });

  test('treats a repeated request id as the same request', async () => {
    const { rider, requestId } = await requestRide(server);
    await server.callAs(rider, 'requestRide', createRideInput({ requestId }));
    expect((await server.db.rideRequests.get()).size).toBe(1);
  });
});

describe('the estimate', () => {
  test('uses road distance', async () => {
    const { readRequest } = await requestRide(server);
    expect(await readRequest()).toMatchObject({ estDistanceKm: expect.closeTo(3.4), estFarePaise: 4400 });
  });

  test.each([
    ['dead', () => Promise.reject('router down')],
    ['slow', () => new Promise(() => {})],
  ])('falls back to the straight line when the router is %s', async (_name, findRoute) => {
    const { readRequest } = await requestRide(createTestServer({ router: { findRoute } }));
    expect(await readRequest()).toMatchObject({ route: null, estFarePaise: 4100 });
  });
});

describe('the rider’s view', () => {
  test('shows the driver and follows their position', async () => {
    const ride = await acceptRide(server);
    await ride.sendActions(...ride.startActions, ...listDriveActions());
    expect(await ride.readRideView()).toMatchObject({
      state: 'in_trip',
      driverName: 'Test Driver',
      vehicleReg: 'DL1ER1234',
      driverPosition: { lat: DROP.lat, lng: DROP.lng },
    });
  });

  test('shows the fare, and no position, once the trip has ended', async () => {
    const ride = await completeRide(server);
    expect(await ride.readRideView()).toMatchObject({
      state: 'completed',
      farePaise: 4400,
      driverPosition: null,
    });
  });
});

describe('cancelling', () => {
  test('before the start frees the driver', async () => {
    const { rider, driver, tripId } = await acceptRide(server);
    await server.callAs(rider, 'cancelRide', { requestId: tripId });
    expect(await readRecord(server.db.presence, driver.id)).toMatchObject({ activeTripId: null });
  });

  test('is refused after the start', async () => {
    const ride = await acceptRide(server);
    await ride.sendActions(...ride.startActions);
    await expectRefusal(server.callAs(ride.rider, 'cancelRide', { requestId: ride.tripId }), 'wrong_state');
  });

  test('is refused for someone else’s ride', async () => {
    const { driver, tripId } = await acceptRide(server);
    await expectRefusal(server.callAs(driver, 'cancelRide', { requestId: tripId }), 'not_found');
  });
});

describe('ratings', () => {
  test('average into the driver’s rating, once for each ride', async () => {
    const first = await completeRide(server);
    await first.sendActions({ type: 'collect_cash' });
    const second = await completeRide(server, { driver: first.driver });

    await server.callAs(first.rider, 'rateRide', { requestId: first.tripId, stars: 5 });
    await server.callAs(first.rider, 'rateRide', { requestId: first.tripId, stars: 1 });
    await server.callAs(second.rider, 'rateRide', { requestId: second.tripId, stars: 4 });

    expect(await readRecord(server.db.drivers, first.driver.id)).toMatchObject({
      rating: 4.5,
      ratingCount: 2,
    });
  });

  test('of a rider show on their next request', async () => {
    const { driver, rider, tripId } = await completeRide(server);
    await server.callAs(driver, 'rateRider', { tripId, stars: 4 });
    const next = createRideInput();
    await server.callAs(rider, 'requestRide', next);
    expect(await readRecord(server.db.rideRequests, next.requestId)).toMatchObject({ riderRating: 4 });
  });
});
