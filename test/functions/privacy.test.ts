import { encodePolyline } from '@tipahiya/domain/geometry';
import { DAY_MS } from '@tipahiya/domain/time';
import { listPendingDrivers, reviewDriver } from '@tipahiya/functions/profile/review';
import { recordAdjustment } from '@tipahiya/functions/wallet/ledger';
import { settleTransfer } from '@tipahiya/functions/wallet/transfers';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { RICKSHAW_STAND } from '../../dev/town/town';
import { bookTestTrip, creditWallet, listDriverRecords, readRecord } from '../support/backend';
import { createTestDriver } from '../support/identities';
import { DROP, PICKUP } from '../support/journeys';
import {
  acceptRide,
  completeRide,
  createTestServer,
  expectRefusal,
  listDriveActions,
  readLatestCode,
} from '../support/testServer';

let server;
let driver;
beforeEach(async () => {
  server = createTestServer();
  driver = await createTestDriver(server);
});

const requestDeletion = (closingPayoutId = null) =>
  server.callAs(driver, 'requestDeletion', { closingPayoutId });
const runPrivacyJobs = () => server.functions.runPrivacyJobs.run();

async function dumpProject() {
  const collections = await Promise.all(
    (await server.firestore.listCollections()).map(collection => collection.get()),
  );
  const documents = collections.flatMap(({ docs }) =>
    docs.map(snapshot => [snapshot.ref.path, snapshot.data()]),
  );
  return JSON.stringify([documents, (await server.auth.listUsers()).users]);
}

describe('rider details', () => {
  test.each(['completed', 'cancelled'])(
    'leave a %s trip after 24 hours, and the addresses stay',
    async ending => {
      const ride = await acceptRide(server, { driver });
      await ride.sendActions(
        ...(ending === 'completed' ? ride.rideActions : [{ type: 'cancel', reason: 'other' }]),
      );

      server.clock.advance(DAY_MS - 1);
      await runPrivacyJobs();
      expect(await ride.readTrip()).toMatchObject({ riderFirstInitial: 'R' });

      server.clock.advance(1);
      await runPrivacyJobs();
      expect(await ride.readTrip()).toMatchObject({
        riderFirstInitial: null,
        riderRating: null,
        riderMaskedPhone: null,
        drop: DROP,
      });
    },
  );
});

describe('deletion', () => {
  test('is blocked by a balance of one paisa', async () => {
    await creditWallet(server, driver, 1);
    await expectRefusal(requestDeletion(), 'balance_remaining');
  });

  test('is blocked by a current trip', async () => {
    await completeRide(server, { driver });
    await expectRefusal(requestDeletion(), 'trip_in_progress');
  });

  test('is blocked by a pending payout', async () => {
    await creditWallet(server, driver, 10_000);
    await server.callAs(driver, 'requestWithdrawal', { withdrawalId: randomUUID(), amountPaise: 10_000 });
    await expectRefusal(requestDeletion(), 'transfer_pending');
  });

  test('sets deletionRequestedAt and disables the sign-in', async () => {
    await requestDeletion();
    expect(await readRecord(server.db.drivers, driver.id)).toMatchObject({
      deletionRequestedAt: server.clock.now(),
    });
    expect(await server.auth.getUser(driver.id)).toMatchObject({ disabled: true });
  });

  test('makes a token that is still valid useless', async () => {
    await requestDeletion();
    await expectRefusal(server.callAs(driver, 'sendPayoutCode', { language: 'en' }), 'account_closed');
  });

  test('with dues and a suspension is shown when the plate returns', async () => {
    await bookTestTrip(server, driver);
    await reviewDriver(server, driver.id, 'suspend', 'Reason');
    await requestDeletion();
    await runPrivacyJobs();

    await createTestDriver(server, { isApproved: false });

    expect(await listPendingDrivers(server)).toMatchObject([
      { earlierAccounts: [{ duesPaise: 440, wasSuspended: true }] },
    ]);
  });
});

describe('after the erasure of a driver who held ₹80', () => {
  const WALLET = '9876543210';
  let ride;
  let personalData;
  let dumpBefore;

  beforeEach(async () => {
    await server.callAs(driver, 'sendPayoutCode', { language: 'en' });
    await server.callAs(driver, 'changePayoutWallet', { payoutWallet: WALLET, code: readLatestCode(server) });
    ride = await completeRide(server, { driver });
    await ride.sendActions({ type: 'collect_cash' });
    await server.callAs(driver, 'reportProblem', {
      tripId: ride.tripId,
      topic: 'other',
      note: `Call me on ${WALLET}`,
    });
    await recordAdjustment(server, {
      driverId: driver.id,
      amountPaise: 8440,
      reference: '1',
      note: 'Paid by Test Driver',
    });
    await requestDeletion(randomUUID());

    const coordinates = [RICKSHAW_STAND, PICKUP, DROP]
      .flatMap(({ lat, lng }) => [lat, lng])
      .map(value => String(value).slice(0, 6));
    const jpegSignature = '[255,216,255';
    const pathStart = JSON.stringify(encodePolyline([PICKUP])).slice(1, -1);
    personalData = [
      driver.phone.slice(3),
      'Test Driver',
      'DL1ER1234',
      WALLET,
      jpegSignature,
      pathStart,
      ...coordinates,
    ];
    dumpBefore = await dumpProject();

    await settleTransfer(server, {
      id: server.payments.submitTransfer.mock.lastCall[0].id,
      amountPaise: 8000,
      state: 'succeeded',
    });
    await runPrivacyJobs();
  });

  test('a scan of Firestore and Auth finds none of their personal data', async () => {
    expect(personalData.filter(item => !dumpBefore.includes(item))).toEqual([]);
    const dumpAfter = await dumpProject();
    expect(personalData.filter(item => dumpAfter.includes(item))).toEqual([]);
  });

  test('the money records remain', async () => {
    const entries = await listDriverRecords(server.db.walletEntries, driver);
    expect(entries.map(({ amountPaise }) => amountPaise).sort((a, b) => a - b)).toEqual([-8000, -440, 8440]);
  });

  test('no hash of their identity remains', async () => {
    expect((await server.db.driverIdentities.get()).size).toBe(0);
  });

  test('a late batch cannot put positions back', () =>
    expectRefusal(ride.sendActions(...listDriveActions()), 'account_closed'));
});
