import { Refusal } from '@tipahiya/domain/refusal';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { simulateDrive } from '../../dev/town/simulateDrive';
import { selectTripNotice } from '../../src/modules/trip/tripState';
import { checkSeeds } from '../faults/simulation';
import { createMemoryTripServer } from '../faults/tripServers';
import { PICKUP } from '../support/journeys';
import { createPhone, createStartedPhone, offsetFromPickup } from './offlinePhone';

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
