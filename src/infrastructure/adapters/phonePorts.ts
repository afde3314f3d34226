import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createFirebaseClient } from '../firebase/firebaseClient';
import type { AppPorts, CrashReporter } from '../ports';
import { createExpoAlerts } from './expoAlerts';
import { expoLocation } from './expoLocation';
import { GoogleMap } from './GoogleMap';
import { NativeDatePicker } from './NativeDatePicker';
import { secureStorage } from './secureStorage';
import { systemApps } from './systemApps';

export function createPhonePorts(firebaseOptions: FirebaseOptions, crashReporter: CrashReporter): AppPorts {
  return {
    firebase: createFirebaseClient(firebaseOptions, getReactNativePersistence(secureStorage)),
    clock: { getWallTime: () => Date.now(), getMonotonicTime: () => performance.now() },
    location: expoLocation,
    alerts: createExpoAlerts(),
    systemApps,
    crashReporter,
    MapView: GoogleMap,
    DatePicker: NativeDatePicker,
  };
}
