import { MINUTE_MS } from '@tipahiya/domain/time';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { signCallback } from '../../dev/server/bank';
import { creditWallet, listDriverRecords, readBalance, readRecord } from '../support/backend';
import { createTestDriver } from '../support/identities';
import {
  acceptRide,
  completeRide,
  createTestServer,
  expectRefusal,
  postToFunction,
  requestRide,
} from '../support/testServer';

describe('an online fare', () => {
  let server;
  let ride;
  beforeEach(async () => {
    server = createTestServer();
    ride = await completeRide(server, { paymentMethod: 'online' });
  });

  const signResult = (overrides = {}, sentAt) =>
    signCallback(
      { id: `charge-${ride.tripId}`, state: 'succeeded', amountPaise: 4400, ...overrides },
      sentAt,
    );
  const postCallback = callback => postToFunction(server.functions.receivePaymentCallback, callback);
  const readRefund = () => readRecord(server.db.transfers, `refund-${ride.tripId}`);

  test('is charged to the rider at the end', () => {
    expect(server.payments.submitTransfer).toHaveBeenCalledExactlyOnceWith({
      id: `charge-${ride.tripId}`,
      kind: 'charge',
      amountPaise: 4400,
      account: ride.rider.id,
      chargeId: null,
    });
  });

  test.each([[['succeeded', 'succeeded']], [['succeeded', 'failed']], [['failed', 'succeeded', 'pending']]])(
    'credits the net once for the callbacks %j',
    async states => {
      for (const state of states) await postCallback(signResult({ state }));
      expect(await ride.readTrip()).toMatchObject({ paymentState: 'paid' });
      expect(await listDriverRecords(server.db.walletEntries, ride.driver)).toMatchObject([
        { type: 'trip_credit', amountPaise: 3960 },
      ]);
    },
  );

  test('is unchanged by a replayed callback', async () => {
    const callback = signResult();
    await Promise.all([postCallback(callback), postCallback(callback)]);
    expect(await postCallback(callback)).toMatchObject({ status: 204 });
    expect(await readBalance(server, ride.driver)).toBe(3960);
  });

  test.each([
    ['unsigned', 401, () => ({ body: signResult().body, headers: { 'content-type': 'application/json' } })],
    ['altered', 401, () => ({ ...signResult({ state: 'failed' }), body: signResult().body })],
    ['ten minutes old', 401, () => signResult({}, new Date(Date.now() - 10 * MINUTE_MS))],
    ['for another amount', 409, () => signResult({ amountPaise: 100 })],
    ['for an unknown transfer', 404, () => signResult({ id: 'charge-unknown' })],
  ])('ignores a callback that is %s', async (_name, status, createCallback) => {
    expect(await postCallback(createCallback())).toMatchObject({ status });
    expect(await ride.readTrip()).toMatchObject({ paymentState: 'pending' });
  });

  test.each(['before', 'after'])('yields to cash collected %s the payment, and is refunded', async order => {
    const steps = [() => ride.sendActions({ type: 'collect_cash' }), () => postCallback(signResult())];
    for (const step of order === 'before' ? steps : steps.reverse()) await step();

    expect(await readBalance(server, ride.driver)).toBe(-440);
    expect(await listDriverRecords(server.db.dailyTotals, ride.driver)).toMatchObject([
      { cashPaise: 4400, onlinePaise: 0 },
    ]);
    expect(await readRefund()).toMatchObject({ amountPaise: 4400, account: ride.rider.id, state: 'pending' });
  });

  test('leaves the totals when reported unpaid', async () => {
    await ride.sendActions({ type: 'report_unpaid' });
    expect(await listDriverRecords(server.db.dailyTotals, ride.driver)).toMatchObject([
      { tripCount: 0, farePaise: 0 },
    ]);
  });

  test('settles an unpaid trip when it succeeds later', async () => {
    await ride.sendActions({ type: 'report_unpaid' });
    await postCallback(signResult());
    expect(await readBalance(server, ride.driver)).toBe(3960);
    expect(await listDriverRecords(server.db.dailyTotals, ride.driver)).toMatchObject([
      { tripCount: 1, onlinePaise: 4400 },
    ]);
  });

  test('is settled by the sweep when its callback is lost', async () => {
    server.payments.submitTransfer.mockImplementation(async order => ({ ...order, state: 'succeeded' }));
    server.clock.advance(MINUTE_MS);
    await server.functions.sweepPendingWork.run();
    expect(await ride.readTrip()).toMatchObject({ paymentState: 'paid' });
  });

  test('has its refund sent by the sweep', async () => {
    await postCallback(signResult());
    await ride.sendActions({ type: 'collect_cash' });
    await server.functions.sweepPendingWork.run();
    expect(server.payments.submitTransfer).toHaveBeenLastCalledWith(
      expect.objectContaining({ kind: 'refund', chargeId: `charge-${ride.tripId}` }),
    );
  });
});

test('a rider is not charged when cash arrives in the batch that ends the trip', async () => {
  const server = createTestServer();
  const ride = await acceptRide(server, { paymentMethod: 'online' });
  await ride.sendActions(...ride.rideActions, { type: 'collect_cash' });
  expect(await listDriverRecords(server.db.transfers, ride.driver)).toEqual([]);
});

describe('with no payment gateway', () => {
  const server = createTestServer({ payments: null });

  test('online rides are refused', () =>
    expectRefusal(requestRide(server, { paymentMethod: 'online' }), 'cash_only'));

  test('cash rides work', async () => {
    const ride = await completeRide(server);
    await ride.sendActions({ type: 'collect_cash' });
    expect(await readBalance(server, ride.driver)).toBe(-440);
  });

  test('a withdrawal waits for the operator', async () => {
    const driver = await createTestDriver(server);
    await creditWallet(server, driver, 10_000);
    await server.callAs(driver, 'requestWithdrawal', { withdrawalId: randomUUID(), amountPaise: 10_000 });
    server.clock.advance(MINUTE_MS);
    await server.functions.sweepPendingWork.run();
    expect(await listDriverRecords(server.db.transfers, driver)).toMatchObject([
      { kind: 'payout', state: 'pending' },
    ]);
  });
});
