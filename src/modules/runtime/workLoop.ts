import type { Fix } from '@tipahiya/domain/fix';
import { SECOND_MS } from '@tipahiya/domain/time';
import pTimeout from 'p-timeout';
import { AppState } from 'react-native';
import { hasElapsed } from '../../infrastructure/serverClock';
import type { Guidance } from '../navigation/guidance';
import type { Offers } from '../offers/offers';
import type { Shift } from '../shift/shift';
import { hasCurrentTrip } from '../trip/tripState';
import type { DriverCore } from './driverCore';

const TICK_MS = SECOND_MS;
const OFFER_POLL_INTERVAL_MS = 4 * SECOND_MS;
const DEVICE_CHECK_INTERVAL_MS = 10 * SECOND_MS;
/** Android ends a location job after 15 s. */
const TASK_TIMEOUT_MS = 10 * SECOND_MS;

export interface WorkLoop {
  /** The location task's body. Android runs timers and requests only until it resolves. */
  handleFixes(fixes: Fix[]): Promise<void>;
  stop(): void;
}

/** Runs the periodic work from both a timer and the location task, as either may be the only one alive. */
export function startWorkLoop(core: DriverCore, shift: Shift, offers: Offers, guidance: Guidance): WorkLoop {
  const { clock, position, access, range, trips } = core;
  let offersPolledAt = 0;
  let deviceCheckedAt = clock.now();

  async function recordFixes(fixes: Fix[]): Promise<void> {
    range.recordFixes(fixes);
    await trips.recordFixes(fixes);
  }

  /** Firestore's listeners stall in the background. */
  async function pollOffersIfDue(): Promise<void> {
    if (AppState.currentState === 'active' || !shift.isOnline() || hasCurrentTrip(trips.store.getState()))
      return;
    if (!hasElapsed(clock, offersPolledAt, OFFER_POLL_INTERVAL_MS)) return;
    offersPolledAt = clock.now();
    await offers.pollRequests();
  }

  /** Notices revoked access, and asks for a fix when a stationary phone has stopped delivering them. */
  async function checkDeviceIfDue(): Promise<void> {
    if (!shift.isOnline() || !hasElapsed(clock, deviceCheckedAt, DEVICE_CHECK_INTERVAL_MS)) return;
    deviceCheckedAt = clock.now();
    if (await access.checkAccess()) return;
    const fix = await position.fetchFixIfStale();
    if (fix) await recordFixes([fix]);
  }

  async function runDueWork(): Promise<void> {
    offers.refreshOffer();
    await Promise.all([
      shift.sendPresenceIfDue(),
      trips.sendIfDue(),
      pollOffersIfDue(),
      guidance.requestRouteIfDue(),
      checkDeviceIfDue(),
    ]);
  }

  async function resumeWork(): Promise<void> {
    await access.checkAccess();
    await Promise.all([shift.restartTracking(), position.showLastKnownPosition(), runDueWork()]);
  }

  const timer = setInterval(runDueWork, TICK_MS);
  const foregroundSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') void resumeWork();
  });
  void resumeWork();

  return {
    async handleFixes(fixes) {
      if (!shift.isOnline()) return shift.restartTracking();
      fixes.forEach(position.receiveFix);
      await recordFixes(fixes);
      await pTimeout(runDueWork(), { milliseconds: TASK_TIMEOUT_MS, message: false });
    },
    stop() {
      clearInterval(timer);
      foregroundSubscription.remove();
    },
  };
}
