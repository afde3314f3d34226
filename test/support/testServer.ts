import { listContainingCells } from '@tipahiya/domain/cells';
import { MAX_FIXES_PER_COMMAND } from '@tipahiya/domain/commands';
import { createPaymentGateway } from '@tipahiya/functions/gateways/paymentGateway';
import express, { json } from 'express';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, vi } from 'vitest';
import { CONTROL_URL } from '../../dev/addresses';
import { BANK_CREDENTIALS } from '../../dev/secrets';
import { createAdminClients } from '../../dev/server/adminClients';
import { createInProcessServer } from '../../dev/server/inProcessServer';
import { createParkedFix, simulateDrive } from '../../dev/town/simulateDrive';
import { RICKSHAW_STAND } from '../../dev/town/town';
import { createRideInput, readRecord } from './backend';
import { createTestDriver, generatePhone } from './identities';
import { PICKUP, ROAD_TO_DROP } from './journeys';

/** The real functions in an empty project of their own, with a clock that moves only when told. */
export function createTestServer(overrides = {}) {
  const clock = {
    time: Date.parse('2027-03-10T12:00+05:30'),
    now: () => clock.time,
    advance: durationMs => (clock.time += durationMs),
  };
  return createInProcessServer({
    ...createAdminClients(`demo-${randomUUID().slice(0, 13)}`),
    clock,
    sms: { sendMessage: vi.fn(async () => {}) },
    deadlines: { scheduleDeadline: vi.fn(async () => {}) },
    payments: {
      verifyCallback: createPaymentGateway({ url: CONTROL_URL, ...BANK_CREDENTIALS }).verifyCallback,
      submitTransfer: vi.fn(async order => ({ ...order, state: 'pending' })),
    },
    ...overrides,
  });
}

export function expectRefusal(promise, reason, details = {}) {
  return expect(promise).rejects.toMatchObject({ details: { reason, ...details } });
}

/** Resolves to 'ok' or the refusal's reason for each promise. */
export function listOutcomes(promises) {
  return Promise.all(
    promises.map(promise => promise.then(() => 'ok').catch(error => error.details?.reason ?? error.message)),
  );
}

export function readLatestCode(server) {
  return server.sms.sendMessage.mock.lastCall[0].text.match(/\d{6}/)[0];
}

/** Posts to an HTTP function, with the body parsed as Cloud Functions parses it. */
export async function postToFunction(handler, request) {
  const keepRawBody = (incoming, _response, buffer) => (incoming.rawBody = buffer);
  const listener = express()
    .use(json({ verify: keepRawBody }), handler)
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const response = await fetch(`http://127.0.0.1:${listener.address().port}`, { method: 'POST', ...request });
  const body = await response.text();
  listener.close();
  return { status: response.status, body };
}

export function setPresence(server, driver, { lat, lng } = RICKSHAW_STAND, overrides = {}) {
  const presence = {
    driverId: driver.id,
    online: true,
    lat,
    lng,
    cells: listContainingCells({ lat, lng }),
    updatedAt: server.clock.now(),
  };
  return server.db.presence.doc(driver.id).set({ ...presence, ...overrides }, { merge: true });
}

export async function addOnlineDriver(server, position = RICKSHAW_STAND) {
  const driver = await createTestDriver(server);
  await setPresence(server, driver, position);
  return driver;
}

export async function requestRide(server, overrides = {}) {
  const rider = await server.createUser(generatePhone());
  const input = createRideInput(overrides);
  await server.callAs(rider, 'requestRide', input);
  return {
    rider,
    requestId: input.requestId,
    readRequest: () => readRecord(server.db.rideRequests, input.requestId),
  };
}

export function listDriveActions(path = ROAD_TO_DROP) {
  const fixes = simulateDrive(path, 0);
  const actions = [];
  while (fixes.length > 0) actions.push({ type: 'fixes', fixes: fixes.splice(0, MAX_FIXES_PER_COMMAND) });
  return actions;
}

/** Requests a ₹44 ride and accepts it, returning what is needed to send its commands. */
export async function acceptRide(server, { driver: givenDriver, ...overrides } = {}) {
  const driver = givenDriver ?? (await createTestDriver(server));
  await setPresence(server, driver);
  const { rider, requestId: tripId } = await requestRide(server, overrides);
  await server.callAs(driver, 'acceptRequest', { requestId: tripId });
  const { startCode } = await readRecord(server.db.rideViews, tripId);
  let sequence = 0;

  const createCommands = actions =>
    actions.map(({ fix = createParkedFix(PICKUP, 0), time = server.clock.now(), ...action }) => {
      sequence += 1;
      return { sessionId: driver.sessionId, sequence, time, fix, action };
    });
  const submitCommands = commands => server.callAs(driver, 'submitTripCommands', { tripId, commands });
  const startActions = [{ type: 'arrive' }, { type: 'start', code: startCode }];

  return {
    driver,
    rider,
    tripId,
    startCode,
    startActions,
    rideActions: [...startActions, ...listDriveActions(), { type: 'end', quotedFarePaise: 4400 }],
    createCommands,
    submitCommands,
    sendActions: (...actions) => submitCommands(createCommands(actions)),
    readTrip: () => readRecord(server.db.trips, tripId),
    readRideView: () => readRecord(server.db.rideViews, tripId),
  };
}

export async function completeRide(server, overrides = {}) {
  const ride = await acceptRide(server, overrides);
  await ride.sendActions(...ride.rideActions);
  return ride;
}
