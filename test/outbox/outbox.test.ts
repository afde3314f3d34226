import { movePoint } from '@tipahiya/domain/geometry';
import { Refusal } from '@tipahiya/domain/refusal';
import { MINUTE_MS } from '@tipahiya/domain/time';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createParkedFix, simulateDrive } from '../../dev/town/simulateDrive';
import { loadTripService } from '../../src/modules/trip/tripService';
import { canCollectCash, selectTripNotice } from '../../src/modules/trip/tripState';
import { createMemoryStorage } from '../faults/memoryStorage';
import { checkSeeds } from '../faults/simulation';
import { createMemoryTripServer } from '../faults/tripServers';
import { listCollidingCodes, mistypeCode, PICKUP } from '../support/journeys';

const offsetFromPickup = (east, north = 0) => movePoint(PICKUP, { east, north });

/** A phone that has accepted a trip and has no signal. */
async function createPhone({ server = createMemoryTripServer(), sessionId = 1 } = {}) {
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

async function createStartedPhone(options) {
  const phone = await createPhone(options);
  await phone.trips.markArrived();
  await phone.trips.startTrip(phone.server.startCode);
  return phone;
}

async function bookFixes(fixes) {
  const phone = await createStartedPhone();
  await phone.trips.recordFixes(fixes);
  await phone.trips.endTrip();
  return phone.reconnect();
}

test('300 faulty trips book what their fault-free runs book', () => checkSeeds(300, createMemoryTripServer));

describe('a three-hour trip with no signal', () => {
  let phone;
  let fixWriteSizes;
  let storedSizes;
  beforeAll(async () => {
    phone = await createStartedPhone();
    phone.writeSizes.length = 0;
    for (const fix of simulateDrive([PICKUP, offsetFromPickup(0, 64_800)], 0)) {
      phone.time += 2000;
      await phone.trips.recordFixes([fix]);
      await phone.trips.sendIfDue();
    }
    fixWriteSizes = [...phone.writeSizes];
    storedSizes = [...phone.rows.values()].map(value => value.length);
  });

  test('saves its last fixes as cheaply as its first', () => {
    expect(fixWriteSizes.length).toBeCloseTo(5400, -1);
    expect(Math.max(...fixWriteSizes.slice(-300))).toBeLessThan(
      1.1 * Math.max(...fixWriteSizes.slice(0, 600)),
    );
  });

  test('stays far below Android’s limits of 2 MB a row and 6 MB in all', () => {
    expect(Math.max(...storedSizes)).toBeLessThan(10_000);
    expect(storedSizes.reduce((sum, size) => sum + size)).toBeLessThan(1_000_000);
  });

  test('syncs whole after a relaunch', async () => {
    await phone.trips.endTrip();
    await phone.relaunch();
    expect(await phone.reconnect()).toMatchObject({ state: 'completed', farePaise: 65_800 });
    expect(phone.trips.store.getState().hasUnsentWork).toBe(false);
  });
});

describe('the fare of a 3 km trip', () => {
  const halfway = offsetFromPickup(1500);
  const firstHalf = simulateDrive([PICKUP, halfway], 0);
  const driveSecondHalf = startTime => simulateDrive([halfway, offsetFromPickup(3000)], startTime);
  const halfwayTime = firstHalf.at(-1).time;

  test('is not moved by ten parked minutes', async () => {
    const jitter = Array.from({ length: 300 }, (_, index) =>
      createParkedFix(
        movePoint(halfway, { east: 8 * Math.sin(index * 2.3), north: 8 * Math.cos(index * 1.7) }),
        halfwayTime + (index + 1) * 2000,
      ),
    );
    expect(await bookFixes([...firstHalf, ...jitter, ...driveSecondHalf(jitter.at(-1).time)])).toMatchObject({
      farePaise: 4000,
    });
  });

  test('is not moved by one fix 10 km away', async () => {
    const jump = createParkedFix(offsetFromPickup(1500, 10_000), halfwayTime + 2000);
    expect(await bookFixes([...firstHalf, jump, ...driveSecondHalf(jump.time)])).toMatchObject({
      farePaise: 4000,
    });
  });

  test('is whole when End is tapped after a relaunch, before tracking resumes', async () => {
    const phone = await createStartedPhone();
    await phone.trips.recordFixes(firstHalf);
    await phone.relaunch();
    phone.staleFix = driveSecondHalf(halfwayTime).at(-1);
    await phone.trips.endTrip();
    expect(await phone.reconnect()).toMatchObject({ farePaise: 4000, flags: ['long_gap'] });
  });

  test.each([
    ['no fix', null],
    ['an inaccurate fix', { ...createParkedFix(offsetFromPickup(-900), 0), accuracy: 1000 }],
  ])('is whole when the trip starts with %s and GPS returns halfway', async (_name, startFix) => {
    const phone = await createPhone();
    await phone.trips.markArrived();
    phone.recentFix = startFix;
    await phone.trips.startTrip(phone.server.startCode);
    await phone.trips.recordFixes(driveSecondHalf(halfwayTime));
    await phone.trips.endTrip();
    expect(await phone.reconnect()).toMatchObject({ farePaise: 4000, flags: ['long_gap'] });
  });

  test('excludes driving between Arrived and a start with no fix', async () => {
    const phone = await createPhone();
    await phone.trips.markArrived();
    await phone.trips.recordFixes(firstHalf);
    phone.recentFix = null;
    await phone.trips.startTrip(phone.server.startCode);
    await phone.trips.recordFixes(driveSecondHalf(halfwayTime));
    await phone.trips.endTrip();
    expect(await phone.reconnect()).toMatchObject({ farePaise: 2500 });
  });

  test('is flagged when a fix is mocked', async () => {
    const fixes = [...firstHalf, { ...firstHalf.at(-1), mocked: true }, ...driveSecondHalf(halfwayTime)];
    expect(await bookFixes(fixes)).toMatchObject({ farePaise: 4000, flags: ['mocked_fix'] });
  });

  test('is not doubled by a replaced phone’s late fixes', async () => {
    const first = await createStartedPhone();
    await first.reconnect();
    first.isConnected = false;
    await first.trips.recordFixes(firstHalf);
    const second = await createPhone({ server: first.server, sessionId: 2 });
    await second.trips.recordFixes(driveSecondHalf(halfwayTime));
    await second.reconnect();
    await first.reconnect();

    await second.trips.endTrip();

    expect(await second.reconnect()).toMatchObject({ farePaise: 4000 });
  });
});

test('five wrong codes pause the start offline too, across a relaunch', async () => {
  const phone = await createPhone();
  await phone.trips.markArrived();
  for (let count = 0; count < 5; count++) {
    await expect(phone.trips.startTrip(mistypeCode(phone.server.startCode))).rejects.toThrow(
      'wrong_start_code',
    );
  }
  await phone.relaunch();

  await expect(phone.trips.startTrip(phone.server.startCode)).rejects.toThrow('start_code_paused');
  phone.time += MINUTE_MS;
  await expect(phone.trips.startTrip(phone.server.startCode)).resolves.toBeUndefined();
});

test('a corrected start code keeps the time of the first attempt', async () => {
  const phone = await createPhone();
  const startTime = phone.time;
  await phone.trips.markArrived();
  await phone.trips.startTrip(listCollidingCodes(phone.server.startCode)[0]);
  await phone.reconnect();
  phone.time += 20 * MINUTE_MS;

  await phone.trips.startTrip(phone.server.startCode);

  expect((await phone.server.readCommands()).at(-1)).toMatchObject({
    action: { type: 'start' },
    time: startTime,
  });
});

test('arriving after an unheard cancellation is no dispute', async () => {
  const phone = await createPhone();
  await phone.server.cancelAsRider();
  await phone.trips.markArrived();
  await phone.reconnect();
  expect(selectTripNotice(phone.trips.store.getState())).toBe('rider_cancelled');
});

test.each([16, 17, 18, 19])(
  'End and cash travel in one batch after %i full commands of fixes',
  async commandCount => {
    const phone = await createStartedPhone();
    await phone.trips.sendNow();
    await phone.trips.recordFixes(
      simulateDrive([PICKUP, offsetFromPickup(9000)], 0).slice(0, commandCount * 30),
    );
    await phone.trips.endTrip();
    await phone.trips.collectCash();
    await phone.reconnect();
    expect(
      phone.batches
        .at(-1)
        .slice(-2)
        .map(({ action }) => action.type),
    ).toEqual(['end', 'collect_cash']);
  },
);

test('a failing sync backs off and is reported once', async () => {
  const server = {
    ...createMemoryTripServer(),
    submitCommands: vi.fn().mockRejectedValue(new Error('INTERNAL')),
  };
  const phone = await createPhone({ server });
  phone.isConnected = true;
  await phone.trips.markArrived();
  await vi.waitFor(() => expect(phone.reportError).toHaveBeenCalled());
  for (let second = 0; second < 60; second++) {
    phone.time += 1000;
    await phone.trips.sendIfDue();
  }
  expect(server.submitCommands).toHaveBeenCalledTimes(6);
  expect(phone.reportError).toHaveBeenCalledTimes(1);
});

test('a request that times out is followed by a backoff, not by an instant retry', async () => {
  let failRequest;
  const submitCommands = vi.fn(() => new Promise((_resolve, reject) => (failRequest = reject)));
  const phone = await createPhone({ server: { ...createMemoryTripServer(), submitCommands } });
  phone.isConnected = true;
  await phone.trips.markArrived();
  await vi.waitFor(() => expect(submitCommands).toHaveBeenCalled());

  phone.time += 30_000;
  const sending = phone.trips.sendIfDue();
  failRequest(new Refusal('no_connection'));
  await sending;

  expect(submitCommands).toHaveBeenCalledTimes(1);
});

test('unsent commands outlast a sign-out', async () => {
  const phone = await createStartedPhone();
  await phone.trips.close();
  await phone.relaunch();
  expect(await phone.reconnect()).toMatchObject({ state: 'in_trip' });
});

test.each([
  ['pending', true, 2 * MINUTE_MS - 1, false],
  ['pending', true, 2 * MINUTE_MS, true],
  ['pending', false, 0, true],
  ['failed', true, 0, true],
  ['paid', false, 2 * MINUTE_MS, false],
])(
  'cash for an online fare that is %s (connected: %s) after %i ms: %s',
  (paymentState, isConnected, now, expected) => {
    expect(
      canCollectCash(
        { state: 'completed', paymentMethod: 'online', paymentState, endedAt: 0 },
        isConnected,
        now,
      ),
    ).toBe(expected);
  },
);
