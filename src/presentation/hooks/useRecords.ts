import type { Driver, Trip } from '@tipahiya/domain/records';
import { useStore } from 'zustand';
import { useDriverServices } from '../providers/services';

/** For screens that the routes show only once a profile exists. */
export function useDriver(): Driver {
  const driver = useStore(useDriverServices().profile, state => state.driver);
  if (!driver) throw new Error('useDriver was called before the profile exists.');
  return driver;
}

/** For screens that the routes show only during a trip. */
export function useTrip(): Trip {
  const trip = useStore(useDriverServices().trips.store, state => state.trip);
  if (!trip) throw new Error('useTrip was called without a trip.');
  return trip;
}

/** Null until the wallet has loaded once on this phone. */
export function useBalance(): number | null {
  return useStore(useDriverServices().wallet, state => state.wallet?.balancePaise ?? null);
}
