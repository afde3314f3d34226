import type { Driver } from '@tipahiya/domain/records';
import type { StoreApi } from 'zustand/vanilla';
import { getDriverKey, loadPersistedStore } from '../../infrastructure/persistedStore';

export interface ProfileDraft {
  name: string;
  vehicleReg: string;
  payoutWallet: string;
}

export interface ProfileState {
  /** False until the server has said whether a profile exists. */
  isLoaded: boolean;
  driver: Driver | null;
  /** True once the driver has signed in on another phone. */
  isSessionReplaced: boolean;
  /** What was typed before the camera opened, during which Android may kill the app. */
  draft: ProfileDraft | null;
}

export function loadProfileStore(driverId: string): Promise<StoreApi<ProfileState>> {
  const initial: ProfileState = { isLoaded: false, driver: null, isSessionReplaced: false, draft: null };
  return loadPersistedStore(getDriverKey(driverId, 'profile'), initial);
}
