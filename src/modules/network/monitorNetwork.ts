import { addEventListener, configure } from '@react-native-community/netinfo';
import { SECOND_MS } from '@tipahiya/domain/time';
import { AppState } from 'react-native';
import type { Connection } from '../../infrastructure/connection';
import type { CallFunction } from '../../infrastructure/firebase/callFunction';
import { createSingleFlight } from '../../infrastructure/singleFlight';

const PROBE_INTERVAL_MS = 5 * SECOND_MS;

/**
 * NetInfo can tell that there is no network, but only a reply proves that there is one. Returns the
 * probe, which also synchronises the clock.
 */
export function monitorNetwork(connection: Connection, callFunction: CallFunction): () => Promise<void> {
  // `connection` records the outcome, so a failure needs no handling here.
  const probeServer = createSingleFlight(() => callFunction('getServerTime', {}).catch(() => {}));

  // The built-in reachability check would call a third party.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => {
    if (isConnected === false) connection.store.setState({ isConnected });
    else if (!connection.isConnected()) void probeServer();
  });
  AppState.addEventListener('change', state => {
    if (state === 'active') void probeServer();
  });
  setInterval(() => {
    if (!connection.isConnected()) void probeServer();
  }, PROBE_INTERVAL_MS);
  void probeServer();
  return probeServer;
}
