import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppPorts, LocationProblem } from '../../infrastructure/ports';

/** A phone setting that does not stop a shift but can cost offers while the screen is off. */
export type Advisory = 'notifications_off' | 'battery_restricted';

export interface DeviceAccessState {
  problem: LocationProblem | null;
  advisory: Advisory | null;
}

export interface DeviceAccess {
  store: StoreApi<DeviceAccessState>;
  checkAccess(): Promise<LocationProblem | null>;
  /** Opens the system dialog or settings page that corrects `obstacle`. */
  openRemedy(obstacle: LocationProblem | Advisory): Promise<void>;
  dismissAdvisory(advisory: Advisory): void;
}

export function createDeviceAccess({ location, alerts, systemApps }: AppPorts): DeviceAccess {
  const store = createStore<DeviceAccessState>(() => ({ problem: null, advisory: null }));
  const dismissed = new Set<Advisory>();

  async function findAdvisory(): Promise<Advisory | null> {
    if (!dismissed.has('notifications_off') && !(await alerts.hasPermission())) return 'notifications_off';
    if (!dismissed.has('battery_restricted') && (await location.isBatteryRestricted()))
      return 'battery_restricted';
    return null;
  }

  async function checkAccess(): Promise<LocationProblem | null> {
    const [problem, advisory] = await Promise.all([location.findProblem(), findAdvisory()]);
    store.setState({ problem, advisory });
    return problem;
  }

  return {
    store,
    checkAccess,
    async openRemedy(obstacle) {
      // A phone that took over during a trip has never been asked, and iOS lists no setting until it has.
      if (obstacle === 'foreground_denied') {
        await location.requestPermissions();
        if ((await checkAccess()) !== obstacle) return;
      }
      if (obstacle === 'gps_off') await location.requestGps();
      else if (obstacle === 'battery_restricted') await location.openBatterySettings();
      else await systemApps.openSettings();
      await checkAccess();
    },
    dismissAdvisory(advisory) {
      dismissed.add(advisory);
      void checkAccess();
    },
  };
}
