import { browserLocalPersistence } from 'firebase/auth';
import { createFirebaseClient } from '../../../src/infrastructure/firebase/firebaseClient';
import type { AppPorts } from '../../../src/infrastructure/ports';
import { FIREBASE_OPTIONS, HOST } from '../../addresses';
import { connectEmulators } from '../../connectEmulators';
import { BrowserDatePicker } from './BrowserDatePicker';
import { LeafletMap } from './LeafletMap';
import { installNetworkSwitch } from './networkSwitch';
import { createSimulatedDevice } from './simulatedDevice';
import { createSimulator } from './simulator';

export function createBrowserPorts(): AppPorts {
  const simulator = createSimulator();
  window.simulator = simulator;
  const firebase = connectEmulators(createFirebaseClient(FIREBASE_OPTIONS, browserLocalPersistence), HOST);
  installNetworkSwitch(simulator, firebase.firestore);
  return {
    ...createSimulatedDevice(simulator),
    firebase,
    MapView: LeafletMap,
    DatePicker: BrowserDatePicker,
  };
}
