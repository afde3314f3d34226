import { onlineManager } from '@tanstack/react-query';
import type { Language } from '@tipahiya/domain/language';
import type { StoreApi } from 'zustand/vanilla';
import { createConnection, type Connection } from '../../infrastructure/connection';
import { createCallFunction, type CallFunction } from '../../infrastructure/firebase/callFunction';
import { restartListeners } from '../../infrastructure/firebase/listeners';
import { loadPersistedStore } from '../../infrastructure/persistedStore';
import type { AppPorts } from '../../infrastructure/ports';
import { createServerClock, type ServerClock } from '../../infrastructure/serverClock';
import { CATALOGUES, type Catalogue } from '../../shared/i18n/catalogues';
import { monitorNetwork } from '../network/monitorNetwork';
import { loadPreferences, resolveLanguage, type Preferences } from '../preferences/preferences';
import { loadSession, type Session } from '../session/session';

/** What exists whether or not a driver is signed in. */
export interface AppServices {
  ports: AppPorts;
  clock: ServerClock;
  connection: Connection;
  callFunction: CallFunction;
  preferences: StoreApi<Preferences>;
  session: Session;
  probeServer(): Promise<void>;
  getLanguage(): Language;
  getText(): Catalogue;
}

/** Reads only the phone's storage, so the app opens with no network. */
export async function loadAppServices(ports: AppPorts): Promise<AppServices> {
  const { auth, firestore, functions } = ports.firebase;
  const clock = createServerClock(ports.clock, await loadPersistedStore('device:clock', { offsetMs: 0 }));
  const connection = createConnection();
  const callFunction = createCallFunction(functions, connection, clock);
  const [preferences, session] = await Promise.all([loadPreferences(), loadSession(auth, callFunction)]);
  const getLanguage = (): Language => resolveLanguage(preferences.getState().language);

  connection.store.subscribe(({ isConnected }) => {
    onlineManager.setOnline(isConnected);
    if (isConnected) void restartListeners(firestore);
  });

  return {
    ports,
    clock,
    connection,
    callFunction,
    preferences,
    session,
    probeServer: monitorNetwork(connection, callFunction),
    getLanguage,
    getText: () => CATALOGUES[getLanguage()],
  };
}
