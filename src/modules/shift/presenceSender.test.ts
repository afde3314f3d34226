import { movePoint } from '@tipahiya/domain/geometry';
import { beforeEach, expect, test, vi } from 'vitest';
import { createPresenceSender } from './presenceSender';

const START = { lat: 26.5, lng: 80.9 };
let state;
let writePresence;
let sender;

beforeEach(async () => {
  state = { time: 1e12, isOnline: true, vehicle: START };
  writePresence = vi.fn(async () => {});
  sender = createPresenceSender({
    clock: { now: () => state.time },
    writePresence,
    isOnline: () => state.isOnline,
    getVehicle: () => state.vehicle,
  });
  await sender.sendIfDue();
  writePresence.mockClear();
});

test.each([
  [4000, 19, 0],
  [5000, 0, 1],
  [1000, 21, 1],
])('after %i ms and %i m there are %i writes', async (elapsedMs, east, expectedCount) => {
  state.time += elapsedMs;
  state.vehicle = movePoint(START, { east, north: 0 });
  await sender.sendIfDue();
  expect(writePresence).toHaveBeenCalledTimes(expectedCount);
});

test('only one write is in flight', () => {
  writePresence.mockReturnValue(new Promise(() => {}));
  for (let count = 0; count < 3; count++) {
    state.time += 5000;
    sender.sendIfDue();
  }
  expect(writePresence).toHaveBeenCalledTimes(1);
});

test('going offline during a write is sent after it', async () => {
  state.time += 5000;
  const sending = sender.sendIfDue();
  state.isOnline = false;
  await sending;
  expect(writePresence.mock.calls).toEqual([[START], [null]]);
});

test('a failed write means that the driver is not visible', async () => {
  writePresence.mockRejectedValue(new Error('permission-denied'));
  state.time += 5000;
  await sender.sendIfDue();
  expect(sender.isVisible()).toBe(false);
});

test('without a recent fix, no old position is passed off as new', async () => {
  state.time += 50_000;
  state.vehicle = null;
  await sender.sendIfDue();
  expect(writePresence).not.toHaveBeenCalled();
});
