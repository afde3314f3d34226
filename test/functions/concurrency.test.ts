import { settleTransfer } from '@tipahiya/functions/wallet/transfers';
import { GrpcStatus } from 'firebase-admin/firestore';
import { beforeEach, expect, test, vi } from 'vitest';
import { createParkedFix } from '../../dev/town/simulateDrive';
import { RICKSHAW_STAND } from '../../dev/town/town';
import { readBalance, readRecord } from '../support/backend';
import { acceptRide, completeRide, createTestServer, listOutcomes } from '../support/testServer';

let server;
beforeEach(() => {
  server = createTestServer();
});

const cancelAsRider = ({ rider, tripId }) => server.callAs(rider, 'cancelRide', { requestId: tripId });
const rateRider = ({ driver, tripId }) => server.callAs(driver, 'rateRider', { tripId, stars: 4 });

test('a cancellation during a route refresh leaves the trip cancelled', async () => {
  const ride = await acceptRide(server);
  const fix = createParkedFix(RICKSHAW_STAND, 0);

  const [, cancelOutcome] = await listOutcomes([
    server.callAs(ride.driver, 'refreshTripRoute', { tripId: ride.tripId, fix }),
    cancelAsRider(ride),
  ]);

  expect(cancelOutcome).toBe('ok');
  expect(await ride.readTrip()).toMatchObject({ state: 'cancelled', cancelReason: 'rider_cancelled' });
});

test('simultaneous cancellations by rider and driver release the driver', async () => {
  const ride = await acceptRide(server);

  await Promise.all([cancelAsRider(ride), ride.sendActions({ type: 'cancel', reason: 'vehicle_problem' })]);

  expect(await readRecord(server.db.presence, ride.driver.id)).toMatchObject({ activeTripId: null });
});

test('a rating simultaneous with cash collection keeps both', async () => {
  const ride = await completeRide(server);

  await Promise.all([ride.sendActions({ type: 'collect_cash' }), rateRider(ride)]);

  expect(await ride.readTrip()).toMatchObject({ paymentState: 'cash_collected', hasRatedRider: true });
});

test('an online payment simultaneous with cash collection is refunded', async () => {
  const ride = await completeRide(server, { paymentMethod: 'online' });

  await Promise.all([
    ride.sendActions({ type: 'collect_cash' }),
    settleTransfer(server, { id: `charge-${ride.tripId}`, state: 'succeeded', amountPaise: 4400 }),
  ]);

  expect(await readBalance(server, ride.driver)).toBe(-440);
  expect(await readRecord(server.db.transfers, `refund-${ride.tripId}`)).toMatchObject({ amountPaise: 4400 });
});

test('a transaction that the emulator closed during a read is retried', async () => {
  const closedError = { code: GrpcStatus.INVALID_ARGUMENT, details: 'Transaction is invalid or closed.' };
  const update = vi
    .fn()
    .mockRejectedValueOnce(Object.assign(new Error(closedError.details), closedError))
    .mockResolvedValue('committed');

  expect(await server.firestore.runTransaction(update)).toBe('committed');
});
