import type { AppPorts, LocationService } from '../../../src/infrastructure/ports';
import type { Simulator } from './simulator';

function createSimulatedLocation({
  device,
  activity,
  events,
  takeParkedFix,
  recordOutput,
}: Simulator): LocationService {
  return {
    async findProblem() {
      const { hasAskedPermission, locationProblem } = device.getState();
      return hasAskedPermission ? locationProblem : 'foreground_denied';
    },
    requestPermissions: async () => device.setState({ hasAskedPermission: true }),
    requestGps: async () => recordOutput('settings', 'GPS switch'),
    isBatteryRestricted: async () => device.getState().isBatteryRestricted,
    openBatterySettings: async () => recordOutput('settings', 'Battery settings'),
    getLastKnownFix: async () => takeParkedFix(),
    getCurrentFix: async () => (device.getState().isGpsSignalLost ? null : takeParkedFix()),
    setFixHandler(handler) {
      events.on('fixes', fixes => {
        if (!device.getState().isGpsSignalLost) void handler(fixes);
      });
    },
    async startTracking() {
      activity.setState({ isTracking: true });
      if (!activity.getState().isDriving) events.emit('fixes', [takeParkedFix()]);
    },
    stopTracking: async () => activity.setState({ isTracking: false }),
  };
}

export function createSimulatedDevice(
  simulator: Simulator,
): Omit<AppPorts, 'firebase' | 'MapView' | 'DatePicker'> {
  const { device, activity, events, recordOutput } = simulator;
  let isPushRegistered = false;
  return {
    location: createSimulatedLocation(simulator),
    clock: {
      getWallTime: () => Date.now() + device.getState().skippedMs + device.getState().clockErrorMs,
      getMonotonicTime: () => performance.now() + device.getState().skippedMs,
    },
    alerts: {
      requestPermission: async () => {},
      hasPermission: async () => true,
      showRideAlert: async ({ title, body }) => recordOutput('notification', `${title} · ${body}`),
      dismissRideAlert: async () => {},
      speak: text => recordOutput('speech', text),
      stopSpeaking: async () => {},
      setScreenAwake: async isScreenAwake => activity.setState({ isScreenAwake }),
    },
    systemApps: {
      dialNumber: async phone => recordOutput('dialler', phone),
      openSettings: async () => recordOutput('settings', 'App settings'),
      openDirections: async ({ lat, lng }) => recordOutput('maps', `${lat.toFixed(5)},${lng.toFixed(5)}`),
      shareText: async message => recordOutput('share', message),
    },
    crashReporter: { reportError: (error, context) => recordOutput('error report', `${context}: ${error}`) },
    push: {
      async register() {
        isPushRegistered = true;
      },
      async unregister() {
        isPushRegistered = false;
      },
      onMessage(handler) {
        const deliverMessage = (): void => (isPushRegistered ? handler() : undefined);
        events.on('push', deliverMessage);
        return () => events.off('push', deliverMessage);
      },
    },
  };
}
