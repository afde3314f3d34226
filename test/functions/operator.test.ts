import { MINUTE_MS } from '@tipahiya/domain/time';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { SAMPLE_LICENCE_PATH } from '../../dev/server/inProcessServer';
import { createParkedFix } from '../../dev/town/simulateDrive';
import { runOperatorCommand } from '../../operator/program';
import {
  bookTestTrip,
  createRideInput,
  creditWallet,
  listDriverRecords,
  readBalance,
  readRecord,
} from '../support/backend';
import { createTestDriver } from '../support/identities';
import { offsetFromStand } from '../support/journeys';
import { acceptRide, completeRide, createTestServer, expectRefusal } from '../support/testServer';

const NOTE = ['--note', 'Checked'];
let server;
let driver;
beforeEach(async () => {
  server = createTestServer();
  server.clock.time = Date.now();
  driver = await createTestDriver(server);
});

async function runOperator(...args) {
  const result = { text: '', rows: [] };
  const appendText = line => (result.text += line);
  const output = { log: appendText, error: appendText, table: rows => (result.rows = rows) };
  const exitCode = await runOperatorCommand(
    ['--emulators', '--project', server.auth.app.options.projectId, '--operator', 'office', ...args],
    output,
  );
  return { ...result, exitCode };
}

/** Runs a command that must succeed and leave one audit entry. */
async function runAudited(action, ...args) {
  expect(await runOperator(...args)).toMatchObject({ exitCode: 0 });
  expect(
    (await server.db.auditLog.where('operator', '==', 'office').where('action', '==', action).get()).size,
  ).toBe(1);
}

test('--help lists the commands', async () => {
  expect(await runOperator('--help')).toMatchObject({
    exitCode: 0,
    text: expect.stringMatching(/pending[^]*reconcile/),
  });
});

test('check-settings names what is missing', async () => {
  const result = await runOperator('check-settings', 'functions/settings.example.json');
  expect(result).toMatchObject({ exitCode: 1, text: expect.stringContaining('hashSecret is missing') });
});

describe('drivers', () => {
  test('pending lists them, warning of an unusual registration', async () => {
    const { id } = await createTestDriver(server, { isApproved: false, vehicleReg: 'NN77' });
    expect((await runOperator('pending')).rows).toMatchObject([{ id, warnings: 'unusual registration' }]);
  });

  test('licence saves the photo', async () => {
    const path = join(mkdtempSync(join(tmpdir(), 'licence-')), 'photo.jpg');
    await runOperator('licence', driver.id, path);
    expect(readFileSync(path)).toEqual(readFileSync(SAMPLE_LICENCE_PATH));
  });

  test('approve takes a phone number as typed', async () => {
    const { id, phone } = await createTestDriver(server, { isApproved: false });
    await runAudited('approve', 'approve', `0${phone.slice(3, 8)} ${phone.slice(8)}`);
    expect(await readRecord(server.db.drivers, id)).toMatchObject({ status: 'approved' });
  });

  test.each([
    ['send-back', 'send_back', 'pending_review'],
    ['suspend', 'suspend', 'suspended'],
  ])('%s sets the status and the note', async (command, action, status) => {
    await runAudited(action, command, driver.id, ...NOTE);
    expect(await readRecord(server.db.drivers, driver.id)).toMatchObject({ status, reviewNote: 'Checked' });
  });

  test('an unknown driver is a clear failure', async () => {
    expect(await runOperator('approve', 'nobody')).toMatchObject({
      exitCode: 1,
      text: 'error: No such record exists.',
    });
  });

  test('delete erases at once', async () => {
    await runAudited('delete_driver', 'delete', driver.id);
    expect(await readRecord(server.db.drivers, driver.id)).toBeUndefined();
  });

  test('delete refuses a balance unless it is paid out', async () => {
    await creditWallet(server, driver, 8000);
    expect(await runOperator('delete', driver.id)).toMatchObject({
      exitCode: 1,
      text: expect.stringContaining('--closing-payout'),
    });
    await runAudited('delete_driver', 'delete', driver.id, '--closing-payout');
    expect((await runOperator('transfers')).rows).toMatchObject([{ kind: 'payout', amount: '₹80' }]);
  });
});

describe('trips', () => {
  async function createDispute() {
    const ride = await acceptRide(server, { driver });
    await server.callAs(ride.rider, 'cancelRide', { requestId: ride.tripId });
    await ride.sendActions(...ride.rideActions);
    return ride;
  }

  const listIds = async (...kind) => (await runOperator('trips', ...kind)).rows.map(({ id }) => id);

  test('a dispute is listed, and booked from its track', async () => {
    const { tripId } = await createDispute();
    expect(await listIds('disputed')).toEqual([tripId]);
    await runAudited('book_trip', 'book', tripId, '--paid-by', 'online', ...NOTE);
    expect(await readBalance(server, driver)).toBe(3960);
    expect(await listIds()).toEqual([]);
  });

  test('trip shows what the track measures', async () => {
    const { tripId, rider } = await createDispute();
    expect(JSON.parse((await runOperator('trip', tripId)).text)).toMatchObject({
      riderId: rider.id,
      track: { fare: '₹44' },
    });
  });

  test('trip measures from the arrival when the start has no fix', async () => {
    const ride = await acceptRide(server, { driver });
    await server.callAs(ride.rider, 'cancelRide', { requestId: ride.tripId });
    const [arrive, start] = ride.startActions;
    const fixAt3Km = createParkedFix(offsetFromStand(3400), 10 * MINUTE_MS);
    await ride.sendActions(arrive, { ...start, fix: null }, { type: 'fixes', fixes: [fixAt3Km] });
    expect(JSON.parse((await runOperator('trip', ride.tripId)).text).track).toMatchObject({ fare: '₹40' });
  });

  test('book takes a distance in place of the track’s', async () => {
    const { tripId } = await createDispute();
    await runAudited('book_trip', 'book', tripId, '--paid-by', 'cash', '--km', '2', ...NOTE);
    expect(await listDriverRecords(server.db.dailyTotals, driver)).toMatchObject([
      { tripCount: 1, cashPaise: 3000 },
    ]);
  });

  test('book refuses to move the money of a settled trip again', async () => {
    const { id } = await bookTestTrip(server, driver);
    expect(await runOperator('book', id, '--paid-by', 'online', ...NOTE)).toMatchObject({ exitCode: 1 });
    expect(await readBalance(server, driver)).toBe(-440);
  });

  test('an unpaid trip is listed', async () => {
    const ride = await completeRide(server, { driver });
    await ride.sendActions({ type: 'report_unpaid' });
    expect(await listIds('unpaid')).toEqual([ride.tripId]);
  });

  test('a flagged trip is listed until it is dismissed', async () => {
    const ride = await acceptRide(server, { driver });
    await ride.sendActions(
      ...ride.startActions,
      { type: 'end', quotedFarePaise: 2000 },
      { type: 'collect_cash' },
    );
    expect((await runOperator('trips', 'flagged')).rows).toMatchObject([{ details: 'distance_mismatch' }]);
    await runAudited('dismiss_review', 'dismiss', ride.tripId, ...NOTE);
    expect(await listIds()).toEqual([]);
  });

  test('a driver’s report is listed with its note', async () => {
    const { id } = await bookTestTrip(server, driver);
    await server.callAs(driver, 'reportProblem', { tripId: id, topic: 'fare', note: 'Too\u001b low' });
    expect((await runOperator('trips', 'reported')).rows).toMatchObject([{ id, details: 'fare: Too low' }]);
  });

  test('a stuck trip is listed, and voiding it frees the driver', async () => {
    server.clock.advance(-3_600_000);
    const { tripId } = await acceptRide(server, { driver });
    expect(await listIds('stuck')).toEqual([tripId]);
    await runAudited('void_trip', 'void', tripId, ...NOTE);
    expect(await readRecord(server.db.presence, driver.id)).toMatchObject({ activeTripId: null });
  });

  test('void reverses a settled trip’s money', async () => {
    const { id } = await bookTestTrip(server, driver);
    await runAudited('void_trip', 'void', id, ...NOTE);
    expect(await readBalance(server, driver)).toBe(0);
  });

  test('block-rider refuses their requests until it is undone', async () => {
    const { rider } = await completeRide(server, { driver });
    await runAudited('block_rider', 'block-rider', rider.phone, ...NOTE);
    await expectRefusal(server.callAs(rider, 'requestRide', createRideInput()), 'rider_blocked');
    await runAudited('unblock_rider', 'block-rider', rider.id, '--undo', ...NOTE);
    await expect(server.callAs(rider, 'requestRide', createRideInput())).resolves.toBeUndefined();
  });
});

describe('money', () => {
  test.each([
    ['settle', 'transfer_succeeded', 0],
    ['fail', 'transfer_failed', 10_000],
  ])('%s closes a listed payout', async (command, action, expectedPaise) => {
    await creditWallet(server, driver, 10_000);
    await server.callAs(driver, 'requestWithdrawal', { withdrawalId: randomUUID(), amountPaise: 10_000 });
    const [{ id }] = (await runOperator('transfers')).rows;
    await runAudited(action, command, id, ...NOTE);
    expect(await readBalance(server, driver)).toBe(expectedPaise);
  });

  test('adjust records a reference once', async () => {
    const args = ['adjust', driver.id, 'credit', '₹1,250', '--reference', 'R/17', ...NOTE];
    await runAudited('adjust', ...args);
    expect(await runOperator(...args)).toMatchObject({ exitCode: 1 });
    expect(await readBalance(server, driver)).toBe(125_000);
  });

  test('adjust refuses a malformed amount, saying what it expects', async () => {
    const result = await runOperator('adjust', driver.id, 'debit', '10.999', '--reference', '1', ...NOTE);
    expect(result).toMatchObject({ exitCode: 1, text: expect.stringContaining('at most two decimals') });
  });

  test('reconcile passes when every balance equals its ledger', async () => {
    await bookTestTrip(server, driver);
    expect(await runOperator('reconcile')).toMatchObject({ exitCode: 0, rows: [] });
  });

  test('reconcile fails on a balance that differs', async () => {
    await server.db.wallets.doc(driver.id).update({ balancePaise: 1 });
    expect(await runOperator('reconcile')).toMatchObject({
      exitCode: 1,
      rows: [{ balance: '₹0.01', ledger: '₹0' }],
    });
  });
});
