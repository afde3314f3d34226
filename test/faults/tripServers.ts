import { CALLABLE_SCHEMAS } from '@tipahiya/domain/api';
import { isCommandProcessed, replayCommands } from '@tipahiya/domain/replayCommands';
import { calculateCheckDigit } from '@tipahiya/domain/startCode';
import { cancelTrip, createTrip } from '@tipahiya/domain/trip';
import { readTripCommands } from '@tipahiya/functions/trips/review';
import { createServerCommandContext, hashStartCode } from '@tipahiya/functions/trips/startCode';
import { settleTransfer } from '@tipahiya/functions/wallet/transfers';
import { listTripEntries } from '@tipahiya/functions/wallet/tripEntries';
import * as v from 'valibot';
import { createAcceptedRequest } from '../../dev/seed/pastTrips';
import { townRouter } from '../../dev/town/townRouter';
import { DROP, PICKUP } from '../support/journeys';
import { acceptRide } from '../support/testServer';

const ROUTE = await townRouter.findRoute(PICKUP, DROP, null);
const copyAsJson = value => JSON.parse(JSON.stringify(value));

/** One accepted trip under the server's own validation, trip and ledger logic, with no Firestore. */
export function createMemoryTripServer(paymentMethod = 'cash') {
  const startCode = '4821';
  const request = createAcceptedRequest({ pickup: PICKUP, drop: DROP, paymentMethod }, ROUTE, Date.now());
  let trip = createTrip(request, {
    driverId: 'driver',
    riderMaskedPhone: '+911100000000',
    startCode: hashStartCode('secret', request.id, startCode),
    startCodeCheckDigit: calculateCheckDigit(startCode),
    createdAt: Date.now(),
  });
  const entries = [];
  const keptCommands = [];

  function saveTrip(changed) {
    entries.push(...listTripEntries(trip, changed, 0));
    if (changed !== trip) trip = { ...changed, revision: trip.revision + 1 };
  }

  return {
    startCode,
    readTrip: async () => copyAsJson(trip),
    readEntries: async () => entries,
    readCommands: async () => keptCommands,
    confirmPayment: async () => saveTrip({ ...trip, paymentState: 'paid' }),
    cancelAsRider: async () => saveTrip(cancelTrip(trip, 'rider_cancelled', Date.now())),
    async submitCommands(input) {
      const { commands } = v.parse(CALLABLE_SCHEMAS.submitTripCommands, copyAsJson(input));
      const result = replayCommands(trip, commands, createServerCommandContext('secret', Date.now()));
      keptCommands.push(
        ...commands.filter(
          command => isCommandProcessed(result.trip, command) && !isCommandProcessed(trip, command),
        ),
      );
      saveTrip(result.trip);
      return copyAsJson({ trip, refusal: result.refusal });
    },
  };
}

/** The same interface, with commands sent over HTTP to the real function on the emulators. */
export async function createEmulatorTripServer({ server, driver, client }, paymentMethod) {
  const { tripId, startCode, readTrip } = await acceptRide(server, { driver, paymentMethod });
  return {
    startCode,
    readTrip,
    readEntries: async () =>
      (await server.db.walletEntries.where('tripId', '==', tripId).get()).docs.map(entry => entry.data()),
    readCommands: () => readTripCommands(server, tripId),
    confirmPayment: async () =>
      settleTransfer(server, {
        id: `charge-${tripId}`,
        state: 'succeeded',
        amountPaise: (await readTrip()).farePaise,
      }),
    submitCommands: input => client.callFunction('submitTripCommands', input),
  };
}
