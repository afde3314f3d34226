import type { Fix } from './fix';
import { measureDistance, type Point } from './geometry';
import type { Sample } from './odometerPath';
import { advanceTracker, createTracker, selectTrack, trustExpectedJump, type Tracker } from './odometerTrack';

/**
 * Stored in the trip document, so it must stay small, plain JSON. Hermes and V8 must compute the
 * same state, so the odometer modules use only arithmetic that IEEE 754 defines exactly.
 */
export interface Odometer {
  /** Null until the first usable fix. */
  tracker: Tracker | null;
  /** The number of inaccurate fixes since the last accurate one. */
  inaccurateFixCount: number;
  hasMockedFix: boolean;
}

export interface OdometerReading {
  /** Whole metres. */
  distanceMeters: number;
  /** The latest trusted position. */
  position: Point | null;
  hasLongGap: boolean;
  hasMockedFix: boolean;
}

const MAX_ACCURACY_METERS = 50;
const MAX_FALLBACK_ACCURACY_METERS = 200;
const FALLBACK_FIX_COUNT = 30;
const FALLBACK_STEP_PER_ACCURACY_METER = 4;
/** Metres per second. A higher reported speed is treated as missing. */
const MAX_REPORTED_SPEED = 50;

export function createOdometer(): Odometer {
  return { tracker: null, inaccurateFixCount: 0, hasMockedFix: false };
}

function createSample({ lat, lng, time, accuracy, speed }: Fix): Sample {
  return { lat, lng, time, accuracy, speed: speed !== null && speed <= MAX_REPORTED_SPEED ? speed : null };
}

/** When only inaccurate fixes arrive, a displacement far beyond their error is still measured. */
function isUsableAsFallback(odometer: Odometer, point: Point, accuracy: number): boolean {
  if (odometer.inaccurateFixCount < FALLBACK_FIX_COUNT || accuracy > MAX_FALLBACK_ACCURACY_METERS)
    return false;
  const { position } = readOdometer(odometer);
  return !position || measureDistance(position, point) >= FALLBACK_STEP_PER_ACCURACY_METER * accuracy;
}

export function advanceOdometer(odometer: Odometer, fix: Fix): Odometer {
  if (fix.mocked) return { ...odometer, hasMockedFix: true };

  const accuracy = fix.accuracy ?? 0;
  const isAccurate = accuracy <= MAX_ACCURACY_METERS;
  const inaccurateFixCount = isAccurate ? 0 : odometer.inaccurateFixCount + 1;
  if (!isAccurate && !isUsableAsFallback(odometer, fix, accuracy)) return { ...odometer, inaccurateFixCount };

  const sample = createSample(fix);
  const tracker = odometer.tracker ? advanceTracker(odometer.tracker, sample) : createTracker(sample);
  return { ...odometer, tracker, inaccurateFixCount };
}

/** Call after `advanceOdometer`. A long gap otherwise needs many fixes to be told from an outlier. */
export function bridgeExpectedGap(odometer: Odometer, isExpected: (point: Point) => boolean): Odometer {
  return { ...odometer, tracker: odometer.tracker && trustExpectedJump(odometer.tracker, isExpected) };
}

export function readOdometer({ tracker, hasMockedFix }: Odometer): OdometerReading {
  if (!tracker) return { distanceMeters: 0, position: null, hasLongGap: false, hasMockedFix };
  const { path, hasLongGap } = selectTrack(tracker);
  const { lat, lng } = path.lastSample;
  return { distanceMeters: Math.round(path.meters), position: { lat, lng }, hasLongGap, hasMockedFix };
}
