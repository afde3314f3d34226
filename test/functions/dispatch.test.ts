import { movePoint } from '@tipahiya/domain/geometry';
import { findDrivers } from '@tipahiya/functions/dispatch/findDrivers';
import { reviewDriver } from '@tipahiya/functions/profile/review';
import { beforeEach, describe, expect, test } from 'vitest';
import { createRideInput, readRecord } from '../support/backend';
import { PICKUP } from '../support/journeys';
import {
  acceptRide,
  addOnlineDriver,
  createTestServer,
  expectRefusal,
  listOutcomes,
  requestRide,
  setPresence,
} from '../support/testServer';

let server;
beforeEach(() => {
  server = createTestServer();
});

const offsetFromPickup = east => movePoint(PICKUP, { east, north: 0 });
const addDriversAt = (...distances) =>
  Promise.all(distances.map(east => addOnlineDriver(server, offsetFromPickup(east))));
const listIds = drivers => drivers.map(({ id }) => id);
const accept = (driver, { requestId }) => server.callAs(driver, 'acceptRequest', { requestId });

async function dispatchRide() {
  const { readRequest } = await requestRide(server);
  return (await readRequest()).offeredTo;
}

function addCrowd(count, east, overrides = {}) {
  const addPresence = () =>
    setPresence(server, { id: server.db.presence.doc().id }, offsetFromPickup(east), {
      activeTripId: null,
      ...overrides,
    });
  return Promise.all(Array.from({ length: count }, addPresence));
}

function endRound({ requestId }) {
  server.clock.advance(20_000);
  return server.functions.handleOfferDeadline.run({ data: { requestId } });
}

describe('an offer', () => {
  test('goes to the nearest three drivers', async () => {
    const drivers = await addDriversAt(100, -700, 1500, 2500);
    expect(await dispatchRide()).toEqual(listIds(drivers.slice(0, 3)));
  });

  test('reaches 3 km and no further', async () => {
    const [near] = await addDriversAt(2990, 3010);
    expect(await dispatchRide()).toEqual([near.id]);
  });

  test('skips presence over 60 s old and marks it offline', async () => {
    const [driver] = await addDriversAt(100);
    server.clock.advance(60_001);
    expect(await dispatchRide()).toEqual([]);
    expect(await readRecord(server.db.presence, driver.id)).toMatchObject({ online: false });
  });

  test('skips a driver who is on a trip', async () => {
    await acceptRide(server);
    expect(await dispatchRide()).toEqual([]);
  });

  test('skips a driver who was suspended during their last trip', async () => {
    const ride = await acceptRide(server);
    await reviewDriver(server, ride.driver.id, 'suspend', 'Reason');
    await ride.sendActions({ type: 'cancel', reason: 'other' });
    expect(await dispatchRide()).toEqual([]);
  });

  test('never goes to its own rider', async () => {
    const [driver] = await addDriversAt(100);
    const input = createRideInput();
    await server.callAs(driver, 'requestRide', input);
    expect(await readRecord(server.db.rideRequests, input.requestId)).toMatchObject({ offeredTo: [] });
  });

  test('prefers drivers who hold no other offer', async () => {
    const drivers = await addDriversAt(10, 20, 30, 900);
    await dispatchRide();
    expect(await dispatchRide()).toEqual(listIds([drivers[3], drivers[0], drivers[1]]));
  });
});

describe('at a crowded stand', () => {
  test('a nearer lone driver is still found', async () => {
    await addCrowd(80, 2000);
    const [lone] = await addDriversAt(1800);
    expect(await dispatchRide()).toContain(lone.id);
  });

  test('one live driver is found among stale ones', async () => {
    await addCrowd(80, 50, { updatedAt: 0 });
    const [live] = await addDriversAt(50);
    expect(await dispatchRide()).toEqual([live.id]);
  });

  test('offers are spread over the drivers', async () => {
    await addCrowd(80, 50);
    const offers = await Promise.all(Array.from({ length: 20 }, () => findDrivers(server, PICKUP, [])));
    expect(new Set(offers.flat()).size).toBeGreaterThan(20);
  });
});

describe('rounds', () => {
  test('end by a deadline 20 s after the offer', async () => {
    const { requestId } = await requestRide(server);
    expect(server.deadlines.scheduleDeadline).toHaveBeenCalledWith({
      requestId,
      dueAt: expect.closeTo(server.clock.now() + 20_000, -3),
    });
  });

  test('ignore a deadline that fires early', async () => {
    const { requestId, readRequest } = await requestRide(server);
    await server.functions.handleOfferDeadline.run({ data: { requestId } });
    expect(await readRequest()).toMatchObject({ round: 1 });
  });

  test('never ask a driver twice', async () => {
    const drivers = await addDriversAt(10, 20, 30, 900);
    const request = await requestRide(server);
    await endRound(request);
    expect(await request.readRequest()).toMatchObject({ offeredTo: [drivers[3].id] });
  });

  test('move on early when everyone declines', async () => {
    const drivers = await addDriversAt(10, 20, 30, 900);
    const { requestId, readRequest } = await requestRide(server);
    for (const driver of drivers.slice(0, 3)) await server.callAs(driver, 'declineRequest', { requestId });
    expect(await readRequest()).toMatchObject({ round: 2, offeredTo: [drivers[3].id] });
  });

  test('expire the request after the third', async () => {
    const request = await requestRide(server);
    await endRound(request);
    await endRound(request);
    expect(await request.readRequest()).toMatchObject({ state: 'open' });
    await endRound(request);
    expect(await readRecord(server.db.rideViews, request.requestId)).toMatchObject({ state: 'expired' });
  });

  test('are ended by the sweep when their deadline is lost', async () => {
    const { readRequest } = await requestRide(server);
    server.clock.advance(20_000);
    await server.functions.sweepPendingWork.run();
    expect(await readRequest()).toMatchObject({ round: 2 });
  });
});

describe('accepting', () => {
  test('by twenty drivers at once makes exactly one trip', async () => {
    const drivers = await addDriversAt(...Array(20).fill(100));
    const request = await requestRide(server);
    await server.db.rideRequests.doc(request.requestId).update({ offeredTo: listIds(drivers) });

    const outcomes = await listOutcomes(drivers.map(driver => accept(driver, request)));

    expect(outcomes.sort()).toEqual(['ok', ...Array(19).fill('request_unavailable')]);
    expect((await server.db.presence.where('activeTripId', '==', request.requestId).get()).size).toBe(1);
  });

  test('two requests at once makes one trip and leaves the other request open', async () => {
    const [driver] = await addDriversAt(100);
    const requests = [await requestRide(server), await requestRide(server)];

    const outcomes = await listOutcomes(requests.map(request => accept(driver, request)));

    expect([...outcomes].sort()).toEqual(['ok', 'trip_in_progress']);
    expect(await requests[outcomes.indexOf('trip_in_progress')].readRequest()).toMatchObject({
      state: 'open',
    });
  });

  test('again gives the winner the same trip', async () => {
    const [driver] = await addDriversAt(100);
    const request = await requestRide(server);
    expect(await accept(driver, request)).toEqual(await accept(driver, request));
  });

  test.each([
    ['after the deadline', 'request_unavailable', () => server.clock.advance(20_000)],
    [
      'after the rider cancelled',
      'request_unavailable',
      (_driver, { rider, requestId }) => server.callAs(rider, 'cancelRide', { requestId }),
    ],
    [
      'after declining',
      'request_unavailable',
      (driver, { requestId }) => server.callAs(driver, 'declineRequest', { requestId }),
    ],
    ['after a suspension', 'suspended', driver => reviewDriver(server, driver.id, 'suspend', 'Reason')],
    [
      'after going offline',
      'driver_offline',
      driver => setPresence(server, driver, PICKUP, { online: false }),
    ],
    [
      'from over 3 km away',
      'too_far_from_pickup',
      driver => setPresence(server, driver, offsetFromPickup(3100)),
    ],
  ])('is refused %s', async (_name, reason, changeState) => {
    const [driver] = await addDriversAt(100);
    const request = await requestRide(server);
    await changeState(driver, request);
    await expectRefusal(accept(driver, request), reason);
  });

  test('gives the driver neither the rider’s number nor the start code', async () => {
    const ride = await acceptRide(server);
    const trip = await ride.readTrip();
    expect(JSON.stringify([trip, await readRecord(server.db.rideRequests, trip.id)])).not.toContain(
      ride.rider.phone.slice(3),
    );
    expect(trip.startCode).toMatch(/^[0-9a-f]{64}$/);
  });
});
