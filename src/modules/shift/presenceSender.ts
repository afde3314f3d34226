import { measureDistance, type Point } from '@tipahiya/domain/geometry';
import { PRESENCE_MAX_AGE_MS } from '@tipahiya/domain/offers';
import { SECOND_MS } from '@tipahiya/domain/time';
import type { DriverRecords } from '../../infrastructure/firebase/driverRecords';
import { hasElapsed } from '../../infrastructure/serverClock';
import { createSingleFlight } from '../../infrastructure/singleFlight';

/** Just under 5 s, so that a caller polling once a second still writes at every fifth poll. */
const HEARTBEAT_INTERVAL_MS = 4.9 * SECOND_MS;
const HEARTBEAT_DISTANCE_METERS = 20;

type Vehicle = Point & { heading: number };

interface PresenceDependencies {
  clock: { now(): number };
  writePresence: DriverRecords['writePresence'];
  isOnline(): boolean;
  /** Null while there is no recent fix. */
  getVehicle(): Vehicle | null;
}

export interface PresenceSender {
  /** Sends the newest position every 5 s or 20 m, one write at a time. Never rejects. */
  sendIfDue(): Promise<void>;
  /** Whether dispatch can see the driver: the last write succeeded, and is well within its lifetime. */
  isVisible(): boolean;
}

export function createPresenceSender(dependencies: PresenceDependencies): PresenceSender {
  const { clock, writePresence, isOnline, getVehicle } = dependencies;
  let lastAttempt: { vehicle: Vehicle | null; time: number } = { vehicle: null, time: 0 };
  /** When the server may last have been told "online". Zero once it has confirmed "offline". */
  let announcedAt = 0;
  let confirmedAt = 0;

  function isWriteDue(vehicle: Vehicle | null): boolean {
    if (hasElapsed(clock, lastAttempt.time, HEARTBEAT_INTERVAL_MS)) return true;
    if (!vehicle || !lastAttempt.vehicle) return vehicle !== lastAttempt.vehicle;
    return measureDistance(vehicle, lastAttempt.vehicle) >= HEARTBEAT_DISTANCE_METERS;
  }

  function attemptWrite(vehicle: Vehicle | null): Promise<boolean> {
    lastAttempt = { vehicle, time: clock.now() };
    return writePresence(vehicle).then(
      () => true,
      () => false,
    );
  }

  return {
    sendIfDue: createSingleFlight(async () => {
      const vehicle = getVehicle();
      if (isOnline() && vehicle && isWriteDue(vehicle)) {
        announcedAt = clock.now();
        confirmedAt = (await attemptWrite(vehicle)) ? announcedAt : 0;
      }
      // Going offline is retried only until the server's copy would have expired by itself.
      if (!isOnline() && !hasElapsed(clock, announcedAt, PRESENCE_MAX_AGE_MS) && isWriteDue(null)) {
        confirmedAt = 0;
        if (await attemptWrite(null)) announcedAt = 0;
      }
    }),
    isVisible: () => !hasElapsed(clock, confirmedAt, PRESENCE_MAX_AGE_MS / 2),
  };
}
