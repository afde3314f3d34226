import { beforeEach, expect, test } from 'vitest';
import { DEV_SECRETS } from '../../dev/secrets';
import { createTestDriver, generatePhone } from '../support/identities';
import { acceptRide, createTestServer, postToFunction } from '../support/testServer';

const NO_ANSWER = { status: 404, body: '' };
let server;
let ride;
beforeEach(async () => {
  server = createTestServer();
  ride = await acceptRide(server);
});

function resolveCall(caller, token = DEV_SECRETS.exchangeToken) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return postToFunction(server.functions.resolveMaskedCall, { headers, body: JSON.stringify({ caller }) });
}

test('the driver is connected to the rider', async () => {
  expect(JSON.parse((await resolveCall(ride.driver.phone)).body)).toEqual({ connectTo: ride.rider.phone });
});

test('the rider is connected to the driver, given a caller id in national form', async () => {
  expect(JSON.parse((await resolveCall(`0${ride.rider.phone.slice(3)}`)).body)).toEqual({
    connectTo: ride.driver.phone,
  });
});

test('a wrong token gets no answer', async () => {
  expect(await resolveCall(ride.driver.phone, 'wrong')).toEqual({ status: 401, body: '' });
});

test('an unknown number gets no answer', async () => {
  expect(await resolveCall(generatePhone())).toEqual(NO_ANSWER);
});

test('a driver with no trip gets no answer', async () => {
  expect(await resolveCall((await createTestDriver(server)).phone)).toEqual(NO_ANSWER);
});

test('neither party gets an answer once the trip has ended', async () => {
  await ride.sendActions(...ride.rideActions);
  expect([await resolveCall(ride.driver.phone), await resolveCall(ride.rider.phone)]).toEqual([
    NO_ANSWER,
    NO_ANSWER,
  ]);
});
