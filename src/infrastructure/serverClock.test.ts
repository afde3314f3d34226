import { MINUTE_MS } from '@tipahiya/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createServerClock } from './serverClock';

const SERVER_TIME = 1_800_000_000_000;
let device;
let clock;
beforeEach(() => {
  device = {
    wall: SERVER_TIME,
    monotonic: 0,
    getWallTime: () => device.wall,
    getMonotonicTime: () => device.monotonic,
  };
  clock = createServerClock(
    device,
    createStore(() => ({ offsetMs: 0 })),
  );
});

function simulateCall({ requestMs, replyMs }) {
  const finishSync = clock.beginSync();
  device.wall += requestMs + replyMs;
  device.monotonic += requestMs + replyMs;
  finishSync({ receivedAt: SERVER_TIME + requestMs, repliedAt: SERVER_TIME + requestMs });
}

test('one reply corrects a wrong clock to within the round trip', () => {
  device.wall += 10 * MINUTE_MS;
  simulateCall({ requestMs: 100, replyMs: 100 });
  expect(Math.abs(clock.now() - (SERVER_TIME + 200))).toBeLessThanOrEqual(200);
});

test('a slow reply does not spoil a right clock', () => {
  simulateCall({ requestMs: 8000, replyMs: 50 });
  expect(clock.now()).toBe(SERVER_TIME + 8050);
});

test.each([10, -10])('a change of %i minutes while tracking is cancelled with no network', minutes => {
  clock.setTracking(true);
  device.wall += minutes * MINUTE_MS;
  expect(clock.now()).toBe(SERVER_TIME);
});

test('deep sleep between fixes counts as time', () => {
  clock.setTracking(true);
  device.wall += 2000;
  expect(clock.now()).toBe(SERVER_TIME + 2000);
});

test('deep sleep before a shift counts as time', () => {
  device.wall += 600 * MINUTE_MS;
  clock.setTracking(true);
  expect(clock.now()).toBe(SERVER_TIME + 600 * MINUTE_MS);
});
