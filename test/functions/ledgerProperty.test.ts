import { movePoint } from '@tipahiya/domain/geometry';
import { HOUR_MS } from '@tipahiya/domain/time';
import { voidTrip } from '@tipahiya/functions/trips/review';
import { settleTransfer } from '@tipahiya/functions/wallet/transfers';
import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listDriverRecords, readBalance } from '../support/backend';
import { createTestDriver } from '../support/identities';
import { PICKUP } from '../support/journeys';
import { acceptRide, createTestServer, listDriveActions, listOutcomes } from '../support/testServer';

const stepArbitrary = fc.record({
  kind: fc.constantFrom('trip', 'trip', 'trip', 'withdrawal', 'callback', 'callback', 'lateCash', 'void'),
  meters: fc.integer({ min: 200, max: 5000 }),
  ending: fc.constantFrom('paid', 'paid', 'paid', 'cash', 'online_then_cash', 'online_unpaid'),
  amountPaise: fc.integer({ min: 10_000, max: 12_000 }),
  state: fc.constantFrom('succeeded', 'failed'),
  targetIndex: fc.nat(),
  hoursBefore: fc.integer({ min: 0, max: 12 }),
});

async function driveTrip(server, driver, { meters, ending }) {
  const ride = await acceptRide(server, { driver, paymentMethod: ending === 'cash' ? 'cash' : 'online' });
  const drive = listDriveActions([PICKUP, movePoint(PICKUP, { east: meters, north: 0 })]);
  const { trip } = await ride.sendActions(...ride.startActions, ...drive, {
    type: 'end',
    quotedFarePaise: 0,
  });
  if (ending === 'paid')
    await settleTransfer(server, {
      id: `charge-${trip.id}`,
      state: 'succeeded',
      amountPaise: trip.farePaise,
    });
  else await ride.sendActions({ type: ending === 'online_unpaid' ? 'report_unpaid' : 'collect_cash' });
  return ride;
}

async function runSteps(server, driver, steps) {
  const rides = [];
  for (const step of steps) {
    server.clock.advance(step.hoursBefore * HOUR_MS + 1);
    const pickTarget = items => items[step.targetIndex % items.length];
    if (step.kind === 'trip') rides.push(await driveTrip(server, driver, step));
    if (step.kind === 'lateCash') await pickTarget(rides)?.sendActions({ type: 'collect_cash' });
    if (step.kind === 'void' && rides.length > 0) await voidTrip(server, pickTarget(rides).tripId, 'Test');
    if (step.kind === 'withdrawal') {
      const input = { withdrawalId: randomUUID(), amountPaise: step.amountPaise };
      const [outcome] = await listOutcomes([server.callAs(driver, 'requestWithdrawal', input)]);
      expect(outcome).toBeOneOf(['ok', 'insufficient_balance']);
    }
    if (step.kind === 'callback') {
      const transfer = pickTarget(
        (await listDriverRecords(server.db.transfers, driver)).sort((a, b) => a.createdAt - b.createdAt),
      );
      if (transfer) await settleTransfer(server, { ...transfer, state: step.state });
    }
  }
}

const sumBy = (items, field) => items.reduce((sum, item) => sum + item[field], 0);
const getDay = time => new Date(time + 5.5 * HOUR_MS).toISOString().slice(0, 10);

test(
  'the balance equals the ledger, and each day’s totals equal its trips, to the paisa',
  { timeout: 300_000 },
  async () => {
    const seenEntryTypes = new Set();
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
      async steps => {
        const server = createTestServer();
        const driver = await createTestDriver(server);
        await runSteps(server, driver, steps);

        const { db } = server;
        const [entries, trips, transfers, totals] = await Promise.all(
          [db.walletEntries, db.trips, db.transfers, db.dailyTotals].map(collection =>
            listDriverRecords(collection, driver),
          ),
        );
        entries.forEach(({ type }) => seenEntryTypes.add(type));
        const counted = trips.filter(trip => trip.state === 'completed' && trip.paymentState !== 'unpaid');
        const selectPaidBy = (items, state) => items.filter(trip => trip.paymentState === state);
        const payouts = transfers.filter(({ kind, state }) => kind === 'payout' && state !== 'failed');

        const balancePaise = await readBalance(server, driver);
        expect(balancePaise).toBe(
          sumBy(
            entries.filter(({ state }) => state !== 'failed'),
            'amountPaise',
          ),
        );
        expect(balancePaise).toBe(
          sumBy(selectPaidBy(counted, 'paid'), 'netPaise') -
            sumBy(selectPaidBy(counted, 'cash_collected'), 'commissionPaise') -
            sumBy(payouts, 'amountPaise'),
        );
        expect(sumBy(totals, 'tripCount')).toBe(counted.length);
        for (const dayTotals of totals) {
          const dayTrips = counted.filter(trip => getDay(trip.endedAt) === dayTotals.day);
          expect(dayTotals).toMatchObject({
            tripCount: dayTrips.length,
            farePaise: sumBy(dayTrips, 'farePaise'),
            commissionPaise: sumBy(dayTrips, 'commissionPaise'),
            netPaise: sumBy(dayTrips, 'netPaise'),
            cashPaise: sumBy(selectPaidBy(dayTrips, 'cash_collected'), 'farePaise'),
            onlinePaise: sumBy(selectPaidBy(dayTrips, 'paid'), 'farePaise'),
          });
        }
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 8, endOnFailure: true, unbiased: true });
    expect([...seenEntryTypes].sort()).toEqual([
      'adjustment',
      'commission_debit',
      'trip_credit',
      'withdrawal',
    ]);
  },
);
