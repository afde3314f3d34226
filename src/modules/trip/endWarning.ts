import { measureDistance, type Point } from '@tipahiya/domain/geometry';
import { readOdometer } from '@tipahiya/domain/odometer';
import type { Trip } from '@tipahiya/domain/records';

/** A longer distance than this is worth enough of the fare to ask the driver first. */
const MAX_UNCONFIRMED_METERS = 300;

export type EndWarning = { kind: 'unmeasured' } | { kind: 'far_from_drop'; metersToDrop: number };

/** Returns why ending now could cost part of the fare, or null once the odometer has reached the drop. */
export function findEndWarning(trip: Trip, recentFix: Point | null): EndWarning | null {
  const measuredPosition = readOdometer(trip.odometer).position ?? trip.pickup;
  const metersToDrop = measureDistance(measuredPosition, trip.drop);
  if (metersToDrop <= MAX_UNCONFIRMED_METERS) return null;
  const isMeasured = recentFix && measureDistance(measuredPosition, recentFix) <= MAX_UNCONFIRMED_METERS;
  return isMeasured ? { kind: 'far_from_drop', metersToDrop } : { kind: 'unmeasured' };
}
