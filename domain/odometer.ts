import type { Fix } from './fix';
import { measureDistance, type Point } from './geometry';

/** Stored in the trip document, so it must stay small, plain JSON. */
export interface Odometer {
  anchor: Fix | null;
  meters: number;
  hasLongGap: boolean;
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

export function createOdometer(): Odometer {
  return { anchor: null, meters: 0, hasLongGap: false, hasMockedFix: false };
}

export function advanceOdometer(odometer: Odometer, fix: Fix): Odometer {
  if (fix.mocked) return { ...odometer, hasMockedFix: true };
  if (!odometer.anchor) return { ...odometer, anchor: fix };
  const stepMeters = measureDistance(odometer.anchor, fix);
  if (stepMeters < 10) return odometer;
  const hasLongGap = odometer.hasLongGap || stepMeters > 300;
  return { ...odometer, anchor: fix, meters: odometer.meters + stepMeters, hasLongGap };
}

export function readOdometer({ anchor, meters, hasLongGap, hasMockedFix }: Odometer): OdometerReading {
  return { distanceMeters: Math.round(meters), position: anchor, hasLongGap, hasMockedFix };
}
