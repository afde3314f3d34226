import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppPorts } from '../../infrastructure/ports';
import { loadAppServices, type AppServices } from './appServices';
import { startDriverServices, type DriverServices } from './driverServices';

export interface RuntimeState {
  /** Null until the saved session and trip have been restored. */
  app: AppServices | null;
  driver: DriverServices | null;
  hasFailed: boolean;
}

export interface Runtime {
  store: StoreApi<RuntimeState>;
  /** Makes the running services match the session. Also retries a start that failed. */
  syncServices(): Promise<void>;
}

/** Starts everything that works without a screen. Call it while the entry module loads. */
export function startRuntime(ports: AppPorts): Runtime {
  const store = createStore<RuntimeState>(() => ({ app: null, driver: null, hasFailed: false }));
  const serialize = pLimit(1);
  let app: AppServices | null = null;

  async function applySession(): Promise<void> {
    if (!app) {
      app = await loadAppServices(ports);
      app.session.store.subscribe(syncServices);
    }
    const { identity } = app.session.store.getState();
    const running = store.getState().driver;
    if (running && running.sessionId !== identity?.sessionId) {
      store.setState({ driver: null });
      await running.close();
    }
    const driver = store.getState().driver ?? (identity && (await startDriverServices(app, identity)));
    store.setState({ app, driver, hasFailed: false });
  }

  function syncServices(): Promise<void> {
    return serialize(applySession).catch(error => {
      ports.crashReporter.reportError(error, 'startup');
      store.setState({ hasFailed: true });
    });
  }

  const startup = syncServices();
  ports.location.setFixHandler(async fixes => {
    await startup;
    const { driver, hasFailed } = store.getState();
    if (driver) await driver.handleFixes(fixes);
    else if (hasFailed) await syncServices();
    else await ports.location.stopTracking();
  });
  return { store, syncServices };
}
