import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Wallet } from '@tipahiya/domain/records';
import type { StoreApi } from 'zustand/vanilla';
import { createDriverRecords, type DriverRecords } from '../../infrastructure/firebase/driverRecords';
import { getDriverKey, loadPersistedStore } from '../../infrastructure/persistedStore';
import { loadQueryCache, type QueryCache } from '../../infrastructure/queryCache';
import { createDeviceAccess, type DeviceAccess } from '../location/deviceAccess';
import { createPosition, type Position } from '../location/position';
import { loadProfileStore, type ProfileState } from '../profile/profile';
import { createBatteryRange, type BatteryRange, type RangeState } from '../range/batteryRange';
import type { Identity } from '../session/session';
import { loadTripService, type TripService } from '../trip/tripService';
import type { AppServices } from './appServices';

/** The signed-in driver's state, on which the shift, offers and guidance are built. */
export interface DriverCore extends AppServices, Identity {
  records: DriverRecords;
  queryCache: QueryCache;
  profile: StoreApi<ProfileState>;
  wallet: StoreApi<{ wallet: Wallet | null }>;
  position: Position;
  access: DeviceAccess;
  range: BatteryRange;
  trips: TripService;
}

export async function loadDriverCore(app: AppServices, identity: Identity): Promise<DriverCore> {
  const { ports, clock, connection, callFunction } = app;
  const { driverId } = identity;
  const position = createPosition(ports.location, clock);
  const [queryCache, profile, wallet, rangeStore, trips] = await Promise.all([
    loadQueryCache(getDriverKey(driverId, 'queries')),
    loadProfileStore(driverId),
    loadPersistedStore<{ wallet: Wallet | null }>(getDriverKey(driverId, 'wallet'), { wallet: null }),
    loadPersistedStore<RangeState>(getDriverKey(driverId, 'range'), { range: null }),
    loadTripService({
      ...identity,
      storage: AsyncStorage,
      clock,
      position,
      crashReporter: ports.crashReporter,
      isConnected: connection.isConnected,
      submitCommands: input => callFunction('submitTripCommands', input),
    }),
  ]);
  return {
    ...app,
    ...identity,
    records: createDriverRecords(ports.firebase.liteFirestore, connection, driverId),
    queryCache,
    profile,
    wallet,
    position,
    access: createDeviceAccess(ports),
    range: createBatteryRange(rangeStore),
    trips,
  };
}
