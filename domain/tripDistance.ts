import type { Fix } from './fix';
import { decodePolyline, encodePolyline, measurePolyline, type Point } from './geometry';
import { advanceOdometer, bridgeExpectedGap, createOdometer, readOdometer } from './odometer';
import type { Trip } from './records';
import { completeTrip, flagTrip } from './trip';

const MIN_PATH_SPACING_METERS = 25;
/** Spacing grows with the distance driven, so a 60 km trip has about 400 points. */
const PATH_SPACING_RATIO = 0.01;
const ESTIMATE_TOLERANCE_KM = 1;
const ESTIMATE_TOLERANCE_RATIO = 0.5;

function getEstimateToleranceKm({ estDistanceKm }: Trip): number {
  return Math.max(ESTIMATE_TOLERANCE_KM, estDistanceKm * ESTIMATE_TOLERANCE_RATIO);
}

/** Returns whether a drive from the pickup through `point` to the drop could match the estimate. */
function isAlongRide(trip: Trip, point: Point): boolean {
  const shortestKm = measurePolyline([trip.pickup, point, trip.drop]) / 1000;
  return shortestKm <= trip.estDistanceKm + getEstimateToleranceKm(trip);
}

function extendDrivenPath(trip: Trip): Trip {
  const { position, distanceMeters } = readOdometer(trip.odometer);
  if (!position) return trip;
  const drivenPolyline = encodePolyline([...decodePolyline(trip.drivenPolyline), position]);
  return { ...trip, drivenPolyline, drivenPolylineMeters: distanceMeters };
}

function measureFix(trip: Trip, fix: Fix): Trip {
  const odometer = bridgeExpectedGap(advanceOdometer(trip.odometer, fix), point => isAlongRide(trip, point));
  const { distanceMeters } = readOdometer(odometer);
  const measured = { ...trip, odometer, distanceKm: distanceMeters / 1000 };
  const spacingMeters = Math.max(MIN_PATH_SPACING_METERS, distanceMeters * PATH_SPACING_RATIO);
  const isPointDue = !trip.drivenPolyline || distanceMeters - trip.drivenPolylineMeters >= spacingMeters;
  return isPointDue ? extendDrivenPath(measured) : measured;
}

/** Restarts the odometer at the last usable of `fixes`, so that a start without GPS is measured from there. */
export function updateOrigin(trip: Trip, fixes: Fix[]): Trip {
  const odometer = fixes
    .map(fix => advanceOdometer(createOdometer(), fix))
    .filter(({ tracker }) => tracker !== null)
    .pop();
  return odometer ? { ...trip, odometer } : trip;
}

/** Late fixes from a replaced phone are skipped: the new phone's first fix has bridged that stretch. */
export function measureFixes(trip: Trip, fixes: Fix[], sessionId: number): Trip {
  if (sessionId < trip.odometerSessionId) return trip;
  return fixes.reduce(measureFix, { ...trip, odometerSessionId: sessionId });
}

/** Completes `trip` at its odometer reading, flagging whatever makes that reading doubtful. */
export function completeMeasuredTrip(trip: Trip, time: number): Trip {
  const reading = readOdometer(trip.odometer);
  let completed = completeTrip(extendDrivenPath(trip), reading.distanceMeters, time);
  if (reading.hasLongGap) completed = flagTrip(completed, 'long_gap');
  if (reading.hasMockedFix) completed = flagTrip(completed, 'mocked_fix');
  const isFarFromEstimate =
    Math.abs(completed.distanceKm - trip.estDistanceKm) > getEstimateToleranceKm(trip);
  return isFarFromEstimate ? flagTrip(completed, 'distance_mismatch') : completed;
}
