import type { Fix } from '@tipahiya/domain/fix';
import { estimateRoadDistance, type Point } from '@tipahiya/domain/geometry';
import { advanceOdometer, createOdometer, readOdometer, type Odometer } from '@tipahiya/domain/odometer';
import type { RideRequest } from '@tipahiya/domain/records';
import type { StoreApi } from 'zustand/vanilla';

export interface RangeState {
  /** What the driver entered, and the distance driven since. Null while the feature is off. */
  range: { kilometres: number; odometer: Odometer } | null;
}

export interface BatteryRange {
  store: StoreApi<RangeState>;
  setKilometres(kilometres: number | null): void;
  recordFixes(fixes: Fix[]): void;
}

export function selectMetersLeft({ range }: RangeState): number | null {
  return range && Math.max(0, range.kilometres * 1000 - readOdometer(range.odometer).distanceMeters);
}

export function exceedsRange(offer: RideRequest, vehicle: Point, metersLeft: number): boolean {
  return estimateRoadDistance(vehicle, offer.pickup) + offer.estDistanceKm * 1000 > metersLeft;
}

export function createBatteryRange(store: StoreApi<RangeState>): BatteryRange {
  return {
    store,
    setKilometres(kilometres) {
      store.setState({ range: kilometres === null ? null : { kilometres, odometer: createOdometer() } });
    },
    recordFixes(fixes) {
      const { range } = store.getState();
      if (range)
        store.setState({ range: { ...range, odometer: fixes.reduce(advanceOdometer, range.odometer) } });
    },
  };
}
