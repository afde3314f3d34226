import { recordAdjustment } from '@tipahiya/functions/wallet/ledger';
import { randomUUID } from 'node:crypto';
import { CONTROL_URL } from '../../dev/addresses';
import { postJson } from '../../dev/postJson';
import { bookPastTrip } from '../../dev/seed/pastTrips';
import { connectClient } from '../../dev/server/emulatorClient';
import { generatePhone } from './identities';
import { DROP, PICKUP } from './journeys';

export async function readRecord(collection, id) {
  return (await collection.doc(id).get()).data();
}

export async function listDriverRecords(collection, driver) {
  const { docs } = await collection.where('driverId', '==', driver.id).get();
  return docs.map(snapshot => snapshot.data());
}

export async function readBalance(server, driver) {
  return (await readRecord(server.db.wallets, driver.id)).balancePaise;
}

export function creditWallet(server, driver, amountPaise) {
  return recordAdjustment(server, {
    driverId: driver.id,
    amountPaise,
    reference: randomUUID(),
    note: 'Opening balance',
  });
}

/** Books a settled ₹44 trip. */
export function bookTestTrip(server, driver, overrides = {}) {
  const trip = {
    driverId: driver.id,
    pickup: PICKUP,
    drop: DROP,
    paymentMethod: 'cash',
    endedAt: Date.now(),
  };
  return bookPastTrip(server, { ...trip, ...overrides });
}

export function createRideInput(overrides = {}) {
  return {
    requestId: randomUUID(),
    riderName: 'Rider Name',
    pickup: PICKUP,
    drop: DROP,
    paymentMethod: 'cash',
    ...overrides,
  };
}

export async function connectUser(server, { id, sessionId }) {
  return connectClient(await server.auth.createCustomToken(id, sessionId && { sessionId }));
}

/** Requests a ride as a new rider, over HTTP. */
export async function sendRide(server, overrides = {}) {
  const rider = await server.createUser(generatePhone());
  const input = createRideInput(overrides);
  const client = await connectUser(server, rider);
  await client.callFunction('requestRide', input);
  await client.close();
  const id = input.requestId;
  return {
    id,
    rider,
    cancel: () => server.callAs(rider, 'cancelRide', { requestId: id }),
    readRequest: () => readRecord(server.db.rideRequests, id),
    readTrip: () => readRecord(server.db.trips, id),
    readStartCode: async () => (await readRecord(server.db.rideViews, id)).startCode,
  };
}

export async function readLatestSms(phone) {
  const inbox = await (await fetch(`${CONTROL_URL}/inbox`)).json();
  const { text } = inbox.find(message => message.phone === phone);
  return { text, code: text.match(/\d{6}/)[0] };
}

export function decideTransfer(transferId, state, callbackCount = 1) {
  return postJson(`${CONTROL_URL}/bank/transfers/${transferId}/outcome`, { state, callbackCount });
}
