import { movePoint } from '@tipahiya/domain/geometry';
import { Refusal } from '@tipahiya/domain/refusal';
import { vi } from 'vitest';
import { createParkedFix } from '../../dev/town/simulateDrive';
import { loadTripService } from '../../src/modules/trip/tripService';
import { createMemoryStorage } from '../faults/memoryStorage';
import { createMemoryTripServer } from '../faults/tripServers';
import { PICKUP } from '../support/journeys';

export const offsetFromPickup = (east, north = 0) => movePoint(PICKUP, { east, north });

/** A phone that has accepted a trip and has no signal. */
export async function createPhone({ server = createMemoryTripServer(), sessionId = 1 } = {}) {
  const phone = {
    server,
    isConnected: false,
    time: Date.now(),
    writeSizes: [],
    batches: [],
    reportError: vi.fn(),
    recentFix: createParkedFix(PICKUP, 0),
    staleFix: null,
  };
  const storage = createMemoryStorage(new Map(), async (write, value) => {
    phone.writeSizes.push(value?.length ?? 0);
    write();
  });
  phone.rows = storage.rows;
  phone.relaunch = async () => {
    phone.trips = await loadTripService({
      driverId: 'driver',
      sessionId,
      storage,
      clock: { now: () => phone.time },
      position: {
        getRecentFix: () => phone.recentFix,
        fetchFixIfStale: async () => phone.staleFix,
      },
      crashReporter: phone,
      isConnected: () => phone.isConnected,
      submitCommands(input) {
        phone.batches.push(input.commands);
        return phone.isConnected
          ? server.submitCommands(input)
          : Promise.reject(new Refusal('no_connection'));
      },
    });
  };
  phone.reconnect = async () => {
    await phone.trips.sendNow();
    phone.isConnected = true;
    await phone.trips.sendNow();
    return server.readTrip();
  };
  await phone.relaunch();
  await phone.trips.receiveServerTrip(await server.readTrip());
  return phone;
}

export async function createStartedPhone(options) {
  const phone = await createPhone(options);
  await phone.trips.markArrived();
  await phone.trips.startTrip(phone.server.startCode);
  return phone;
}
