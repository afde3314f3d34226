import { decodePolyline, measureDistance } from '@tipahiya/domain/geometry';
import { DAY_MS, MINUTE_MS } from '@tipahiya/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { createParkedFix } from '../../dev/town/simulateDrive';
import { RICKSHAW_STAND } from '../../dev/town/town';
import { listDriverRecords, readRecord } from '../support/backend';
import { createTestDriver } from '../support/identities';
import { DROP, listCollidingCodes, offsetFromStand } from '../support/journeys';
import { acceptRide, createTestServer, expectRefusal } from '../support/testServer';

let server;
let ride;
beforeEach(async () => {
  server = createTestServer();
  ride = await acceptRide(server);
});

test('arriving is refused beyond 100 m', async () => {
  const result = await ride.sendActions({ type: 'arrive', fix: createParkedFix(offsetFromStand(290), 0) });
  expect(result).toMatchObject({ refusal: 'not_at_pickup', trip: { state: 'to_pickup' } });
});

test('a no-show is refused before the wait, whatever time the phone claims', async () => {
  const noShow = { type: 'cancel', reason: 'rider_no_show', time: server.clock.now() + 10 * MINUTE_MS };
  expect(await ride.sendActions({ type: 'arrive' }, noShow)).toMatchObject({
    refusal: 'wait_not_over',
    trip: { state: 'arrived' },
  });
});

test('five wrong start codes pause even the right one', async () => {
  await ride.sendActions({ type: 'arrive' });
  for (const code of listCollidingCodes(ride.startCode).slice(0, 5))
    await ride.sendActions({ type: 'start', code });
  const start = { type: 'start', code: ride.startCode };

  expect(await ride.sendActions(start)).toMatchObject({ refusal: 'start_code_paused' });
  server.clock.advance(MINUTE_MS);
  expect(await ride.sendActions(start)).toMatchObject({ trip: { state: 'in_trip' } });
});

test('a batch sent three times at once is booked once', async () => {
  const commands = ride.createCommands([...ride.rideActions, { type: 'collect_cash' }]);
  await Promise.all([1, 2, 3].map(() => ride.submitCommands(commands)));
  expect(await listDriverRecords(server.db.walletEntries, ride.driver)).toMatchObject([
    { type: 'commission_debit', amountPaise: -440 },
  ]);
  expect(await listDriverRecords(server.db.dailyTotals, ride.driver)).toMatchObject([
    { tripCount: 1, cashPaise: 4400 },
  ]);
});

test('the server books its own fare and flags a different quote', async () => {
  const { trip } = await ride.sendActions(...ride.rideActions.slice(0, -1), {
    type: 'end',
    quotedFarePaise: 99_900,
  });
  expect(trip).toMatchObject({ farePaise: 4400, flags: ['quote_mismatch'], needsReview: true });
});

test('a trip that syncs a day late counts on the day on which it ended', async () => {
  const commands = ride.createCommands(ride.rideActions);
  server.clock.advance(DAY_MS);
  await ride.submitCommands(commands);
  expect(await listDriverRecords(server.db.dailyTotals, ride.driver)).toMatchObject([{ day: '2027-03-10' }]);
});

test('the driver stays busy until the payment is settled', async () => {
  await ride.sendActions(...ride.rideActions);
  expect(await readRecord(server.db.presence, ride.driver.id)).toMatchObject({ activeTripId: ride.tripId });
  await ride.sendActions({ type: 'collect_cash' });
  expect(await readRecord(server.db.presence, ride.driver.id)).toMatchObject({ activeTripId: null });
});

test('another driver cannot command the trip', async () => {
  const input = { tripId: ride.tripId, commands: ride.createCommands([{ type: 'arrive' }]) };
  await expectRefusal(
    server.callAs(await createTestDriver(server), 'submitTripCommands', input),
    'not_found',
  );
});

describe('routePolyline', () => {
  const refreshRoute = () =>
    server.callAs(ride.driver, 'refreshTripRoute', {
      tripId: ride.tripId,
      fix: createParkedFix(RICKSHAW_STAND, 0),
    });

  test('holds the pickup leg, with the drop leg kept beside it', async () => {
    const trip = await refreshRoute();
    expect(trip.routes).toMatchObject({
      pickup: { polyline: trip.routePolyline, distanceMeters: 400 },
      drop: { distanceMeters: 3400 },
    });
  });

  test('holds the drop leg after the start', async () => {
    const { trip } = await ride.sendActions(...ride.startActions);
    expect(trip.routePolyline).toBe(trip.routes.drop.polyline);
  });

  test('holds the driven path after the end', async () => {
    const { trip } = await ride.sendActions(...ride.rideActions);
    const path = decodePolyline(trip.routePolyline);
    expect(path.length).toBeGreaterThan(50);
    expect(measureDistance(path.at(-1), DROP)).toBeLessThan(15);
  });

  test('is refreshed at a limited rate', async () => {
    await refreshRoute();
    await expectRefusal(refreshRoute(), 'resend_too_soon');
  });
});
