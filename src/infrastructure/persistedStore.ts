import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Resolves to a store that holds the value saved under `key`, and that saves every change. */
export async function loadPersistedStore<State extends object>(
  key: string,
  initial: State,
): Promise<StoreApi<State>> {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = createStore<State>()(
    persist(() => initial, { name: key, version: 1, storage, skipHydration: true }),
  );
  await store.persist.rehydrate();
  return store;
}

export function getDriverKey(driverId: string, name: string): string {
  return `driver:${driverId}:${name}`;
}

/** Removes every key made by `getDriverKey`. The outbox has keys of its own and is left alone. */
export async function clearDriverData(driverId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(getDriverKey(driverId, ''))));
}
