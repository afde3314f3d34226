import type { Fix } from '@tipahiya/domain/fix';
import type { Point } from '@tipahiya/domain/geometry';
import { EventEmitter } from 'eventemitter3';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationProblem } from '../../../src/infrastructure/ports';
import { createParkedFix, FIX_INTERVAL_MS, simulateDrive } from '../../town/simulateDrive';
import { RICKSHAW_STAND } from '../../town/town';

const MIN_BATCH_INTERVAL_MS = 100;

/** The phone's hardware and settings, which outlast a reload as a phone outlasts an app. */
export interface DeviceState {
  position: Point;
  /** Runs ahead of the clock when driving faster than life, so that the odometer sees real speeds. */
  fixTime: number;
  hasAskedPermission: boolean;
  locationProblem: LocationProblem | null;
  /** The receiver is on but delivers no fixes. */
  isGpsSignalLost: boolean;
  isBatteryRestricted: boolean;
  isNetworkCut: boolean;
  /** How wrong the phone's clock is. */
  clockErrorMs: number;
  /** Time skipped, which moves the wall clock and the monotonic clock alike. */
  skippedMs: number;
}

export interface DeviceOutput {
  kind: 'notification' | 'speech' | 'dialler' | 'settings' | 'maps' | 'share' | 'error report';
  text: string;
}

export interface Simulator {
  device: StoreApi<DeviceState>;
  activity: StoreApi<{
    outputs: DeviceOutput[];
    isTracking: boolean;
    isDriving: boolean;
    isScreenAwake: boolean;
  }>;
  events: EventEmitter<{ fixes: [Fix[]]; push: [] }>;
  recordOutput(kind: DeviceOutput['kind'], text: string): void;
  takeParkedFix(): Fix;
  /** Drives from the present position through `path`, `speedFactor` times faster than life. */
  drivePath(path: Point[], speedFactor: number): Promise<void>;
}

declare global {
  interface Window {
    /** Used by the panel and by the browser tests. */
    simulator?: Simulator;
  }
}

const INITIAL_DEVICE: DeviceState = {
  position: RICKSHAW_STAND,
  fixTime: Date.now(),
  hasAskedPermission: false,
  locationProblem: null,
  isGpsSignalLost: false,
  isBatteryRestricted: false,
  isNetworkCut: false,
  clockErrorMs: 0,
  skippedMs: 0,
};

export function createSimulator(): Simulator {
  const device = createStore<DeviceState>()(persist(() => INITIAL_DEVICE, { name: 'simulator' }));
  const activity: Simulator['activity'] = createStore(() => ({
    outputs: [] as DeviceOutput[],
    isTracking: false,
    isDriving: false,
    isScreenAwake: false,
  }));
  const events: Simulator['events'] = new EventEmitter();

  function takeParkedFix(): Fix {
    device.setState(({ fixTime }) => ({ fixTime: fixTime + FIX_INTERVAL_MS }));
    return createParkedFix(device.getState().position, device.getState().fixTime);
  }

  async function drivePath(path: Point[], speedFactor: number): Promise<void> {
    const fixes = simulateDrive([device.getState().position, ...path], device.getState().fixTime);
    const batchIntervalMs = Math.max(MIN_BATCH_INTERVAL_MS, FIX_INTERVAL_MS / speedFactor);
    const batchSize = Math.round((speedFactor * batchIntervalMs) / FIX_INTERVAL_MS);
    activity.setState({ isDriving: true });
    while (fixes.length > 0 && activity.getState().isDriving) {
      const batch = fixes.splice(0, batchSize);
      const { lat, lng, time } = batch[batch.length - 1];
      device.setState({ position: { lat, lng }, fixTime: time });
      if (activity.getState().isTracking) events.emit('fixes', batch);
      await new Promise(resolve => setTimeout(resolve, batchIntervalMs));
    }
    activity.setState({ isDriving: false });
  }

  setInterval(() => {
    const { isTracking, isDriving } = activity.getState();
    if (isTracking && !isDriving) events.emit('fixes', [takeParkedFix()]);
  }, FIX_INTERVAL_MS);

  return {
    device,
    activity,
    events,
    takeParkedFix,
    drivePath,
    recordOutput: (kind, text) =>
      activity.setState(({ outputs }) => ({ outputs: [{ kind, text }, ...outputs].slice(0, 50) })),
  };
}
