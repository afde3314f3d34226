import type { Fix } from '@tipahiya/domain/fix';
import type { Point } from '@tipahiya/domain/geometry';
import { SECOND_MS } from '@tipahiya/domain/time';
import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationService } from '../../infrastructure/ports';
import { hasElapsed, type ServerClock } from '../../infrastructure/serverClock';

const STALE_AFTER_MS = 15 * SECOND_MS;
const UNUSABLE_AFTER_MS = 45 * SECOND_MS;
const FIX_TIMEOUT_MS = 6 * SECOND_MS;
/** Below this speed, in m/s, a receiver's heading is noise. */
const MIN_HEADING_SPEED = 1;

export interface PositionState {
  /** For the map. At launch it is the last known position, which may be old. */
  vehicle: (Point & { heading: number }) | null;
  fix: Fix | null;
  receivedAt: number;
}

export interface Position {
  store: StoreApi<PositionState>;
  receiveFix(fix: Fix): void;
  getRecentFix(): Fix | null;
  fetchFixIfStale(): Promise<Fix | null>;
  showLastKnownPosition(): Promise<void>;
}

export function createPosition(location: LocationService, clock: ServerClock): Position {
  const store = createStore<PositionState>(() => ({ vehicle: null, fix: null, receivedAt: 0 }));

  function locateVehicle({ lat, lng, heading, speed }: Fix): PositionState['vehicle'] {
    const isMoving = heading !== null && (speed ?? 0) >= MIN_HEADING_SPEED;
    return { lat, lng, heading: isMoving ? heading % 360 : (store.getState().vehicle?.heading ?? 0) };
  }

  function receiveFix(fix: Fix): void {
    store.setState({ vehicle: locateVehicle(fix), fix, receivedAt: clock.now() });
  }

  const isStale = (): boolean => hasElapsed(clock, store.getState().receivedAt, STALE_AFTER_MS);

  return {
    store,
    receiveFix,
    getRecentFix() {
      const { fix, receivedAt } = store.getState();
      return hasElapsed(clock, receivedAt, UNUSABLE_AFTER_MS) ? null : fix;
    },
    async fetchFixIfStale() {
      if (!isStale()) return null;
      const fix = await pTimeout(location.getCurrentFix(), { milliseconds: FIX_TIMEOUT_MS }).catch(
        () => null,
      );
      if (!fix || !isStale()) return null;
      receiveFix(fix);
      return fix;
    },
    async showLastKnownPosition() {
      // Rejects until the permission is granted, which is asked for only when going online.
      const fix = await location.getLastKnownFix().catch(() => null);
      if (fix && isStale()) store.setState({ vehicle: locateVehicle(fix) });
    },
  };
}
