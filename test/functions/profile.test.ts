import { reviewDriver } from '@tipahiya/functions/profile/review';
import { readFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { SAMPLE_LICENCE_PATH } from '../../dev/server/inProcessServer';
import { readRecord } from '../support/backend';
import { generatePhone } from '../support/identities';
import {
  acceptRide,
  addOnlineDriver,
  createTestServer,
  expectRefusal,
  readLatestCode,
} from '../support/testServer';

const PROFILE = {
  name: 'Test Driver',
  vehicleReg: 'DL1ER9999',
  payoutWallet: '+919876543210',
  licencePhoto: readFileSync(SAMPLE_LICENCE_PATH, 'base64'),
};
let server;
let driver;
beforeEach(async () => {
  server = createTestServer();
  driver = await addOnlineDriver(server);
});

test('a new profile awaits review, whatever status it claims', async () => {
  const user = { ...(await server.createUser(generatePhone())), sessionId: 1 };
  await server.callAs(user, 'createProfile', { ...PROFILE, status: 'approved', rating: 5 });
  expect(await readRecord(server.db.drivers, user.id)).toMatchObject({ status: 'pending_review', rating: 0 });
});

test('a licence photo must be a JPEG', () =>
  expectRefusal(
    server.callAs(driver, 'resubmitProfile', { ...PROFILE, licencePhoto: btoa('<html>') }),
    'invalid_input',
    { field: 'licencePhoto' },
  ));

test('creating the profile again cannot change the payout wallet', () =>
  expectRefusal(server.callAs(driver, 'createProfile', PROFILE), 'wrong_state'));

test('a new vehicle goes back to review and takes the driver offline', async () => {
  await server.callAs(driver, 'resubmitProfile', PROFILE);
  expect(await readRecord(server.db.drivers, driver.id)).toMatchObject({
    status: 'pending_review',
    payoutWallet: driver.phone,
  });
  expect(await readRecord(server.db.presence, driver.id)).toMatchObject({ online: false });
});

test('resubmitting does not lift a suspension', async () => {
  await reviewDriver(server, driver.id, 'suspend', 'Reason');
  await expectRefusal(server.callAs(driver, 'resubmitProfile', PROFILE), 'suspended');
});

test('the vehicle cannot change during a trip', async () => {
  await acceptRide(server, { driver });
  await expectRefusal(server.callAs(driver, 'resubmitProfile', PROFILE), 'trip_in_progress');
});

test('a sign-in code does not change the payout wallet', async () => {
  await server.callAs(null, 'sendSignInCode', { phone: driver.phone, language: 'en' });
  const change = { payoutWallet: PROFILE.payoutWallet, code: readLatestCode(server) };
  await expectRefusal(server.callAs(driver, 'changePayoutWallet', change), 'code_expired');
});
