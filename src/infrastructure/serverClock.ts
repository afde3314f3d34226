import { SECOND_MS } from '@tipahiya/domain/time';
import type { StoreApi } from 'zustand/vanilla';
import type { DeviceClock } from './ports';

/** Well above the time a tracking phone sleeps between fixes, so that sleep is not mistaken for a jump. */
const FORWARD_JUMP_MS = 45 * SECOND_MS;
const BACKWARD_JUMP_MS = -SECOND_MS;

export interface ServerClock {
  /** Estimated server time in epoch milliseconds. */
  now(): number;
  /** Call before a request; call the returned function with the server's timestamps from its reply. */
  beginSync(): (reply: { receivedAt: number; repliedAt: number }) => void;
  /** Only while tracking keeps waking the phone can a forward jump be told from deep sleep. */
  setTracking(isTracking: boolean): void;
}

export function createServerClock(device: DeviceClock, store: StoreApi<{ offsetMs: number }>): ServerClock {
  let isTracking = false;
  let bootTime = device.getWallTime() - device.getMonotonicTime();

  function shiftOffset(changeMs: number): void {
    if (changeMs !== 0) store.setState(({ offsetMs }) => ({ offsetMs: Math.round(offsetMs + changeMs) }));
  }

  function now(): number {
    const wallTime = device.getWallTime();
    const jumpMs = wallTime - device.getMonotonicTime() - bootTime;
    bootTime += jumpMs;
    if (jumpMs < BACKWARD_JUMP_MS || (isTracking && jumpMs > FORWARD_JUMP_MS)) shiftOffset(-jumpMs);
    return wallTime + store.getState().offsetMs;
  }

  return {
    now,
    beginSync() {
      const sentAt = device.getMonotonicTime();
      return ({ receivedAt, repliedAt }) => {
        // Server time is now between these bounds. Clamping keeps a slow reply from spoiling a good estimate.
        const latest = receivedAt + (device.getMonotonicTime() - sentAt);
        const estimate = now();
        shiftOffset(Math.max(repliedAt, Math.min(estimate, latest)) - estimate);
      };
    },
    setTracking(value) {
      // Accounts for the time up to here under the previous mode.
      now();
      isTracking = value;
    },
  };
}

/** Uses the absolute difference, so a clock correction can never postpone periodic work. */
export function hasElapsed(clock: Pick<ServerClock, 'now'>, since: number, intervalMs: number): boolean {
  return Math.abs(clock.now() - since) >= intervalMs;
}
