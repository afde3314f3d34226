import { assertApproved } from '@tipahiya/domain/driver';
import { Refusal } from '@tipahiya/domain/refusal';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDriverKey, loadPersistedStore } from '../../infrastructure/persistedStore';
import type { DriverCore } from '../runtime/driverCore';
import { hasCurrentTrip } from '../trip/tripState';
import { createPresenceSender } from './presenceSender';

/** Only `online` means that dispatch can see the driver. */
export type ShiftStatus = 'offline' | 'locating' | 'connecting' | 'online';

export interface ShiftState {
  status: ShiftStatus;
  /** True when missing location access refused or ended the shift. */
  wasBlocked: boolean;
}

export interface Shift {
  store: StoreApi<ShiftState>;
  isOnline(): boolean;
  /** Whether going online would show the system's location prompts, which are explained first. */
  needsPermission(): Promise<boolean>;
  declinePermission(): void;
  goOnline(): Promise<void>;
  goOffline(): Promise<void>;
  sendPresenceIfDue(): Promise<void>;
  /** Starts or stops tracking as the shift requires. Android may have killed a started service. */
  restartTracking(): Promise<void>;
  close(): Promise<void>;
}

export async function loadShift(core: DriverCore): Promise<Shift> {
  const { ports, clock, connection, getText, driverId, records, profile, position, access, trips } = core;
  const toggle = await loadPersistedStore(getDriverKey(driverId, 'shift'), { isOn: false });
  const store = createStore<ShiftState>(() => ({ status: 'offline', wasBlocked: false }));
  const serialize = pLimit(1);
  const isOnline = (): boolean => toggle.getState().isOn;

  const presence = createPresenceSender({
    clock,
    isOnline,
    writePresence: records.writePresence,
    getVehicle: () => (position.getRecentFix() ? position.store.getState().vehicle : null),
  });

  function getStatus(): ShiftStatus {
    if (!isOnline()) return 'offline';
    if (!position.getRecentFix()) return 'locating';
    return connection.isConnected() && presence.isVisible() ? 'online' : 'connecting';
  }

  function publishStatus(): void {
    const status = getStatus();
    if (status !== store.getState().status) store.setState({ status });
  }

  async function sendPresenceIfDue(): Promise<void> {
    publishStatus();
    await presence.sendIfDue();
    publishStatus();
  }

  function restartTracking(): Promise<void> {
    return serialize(async () => {
      const shouldTrack = isOnline() && access.store.getState().problem === null;
      clock.setTracking(shouldTrack);
      if (!isOnline()) await ports.location.stopTracking();
      // Android refuses to start a foreground service from the background.
      else if (shouldTrack && AppState.currentState === 'active') {
        await ports.location.startTracking(getText().notifications.tracking);
      }
    }).catch(error => ports.crashReporter.reportError(error, 'location tracking'));
  }

  async function setOnline(isOn: boolean): Promise<void> {
    toggle.setState({ isOn });
    void sendPresenceIfDue();
    await restartTracking();
  }

  /** A trip keeps the shift on whatever else happens, except on a phone that another has replaced. */
  function enforceConditions(): void {
    const { driver, isSessionReplaced } = profile.getState();
    const isBlocked = access.store.getState().problem !== null;
    const mayContinue = isOnline() && driver?.status === 'approved' && !isBlocked;
    const shouldBeOnline = !isSessionReplaced && (hasCurrentTrip(trips.store.getState()) || mayContinue);
    if (shouldBeOnline === isOnline()) return;
    store.setState({ wasBlocked: isBlocked });
    void setOnline(shouldBeOnline);
  }

  async function needsPermission(): Promise<boolean> {
    const { driver } = profile.getState();
    if (!driver) throw new Refusal('profile_missing');
    assertApproved(driver);
    const problem = await access.checkAccess();
    return problem !== null && problem !== 'gps_off';
  }

  const subscriptions = [
    profile.subscribe(enforceConditions),
    trips.store.subscribe(enforceConditions),
    connection.store.subscribe(publishStatus),
    access.store.subscribe(({ problem }, previous) => {
      if (problem === previous.problem) return;
      enforceConditions();
      void restartTracking();
    }),
  ];
  enforceConditions();
  publishStatus();

  return {
    store,
    isOnline,
    needsPermission,
    sendPresenceIfDue,
    restartTracking,
    declinePermission: () => store.setState({ wasBlocked: true }),
    async goOnline() {
      if (await needsPermission()) await ports.location.requestPermissions();
      if ((await access.checkAccess()) === 'gps_off') await access.openRemedy('gps_off');
      const wasBlocked = access.store.getState().problem !== null;
      store.setState({ wasBlocked });
      if (wasBlocked) return;
      await ports.alerts.requestPermission(getText().notifications.channelName);
      await access.checkAccess();
      await setOnline(true);
    },
    async goOffline() {
      if (hasCurrentTrip(trips.store.getState())) throw new Refusal('trip_in_progress');
      await setOnline(false);
    },
    async close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      toggle.setState({ isOn: false });
      await restartTracking();
    },
  };
}
